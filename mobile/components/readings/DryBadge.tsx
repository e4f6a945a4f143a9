import { dryStateLabels, meetsGoal, type DryState } from "@restoration/core/drying/dryStatus";
import { Badge } from "@/components/shared/Badge";
import { Archive, Check, CircleDashed, Droplets } from "@/constants/icons";

const looks = {
  unread: { tone: "neutral", icon: CircleDashed },
  wet: { tone: "attention", icon: Droplets },
  dry: { tone: "progress", icon: Check },
  removed: { tone: "neutral", icon: Archive },
} as const;

export const dryStateOf = (value: number, point: { dryGoal: number }) => (meetsGoal(value, point) ? "dry" : "wet");

export function DryBadge({ state }: { state: DryState }) {
  return <Badge label={dryStateLabels[state]} {...looks[state]} />;
}

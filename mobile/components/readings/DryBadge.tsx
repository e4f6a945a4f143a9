import { dryStateLabels, meetsGoal, type DryState } from "@restoration/core/drying/dryStatus";
import Archive from "lucide-react-native/icons/archive";
import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Droplets from "lucide-react-native/icons/droplets";
import { Badge } from "@/components/shared/Badge";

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

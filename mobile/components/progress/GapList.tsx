// "Check before sending": what an insurer would query, each row leading to its fix.
import { StackActions, useNavigation } from "@react-navigation/native";
import { findGaps, type Gap } from "@restoration/core/drying/gaps";
import type { JobLog } from "@restoration/core/records/jobLog";
import Check from "lucide-react-native/icons/check";
import { useMemo, useState } from "react";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useNow } from "@/hooks/useNow";
import type { JobTabRoutes } from "@/navigation/routes";
import { describeGap } from "./describeGap";
import { GapSheet } from "./GapSheet";

interface Props {
  log: JobLog;
  /** A visit reads a missed point itself, in place of the add form. */
  onReadPoint?: (pointId: string) => void;
}

export function GapList({ log, onReadPoint }: Props) {
  const navigation = useNavigation();
  const { canEdit } = useJobAccess(log.job);
  const now = useNow();
  const gaps = useMemo(() => findGaps(log, now), [log, now]);
  const [opened, setOpened] = useState<Gap>();
  const jobId = log.job.id;
  const openTab = (screen: keyof JobTabRoutes) =>
    navigation.dispatch(StackActions.popTo("JobDetail", { jobId, screen }));

  function fix(gap: Gap) {
    if (gap.kind === "runningEquipment") openTab("Chambers");
    else if (gap.kind === "noPhotos") openTab("Photos");
    else if (gap.kind === "noClaimNumber") navigation.navigate("JobForm", { jobId, atClaim: true });
    else setOpened(gap);
  }

  function read({ pointId, day }: { pointId?: string; day?: string }) {
    setOpened(undefined);
    if (pointId && onReadPoint) onReadPoint(pointId);
    else navigation.navigate("ReadingForm", { jobId, pointId, day });
  }

  return (
    <Card title="Check before sending">
      {gaps.length === 0 ? (
        <ListRow
          icon={Check}
          tone="progress"
          title="No gaps found"
          detail="Every point is read and dry, and the equipment is out"
        />
      ) : (
        <AppText variant="detail" color="textSecondary">
          An insurer may ask about these. None of them stops the report.
        </AppText>
      )}
      {gaps.map((gap) => (
        <ListRow
          key={gap.kind}
          tone="attention"
          {...describeGap(gap, log.job)}
          onPress={canEdit ? () => fix(gap) : undefined}
        />
      ))}
      {opened && <GapSheet log={log} gap={opened} onRead={read} onClose={() => setOpened(undefined)} />}
    </Card>
  );
}

// Overview's way to the check, and to the end of the job.
import { useNavigation } from "@react-navigation/native";
import { isFinished } from "@restoration/core/records/job";
import type { JobLog } from "@restoration/core/records/jobLog";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { Flag, ListChecks } from "@/constants/icons";
import { useGaps } from "./useGaps";

function looksOf(gapCount: number | undefined) {
  if (gapCount === undefined) return { detail: "Waiting for the rest of the job" };
  if (gapCount === 0) return { tone: "progress", detail: "Nothing is missing" } as const;
  return { tone: "attention", detail: `${gapCount} to put right or explain` } as const;
}

export function CheckRow({ log }: { log: JobLog }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate("Check", { jobId: log.job.id });
  return <ListRow icon={ListChecks} title="Check before leaving" onPress={open} {...looksOf(useGaps(log)?.length)} />;
}

export function LeavingCard({ log }: { log: JobLog }) {
  const navigation = useNavigation();
  return (
    <Card>
      <CheckRow log={log} />
      {!isFinished(log.job) && (
        <ListRow
          icon={Flag}
          title="Finish job"
          onPress={() => navigation.navigate("FinishJob", { jobId: log.job.id })}
        />
      )}
    </Card>
  );
}

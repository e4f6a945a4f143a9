// Overview's way to the check, and to the end of the job.
import { useNavigation } from "@react-navigation/native";
import { isFinished } from "@restoration/core/records/job";
import type { JobLog } from "@restoration/core/records/jobLog";
import Flag from "lucide-react-native/icons/flag";
import ListChecks from "lucide-react-native/icons/list-checks";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import type { Tone } from "@/constants/theme";
import { useIsDrawn } from "@/hooks/useIsDrawn";
import { useGaps } from "./useGaps";

/** The check reads the whole log, so the screen is drawn first. */
export function CheckRow({ log }: { log: JobLog }) {
  return useIsDrawn() ? <CheckedRow log={log} /> : <CheckLink log={log} detail="Checking" />;
}

function CheckedRow({ log }: { log: JobLog }) {
  const length = useGaps(log)?.length;
  if (length === undefined) return <CheckLink log={log} detail="Waiting for the rest of the job" />;
  if (length === 0) return <CheckLink log={log} tone="progress" detail="Nothing is missing" />;
  return <CheckLink log={log} tone="attention" detail={`${length} to put right or explain`} />;
}

function CheckLink({ log, ...look }: { log: JobLog; tone?: Tone; detail: string }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate("Check", { jobId: log.job.id });
  return <ListRow icon={ListChecks} title="Check before leaving" onPress={open} {...look} />;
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

// Overview's way to the check, and to the end of the job.
import { useNavigation } from "@react-navigation/native";
import { isFinished } from "@restoration/core/records/job";
import type { JobLog } from "@restoration/core/records/jobLog";
import Flag from "lucide-react-native/icons/flag";
import ListChecks from "lucide-react-native/icons/list-checks";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { useGaps } from "./useGaps";

export function CheckRow({ log }: { log: JobLog }) {
  const navigation = useNavigation();
  const { length } = useGaps(log);
  return (
    <ListRow
      icon={ListChecks}
      tone={length > 0 ? "attention" : "progress"}
      title="Check before leaving"
      detail={length > 0 ? `${length} to put right or explain` : "Nothing is missing"}
      onPress={() => navigation.navigate("Check", { jobId: log.job.id })}
    />
  );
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

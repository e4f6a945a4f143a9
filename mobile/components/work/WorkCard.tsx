import { useNavigation } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { Hammer } from "@/constants/icons";

export function WorkCard({ log: { job, work } }: { log: JobLog }) {
  const navigation = useNavigation();
  const last = work.at(-1);
  return (
    <Card>
      <ListRow
        icon={Hammer}
        tone="progress"
        title="Work performed"
        detail={
          last ? `${countOf(work.length, "entry", "entries")} · Last: ${last.name}` : "Extraction, tear-out, labour"
        }
        onPress={() => navigation.navigate("Work", { jobId: job.id })}
      />
    </Card>
  );
}

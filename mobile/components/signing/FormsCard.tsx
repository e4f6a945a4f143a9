import { useNavigation } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import { formTitles, formType } from "@restoration/core/records/signedForm";
import { standingForm } from "@restoration/core/signing/standing";
import { Card } from "@/components/shared/Card";
import { FormRow } from "./FormRow";

export function FormsCard({ log }: { log: JobLog }) {
  const navigation = useNavigation();
  return (
    <Card title="Forms">
      {formType.options.map((type) => (
        <FormRow
          key={type}
          log={log}
          form={standingForm(log, type)}
          title={formTitles[type]}
          onPress={() => navigation.navigate("Forms", { jobId: log.job.id, type })}
        />
      ))}
    </Card>
  );
}

// Logs or corrects one piece of work.
import type { JobLog } from "@restoration/core/records/jobLog";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { JobScreen } from "@/components/readings/JobScreen";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormPage } from "@/components/shared/FormPage";
import { TextField } from "@/components/shared/TextField";
import { TimeField } from "@/components/shared/TimeField";
import { useWorkForm } from "@/components/work/useWorkForm";
import { WorkFields } from "@/components/work/WorkFields";
import { WorkPhotos } from "@/components/work/WorkPhotos";
import type { ScreenProps } from "@/navigation/routes";
import { deleteWork } from "@/services/work/workEdits";

const hoursOptions = [
  { value: false, label: "Regular" },
  { value: true, label: "After hours" },
];

export function WorkFormScreen(props: ScreenProps<"WorkForm">) {
  return (
    <JobScreen jobId={props.route.params.jobId} title="Work">
      {(log) => <WorkForm log={log} {...props} />}
    </JobScreen>
  );
}

function WorkForm({ log, navigation, route: { params } }: ScreenProps<"WorkForm"> & { log: JobLog }) {
  const { record: work, blockedReason } = useEditedRecord(log, log.work, params.workId);
  const { form, items, submit } = useWorkForm(log, work, params.pointId);
  const { control } = form;
  const disabled = blockedReason !== null;

  return (
    <FormPage
      {...{ form, blockedReason }}
      title={work ? "Edit work" : "Log work"}
      subtitle={log.job.clientName}
      submitLabel="Save work"
      onBack={navigation.goBack}
      onSubmit={(valid) => submit(valid).then(() => navigation.goBack())}
    >
      <WorkFields {...{ form, log, items }} />
      <Card>
        <TimeField control={control} name="performedAt" label="Done at" job={log.job} />
        <ChoiceField control={control} name="afterHours" label="Working hours" options={hoursOptions} />
        <TextField control={control} name="note" label="Note" hint="Printed in the report" multiline optional />
      </Card>
      <WorkPhotos {...{ control, log, disabled }} />
      {work && (
        <DeleteButton
          {...{ form, log, disabled }}
          what="entry"
          id={work.id}
          message="Its quantity will be noted in Activity and in the report. Its photos stay with the job."
          build={(context) => deleteWork(context, work)}
        />
      )}
    </FormPage>
  );
}

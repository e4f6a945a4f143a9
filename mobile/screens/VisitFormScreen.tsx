// A whole visit, afterwards: enters one that was missed, or re-dates, annotates or deletes one.
import { formatShortDateTime, noonOf } from "@restoration/core/drying/calendar";
import { visitForm } from "@restoration/core/drying/forms";
import { visitsOf } from "@restoration/core/drying/visits";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useMemo, useState } from "react";
import { useFormState } from "react-hook-form";
import type { z } from "zod";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { JobScreen } from "@/components/readings/JobScreen";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { FormPage } from "@/components/shared/FormPage";
import { TextField } from "@/components/shared/TextField";
import { TimeField } from "@/components/shared/TimeField";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ScreenProps } from "@/navigation/routes";
import { addPastVisit, changeVisit, deleteVisit, takenIn } from "@/services/drying/visitCorrections";
import { countTaken } from "@/services/drying/visitEdits";

type Schema = ReturnType<typeof visitForm>;

export function VisitFormScreen(props: ScreenProps<"VisitForm">) {
  return (
    <JobScreen jobId={props.route.params.jobId} title="Visit">
      {(log) => <VisitForm log={log} {...props} />}
    </JobScreen>
  );
}

function VisitForm({ log, navigation, route: { params } }: ScreenProps<"VisitForm"> & { log: JobLog }) {
  const { job } = log;
  const visits = useMemo(() => visitsOf(log), [log]);
  const { record: visit, blockedReason } = useEditedRecord(log, visits, params.visitId);
  const [opened] = useState(visit);
  const { newId } = useWorkspace();
  const save = useSaveEdits(log);
  const now = useNow();
  const held = opened && { ...opened, lastsMs: Date.parse(opened.endedAt) - Date.parse(opened.startedAt) };
  const { form, touched } = useTypedForm<z.input<Schema>, z.output<Schema>>((_typed, time) => visitForm(time, held), {
    startedAt: visit?.startedAt ?? (params.day ? toInstant(Math.min(now, noonOf(params.day, job.timeZone))) : null),
    note: visit?.note ?? "",
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const enterReadings = (pastId: string) => navigation.replace("Visit", { jobId: job.id, pastId });
  const recordId = !params.isUnderWay && visit?.record?.id;

  async function submit(valid: z.output<Schema>) {
    if (visit) {
      await save((context) => changeVisit(context, { ...visit, note: opened?.note ?? "" }, touched(valid)));
      return navigation.goBack();
    }
    const id = newId();
    await save((context) => addPastVisit(context, id, valid));
    return enterReadings(id);
  }

  return (
    <FormPage
      {...{ form, blockedReason }}
      title={visit ? "Edit visit" : "Add past visit"}
      subtitle={visit ? formatShortDateTime(visit.startedAt, job) : job.clientName}
      onBack={navigation.goBack}
      onSubmit={submit}
      submitLabel={visit ? "Save visit" : "Enter readings"}
    >
      <Card>
        <TimeField
          {...{ control, job }}
          name="startedAt"
          label="Started"
          hint={
            visit
              ? `Moves with it: ${countTaken(takenIn(visit))}.`
              : "The report will say that it was entered afterwards."
          }
        />
        <TextField control={control} name="note" label="Note" hint="It is printed in the report." optional multiline />
      </Card>
      {recordId && (
        <Button
          label="Enter readings"
          variant="secondary"
          disabled={isDirty || blockedReason !== null}
          onPress={() => enterReadings(recordId)}
        />
      )}
      {visit && !params.isUnderWay && (
        <DeleteButton
          {...{ form, log }}
          what="visit"
          id={visit.id}
          message={`Deleted with it: ${countTaken(takenIn(visit))}. Their figures will be noted in Activity and in the report.`}
          disabled={blockedReason !== null}
          build={(context) => deleteVisit(context, visit)}
        />
      )}
    </FormPage>
  );
}

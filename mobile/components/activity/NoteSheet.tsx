import { pastTime } from "@restoration/core/drying/forms";
import { activityEntity } from "@restoration/core/records/activity";
import { toInstant } from "@restoration/core/records/fields";
import { z } from "zod";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { TimeField } from "@/components/shared/TimeField";
import { useOpenJob } from "@/hooks/useJobLog";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { addNote, changeNote, withdrawNote } from "@/services/jobs/noteEdits";

const noteForm = (now: number, heldTime?: string) =>
  z.object({
    text: activityEntity.fields.shape.text,
    mark: z.literal("internal").nullable(),
    at: pastTime(now, heldTime),
  });
type Schema = ReturnType<typeof noteForm>;

const audiences = [
  { value: null, label: "For the report", detail: "Printed in the PDF that the insurer reads" },
  { value: "internal", label: "Internal", detail: "Seen only by your company" },
];

export function NoteSheet({ noteId, onClose }: { noteId?: string; onClose: () => void }) {
  const log = useOpenJob();
  const save = useSaveEdits(log);
  const now = useNow();
  const { record: note, blockedReason } = useEditedRecord(log, log.activities, noteId);
  const { form, touched, markPicked } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    (_typed, time) => noteForm(time, note?.at),
    { text: note?.text ?? "", mark: note?.mark ? "internal" : null, at: note?.at ?? toInstant(now) },
  );
  const { control } = form;

  const submit = (valid: z.output<Schema>) =>
    save((context) =>
      markPicked(
        note
          ? changeNote(context, note, touched(valid), form.formState.defaultValues?.text)
          : addNote(context, valid.text, touched(valid)),
      ),
    );

  return (
    <FormSheet
      title={note ? "Edit note" : "Add a note"}
      submitLabel="Save note"
      onSubmit={submit}
      {...{ form, blockedReason, onClose }}
    >
      <TextField control={control} name="text" label="Note" multiline autoFocus={!note} />
      <ChoiceField control={control} name="mark" label="Who reads it" variant="list" options={audiences} />
      <TimeField control={control} name="at" label="When" job={log.job} />
      {note && (
        <DeleteButton
          {...{ form, log }}
          what="note"
          id={note.id}
          message="It is withdrawn on every phone. Reports that were already made keep it."
          disabled={blockedReason !== null}
          build={(context) => withdrawNote(context, note)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { activityEntity } from "@restoration/core/records/activity";
import { useForm } from "react-hook-form";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { useOpenJob } from "@/hooks/useJobLog";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { addNote } from "@/services/jobs/jobEdits";

const noteSchema = activityEntity.fields.pick({ text: true });

interface Props {
  blockedReason: string | null;
  onClose: () => void;
}

export function NoteSheet(sheet: Props) {
  const save = useSaveEdits(useOpenJob());
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { text: "" } });
  return (
    <FormSheet
      title="Add a note"
      submitLabel="Save note"
      form={form}
      onSubmit={({ text }) => save((context) => addNote(context, text))}
      {...sheet}
    >
      <TextField control={form.control} name="text" label="Note" multiline autoFocus />
    </FormSheet>
  );
}

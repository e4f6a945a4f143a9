import { zodResolver } from "@hookform/resolvers/zod";
import { activityEntity } from "@restoration/core/records/activity";
import { useForm } from "react-hook-form";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { useJobEdits } from "@/hooks/useJobEdits";

const noteSchema = activityEntity.fields.pick({ text: true });

interface Props {
  jobId: string;
  blockedReason: string | null;
  onClose: () => void;
}

export function NoteSheet({ jobId, ...sheet }: Props) {
  const edits = useJobEdits();
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { text: "" } });
  return (
    <FormSheet
      title="Add a note"
      submitLabel="Save note"
      form={form}
      onSubmit={({ text }) => edits.addNote(jobId, text)}
      {...sheet}
    >
      <TextField control={form.control} name="text" label="Note" multiline autoFocus />
    </FormSheet>
  );
}

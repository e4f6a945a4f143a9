import { zodResolver } from "@hookform/resolvers/zod";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { SignedForm } from "@restoration/core/records/signedForm";
import { voidingForm } from "@restoration/core/signing/forms";
import { useForm } from "react-hook-form";
import { AppText } from "@/components/shared/AppText";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { voidForm } from "@/services/signing/signingEdits";

export function VoidSheet({ log, signed, onClose }: { log: JobLog; signed: SignedForm; onClose: () => void }) {
  const save = useSaveEdits(log);
  const { lockReason } = useJobAccess(log.job);
  const form = useForm({ resolver: zodResolver(voidingForm), defaultValues: { voidReason: "" } });
  return (
    <FormSheet
      danger
      title="Void this form?"
      submitLabel="Void form"
      form={form}
      blockedReason={signed.voidedAt ? "This form has been voided." : lockReason}
      onSubmit={({ voidReason }) => save((context) => voidForm(context, signed, voidReason))}
      onClose={onClose}
    >
      <AppText>This cannot be undone. The job keeps the form, and the report says that it was voided and why.</AppText>
      <TextField control={form.control} name="voidReason" label="Reason" multiline autoFocus />
    </FormSheet>
  );
}

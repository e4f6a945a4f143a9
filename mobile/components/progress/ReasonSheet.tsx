import { zodResolver } from "@hookform/resolvers/zod";
import { explaining, type Gap } from "@restoration/core/drying/gaps";
import type { JobLog } from "@restoration/core/records/jobLog";
import { reasonEntity, type Reason } from "@restoration/core/records/reason";
import { useForm } from "react-hook-form";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { AppText } from "@/components/shared/AppText";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { changeReason, giveReason, withdrawReason } from "@/services/jobs/reasonEdits";

/** The facts as they were when the sheet opened, so that a reason covers nothing that its author had not seen. */
export type Explained = { gap: Gap; reason?: undefined } | { gap?: undefined; reason: Reason };

const reasonForm = reasonEntity.fields.pick({ text: true });

export function ReasonSheet({ log, onClose, gap, reason }: Explained & { log: JobLog; onClose: () => void }) {
  const save = useSaveEdits(log);
  const { blockedReason } = useEditedRecord(log, log.reasons, reason?.id);
  const form = useForm({ resolver: zodResolver(reasonForm), defaultValues: { text: reason?.text ?? "" } });

  return (
    <FormSheet
      {...{ form, blockedReason, onClose }}
      title={reason ? "Edit reason" : "Give a reason"}
      submitLabel="Save reason"
      onSubmit={({ text }) =>
        save((context) => (gap ? giveReason(context, gap, text) : changeReason(reason, text, reason.text)))
      }
    >
      <AppText variant="detail" color="textSecondary" numberOfLines={4}>
        {(gap ? explaining(gap) : reason).about}
      </AppText>
      <TextField
        control={form.control}
        name="text"
        label="Reason"
        hint="One line. It is printed in the report."
        autoFocus={!reason}
      />
      {reason && (
        <DeleteButton
          {...{ form, log }}
          what="reason"
          id={reason.id}
          message="What it explained is asked about again. Reports that were already made keep it."
          disabled={blockedReason !== null}
          build={(context) => withdrawReason(context, reason)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}

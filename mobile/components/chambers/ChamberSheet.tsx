// Adds a chamber, or renames, measures or deletes one.
import { chamberForm } from "@restoration/core/drying/forms";
import { fromSquareMetres } from "@restoration/core/drying/units";
import { areaQuantity } from "@restoration/core/input/typedNumber";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useWatch } from "react-hook-form";
import { shownNumber } from "@/components/readings/AirFields";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { FormSheet } from "@/components/shared/FormSheet";
import { NumberField } from "@/components/shared/NumberField";
import { useQuestionOnSave } from "@/components/shared/questionsOnSave";
import { TextField } from "@/components/shared/TextField";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { addChamber, changeChamber, deleteChamber } from "@/services/drying/chamberEdits";
import { sameNameQuestion } from "./sameNameQuestion";

export function ChamberSheet({ log, chamberId, onClose }: { log: JobLog; chamberId?: string; onClose: () => void }) {
  const { record: chamber, blockedReason } = useEditedRecord(log, log.chambers, chamberId);
  const { lengthUnit } = useCompany();
  const save = useSaveEdits(log);
  const { form, touched } = useTypedForm(() => chamberForm(lengthUnit), {
    name: chamber?.name ?? "",
    areaSqm: shownNumber(chamber?.areaSqm && fromSquareMetres(chamber.areaSqm, lengthUnit)),
  });
  useQuestionOnSave(
    form.control,
    "name",
    sameNameQuestion(log, useWatch({ control: form.control, name: "name" }), chamberId),
  );

  return (
    <FormSheet
      {...{ form, onClose, blockedReason }}
      title={chamber ? "Edit chamber" : "Add chamber"}
      submitLabel="Save chamber"
      onSubmit={(valid) =>
        save((context) => (chamber ? changeChamber(context, chamber, touched(valid)) : addChamber(context, valid)))
      }
    >
      <TextField control={form.control} name="name" label="Chamber name" placeholder="Basement" autoFocus={!chamber} />
      <NumberField control={form.control} name="areaSqm" label="Area" quantity={areaQuantity(lengthUnit)} optional />
      {chamber && (
        <DeleteButton
          form={form}
          log={log}
          what="chamber"
          id={chamber.id}
          message="Its photos stay with the job. This cannot be undone."
          disabled={blockedReason !== null}
          build={(context) => deleteChamber(context, chamber)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}

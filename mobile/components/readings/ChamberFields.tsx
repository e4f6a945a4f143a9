import { newRecord } from "@restoration/core/drying/forms";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useFormContext, useWatch } from "react-hook-form";
import { sameNameQuestion } from "@/components/chambers/sameNameQuestion";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { useQuestionOnSave } from "@/components/shared/questionsOnSave";
import { TextField } from "@/components/shared/TextField";

export const optionsOf = (named: readonly { id: string; name: string }[]) =>
  named.map(({ id, name }) => ({ value: id, label: name }));

/** A job with no chamber is offered its first, so that a reading never has to wait for one. */
export const shownChamber = ({ chambers }: JobLog, chamberId: string | undefined) => ({
  chamberId: chamberId ?? chambers[0]?.id ?? newRecord,
  chamberName: chambers.length === 0 ? "Affected area" : "",
});

interface Props {
  log: JobLog;
  canAdd?: boolean;
  onChosen?: (chamberId: string) => void;
}

/** One of the job's chambers, or a new one. Needs a FormProvider whose form has the fields of `shownChamber`. */
export function ChamberFields({ log, canAdd = true, onChosen }: Props) {
  const { control } = useFormContext<ReturnType<typeof shownChamber>>();
  const [chamberId, chamberName] = useWatch({ control, name: ["chamberId", "chamberName"] });
  useQuestionOnSave(control, "chamberName", chamberId === newRecord ? sameNameQuestion(log, chamberName) : null);
  const options = [...optionsOf(log.chambers), ...(canAdd ? [{ value: newRecord, label: "New chamber" }] : [])];
  return (
    <>
      {(log.chambers.length > 0 || chamberId !== newRecord) && (
        <ChoiceField {...{ control, options, onChosen }} name="chamberId" label="Chamber" variant="chips" />
      )}
      {chamberId === newRecord && (
        <TextField control={control} name="chamberName" label="Chamber name" selectTextOnFocus />
      )}
    </>
  );
}

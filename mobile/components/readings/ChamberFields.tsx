import { newRecord } from "@restoration/core/drying/forms";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useFormContext, useWatch } from "react-hook-form";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { TextField } from "@/components/shared/TextField";

export const optionsOf = (named: readonly { id: string; name: string }[]) =>
  named.map(({ id, name }) => ({ value: id, label: name }));

/** A job with no chamber is offered its first, so that a reading never has to wait for one. */
export const shownChamber = ({ chambers }: JobLog, chamberId: string | undefined) => ({
  chamberId: chamberId ?? chambers[0]?.id ?? newRecord,
  chamberName: chambers.length === 0 ? "Affected area" : "",
});

/** One of the job's chambers, or a new one. Needs a FormProvider whose form has the fields of `shownChamber`. */
export function ChamberFields({ log, onChosen }: { log: JobLog; onChosen?: (chamberId: string) => void }) {
  const { control } = useFormContext<ReturnType<typeof shownChamber>>();
  const chamberId = useWatch({ control, name: "chamberId" });
  const options = [...optionsOf(log.chambers), { value: newRecord, label: "New chamber" }];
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

// Places one or several units in a chamber.
import { placingForm } from "@restoration/core/drying/equipmentForms";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { TimeField } from "@/components/shared/TimeField";
import { useCompany } from "@/hooks/useCompany";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { placeEquipment } from "@/services/drying/equipmentEdits";
import { inChamber } from "@/services/editContext";
import { UnitCounter } from "./UnitCounter";
import { typeOptions, UnitFields } from "./UnitFields";

type Schema = ReturnType<typeof placingForm>;

export function PlaceSheet({ log, chamberId, onClose }: { log: JobLog; chamberId: string; onClose: () => void }) {
  const { job } = log;
  const { lockReason } = useJobAccess(job);
  const { lengthUnit } = useCompany();
  const save = useSaveEdits(log);
  const { form, markPicked } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    (typed, now) => placingForm(typed, lengthUnit, now),
    {
      ...{ picked: [], type: "air_mover", labels: [""], model: "", kind: null, capacity: "" },
      ...{ placedAt: toInstant(useNow()), removedAt: null },
    },
  );
  const { control } = form;
  const labels = useWatch({ control, name: "labels" });
  const setCount = (count: number) =>
    form.setValue(
      "labels",
      Array.from({ length: count }, (_, index) => labels[index] ?? ""),
      { shouldDirty: true },
    );

  function submit({ labels: typed, picked: _picked, placedAt, removedAt, ...details }: z.output<Schema>) {
    const units = typed.map((label) => ({ ...details, label }));
    return save((context) => markPicked(placeEquipment(context, { chamberId, placedAt, removedAt, units })));
  }

  return (
    <FormSheet
      {...{ form, onClose }}
      blockedReason={lockReason}
      title={inChamber(log, "Place equipment", chamberId)}
      submitLabel={`Place ${countOf(labels.length, "unit")}`}
      onSubmit={submit}
    >
      <ChoiceField control={control} name="type" label="Type" variant="chips" options={typeOptions} />
      <UnitCounter count={labels.length} onChange={setCount} />
      {labels.map((_, index) => (
        <TextField
          key={index}
          control={control}
          name={`labels.${index}`}
          label={labels.length > 1 ? `Identifier ${index + 1}` : "Identifier"}
          autoCapitalize="characters"
          autoCorrect={false}
          optional
        />
      ))}
      <UnitFields control={control} />
      <TimeField {...{ control, job }} name="placedAt" label="Placed" />
      <TimeField {...{ control, job }} name="removedAt" label="Removed" optional />
    </FormSheet>
  );
}

// Places one or several units in a chamber, or corrects one placement.
import { placementForm } from "@restoration/core/drying/forms";
import { equipmentType } from "@restoration/core/records/equipment";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf, equipmentLabels } from "@restoration/core/records/labels";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { TimeField } from "@/components/shared/TimeField";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { correctPlacement, deletePlacement, placeEquipment } from "@/services/drying/equipmentEdits";
import { inChamber } from "@/services/editContext";
import { UnitCounter } from "./UnitCounter";

type Schema = ReturnType<typeof placementForm>;

const typeOptions = equipmentType.options.map((type) => ({ value: type, label: equipmentLabels[type] }));

interface Props {
  log: JobLog;
  chamberId: string;
  placementId?: string;
  onClose: () => void;
}

export function PlacementSheet({ log, chamberId, placementId, onClose }: Props) {
  const { record: placement, blockedReason } = useEditedRecord(log, log.equipment, placementId);
  const save = useSaveEdits(log);
  const now = useNow();
  const { form, touched, markPicked } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    (_typed, time) => placementForm(time, placement),
    {
      type: placement?.type ?? "air_mover",
      labels: [placement?.label ?? ""],
      placedAt: placement?.placedAt ?? toInstant(now),
      removedAt: placement?.removedAt ?? null,
    },
  );
  const { control } = form;
  const labels = useWatch({ control, name: "labels" });
  const { job } = log;
  const setCount = (count: number) =>
    form.setValue(
      "labels",
      Array.from({ length: count }, (_, index) => labels[index] ?? ""),
      { shouldDirty: true },
    );

  function submit(valid: z.output<Schema>) {
    if (!placement) return save((context) => markPicked(placeEquipment(context, { ...valid, chamberId })));
    const { labels: editedLabels, ...edited } = touched(valid);
    return save((context) => markPicked(correctPlacement(context, placement, { ...edited, label: editedLabels?.[0] })));
  }

  return (
    <FormSheet
      {...{ form, onClose, blockedReason }}
      title={inChamber(log, placement ? "Edit equipment" : "Place equipment", chamberId)}
      submitLabel={placement ? "Save equipment" : `Place ${countOf(labels.length, "unit")}`}
      onSubmit={submit}
    >
      <ChoiceField control={control} name="type" label="Type" variant="chips" options={typeOptions} />
      {!placement && <UnitCounter count={labels.length} onChange={setCount} />}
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
      <TimeField {...{ control, job }} name="placedAt" label="Placed" />
      <TimeField {...{ control, job }} name="removedAt" label="Removed" optional />
      {placement && (
        <DeleteButton
          form={form}
          log={log}
          what="placement"
          id={placement.id}
          message="Its hours will no longer be counted. If the unit ran and was taken out, give it a removal time instead."
          disabled={blockedReason !== null}
          build={(context) => deletePlacement(context, placement)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}

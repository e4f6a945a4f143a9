// Corrects one placement, and the details of its unit.
import { correctionForm } from "@restoration/core/drying/equipmentForms";
import { allPlacements, findUnit, removedWith, unitHistories } from "@restoration/core/drying/unitHistory";
import type { Placement } from "@restoration/core/drying/unitHistory";
import { capacityUnit } from "@restoration/core/drying/unitSize";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { shownNumber } from "@/components/readings/AirFields";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { RoomField } from "@/components/rooms/RoomField";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { TimeField } from "@/components/shared/TimeField";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { correctPlacement, deletePlacement } from "@/services/drying/placementCorrections";
import { chamberNameIn, inChamber } from "@/services/editContext";
import { typeOptions, UnitFields } from "./UnitFields";

type Schema = ReturnType<typeof correctionForm>;

interface Props {
  log: JobLog;
  /** As it stood when the sheet was opened. */
  placement: Placement;
  onClose: () => void;
}

export function PlacementSheet({ log, placement: opened, onClose }: Props) {
  const { job } = log;
  const { lengthUnit } = useCompany();
  const save = useSaveEdits(log);
  const own = findUnit(unitHistories(log), opened.id)?.placements ?? [];
  const others = allPlacements(log).filter(({ id }) => !own.some((each) => each.id === id));
  const { record: placement = opened, blockedReason } = useEditedRecord(log, own, opened.id);
  const { type, label, model, kind, capacity, roomId, placedAt, removedAt, movedIn, movedOut } = placement;
  const { form, touched, markPicked } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    (typed, now) => correctionForm(typed, lengthUnit, now, { placement, own, others, job }),
    {
      ...{ type, label, model, kind, roomId, placedAt, removedAt, alone: false },
      capacity: shownNumber(capacity && capacity / capacityUnit(kind, lengthUnit).stored),
    },
  );
  const { control } = form;
  const isRemovalChanged = useWatch({ control, name: "removedAt" }) !== removedAt;
  const companions = removedWith(others, placement).length;
  const cameFrom = movedIn && chamberNameIn(log, own[own.indexOf(placement) - 1]?.chamberId ?? null);

  function submit(valid: z.output<Schema>) {
    const edited = touched(valid);
    // The same figure is another capacity once it is read in another unit.
    const isReread = valid.type !== type || (valid.kind === "desiccant") !== (kind === "desiccant");
    const size = isReread && { kind: valid.kind, capacity: valid.capacity };
    return save((context) => markPicked(correctPlacement(context, placement, { ...edited, ...size })));
  }

  return (
    <FormSheet
      {...{ form, onClose, blockedReason }}
      title={inChamber(log, "Edit equipment", placement.chamberId)}
      submitLabel="Save equipment"
      onSubmit={submit}
    >
      <TimeField
        {...{ control, job }}
        name="placedAt"
        label="Placed"
        hint={cameFrom ? `When it was moved here from ${cameFrom}` : undefined}
      />
      <TimeField
        {...{ control, job }}
        name="removedAt"
        label="Removed"
        hint={movedOut ? "When it was moved to its next chamber" : undefined}
        optional={!movedOut}
      />
      {isRemovalChanged && companions > 0 && (
        <ChoiceField
          control={control}
          name="alone"
          label="Change it for"
          options={[
            { value: false, label: `All ${companions + 1} taken out then` },
            { value: true, label: "Only this unit" },
          ]}
        />
      )}
      <RoomField {...{ control, log }} name="roomId" chamberId={placement.chamberId} />
      <ChoiceField control={control} name="type" label="Type" variant="chips" options={typeOptions} />
      <TextField
        control={control}
        name="label"
        label="Identifier"
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
      <UnitFields control={control} />
      <DeleteButton
        {...{ form, log }}
        what="placement"
        id={placement.id}
        message={
          cameFrom
            ? `The move is undone, and the unit stays in ${cameFrom}.`
            : "Its hours will no longer be counted. If the unit ran and was taken out, give it a removal time instead."
        }
        disabled={blockedReason !== null}
        build={(context) => deletePlacement(context, placement)}
        onDeleted={onClose}
      />
    </FormSheet>
  );
}

// Places units in a chamber: known ones by ticking them, and others by typing.
import {
  asRemembered,
  inService,
  likelyUnit,
  runningElsewhere,
  type CompanyUnit,
} from "@restoration/core/drying/companyUnits";
import { placingForm } from "@restoration/core/drying/equipmentForms";
import { describeUnit } from "@restoration/core/drying/unitSize";
import { unitKeyOf } from "@restoration/core/input/identifier";
import { detailsOf, equipmentName } from "@restoration/core/records/equipment";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { RoomField } from "@/components/rooms/RoomField";
import { AppText } from "@/components/shared/AppText";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { TimeField } from "@/components/shared/TimeField";
import { useCompany, useCompanyRecords } from "@/hooks/useCompany";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { placeKnownUnits } from "@/services/drying/placeKnownUnits";
import { inChamber } from "@/services/editContext";
import { companyUnitsQuery } from "@/services/live/queries";
import { UnitCounter } from "./UnitCounter";
import { typeOptions, UnitFields } from "./UnitFields";
import { UnitPicker } from "./UnitPicker";
import { useClashQuestion } from "./useClashQuestion";
import { useTypeQuestion } from "./useTypeQuestion";

type Schema = ReturnType<typeof placingForm>;

interface Props {
  log: JobLog;
  chamberId: string;
  onClose: () => void;
}

export function PlaceSheet(props: Props) {
  const known = useLiveQuery(companyUnitsQuery);
  return known && <PlaceForm {...props} known={known} />;
}

function PlaceForm({ log, chamberId, known, onClose }: Props & { known: CompanyUnit[] }) {
  const { job } = log;
  const { lockReason } = useJobAccess(job);
  const { lengthUnit } = useCompany();
  const offered = inService(known, useCompanyRecords("retiredUnit"));
  const save = useSaveEdits(log);
  const rooms = log.rooms.filter((room) => room.chamberId === chamberId);
  const askAboutType = useTypeQuestion(known);
  const askAboutClashes = useClashQuestion(job.id);
  const { form, markPicked } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    (typed, now) => placingForm(typed, lengthUnit, now, log),
    {
      ...{ picked: [], type: "air_mover", labels: [""], model: "", kind: null, capacity: "" },
      ...{ roomId: rooms.length === 1 ? rooms[0]?.id : null, placedAt: toInstant(useNow()), removedAt: null },
    },
  );
  const { control } = form;
  const [type, labels, picked] = useWatch({ control, name: ["type", "labels", "picked"] });
  const setCount = (count: number) =>
    form.setValue(
      "labels",
      Array.from({ length: count }, (_, index) => labels[index] ?? ""),
      { shouldDirty: true },
    );

  function toggle(key: string) {
    const { picked: before, model, kind, capacity } = form.getValues();
    const after = before.includes(key) ? before.filter((each) => each !== key) : [...before, key];
    form.setValue("picked", after, { shouldDirty: true });
    // The one blank unit that the form starts with gives way to those that are ticked.
    const isBlank = labels.length === 1 && !labels[0] && !model && !kind && !capacity;
    if (before.length === 0 && isBlank) setCount(0);
    if (after.length === 0 && labels.length === 0) setCount(1);
  }

  function recall(label: string) {
    const unit = likelyUnit({ type, label }, known);
    return unit && [`Known as ${equipmentName(unit)}`, describeUnit(unit, lengthUnit)].filter(Boolean).join(" · ");
  }

  async function submit({ labels: typed, picked: keys, roomId, placedAt, removedAt, ...details }: z.output<Schema>) {
    const meant = await askAboutType(typed.map((label) => asRemembered({ ...details, label }, known)));
    if (!meant) return false;
    const ticked = known.filter(({ key }) => keys.includes(key) && !meant.some((unit) => unitKeyOf(unit) === key));
    const units = [...ticked.map(detailsOf), ...meant];
    const arrivals = { chamberId, roomId, placedAt, removedAt, units };
    const clashes = await askAboutClashes(runningElsewhere(units, known, removedAt), arrivals);
    return clashes ? save((context) => markPicked(placeKnownUnits(context, arrivals, clashes))) : false;
  }

  return (
    <FormSheet
      {...{ form, onClose }}
      blockedReason={lockReason}
      title={inChamber(log, "Place equipment", chamberId)}
      submitLabel={`Place ${countOf(picked.length + labels.length, "unit")}`}
      onSubmit={submit}
    >
      <RoomField {...{ control, log, chamberId }} name="roomId" />
      {offered.length > 0 && (
        <>
          <UnitPicker units={offered} picked={picked} onToggle={toggle} />
          <AppText role="heading" variant="heading">
            Other units
          </AppText>
        </>
      )}
      <ChoiceField
        {...{ control }}
        name="type"
        label="Type"
        variant="chips"
        options={typeOptions}
        onChosen={() => setCount(Math.max(1, labels.length))}
      />
      <UnitCounter count={labels.length} least={picked.length > 0 ? 0 : 1} onChange={setCount} />
      {labels.map((label, index) => (
        <TextField
          key={index}
          control={control}
          name={`labels.${index}`}
          label={labels.length > 1 ? `Identifier ${index + 1}` : "Identifier"}
          hint={recall(label)}
          autoCapitalize="characters"
          autoCorrect={false}
          optional
        />
      ))}
      {labels.length > 0 && <UnitFields control={control} />}
      <TimeField {...{ control, job }} name="placedAt" label="Placed" />
      <TimeField {...{ control, job }} name="removedAt" label="Removed" optional />
    </FormSheet>
  );
}

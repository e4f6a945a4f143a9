import { moistureQuantity } from "@restoration/core/input/typedNumber";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { MoistureScale } from "@restoration/core/records/measures";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { useFormContext, useWatch } from "react-hook-form";
import { Choice } from "@/components/shared/Choice";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { NumberField } from "@/components/shared/NumberField";
import { TextField } from "@/components/shared/TextField";
import { useMaterials } from "@/hooks/useMaterials";

const scaleOptions = [
  { value: "WME", label: "% WME" },
  { value: "REF", label: "Reference scale" },
];

export const shownMaterial = (point: ReadingPoint | undefined, companyScale: MoistureScale) => ({
  material: point?.material ?? "",
  scale: point?.scale ?? companyScale,
  dryGoal: point ? String(point.dryGoal) : "",
  meter: point?.meter ?? "",
  dryStandard: String(point?.dryStandard ?? ""),
});

type Shown = ReturnType<typeof shownMaterial>;

/** Needs a FormProvider whose form has the fields of `shownMaterial`. The scales do not convert, so a point keeps its own. */
export function MaterialFields({ log, isNewPoint }: { log: JobLog; isNewPoint: boolean }) {
  const { control } = useFormContext<Shown>();
  const scale = useWatch({ control, name: "scale" });
  return (
    <>
      <TextField control={control} name="material" label="Material" placeholder="Drywall, subfloor, stud…" optional />
      {isNewPoint && <UsedMaterials log={log} />}
      {isNewPoint && <ChoiceField control={control} name="scale" label="Meter scale" options={scaleOptions} />}
      <NumberField control={control} name="dryGoal" label="Dry goal" quantity={moistureQuantity(scale)} />
    </>
  );
}

function UsedMaterials({ log }: { log: JobLog }) {
  const { control, setValue } = useFormContext<Shown>();
  const typed = useWatch({ control, name: "material" });
  const materials = useMaterials(log, typed);
  function pick(name: string) {
    const picked = materials.find(({ material }) => material === name) ?? {};
    for (const [field, value] of Object.entries(picked)) {
      setValue(field as keyof Shown, String(value ?? ""), { shouldDirty: true, shouldValidate: true });
    }
  }
  const options = materials.map(({ material }) => ({ value: material, label: material }));
  return (
    options.length > 0 && <Choice label="Used before" variant="chips" options={options} value={typed} onChange={pick} />
  );
}

import { moistureQuantity } from "@restoration/core/input/typedNumber";
import type { MoistureScale } from "@restoration/core/records/measures";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { useFormContext, useWatch } from "react-hook-form";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { NumberField } from "@/components/shared/NumberField";
import { TextField } from "@/components/shared/TextField";

const scaleOptions = [
  { value: "WME", label: "% WME" },
  { value: "REF", label: "Reference scale" },
];

export const shownMaterial = (point: ReadingPoint | undefined, companyScale: MoistureScale) => ({
  material: point?.material ?? "",
  scale: point?.scale ?? companyScale,
  dryGoal: point ? String(point.dryGoal) : "",
});

/** Needs a FormProvider whose form has the fields of `shownMaterial`. The scales do not convert, so a point keeps its own. */
export function MaterialFields({ isNewPoint }: { isNewPoint: boolean }) {
  const { control } = useFormContext<ReturnType<typeof shownMaterial>>();
  const scale = useWatch({ control, name: "scale" });
  return (
    <>
      <TextField control={control} name="material" label="Material" placeholder="Drywall, subfloor, stud…" optional />
      {isNewPoint && <ChoiceField control={control} name="scale" label="Meter scale" options={scaleOptions} />}
      <NumberField control={control} name="dryGoal" label="Dry goal" quantity={moistureQuantity(scale)} />
    </>
  );
}

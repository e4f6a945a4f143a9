// A unit's model and, for a dehumidifier, its kind and rating.
import { capacityQuantity } from "@restoration/core/drying/equipmentForms";
import { dehumidifierKind, equipmentType, type UnitDetails } from "@restoration/core/records/equipment";
import { dehumidifierLabels, equipmentLabels } from "@restoration/core/records/labels";
import { useWatch, type Control } from "react-hook-form";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { NumberField } from "@/components/shared/NumberField";
import { TextField } from "@/components/shared/TextField";
import { useCompany } from "@/hooks/useCompany";

export const typeOptions = equipmentType.options.map((type) => ({ value: type, label: equipmentLabels[type] }));
const kindOptions = dehumidifierKind.options.map((kind) => ({ value: kind, label: dehumidifierLabels[kind] }));

type TypedUnit = Pick<UnitDetails, "type" | "model" | "kind"> & { capacity: string };

export function UnitFields<Typed extends TypedUnit, Valid>(props: { control: Control<Typed, unknown, Valid> }) {
  const control = props.control as unknown as Control<TypedUnit>;
  const { lengthUnit } = useCompany();
  const [type, kind] = useWatch({ control, name: ["type", "kind"] });
  return (
    <>
      <TextField control={control} name="model" label="Model" autoCorrect={false} optional />
      {type === "dehumidifier" && (
        <>
          <ChoiceField control={control} name="kind" label="Kind" options={kindOptions} optional />
          <NumberField
            control={control}
            name="capacity"
            label="Capacity"
            hint={kind === "desiccant" ? "Its process airflow" : "Its AHAM rating"}
            quantity={capacityQuantity(kind, lengthUnit)}
            optional
          />
        </>
      )}
    </>
  );
}

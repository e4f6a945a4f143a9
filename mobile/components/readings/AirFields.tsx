// Temperature, in either unit, and humidity, with the GPP and dew point that they give as they are typed.
import { formatFigure, fromCelsius, tempSymbols } from "@restoration/core/drying/units";
import { humidityQuantity, readTypedNumber, temperatureQuantity } from "@restoration/core/input/typedNumber";
import { tempUnit, type TempUnit } from "@restoration/core/records/measures";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { Choice } from "@/components/shared/Choice";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { NumberField } from "@/components/shared/NumberField";
import { useCompany } from "@/hooks/useCompany";
import { derivedFigures, type Air } from "./airFigures";

const unitOptions = tempUnit.options.map((unit) => ({ value: unit, label: tempSymbols[unit] }));

export const shownNumber = (value: number | null | undefined) =>
  typeof value === "number" ? formatFigure(value, 2) : "";

export const shownAir = (air: Air | undefined, unit: TempUnit) => ({
  tempUnit: unit,
  tempC: shownNumber(air && air.tempC !== null ? fromCelsius(air.tempC, unit) : null),
  rhPct: shownNumber(air?.rhPct),
});

/** Needs a FormProvider whose form has the fields of `shownAir`. */
export function AirFields({ optional, saved }: { optional?: boolean; saved: Air | undefined }) {
  const { control, resetField } = useFormContext<ReturnType<typeof shownAir>>();
  const { field: unit } = useController({ control, name: "tempUnit", rules: { deps: "tempC" } });
  const [typedTemp, typedHumidity] = useWatch({ control, name: ["tempC", "rhPct"] });
  const temperature = temperatureQuantity(unit.value);
  const air = {
    tempC: readTypedNumber(typedTemp, temperature).value ?? null,
    rhPct: readTypedNumber(typedHumidity, humidityQuantity).value ?? null,
  };

  /** A typed figure is read in the unit chosen. A saved one is only shown in it, and does not count as changed. */
  function switchUnit(chosen: TempUnit) {
    if (typedTemp === "" || typedTemp !== shownAir(saved, unit.value).tempC) return unit.onChange(chosen);
    resetField("tempUnit", { defaultValue: chosen });
    resetField("tempC", { defaultValue: shownAir(saved, chosen).tempC });
  }

  return (
    <>
      <NumberField
        {...{ control, optional }}
        name="tempC"
        label="Temperature"
        quantity={temperature}
        trailing={<Choice label="Unit" options={unitOptions} value={unit.value} onChange={switchUnit} />}
      />
      <NumberField {...{ control, optional }} name="rhPct" label="Relative humidity" quantity={humidityQuantity} />
      <FigureStrip figures={derivedFigures(air, useCompany().tempUnit)} />
    </>
  );
}

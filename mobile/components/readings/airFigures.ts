// The air's figures as the cells of a strip.
import { dewPointC, gppOf } from "@restoration/core/drying/psychrometrics";
import { formatFigure, formatHumidity, formatTemperature } from "@restoration/core/drying/units";
import type { TempUnit } from "@restoration/core/records/measures";
import type { Figure } from "@/components/shared/FigureStrip";

export interface Air {
  tempC: number | null;
  rhPct: number | null;
}

const orDash = (value: number | null, format: (value: number) => string) => (value === null ? "–" : format(value));

/** To the nearest grain, which is as fine as a field meter's humidity allows. */
export const formatGpp = (gpp: number) => formatFigure(gpp, 0);

export const measuredFigures = ({ tempC, rhPct }: Air, unit: TempUnit): Figure[] => [
  { caption: "Temp", value: orDash(tempC, (value) => formatTemperature(value, unit)) },
  { caption: "RH", value: orDash(rhPct, formatHumidity) },
];

export function derivedFigures({ tempC, rhPct }: Air, unit: TempUnit): Figure[] {
  const dewPoint = tempC === null || rhPct === null ? null : dewPointC(tempC, rhPct);
  return [
    { caption: "GPP", value: orDash(gppOf({ tempC, rhPct }), formatGpp) },
    { caption: "Dew point", value: orDash(dewPoint, (value) => formatTemperature(value, unit)) },
  ];
}

export const depressionFigures = (depression: number | null): Figure[] =>
  depression === null ? [] : [{ caption: "Grain depression", value: `${formatGpp(depression)} GPP` }];

/** "68 °F · 50% RH · 51 GPP", leaving out what was not measured. */
export function describeAir({ tempC, rhPct }: Air, unit: TempUnit) {
  const gpp = gppOf({ tempC, rhPct });
  return [
    tempC !== null && formatTemperature(tempC, unit),
    rhPct !== null && `${formatHumidity(rhPct)} RH`,
    gpp !== null && `${formatGpp(gpp)} GPP`,
  ]
    .filter(Boolean)
    .join(" · ");
}

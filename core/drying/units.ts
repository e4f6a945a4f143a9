// Records hold metric and °C. These convert to and from what a company reads and types.
import type { LengthUnit, MoistureScale, TempUnit } from "../records/measures";

const metresPerFoot = 0.3048;
const squareMetresPerSquareFoot = 0.09290304;

export const tempSymbols: Record<TempUnit, string> = { C: "°C", F: "°F" };
export const areaSymbols: Record<LengthUnit, string> = { m: "m²", ft: "ft²" };
export const moistureSymbols: Record<MoistureScale, string> = { WME: "% WME", REF: "REF" };

export const fromCelsius = (tempC: number, unit: TempUnit) => (unit === "C" ? tempC : (tempC * 9) / 5 + 32);
export const toCelsius = (value: number, unit: TempUnit) => (unit === "C" ? value : ((value - 32) * 5) / 9);
export const fromMetres = (metres: number, unit: LengthUnit) => (unit === "m" ? metres : metres / metresPerFoot);
export const toMetres = (value: number, unit: LengthUnit) => (unit === "m" ? value : value * metresPerFoot);
export const fromSquareMetres = (areaSqm: number, unit: LengthUnit) =>
  unit === "m" ? areaSqm : areaSqm / squareMetresPerSquareFoot;
export const toSquareMetres = (value: number, unit: LengthUnit) =>
  unit === "m" ? value : value * squareMetresPerSquareFoot;

/** At most this many decimals, with no trailing zero and no "-0". */
export const formatFigure = (value: number, decimals = 1) => String(Number(value.toFixed(decimals)));

export const formatTemperature = (tempC: number, unit: TempUnit) =>
  `${formatFigure(fromCelsius(tempC, unit))} ${tempSymbols[unit]}`;
export const formatArea = (areaSqm: number, unit: LengthUnit) =>
  `${formatFigure(fromSquareMetres(areaSqm, unit))} ${areaSymbols[unit]}`;

/** "3.8 m", or "12 ft 6 in". */
export function formatLength(metres: number, unit: LengthUnit) {
  if (unit === "m") return `${formatFigure(metres, 2)} m`;
  const tenthsOfInch = Math.round(fromMetres(metres, unit) * 120);
  const [feet, rest] = [Math.floor(tenthsOfInch / 120), (tenthsOfInch % 120) / 10];
  return [(feet > 0 || rest === 0) && `${feet} ft`, rest > 0 && `${rest} in`].filter(Boolean).join(" ");
}

/** Never rounded: 15.04 shown as 15 would look dry against a goal of 15. */
export const formatMoisture = (value: number, scale: MoistureScale) => `${value} ${moistureSymbols[scale]}`;

export const formatHumidity = (rhPct: number) => `${formatFigure(rhPct)}%`;

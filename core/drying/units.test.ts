import fc from "fast-check";
import { expect, test } from "vitest";
import {
  formatArea,
  formatFigure,
  formatMoisture,
  formatTemperature,
  fromCelsius,
  fromSquareMetres,
  toCelsius,
  toSquareMetres,
} from "./units";

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 500 });
const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((count) => count / 10);

test("a temperature is shown as it was typed", () =>
  holds(tenths(-4, 140), fc.constantFrom("C", "F"), (typed, unit) => {
    expect(formatTemperature(toCelsius(typed, unit), unit)).toBe(`${typed} °${unit}`);
  }));

test("an area is shown as it was typed", () =>
  holds(tenths(0, 1_000_000), fc.constantFrom("m", "ft"), (typed, unit) => {
    expect(formatArea(toSquareMetres(typed, unit), unit)).toBe(`${typed} ${unit}²`);
  }));

test("a stored figure survives the trip to feet and °F and back", () =>
  holds(fc.double({ min: -20, max: 1_000_000, noNaN: true }), (stored) => {
    expect(toCelsius(fromCelsius(stored, "F"), "F")).toBeCloseTo(stored, 8);
    expect(toSquareMetres(fromSquareMetres(stored, "ft"), "ft")).toBeCloseTo(stored, 8);
  }));

test("known conversions", () => {
  expect([-20, 0, 20, 60].map((tempC) => formatTemperature(tempC, "F"))).toEqual(["-4 °F", "32 °F", "68 °F", "140 °F"]);
  expect(formatArea(10, "ft")).toBe("107.6 ft²");
});

test("a figure that rounds to zero has no sign, and moisture is never rounded", () => {
  expect(formatFigure(-0.04)).toBe("0");
  expect(formatMoisture(15.04, "WME")).toBe("15.04 % WME");
});

import fc from "fast-check";
import psychrolib from "psychrolib";
import { describe, expect, test } from "vitest";
import { dewPointC, gppOf, grainsPerPound } from "./psychrometrics";
import { fromCelsius, toCelsius } from "./units";

psychrolib.SetUnitSystem(psychrolib.SI);
const referenceGpp = (tempC, rhPct) => 7000 * psychrolib.GetHumRatioFromRelHum(tempC, rhPct / 100, 101_325);
const between = (min, max) => fc.double({ min, max, noNaN: true });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 500 });

describe("known air", () => {
  test.each([
    [20, 50, 50.82, 9.3],
    [5, 80, 30.19, 1.8],
    [35, 20, 48.86, 8.7],
  ])("%d °C at %d%% holds %d GPP and has a dew point of %d °C", (tempC, rhPct, gpp, dewPoint) => {
    expect(grainsPerPound(tempC, rhPct)).toBeCloseTo(gpp, 2);
    expect(dewPointC(tempC, rhPct)).toBeCloseTo(dewPoint, 1);
  });

  test("80 °F at 60% holds 92.04 GPP and has a dew point of 64.9 °F", () => {
    expect(grainsPerPound(toCelsius(80, "F"), 60)).toBeCloseTo(92.04, 2);
    expect(fromCelsius(dewPointC(toCelsius(80, "F"), 60), "F")).toBeCloseTo(64.9, 1);
  });

  test("perfectly dry air holds nothing and has no dew point", () => {
    expect([grainsPerPound(20, 0), dewPointC(20, 0)]).toEqual([0, null]);
  });

  test("GPP needs both figures, and zero is a figure", () => {
    expect(gppOf({ tempC: 20, rhPct: null })).toBeNull();
    expect(gppOf({ tempC: null, rhPct: 50 })).toBeNull();
    expect(gppOf({ tempC: 0, rhPct: 50 })).toBeCloseTo(13.16, 2);
  });
});

describe("against PsychroLib", () => {
  test("GPP is within 0.12% from 1 to 60 °C", () =>
    holds(between(1, 60), between(1, 100), (tempC, rhPct) => {
      expect(Math.abs(grainsPerPound(tempC, rhPct) / referenceGpp(tempC, rhPct) - 1)).toBeLessThan(0.0012);
    }));

  test("GPP is within 1.2 grains below freezing, where PsychroLib saturates over ice", () =>
    holds(between(-20, 1), between(1, 100), (tempC, rhPct) => {
      expect(Math.abs(grainsPerPound(tempC, rhPct) - referenceGpp(tempC, rhPct))).toBeLessThan(1.2);
    }));

  test("a dew point above freezing is within 0.05 °C", () =>
    holds(between(15, 60), between(40, 100), (tempC, rhPct) => {
      expect(dewPointC(tempC, rhPct)).toBeCloseTo(psychrolib.GetTDewPointFromRelHum(tempC, rhPct / 100), 1);
    }));
});

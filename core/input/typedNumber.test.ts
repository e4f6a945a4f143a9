import fc from "fast-check";
import { expect, test } from "vitest";
import {
  areaQuantity,
  humidityQuantity,
  moistureQuantity,
  optionalTypedNumber,
  readTypedNumber,
  requiredTypedNumber,
  temperatureQuantity,
} from "./typedNumber";

const moisture = moistureQuantity("WME");

test.each([
  ["14,5", 14.5],
  [" 14.5 ", 14.5],
  ["14.5%", 14.5],
  ["14.5 % wme", 14.5],
  [".5", 0.5],
  ["14.", 14],
  ["0,125", 0.125],
  ["１４．５", 14.5],
  ["١٤٫٥", 14.5],
  ["-0", 0],
  ["", null],
  ["  ", null],
])("%j reads as %j", (typed, value) => {
  expect(readTypedNumber(typed, moisture)).toEqual({ value });
});

test.each([
  ["1,000", "The comma could mean 1000 or 1. Write one of those"],
  ["1.2.3", "Enter a number, such as 14.5"],
  ["1e2", "Enter a number, such as 14.5"],
  ["1 5", "Enter a number, such as 14.5"],
  ["wet", "Enter a number, such as 14.5"],
  ["5m", "Enter a number in % WME"],
  ["101", "Enter 0 to 100 % WME"],
])("%j gets a message", (typed, problem) => {
  expect(readTypedNumber(typed, moisture)).toEqual({ problem });
});

test.each(["120 sq ft", "120 sq. ft.", "120sqft", "120 FT2", "120 ft²"])("%j is an area in feet", (typed) => {
  expect(readTypedNumber(typed, areaQuantity("ft")).value).toBeCloseTo(11.148);
  expect(readTypedNumber(typed, areaQuantity("m"))).toEqual({ problem: "Enter a number in m²" });
});

test("a typographic minus is a minus", () => {
  expect(readTypedNumber("−5", temperatureQuantity("C"))).toEqual({ value: -5 });
});

test("a temperature is stored in °C, and its range is told in the unit shown", () => {
  const fahrenheit = temperatureQuantity("F");
  expect(["-4", "68°", "68 f", "140 °F"].map((typed) => readTypedNumber(typed, fahrenheit).value)).toEqual([
    -20, 20, 20, 60,
  ]);
  expect(readTypedNumber("140.1", fahrenheit).problem).toBe("Enter -4 to 140 °F");
  expect(readTypedNumber("20 °C", fahrenheit).problem).toBe("Enter a number in °F");
});

test("an area in square feet is stored in square metres", () => {
  expect(readTypedNumber("100 ft²", areaQuantity("ft")).value).toBeCloseTo(9.290304, 9);
});

test("an empty field is no value when optional, and a message when required", () => {
  expect(optionalTypedNumber(humidityQuantity).parse("")).toBeNull();
  expect(requiredTypedNumber(moisture, "Enter the value").safeParse("").error.issues).toMatchObject([
    { message: "Enter the value" },
  ]);
});

test("any figure in range reads the same with a point or a comma", () => {
  const property = fc.property(fc.integer({ min: 0, max: 10_000 }), (hundredths) => {
    const value = hundredths / 100;
    expect(readTypedNumber(String(value), moisture)).toEqual({ value });
    expect(readTypedNumber(String(value).replace(".", ","), moisture)).toEqual({ value });
  });
  fc.assert(property, { seed: 1 });
});

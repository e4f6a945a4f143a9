import fc from "fast-check";
import { expect, test } from "vitest";
import { formatLength } from "../drying/units";
import { readTypedLength } from "./typedLength";

test.each([
  `12'6"`,
  `12' 6"`,
  `12'-6"`,
  "12’6”",
  "12′ 6″",
  "12'6''",
  "12'6",
  "12 ft 6",
  "12 Ft. 6 in.",
  "12 feet, 6 inches",
  "12.5",
  "12,5",
  " 12.5 ft ",
  "12½",
  "12 1/2",
  `150"`,
  "3.81 m",
  "１２．５",
])("%j is twelve and a half feet", (typed) => {
  expect(readTypedLength(typed, "ft").value).toBeCloseTo(3.81, 9);
});

test.each(["3,8", "3.8", "3.8m", "3,8 metres", "380 cm", "3800mm", "3m80", "3 m 80 cm"])("%j is 3.8 m", (typed) => {
  expect(readTypedLength(typed, "m").value).toBeCloseTo(3.8, 9);
});

test("a fraction of an inch counts, and an empty field is no length", () => {
  expect(readTypedLength(`1' 6 1/2"`, "m").value).toBeCloseTo(18.5 * 0.0254, 9);
  expect(readTypedLength(" ", "ft")).toEqual({ value: null });
});

test.each(["12 6", "12-6", "12x14", "-3", `12'14"`, `6" 3`, "3 m 8", "12 ft 6 cm", "1/0", "1.2.3", "1e2", "long"])(
  "%j gets a message",
  (typed) => {
    expect(readTypedLength(typed, "ft")).toEqual({ problem: `Enter a length, such as 12' 6" or 12.5` });
  },
);

test("a doubtful comma and a length out of range are named", () => {
  expect(readTypedLength("3,800", "m").problem).toBe("The comma could mean 3800 or 3.8. Write one of those");
  expect(readTypedLength("4000", "ft").problem).toBe("Enter 0 to 3280 ft");
});

test("a length reads back as it is printed", () => {
  const property = fc.property(fc.integer({ min: 0, max: 3_000 }), (steps) => {
    expect(readTypedLength(formatLength(steps * 0.0254, "ft"), "m").value).toBeCloseTo(steps * 0.0254, 9);
    expect(readTypedLength(formatLength(steps / 100, "m"), "ft").value).toBeCloseTo(steps / 100, 9);
  });
  fc.assert(property, { seed: 1 });
});

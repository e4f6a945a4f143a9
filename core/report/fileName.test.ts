import fc from "fast-check";
import { expect, test } from "vitest";
import { reportFileName } from "./fileName";

const nameFor = (clientName) => reportFileName({ clientName, timeZone: "America/Chicago" }, "2027-01-05T03:00:00.000Z");

test.each([
  ["Sample Client", "Sample Client"],
  ["Müller 李 💧", "Müller 李 💧"],
  ['../A/B\\C: "D"\n<b>', "A B C D b"],
  ["Unit #4, 100%", "Unit 4, 100"],
  ["???", "Job"],
])("%j is named for the client and the day at the site", (clientName, start) => {
  expect(nameFor(clientName)).toBe(`${start} - Drying report 2027-01-04.pdf`);
});

test("any name gives one whole, visible file name of a length that file systems allow", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200, size: "max" }), (clientName) => {
      const name = nameFor(clientName);
      expect(name).toMatch(/^[^./\\\s][^/\\\0\n]*\.pdf$/);
      expect(name.isWellFormed()).toBe(true);
      expect(Buffer.byteLength(name)).toBeLessThan(250);
    }),
    { seed: 7 },
  );
});

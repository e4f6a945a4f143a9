import { expect, test } from "vitest";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { airLog } from "./airLog";

const [kitchen, hall] = [sampleRecord("chamber"), sampleRecord("chamber")];
const point = sampleRecord("readingPoint", { chamberId: kitchen.id });
const air = (fields) => sampleRecord("airReading", { chamberId: kitchen.id, takenAt: january(4), ...fields });
const outlet = (fields) => air({ place: "outlet", tempC: 35, rhPct: 20, ...fields });
const reading = (fields) => sampleRecord("reading", { pointId: point.id, takenAt: january(4), ...fields });
const visitsOf = (records, job) => airLog(logOf([kitchen, hall, point, ...records], job));
const depressionIn = (records) =>
  visitsOf(records)
    .flatMap(({ entries }) => entries)
    .find(({ place }) => place === "outlet").grainDepression;

test("visits are the site's calendar days", () => {
  const visits = visitsOf(
    [january(4, 20), january(5, 3), january(5, 15)].map((takenAt) => air({ takenAt })),
    { timeZone: "America/Chicago" },
  );
  expect(visits.map(({ day, entries }) => [day, entries.length])).toEqual([
    ["2027-01-04", 2],
    ["2027-01-05", 1],
  ]);
});

test("air entered with points is listed once for each chamber and visit, and half of it has no GPP", () => {
  const same = { tempC: 20, rhPct: 50 };
  const [{ entries }] = visitsOf([reading(same), reading(same), reading(), reading({ tempC: 25 })]);
  expect(entries).toMatchObject([
    { source: "reading", chamberId: kitchen.id, gpp: expect.closeTo(50.82, 2), dewPointC: expect.closeTo(9.3, 1) },
    { tempC: 25, gpp: null, dewPointC: null },
  ]);
  expect(visitsOf([reading(same), air(same)])[0].entries).toMatchObject([{ source: "airReading" }]);
});

test("air with one time is in the order of its places", () => {
  const outside = air({ place: "outside", chamberId: null });
  const inOrder = [air(), air({ place: "unaffected", chamberId: null }), outside, outlet()];
  const withFallingIds = inOrder.map((record, index) => ({ ...record, id: `${9 - index}${record.id.slice(1)}` }));
  expect(visitsOf(withFallingIds)[0].entries.map(({ place }) => place)).toEqual(inOrder.map(({ place }) => place));
});

test("grain depression is the GPP of the outlet's own chamber, nearest in time, less the outlet's", () => {
  const others = [air({ chamberId: hall.id, rhPct: 90 }), air({ rhPct: 80, takenAt: january(4, 6) })];
  expect(depressionIn([...others, air({ takenAt: january(4, 13) }), outlet()])).toBeCloseTo(50.82 - 48.86, 1);
});

test("a negative depression is shown as it is", () => {
  expect(depressionIn([air({ tempC: 5, rhPct: 80 }), outlet()])).toBeCloseTo(30.19 - 48.86, 1);
});

test("there is no depression from another day's air, or when the outlet's chamber would be a guess", () => {
  expect(depressionIn([air({ takenAt: january(3) }), outlet()])).toBeNull();
  expect(depressionIn([air(), air({ chamberId: hall.id }), outlet({ chamberId: null })])).toBeNull();
  expect(depressionIn([air(), outlet({ chamberId: null })])).toBeCloseTo(1.96, 1);
});

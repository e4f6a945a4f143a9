import { describe, expect, test } from "vitest";
import { z } from "zod";
import { sampleRecord, sampleTime, sampleUserId } from "../testing/sampleRecords";
import { applyEdit } from "./applyEdit";
import { describeDifferences, wordingContext } from "./describeRecord";
import { allKinds, withDefaults } from "./entities";

describe.each(allKinds)("the description of $name", (kind) => {
  const position = (name) => allKinds.findIndex((each) => each.name === name);

  test("comes after its parents, and links to known kinds", () => {
    const earlier = allKinds.slice(0, position(kind.name)).map(({ name }) => name);
    expect(earlier).toEqual(expect.arrayContaining(Object.values(kind.parents ?? {})));
    expect(Object.values(kind.links ?? {}).map(position)).not.toContain(-1);
  });

  test("says of every time that a device writes whether it is stamped or picked", () => {
    const { properties } = z.toJSONSchema(kind.fields, { io: "input", unrepresentable: "any" });
    const times = Object.keys(properties).filter((name) =>
      /"format":"date-time"/.test(JSON.stringify(properties[name])),
    );
    expect(Object.keys(kind.times ?? {}).sort()).toEqual(times.sort());
  });

  test("has defaults that its own schema accepts", () => {
    expect(kind.record.partial().parse(kind.defaults)).toEqual(kind.defaults);
  });
});

const job = sampleRecord("job");
const chamber = sampleRecord("chamber");
const point = sampleRecord("readingPoint", { chamberId: chamber.id });
const reading = sampleRecord("reading", { pointId: point.id, value: 41 });
const author = { userId: sampleUserId, companyId: job.companyId, role: "technician" };
const among =
  (...records) =>
  (id) =>
    records.find((record) => record.id === id);

test("a row from before a field existed reads with its default, and is itself left as it was", () => {
  const { dryStandard: _added, ...stored } = point;
  expect(withDefaults(stored)).toEqual(point);
  expect(stored).not.toHaveProperty("dryStandard");
  expect(withDefaults(point)).toBe(point);
});

test("a value is held to its point's scale", () => {
  const edit = { entity: "reading", id: reading.id, fields: { value: 101 } };
  const outcome = (scale) => applyEdit(edit, author, sampleTime, among(job, chamber, { ...point, scale }, reading));
  expect(outcome("WME").reason).toBe("value: Enter 0 to 100 % WME");
  expect(outcome("REF").value).toBe(101);
});

test("a correction is worded in the company's units", () => {
  const context = wordingContext(among(point), { tempUnit: "F", lengthUnit: "ft", timeZone: "UTC" });
  expect(describeDifferences(reading, { value: 14, tempC: 20, rhPct: null }, context)).toBe(
    "moisture from 41 % WME to 14 % WME; temperature from none to 68 °F",
  );
});

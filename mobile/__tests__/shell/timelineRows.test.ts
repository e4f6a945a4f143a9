import { sampleRecord } from "@restoration/core/testing/sampleRecords";
import { timelineRows } from "@/components/activity/timelineRows";

const colleague = "00000000-0000-4000-8000-00000000c011";
const entry = (kind, fields) => sampleRecord("activity", { kind, text: kind, ...fields });
const readings = (count, fields) => Array.from({ length: count }, () => entry("reading", fields));
const outline = (rows) => rows.map((row) => row.day ?? row.activity?.text ?? row.title);
const rowsOf = (activities, unfolded = []) => timelineRows(activities, "America/Chicago", new Set(unfolded));

test("runs newest first, under the days of the job's own time zone", () => {
  const rows = rowsOf([
    entry("created", { at: "2027-01-05T05:59:00Z" }),
    entry("note", { at: "2027-01-05T06:00:00Z" }),
  ]);
  expect(outline(rows)).toEqual(["2027-01-05", "note", "2027-01-04", "created"]);
});

test("folds three or more readings in a row, but never a correction, a note or another person's", () => {
  const rows = rowsOf([
    ...readings(20),
    entry("reading", { mark: "correction", text: "corrected" }),
    ...readings(2),
    ...readings(3, { userId: colleague }),
    ...[1, 2, 3].map(() => entry("note")),
  ]);
  expect(outline(rows).slice(1).join()).toBe("note,note,note,3 readings,reading,reading,corrected,20 readings");
});

test("an unfolded run shows every entry, and stays unfolded as it grows", () => {
  const visit = readings(3);
  const [, { key }] = rowsOf(visit);
  expect(
    outline(rowsOf([...visit, entry("reading")], [key]))
      .slice(1)
      .join(),
  ).toBe("4 readings,reading,reading,reading,reading");
});

test.each([null, "point"])("added points are not folded as readings, with the topic %s", (topic) => {
  const points = readings(6, { topic, text: "Point added: Sill in Den, dry goal 15 % WME" });
  const rows = rowsOf([...points, entry("reading", { text: "Visit started" }), ...readings(3)]);
  expect(outline(rows).slice(1)).toEqual(["3 readings", "Visit started", "6 points added"]);
});

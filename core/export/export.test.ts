import { expect, test } from "vitest";
import { wordingContext } from "../records/describeRecord";
import { allKinds, kindOf } from "../records/entities";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { csvFile, csvLines } from "./csv";
import { jobFolderName, photoFileNames } from "./fileNames";
import { quantitiesTable, readingsTable } from "./jobTables";
import { recordTable, shownRecords } from "./recordTable";

const company = sampleRecord("company", { tempUnit: "F", lengthUnit: "ft" });
const members = [sampleRecord("member", { name: "Sam Sample" })];
const chamber = sampleRecord("chamber");
const room = sampleRecord("room", { chamberId: chamber.id, name: "Den", lengthM: 3.81, widthM: 0.1524 });
const point = sampleRecord("readingPoint", { chamberId: chamber.id, roomId: room.id });
const reading = sampleRecord("reading", { pointId: point.id, value: 14, takenAt: january(5, 3) });
const air = sampleRecord("airReading", { place: "outside", tempC: -20, takenAt: january(6) });
const work = sampleRecord("work", { quantity: 9.290304, pointId: point.id });
const records = [chamber, room, point, reading, air, work];
const timeZone = "America/Chicago";
const data = { log: logOf(records, { timeZone }), company, members, generatedAt: Date.parse(january(9)) };
const byHead = ([heads, ...rows]) => rows.map((row) => Object.fromEntries(row.map((cell, at) => [heads[at], cell])));

test("text in any script stays whole, and only text that could start a formula is marked", () => {
  expect(csvFile([['a "b",\nc', "水 💧", -5, null]])).toBe('\uFEFF"a ""b"",\nc","水 💧",-5,\r\n');
  for (const text of ["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1", "＝1"])
    expect(csvLines([[text]])).toBe(`"'${text}"\r\n`);
  expect(csvLines([["a;=1+1"]])).toBe('"a;=1+1"\r\n');
});

test("readings and quantities are numbers in the company's units, on the site's clock", () => {
  expect(byHead(readingsTable(data))).toMatchObject([
    { Time: "2027-01-04 21:00", Room: "Den", Point: 1, Moisture: 14, "At goal": "yes", "Temperature (°F)": null },
    { Place: "Outside", Moisture: null, "Temperature (°F)": -4, "Humidity (%)": 50, "Taken by": "Sam Sample" },
  ]);
  expect(byHead(quantitiesTable(data))).toMatchObject([{ Quantity: 100, Unit: "ft²", Rooms: "Den", Points: "#1" }]);
});

test("a record's row follows from its description", () => {
  const context = {
    ...wordingContext((id) => records.find((each) => each.id === id), { ...company, timeZone }),
    members,
  };
  const rowOf = (record) => {
    const table = recordTable(kindOf(record.entity));
    return byHead([table.heads, table.rowOf(record, context)])[0];
  };
  expect(rowOf(room)).toMatchObject({
    Length: 12.5,
    Width: 0.5,
    "Width unit": "ft",
    Height: null,
    Chamber: "Basement",
  });
  expect(rowOf(air)).toMatchObject({ Temperature: -4, "Temperature unit": "°F", Time: "2027-01-06 06:00" });
  expect(rowOf(reading)).toMatchObject({ Moisture: 14, "Point id": point.id, "Taken by": "Sam Sample" });
  expect(rowOf(work)).toMatchObject({ Quantity: 100, "After hours": "no", "Time zone": timeZone });
});

test("a unit that was moved has left its first chamber, and every point has a number", () => {
  const attic = sampleRecord("chamber");
  const placed = sampleRecord("equipment", { chamberId: chamber.id });
  const move = { chamberId: attic.id, unitId: placed.id, arrival: "moved", placedAt: january(6) };
  const shown = shownRecords(logOf([chamber, attic, point, placed, sampleRecord("equipment", move)]));
  expect(shown.find(({ id }) => id === placed.id).removedAt).toBe(january(6));
  expect(shown.find(({ id }) => id === point.id).number).toBe(1);
});

test.each(allKinds)("no two columns of $name share a head", (kind) => {
  const { heads } = recordTable(kind);
  expect(heads).toEqual([...new Set(heads)]);
});

test("a name is never a path, and photos carry the report's numbers", () => {
  const photos = [{ caption: "../../a\\b:c" }, { inReport: false }, { inReport: false }];
  const log = logOf(
    photos.map((fields) => sampleRecord("photo", fields)),
    { clientName: "../C:\\Müller/" },
  );
  expect(jobFolderName(log.job)).toBe(`2027-01-04 C Müller ${log.job.id.slice(-12)}`);
  expect([...photoFileNames(log).values()]).toEqual([
    "001 General - .. .. a b c.jpg",
    "Unnumbered 1 General.jpg",
    "Unnumbered 2 General.jpg",
  ]);
});

import { expect, test } from "vitest";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord, sampleUserId } from "../testing/sampleRecords";
import { textOf } from "./markup";
import { outlineOf } from "./outline";
import { renderReport } from "./renderReport";
import { changesSince } from "./versionChanges";

const chamber = sampleRecord("chamber", { name: "<!--/as of--> Tom & Jo's <h2>" });
const point = sampleRecord("readingPoint", { chamberId: chamber.id });
const reading = sampleRecord("reading", { pointId: point.id });
const photo = sampleRecord("photo", { pointId: point.id, stage: "tear_out", takenBy: sampleUserId });
const member = sampleRecord("member", { name: "Sam Sample", certification: "Sample no. 1" });

const dataOf = (records, job, more) => ({
  log: logOf([chamber, point, ...records], job),
  company: sampleRecord("company"),
  members: [member],
  generatedAt: Date.parse(january(5)),
  logo: null,
  pictures: new Map(),
  ...more,
});

async function changes(before, after) {
  const seen = [];
  const hash = async (text) => String(seen.includes(text) ? seen.indexOf(text) : seen.push(text) - 1);
  const editionOf = async (data) => ({ ...(await outlineOf(data, hash)), gaps: [] });
  return Object.fromEntries(changesSince(await editionOf(before), await editionOf(after)));
}

test("a changed section is named by its heading, whatever was typed in it", async () => {
  expect(await changes(dataOf([reading]), dataOf([{ ...reading, value: 31 }]))).toEqual({
    Revised: `Chamber 1 ${chamber.name}`,
  });
});

test("a section that comes or goes changes none beside it", async () => {
  const [without, withPhoto] = [dataOf([reading]), dataOf([reading, photo])];
  expect(await changes(without, withPhoto)).toEqual({ Photos: "1, was 0", Added: "Photos" });
  expect(await changes(withPhoto, without)).toEqual({ Photos: "0, was 1", "Taken out": "Photos" });
});

test("what is not printed changes nothing, nor does the date", async () => {
  const later = { generatedAt: Date.parse(january(25)), members: [{ ...member, email: "new@example.com" }] };
  const leftOut = { ...photo, inReport: false };
  expect(await changes(dataOf([reading]), dataOf([reading, leftOut], { status: "archived" }, later))).toHaveProperty(
    "Nothing",
  );
});

test("the report names people, the job's number and times, and each photo's stage, place and author", () => {
  const job = { jobNumber: "J-7", firstContactAt: january(4, 8, 5), arrivedAt: january(4, 9, 30) };
  const text = textOf(renderReport(dataOf([reading, photo], job)).html.replaceAll("><", "> <")).replace(/\s+/g, " ");
  expect(text).toContain("Sample Client · Job J-7");
  expect(text).toMatch(/First contact Jan 4, 2027, 8:05 AM Arrival Jan 4, 2027, 9:30 AM/);
  expect(text).toContain("Technicians Sam Sample Sample no. 1");
  expect(text).toMatch(/Photo 1 · Tear-out .*North wall · Sam Sample/);
  expect(text).not.toContain(member.email);
});

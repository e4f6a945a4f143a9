// What notes, changes to the job and doubtful times leave in Activity, and which of it the report prints.
import { randomUUID } from "node:crypto";
import { dayMs, hourMs } from "@restoration/core/drying/calendar";
import { openEstimates } from "@restoration/core/drying/estimatedTimes";
import { claimChangeIds } from "@restoration/core/records/claimChanges";
import { toInstant } from "@restoration/core/records/fields";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { photoTime } from "@restoration/core/records/photo";
import { activitySection } from "@restoration/core/report/closingSections";
import { sourceOf } from "@restoration/core/report/markup";
import { expect, test } from "vitest";
import { addReading } from "@/services/drying/readingEdits";
import { activityEntry, withPicked } from "@/services/editContext";
import { changeJob, jobDetails, setJobStatus, setJobZone } from "@/services/jobs/jobEdits";
import { addNote, changeNote, withdrawNote } from "@/services/jobs/noteEdits";
import { settleEstimate } from "@/services/jobs/settleEstimate";
import { setPhotoTime } from "@/services/photos/photoEdits";
import { made, withCrews } from "../sync/crew";

const startCrew = withCrews();

async function newCrew() {
  const crew = await startCrew();
  const logOn = async (phone) => assembleJobLog(await phone.device.workspace.records.ofJob(crew.job.id));
  async function work(phone, build) {
    const log = await logOn(phone);
    const company = { tempUnit: "F", lengthUnit: "ft" };
    await phone.save(...build({ log, company, now: Date.parse(phone.nowText()), newId: randomUUID }, log));
  }
  const printedOn = async (phone) => sourceOf(activitySection({ log: await logOn(phone), members: [] }) ?? "");
  return { ...crew, logOn, work, printedOn };
}

const change =
  (fields) =>
  (context, { job }) =>
    changeJob(context, { ...jobDetails.parse(job), ...fields }, {});
const makeReport = (context, log) => [
  activityEntry(context, {
    jobId: log.job.id,
    topic: "report",
    text: "Report generated",
    heldChanges: claimChangeIds(log),
  }),
];
const noteIn = ({ activities }) => activities.find(({ kind }) => kind === "note");

test("a note prints until it is made internal or withdrawn, and can be edited and re-dated", async () => {
  const { office, van, job, work, logOn, printedOn, settle } = await newCrew();
  await van.save(made("activity", { jobId: job.id, kind: "note", text: "Hold firm", at: van.nowText() }));
  await settle(van, office);
  expect(await printedOn(office)).toContain("Hold firm");

  await work(office, (context, log) => changeNote(context, noteIn(log), { mark: "internal" }));
  await settle(office, van);
  expect(await printedOn(van)).toBe("");

  const wanted = { mark: null, text: "No access", at: "2026-01-04T15:00:00.000Z" };
  await work(van, (context, log) => withPicked(changeNote(context, noteIn(log), wanted), [wanted.at]));
  await settle(van, office);
  expect(await printedOn(office)).toMatch(/Jan 4, 2026.*3:00 PM.*No access/s);

  await work(office, (context, log) => withdrawNote(context, noteIn(log)));
  await work(office, (context) => addNote(context, "Slow payer", { mark: "internal" }));
  await settle(office, van);
  expect(await printedOn(van)).toBe("");
  expect((await logOn(van)).activities.map(({ text }) => text)).toContain("Note of Jan 4, 2026, 3:00 PM withdrawn");
});

test("when two people edit one note, the text that loses is kept and not printed", async () => {
  const { office, van, work, logOn, printedOn, settle, wait } = await newCrew();
  await work(van, (context) => addNote(context, "First"));
  await settle(van, office);
  await work(van, (context, log) => changeNote(context, noteIn(log), { text: "From the van" }));
  await wait(hourMs);
  await work(office, (context, log) => changeNote(context, noteIn(log), { text: "From the office" }));
  await settle(office, van);
  expect((await logOn(van)).activities.find(({ mark }) => mark === "replacedNotes").text).toContain("From the van");
  expect(await printedOn(van)).not.toContain("From the van");
});

test("status and claim changes leave entries, and only claim changes after a report print", async () => {
  const { office, work, logOn, printedOn, settle } = await newCrew();
  await work(office, change({ category: 1, insurer: "Sample Mutual" }));
  await work(office, makeReport);
  expect(await printedOn(office)).toBe("");

  await work(office, change({ category: 3, waterClass: 2, lossDate: "2026-01-02", claimNumber: "AB-1" }));
  await work(office, (context) => setJobStatus(context, "drying"));
  await work(office, (context) => setJobZone(context, "America/Los_Angeles"));
  await settle(office);
  const printed = await printedOn(office);
  expect(printed.match(/Changed [^<]*/g).sort()).toEqual([
    "Changed category from 1 to 3",
    "Changed claim number from none to AB-1",
    "Changed class from none to 2",
    "Changed loss date from none to Jan 2, 2026",
    "Changed time zone from UTC to Los Angeles",
  ]);
  expect((await logOn(office)).activities.map(({ text }) => text)).toEqual(
    expect.arrayContaining(["Changed category from none to 1", "Changed status from Open to Drying"]),
  );
});

test.each(["before", "after"])(
  "a change made %s a report, by a phone that knew nothing of it, prints",
  async (when) => {
    const { office, van, work, printedOn, settle, wait } = await newCrew();
    const steps = [() => work(van, change({ category: 3 })), () => work(office, makeReport)];
    for (const step of when === "before" ? steps : steps.reverse()) await step().then(() => wait(hourMs));
    await settle(van, office);
    for (const phone of [van, office]) expect(await printedOn(phone)).toMatch(/Correction.*category from none to 3/s);
  },
);

test("a backdated reading's entry stands at when it happened, and knows when it was entered", async () => {
  const { server, van, work, logOn, settle } = await newCrew();
  const takenAt = toInstant(server.now() - 2 * dayMs);
  await work(van, (context, { points }) =>
    withPicked(addReading(context, points[0], { value: 30, takenAt }), [takenAt]),
  );
  await settle(van);
  const [{ at, createdAt }] = (await logOn(van)).activities;
  expect(at).toBe(takenAt);
  expect(Date.parse(createdAt) - Date.parse(at)).toBeGreaterThanOrEqual(2 * dayMs);
});

test("an undated photo reads as added until its time is set", async () => {
  const { van, job, work, logOn, printedOn, settle } = await newCrew();
  await van.save(made("photo", { jobId: job.id, takenAt: van.nowText(), undated: true, width: 8, height: 8 }));
  const shown = (log) => photoTime(log.photos[0], log.job);
  expect(shown(await logOn(van))).toMatch(/^Added /);
  await work(van, (context, { photos }) => setPhotoTime(context, photos[0], "2026-01-04T15:00:00.000Z"));
  await settle(van);
  expect(shown(await logOn(van))).toBe("Jan 4, 2026, 3:00 PM");
  expect(await printedOn(van)).toContain("set by hand");
});

async function threeDaysOnAWrongClock(wrongBy) {
  const crew = await newCrew();
  const { van, office, work, wait, settle } = crew;
  const trueTimes = [];
  van.wrongBy = wrongBy;
  for (const value of [41, 30, 20]) {
    await wait(dayMs);
    await work(van, (context, { points }) => {
      trueTimes.push(context.now - wrongBy);
      return addReading(context, points[0], { value, takenAt: toInstant(context.now) });
    });
  }
  await wait(hourMs);
  van.wrongBy = 0;
  const { intercept } = van;
  van.intercept = (_, pass) => pass().then(() => Promise.reject(new Error("The reply was lost")));
  await expect(van.sync()).rejects.toMatchObject({ code: "offline" });
  van.intercept = intercept;
  await settle(van, office);
  return { ...crew, trueTimes };
}

const readingTimes = ({ readings }) => readings.map(({ takenAt }) => Date.parse(takenAt));

test.each([365, -365])(
  "three days' readings on a clock %d days out keep their days, marked until confirmed",
  async (days) => {
    const { office, van, trueTimes, work, logOn, printedOn, settle } = await threeDaysOnAWrongClock(days * dayMs);
    expect(openEstimates(await logOn(van))).toMatchObject([{ work: "3 readings" }]);
    expect(await printedOn(office)).toMatch(/Estimated times.*3 readings/s);
    const before = readingTimes(await logOn(van));
    // A leap day between the two years puts the guess a day out.
    expect(new Set(before.map((time, index) => time - trueTimes[index])).size).toBe(1);
    expect(Math.abs(before[0] - trueTimes[0])).toBeLessThanOrEqual(dayMs);

    await work(van, (context, log) => settleEstimate(context, openEstimates(log)[0], log.readings[0].takenAt));
    await settle(van, office);
    expect(readingTimes(await logOn(office))).toEqual(before);
    expect(await printedOn(office)).toBe("");
  },
);

test("estimated times move together when the first is set, with one correction", async () => {
  const { office, van, trueTimes, work, logOn, printedOn, settle } = await threeDaysOnAWrongClock(
    -4000 * dayMs - 7 * hourMs,
  );
  await work(office, (context, log) => settleEstimate(context, openEstimates(log)[0], toInstant(trueTimes[0])));
  await settle(office, van);
  const log = await logOn(van);
  expect(readingTimes(log)).toEqual(trueTimes);
  expect(log.activities.filter(({ kind }) => kind === "reading").map(({ at }) => Date.parse(at))).toEqual(trueTimes);
  expect(openEstimates(log)).toEqual([]);
  expect((await printedOn(van)).match(/Correction</g)).toHaveLength(1);
});

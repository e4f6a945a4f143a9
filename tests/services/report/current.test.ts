// Download and Share give the job as it stands. Only the print engine is replaced.
import { randomUUID } from "node:crypto";
import { dayMs, hourMs } from "@restoration/core/drying/calendar";
import { toInstant } from "@restoration/core/records/fields";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { textOf } from "@restoration/core/report/markup";
import { versionCode } from "@restoration/core/report/versionChanges";
import { addTechnician } from "@restoration/server/testing/accounts";
import { customerFor } from "@restoration/server/testing/customer";
import { beforeEach, expect, test, vi } from "vitest";
import { changePhoto, deletePhoto } from "@/services/photos/photoEdits";
import { briefSyncMs } from "@/services/sync/syncBriefly";
import { fourDayJob } from "../../../scripts/sample/fourDayJob";
import { sendJob } from "../../../scripts/sample/jobBuilder";
import { drawLogo } from "../../../scripts/sample/pictures";
import { callOrThrow, changeOf, seedChanges } from "../../support/seedRecords";
import { withPhotoCompany } from "../uploads/photoCompany";

const company = withPhotoCompany();
const asOwner = (route, more) => callOrThrow(company.server, route, { as: company.owner, ...more });
const seed = (...changes) => seedChanges(company.server, company.owner, changes);
const pdfOf = (text) => Buffer.from(`%PDF-1.7\n${text}\n%%EOF\n`);
beforeEach(() => asOwner(`POST /jobs/${company.jobId}/unlock`, { body: { source: "free" } }));

async function openPhone(...args) {
  const phone = await company.openPhone(...args);
  const { reports, records, printing } = phone.workspace;
  printing.printer.print = async ({ html }) => pdfOf(textOf(html.split("<body>")[1].replaceAll("><", "> <")));
  printing.joinParts = async ([bytes]) => bytes;
  const questions = { acceptMissing: vi.fn(async () => true), acceptOutdated: vi.fn(async () => true) };
  const log = async () => assembleJobLog(await records.ofJob(company.jobId));
  return Object.assign(phone, questions, {
    log,
    save: (edits) => records.save(edits),
    freshness: () => reports.freshness(company.jobId),
    async share() {
      const report = await reports.current(company.jobId, questions);
      if (report === "calledOff") return report;
      await reports.handOver("share", (await log()).job, report);
      return { id: report.id, text: String(Buffer.from(printing.shared.at(-1).bytes)).replace(/\s+/g, " ") };
    },
  });
}

const openColleague = async (options) => openPhone(await addTechnician(company.server, company.owner), options);
const changesIn = ({ text }) => /Changed since Version \d+(?: \(\w+\))? (.*?) Loss Date of loss/.exec(text)?.[1];

test("uploads, an internal note and a colleague's download make no new version", async () => {
  const phone = await openPhone();
  await phone.addPhotos(1);
  const first = await phone.share();
  expect(first.text).toContain(`Version 1 (${versionCode(first.id)})`);
  expect(first.text).not.toContain("Changed since");

  const note = { jobId: company.jobId, kind: "note", mark: "internal", text: "Hold firm", at: toInstant(Date.now()) };
  await seed(changeOf("activity", note));
  await phone.catchUp();
  expect(await phone.share()).toEqual(first);
  expect(await (await openColleague()).share()).toEqual(first);
});

test("a colleague's reading from before the report is fetched, and the summary says what it changed", async () => {
  const [phone, colleague] = [await openPhone(), await openColleague()];
  const [point] = (await colleague.log()).points;
  const fields = { pointId: point.id, value: 40, takenAt: toInstant(Date.now() - hourMs) };
  await colleague.save([{ entity: "reading", id: randomUUID(), fields }]);
  const first = await phone.share();
  expect(first.text).toContain("2 of 2 Points at dry goal");

  await colleague.catchUp();
  const second = await phone.share();
  expect(second.text).toContain(`Changed since Version 1 (${versionCode(first.id)})`);
  expect(changesIn(second)).toMatch(/Points at dry goal 1 of 2, was 2 of 2 .*Moisture readings 3, was 2 .*Kitchen/);
});

test("a deleted photo, and the company's name, logo and units, each make a new version", async () => {
  const phone = await openPhone();
  const [photo] = await phone.addPhotos(2);
  await phone.share();
  const changeCompany = (fields) => seed(changeOf("company", fields, company.owner.companyId));

  await phone.save(deletePhoto({ now: Date.now() }, photo.id));
  expect(await phone.freshness()).toBe("changed");
  expect(changesIn(await phone.share())).toBe("Photos 1, was 2 Revised Photos");
  await changeCompany({ name: "Renamed & Co." });
  expect(changesIn(await phone.share())).toBe("Revised Company details");
  await asOwner("PUT /company/logo", { body: await drawLogo(), type: "image/png" });
  expect(changesIn(await phone.share())).toBe("Revised Company details");
  const { tempUnit } = await phone.workspace.records.find("company", company.owner.companyId);
  await changeCompany({ tempUnit: tempUnit === "C" ? "F" : "C" });
  expect(changesIn(await phone.share())).toMatch(/^Revised /);
  await seed(changeOf("job", { jobNumber: "J-7", notes: "Attic too" }, company.jobId));
  expect(changesIn(await phone.share())).toBe("Added Job number; Job notes");
});

test("a missing photo makes a new version once it arrives, and not before", async () => {
  const [phone, colleague] = [await openPhone(), await openColleague()];
  await colleague.addPhotos(1);
  await colleague.workspace.sync.runToEnd();
  const first = await phone.share();
  expect(first.text).toContain("Photo not available");
  expect(await phone.share()).toEqual(first);

  await colleague.catchUp();
  await phone.workspace.sync.runToEnd();
  expect(await phone.freshness()).toBe("gapsFilled");
  phone.online = false;
  expect(await phone.share()).toEqual(first);
  phone.online = true;
  const second = await phone.share();
  expect(second.text).not.toContain("Photo not available");
  expect(changesIn(second)).toBe("Missing pictures 0, was 1");
  expect(phone.acceptMissing).toHaveBeenCalledOnce();
});

test("time alone makes a new version only when a running unit's days move", async () => {
  const phone = await openPhone();
  const passes = (ms) => (phone.clock.now = () => Date.now() + ms);
  const [placement] = (await phone.log()).equipment;
  // Midday at the site, so that no new date begins meanwhile.
  const hoursWest = new Date().getUTCHours() - 12;
  await seed(changeOf("job", { timeZone: `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}` }, company.jobId));
  await seed(changeOf("equipment", { placedAt: toInstant(Date.now() - dayMs + hourMs / 2) }, placement.id));
  const first = await phone.share();
  phone.online = false;

  passes(hourMs / 4);
  expect(await phone.share()).toEqual(first);
  passes(hourMs);
  expect(changesIn(await phone.share())).toMatch(/^Equipment days 2, was 1 /);
});

test("a finished job that uses every section stays current, and each part of it has a title", async () => {
  company.jobId = await sendJob(company.server, company.owner, await fourDayJob());
  await customerFor(company.server, company.owner).buy(company.jobId);
  const phone = await openPhone();
  await phone.share();
  phone.clock.now = () => Date.now() + 400 * dayMs;
  expect(await phone.freshness()).toBe("current");
  const [{ parts }] = (await phone.log()).activities.flatMap(({ edition }) => edition ?? []);
  expect(parts.map(({ title }) => title)).not.toContain("Other details");
});

test("two phones that are offline print different codes, and the next version counts both", async () => {
  const phones = [await openPhone(), await openColleague()];
  const made = [];
  for (const phone of phones) {
    phone.online = false;
    made.push(await phone.share());
    phone.online = true;
  }
  const names = made.map(({ text }) => /Version 1 \(\w{6}\)/.exec(text)[0]);
  expect(names[0]).not.toBe(names[1]);

  for (const phone of phones) await phone.catchUp();
  await seed(changeOf("job", { insurer: "Sample Mutual" }, company.jobId));
  const { text } = await phones[0].share();
  expect(text).toContain("Version 3");
  expect(text).toContain(`Changed since ${names[1]}`);
});

test("offline, a colleague's current report that is not on this phone is made again here", async () => {
  const [phone, colleague] = [await openPhone(), await openColleague()];
  await colleague.share();
  await colleague.catchUp();
  await phone.workspace.sync.runToEnd();
  phone.online = false;
  expect(changesIn(await phone.share())).toBe("Nothing It holds the same records.");
});

test("a connection that never answers holds the report up only briefly", async () => {
  let isSilent = false;
  const silent = (url, init) =>
    isSilent
      ? new Promise((_, reject) => init.signal.addEventListener("abort", () => reject(new TypeError("Aborted"))))
      : fetch(url, init);
  const phone = await openPhone(company.owner, { fetch: silent });
  isSilent = true;
  const shared = phone.share();
  await vi.waitFor(() => expect(phone.clock.delays()).toContain(briefSyncMs));
  phone.clock.fire((delayMs) => delayMs === briefSyncMs);
  expect((await shared).text).toContain("Version 1");
});

test("where no other may be made, a current report is handed over, and an outdated one only after saying so", async () => {
  const phone = await openPhone();
  const [photo] = await phone.addPhotos(1);
  const first = await phone.share();
  const [placement] = (await phone.log()).equipment;
  await phone.save([{ entity: "equipment", id: placement.id, fields: { removedAt: toInstant(Date.now()) } }]);
  const second = await phone.share();
  expect(second.id).not.toBe(first.id);
  phone.online = false;
  phone.clock.now = () => Date.now() + 2 * dayMs;
  expect(await phone.share()).toEqual(second);
  expect(phone.acceptOutdated).not.toHaveBeenCalled();

  await phone.save(changePhoto(photo.id, { caption: "North wall" }));
  expect(await phone.share()).toEqual(second);
  expect(phone.acceptOutdated.mock.calls).toMatchObject([["changed", { code: "entitlement_stale" }]]);
  phone.acceptOutdated.mockResolvedValue(false);
  expect(await phone.share()).toBe("calledOff");
});

test("a failure for want of a signal goes when the signal returns", async () => {
  const phone = await openPhone();
  const { reports, sync } = phone.workspace;
  phone.online = false;
  phone.clock.now = () => Date.now() + 2 * dayMs;
  await expect(phone.share()).rejects.toMatchObject({ code: "entitlement_stale" });
  expect(reports.state.getState().failed).toMatchObject({ jobId: company.jobId });
  phone.online = true;
  await sync.runToEnd();
  expect(reports.state.getState().failed).toBeNull();
});

test("a report with no record of its contents, as version 1.0.0 made them, is never taken as current", async () => {
  await asOwner(`POST /jobs/${company.jobId}/report`, { body: pdfOf("Old"), type: "application/pdf" });
  const phone = await openPhone();
  expect(await phone.freshness()).toBe("unknown");
  const report = await phone.share();
  expect(report.text).toContain("Version 2");
  expect(changesIn(report)).toBe("Not known No record was kept of what that version held.");
});

test("a lapsed subscription says out of date, and a report right after an unlock has the caption that the lock refused", async () => {
  const customer = customerFor(company.server, company.owner);
  company.jobId = await company.addJob();
  const subscription = await customer.subscribe();
  const phone = await openPhone();
  const [photo] = await phone.addPhotos(1);
  const first = await phone.share();
  await phone.catchUp();
  await seed(changeOf("job", { insurer: "Sample Mutual" }, company.jobId));
  await customer.act(subscription, "cancel");
  await customer.advanceDays(45);
  phone.clock.now = () => Date.now() + 45 * dayMs;

  await phone.save(changePhoto(photo.id, { caption: "Typed as it locked" }));
  expect(await phone.share()).toEqual(first);
  expect(phone.acceptOutdated.mock.calls).toMatchObject([["changed", { code: "unlock_required" }]]);
  expect((await phone.log()).photos[0].caption).toBe("");

  await customer.buy(company.jobId);
  expect((await phone.share()).text).toContain("Typed as it locked");
});

// The rules around making a report. Only the print engine is replaced: pages.test.ts uses the real one.
import { PDFDocument } from "@cantoo/pdf-lib";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { addTechnician, signUpOwner } from "@restoration/server/testing/accounts";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { changePhoto } from "@/services/photos/photoEdits";
import { reportPath } from "@/services/uploads/paths";
import { listVersions } from "@/services/reports/versions";
import { systemClock } from "@/services/systemClock";
import { drawLogo } from "../../../scripts/sample/pictures";
import { openDevice } from "../../support/device";
import { seedJob } from "../../support/sampleJob";
import { callOrThrow, changeOf, seedChanges } from "../../support/seedRecords";

let server, owner, jobId, photoIds;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  owner = await signUpOwner(server);
  ({ jobId, photoIds } = await seedJob(server, owner, { photos: 2 }));
});

const unlock = () => callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
const accept = async () => true;
const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });

async function printBlank() {
  const pdf = await PDFDocument.create();
  for (const text of ["Footer", "Page"]) pdf.addPage().drawText(text);
  return pdf.save();
}

async function syncedPhone(account = owner, options = { idle: true }) {
  const device = await openDevice(server, account, options);
  onTestFinished(() => device.close());
  const { workspace } = device;
  await workspace.sync.runToEnd();
  const print = vi.spyOn(workspace.printing.printer, "print").mockImplementation(printBlank);
  const log = async () => assembleJobLog(await workspace.records.ofJob(jobId));
  return { device, ...workspace, print, log, html: () => print.mock.lastCall[0].html };
}

test("nothing is printed for a locked job, and a colleague's unlock is picked up without waiting for a sync", async () => {
  const { reports, print } = await syncedPhone();
  await expect(reports.generate(jobId, accept)).rejects.toMatchObject({ code: "unlock_required" });
  expect(print).not.toHaveBeenCalled();

  await unlock();
  expect(await reports.generate(jobId, accept)).toMatchObject({ jobId });
});

test("offline, a report is made for 24 hours after a sync, and one already made opens after that", async () => {
  await unlock();
  let hoursOn = 0;
  const clock = { ...systemClock, now: () => Date.now() + hoursOn * 3_600_000 };
  const { device, reports, printing, log } = await syncedPhone(owner, { idle: true, clock });
  device.online = false;

  hoursOn = 23.9;
  const report = await reports.generate(jobId, accept);
  hoursOn = 24.1;
  await expect(reports.generate(jobId, accept)).rejects.toThrow("Connect to the internet to verify purchases");
  await reports.handOver("share", (await log()).job, report);
  expect(printing.shared[0].fileName).toMatch(/^Sample Client - Drying report \d{4}-\d\d-\d\d\.pdf$/);
  expect((await PDFDocument.load(printing.shared[0].bytes)).getPageCount()).toBe(1);
});

test("no report is made from part of a pull", async () => {
  await unlock();
  let pagesLeft = Infinity;
  const cutting = (...args) => (pagesLeft-- > 0 ? fetch(...args) : Promise.reject(new TypeError("Signal lost")));
  const { reports, sync, print } = await syncedPhone(owner, { idle: true, fetch: cutting });
  await seedJob(server, owner, { points: 60, days: 100 });
  pagesLeft = 1;
  await expect(sync.runToEnd()).rejects.toMatchObject({ code: "offline" });

  await expect(reports.generate(jobId, accept)).rejects.toMatchObject({ code: "sync_incomplete" });
  expect(print).not.toHaveBeenCalled();
  pagesLeft = Infinity;
  expect(await reports.generate(jobId, accept)).toMatchObject({ jobId });
});

test("pictures that cannot be had are told of first, and marked only if the user goes on", async () => {
  await unlock();
  await callOrThrow(server, "PUT /company/logo", { as: owner, body: await drawLogo(), type: "image/png" });
  const { device, reports, print, html, log } = await syncedPhone();
  const refuse = vi.fn(async () => false);

  device.online = false;
  expect(await reports.generate(jobId, refuse)).toBe("calledOff");
  expect(refuse).toHaveBeenCalledExactlyOnceWith({ photos: 2, logo: true });
  expect(print).not.toHaveBeenCalled();
  expect((await log()).activities.filter(({ kind }) => kind === "report")).toEqual([]);

  await reports.generate(jobId, accept);
  expect(html().match(/Photo not available/g)).toHaveLength(2);

  device.online = true;
  await reports.generate(jobId, refuse);
  expect(refuse).toHaveBeenCalledOnce();
  expect(html().match(/<img src="data:image\//g)).toHaveLength(3);
});

test("over 500 photos are refused until enough are left out", async () => {
  await unlock();
  const photo = { jobId, takenAt: new Date().toISOString(), width: 8, height: 6 };
  await seedChanges(
    server,
    owner,
    Array.from({ length: 499 }, () => changeOf("photo", photo)),
  );
  const { reports, records, html } = await syncedPhone();

  await expect(reports.generate(jobId, accept)).rejects.toThrow("at most 500 photos. Leave 1 more out");
  await records.save(changePhoto(photoIds[0], { inReport: false }));
  await reports.generate(jobId, accept);
  expect(html()).toContain("500 photos");
  expect(html().match(/<img /g)).toHaveLength(1);
});

test("progress is told, a second report waits its turn, and a failed print leaves nothing behind", async () => {
  await unlock();
  const { reports, uploads, print } = await syncedPhone();
  const steps = new Set();
  reports.state.subscribe(({ making }) => making && steps.add(making.step));

  print.mockRejectedValueOnce(new Error("The engine failed"));
  const outcomes = await Promise.allSettled([reports.generate(jobId, accept), reports.generate(jobId, accept)]);
  expect(outcomes).toMatchObject([{ reason: { message: "The engine failed" } }, { reason: { code: "conflict" } }]);
  expect(uploads.state.getState().unsent).toEqual([]);
  expect(reports.state.getState()).toMatchObject({ making: null, failed: { jobId } });

  await reports.generate(jobId, accept);
  expect([...steps]).toEqual(["checking", "fetching", "sizing", "printing", "saving"]);
});

test("a report made offline survives a restart, and reaches a colleague with its Activity entry", async () => {
  await unlock();
  const { device, reports, reportFiles } = await syncedPhone(owner, {});
  device.online = false;
  const made = await reports.generate(jobId, accept);
  const { bytes } = await reportFiles.open(made);
  device.online = true;
  await device.restart();

  const colleague = await syncedPhone(await addTechnician(server, owner));
  await eventually(async () => {
    await colleague.sync.runToEnd();
    const log = await colleague.log();
    expect(listVersions(log, [])).toMatchObject([{ id: made.id, number: 1, edition: { reportId: made.id } }]);
    expect(log.activities.at(-1)).toMatchObject({ kind: "report", userId: owner.userId });
  });
  const { job, reports: stored } = await colleague.log();
  await colleague.reports.handOver("download", job, stored[0]);
  expect(colleague.printing.downloaded[0].bytes).toEqual(bytes);
});

test("a damaged PDF is never handed over: it is fetched again, or given up if it was the only copy", async () => {
  await unlock();
  const { reports, reportFiles, media, uploads, sync, printing, log } = await syncedPhone();
  const { job } = await log();
  async function damage(report) {
    const { bytes } = await reportFiles.open(report);
    await media.files.write(reportPath(report.id), bytes.slice(0, -20));
    return bytes;
  }

  const unsent = await reports.generate(jobId, accept);
  await damage(unsent);
  await expect(reports.handOver("share", job, unsent)).rejects.toThrow("Generate it again");
  expect([printing.shared, uploads.state.getState().unsent]).toEqual([[], []]);

  const sent = await reports.generate(jobId, accept);
  await sync.runToEnd();
  await uploads.runToEnd();
  const whole = await damage(sent);
  await reports.handOver("share", job, sent);
  expect(printing.shared[0].bytes).toEqual(whole);
});

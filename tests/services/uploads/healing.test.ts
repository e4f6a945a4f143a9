// Records and files are brought back into step, on the server's disk and on the phone's.
import { randomUUID } from "node:crypto";
import { rename, truncate } from "node:fs/promises";
import { dayMs } from "@restoration/core/drying/calendar";
import { removeStored, storedPath } from "@restoration/server/media/mediaFolder";
import { reconcileEverything } from "@restoration/server/media/reconcile";
import { removeQueuedFiles } from "@restoration/server/media/removals";
import { filesUnder, plainImage, samplePdf } from "@restoration/server/media/testing/mediaCalls";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { afterEach, describe, expect, it } from "vitest";
import { withPhotoCompany } from "./photoCompany";

const company = withPhotoCompany();
afterEach(() => void (company.server.now = Date.now));

const sweep = () => reconcileEverything(company.server.app);
const get = (path) => company.server.call(`GET ${path}`, { as: company.owner });
const logged = (words) =>
  company.server.printed.filter((line) => line.includes(words) && line.includes(company.owner.companyId));
const editJob = ({ workspace }, id, fields) => workspace.records.save([{ entity: "job", id, fields }]);

async function uploadEveryKind(phone) {
  const photos = await phone.addPhotos(2);
  await phone.workspace.sync.runToEnd();
  await company.server.call(`POST /jobs/${company.jobId}/unlock`, { as: company.owner, body: { source: "free" } });
  const pdf = samplePdf("one");
  const report = { id: randomUUID(), jobId: company.jobId, generatedAt: new Date().toISOString() };
  await phone.workspace.reportFiles.keep({ ...report, bytes: new Uint8Array(pdf) });
  const logo = await plainImage(40, 40, "red").png().toBuffer();
  await phone.workspace.photos.logo.save(new Uint8Array(logo));
  await phone.catchUp();
  return async () => {
    await company.expectUploaded(photos);
    expect((await get(`/jobs/${company.jobId}/report`)).body).toEqual(pdf);
    expect((await get("/company/logo")).body).toEqual(logo);
    expect(await company.onServer("report")).toMatchObject([{ id: report.id, storageKey: expect.any(String) }]);
    expect(await company.onServer("company")).toMatchObject([{ logoLost: false }]);
  };
}

describe("the server's files", () => {
  it("each one lost from the disk is logged, and a phone that holds it sends it again", async () => {
    const phone = await company.openPhone();
    const expectWhole = await uploadEveryKind(phone);
    await removeStored(company.server.context, company.owner.companyId);

    await sweep();
    expect(logged("missing from the disk")).toHaveLength(4);
    await phone.catchUp();
    await expectWhole();
  });

  it("a request for a lost photo is enough for the loss to be noticed", async () => {
    const phone = await company.openPhone();
    const photos = await phone.addPhotos(1);
    await phone.catchUp();
    await removeStored(company.server.context, company.owner.companyId);

    expect((await get(`/photos/${photos[0].id}/thumbnail`)).body.code).toBe("file_missing");
    await phone.catchUp();
    await company.expectUploaded(photos);
  });

  it("one damaged in place is not served, and a phone that holds it sends it again", async () => {
    const phone = await company.openPhone();
    const expectWhole = await uploadEveryKind(phone);
    const [[photo], [report]] = [await company.onServer("photo"), await company.onServer("report")];
    for (const key of [photo.remoteKey, report.storageKey]) await truncate(storedPath(company.server.context, key), 9);

    for (const path of [`/photos/${photo.id}`, `/jobs/${company.jobId}/report`]) {
      expect((await get(path)).body.code).toBe("file_missing");
    }
    await phone.catchUp();
    await expectWhole();
  });

  it("those that outlive a restore are served again, though the phone that hands back their records has none", async () => {
    const [lost, other] = [await company.openPhone(), await company.openPhone()];
    const restore = await backUpDatabase(company.server);
    await uploadEveryKind(lost);
    await other.workspace.sync.runToEnd();
    await restore();

    await other.workspace.sync.runToEnd();
    expect(logged("found on the disk")).toHaveLength(3);
    await company.expectUploaded(await company.onServer("photo"));
    expect((await get(`/jobs/${company.jobId}/report`)).body).toEqual(samplePdf("one"));
  });

  it("a folder that was unmounted for a while is whole again, and what was deleted meanwhile leaves it", async () => {
    const { context } = company.server;
    const phone = await company.openPhone();
    const deletedJobId = await company.addJob();
    await phone.workspace.sync.runToEnd();
    await phone.addPhotos(1, deletedJobId);
    const expectWhole = await uploadEveryKind(phone);
    const folder = storedPath(context, company.owner.companyId);
    await rename(folder, `${folder}-away`);

    await editJob(phone, deletedJobId, { deletedAt: new Date().toISOString() });
    await phone.workspace.sync.runToEnd();
    await removeQueuedFiles(context, expect.unreachable);
    await sweep();
    await rename(`${folder}-away`, folder);
    await sweep();

    expect(
      (await company.onServer("photo")).filter(({ jobId, remoteKey }) => jobId === company.jobId && !remoteKey),
    ).toEqual([]);
    await expectWhole();
    expect(filesUnder(company.server, company.owner.companyId, deletedJobId)).toEqual([]);
  });
});

it("the phone lets go only of uploaded full-size photos of jobs finished over 90 days ago, and fetches them again", async () => {
  const phone = await company.openPhone();
  const [unfinishedId, recentId] = [await company.addJob(), await company.addJob()];
  await phone.workspace.sync.runToEnd();
  const [[old], [unfinished], [recent]] = [
    await phone.addPhotos(1),
    await phone.addPhotos(1, unfinishedId),
    await phone.addPhotos(1, recentId),
  ];
  await phone.catchUp();
  const [unsent] = await phone.addPhotos(1);
  phone.network.onTransfer = () => Response.json({ code: "storage_full", message: "Full" }, { status: 507 });
  await editJob(phone, company.jobId, { status: "completed" });
  await phone.catchUp();
  const afterDays = async (days) => {
    company.server.now = phone.clock.now = () => Date.now() + days * dayMs;
    await phone.catchUp();
  };
  const fullSize = () =>
    [old, unfinished, recent, unsent].map(({ sha256 }) => phone.files().includes(`photos/${sha256}.jpg`));

  await afterDays(80);
  await editJob(phone, recentId, { status: "archived" });
  await afterDays(89);
  expect(fullSize()).toEqual([true, true, true, true]);
  const before = await phone.workspace.media.files.bytesUsed();
  await afterDays(91);
  expect(fullSize()).toEqual([false, true, true, true]);
  expect(phone.files()).toContain(`thumbnails/${old.sha256}.jpg`);
  expect(await phone.workspace.media.files.bytesUsed()).toBeLessThan(before);

  phone.network.onTransfer = (_request, send) => send();
  expect(await phone.workspace.photos.fetchMissing([await phone.workspace.records.find("photo", old.id)])).toEqual([]);
  await phone.catchUp();
  expect(fullSize()).toEqual([true, true, true, false]);
});

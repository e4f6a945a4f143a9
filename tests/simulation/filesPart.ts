// Photos and reports. Afterwards the server must hold every live file whole, and no other byte.
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { removeQueuedFiles } from "@restoration/server/media/removals";
import { changePhoto, deletePhoto } from "@/services/photos/photoEdits";
import { sampleJpeg } from "../support/sampleJob";
import { sha256Of } from "../support/seedRecords";
import { unknownIn } from "./olderAppPart";
import { onEditableJob } from "./recordsPart";

const onPhoto = (weight, work) =>
  onEditableJob(weight, (world, { workspace }, { photos }) => {
    const photo = world.dice.pick(photos);
    return photo && work(world, workspace, photo);
  });

async function takePhotos({ dice }, { workspace: { media, photos } }, { job }) {
  const shots = Array.from({ length: 1 + dice.below(3) }, () => dice.below(10_000));
  const picked = await Promise.all(
    shots.map(async (shot) => media.pick(await sampleJpeg(shot, { width: 80, height: 60 }))),
  );
  await photos.add(job.id, picked);
  await photos.finishBatch();
}

/** Everything but the typesetting is real. */
async function generateReport(world, phone) {
  const { access, printing, reports } = phone.workspace;
  const job = world.dice.pick(phone.liveJobs().filter((each) => access.forJob(each).canDownload));
  if (!job) return;
  printing.printer.print = async () => Buffer.from(`%PDF-1.7\n${world.unique.text().repeat(500)}\n%%EOF\n`);
  printing.joinParts = async ([bytes]) => bytes;
  const unknown = unknownIn(phone, job.id);
  const report = await reports.generate(job.id, async () => true);
  assert(!unknownIn(phone, job.id).some((id) => unknown.includes(id)), "An older app printed what it cannot read");
  world.reports.push({ ...report, phone });
}

async function storedKeys(media, companyId) {
  const folder = join(media, companyId);
  const entries = existsSync(folder) ? await readdir(folder, { recursive: true, withFileTypes: true }) : [];
  return entries.flatMap((entry) => (entry.isFile() ? relative(media, join(entry.parentPath, entry.name)) : []));
}

const isUnsentOn = ({ workspace }, id) => workspace.uploads.state.getState().unsent.some((upload) => upload.id === id);

async function checkFiles({ server, owner, reports, phones, freshPhone }, records) {
  await removeQueuedFiles(server.context, assert.ifError);
  const media = join(server.settings.dataDir, "media");
  const liveJobIds = new Set(
    records.flatMap(({ entity, id, deletedAt }) => (entity === "job" && !deletedAt ? id : [])),
  );
  const live = (entity) => records.filter((it) => it.entity === entity && !it.deletedAt && liveJobIds.has(it.jobId));
  const files = [...live("photo"), ...live("report")];

  // A restore can lose a report's bytes, and a refund the right to send them again.
  const isBarred = (id) => phones.some((phone) => isUnsentOn(phone, id) && !mayStillSend(phone, id));

  for (const { entity, id, sha256, remoteKey, storageKey = remoteKey } of files) {
    if (entity === "report" && !storageKey && isBarred(id)) continue;
    assert(storageKey, `The bytes of ${entity} ${id} never arrived`);
    assert.equal(sha256Of(await readFile(join(media, storageKey))), sha256, `The server's ${entity} ${id} is damaged`);
  }
  const strays = (await storedKeys(media, owner.companyId)).filter((key) => !files.some(({ id }) => key.includes(id)));
  assert.deepEqual(strays, [], "The server keeps files of deleted records");

  for (const { id, jobId, phone } of reports.filter((report) => liveJobIds.has(report.jobId))) {
    assert(isUnsentOn(phone, id) || files.some((file) => file.id === id), `Report ${id} of job ${jobId} was lost`);
  }
  const versions = live("report").map(({ jobId, version }) => `${jobId} ${version}`);
  assert.equal(new Set(versions).size, versions.length, "Two reports share a version");

  for (const { name, workspace } of [...phones, freshPhone]) {
    assert.deepEqual(await workspace.photos.fetchMissing(live("photo")), [], `${name} cannot get every photo`);
    for (const photo of live("photo")) {
      const bytes = await readFile(await workspace.photos.uriOf(photo, "full"));
      assert.equal(sha256Of(bytes), photo.sha256, `${name}'s photo ${photo.id} is damaged`);
    }
  }
}

/** A photo whose record was rejected waits with it, and a report whose right was taken back is shown as failed. */
const isUploading = (phone) =>
  phone.workspace.uploads.state
    .getState()
    .unsent.some(({ id, kind, state }) =>
      kind === "report"
        ? state !== "failed" || mayStillSend(phone, id)
        : !phone.queue().some((change) => change.id === id),
    );

function mayStillSend({ workspace, liveJobs }, reportId) {
  const { jobId } = workspace.uploads.state.getState().unsent.find(({ id }) => id === reportId);
  return liveJobs().some((job) => job.id === jobId && workspace.access.forJob(job).canDownload);
}

export const filesPart = {
  prepare: (world) => (world.reports = []),

  actions: {
    "takes photos": onEditableJob(5, takePhotos),
    "captions a photo": onPhoto(2, ({ unique }, { records }, { id }) =>
      records.save(changePhoto(id, { caption: unique.text() })),
    ),
    "deletes a photo": onPhoto(1, (_world, { records, clock }, { id }) =>
      records.save(deletePhoto({ now: clock.now() }, id)),
    ),
    "opens a photo": { ...onPhoto(3, (_world, { photos }, photo) => photos.uriOf(photo, "full")), needsNetwork: true },
    "generates a report": { weight: 3, needsNetwork: true, run: generateReport },
  },

  isAtRest: ({ phones }) => !phones.some(isUploading),
  check: checkFiles,
};

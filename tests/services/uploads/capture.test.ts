import { rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { eventually, plainImage, samplePdf } from "@restoration/server/media/testing/mediaCalls";
import sharp from "sharp";
import { expect, it, vi } from "vitest";
import { captureTime } from "@/services/photos/captureTime";
import { readStatedTime } from "@/services/photos/readStatedTime";
import { xmpPacket } from "../../support/xmp";
import { withPhotoCompany } from "./photoCompany";

const company = withPhotoCompany();

const ofJob = async ({ workspace }, entity, jobId = company.jobId) =>
  (await workspace.records.ofJob(jobId)).filter((record) => record.entity === entity);
const captureState = ({ workspace }) => workspace.photos.state.getState();

it("resizes to 2048 px, never enlarges, and leaves one Activity entry for the batch", async () => {
  const phone = await company.openPhone();
  const { media, photos, records } = phone.workspace;
  const pick = async (width, height) => media.pick(await plainImage(width, height).jpeg().toBuffer());
  await photos.add(company.jobId, [await pick(3000, 4000)]);
  const { savedIds } = await photos.add(company.jobId, [await pick(640, 480)]);
  await photos.finishBatch();

  const saved = await Promise.all(savedIds.map((id) => records.find("photo", id)));
  expect(saved).toMatchObject([
    { width: 1536, height: 2048 },
    { width: 640, height: 480 },
  ]);
  expect(await sharp(await photos.uriOf(saved[0], "thumbnail")).metadata()).toMatchObject({ width: 300, height: 400 });
  expect(await ofJob(phone, "activity")).toMatchObject([{ kind: "photo", text: "Added 2 photos" }]);
});

it.each([
  ["2026-07-04 in the job's zone", "2026:07:04 10:30:00", undefined, "2026-07-04T15:30:00.000Z"],
  ["a stated offset", "2026:01:04 10:30:00", "+02:00", "2026-01-04T08:30:00.000Z"],
  ["XMP's form", "2026-12-14T09:30:00.25-08:00", undefined, "2026-12-14T17:30:00.000Z"],
  ["a camera a minute fast", "2027:01:01 00:01:00", "+00:00", "2027-01-01T00:00:00.000Z"],
])("reads the capture time from %s", (_, exifTime, exifOffset, takenAt) => {
  expect(captureTime({ exifTime, exifOffset }, "America/Chicago", Date.UTC(2027, 0))).toEqual({
    takenAt,
    undated: false,
  });
});

it.each([
  ["no time", undefined, undefined],
  ["a blank time", "0000:00:00 00:00:00", "   :  "],
  ["a clock that was never set", "1970:01:01 00:00:09", undefined],
  ["a time still to come", "2031:01:01 00:00:00", undefined],
])("a photo with %s is undated, and keeps when it was added", (_, exifTime, exifOffset) => {
  expect(captureTime({ exifTime, exifOffset }, "America/Chicago", Date.UTC(2027, 0))).toEqual({
    takenAt: "2027-01-01T00:00:00.000Z",
    undated: true,
  });
});

it.each([
  ["EXIF alone", "2026:12:14 09:30:00", null, "2026-12-14T15:30:00.000Z"],
  ["EXIF and XMP", "2026:12:14 09:30:00", "2026-12-14T09:30:00-06:00", "2026-12-14T15:30:00.000Z"],
  ["EXIF, and the offset from XMP", "2026:12:14 09:30:00", "2026-12-14T09:30:00-08:00", "2026-12-14T17:30:00.000Z"],
  ["EXIF, where XMP disagrees", "2026:12:14 09:30:00", "2026-12-20T11:00:00-08:00", "2026-12-14T15:30:00.000Z"],
  ["XMP alone", null, "2026-12-14T09:30:00-06:00", "2026-12-14T15:30:00.000Z"],
])("a browser reads the time of a file from %s", async (_, inExif, inXmp, takenAt) => {
  const image = plainImage(8, 8);
  if (inExif) image.withExif({ IFD2: { DateTimeOriginal: inExif } });
  if (inXmp) image.withXmp(xmpPacket(inXmp));
  const stated = readStatedTime(new Uint8Array(await image.jpeg().toBuffer()).buffer);
  expect(captureTime(stated, "America/Chicago", Date.UTC(2027, 0))).toEqual({ takenAt, undated: false });
});

it("names each file that cannot be read and why, and goes on with the rest", async () => {
  const phone = await company.openPhone();
  const { media, photos } = phone.workspace;
  const bad = {
    "empty.jpg": Buffer.alloc(0),
    "invoice.jpg": samplePdf(),
    "wall.heic": Buffer.from("\0\0\0\x18ftypheic\0\0\0\0"),
    "cut.jpg": Buffer.from("ffd8ffe000", "hex"),
    "notes.txt": Buffer.from("Call the adjuster"),
  };
  const picked = await Promise.all(Object.entries(bad).map(([name, bytes]) => media.pick(bytes, { name })));
  await photos.add(company.jobId, [...picked, await phone.pickNew()]);

  expect(captureState(phone).problems).toEqual([
    "“empty.jpg” is empty.",
    "“invoice.jpg” is a PDF, not an image.",
    "“wall.heic” is a HEIC image, which cannot be opened here. Save it as a JPEG first.",
    "“cut.jpg” is damaged, or too large to open.",
    "“notes.txt” is not a JPEG, PNG or WebP image.",
  ]);
  expect(await ofJob(phone, "photo")).toHaveLength(1);
});

it.each(["file", "database"])("a full disk under the %s is named, and leaves no half-saved photo", async (where) => {
  const phone = await company.openPhone();
  const { media, photos } = phone.workspace;
  const { write } = media.files;
  if (where === "file") {
    const full = new Error("ENOSPC (No space left on device)");
    media.files.write = (path, bytes) => (path.startsWith("thumbnails") ? Promise.reject(full) : write(path, bytes));
  } else {
    phone.beforeStatement = (sql) => {
      if (sql.startsWith('insert into "uploads"')) throw new Error("database or disk is full");
    };
  }
  await photos.add(company.jobId, [await phone.pickNew()]);

  expect(captureState(phone).problems).toEqual([expect.stringContaining("This phone's storage is full")]);
  expect([...(await ofJob(phone, "photo")), ...phone.unsent(), ...phone.files()]).toEqual([]);
});

it("resizing does not run out of memory: one image is decoded at a time", async () => {
  const phone = await company.openPhone();
  const { media, photos } = phone.workspace;
  const earlier = await phone.addPhotos(3);
  const { decode } = media.images;
  const decodedAtOnce = [];
  let decoded = 0;
  media.images.decode = async (uri) => {
    decodedAtOnce.push(++decoded);
    return { ...(await decode(uri)), release: () => decoded-- };
  };
  await Promise.all([phone.addPhotos(4), ...earlier.map((photo) => photos.printCopy(photo, 200, 0.6))]);

  expect(decodedAtOnce).toEqual([1, 1, 1, 1, 1, 1, 1]);
});

async function killBehindCamera(phone, jobId) {
  const takePhoto = vi.fn(() => new Promise(() => undefined));
  phone.workspace.media.sources.takePhoto = takePhoto;
  void phone.workspace.photos.addFrom("camera", jobId);
  await eventually(() => expect(takePhoto).toHaveBeenCalled());
  return phone.restart();
}

it("Android kills the app behind the camera: the photo lands in the right job", async () => {
  const otherJobId = await company.addJob();
  const phone = await company.openPhone();
  await phone.addPhotos(1);
  const before = Date.now();
  const { media, photos } = await killBehindCamera(phone, otherJobId);
  media.sources.takeInterrupted = vi.fn(async () => [await phone.pickNew()]);
  await photos.recover();

  const [source, openedAt] = media.sources.takeInterrupted.mock.lastCall;
  expect([source, openedAt >= before && openedAt <= Date.now()]).toEqual(["camera", true]);
  expect(await ofJob(phone, "photo", otherJobId)).toHaveLength(1);
  expect(await ofJob(phone, "activity", otherJobId)).toMatchObject([{ text: "Added 1 photo" }]);
  expect(captureState(phone).recovery).toEqual({
    jobId: otherJobId,
    message: expect.stringContaining("1 photo saved"),
  });
});

it("Android kills the app behind the camera and keeps no photo: the user is told, once", async () => {
  const phone = await company.openPhone();
  await (await killBehindCamera(phone, company.jobId)).photos.recover();
  expect(captureState(phone).recovery.message).toContain("take it again");

  await (await phone.restart()).photos.recover();
  expect(captureState(phone).recovery).toBeNull();
});

it("killed at any statement of a batch, the next launch has each photo once, whole, and one Activity entry", async () => {
  const phone = await company.openPhone();
  for (let fatal = 1, finished = false; !finished; fatal++) {
    const jobId = await company.addJob();
    await phone.workspace.sync.runToEnd();
    const picked = [await phone.pickNew(), await phone.pickNew()];
    let statements = 0;
    finished = await new Promise((resolve) => {
      phone.beforeStatement = () => ++statements === fatal && (phone.kill(), resolve(false));
      const { add, finishBatch } = phone.workspace.photos;
      void add(jobId, picked)
        .then(finishBatch)
        .then(() => resolve(true));
    });
    phone.beforeStatement = () => undefined;
    await (await phone.restart()).photos.recover();

    const counts = [(await ofJob(phone, "photo", jobId)).length, (await ofJob(phone, "activity", jobId)).length];
    // The first few statements are those that note what was picked.
    expect(counts).toEqual(counts[0] === 0 && fatal < 6 ? [0, 0] : [2, 1]);
  }
  await phone.catchUp();
  await company.expectUploaded(await company.onServer("photo"));
});

it("gives up on an image that kills the app each time, and saves the rest", async () => {
  const phone = await company.openPhone();
  const picked = [{ ...(await phone.pickNew()), name: "panorama.jpg" }, await phone.pickNew()];
  for (const act of [({ photos }) => photos.add(company.jobId, picked), ({ photos }) => photos.recover()]) {
    await new Promise((killed) => {
      phone.workspace.media.images.decode = () => new Promise(() => killed(undefined));
      void act(phone.workspace);
    });
    await phone.restart();
  }
  await phone.workspace.photos.recover();

  expect(captureState(phone).recovery.message).toContain("1 photo saved since. “panorama.jpg” could not be opened.");
});

it("iOS moves the app's folder and the cache is purged: every photo opens and uploads", async () => {
  const phone = await company.openPhone();
  const photos = await phone.addPhotos(3);
  phone.kill();
  await rm(join(phone.folder, "cache"), { recursive: true });
  await rename(phone.folder, (phone.folder += "-moved"));
  const workspace = await phone.launch();

  for (const photo of photos) {
    expect(await sharp(await workspace.photos.uriOf(photo, "full")).metadata()).toMatchObject({ width: 800 });
  }
  await phone.catchUp();
  await company.expectUploaded(photos);
});

// Turns one picked image into a photo: its files, then its record and its place in the queue, together.
import { toInstant } from "@restoration/core/records/fields";
import type { Job } from "@restoration/core/records/job";
import type { Transaction } from "@/database/LocalDatabase";
import type { ServiceBase } from "../ports";
import type { RecordStore } from "../records/RecordStore";
import type { UploadQueue } from "../uploads/createUploadQueue";
import { photoPath, thumbnailPath } from "../uploads/paths";
import type { MediaPorts, PickedImage } from "../uploads/ports";
import { captureTime } from "./captureTime";
import { renditions } from "./renditions";
import { withImage } from "./withImage";

export interface PhotoDependencies extends Pick<
  ServiceBase,
  "clock" | "database" | "identity" | "newId" | "reportError"
> {
  media: MediaPorts;
  records: RecordStore;
  uploads: UploadQueue;
}

export async function savePhoto(
  { clock, media, records, uploads }: PhotoDependencies,
  { id, job, picked }: { id: string; job: Job; picked: PickedImage },
  alongside: (tx: Transaction) => Promise<void>,
) {
  const { photo, thumbnail } = await withImage(media.images, picked, async (image) => ({
    photo: await image.render(renditions.photo),
    thumbnail: await image.render(renditions.thumbnail),
  }));
  const { bytes, width, height } = photo;
  const sha256 = await media.sha256(bytes);
  const fields = { jobId: job.id, ...captureTime(picked, job.timeZone, clock.now()), width, height, sha256 };

  const files = { [photoPath({ id, sha256 })]: bytes, [thumbnailPath({ id, sha256 })]: thumbnail.bytes };
  await uploads.keep(files, async (tx) => {
    await records.saveWithin(tx, [{ entity: "photo", id, fields, picked: [] }]);
    await uploads.enqueue(tx, { kind: "photo", id, jobId: job.id, sha256, madeAt: toInstant(clock.now()) });
    await alongside(tx);
  });
}

// Adding photos to a job. Each is saved the moment it is picked; its batch stays open for a chamber and captions.
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import { countOf } from "@restoration/core/records/labels";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { activityEntry } from "../editContext";
import { explainFullDisk } from "@/database/storageFailure";
import type { ImageSource, PickedImage } from "../uploads/ports";
import { openBatch, type Batch } from "./openBatch";
import { savePhoto, type PhotoDependencies } from "./savePhoto";

interface CaptureState {
  batch: Batch | null;
  progress: { done: number; total: number } | null;
  /** Why some of the batch's images were not added. */
  problems: string[];
  /** What became of a batch that the app was closed in the middle of. */
  recovery: { jobId: string; message: string } | null;
}

const ifNothingCameBack = {
  camera: "If you had just taken one, take it again.",
  library: "If you had just chosen some, choose them again.",
};

export function createCapture(dependencies: PhotoDependencies) {
  const { clock, database, media, newId, records, reportError } = dependencies;
  const state = createStore<CaptureState>(() => ({ batch: null, progress: null, problems: [], recovery: null }));
  const inOrder = pLimit(1);
  let recovered = false;

  const tell = (problem: string) => state.setState(({ problems }) => ({ problems: [...problems, problem] }));

  async function remember(batch: Batch) {
    await database.write(({ db }) => openBatch.write(db, batch));
    state.setState({ batch });
    return batch;
  }

  async function liveJob(jobId: string) {
    const job = await records.find("job", jobId);
    return job?.deletedAt ? undefined : job;
  }

  async function saveNext(batch: Batch, picked: PickedImage) {
    const id = newId();
    const rest = { ...batch, waiting: batch.waiting.slice(1), recoveries: 0 };
    const saved = { ...rest, savedIds: [...batch.savedIds, id], savedAt: clock.now() };
    try {
      const job = await liveJob(batch.jobId);
      if (!job) throw new AppError("deleted", "The job has been deleted");
      await savePhoto(dependencies, { id, job, picked }, ({ db }) => openBatch.write(db, saved));
      return saved;
    } catch (failure) {
      const error = explainFullDisk(failure);
      if (hasCode(error, "file_unreadable")) tell(error.message);
      else if (error instanceof AppError) tell(`“${picked.name}” was not saved. ${error.message}.`);
      else {
        reportError(error);
        tell(`“${picked.name}” could not be saved. Check that this phone has free space.`);
      }
      return rest;
    } finally {
      media.sources.release(picked);
    }
  }

  async function saveAll(start: Batch, images: PickedImage[]) {
    let batch = await remember({ ...start, waiting: images, away: null });
    for (const [done, picked] of images.entries()) {
      state.setState({ batch, progress: { done, total: images.length } });
      batch = await saveNext(batch, picked);
    }
    state.setState({ batch, progress: null });
    return batch;
  }

  async function close({ jobId, savedIds, savedAt }: Batch) {
    const text = `Added ${countOf(savedIds.length, "photo")}`;
    const isWorthNoting = savedIds.length > 0 && (await liveJob(jobId));
    await database.write(async (tx) => {
      const entry = activityEntry({ now: savedAt, newId }, { jobId, topic: "photo", text });
      if (isWorthNoting) await records.saveWithin(tx, [entry]);
      await openBatch.clear(tx.db);
    });
    state.setState({ batch: null, problems: [] });
  }

  async function recover() {
    const found = recovered ? undefined : await database.read(openBatch.read);
    if (found) {
      const interrupted = found.away ? await media.sources.takeInterrupted(found.away, found.awayAt) : [];
      const images = [...found.waiting, ...interrupted];
      // An image that has twice been in hand when the app died may be what kills it.
      if (found.recoveries > 0 && images[0]) tell(`“${images.shift()?.name}” could not be opened.`);
      const batch = await saveAll({ ...found, recoveries: found.recoveries + 1 }, images);
      const { length: saved } = batch.savedIds.slice(found.savedIds.length);
      const news = [
        ...(saved > 0 ? [`${countOf(saved, "photo")} saved since.`] : []),
        ...(found.away && images.length === 0 ? [ifNothingCameBack[found.away]] : []),
        ...state.getState().problems,
      ];
      await close(batch);
      const job = await liveJob(found.jobId);
      const message = [`The app was closed while adding photos for ${job?.clientName ?? "a deleted job"}.`, ...news];
      if (news.length > 0) state.setState({ recovery: { jobId: found.jobId, message: message.join(" ") } });
    }
    recovered = true;
  }

  async function batchFor(jobId: string): Promise<Batch> {
    await recover();
    const { batch } = state.getState();
    if (batch?.jobId === jobId) return batch;
    if (batch) await close(batch);
    return { jobId, savedIds: [], savedAt: 0, waiting: [], away: null, awayAt: 0, recoveries: 0 };
  }

  async function finishBatch() {
    const { batch } = state.getState();
    if (batch) await close(batch);
  }

  return {
    state,

    /** Saves images that are already at hand, into the job's open batch. */
    add: (jobId: string, images: PickedImage[]) => inOrder(async () => saveAll(await batchFor(jobId), images)),

    /** Opens the camera or the library, having noted which job for. Resolves to false if the user backs out. */
    addFrom: (away: ImageSource, jobId: string) =>
      inOrder(async () => {
        const { sources } = media;
        const batch = await remember({ ...(await batchFor(jobId)), away, awayAt: clock.now() });
        state.setState({ problems: [] });
        let images: PickedImage[] = [];
        try {
          images = await (away === "camera" ? sources.takePhoto() : sources.pickFromLibrary({ many: true }));
        } finally {
          await saveAll(batch, images);
          if (images.length + batch.savedIds.length === 0) await finishBatch();
        }
        return images.length > 0;
      }),

    /** Ends the open batch with its one Activity entry. */
    finishBatch: () => inOrder(finishBatch),

    /** Finishes a batch that the last run of the app left open. Adding photos does this first by itself. */
    recover: () => inOrder(recover),

    dismissRecovery: () => state.setState({ recovery: null }),
  };
}

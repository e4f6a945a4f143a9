// Photos and the logo, and the housekeeping of the media folder for as long as the server runs.
import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import sharp from "sharp";
import { addLogoRoutes } from "./logoRoutes";
import { sweepTempFiles } from "./mediaFolder";
import { addPhotoRoutes } from "./photoRoutes";
import { streamBodies } from "./receiveFile";
import { reconcileEverything } from "./reconcile";
import { removeQueuedFiles } from "./removals";

const housekeepingEveryMs = 2_000;
const shortestReconcileWaitMs = 60_000;
const longestReconcileWaitMs = 3_600_000;

const pause = (ms: number, signal: AbortSignal) => Promise.allSettled([sleep(ms, undefined, { signal, ref: false })]);

async function keepHouse({ context, log }: FastifyInstance, signal: AbortSignal) {
  const logFailure = (err: unknown) => log.error({ err }, "A file could not be removed; it will be tried again");
  while (!signal.aborted) {
    await removeQueuedFiles(context, logFailure).catch(logFailure);
    await sweepTempFiles(context).catch(logFailure);
    await pause(housekeepingEveryMs, signal);
  }
}

/** Sooner after a loss, because a folder that was only unmounted will be back. */
async function keepReconciling(app: FastifyInstance, signal: AbortSignal) {
  let waitMs = shortestReconcileWaitMs;
  while (!signal.aborted) {
    const lost = await reconcileEverything(app, signal).catch((err: unknown) => {
      app.log.error({ err }, "The files could not be checked against the records; it will be tried again");
    });
    waitMs = lost === 0 ? Math.min(waitMs * 2, longestReconcileWaitMs) : shortestReconcileWaitMs;
    await pause(waitMs, signal);
  }
}

export async function mediaRoutes(app: FastifyInstance) {
  // Its cache would hold deleted photos open.
  sharp.cache(false);
  streamBodies(app);
  addPhotoRoutes(app);
  addLogoRoutes(app);

  const closing = new AbortController();
  let housekeeping: Promise<unknown> | undefined;
  app.addHook("onReady", async () => {
    housekeeping = Promise.all([keepHouse(app, closing.signal), keepReconciling(app, closing.signal)]);
  });
  app.addHook("onClose", async () => {
    closing.abort();
    await housekeeping;
  });
}

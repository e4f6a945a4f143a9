// Photos and the logo, and the housekeeping of the media folder for as long as the server runs.
import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import sharp from "sharp";
import { addLogoRoutes } from "./logoRoutes";
import { sweepTempFiles } from "./mediaFolder";
import { addPhotoRoutes } from "./photoRoutes";
import { streamBodies } from "./receiveFile";
import { removeQueuedFiles } from "./removals";

const housekeepingEveryMs = 2_000;

async function keepHouse({ context, log }: FastifyInstance, signal: AbortSignal) {
  const logFailure = (err: unknown) => log.error({ err }, "A file could not be removed; it will be tried again");
  while (!signal.aborted) {
    await removeQueuedFiles(context, logFailure).catch(logFailure);
    await sweepTempFiles(context).catch(logFailure);
    await Promise.allSettled([sleep(housekeepingEveryMs, undefined, { signal, ref: false })]);
  }
}

export async function mediaRoutes(app: FastifyInstance) {
  // Its cache would hold deleted photos open.
  sharp.cache(false);
  streamBodies(app);
  addPhotoRoutes(app);
  addLogoRoutes(app);

  const closing = new AbortController();
  let housekeeping: Promise<void> | undefined;
  app.addHook("onReady", async () => {
    housekeeping = keepHouse(app, closing.signal);
  });
  app.addHook("onClose", async () => {
    closing.abort();
    await housekeeping;
  });
}

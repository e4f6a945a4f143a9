// A company with a job, and phones whose network and timers a test can take in hand.
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { signUpOwner } from "@restoration/server/testing/accounts";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, afterEach, beforeAll, beforeEach, expect } from "vitest";
import { openDevice } from "../../support/device";
import { sampleJpeg, seedJob } from "../../support/sampleJob";
import { pullRecords, sha256Of } from "../../support/seedRecords";

/** Real time, but no timer fires until the test says so. */
function heldTimers() {
  const timers = new Set();
  return {
    now: Date.now,
    schedule(delayMs, task) {
      const timer = { delayMs, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    delays: () => [...timers].map(({ delayMs }) => delayMs),
    fire(isDue = () => true) {
      for (const timer of [...timers]) if (isDue(timer.delayMs) && timers.delete(timer)) timer.task();
    },
  };
}

let picturesMade = 0;

/** Registers its own hooks. Each test gets a new company, and fails if a phone reports an unexpected error. */
export function withPhotoCompany() {
  const phones = [];
  const company = {
    async openPhone(account = company.owner, options = {}) {
      const clock = heldTimers();
      const network = { onTransfer: (_request, send) => send(), transfers: [] };
      function watchedFetch(url, init) {
        if (!/\/(photos|report|logo)/.test(url)) return fetch(url, init);
        network.transfers.push(`${init.method} ${new URL(url).pathname}`);
        return network.onTransfer({ url, ...init }, (changes) => fetch(url, { ...init, ...changes }));
      }
      const phone = await openDevice(company.server, account, { idle: true, clock, fetch: watchedFetch, ...options });
      phones.push(phone);
      await phone.workspace.sync.runToEnd();

      return Object.assign(phone, {
        clock,
        network,
        unsent: () => phone.workspace.uploads.state.getState().unsent,
        pickNew: async () => phone.workspace.media.pick(await sampleJpeg(++picturesMade)),
        async addPhotos(count, jobId = company.jobId) {
          const picked = await Promise.all(Array.from({ length: count }, phone.pickNew));
          const { savedIds } = await phone.workspace.photos.add(jobId, picked);
          await phone.workspace.photos.finishBatch();
          return Promise.all(savedIds.map((id) => phone.workspace.records.find("photo", id)));
        },
        /** Records, then files, then what the files changed. */
        async catchUp() {
          const { sync, uploads } = phone.workspace;
          for (const step of [sync, uploads, sync, uploads]) await step.runToEnd();
        },
        files() {
          const folder = join(phone.folder, "documents");
          return existsSync(folder)
            ? readdirSync(folder, { recursive: true }).filter((path) => path.includes("."))
            : [];
        },
      });
    },

    addJob: async () => (await seedJob(company.server, company.owner, { days: 1 })).jobId,

    onServer: async (entity) =>
      (await pullRecords(company.server, company.owner)).filter((row) => row.entity === entity && !row.deletedAt),

    async expectUploaded(photos) {
      expect(photos).not.toEqual([]);
      for (const { id, sha256 } of photos) {
        const { body } = await company.server.call(`GET /photos/${id}`, { as: company.owner });
        expect(body.code ?? sha256Of(body)).toBe(sha256);
      }
    },
  };

  beforeAll(async () => {
    company.server = await startTestServer();
  });
  beforeEach(async () => {
    company.owner = await signUpOwner(company.server);
    company.jobId = await company.addJob();
  });
  afterEach(async () => {
    const closing = phones.splice(0);
    await Promise.all(closing.map((phone) => phone.close()));
    expect(closing.flatMap((phone) => phone.errors)).toEqual([]);
  });
  afterAll(() => company.server.close());
  return company;
}

// A phone that keeps each membership's data apart, as the app does.
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished } from "vitest";
import { LocalDatabase } from "@/database/LocalDatabase";
import { openWorkspace } from "@/services/openWorkspace";
import { createEarlierWork } from "@/services/session/createEarlierWork";
import { createSession } from "@/services/session/createSession";
import { createWorkspaceHost } from "@/services/session/createWorkspaceHost";
import { leaveCompany } from "@/services/session/leaveCompany";
import { systemClock } from "@/services/systemClock";
import { createNodeMedia } from "../../support/nodeMedia";
import { createNodePrinting } from "../../support/nodePrinting";
import { createSqliteFile } from "../../support/nodeSqlite";
import { sampleJpeg } from "../../support/sampleJob";
import { made } from "./crew";

const vault = (text = null) => ({ read: async () => text, write: async (next) => void (text = next) });

export async function openPhone(server) {
  const root = await mkdtemp(join(tmpdir(), "restoration-phone-"));
  const errors = [];
  const reportError = (error) => errors.push(error);
  const stores = new Map();
  const nameOf = ({ userId, companyId }) => `${userId}-${companyId}`;
  async function storeOf(membership) {
    const name = nameOf(membership);
    const folder = join(root, name);
    if (!stores.has(name)) stores.set(name, { sqlite: await createSqliteFile(), media: createNodeMedia({ folder }) });
    return stores.get(name);
  }

  async function openStored(membership) {
    const { sqlite, media } = await storeOf(membership);
    return { database: await LocalDatabase.open(sqlite.open()), files: media.files };
  }

  const session = createSession({ baseUrl: server.url, fetch, vault: vault(), clock: systemClock, reportError });
  const earlierWork = createEarlierWork({
    session,
    reportError,
    list: vault(),
    openStored,
    async erase(membership) {
      await phone.beforeErase?.();
      (await storeOf(membership)).sqlite.delete();
      stores.delete(nameOf(membership));
    },
  });
  const host = createWorkspaceHost({
    session,
    reportError,
    erase: earlierWork.erase,
    dropSynced: async (membership, removedAt) => leaveCompany(await openStored(membership), membership, removedAt),
    async open(identity, api) {
      const { sqlite, media } = await storeOf(identity);
      const ports = { identity, api, media, clock: systemClock, newId: randomUUID, random: Math.random, reportError };
      return earlierWork.follow(
        await openWorkspace({ ...ports, printing: createNodePrinting(ports), sqlite: sqlite.open() }),
      );
    },
  });
  onTestFinished(async () => {
    await session.signOut();
    await host.current();
    for (const { sqlite } of stores.values()) sqlite.delete();
    await rm(root, { recursive: true, force: true });
    expect(errors).toEqual([]);
  });

  const phone = {
    errors,
    stores,
    needsProof: () => earlierWork.state.getState().needsProof,
    async signIn(account) {
      await session.signIn(account);
      phone.workspace = await host.current();
      await phone.catchUp();
    },
    async catchUp() {
      const { sync, uploads } = phone.workspace;
      for (const step of [sync, uploads, sync]) await step.runToEnd();
    },
    /** Uploads three photos and syncs a reading of 21, then queues a reading of 22 and a fourth photo. */
    async work({ job, point }) {
      const { records, photos, media } = phone.workspace;
      const takenAt = new Date().toISOString();
      for (const [value, pictures] of [
        [21, [1, 2, 3]],
        [22, [4]],
      ]) {
        await phone.catchUp();
        await photos.add(job.id, await Promise.all(pictures.map(async (n) => media.pick(await sampleJpeg(n)))));
        await photos.finishBatch();
        await records.save([made("reading", { pointId: point.id, value, takenAt })]);
      }
    },
    async isSignedOut() {
      await expect(phone.workspace.sync.runToEnd()).rejects.toMatchObject({ code: "unauthorized" });
      expect(await host.current()).toBe(null);
    },
    async learnsOfRemoval() {
      await session.reloadAccount();
      expect(await host.current()).toBe(null);
    },
    /** Signed out, as on opening the app. */
    launch: () => Promise.all([session.state.setState({ status: "loading" }, true), session.load()]),
    /** Closing a workspace waits for the question that it has put to the server. */
    async signOut() {
      await session.signOut();
      await host.current();
    },
  };
  return phone;
}

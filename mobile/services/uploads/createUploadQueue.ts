// The one queue for photos, the logo and reports. It follows the records: whichever phone holds a file that the
// server lacks sends it, so a moved photo, a lost file and a restored server need no steps of their own.
import { logoHashIn } from "@restoration/core/protocol/media";
import { jobFileKinds, type SyncedRecord } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { eq } from "drizzle-orm";
import type { Transaction } from "@/database/LocalDatabase";
import { uploadRows, type UploadRow } from "@/database/tables/uploads";
import type { ServiceBase } from "../ports";
import type { RecordStore } from "../records/RecordStore";
import type { SyncService } from "../sync/createSyncService";
import { attemptUpload } from "./attemptUpload";
import { createLocalFiles } from "./createLocalFiles";
import { fileOf, lackingOnServer, type NewUpload } from "./lackingOnServer";
import { pathOf } from "./paths";
import type { MediaPorts } from "./ports";
import { confirmArrivals, dropUnwanted, rejectStranded } from "./settleRows";
import { UploadStore } from "./UploadStore";
import { keptFiles, readUploadEntries, saveOutcome, type UploadEntry } from "./uploadEntries";
import { UploadScheduler, type Attempt } from "./UploadScheduler";

/** Reading every photo's record would hold up the first screen. */
const startUpReviewDelayMs = 10_000;

export function createUploadQueue(deps: ServiceBase & { media: MediaPorts; records: RecordStore; sync: SyncService }) {
  const { clock, database, identity, media, records, sync, reportError } = deps;
  const store = new UploadStore();
  const localFiles = createLocalFiles(deps);
  const scheduler = new UploadScheduler({ ...deps, ready: () => store.ready(), attempt, onIdle: sync.wake });
  const now = () => toInstant(clock.now());
  const chores = new Set<Promise<unknown>>();
  let cancelReview: (() => void) | undefined;

  function inBackground(work: Promise<unknown>) {
    const chore = work.catch(reportError).finally(() => chores.delete(chore));
    chores.add(chore);
  }

  async function attempt(row: UploadRow, signal: AbortSignal): Promise<Attempt> {
    store.begin(row.id);
    const onProgress = (fraction: number) => store.showProgress(row.id, fraction);
    const outcome = await attemptUpload(deps, row, { signal, onProgress });
    const { isTurnedAway, ...changes } = outcome ?? {};
    try {
      if (!outcome) return { outcome: "offline" };
      await database.read((db) => saveOutcome(db, { ...row, ...changes }));
      return changes.attempts ? { outcome: "failed", attempts: changes.attempts, isTurnedAway } : { outcome: "sent" };
    } finally {
      store.end(row.id, outcome && changes);
    }
  }

  function show(tx: Transaction, open: UploadEntry[]) {
    tx.afterCommit(() => {
      store.replace(open);
      scheduler.abortUnless((id) => store.has(id));
      scheduler.advance();
    });
  }

  async function review(tx: Transaction) {
    await dropUnwanted(tx.db, await readUploadEntries(tx.db, "all"), identity.companyId);
    show(tx, await readUploadEntries(tx.db, "open"));
  }

  /** The first screen waits for this. */
  async function reviewIfAnyIsOpen() {
    if ((await database.read((db) => readUploadEntries(db, "open"))).length > 0) await database.write(review);
  }

  async function insert({ db }: Transaction, upload: NewUpload) {
    const row: UploadRow = { ...upload, state: "pending", attempts: 0, reason: null, pullsUnseen: null };
    // A new logo takes the place of any earlier one.
    if (upload.kind === "logo") await db.delete(uploadRows).where(eq(uploadRows.kind, "logo"));
    await db.insert(uploadRows).values(row).onConflictDoUpdate({ target: uploadRows.id, set: row });
    return row;
  }

  /** Queues those of the files that this phone holds. */
  async function adopt(lacking: NewUpload[]) {
    const held: NewUpload[] = [];
    for (const upload of lacking)
      if ((await media.files.uriOf(pathOf(upload))) && !store.has(upload.id)) held.push(upload);
    if (held.length === 0) return;
    await database.write(async (tx) => {
      for (const upload of held) await insert(tx, upload);
      await review(tx);
    });
  }

  async function followCompany() {
    const company = await records.find("company", identity.companyId);
    const { unsent, arriving } = store.state.getState();
    const isOnItsWay = [...unsent, ...arriving].some(({ kind }) => kind === "logo");
    if (company?.logoLost && identity.role === "owner" && !isOnItsWay) {
      await adopt([
        { kind: "logo", id: deps.newId(), jobId: null, sha256: logoHashIn(company.logoUrl), madeAt: now() },
      ]);
    }
    await localFiles.prefetchLogo();
  }

  async function reviewEverything() {
    await adopt(lackingOnServer(await database.read(keptFiles), now()));
    await database.write(review);
    await localFiles.tidy();
    await localFiles.letGo();
    await followCompany();
  }

  function follow(changed: readonly SyncedRecord[]) {
    const withFile = changed.filter(({ entity }) => jobFileKinds.some(({ name }) => name === entity));
    inBackground(adopt(lackingOnServer(withFile.filter(({ deletedAt }) => !deletedAt).map(fileOf), now())));
    const mayFreeFiles = ({ entity, deletedAt }: SyncedRecord) =>
      entity === "company" || (deletedAt && (entity === "job" || entity === "photo"));
    if (changed.some(mayFreeFiles)) inBackground(database.write(review).then(localFiles.tidy));
    if (changed.some(({ entity }) => entity === "company")) inBackground(followCompany());
  }

  const unsubscribe = records.subscribe(follow);
  inBackground(reviewIfAnyIsOpen());
  sync.onReply(async (tx) => {
    const open = await readUploadEntries(tx.db, "open");
    if (open.length === 0) return;
    await rejectStranded(deps, tx, open);
    const wanted = await dropUnwanted(tx.db, open, identity.companyId);
    await confirmArrivals(tx.db, wanted, identity.companyId);
    show(tx, wanted.some(({ row }) => row.state === "done") ? await readUploadEntries(tx.db, "open") : wanted);
    tx.afterCommit(() => scheduler.resume());
  });
  sync.onServerRestored(({ db }) =>
    db.update(uploadRows).set({ state: "pending", pullsUnseen: null }).where(eq(uploadRows.state, "done")),
  );
  sync.onDiscarded(async (tx) => tx.afterCommit(() => inBackground(localFiles.tidy())));

  async function choresDone() {
    while (chores.size > 0) await Promise.all(chores);
  }

  return {
    state: store.state,
    keep: localFiles.keep,
    markOpened: localFiles.markOpened,
    fetchAndKeep: localFiles.fetchAndKeep,
    fetchLogo: localFiles.fetchLogo,

    /** Resolves once `state` holds what was queued before. It does not wait for the network. */
    async start() {
      await choresDone();
      cancelReview = clock.schedule(startUpReviewDelayMs, () => inBackground(reviewEverything()));
      scheduler.start();
    },

    async stop() {
      unsubscribe();
      cancelReview?.();
      await Promise.all([scheduler.stop(), localFiles.close()]);
      await choresDone();
    },

    /** Call it inside `keep`'s transaction. */
    async enqueue(tx: Transaction, upload: NewUpload) {
      const row = await insert(tx, upload);
      if (upload.kind === "photo") tx.afterCommit(() => store.addWaiting(row));
      else await review(tx);
    },

    wake: () => scheduler.resume(),

    /** Ends the backoff of one file, or of all. */
    retry: (id?: string) => scheduler.retry(id),

    /** Gives up a report or a logo. A photo is given up by deleting it. */
    async discard(id: string) {
      await database.write(async (tx) => {
        await tx.db.delete(uploadRows).where(eq(uploadRows.id, id));
        await review(tx);
      });
      await localFiles.tidy();
    },

    /** Tries every file now, and resolves when nothing more can be sent. Sync first: bytes wait for their records. */
    async runToEnd() {
      await choresDone();
      await scheduler.runToEnd(reviewEverything);
    },
  };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;

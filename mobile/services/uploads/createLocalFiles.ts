// Every file reaches the phone's folder through here, and leaves it when nothing refers to it any more.
import { dayMs } from "@restoration/core/drying/calendar";
import { AppError } from "@restoration/core/protocol/errors";
import { getLogoEndpoint } from "@restoration/core/protocol/media";
import { toInstant } from "@restoration/core/records/fields";
import { eq } from "drizzle-orm";
import pLimit from "p-limit";
import type { LocalDatabase, Transaction } from "@/database/LocalDatabase";
import { explainFullDisk } from "@/database/storageFailure";
import { uploadRows } from "@/database/tables/uploads";
import type { ServiceBase } from "../ports";
import { savedProgress } from "../records/syncProgress";
import { download, type RemoteFile } from "./download";
import { folders, logoPath } from "./paths";
import type { Bytes, FileStore, MediaPorts } from "./ports";
import { companyLogoHash, wantedPaths } from "./uploadEntries";

interface Dependencies extends Pick<ServiceBase, "api" | "clock" | "database" | "identity" | "reportError"> {
  media: MediaPorts;
}

export const keepFinishedPhotosDays = 90;

async function removeStrays(database: LocalDatabase, files: FileStore, companyId: string) {
  const wanted = await database.read((db) => wantedPaths(db, companyId));
  for (const folder of folders) {
    for (const path of await files.list(folder)) if (!wanted.has(path)) await files.remove(path);
  }
}

/** For a removed member's phone, once its synced records are dropped: only the files still to be sent stay. */
export async function dropSyncedFiles(database: LocalDatabase, files: FileStore, companyId: string) {
  await database.write(({ db }) => db.delete(uploadRows).where(eq(uploadRows.state, "done")));
  await removeStrays(database, files, companyId);
}

export function createLocalFiles(dependencies: Dependencies) {
  const { database, identity, media, reportError } = dependencies;
  // Tidying between a file's write and its row's commit would take the file for a stray.
  const alone = pLimit(1);
  const closing = new AbortController();
  const opened = new Set<string>();
  let latestTidy = Promise.resolve();
  let isTidyWaiting = false;
  let tidies = 0;

  async function tidyInTurn() {
    isTidyWaiting = false;
    tidies++;
    if (!closing.signal.aborted) await removeStrays(database, media.files, identity.companyId);
  }

  /** Calls made while one is still waiting its turn share it. */
  function tidy() {
    if (!isTidyWaiting) {
      isTidyWaiting = true;
      latestTidy = alone(tidyInTurn).catch(reportError);
    }
    return latestTidy;
  }

  /** Drops the full-size photos of long-finished jobs. It goes by the server's time, as the phone's may be years out. */
  async function letGoInTurn() {
    const progress = await database.read(savedProgress.read);
    if (!progress?.pullComplete || progress.recovering || closing.signal.aborted) return;
    const before = toInstant(progress.clock.serverTime - keepFinishedPhotosDays * dayMs);
    const wanted = await database.read((db) => wantedPaths(db, identity.companyId, before));
    for (const path of await media.files.list("photos")) {
      if (!wanted.has(path) && !opened.has(path)) await media.files.remove(path);
    }
  }

  /** The files first, then whatever refers to them: a failure at any point leaves no record without its file. */
  async function keep(files: Record<string, Bytes>, commit?: (tx: Transaction) => Promise<unknown>) {
    try {
      await alone(async () => {
        for (const [path, bytes] of Object.entries(files)) await media.files.write(path, bytes);
        if (commit) await database.write(commit);
      });
    } catch (error) {
      await tidy();
      throw explainFullDisk(error);
    }
  }

  async function fetchAndKeep(path: string, remote: RemoteFile, commit?: (tx: Transaction) => Promise<unknown>) {
    const tidiesBefore = tidies;
    await keep({ [path]: await download(dependencies, remote, closing) }, commit);
    // Its record may have been deleted while it was on the way.
    if (tidies !== tidiesBefore) await tidy();
  }

  async function fetchLogo(sha256: string) {
    const path = logoPath(sha256);
    if (!(await media.files.uriOf(path))) await fetchAndKeep(path, { endpoint: getLogoEndpoint, sha256 });
  }

  return {
    keep,
    tidy,
    letGo: () => alone(letGoInTurn).catch(reportError),
    /** A photo that is being looked at or printed is not let go until the app has closed. */
    markOpened: (path: string) => void opened.add(path),
    fetchAndKeep,
    fetchLogo,

    /** Fetched ahead of need, so that a report made with no connection has it. If that fails, the report asks again. */
    async prefetchLogo() {
      const sha256 = await database.read((db) => companyLogoHash(db, identity.companyId));
      try {
        if (sha256) await fetchLogo(sha256);
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
      }
    },

    close() {
      closing.abort();
      return alone(() => Promise.resolve());
    },
  };
}

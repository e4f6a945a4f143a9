// Every file reaches the phone's folder through here, and leaves it when nothing refers to it any more.
import type { Transaction } from "@/database/LocalDatabase";
import type { ServiceBase } from "../ports";
import { download, type RemoteFile } from "./download";
import { folders } from "./paths";
import type { Bytes, MediaPorts } from "./ports";
import { explainFullDisk } from "./storageFailure";
import { takeTurns } from "./takeTurns";

interface Dependencies extends Pick<ServiceBase, "api" | "clock" | "database" | "reportError"> {
  media: MediaPorts;
  /** Nothing while that cannot be known. */
  wantedPaths(): Promise<ReadonlySet<string> | undefined>;
}

export function createFileKeeper(dependencies: Dependencies) {
  const { database, media, wantedPaths, reportError } = dependencies;
  // Tidying between a file's write and its row's commit would take the file for a stray.
  const alone = takeTurns(1);
  const closing = new AbortController();
  let nextTidy: Promise<void> | undefined;
  let tidies = 0;

  async function removeStrays() {
    nextTidy = undefined;
    tidies++;
    const wanted = closing.signal.aborted ? undefined : await wantedPaths();
    if (!wanted) return;
    for (const folder of folders) {
      for (const path of await media.files.list(folder)) if (!wanted.has(path)) await media.files.remove(path);
    }
  }

  const tidy = () => (nextTidy ??= alone(removeStrays).catch(reportError));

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

  return {
    keep,
    tidy,

    async fetchAndKeep(path: string, remote: RemoteFile, commit?: (tx: Transaction) => Promise<unknown>) {
      const tidiesBefore = tidies;
      await keep({ [path]: await download(dependencies, remote, closing) }, commit);
      // Its record may have been deleted while it was on the way.
      if (tidies !== tidiesBefore) await tidy();
    },

    close() {
      closing.abort();
      return alone(() => Promise.resolve());
    },
  };
}

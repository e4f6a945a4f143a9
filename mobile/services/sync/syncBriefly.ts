import type { Clock } from "../ports";
import type { SyncService } from "./createSyncService";

/** On a poor signal, a report or an export waits no longer than this for colleagues' work. */
export const briefSyncMs = 5_000;

/** `run` is the same sync, to its end. A failure is shown by the sync icon, and here only means false. */
export async function syncBriefly({ sync, clock }: { sync: SyncService; clock: Clock }, jobId?: string) {
  const run = Promise.allSettled([sync.catchUp(jobId)]).then(([{ status }]) => status === "fulfilled");
  const isSynced = await new Promise<boolean>((resolve) => {
    const cancel = clock.schedule(briefSyncMs, () => resolve(false));
    void run.then(resolve).then(cancel);
  });
  return { isSynced, run };
}

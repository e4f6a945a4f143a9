// The queue as it stands, in memory: what the scheduler picks from and what screens watch.
import { createStore } from "zustand/vanilla";
import type { UploadRow } from "@/database/tables/uploads";
import type { UploadEntry } from "./uploadEntries";

export type Upload = Omit<UploadRow, "state"> & { state: UploadRow["state"] | "uploading" };

interface UploadState {
  /** Pending, uploading or failed; oldest first. */
  unsent: Upload[];
  /** Done, and not yet shown by a pull. */
  arriving: Upload[];
  /** From 0 to 1, by id. Apart from the lists, so that it redraws one cell and not a screen. */
  progress: Record<string, number | undefined>;
}

export class UploadStore {
  readonly state = createStore<UploadState>(() => ({ unsent: [], arriving: [], progress: {} }));
  private entries = new Map<string, { row: UploadRow; isReady: boolean }>();
  private readonly uploading = new Set<string>();

  has(id: string) {
    return this.entries.has(id);
  }

  /** Bytes wait for their record, and for their job's: the server would not know where to put them. */
  *ready() {
    for (const { row, isReady } of this.entries.values()) if (isReady && row.state !== "done") yield row;
  }

  replace(open: readonly UploadEntry[]) {
    if (open.length + this.entries.size === 0) return;
    // The files of a job deleted here stay in the table, in case the deletion is refused.
    const shown = open.filter(({ isJobDeletionUnsent }) => !isJobDeletionUnsent);
    this.entries = new Map(
      shown.map(({ row, isUnsynced, deleted }) => {
        const isReady = !isUnsynced && (row.kind !== "photo" || deleted === false);
        return [row.id, { row, isReady }];
      }),
    );
    this.publish();
  }

  addWaiting(row: UploadRow) {
    this.entries.set(row.id, { row, isReady: false });
    this.publish();
  }

  begin(id: string) {
    this.uploading.add(id);
    this.publish();
  }

  showProgress(id: string, fraction: number) {
    this.state.setState(({ progress }) => ({ progress: { ...progress, [id]: fraction } }));
  }

  end(id: string, changes: Partial<UploadRow> | undefined) {
    const entry = this.entries.get(id);
    if (entry) entry.row = { ...entry.row, ...changes };
    this.uploading.delete(id);
    this.publish();
  }

  private publish() {
    const uploads = [...this.entries.values()].map(({ row }): Upload =>
      this.uploading.has(row.id) ? { ...row, state: "uploading" } : row,
    );
    this.state.setState(({ progress }) => ({
      unsent: uploads.filter(({ state }) => state !== "done"),
      arriving: uploads.filter(({ state }) => state === "done"),
      progress: Object.fromEntries([...this.uploading].map((id) => [id, progress[id]])),
    }));
  }
}

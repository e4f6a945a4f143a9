// What screens and other services can watch of sync.
import type { ErrorCode } from "@restoration/core/protocol/errors";
import { schemaVersion } from "@restoration/core/sync/schemaVersions";
import type { SyncProgress } from "../records/syncProgress";
import { noneQueued, type QueueCounts } from "./queueCounts";

export interface SyncState extends QueueCounts {
  byJob: Record<string, QueueCounts | undefined>;
  /** Whether the phone holds all of the company's records, as of its last sync. */
  pullComplete: boolean;
  /** From 0 to 1, while the pull is incomplete. */
  pullProgress: number;
  recovering: boolean;
  /** The server is of a later version than this app. */
  isOutdated: boolean;
  isRunning: boolean;
  /** Why the last run failed. Null after one that did not. */
  failure: { code: ErrorCode; message: string } | null;
  /** By the phone's clock. */
  lastSuccessAt: number | null;
  /** The server's clock less the phone's. */
  serverOffsetMs: number;
}

export const stateOfProgress = (progress: SyncProgress | undefined) => ({
  pullComplete: progress !== undefined && progress.pullComplete && !progress.recovering,
  recovering: progress?.recovering ?? false,
  isOutdated: (progress?.serverVersion ?? 0) > schemaVersion,
  lastSuccessAt: progress?.lastSuccessAt ?? null,
  serverOffsetMs: progress?.clock.offsetMs ?? 0,
});

export const initialSyncState: SyncState = {
  ...noneQueued,
  ...stateOfProgress(undefined),
  byJob: {},
  pullProgress: 0,
  isRunning: false,
  failure: null,
};

// What screens and other services can watch of sync.
import type { ErrorCode } from "@restoration/core/protocol/errors";
import { schemaVersion } from "@restoration/core/sync/schemaVersions";
import type { SyncProgress } from "../records/syncProgress";
import { noneQueued, type QueueCounts } from "./queueCounts";

export interface SyncState extends QueueCounts {
  byJob: Record<string, QueueCounts | undefined>;
  /** Whether the phone holds all of the company's records, as of its last sync. */
  pullComplete: boolean;
  /** While the pull is incomplete: the jobs that have come whole. Null unless it also has the company's latest changes. */
  wholeJobIds: readonly string[] | null;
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
  wholeJobIds: progress?.backlog?.wholeJobIds ?? null,
  recovering: progress?.recovering ?? false,
  isOutdated: (progress?.serverVersion ?? 0) > schemaVersion,
  lastSuccessAt: progress?.lastSuccessAt ?? null,
  serverOffsetMs: progress?.clock.offsetMs ?? 0,
});

/** Whether the phone holds all of the job, as of its last sync. */
export const isJobWhole = ({ pullComplete, wholeJobIds, byJob }: SyncState, jobId: string) =>
  pullComplete || Boolean(wholeJobIds?.includes(jobId) || byJob[jobId]?.pendingJobs);

export const initialSyncState: SyncState = {
  ...noneQueued,
  ...stateOfProgress(undefined),
  byJob: {},
  pullProgress: 0,
  isRunning: false,
  failure: null,
};

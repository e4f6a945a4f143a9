// Gives a job's PDF as the job stands, making a new version where need be, and hands versions over.
import { AppError, messageFor, type ErrorCode } from "@restoration/core/protocol/errors";
import type { Job } from "@restoration/core/records/job";
import { reportFileName } from "@restoration/core/report/fileName";
import { createStore } from "zustand/vanilla";
import { explainFullDisk } from "@/database/storageFailure";
import { toBase64 } from "../photos/dataUri";
import { readStanding, type Staleness, type Standing } from "./freshness";
import type { ReportProgress } from "./gatherPictures";
import { makeReport, type AcceptMissing, type ReportDependencies } from "./makeReport";
import type { Sharing } from "./ports";
import { syncBriefly } from "../sync/syncBriefly";
import type { ReportFile } from "./versions";

const curedBySync: (ErrorCode | undefined)[] = ["offline", "entitlement_stale", "sync_incomplete", "unlock_required"];

interface ReportState {
  making: (ReportProgress & { jobId: string }) | null;
  /** The last attempt, for a user who left the job while it ran. */
  failed: { jobId: string; message: string; code: ErrorCode | undefined } | null;
}

export interface Questions {
  acceptMissing: AcceptMissing;
  /** The newest report is out of date, or may be, and `obstacle` forbids another. False calls it off. */
  acceptOutdated(staleness: Staleness, obstacle: AppError): Promise<boolean>;
}

export function createReportService(dependencies: ReportDependencies) {
  const { sync, reportFiles, printing } = dependencies;
  const state = createStore<ReportState>(() => ({ making: null, failed: null }));
  const dismissFailure = () => state.setState({ failed: null });
  sync.onReply(async (tx) => {
    if (curedBySync.includes(state.getState().failed?.code)) tx.afterCommit(dismissFailure);
  });

  async function remembering<Result>(jobId: string, work: () => Promise<Result>) {
    dismissFailure();
    try {
      return await work();
    } catch (failure) {
      const error = explainFullDisk(failure);
      const code = error instanceof AppError ? error.code : undefined;
      state.setState({ failed: { jobId, code, message: messageFor(error) } });
      throw error;
    }
  }

  async function syncAndRead(jobId: string, hasFallback: boolean) {
    const { isSynced, run } = await syncBriefly(dependencies, jobId);
    const standing = await readStanding(dependencies, jobId);
    const mustWait = !isSynced && curedBySync.includes(standing.obstacle?.code);
    if (!mustWait || (hasFallback && standing.versions.length > 0)) return { ...standing, isSynced };
    return { isSynced: await run, ...(await readStanding(dependencies, jobId)) };
  }

  /** One report at a time, because each holds all its photos in memory. */
  const inTurn = <Result>(jobId: string, work: (tell: (progress: ReportProgress) => void) => Promise<Result>) =>
    remembering(jobId, async () => {
      if (state.getState().making) throw new AppError("conflict", "Another report is being made. Try again after it");
      const tell = (progress: ReportProgress) => state.setState({ making: { jobId, ...progress } });
      tell({ step: "checking" });
      return work(tell).finally(() => state.setState({ making: null }));
    });

  /** The newest version, if it says what a new one would and its PDF can be had. */
  async function reusable({ versions: [latest], freshness, isSynced }: Standing & { isSynced: boolean }) {
    if (!latest || freshness === "changed" || freshness === "unknown") return undefined;
    if (!isSynced && !(await reportFiles.has(latest))) return undefined;
    try {
      await reportFiles.open(latest);
      return latest;
    } catch (error) {
      if (error instanceof AppError) return undefined;
      throw error;
    }
  }

  return {
    state,
    dismissFailure,

    /** Of the job's newest report, by what this phone has. */
    freshness: async (jobId: string) => (await readStanding(dependencies, jobId)).freshness,

    /** Gives a new version, or why there is none although nothing failed. */
    generate: (jobId: string, acceptMissing: AcceptMissing) =>
      inTurn(jobId, async (tell) => {
        const standing = await syncAndRead(jobId, false);
        if (standing.obstacle) throw standing.obstacle;
        return makeReport(dependencies, { ...standing, acceptMissing, tell });
      }),

    /** Like `generate`, but gives the newest version where that will do, or where no other may be made. */
    current: (jobId: string, { acceptMissing, acceptOutdated }: Questions) =>
      inTurn(jobId, async (tell) => {
        const standing = await syncAndRead(jobId, true);
        const { obstacle, freshness, versions } = standing;
        if (obstacle) {
          if (!versions[0]) throw obstacle;
          return freshness === "current" || (await acceptOutdated(freshness, obstacle)) ? versions[0] : "calledOff";
        }
        const standIn = await reusable(standing);
        if (standIn && freshness === "current") return standIn;
        return makeReport(dependencies, { ...standing, acceptMissing, tell, standIn });
      }),

    /** Resolves to false if the user calls it off. */
    handOver: (way: keyof Sharing, job: Job, report: ReportFile) =>
      remembering(job.id, async () => {
        const { bytes } = await reportFiles.open(report);
        return printing.sharing[way]({ fileName: reportFileName(job, report.generatedAt), bytes });
      }),

    /** For the preview, whose WebView takes only text. */
    readBase64: async (report: ReportFile) => toBase64((await reportFiles.open(report)).bytes),
  };
}

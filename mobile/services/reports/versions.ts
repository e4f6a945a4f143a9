// A job's reports, whether the server has them yet or not.
import type { Edition } from "@restoration/core/records/edition";
import { byTime, type JobLog } from "@restoration/core/records/jobLog";
import type { Report } from "@restoration/core/records/report";
import { versionCode } from "@restoration/core/report/versionChanges";
import type { Upload } from "../uploads/UploadStore";

export type ReportFile = Pick<Report, "id" | "jobId" | "generatedAt"> & { sha256: string | null };

export interface ReportVersion extends ReportFile {
  /** As printed. A report with no edition has the server's, once it is uploaded. */
  number: number | null;
  /** Missing for one that version 1.0.0 of the app made. */
  edition: Edition | undefined;
  isUploaded: boolean;
}

export const versionName = ({ number }: ReportVersion) => (number === null ? "New version" : `Version ${number}`);

/** As its pages name it. */
export const printedName = (version: ReportVersion) =>
  version.edition ? `${versionName(version)} (${versionCode(version.id)})` : versionName(version);

export const reportsQueued = ({ unsent, arriving }: Record<"unsent" | "arriving", Upload[]>, jobId: string) =>
  [...unsent, ...arriving].filter((upload) => upload.kind === "report" && upload.jobId === jobId);

const editionsOf = ({ activities }: JobLog) => activities.flatMap(({ edition }) => edition ?? []);

/** Newest first. */
export function listVersions(log: JobLog, queued: readonly Upload[]): ReportVersion[] {
  const stored = new Map(log.reports.map(({ id, version }) => [id, version]));
  const editions = new Map(editionsOf(log).map((edition) => [edition.reportId, edition]));
  const madeHere = queued.filter(({ id }) => !stored.has(id)).map((each) => ({ ...each, generatedAt: each.madeAt }));
  return [...log.reports, ...madeHere]
    .map(({ id, generatedAt, sha256 }) => {
      const edition = editions.get(id);
      const number = edition?.number ?? stored.get(id) ?? null;
      return { id, jobId: log.job.id, generatedAt, sha256, number, edition, isUploaded: stored.has(id) };
    })
    .sort(byTime("generatedAt"))
    .reverse();
}

/** Counts those that a colleague has yet to upload, and both of two that share a number, as the server will. */
export function nextNumber(log: JobLog, versions: readonly ReportVersion[]) {
  const editions = editionsOf(log);
  const ids = new Set([...versions.map(({ id }) => id), ...editions.map(({ reportId }) => reportId)]);
  return Math.max(ids.size, ...[...versions, ...editions].map(({ number }) => number ?? 0)) + 1;
}

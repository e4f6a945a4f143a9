// A job's reports, whether the server has them yet or not.
import { byTime, type JobLog } from "@restoration/core/records/jobLog";
import type { Report } from "@restoration/core/records/report";

export type ReportFile = Pick<Report, "id" | "jobId" | "generatedAt"> & { sha256: string | null };

export interface ReportVersion extends ReportFile {
  /** The server numbers a version when it is uploaded. */
  number: number | null;
}

export const versionName = ({ number }: ReportVersion) => (number === null ? "New version" : `Version ${number}`);

/** Newest first. */
export function listVersions(stored: readonly Report[], madeHere: readonly ReportFile[]): ReportVersion[] {
  const numbers = new Map(stored.map(({ id, version }) => [id, version]));
  return [...stored, ...madeHere.filter(({ id }) => !numbers.has(id))]
    .map(({ id, jobId, generatedAt, sha256 }) => ({ id, jobId, generatedAt, sha256, number: numbers.get(id) ?? null }))
    .sort(byTime("generatedAt"))
    .reverse();
}

export function changedSince({ generatedAt }: ReportFile, log: JobLog) {
  const activities = log.activities.filter(({ kind }) => kind !== "report" && kind !== "unlock");
  return [
    [log.job],
    log.chambers,
    log.points,
    log.readings,
    log.airReadings,
    log.equipment,
    log.photos,
    activities,
  ].some((records) => records.some(({ updatedAt }) => updatedAt > generatedAt));
}

// Gives an uploaded PDF its record. The company's lock is held, so no two reports can take the same version.
import { randomUUID } from "node:crypto";
import { groupBy } from "@restoration/core/drying/groupBy";
import { AppError } from "@restoration/core/protocol/errors";
import type { Report } from "@restoration/core/records/report";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { and, eq } from "drizzle-orm";
import { fileKey } from "../media/storageKeys";
import type { CompanyCommit } from "../sync/companyCommit";
import { listRecords } from "../sync/readRecords";
import { inCompany, records } from "../sync/tables";

type UploadedReport = Pick<Report, "jobId" | "sha256" | "generatedAt"> & { id: string | undefined };

const nextVersion = (earlier: readonly Report[]) => Math.max(0, ...earlier.map(({ version }) => version)) + 1;

/** A report that a restore lost takes a new version, if one uploaded since has taken its own. */
export async function withFreeVersions({ tx, companyId }: CompanyCommit, recovered: readonly Row[]) {
  const reports = recovered.filter((row) => row.entity === "report");
  const renumbered = new Map<string, Row>();
  for (const [jobId, ofJob] of groupBy(reports, (report) => report.jobId)) {
    const held = await listRecords(tx, companyId, "report", jobId);
    for (const lost of ofJob.filter(({ id }) => !held.some((each) => each.id === id))) {
      const isTaken = held.some(({ version }) => version === lost.version);
      const report = isTaken ? { ...lost, version: nextVersion(held) } : lost;
      held.push(report);
      renumbered.set(report.id, report);
    }
  }
  return recovered.map((row) => renumbered.get(row.id) ?? row);
}

/** Gives the key to store the PDF under. */
export async function recordReport({ tx, companyId, write }: CompanyCommit, upload: UploadedReport, now: string) {
  const earlier = await listRecords(tx, companyId, "report", upload.jobId);
  const repeated = earlier.find(({ id, sha256 }) => sha256 === upload.sha256 && id === (upload.id ?? id));
  if (repeated) {
    const storageKey = fileKey(repeated);
    if (!repeated.storageKey) await write([{ ...repeated, storageKey }]);
    return storageKey;
  }

  const id = upload.id ?? randomUUID();
  if ((await tx.$count(records, and(inCompany(companyId), eq(records.id, id)))) > 0) {
    throw new AppError("conflict", "That id belongs to another record");
  }
  const storageKey = fileKey({ entity: "report", companyId, jobId: upload.jobId, id });
  const report: Report = {
    ...upload,
    entity: "report",
    id,
    companyId,
    storageKey,
    version: nextVersion(earlier),
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
  await write([report]);
  return storageKey;
}

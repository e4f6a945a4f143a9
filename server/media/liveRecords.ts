// Finds the record that a file belongs to. Another company's answers as a missing one does.
import { AppError } from "@restoration/core/protocol/errors";
import type { Database } from "../database/openDatabase";
import { findRecord } from "../sync/readRecords";

export async function liveJob(db: Database, companyId: string, id: string) {
  const job = await findRecord(db, companyId, "job", id);
  if (!job) throw new AppError("not_found");
  if (job.deletedAt) throw new AppError("deleted", "That job has been deleted");
  return job;
}

export async function livePhoto(db: Database, companyId: string, id: string) {
  const photo = await findRecord(db, companyId, "photo", id);
  if (!photo) throw new AppError("not_found");
  await liveJob(db, companyId, photo.jobId);
  if (photo.deletedAt) throw new AppError("deleted", "That photo has been deleted");
  return photo;
}

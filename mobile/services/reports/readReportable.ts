// Reads a job for its report, if its report may be made now.
import { AppError } from "@restoration/core/protocol/errors";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { limits } from "@restoration/core/records/limits";
import { reportPhotos } from "@restoration/core/report/photoOrder";
import type { AccessService } from "../access/createAccessService";
import type { ServiceBase } from "../ports";
import type { RecordStore } from "../records/RecordStore";
import type { SyncService } from "../sync/createSyncService";
import { isJobUnderstood } from "../sync/isJobUnderstood";

export interface ReportSources extends Pick<ServiceBase, "identity" | "clock" | "database"> {
  records: RecordStore;
  sync: SyncService;
  access: AccessService;
}

async function readNow({ identity, clock, records, sync, access }: ReportSources, jobId: string) {
  const company = await records.find("company", identity.companyId);
  const members = (await records.ofCompany()).filter((record) => record.entity === "member");
  const log = assembleJobLog(await records.ofJob(jobId));
  const { pullComplete, serverOffsetMs } = sync.state.getState();
  if (!pullComplete || !company) return new AppError("sync_incomplete");
  if (!log) return new AppError("deleted", "This job has been deleted");
  return access.reportBlocker(log.job) ?? { log, company, members, generatedAt: clock.now() + serverOffsetMs };
}

export async function readReportable(sources: ReportSources, jobId: string) {
  const first = await readNow(sources, jobId);
  // A sync may bring the rest of the records, a fresh entitlement or a colleague's unlock. If it fails, the
  // reason why it was needed tells the user more than the reason why it failed.
  if (first instanceof AppError) await sources.sync.runToEnd().catch(() => Promise.reject(first));
  const data = first instanceof AppError ? await readNow(sources, jobId) : first;
  if (data instanceof AppError) throw data;
  const isUnderstood = await sources.database.read((db) => isJobUnderstood(db, jobId, data.company.id));
  if (!isUnderstood) throw new AppError("app_outdated");

  const excess = reportPhotos(data.log).length - limits.reportPhotos;
  if (excess > 0) {
    throw new AppError("too_large", `A report holds at most ${limits.reportPhotos} photos. Leave ${excess} more out`);
  }
  return data;
}

// Reads a job for its report, with whatever stands in the way of making one now.
import { AppError } from "@restoration/core/protocol/errors";
import { assembleJobLog, type JobLog } from "@restoration/core/records/jobLog";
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

async function obstacleTo({ identity, database, access }: ReportSources, log: JobLog) {
  const blocker = access.reportBlocker(log.job);
  if (blocker) return blocker;
  if (!(await database.read((db) => isJobUnderstood(db, log.job.id, identity.companyId)))) {
    return new AppError("app_outdated");
  }
  const excess = reportPhotos(log).length - limits.reportPhotos;
  if (excess <= 0) return null;
  return new AppError("too_large", `A report holds at most ${limits.reportPhotos} photos. Leave ${excess} more out`);
}

export async function readReportable(sources: ReportSources, jobId: string) {
  const { identity, clock, records, sync } = sources;
  const company = await records.find("company", identity.companyId);
  const members = (await records.ofCompany()).filter((record) => record.entity === "member");
  const log = assembleJobLog(await records.ofJob(jobId));
  const { pullComplete, serverOffsetMs } = sync.state.getState();
  if (!company || (!log && !pullComplete)) throw new AppError("sync_incomplete");
  if (!log) throw new AppError("deleted", "This job has been deleted");
  return {
    data: { log, company, members, generatedAt: clock.now() + serverOffsetMs },
    obstacle: pullComplete ? await obstacleTo(sources, log) : new AppError("sync_incomplete"),
  };
}

export type Reportable = Awaited<ReturnType<typeof readReportable>>;

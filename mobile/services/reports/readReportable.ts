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
import { isJobWhole } from "../sync/syncState";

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
  // Before the records: a job that becomes whole after they are read would be printed in part.
  const syncState = sync.state.getState();
  const isWhole = isJobWhole(syncState, jobId);
  const company = await records.find("company", identity.companyId);
  const members = (await records.ofCompany()).filter((record) => record.entity === "member");
  const log = assembleJobLog(await records.ofJob(jobId));
  if (!company || (!log && !isWhole)) throw new AppError("sync_incomplete");
  if (!log) throw new AppError("deleted", "This job has been deleted");
  return {
    data: { log, company, members, generatedAt: clock.now() + syncState.serverOffsetMs },
    obstacle: isWhole ? await obstacleTo(sources, log) : new AppError("sync_incomplete"),
  };
}

// A report's PDF, up and down. The upload makes the report's record.
import { wasOrIsAllowed } from "@restoration/core/access/jobAccess";
import { AppError } from "@restoration/core/protocol/errors";
import { getReportEndpoint, postReportEndpoint } from "@restoration/core/protocol/media";
import { toInstant } from "@restoration/core/records/fields";
import { byTime } from "@restoration/core/records/jobLog";
import type { FastifyInstance } from "fastify";
import { readEntitlement } from "../billing/entitlement";
import { recheckCompany } from "../billing/recheck";
import type { ServerContext } from "../context";
import { addRoute } from "../http/addRoute";
import { reportKind } from "../media/fileKinds";
import { liveJob } from "../media/liveRecords";
import { receiveFile, streamBodies } from "../media/receiveFile";
import { openWholeFileOf } from "../media/reconcile";
import { sendFile } from "../media/sendFile";
import { inCompanyCommit } from "../sync/companyCommit";
import { listRecords } from "../sync/readRecords";
import { recordReport } from "./recordReport";

async function requireDownloadRight(context: ServerContext, companyId: string, jobId: string, madeAt: number) {
  const job = await liveJob(context.db, companyId, jobId);
  await recheckCompany(context, companyId);
  const entitlement = await readEntitlement(context, context.db, companyId);
  if (!wasOrIsAllowed("canDownload", job, entitlement, { madeAt, now: context.now() })) {
    throw new AppError("unlock_required");
  }
}

export async function reportFileRoutes(app: FastifyInstance) {
  const { context } = app;
  streamBodies(app);

  addRoute(app, postReportEndpoint, async ({ caller: { companyId }, params: { id: jobId }, query, request }) => {
    const now = context.now();
    // A time in the future would stay the newest for ever.
    const generatedAt = query.generatedAt ? Math.min(Date.parse(query.generatedAt), now) : now;
    await requireDownloadRight(context, companyId, jobId, generatedAt);

    return receiveFile(request, { companyId, kind: reportKind, expectedSha256: query.sha256 }, (tempFile, sha256) =>
      inCompanyCommit(context.db, companyId, async (commit) => {
        await liveJob(commit.tx, companyId, jobId);
        const upload = { id: query.id, jobId, sha256, generatedAt: toInstant(generatedAt) };
        const storageKey = await recordReport(commit, upload, toInstant(now));
        await tempFile.storeAs(storageKey);
        return { storageKey };
      }),
    );
  });

  addRoute(app, getReportEndpoint, async ({ caller: { companyId }, params: { id: jobId }, query, reply }) => {
    await requireDownloadRight(context, companyId, jobId, context.now());
    const reports = (await listRecords(context.db, companyId, "report", jobId)).sort(byTime("generatedAt"));
    const report = reports.findLast(({ id }) => id === (query.id ?? id));
    if (!report) throw new AppError("not_found", "That report has not been uploaded");
    return sendFile(reply, await openWholeFileOf(app, report), getReportEndpoint.returns);
  });
}

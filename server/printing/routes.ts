// The route that prints for the browser app. It exists only where it is switched on and a Chromium is installed.
import { jobAccess } from "@restoration/core/access/jobAccess";
import { AppError } from "@restoration/core/protocol/errors";
import { printEndpoint, printLimits } from "@restoration/core/protocol/printing";
import type { FastifyInstance } from "fastify";
import { readEntitlement } from "../billing/entitlement";
import { addRoute } from "../http/addRoute";
import { createTurns } from "../http/turns";
import { findChromium } from "../launch/chromium";
import { findRecord } from "../sync/readRecords";
import { printHtml } from "./printHtml";

export async function printingRoutes(app: FastifyInstance) {
  const { context } = app;
  const chromiumPath = context.settings.browserPrinting && findChromium();
  if (!chromiumPath) return;

  const turns = createTurns({ each: 1, all: 1, longestWaitMs: printLimits.deadlineMs / 2 });
  const closing = new AbortController();
  app.addHook("onClose", async () => {
    closing.abort();
    await turns.run("", async () => undefined);
  });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser("text/html", { parseAs: "buffer" }, async (_: unknown, body: Buffer) => body);

  addRoute(
    app,
    printEndpoint,
    async ({ caller, params, request, reply }) => {
      const job = await findRecord(context.db, caller.companyId, "job", params.id);
      if (!job) throw new AppError("not_found");
      if (job.deletedAt) throw new AppError("deleted");
      const entitlement = await readEntitlement(context, context.db, caller.companyId);
      if (!jobAccess(job, entitlement, context.now()).canDownload) throw new AppError("unlock_required");

      const html = request.body;
      if (!Buffer.isBuffer(html)) throw new AppError("invalid", "Send the report's HTML");

      const signal = AbortSignal.any([closing.signal, AbortSignal.timeout(printLimits.deadlineMs)]);
      const pdf = await turns.run(caller.companyId, () => printHtml({ html, chromiumPath, signal }));
      return reply.type(printEndpoint.returns).send(pdf);
    },
    { bodyLimit: printLimits.htmlBytes },
  );
}

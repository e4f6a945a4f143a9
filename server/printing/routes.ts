// The routes that print for the browser app. They exist only where that is switched on and a Chromium is installed.
import { jobAccess } from "@restoration/core/access/jobAccess";
import { AppError } from "@restoration/core/protocol/errors";
import { printEndpoint, printFormEndpoint, printLimits } from "@restoration/core/protocol/printing";
import { limits } from "@restoration/core/records/limits";
import { renderCustomerCopy } from "@restoration/core/report/customerCopy";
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

  const print = (companyId: string, html: Buffer) => {
    const signal = AbortSignal.any([closing.signal, AbortSignal.timeout(printLimits.deadlineMs)]);
    return turns.run(companyId, () => printHtml({ html, chromiumPath, signal }));
  };

  addRoute(
    app,
    printFormEndpoint,
    async ({ caller, body, reply }) => {
      const pdf = await print(caller.companyId, Buffer.from(renderCustomerCopy(body).html));
      return reply.type(printFormEndpoint.returns).send(pdf);
    },
    { bodyLimit: limits.syncBytes },
  );
  await app.register(reportRoute, { print });
}

/** A plugin of its own, since it takes only HTML. */
async function reportRoute(
  app: FastifyInstance,
  { print }: { print: (companyId: string, html: Buffer) => Promise<Buffer> },
) {
  const { context } = app;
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

      const pdf = await print(caller.companyId, html);
      return reply.type(printEndpoint.returns).send(pdf);
    },
    { bodyLimit: printLimits.htmlBytes },
  );
}

// The owner's export, which is always free.
import { AppError } from "@restoration/core/protocol/errors";
import { exportCompanyEndpoint } from "@restoration/core/protocol/export";
import type { FastifyInstance, FastifyReply } from "fastify";
import { addRoute } from "../http/addRoute";
import { sendStream } from "../media/sendFile";
import { findRecord } from "../sync/readRecords";
import { createZip } from "./createZip";
import { writeExport } from "./writeExport";

const mostAtOnce = 8;
/** A reader that has gone without a word must not keep its company from trying again. */
const longestStallMs = 60_000;

export async function exportRoutes(app: FastifyInstance) {
  const { context } = app;
  const running = new Map<string, FastifyReply>();
  app.addHook("preClose", async () => running.forEach(({ raw }) => raw.destroy()));

  async function sendExport(companyId: string, reply: FastifyReply, signal: AbortSignal) {
    const company = await findRecord(context.db, companyId, "company", companyId);
    if (!company) throw new AppError("not_found");
    const zip = createZip(new Date(context.now()), signal);
    // A failure cuts the connection, so that a part is never taken for the whole.
    const writing = writeExport(context, company, zip).catch((error: Error) => zip.output.destroy(error));
    await sendStream(reply, zip.output, exportCompanyEndpoint.returns);
    await writing;
  }

  addRoute(
    app,
    exportCompanyEndpoint,
    async ({ caller: { companyId }, request, reply }) => {
      if (running.has(companyId)) throw new AppError("conflict", "An export is already running. Try again after it");
      if (running.size >= mostAtOnce)
        throw new AppError("unavailable", "The server is busy exporting. Try again shortly");
      if (reply.raw.destroyed) return;
      const hangUp = new AbortController();
      reply.raw.once("close", () => hangUp.abort());
      request.raw.setTimeout(longestStallMs);
      running.set(companyId, reply);
      await sendExport(companyId, reply, hangUp.signal).finally(() => running.delete(companyId));
    },
    { staysOpen: true },
  );
}

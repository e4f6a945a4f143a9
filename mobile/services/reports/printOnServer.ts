// Sends a report's HTML, or a signed form, to the server's Chromium, for a device that cannot print.
import { AppError } from "@restoration/core/protocol/errors";
import { printEndpoint, printFormEndpoint, printLimits } from "@restoration/core/protocol/printing";
import { errorOfReply } from "@restoration/core/protocol/replies";
import type { SignedRequest } from "../ports";
import type { PrinterNeeds, PrintJob } from "./ports";

// The server's deadline starts only once the HTML has arrived.
const deadlineMs = 2 * printLimits.deadlineMs;

export async function printOnServer({ api, clock }: PrinterNeeds, { onServer, html }: PrintJob) {
  if (!onServer) throw new AppError("not_found", "The server does not print this");
  const isReport = "jobId" in onServer;
  async function post({ url, method, headers }: SignedRequest) {
    const deadline = new AbortController();
    const cancel = clock.schedule(deadlineMs, () => deadline.abort());
    try {
      const response = await fetch(url, {
        method,
        headers: { ...headers, "content-type": isReport ? "text/html" : "application/json" },
        body: isReport ? html : JSON.stringify(onServer),
        signal: deadline.signal,
      });
      if (response.headers.get("content-type") === printEndpoint.returns) {
        return { status: response.status, pdf: new Uint8Array(await response.arrayBuffer()) };
      }
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new AppError("offline", undefined, { cause });
    } finally {
      cancel();
    }
  }

  const { status, pdf, text } = isReport
    ? await api.transfer(printEndpoint, { params: { id: onServer.jobId } }, post)
    : await api.transfer(printFormEndpoint, {}, post);
  if (pdf) return pdf;
  throw errorOfReply(status, text);
}

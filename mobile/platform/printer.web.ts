// The browser has the server print for it. Where no server will, it opens its own print dialog.
import { hasCode } from "@restoration/core/protocol/errors";
import { printDialogClass } from "@restoration/core/report/paper";
import type { CreatePrinter } from "@/services/reports/ports";
import { printOnServer } from "@/services/reports/printOnServer";

const frameId = "print-dialog-frame";

async function openPrintDialog(html: string) {
  // Some browsers return from print() at once, so a frame stays until the next one is needed.
  document.getElementById(frameId)?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: frameId, srcdoc: html, inert: true });
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  await new Promise((loaded) => {
    frame.addEventListener("load", loaded);
    document.body.append(frame);
  });
  frame.contentDocument?.documentElement.classList.add(printDialogClass);
  frame.contentWindow?.print();
}

export const createPrinter: CreatePrinter = (base) => ({
  async print(job) {
    try {
      return await printOnServer(base, job);
    } catch (error) {
      if (!hasCode(error, "not_found", "offline")) throw error;
      await openPrintDialog(job.wholeReport());
      return null;
    }
  },
});

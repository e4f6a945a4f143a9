// The printing ports for a device in Node: the server prints, as it does for a browser, and handed-over files are kept.
import { printOnServer } from "@/services/reports/printOnServer";
import { joinParts } from "@/services/reports/joinParts";

/** Replace `printer.print` to watch it or to make it fail. */
export function createNodePrinting(needs) {
  const downloaded = [];
  const shared = [];
  return {
    printer: { print: (job) => printOnServer(needs, job) },
    sharing: { download: async (pdf) => downloaded.push(pdf) > 0, share: async (pdf) => shared.push(pdf) > 0 },
    joinParts,
    downloaded,
    shared,
  };
}

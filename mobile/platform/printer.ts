// The phone prints the report itself, with no network.
import { AppError } from "@restoration/core/protocol/errors";
import { printLimits } from "@restoration/core/protocol/printing";
import { pageMargins } from "@restoration/core/report/paper";
import { printToFileAsync } from "expo-print";
import pLimit from "p-limit";
import type { CreatePrinter, PrintJob } from "@/services/reports/ports";
import { takeWhole } from "./wholeFiles";

async function printToBytes({ html, paper }: PrintJob) {
  // iOS takes its margins from here and Android from the HTML. Android would also apply the phone's font size.
  const { uri } = await printToFileAsync({ html, ...paper, margins: pageMargins, textZoom: 100 });
  return takeWhole(uri, "pdf");
}

/** expo-print has no deadline of its own, and two prints at once can hang it. */
export const createPrinter: CreatePrinter = ({ clock }) => {
  const alone = pLimit(1);

  const printInTime = (job: PrintJob) =>
    new Promise<Uint8Array>((resolve, reject) => {
      const cancel = clock.schedule(printLimits.deadlineMs, () =>
        reject(new AppError("print_failed", "Making the PDF took too long. Leave some photos out, and try again")),
      );
      printToBytes(job).then(resolve, reject).finally(cancel);
    });

  return { print: (job) => alone(() => printInTime(job)) };
};

import type { PrinterNeeds, PrintingPorts } from "@/services/reports/ports";
import { createPrinter } from "./printer";
import { sharing } from "./sharing";

export const createPrintingPorts = (needs: PrinterNeeds): PrintingPorts => ({
  printer: createPrinter(needs),
  sharing,
  // pdf-lib is evaluated on first use, so that the app's start does not pay for it.
  stampFooters: async (...args) => (await import("@/services/reports/stampFooters")).stampFooters(...args),
});

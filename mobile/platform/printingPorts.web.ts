import type { CreatePrintingPorts } from "@/services/reports/ports";
import { createPrinter } from "./printer";
import { sharing } from "./sharing";

export const createPrintingPorts: CreatePrintingPorts = (needs) => ({
  printer: createPrinter(needs),
  sharing,
  // pdf-lib is downloaded on first use, so that the app's start does not wait for it.
  drawFooters: async (...args) => (await import("@/services/reports/drawFooters")).drawFooters(...args),
});

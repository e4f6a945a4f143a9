import type { CreatePrintingPorts } from "@/services/reports/ports";
import { createPrinter } from "./printer";
import { sharing } from "./sharing";

export const createPrintingPorts: CreatePrintingPorts = (needs) => ({
  printer: createPrinter(needs),
  sharing,
  // pdf-lib is downloaded on first use, so that the app's start does not wait for it.
  joinParts: async (...args) => (await import("@/services/reports/joinParts")).joinParts(...args),
});

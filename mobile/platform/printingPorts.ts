import type { CreatePrintingPorts, PrintingPorts } from "@/services/reports/ports";
import { createPrinter } from "./printer";
import { sharing } from "./sharing";

const loadJoining = () =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- So that the app's start does not evaluate pdf-lib.
  require("@/services/reports/joinParts") as Pick<PrintingPorts, "joinParts">;

export const createPrintingPorts: CreatePrintingPorts = (needs) => ({
  printer: createPrinter(needs),
  sharing,
  joinParts: (...args) => loadJoining().joinParts(...args),
});

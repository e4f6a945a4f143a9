import type { CreatePrintingPorts, PrintingPorts } from "@/services/reports/ports";
import { createPrinter } from "./printer";
import { sharing } from "./sharing";

const loadFooterDrawing = () =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- So that the app's start does not evaluate pdf-lib.
  require("@/services/reports/drawFooters") as Pick<PrintingPorts, "drawFooters">;

export const createPrintingPorts: CreatePrintingPorts = (needs) => ({
  printer: createPrinter(needs),
  sharing,
  drawFooters: (...args) => loadFooterDrawing().drawFooters(...args),
});

import type { CreatePrintingPorts, PrintingPorts } from "@/services/reports/ports";
import { createPrinter } from "./printer";
import { sharing } from "./sharing";

const loadStamping = () =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- So that the app's start does not evaluate pdf-lib.
  require("@/services/reports/stampFooters") as Pick<PrintingPorts, "stampFooters">;

export const createPrintingPorts: CreatePrintingPorts = (needs) => ({
  printer: createPrinter(needs),
  sharing,
  stampFooters: (...args) => loadStamping().stampFooters(...args),
});

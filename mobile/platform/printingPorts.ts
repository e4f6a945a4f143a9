import type { PrinterNeeds, PrintingPorts } from "@/services/reports/ports";
import { createPrinter } from "./printer";
import { sharing } from "./sharing";

export const createPrintingPorts = (needs: PrinterNeeds): PrintingPorts => ({ printer: createPrinter(needs), sharing });

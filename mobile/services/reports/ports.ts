// What making and handing over a PDF needs from the device.
import type { FormToPrint } from "@restoration/core/protocol/printing";
import type { Paper } from "@restoration/core/report/paper";
import type { ServiceBase } from "../ports";
import type { joinParts } from "./joinParts";

export interface PrintJob {
  /** How a server may print it for a browser: as a job's report, which needs its unlock; as a form; or not at all. */
  onServer: { jobId: string } | FormToPrint | null;
  /** One part of the report. */
  html: string;
  paper: Paper;
  /** For a print dialog, whose output cannot be joined. */
  wholeReport(): string;
}

interface Printer {
  /** Gives the PDF, or null where a browser had to open its own print dialog instead. */
  print(job: PrintJob): Promise<Uint8Array | null>;
}

export type PrinterNeeds = Pick<ServiceBase, "api" | "clock">;
export type CreatePrinter = (needs: PrinterNeeds) => Printer;

export interface NamedPdf {
  fileName: string;
  bytes: Uint8Array;
}

/** Each resolves to false when the user is known to have called it off. */
export interface Sharing {
  download(pdf: NamedPdf): Promise<boolean>;
  share(pdf: NamedPdf): Promise<boolean>;
}

export interface PrintingPorts {
  printer: Printer;
  sharing: Sharing;
  joinParts: typeof joinParts;
}

export type CreatePrintingPorts = (needs: PrinterNeeds) => PrintingPorts;

// What making and handing over a PDF needs from the device.
import type { Paper } from "@restoration/core/report/paper";
import type { ServiceBase } from "../ports";
import type { joinParts } from "./joinParts";

export interface PrintJob {
  jobId: string;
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

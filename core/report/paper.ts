// The sheet that a report is printed on, in points.
import type { LengthUnit } from "../records/measures";

export interface Paper {
  width: number;
  height: number;
}

export const paperFor = (unit: LengthUnit): Paper =>
  unit === "ft" ? { width: 612, height: 792 } : { width: 595, height: 842 };

export const pageMargins = { top: 42, right: 44, bottom: 64, left: 44 } as const;

/** The strip that is repeated in each page's bottom margin. `lift` is its distance from the paper's edge. */
export const footerStrip = { height: 28, lift: 24, pageNumberWidth: 72 } as const;

/** On the root element, it swaps the footer sheet for CSS page footers, since nothing can draw on a dialog's output. */
export const printDialogClass = "print-dialog";

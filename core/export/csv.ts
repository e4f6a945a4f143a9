// CSV as spreadsheets open it.
// This build brings its own Buffer, which Hermes and browsers lack.
import { stringify } from "csv-stringify/browser/esm/sync";
import { wallTimeOf } from "../drying/calendar";

export type Cell = string | number | null | undefined;

/** Without it, Excel reads the file in the computer's own code page. */
export const byteOrderMark = "\uFEFF";

/** Text is always quoted, because some spreadsheets also split on semicolons, and could start a formula after one. */
export const csvLines = (rows: Cell[][]) =>
  stringify(rows, { record_delimiter: "\r\n", quoted_string: true, escape_formulas: true });

export const csvFile = (rows: Cell[][]) => byteOrderMark + csvLines(rows);

/** "2027-01-04 16:05", which spreadsheets read as a time in any language. */
export const timeCell = (time: string, timeZone: string) => wallTimeOf(time, timeZone).replace("T", " ");

export const flagCell = (flag: boolean) => (flag ? "yes" : "no");

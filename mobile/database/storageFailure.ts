// Says that the phone is full, however the file system, SQLite or the browser put it.
import { AppError } from "@restoration/core/protocol/errors";

/** SQLite says "disk I/O error" when a browser cuts a write short, or its write-ahead index cannot grow. */
const fullDisk = /ENOSPC|no space left|out of space|enough space|disk is full|disk I\/O error|QuotaExceeded/i;

export const phoneIsFull = (cause?: unknown) =>
  new AppError("storage_full", "This phone's storage is full. Free some space and try again", { cause });

export function explainFullDisk(error: unknown) {
  if (!(error instanceof Error) || error instanceof AppError) return error;
  // A failed query's own message holds whatever was typed; its cause holds SQLite's words.
  const { name, message } = error.cause instanceof Error ? error.cause : error;
  return fullDisk.test(`${name} ${message}`) ? phoneIsFull(error) : error;
}

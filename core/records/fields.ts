// The kinds of value that records are made of.
import { z } from "zod";
import { limits } from "./limits";

export const toInstant = (time: number | string | Date) => new Date(time).toISOString();

/** PostgreSQL refuses a NUL, and half an emoji. */
const cleanText = (text: string) => text.replaceAll("\0", "").replace(/[\uD800-\uDFFF]/gu, "\uFFFD");

export const textUpTo = (characters: number) =>
  z
    .string()
    .overwrite(cleanText)
    .trim()
    .max(characters, { error: () => `Use at most ${characters.toLocaleString("en-US")} characters` });

export const nameText = textUpTo(limits.nameCharacters);
export const captionText = textUpTo(limits.captionCharacters);
export const notesText = textUpTo(limits.notesCharacters);

/** One mailbox in any script, with none of the characters that would make a mail header list several. */
export const emailAddress = nameText
  .toLowerCase()
  .regex(/^[^\s@,;:<>()"\\]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]+$/u, "Enter an e-mail address");
export const recordId = z.guid().toLowerCase();
export const sha256Hex = z.hash("sha256").toLowerCase();
export const calendarDate = z.iso.date("Enter a date");

/** Always held in UTC with milliseconds, so that instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: "Enter a date and time" })
  // Nearly every time arrives in that form already, and parsing them all is a third of the cost of reading a change.
  .overwrite((time) => (time.length === 24 && time.endsWith("Z") ? time : toInstant(time)))
  .refine((time) => time >= "1970", "Enter a date after 1970");

const knownTimeZones = new Set<string>();

function isTimeZone(timeZone: string) {
  if (knownTimeZones.has(timeZone)) return true;
  try {
    knownTimeZones.add(new Intl.DateTimeFormat("en-US", { timeZone }).resolvedOptions().timeZone);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export const timeZoneName = nameText.refine(isTimeZone, "Use an IANA time zone, such as America/Chicago");

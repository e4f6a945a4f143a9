// A report's file name, safe on every phone, computer and mail server.
import { dayOf } from "../drying/calendar";
import type { Job } from "../records/job";

/** At up to 4 bytes each, this leaves the name under the 255 bytes that file systems allow. */
const mostCharacters = 48;
// Control and direction characters, and what paths or file addresses give a meaning to.
const unsafe = /[\0-\x1f\x7f-\x9f\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#[\]{}^`]/g;

/** Typed text as part of a file's name. It may be empty. */
export function safeWords(text: string) {
  const words = text
    .replace(unsafe, " ")
    .replace(/\s+/g, " ")
    .replace(/^[\s.-]+/, "");
  return Array.from(words).slice(0, mostCharacters).join("").trim();
}

export const reportFileName = (
  { clientName, timeZone }: Pick<Job, "clientName" | "timeZone">,
  generatedAt: string,
  title = "Drying report",
) => `${safeWords(clientName) || "Job"} - ${title} ${dayOf(generatedAt, timeZone)}.pdf`;

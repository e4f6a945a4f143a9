// When two people write one free-text field unaware of each other, the text that loses goes to the job's Activity.
import type { Fields } from "@restoration/core/records/defineEntity";
import { jobIdOf, kindOf } from "@restoration/core/records/entities";
import { limits } from "@restoration/core/records/limits";
import { hasSeen, isLater, versionOf, type Row } from "@restoration/core/sync/fieldVersions";
import type { Judging } from "./judging";
import type { ReadChange } from "./readChanges";
import { entryId, serverEntry } from "./serverEntry";

interface Loser {
  field: string;
  text: unknown;
  by: string;
  userId?: string;
}

/** "Cause: ", "Caption (photo): ". The job's own notes need no introduction. */
function prefixFor(record: Row, field: string) {
  const { noun, wording } = kindOf(record.entity);
  const words = wording?.[field] ?? field;
  const label = typeof words === "string" ? words : words[0];
  if (record.id !== jobIdOf(record)) return `${label} (${noun}): `;
  return field === "notes" ? "" : `${label}: `;
}

/** Made from the text, which after a restore can lose twice: as a change sent again, and in a row handed back. */
const keptId = (recordId: string, field: string, text: string) => entryId(recordId, `${field} ${text}`);

/** The entries that may already keep what these fields say, or what they would replace. */
export function keptIdsFor(current: (Row & Fields) | undefined, given: Fields) {
  if (!current) return [];
  return (kindOf(current.entity).freeText ?? []).flatMap((field) => {
    const texts = given[field] === undefined ? [] : [given[field], current[field]];
    return texts.flatMap((text) => (typeof text === "string" && text ? keptId(current.id, field, text) : []));
  });
}

function keep(judging: Judging, winner: Row & Fields, loser: Loser) {
  const { unit, author, now } = judging;
  const { field, text, by, userId = author.userId } = loser;
  const jobId = jobIdOf(winner);
  if (!jobId || typeof text !== "string" || String(winner[field] ?? "").includes(text)) return;
  const id = keptId(winner.id, field, text);
  if (unit.find(id)) return;
  const prefix = prefixFor(winner, field);
  const entry = serverEntry(judging, {
    id,
    jobId,
    kind: "note",
    mark: "replacedNotes",
    text: prefix.length + text.length > limits.notesCharacters ? text : prefix + text,
    userId,
  });
  unit.put(entry);
  unit.noteArrival(entry.id, by, now);
}

function heldText(record: Row & Fields, field: string): Loser {
  const { by, userId = record[kindOf(record.entity).author ?? ""] as string | undefined } = versionOf(record, field);
  return { field, text: record[field], by, userId };
}

export function keepLosingText(judging: Judging, { edit, version }: ReadChange, before: Row, after: Row) {
  const { unit, position } = judging;
  const given: Fields = edit.fields;
  for (const field of kindOf(edit.entity).freeText ?? []) {
    if (given[field] === undefined) continue;
    const held = versionOf(before, field);
    const { revision } = versionOf(after, field);
    if (revision === held.revision) {
      keep(judging, after, { field, text: given[field], by: version.by });
      continue;
    }

    (unit.historyOf(after.id).notesHeld ??= []).push(revision);
    // A client that does not say which revision it saw has seen what lies behind its cursor.
    const wasRead =
      version.seenRevision === undefined
        ? held.revision === 0 || (unit.numberOf(before.id) ?? Infinity) <= position
        : hasSeen(version, held);
    if (!wasRead && held.by !== version.by) keep(judging, after, heldText(before, field));
  }
}

/** Text that a restore lost collides with any that was written on the restored server before it came back. */
export function keepRecoveredText(judging: Judging, current: Row, recovered: Row, merged: Row) {
  const history = judging.unit.historyOf(current.id);
  const { notesHeld = [], notesRecovered = 0 } = history;
  for (const field of kindOf(current.entity).freeText ?? []) {
    const held = versionOf(current, field);
    const offered = versionOf(recovered, field);
    if (offered.revision <= notesRecovered || notesHeld.includes(offered.revision)) continue;

    history.notesRecovered = Math.max(history.notesRecovered ?? 0, offered.revision);
    judging.unit.put(current, history);
    if (notesHeld.includes(held.revision) && held.revision > offered.revision) {
      keep(judging, merged, heldText(isLater(offered, held) ? current : recovered, field));
    }
  }
}

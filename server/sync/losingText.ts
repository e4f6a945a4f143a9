// When two people write one free-text field unaware of each other, the text that loses goes to the job's Activity.
import { createHash } from "node:crypto";
import type { Activity } from "@restoration/core/records/activity";
import type { Fields } from "@restoration/core/records/defineEntity";
import { jobIdOf, kindOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { limits } from "@restoration/core/records/limits";
import { hasSeen, isLater, versionOf, type Row } from "@restoration/core/sync/fieldVersions";
import type { Judging } from "./judging";
import type { ReadChange } from "./readChanges";

interface Loser {
  field: string;
  text: unknown;
  by: string;
  userId?: string;
}

/** Made from the collision, so that judging it again after a restore adds no second entry. */
function entryId(recordId: string, collision: string) {
  const hex = createHash("sha256").update(recordId).update(collision).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** "Cause: ", "Caption (photo): ". The job's own notes need no introduction. */
function prefixFor(record: Row, field: string) {
  const { noun, wording } = kindOf(record.entity);
  const words = wording?.[field] ?? field;
  const label = typeof words === "string" ? words : words[0];
  if (record.id !== jobIdOf(record)) return `${label} (${noun}): `;
  return field === "notes" ? "" : `${label}: `;
}

function keep({ unit, author, now }: Judging, winner: Row & Fields, loser: Loser, collision: string) {
  const { field, text, by, userId = author.userId } = loser;
  const jobId = jobIdOf(winner);
  if (!jobId || typeof text !== "string" || String(winner[field] ?? "").includes(text)) return;
  const prefix = prefixFor(winner, field);
  const at = toInstant(now);
  const entry: Activity = {
    entity: "activity",
    id: entryId(winner.id, prefix + collision),
    companyId: winner.companyId,
    createdAt: at,
    updatedAt: at,
    deletedAt: null,
    jobId,
    kind: "note",
    topic: null,
    heldChanges: [],
    edition: null,
    mark: "replacedNotes",
    at,
    text: prefix.length + text.length > limits.notesCharacters ? text : prefix + text,
    userId,
  };
  unit.put(entry);
  unit.noteArrival(entry.id, by, now);
}

function heldText(record: Row & Fields, field: string): Loser {
  const { by, userId = record[kindOf(record.entity).author ?? ""] as string | undefined } = versionOf(record, field);
  return { field, text: record[field], by, userId };
}

export function keepLosingText(judging: Judging, { changeId, edit, version }: ReadChange, before: Row, after: Row) {
  const { unit, position } = judging;
  const given: Fields = edit.fields;
  for (const field of kindOf(edit.entity).freeText ?? []) {
    if (given[field] === undefined) continue;
    const held = versionOf(before, field);
    const { revision } = versionOf(after, field);
    if (revision === held.revision) {
      keep(judging, after, { field, text: given[field], by: version.by }, changeId);
      continue;
    }

    (unit.historyOf(after.id).notesHeld ??= []).push(revision);
    // A client that does not say which revision it saw has seen what lies behind its cursor.
    const wasRead =
      version.seenRevision === undefined
        ? held.revision === 0 || (unit.numberOf(before.id) ?? Infinity) <= position
        : hasSeen(version, held);
    if (!wasRead && held.by !== version.by) keep(judging, after, heldText(before, field), changeId);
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
      keep(judging, merged, heldText(isLater(offered, held) ? current : recovered, field), String(offered.revision));
    }
  }
}

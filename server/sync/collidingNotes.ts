// When two people write a job's notes unaware of each other, the text that loses goes to the job's Activity.
import { createHash } from "node:crypto";
import type { Activity } from "@restoration/core/records/activity";
import { toInstant } from "@restoration/core/records/fields";
import type { Job } from "@restoration/core/records/job";
import { hasSeen, isLater, versionOf, type Row } from "@restoration/core/sync/fieldVersions";
import type { UnitOfWork } from "./UnitOfWork";
import type { Judging } from "./judging";
import type { ReadChange } from "./readChanges";

/** Made from the collision, so that judging it again after a restore adds no second entry. */
function replacedNotesId(jobId: string, collision: string) {
  const hex = createHash("sha256").update(jobId).update(collision).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

function keepLosingText(
  unit: UnitOfWork,
  job: Job,
  loser: { text: string; userId: string },
  collision: string,
  now: number,
) {
  const id = replacedNotesId(job.id, collision);
  if (job.notes.includes(loser.text)) return;
  const at = toInstant(now);
  const shared = { id, companyId: job.companyId, createdAt: at, updatedAt: at, deletedAt: null };
  const entry: Activity = {
    entity: "activity",
    ...shared,
    jobId: job.id,
    kind: "note",
    mark: "replacedNotes",
    at,
    ...loser,
  };
  unit.put(entry);
}

const heldNotes = (job: Job) => ({ text: job.notes, userId: versionOf(job, "notes").userId ?? job.createdBy });

export function keepCollidingNotes(judging: Judging, { changeId, edit, version }: ReadChange, before: Row, after: Row) {
  if (edit.entity !== "job" || before.entity !== "job" || after.entity !== "job") return;
  if (edit.fields.notes === undefined) return;
  const { unit, author, position, now } = judging;
  const held = versionOf(before, "notes");
  const standing = versionOf(after, "notes");
  const stands = standing.revision !== held.revision;
  if (!stands) return keepLosingText(unit, after, { text: edit.fields.notes, userId: author.userId }, changeId, now);

  (unit.historyOf(after.id).notesHeld ??= []).push(standing.revision);
  // A client that does not say which revision it saw has seen what lies behind its cursor.
  const wasRead =
    version.seenRevision === undefined
      ? held.revision === 0 || (unit.numberOf(before.id) ?? Infinity) <= position
      : hasSeen(version, held);
  if (!wasRead && held.by !== version.by) keepLosingText(unit, after, heldNotes(before), changeId, now);
}

/** Notes that a restore lost collide with any that were written on the restored server before they came back. */
export function keepRecoveredNotes(unit: UnitOfWork, current: Job, recovered: Job, merged: Job, now: number) {
  const held = versionOf(current, "notes");
  const offered = versionOf(recovered, "notes");
  const history = unit.historyOf(current.id);
  const { notesHeld = [], notesRecovered = 0 } = history;
  if (offered.revision <= notesRecovered || notesHeld.includes(offered.revision)) return;

  history.notesRecovered = offered.revision;
  unit.put(current, history);
  if (notesHeld.includes(held.revision) && held.revision > offered.revision) {
    keepLosingText(
      unit,
      merged,
      heldNotes(isLater(offered, held) ? current : recovered),
      String(offered.revision),
      now,
    );
  }
}

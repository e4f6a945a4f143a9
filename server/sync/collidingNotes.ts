// When two people write a job's notes unaware of each other, the text that loses goes to the job's Activity.
import { createHash } from "node:crypto";
import type { Activity } from "@restoration/core/records/activity";
import { toInstant } from "@restoration/core/records/fields";
import type { Job } from "@restoration/core/records/job";
import { hasSeen, isLater, stampOf, type Row } from "@restoration/core/sync/stamps";
import type { Draft } from "./Draft";
import type { Judging } from "./judging";
import type { ReadChange } from "./readChanges";

/** Made from the collision, so that judging it again after a restore adds no second entry. */
function replacedNotesId(jobId: string, collision: string) {
  const hex = createHash("sha256").update(jobId).update(collision).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

function keepLosingText(
  draft: Draft,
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
  draft.put(entry);
}

const heldNotes = (job: Job) => ({ text: job.notes, userId: stampOf(job, "notes").userId ?? job.createdBy });

export function keepCollidingNotes(
  judging: Judging,
  { changeId, edit, contender }: ReadChange,
  before: Row,
  after: Row,
) {
  if (edit.entity !== "job" || before.entity !== "job" || after.entity !== "job") return;
  if (edit.fields.notes === undefined) return;
  const { draft, author, position, now } = judging;
  const held = stampOf(before, "notes");
  const standing = stampOf(after, "notes");
  const stands = standing.revision !== held.revision;
  if (!stands) return keepLosingText(draft, after, { text: edit.fields.notes, userId: author.userId }, changeId, now);

  (draft.historyOf(after.id).notesHeld ??= []).push(standing.revision);
  // A client that does not say which revision it saw has seen what lies behind its cursor.
  const wasRead =
    contender.seenRevision === undefined
      ? held.revision === 0 || (draft.numberOf(before.id) ?? Infinity) <= position
      : hasSeen(contender, held);
  if (!wasRead && held.by !== contender.by) keepLosingText(draft, after, heldNotes(before), changeId, now);
}

/** Notes that a restore lost collide with any that were written on the restored server before they came back. */
export function keepRecoveredNotes(draft: Draft, current: Job, recovered: Job, merged: Job, now: number) {
  const held = stampOf(current, "notes");
  const offered = stampOf(recovered, "notes");
  const history = draft.historyOf(current.id);
  const { notesHeld = [], notesRecovered = 0 } = history;
  if (offered.revision <= notesRecovered || notesHeld.includes(offered.revision)) return;

  history.notesRecovered = offered.revision;
  draft.put(current, history);
  if (notesHeld.includes(held.revision) && held.revision > offered.revision) {
    keepLosingText(
      draft,
      merged,
      heldNotes(isLater(offered, held) ? current : recovered),
      String(offered.revision),
      now,
    );
  }
}

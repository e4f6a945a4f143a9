// The verdict on one change.
import { jobAccess, needsEditRight, wasOrIsAllowed } from "@restoration/core/access/jobAccess";
import { applyEdit, Refusal } from "@restoration/core/records/applyEdit";
import { jobIdOf, type Edit } from "@restoration/core/records/entities";
import { entityNouns } from "@restoration/core/records/entityNouns";
import { toInstant } from "@restoration/core/records/fields";
import { replaces, revisionOf, stampedAsNew, stampOf, type Contender, type Row } from "@restoration/core/sync/stamps";
import { keepCollidingNotes } from "./collidingNotes";
import type { Draft } from "./Draft";
import type { Judging } from "./judging";
import type { ReadChange } from "./readChanges";

export type Verdict = "applied" | "superseded" | Refusal;

function lockRefusal({ draft, entitlement, now, openJobs }: Judging, { edit, madeAt }: ReadChange, record: Row) {
  const job = draft.find(jobIdOf(record) ?? "");
  if (job?.entity !== "job" || openJobs.has(job.id) || !needsEditRight(edit)) return undefined;
  const { lockReason } = jobAccess(job, entitlement, now);
  if (lockReason === null) openJobs.add(job.id);
  if (lockReason === null || wasOrIsAllowed("canEdit", job, entitlement, { madeAt, now })) return undefined;
  return new Refusal("job_locked", lockReason, job.id);
}

/** A deletion always stands, whenever it was made. */
function standingPart(edit: Edit, current: Row, contender: Contender) {
  const standing = Object.entries(edit.fields).filter(([name, value]) =>
    name === "deletedAt" ? value !== null : replaces(contender, stampOf(current, name)),
  );
  return { ...edit, fields: Object.fromEntries(standing) } as Edit;
}

function restamped(current: Row, { fields }: Edit, { at, seenRevision: _seen, ...source }: Contender, now: number) {
  const revision = Math.max(now, revisionOf(current) + 1);
  const stamps = { ...current.stamps };
  for (const name of Object.keys(fields)) {
    stamps[name] = { at: Math.max(at, stampOf(current, name).at), revision, ...source };
  }
  return stamps;
}

function settle(draft: Draft, row: Row, changeId: string, outcome: "applied" | "superseded") {
  const history = draft.historyOf(row.id);
  (history[outcome] ??= []).push(changeId);
  draft.put(row, history);
  return outcome;
}

function judgeCreation(judging: Judging, change: ReadChange): Verdict {
  const { draft, author, now } = judging;
  const { changeId, edit, madeAt, contender } = change;
  if (contender.seenRevision !== undefined) {
    return new Refusal("not_found", `The ${entityNouns[edit.entity]} has not been received`, edit.id);
  }
  const record = applyEdit(edit, author, toInstant(madeAt), draft.find);
  if (record instanceof Refusal) return record;
  return lockRefusal(judging, change, record) ?? settle(draft, stampedAsNew(record, madeAt, now), changeId, "applied");
}

function judgeEdit(judging: Judging, change: ReadChange, current: Row): Verdict {
  const { draft, author, now } = judging;
  const { changeId, edit, contender } = change;
  const standing = standingPart(edit, current, contender);
  const record = applyEdit(standing, author, toInstant(contender.at), draft.find);
  if (record instanceof Refusal) {
    const isGoneAlready = record.code === "deleted" && edit.fields.deletedAt;
    return isGoneAlready ? settle(draft, current, changeId, "superseded") : record;
  }
  const locked = lockRefusal(judging, change, record);
  if (locked) return locked;

  const stands = Object.keys(standing.fields).length > 0;
  const row = stands ? { ...record, stamps: restamped(current, standing, contender, now) } : current;
  keepCollidingNotes(judging, change, current, row);
  return settle(draft, row, changeId, stands ? "applied" : "superseded");
}

export function judgeChange(judging: Judging, change: ReadChange): Verdict {
  const { changeId, edit, contender } = change;
  const current = judging.draft.find(edit.id);
  if (!current) return judgeCreation(judging, change);

  const { applied, superseded } = judging.draft.historyOf(edit.id);
  if (applied?.includes(changeId)) return "applied";
  if (superseded?.includes(changeId)) return "superseded";
  // A restore forgets change ids, so a creation can come again after a colleague's phone has handed the record back.
  const isCreation = contender.sequence !== undefined && contender.seenRevision === undefined;
  return isCreation && current.entity === edit.entity ? "applied" : judgeEdit(judging, change, current);
}

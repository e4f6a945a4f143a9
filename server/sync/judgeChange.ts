// The verdict on one change.
import { jobAccess, needsEditRight, wasOrIsAllowed } from "@restoration/core/access/jobAccess";
import { applyEdit, Refusal } from "@restoration/core/records/applyEdit";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Fields } from "@restoration/core/records/defineEntity";
import { jobIdOf, kindOf, type Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import {
  hasSeen,
  replaces,
  revisionOf,
  versionedAsNew,
  versionOf,
  type IncomingVersion,
  type Row,
} from "@restoration/core/sync/fieldVersions";
import { isWork } from "@restoration/core/sync/unseenWork";
import { deleteMovedIn, formPageRefusal, unseenWorkRefusal } from "./judgeDeletion";
import { followEdits } from "./judgeEntry";
import type { Judging, Verdict } from "./judging";
import { keepLosingText } from "./losingText";
import type { ReadChange } from "./readChanges";

function lockRefusal({ unit, entitlement, now, openJobs }: Judging, { edit, madeAt }: ReadChange, record: Row) {
  const job = unit.find(jobIdOf(record) ?? "");
  if (job?.entity !== "job" || openJobs.has(job.id) || !needsEditRight(edit)) return undefined;
  const { lockReason } = jobAccess(job, entitlement, now);
  if (lockReason === null) openJobs.add(job.id);
  if (lockReason === null || wasOrIsAllowed("canEdit", job, entitlement, { madeAt, now })) return undefined;
  return new Refusal("job_locked", lockReason, job.id);
}

/** Clocks do not decide a deletion. */
function standingPart(edit: Edit, current: Row, version: IncomingVersion) {
  const toldTwice = kindOf(edit.entity).toldTwice?.(current, edit.fields) ?? [];
  const standing = Object.entries(edit.fields).filter(([name, value]) => {
    if (name === "deletedAt") return value !== null;
    const [held, heldVersion] = [(current as Fields)[name], versionOf(current, name)];
    const isUnaware = heldVersion.by !== version.by && !hasSeen(version, heldVersion);
    const areTimes = toldTwice.includes(name) && typeof value === "string" && typeof held === "string";
    return isUnaware && areTimes ? value < held : replaces(version, heldVersion);
  });
  return { ...edit, fields: Object.fromEntries(standing) } as Edit;
}

function newVersions(
  current: Row,
  { fields }: Edit,
  { at, seenRevision: _seen, ...source }: IncomingVersion,
  now: number,
) {
  const revision = Math.max(now, revisionOf(current) + 1);
  const stamps = { ...current.stamps };
  for (const name of Object.keys(fields)) {
    stamps[name] = { at: Math.max(at, versionOf(current, name).at), revision, ...source };
  }
  return stamps;
}

function settle(
  { unit, now }: Judging,
  row: Row,
  { changeId, version }: ReadChange,
  outcome: "applied" | "superseded",
) {
  const history = unit.historyOf(row.id);
  (history[outcome] ??= []).push(changeId);
  unit.put(row, history);
  if (outcome === "applied" && isWork(row)) unit.noteArrival(row.id, version.by, now);
  return outcome;
}

function judgeCreation(judging: Judging, given: ReadChange): Verdict {
  const change = followEdits(judging, given);
  if (change instanceof Refusal || change === "superseded") return change;
  const { unit, author, now } = judging;
  const { edit, madeAt, version } = change;
  if (version.seenRevision !== undefined) {
    return new Refusal("not_found", `The ${kindOf(edit.entity).noun} has not been received`, edit.id);
  }
  const record = applyEdit(edit, author, toInstant(madeAt), unit.find);
  if (record instanceof Refusal) return record;
  return (
    lockRefusal(judging, change, record) ?? settle(judging, versionedAsNew(record, madeAt, now), change, "applied")
  );
}

function judgeEdit(judging: Judging, change: ReadChange, current: Row): Verdict {
  const { unit, author, now } = judging;
  const { changeId, edit, version } = change;
  const standing = standingPart(edit, current, version);
  const record = applyEdit(standing, author, toInstant(version.at), unit.find);
  if (record instanceof Refusal) {
    const isGoneAlready = record.code === "deleted" && edit.fields.deletedAt;
    return isGoneAlready ? settle(judging, current, change, "superseded") : record;
  }
  const refused =
    lockRefusal(judging, change, record) ??
    (record.deletedAt && (formPageRefusal(judging, current) ?? unseenWorkRefusal(judging, change, current)));
  if (refused) return refused;

  const stands = !isEmpty(standing.fields);
  const row = stands ? { ...record, stamps: newVersions(current, standing, version, now) } : current;
  keepLosingText(judging, change, current, row);
  const history = unit.historyOf(row.id);
  if (row.deletedAt) {
    history.isDeletedHere = true;
    deleteMovedIn(unit, row);
  }
  if (stands && !isEmpty(changedFields<object>(row, edit.fields))) (history.partlySuperseded ??= []).push(changeId);
  return settle(judging, row, change, stands ? "applied" : "superseded");
}

export function judgeChange(judging: Judging, change: ReadChange): Verdict {
  const { changeId, edit, version } = change;
  const current = judging.unit.find(edit.id);
  if (!current) return judgeCreation(judging, change);

  const { applied, superseded } = judging.unit.historyOf(edit.id);
  if (applied?.includes(changeId)) return "applied";
  if (superseded?.includes(changeId)) return "superseded";
  // A restore forgets change ids, so a creation can come again after a colleague's phone has handed the record back.
  const isCreation = version.sequence !== undefined && version.seenRevision === undefined;
  return isCreation && current.entity === edit.entity ? "applied" : judgeEdit(judging, change, current);
}

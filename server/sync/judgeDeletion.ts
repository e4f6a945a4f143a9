// A deletion takes only what its author had seen.
import type { StrandedEdit } from "@restoration/core/protocol/sync";
import { Refusal } from "@restoration/core/records/applyEdit";
import { countRecords, deletedAbove, wasMoved } from "@restoration/core/records/deletion";
import { kindOf } from "@restoration/core/records/entities";
import { isPageOfForm } from "@restoration/core/signing/standing";
import { isLater, revisionOf, type Row } from "@restoration/core/sync/fieldVersions";
import { isUnseen, isWork } from "@restoration/core/sync/unseenWork";
import type { Judging } from "./judging";
import type { ReadChange } from "./readChanges";
import type { UnitOfWork } from "./UnitOfWork";

/** For a client that does not say what it saw: what lies behind its cursor or, with none, what had arrived by then. */
function arrivedLater({ unit, position }: Judging, { version, madeAt, lastSyncAt }: ReadChange, row: Row) {
  // A long queue moves its own cursor on, so the last sync before the deletion counts too.
  const seenUntil = lastSyncAt ?? (position > 0 ? Infinity : madeAt);
  const { arrivals } = unit.historyOf(row.id);
  const lastWrite = [unit.numberOf(row.id) ?? Infinity, Math.max(revisionOf(row), Date.parse(row.updatedAt))] as const;
  return Object.entries(arrivals ?? { "": lastWrite }).some(
    ([by, [number, at]]) => by !== version.by && ((position > 0 && number > position) || at > seenUntil),
  );
}

export function unseenWorkRefusal(judging: Judging, change: ReadChange, target: Row) {
  const { unit } = judging;
  const { seen, version } = change;
  const isOwn = ({ id }: Row) => Object.keys(unit.historyOf(id).arrivals ?? {}).join() === version.by;
  const isNews = (row: Row) =>
    seen ? isUnseen(row, seen, version.by) && (row.id in seen || !isOwn(row)) : arrivedLater(judging, change, row);

  // Whoever deletes a record knows that it was made.
  const isChanged = revisionOf(target) > (version.seenRevision ?? 0) && isNews(target);
  const arrived = countRecords(unit.under(target).filter((row) => isWork(row) && isNews(row)));
  if (!isChanged && !arrived) return undefined;
  const news = [isChanged && "changed it", arrived && `added or changed ${arrived}`].filter(Boolean).join(", and ");
  return new Refusal(
    "unseen_work",
    `The ${kindOf(target.entity).noun} was not deleted: another device has ${news}`,
    target.id,
  );
}

/** A page that never reached the server can still be given up by whoever took it, since its file may be lost. */
export function formPageRefusal({ unit, author }: Judging, target: Row) {
  if (target.entity !== "photo" || (!target.remoteKey && target.takenBy === author.userId)) return undefined;
  const isPage = isPageOfForm({ signedForms: unit.signedForms() }, target.id);
  return isPage ? new Refusal("invalid", "This photo is a page of a signed form") : undefined;
}

/** See `wasMoved`. Nothing moves between jobs. */
export function deleteMovedIn(unit: UnitOfWork, deleted: Row) {
  const { deletedAt, stamps } = deleted;
  if (deleted.entity === "job" || !stamps?.deletedAt) return;
  for (const row of unit.under(deleted).filter(wasMoved)) {
    const history = { ...unit.historyOf(row.id), isDeletedHere: true };
    unit.put({ ...row, deletedAt, stamps: { ...row.stamps, deletedAt: stamps.deletedAt } }, history);
  }
}

/** After a restore, neither a lost deletion nor lost work may take the place of what was done on the restored server. */
export function mayRecover(unit: UnitOfWork, row: Row, offered: ReadonlyMap<string, Row>) {
  const current = unit.find(row.id);
  if (!current) {
    const deleted = row.deletedAt ? undefined : deletedAbove(row, (id) => unit.find(id) ?? offered.get(id));
    return !deleted || !unit.historyOf(deleted.id).isDeletedHere;
  }
  if (!row.deletedAt || current.deletedAt) return true;
  const deletedAt = revisionOf(row);
  const isWorkedOnSince = ({ id }: Row) =>
    Object.values(unit.historyOf(id).arrivals ?? {}).some(([, at]) => at > deletedAt);
  return ![current, ...unit.under(current)].some(isWorkedOnSince);
}

/** Edits that a restore lost, and that a deletion made without them would hide. A tombstone cannot show which they are. */
export function strandedEditOf(unit: UnitOfWork, row: Row): StrandedEdit | undefined {
  const current = unit.find(row.id);
  if (!current || row.deletedAt || !isWork(row)) return undefined;
  const lost = Object.entries(row.stamps ?? {}).filter(([name, version]) => {
    const held = current.stamps?.[name];
    return name in kindOf(row.entity).fields.shape && (!held || isLater(version, held));
  });
  const fields = lost.map(([name]) => name);
  // One of them may put the record under another parent.
  const merged = { ...current, ...Object.fromEntries(Object.entries(row).filter(([name]) => fields.includes(name))) };
  const deleted = current.deletedAt ? current : (deletedAbove(current, unit.find) ?? deletedAbove(merged, unit.find));
  if (fields.length === 0 || !deleted || !unit.historyOf(deleted.id).isDeletedHere) return undefined;
  return { id: row.id, fields, causeId: deleted.id };
}

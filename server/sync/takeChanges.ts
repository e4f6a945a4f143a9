// Judges a request's changes and recovered rows in one turn on the company's counter.
import type { ChangeResult, SyncRequest } from "@restoration/core/protocol/sync";
import { Refusal } from "@restoration/core/records/applyEdit";
import { deletedAbove } from "@restoration/core/records/deletion";
import { recordId } from "@restoration/core/records/fields";
import { referencesOf } from "@restoration/core/records/lineage";
import { recoverMembers } from "../accounts/recoverMembers";
import { readEntitlement } from "../billing/entitlement";
import { recoverUnlocks } from "../billing/recoverUnlocks";
import type { ServerContext } from "../context";
import { withFreeVersions } from "../reports/recordReport";
import type { SyncCommit } from "./companyCommit";
import { UnitOfWork } from "./UnitOfWork";
import { judgeChange } from "./judgeChange";
import { mayRecover, strandedEditOf } from "./judgeDeletion";
import type { Judging, Verdict } from "./judging";
import { keptIdsFor } from "./losingText";
import { genuineAmong } from "./lostCompanies";
import { markGuessedTimes } from "./markGuessedTimes";
import type { MalformedChange, ReadChange } from "./readChanges";
import { readPage } from "./readPage";
import { recoverRow } from "./recoverRow";

type Changes = readonly (ReadChange | MalformedChange)[];

/** A job, a chamber, a point, a reading and an edit to it, sent in the worst order. */
const mostRounds = 5;

/** A change that came before its parent is judged again after it. */
function judgeAll(judging: Judging, changes: Changes) {
  const verdicts: Verdict[] = [];
  for (let round = 0, progressed = true; progressed && round < mostRounds; round++) {
    progressed = false;
    for (const [index, change] of changes.entries()) {
      const earlier = verdicts[index];
      const isWaiting = earlier instanceof Refusal && "edit" in change && isEarly(earlier, change, judging);
      if (earlier && !isWaiting) continue;
      verdicts[index] = "edit" in change ? judgeChange(judging, change) : change.refusal;
      if (change.changeId !== null) judging.verdicts.set(change.changeId, verdicts[index]);
      progressed ||= !(verdicts[index] instanceof Refusal);
    }
  }
  return verdicts;
}

const isEarly = ({ causeId }: Refusal, { edit, describes }: ReadChange, { unit }: Judging) =>
  describes !== undefined || unit.find(causeId ?? edit.id) !== undefined;

const resultOf = (changeId: string | null, verdict: Verdict): ChangeResult =>
  verdict instanceof Refusal ? { changeId, outcome: "rejected", ...verdict } : { changeId, outcome: verdict };

export async function takeChanges(
  context: ServerContext,
  commit: SyncCommit,
  { recovered = [], pageSize }: SyncRequest,
  changes: Changes,
  { after, ...terms }: Omit<Judging, "unit" | "entitlement" | "openJobs" | "verdicts"> & { after: number },
) {
  const { tx, companyId, startNumber } = commit;
  const genuine = await withFreeVersions(commit, await genuineAmong(context, commit, recovered));
  const members = genuine.filter((row) => row.entity === "member");
  const wellFormed = changes.filter((change) => "edit" in change);
  const edits = wellFormed.map(({ edit }) => edit);
  // A row that is not taken back is answered too, so that the phone can tell what of it is lost.
  const offeredIds = recovered.flatMap(({ id }) => recordId.safeParse(id).data ?? []);
  const touched = new Set([...offeredIds, ...edits.map(({ id }) => id)]);

  const unit = new UnitOfWork(commit);
  const described = wellFormed.flatMap(({ describes = [] }) => describes).map(({ id }) => id);
  const named = [...genuine, ...edits.map(({ fields }) => fields)].flatMap(referencesOf);
  const [entitlement] = await Promise.all([
    readEntitlement(context, tx, companyId),
    unit.load([companyId, ...touched, ...named, ...described, ...members.flatMap(({ userId }) => userId ?? [])]),
  ]);
  const editsOfHeld = edits.filter(({ id }) => unit.find(id));
  await unit.load([
    ...editsOfHeld.flatMap(({ id, fields }) => keptIdsFor(unit.find(id), fields)),
    ...genuine.flatMap((row) => keptIdsFor(unit.find(row.id), row)),
  ]);
  await unit.loadUnder([
    ...editsOfHeld.flatMap(({ id, fields }) => (fields.deletedAt && unit.find(id)) || []),
    ...genuine.filter((row) => row.deletedAt ?? deletedAbove(row, unit.find)),
  ]);

  const judging: Judging = { ...terms, entitlement, unit, openJobs: new Set(), verdicts: new Map() };
  const offered = new Map(genuine.map((row) => [row.id, row]));
  const strandedEdits = genuine.flatMap((row) => strandedEditOf(unit, row) ?? []);
  const strandedIds = new Set(strandedEdits.map(({ id }) => id));
  for (const row of genuine) if (!strandedIds.has(row.id) && mayRecover(unit, row, offered)) recoverRow(judging, row);
  await recoverMembers(commit, unit, members, terms.now);
  await recoverUnlocks(
    context,
    commit,
    unit,
    genuine.filter((row) => row.entity === "job"),
  );
  const verdicts = judgeAll(judging, changes);
  await markGuessedTimes(judging, wellFormed);
  const written = await unit.save();

  const caughtUp = after === startNumber ? commit.written() : undefined;
  const { text, cursor } = caughtUp
    ? { text: "", cursor: caughtUp }
    : await readPage(tx, companyId, { after, size: pageSize, upTo: startNumber });
  // Every record that the request named comes back with its verdict, however far behind the caller's paging is.
  const unchanged = [...touched].filter((id) => {
    const number = unit.numberOf(id);
    if (number === null || unit.isChanged(id)) return false;
    return number <= after || number > cursor.position || unit.isHidden(id);
  });
  const rows = [...(text ? [text] : []), ...unchanged.map(unit.storedText), ...written];
  const results = verdicts.map((verdict, index) => resultOf(changes[index]?.changeId ?? null, verdict));
  return { entitlement, results, text: rows.join(), cursor, ...(strandedEdits.length > 0 && { strandedEdits }) };
}

// What a restored server would not take back becomes rejected work, to be read, sent again as new, or moved.
import type { StrandedEdit } from "@restoration/core/protocol/sync";
import { Refusal } from "@restoration/core/records/applyEdit";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Fields } from "@restoration/core/records/defineEntity";
import { deletedAbove } from "@restoration/core/records/deletion";
import { allKinds, jobIdOf, kindOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { byTime } from "@restoration/core/records/jobLog";
import { loadWithLineage } from "@restoration/core/records/lineage";
import { isLater, revisionOf, type Row } from "@restoration/core/sync/fieldVersions";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import type { QueuedChange, QueueEntry } from "../records/changeQueue";
import { isAmong, selectRows } from "../records/localRows";
import { addRejected } from "./rejectedChanges";

const reason = "The server was restored from a backup, and would not take this back";

/** Its cause is the record itself, so it is settled by itself if a colleague's phone brings the record back. */
export const isLostRow = ({ creates, refusalReason }: QueueEntry) => creates && refusalReason === reason;

/** Fields from a later version are kept too: the server may know them. */
function writtenFields({ stamps: _stamps, seal: _seal, ...row }: Row & Fields) {
  const { fields, record } = kindOf(row.entity);
  return Object.entries(row).filter(([name]) => name in fields.shape || !(name in record.shape));
}

/** The row's times are the server's already, which a clock reading with no offset says. */
const changeOf = ({ entity, id }: Row, fields: Fields, at: number) =>
  ({
    changeId: `${id} restored ${at}`,
    entity,
    id,
    fields,
    updatedAt: toInstant(at),
    clock: { serverTime: at, offsetMs: 0 },
  }) as QueuedChange;

/** For rows that the server lacks. */
export async function keepLostRows(db: Queries, rows: readonly Row[]) {
  const live = rows.filter(({ deletedAt }) => !deletedAt).sort(byTime("createdAt"));
  const known = await loadWithLineage(
    live.map(({ id }) => id),
    (ids) => selectRows(db, isAmong(localRecords.id, ids)),
  );
  const parentsFirst = allKinds.flatMap(({ name, writtenBy }) =>
    writtenBy === "server" ? [] : live.filter(({ entity }) => entity === name),
  );
  for (const row of parentsFirst) {
    const deleted = deletedAbove(row, (id) => known.get(id));
    const refusal = deleted ? new Refusal("deleted", reason, deleted.id) : new Refusal("not_found", reason, row.id);
    const change = changeOf(row, Object.fromEntries(writtenFields(row)), Date.parse(row.createdAt));
    await addRejected(db, change, jobIdOf(row), refusal);
  }
}

/** For a row that was handed back, and the server's answer to it. */
export async function keepLostEdits(db: Queries, held: Row, answer: Row, stranded?: StrandedEdit) {
  if (!stranded && (held.deletedAt ?? answer.deletedAt)) return;
  const lost = writtenFields(held).filter(([name]) => {
    const [mine, theirs] = [held.stamps?.[name], answer.stamps?.[name]];
    return stranded ? stranded.fields.includes(name) : mine && (!theirs || isLater(mine, theirs));
  });
  const fields = changedFields<Fields>(answer, Object.fromEntries(lost));
  if (isEmpty(fields)) return;
  const change = { ...changeOf(held, fields, Date.parse(held.updatedAt)), seenRevision: revisionOf(answer) };
  const refusal = new Refusal(stranded ? "deleted" : "invalid", reason, stranded?.causeId ?? jobIdOf(held) ?? held.id);
  await addRejected(db, change, jobIdOf(held), refusal);
}

// The records that one request touches, held in memory while its changes are judged and then written at once.
import { AppError } from "@restoration/core/protocol/errors";
import {
  deletedAbove,
  isLastingTombstone,
  kindsUnder,
  leavesTombstone,
  recordsUnder,
  tombstoneOf,
} from "@restoration/core/records/deletion";
import { jobIdOf, withDefaults } from "@restoration/core/records/entities";
import { formatBytes, limits } from "@restoration/core/records/limits";
import { loadWithLineage } from "@restoration/core/records/lineage";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { and, eq, inArray, isNull, or, sql } from "drizzle-orm";
import { prepared } from "../database/prepared";
import { queueFileRemoval } from "../media/removals";
import type { SyncCommit } from "./companyCommit";
import { sealedText } from "./seals";
import { inCompany, records, type RecordHistory } from "./tables";

interface Entry {
  row: Row;
  /** Exactly as stored, which is the only form that fits its seal. */
  stored?: Row;
  history: RecordHistory;
  /** Where it stood in the company's order before this request. Null for a new record. */
  number: number | null;
  /** Where it will stand, once it is changed. */
  nextNumber?: number;
}

const allBytes = sql`sum(octet_length(data::text)) over ()`;

/** One probe of the primary key for each id. */
const namedQuery = prepared(
  (db) =>
    db
      .select({
        // Past the limit none is fetched: a small request could otherwise fill the memory, and its reply too.
        row: sql<Row>`case when ${allBytes} <= ${sql.placeholder("bytesLeft")} then data end`,
        allBytes: allBytes.mapWith(Number),
        history: sql<RecordHistory | null>`history`,
        number: sql`number`.mapWith(Number),
      })
      .from(
        sql`unnest(${sql.placeholder("ids")}::uuid[]) as wanted, lateral (
        select data, history, number from ${records}
        where ${inCompany(sql.placeholder("companyId"))} and id = wanted limit 1
      ) as found`,
      ),
  { plannedEachTime: true },
);

const namesTooMuch = () =>
  new AppError(
    "too_large",
    `Those changes name over ${formatBytes(limits.namedRecordBytes)} of records. Send fewer at a time`,
  );

/** A photo may be the page of a form. */
const kindsThatDeletionMeets = ({ entity }: Row) => (entity === "photo" ? ["signedForm" as const] : kindsUnder(entity));

export class UnitOfWork {
  private readonly entries = new Map<string, Entry>();
  private readonly changed = new Map<string, Entry>();
  private readonly deleted: Row[] = [];
  private holdsDeleted = false;

  constructor(private readonly commit: SyncCommit) {}

  private hold(found: readonly { row: Row; history: RecordHistory | null; number: number }[]) {
    for (const { row, history, number } of found) {
      this.holdsDeleted ||= row.deletedAt !== null;
      this.entries.set(row.id, { row: withDefaults(row), stored: row, history: history ?? {}, number });
    }
  }

  async load(ids: Iterable<string>) {
    const { tx, companyId } = this.commit;
    let bytesLeft = limits.namedRecordBytes;
    await loadWithLineage(ids, async (wanted) => {
      const found = await namedQuery(tx).execute({ companyId, bytesLeft, ids: `{${wanted.join()}}` });
      bytesLeft -= found[0]?.allBytes ?? 0;
      if (bytesLeft < 0) throw namesTooMuch();
      this.hold(found);
      return found.map(({ row }) => row);
    });
  }

  /** Loads all that deleting these records could take or spoil. Call it before the first `put`. */
  async loadUnder(rows: readonly Row[]) {
    const parents = rows.filter((row) => kindsThatDeletionMeets(row).length > 0);
    if (parents.length === 0) return;
    const { tx, companyId } = this.commit;
    const jobIds = [...new Set(parents.map(jobIdOf))];
    const inJobs = or(...jobIds.map((id) => (id === null ? isNull(records.jobId) : eq(records.jobId, id))));
    const ofKinds = inArray(records.entity, [...new Set(parents.flatMap(kindsThatDeletionMeets))]);
    this.hold(
      await tx
        .select({ row: records.data, history: records.history, number: records.number })
        .from(records)
        .where(and(eq(records.companyId, companyId), inJobs, ofKinds, sql`gone is distinct from 'hidden'`)),
    );
  }

  readonly find = (id: string) => this.entries.get(id)?.row;
  readonly historyOf = (id: string) => this.entries.get(id)?.history ?? {};
  readonly numberOf = (id: string) => this.entries.get(id)?.number ?? null;
  readonly isChanged = (id: string) => this.changed.has(id);
  readonly isHidden = (id: string) => {
    const row = this.find(id);
    return row !== undefined && !isLastingTombstone(row) && deletedAbove(row, this.find) !== undefined;
  };
  private readonly rows = () => [...this.entries.values()].map(({ row }) => row);

  /** The live records that belong to this one, given `loadUnder`. */
  readonly under = ({ entity, id }: Row) => (kindsUnder(entity).length > 0 ? recordsUnder([id], this.rows()) : []);

  /** Given `loadUnder`, all of those in the job of a photo that is being deleted. */
  readonly signedForms = () => this.rows().filter((row) => row.entity === "signedForm");

  put(row: Row, history = this.historyOf(row.id)) {
    if (row.deletedAt && !this.find(row.id)?.deletedAt) this.deleted.push(row);
    this.holdsDeleted ||= row.deletedAt !== null;
    const nextNumber = this.changed.get(row.id)?.nextNumber ?? this.commit.startNumber + this.changed.size + 1;
    const entry = { row, history, number: this.numberOf(row.id), nextNumber };
    this.entries.set(row.id, entry);
    this.changed.set(row.id, entry);
  }

  /** Remembers that a device's work on a record just `put` arrived now, for judging deletions. */
  noteArrival(id: string, deviceId: string, now: number) {
    const entry = this.changed.get(id);
    if (entry?.nextNumber) (entry.history.arrivals ??= {})[deviceId] = [entry.nextNumber, now];
  }

  /** What devices get in place of a record that is gone. One that is only hidden has no seal, as nobody deleted it. */
  private tombstoneText(id: string) {
    const row = this.holdsDeleted ? this.find(id) : undefined;
    if (!row || !leavesTombstone(row.entity)) return undefined;
    if (row.deletedAt) return sealedText(tombstoneOf(row), this.commit.sealKey);
    const above = deletedAbove(row, this.find);
    return above && JSON.stringify(tombstoneOf({ ...row, deletedAt: above.deletedAt }));
  }

  /** An unchanged record, as devices receive it. */
  readonly storedText = (id: string) => this.tombstoneText(id) ?? JSON.stringify(this.entries.get(id)?.stored);

  private async markGone() {
    const { tx, companyId } = this.commit;
    const hidden = this.rows().filter(({ id }) => this.isHidden(id));
    const deleted = this.deleted.filter(({ entity }) => leavesTombstone(entity));
    for (const [gone, rows] of [["deleted", deleted] as const, ["hidden", hidden] as const]) {
      if (rows.length === 0) continue;
      const isListed = sql`${records.id} = any(${`{${rows.map(({ id }) => id).join()}}`}::uuid[])`;
      await tx
        .update(records)
        .set({ gone })
        .where(and(inCompany(companyId), isListed));
    }
  }

  /** Gives the text of every record written, as devices receive it. */
  async save() {
    await queueFileRemoval(this.commit, this.deleted);
    const texts = await this.commit.store([...this.changed.values()]);
    if (!this.holdsDeleted) return texts;
    await this.markGone();
    return [...this.changed.keys()].map((id, index) => this.tombstoneText(id) ?? texts[index]);
  }
}

// The records that one request touches, held in memory while its changes are judged and then written at once.
import { AppError } from "@restoration/core/protocol/errors";
import { withDefaults } from "@restoration/core/records/entities";
import { formatBytes, limits } from "@restoration/core/records/limits";
import { loadWithLineage } from "@restoration/core/records/lineage";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { sql } from "drizzle-orm";
import { queueFileRemoval } from "../media/removals";
import type { SyncCommit } from "./companyCommit";
import { records, type RecordHistory } from "./tables";

interface Entry {
  row: Row;
  /** Exactly as stored, which is the only form that fits its seal. */
  stored?: Row;
  history: RecordHistory;
  /** Where it stood in the company's order before this request. Null for a new record. */
  number: number | null;
}

const allBytes = sql`sum(octet_length(data::text)) over ()`;

const namesTooMuch = () =>
  new AppError(
    "too_large",
    `Those changes name over ${formatBytes(limits.namedRecordBytes)} of records. Send fewer at a time`,
  );

export class UnitOfWork {
  private readonly entries = new Map<string, Entry>();
  private readonly changed = new Map<string, Entry>();
  private readonly deleted: Row[] = [];

  constructor(private readonly commit: SyncCommit) {}

  async load(ids: Iterable<string>) {
    const { tx, companyId } = this.commit;
    let bytesLeft = limits.namedRecordBytes;
    await loadWithLineage(ids, async (wanted) => {
      // One probe of the primary key for each id, whatever the planner believes about a table that has just grown.
      const found = await tx
        .select({
          // Past the limit none is fetched: a small request could otherwise fill the memory, and its reply too.
          row: sql<Row>`case when ${allBytes} <= ${bytesLeft} then data end`,
          allBytes: allBytes.mapWith(Number),
          history: sql<RecordHistory | null>`history`,
          number: sql`number`.mapWith(Number),
        })
        .from(
          sql`unnest(${`{${wanted.join()}}`}::uuid[]) as wanted, lateral (
            select data, history, number from ${records} where company_id = ${companyId} and id = wanted limit 1
          ) as found`,
        );
      bytesLeft -= found[0]?.allBytes ?? 0;
      if (bytesLeft < 0) throw namesTooMuch();
      for (const { row, history, number } of found)
        this.entries.set(row.id, { row: withDefaults(row), stored: row, history: history ?? {}, number });
      return found.map(({ row }) => row);
    });
  }

  readonly find = (id: string) => this.entries.get(id)?.row;
  readonly storedRow = (id: string) => this.entries.get(id)?.stored;
  readonly historyOf = (id: string) => this.entries.get(id)?.history ?? {};
  readonly numberOf = (id: string) => this.entries.get(id)?.number ?? null;
  readonly isChanged = (id: string) => this.changed.has(id);

  put(row: Row, history = this.historyOf(row.id)) {
    if (row.deletedAt && !this.find(row.id)?.deletedAt) this.deleted.push(row);
    const entry = { row, history, number: this.numberOf(row.id) };
    this.entries.set(row.id, entry);
    this.changed.set(row.id, entry);
  }

  /** Gives the text of every record written. */
  async save() {
    await queueFileRemoval(this.commit, this.deleted);
    return this.commit.store([...this.changed.values()]);
  }
}

// The records that one request touches, held in memory while its changes are judged and then written at once.
import { withDefaults } from "@restoration/core/records/entities";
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

export class UnitOfWork {
  private readonly entries = new Map<string, Entry>();
  private readonly changed = new Map<string, Entry>();
  private readonly deleted: Row[] = [];

  constructor(private readonly commit: SyncCommit) {}

  async load(ids: Iterable<string>) {
    const { tx, companyId } = this.commit;
    await loadWithLineage(ids, async (wanted) => {
      // One probe of the primary key for each id, whatever the planner believes about a table that has just grown.
      const found = await tx
        .select({
          row: sql<Row>`data`,
          history: sql<RecordHistory | null>`history`,
          number: sql`number`.mapWith(Number),
        })
        .from(
          sql`unnest(${`{${wanted.join()}}`}::uuid[]) as wanted, lateral (
            select data, history, number from ${records} where company_id = ${companyId} and id = wanted limit 1
          ) as found`,
        );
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

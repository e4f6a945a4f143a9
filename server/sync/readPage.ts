// The next rows after a position, joined into text by the database so that no live one is parsed on its way out.
import { AppError } from "@restoration/core/protocol/errors";
import { tombstoneOf } from "@restoration/core/records/deletion";
import { limits } from "@restoration/core/records/limits";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import type { Cursor } from "./cursor";
import { sealedText } from "./seals";
import { commits, companyCounters, records, sealKeys } from "./tables";

interface Page {
  /** JSON objects with commas between them. */
  text: string;
  cursor: Cursor;
}

/**
 * One statement, and so one snapshot. Rows after `upTo` are left out: the caller sends those itself.
 * The limit is hidden in a subquery so that the planner always walks the index. Shown it, a planner that does not yet
 * know how large the company is sorts all of its remaining rows for each page.
 */
export async function readPage(
  db: Database,
  companyId: string,
  { after, size, upTo = Number.MAX_SAFE_INTEGER }: { after: number; size: number; upTo?: number },
): Promise<Page> {
  const { lastNumber } = companyCounters;
  const [page] = await db
    .select({
      head: lastNumber,
      tag: commits.tag,
      text: sql<string | null>`page.text`,
      deleted: sql<Row[] | null>`page.deleted`,
      sealKey: sealKeys.key,
      last: sql`page.last`.mapWith(Number),
      isFull: sql<boolean | null>`page.is_full`,
    })
    .from(companyCounters)
    .innerJoin(sealKeys, eq(sealKeys.companyId, companyCounters.companyId))
    .leftJoin(commits, and(eq(commits.companyId, companyCounters.companyId), eq(commits.number, lastNumber)))
    .crossJoin(
      sql`(
        select string_agg(text, ',') filter (where gone is null) as text,
          json_agg(text::json) filter (where gone = 'deleted') as deleted, max(number) as last,
          count(*) = ${size} or max(bytes) >= ${limits.syncBytes} as is_full
        from (
          select number, gone, data::text as text, sum(octet_length(data::text)) over (order by number rows unbounded preceding) as bytes
          from ${records} where company_id = ${companyId} and number > ${after} and number <= ${upTo}
          order by number limit (select ${size}::int)
        ) as next_rows
        where bytes - octet_length(text) < ${limits.syncBytes}
      ) as page`,
    )
    .where(eq(companyCounters.companyId, companyId));
  if (!page) throw new AppError("no_company");

  const { head, tag, deleted, sealKey, last, isFull } = page;
  const tombstones = (deleted ?? []).map((row) => sealedText(tombstoneOf(row), sealKey));
  const text = [page.text, ...tombstones].filter(Boolean).join();
  return { text, cursor: { position: isFull && last < upTo ? last : head, head, tag: tag ?? "" } };
}

/** The company and its members. The app cannot start without them, so its first page has them wherever they stand. */
export async function readCompanyRows(db: Database, companyId: string) {
  const rows = await db
    .select({ text: sql<string>`data::text` })
    .from(records)
    .where(and(eq(records.companyId, companyId), isNull(records.jobId), isNull(records.gone)));
  return rows.map(({ text }) => text);
}

// The next rows after a position, joined into text by the database so that no live one is parsed on its way out.
import { AppError } from "@restoration/core/protocol/errors";
import { tombstoneOf } from "@restoration/core/records/deletion";
import { limits } from "@restoration/core/records/limits";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { prepared } from "../database/prepared";
import type { Cursor } from "./cursor";
import { sealedText } from "./seals";
import { commits, companyCounters, inCompany, records, sealKeys } from "./tables";

const given = sql.placeholder;

/**
 * One statement, and so one snapshot. `ordered` gives rows with a `place` and a `number`, in the order of those.
 * The limit is hidden in a subquery so that the planner always walks the index. Shown it, a planner that does not yet
 * know how large the company is sorts all of its remaining rows for each page.
 */
const pageQuery = (ordered: SQL) =>
  prepared(
    (db) => {
      const { lastNumber } = companyCounters;
      return db
        .select({
          head: lastNumber,
          tag: commits.tag,
          text: sql<string | null>`page.text`,
          deleted: sql<Row[] | null>`page.deleted`,
          sealKey: sealKeys.key,
          fullAt: sql<[place: number, number: number] | null>`page.full_at`,
        })
        .from(companyCounters)
        .innerJoin(sealKeys, eq(sealKeys.companyId, companyCounters.companyId))
        .leftJoin(commits, and(eq(commits.companyId, companyCounters.companyId), eq(commits.number, lastNumber)))
        .crossJoin(
          sql`(
        select string_agg(text, ',') filter (where gone is null) as text,
          json_agg(text::json) filter (where gone = 'deleted') as deleted,
          case when count(*) = ${given("size")} or max(bytes) >= ${limits.syncBytes}
            then to_json(max(array[place, number])) end as full_at
        from (
          select *, sum(octet_length(text)) over (rows unbounded preceding) as bytes
          from (${ordered} limit (select ${given("size")}::int)) as ordered
        ) as next_rows
        where bytes - octet_length(text) < ${limits.syncBytes}
      ) as page`,
        )
        .where(eq(companyCounters.companyId, given("companyId")));
    },
    { plannedEachTime: true },
  );

async function readFirst(query: ReturnType<ReturnType<typeof pageQuery>>, values: Record<string, string | number>) {
  const [page] = await query.execute(values);
  if (!page) throw new AppError("no_company");

  const { head, tag, deleted, sealKey, fullAt } = page;
  const tombstones = (deleted ?? []).map((row) => sealedText(tombstoneOf(row), sealKey));
  return { text: [page.text, ...tombstones].filter(Boolean).join(), head, tag: tag ?? "", fullAt };
}

interface Span {
  after: number;
  size: number;
  /** Later rows are left out: the caller sends those itself. */
  upTo?: number;
}

const arrayOf = (values: readonly (string | number)[]) => `{${values.join()}}`;

const inOrderQuery = pageQuery(sql`
  select 0 as place, number, gone, data::text as text from ${records}
  where ${inCompany(given("companyId"))} and number > ${given("after")} and number <= ${given("upTo")}
    and (job_id = any(${given("skipped")}::uuid[])) is not true
  order by number`);

/** Its text is JSON objects with commas between them. */
export async function readPage(
  db: Database,
  companyId: string,
  { after, size, upTo = Number.MAX_SAFE_INTEGER }: Span,
  skippedJobIds: readonly string[] = [],
): Promise<{ text: string; cursor: Cursor }> {
  const values = { companyId, after, size, upTo, skipped: arrayOf(skippedJobIds) };
  const { text, head, tag, fullAt } = await readFirst(inOrderQuery(db), values);
  return { text, cursor: { position: fullAt && fullAt[1] < upTo ? fullAt[1] : head, head, tag } };
}

/** A lateral join keeps the jobs' order, and reads no job past the page. `offset 0` keeps the planner to the job's index. */
const byJobQuery = pageQuery(sql`
  select place - 1 as place, number, gone, data::text as text
  from unnest(${given("jobIds")}::uuid[], ${given("afters")}::bigint[]) with ordinality as wanted (job, after, place),
  lateral (
    select * from (
      select number, gone, data from ${records} where company_id = ${given("companyId")} and job_id = job offset 0
    ) as of_job where number > after and number <= ${given("upTo")} order by number
  ) as in_order`);

/** One job after another, each from its own position. `fullAt` counts the jobs from 0. */
export const readJobsPage = (
  db: Database,
  companyId: string,
  jobs: readonly { id: string; after: number }[],
  span: Required<Omit<Span, "after">>,
) =>
  readFirst(byJobQuery(db), {
    ...span,
    companyId,
    jobIds: arrayOf(jobs.map(({ id }) => id)),
    afters: arrayOf(jobs.map(({ after }) => after)),
  });

/** The company and its members. The app cannot start without them, so its first page has them wherever they stand. */
export async function readCompanyRows(db: Database, companyId: string) {
  const rows = await db
    .select({ text: sql<string>`data::text` })
    .from(records)
    .where(and(eq(records.companyId, companyId), isNull(records.jobId), isNull(records.gone)));
  return rows.map(({ text }) => text);
}

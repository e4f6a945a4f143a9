// Writes records under the company's next numbers, and tags the counter's new place. Only for `inCompanyCommit`.
import { randomBytes } from "node:crypto";
import { jobIdOf, type SyncedRecord } from "@restoration/core/records/entities";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { preparedSql } from "../database/prepared";
import { sealedText } from "./seals";
import { commits, companyCounters, records, type RecordHistory } from "./tables";

export interface RecordToStore {
  row: SyncedRecord;
  history?: RecordHistory;
  /** Null says that it is known to be new. */
  number?: number | null;
}

/** PostgreSQL writes one statement's rows while the next one's are sealed. */
const rowsPerStatement = 200;

const given = sql.placeholder;

/** A whole column as one parameter, which PostgreSQL splits faster than it parses an array. JSON holds no line feed. */
const column = (name: string) => sql`string_to_array(${given(name)}, E'\n', '')`;

const insertQuery = (onConflict?: SQL) =>
  preparedSql(sql`
    with counter as (
      update ${companyCounters} set last_number = last_number + ${given("count")}
      where company_id = ${given("companyId")} returning company_id, last_number
    ), tagged as (
      insert into ${commits} select company_id, last_number, ${given("tag")} from counter
    )
    insert into ${records} (company_id, id, entity, job_id, number, data, history)
    select company_id, id::uuid, entity, job_id::uuid, last_number - ${given("count")} + place, data::json, history::json
    from counter, unnest(${sql.join(["ids", "entities", "jobIds", "texts", "histories"].map(column), sql`, `)})
      with ordinality as given (id, entity, job_id, data, history, place)
    ${onConflict}`);

/** For when every row is new, because a conflict clause makes PostgreSQL look for each one first. */
const addQuery = insertQuery();
const replaceQuery = insertQuery(sql`on conflict (company_id, id) do update
  set number = excluded.number, data = excluded.data, history = coalesce(excluded.history, records.history)`);

/** Gives each record's text, as devices receive it, and the last tag. */
export async function insertRecords(tx: Database, companyId: string, sealKey: string, all: readonly RecordToStore[]) {
  const texts: string[] = [];
  let tag = "";

  async function insert(part: readonly RecordToStore[]) {
    const sealed = part.map(({ row }) => sealedText(row, sealKey));
    texts.push(...sealed);
    tag = randomBytes(9).toString("base64url");
    const query = part.every(({ number }) => number === null) ? addQuery : replaceQuery;
    await query(tx).execute({
      companyId,
      tag,
      count: part.length,
      ids: part.map(({ row }) => row.id).join("\n"),
      entities: part.map(({ row }) => row.entity).join("\n"),
      jobIds: part.map(({ row }) => jobIdOf(row)).join("\n"),
      texts: sealed.join("\n"),
      histories: part.map(({ history }) => history && JSON.stringify(history)).join("\n"),
    });
  }

  // None waits for the one before: the connection keeps them in order.
  const inserts: Promise<void>[] = [];
  for (let from = 0; from < all.length; from += rowsPerStatement) {
    inserts.push(insert(all.slice(from, from + rowsPerStatement)));
  }
  await Promise.all(inserts);
  return { texts, tag };
}

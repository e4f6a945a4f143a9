// For the queries that most requests make. Building one costs more than running it, so each connection builds it once.
import type { SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { ServerContext } from "../context";
import type { Database } from "./openDatabase";

/** `build` takes its values from `sql.placeholder`. The statement has no name, so that it passes through a pooler. */
export function prepared<Query, Rest extends [] | [ServerContext]>(
  build: (db: Database, ...rest: Rest) => { prepare(name: string): Query },
) {
  const queries = new WeakMap<object, Query>();
  return (db: Database, ...rest: Rest) => {
    const query = queries.get(db._.session) ?? build(db, ...rest).prepare("");
    queries.set(db._.session, query);
    return query;
  };
}

/** The same for a statement whose result is not read. */
export function preparedSql(statement: SQL) {
  const query = new PgDialect().sqlToQuery(statement);
  return prepared((db) => ({ prepare: (name) => db._.session.prepareQuery(query, undefined, name, false) }));
}

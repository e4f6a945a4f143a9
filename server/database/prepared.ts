// For the queries that most requests make. Building one costs more than running it, so each connection builds it once.
import { hash } from "node:crypto";
import type { Query, SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { ServerContext } from "../context";
import type { Database } from "./openDatabase";

interface Options {
  /** For a read of `records` or `commits`. They can grow faster than PostgreSQL reconsiders a plan that it keeps. */
  plannedEachTime?: boolean;
}

/** `build` takes its values from `sql.placeholder`. */
export function prepared<Prepared, Rest extends [] | [ServerContext]>(
  build: (db: Database, ...rest: Rest) => { toSQL(): Query; prepare(name: string): Prepared },
  { plannedEachTime = false }: Options = {},
) {
  const bySession = new WeakMap<object, Prepared>();
  return (db: Database, ...rest: Rest) => {
    let query = bySession.get(db._.session);
    if (query) return query;
    const built = build(db, ...rest);
    query = built.prepare(plannedEachTime ? "" : hash("sha1", built.toSQL().sql));
    bySession.set(db._.session, query);
    return query;
  };
}

/** The same for a statement whose result is not read. */
export function preparedSql(statement: SQL) {
  const query = new PgDialect().sqlToQuery(statement);
  return prepared((db) => ({
    toSQL: () => query,
    prepare: (name) => db._.session.prepareQuery(query, undefined, name, false),
  }));
}

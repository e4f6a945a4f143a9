// For the queries that every save or sync makes. Building one costs more than running it, so it is built once.
import type { Queries } from "./LocalDatabase";

/** `build` takes its values from `sql.placeholder`. */
export function prepared<Query>(build: (db: Queries) => { prepare(): Query }) {
  const queries = new WeakMap<Queries, Query>();
  return (db: Queries) => {
    const query = queries.get(db) ?? build(db).prepare();
    queries.set(db, query);
    return query;
  };
}

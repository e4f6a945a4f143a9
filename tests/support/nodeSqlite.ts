// Real SQLite for tests, in memory, behind the same connection that the phone has.
import initSqlJs from "sql.js";

/** A database that outlives its connections, as a file does. Opening it again undoes an unfinished transaction. */
export async function createSqliteFile(bytes = undefined) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  // Otherwise each statement locks a file, and each transaction writes another, in an emulated file system.
  database.exec("pragma locking_mode = exclusive; pragma journal_mode = memory; pragma temp_store = memory");
  // Compiling a statement costs more than running it.
  const statements = new Map();
  let current;

  function run(sql, params = []) {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    const statement = statements.get(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    } finally {
      statement.reset();
    }
  }

  return {
    /** Any earlier connection is dead from here on, like that of a killed app. */
    open() {
      // A savepoint starts a transaction if none is open, so that there is always one to roll back.
      database.exec("savepoint reopening; rollback");
      const connection = {
        async query(sql, params) {
          if (current !== connection) throw new Error("The database connection is closed");
          return run(sql, params);
        },
        async close() {
          if (current === connection) current = undefined;
        },
      };
      return (current = connection);
    },
    /** For a test's own look at the tables. */
    run,
    toBytes() {
      // Exporting frees them.
      statements.clear();
      return database.export();
    },
    delete: () => database.close(),
  };
}

export const openMemorySqlite = async () => (await createSqliteFile()).open();

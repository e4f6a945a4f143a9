// The phone's one SQLite connection. Work takes turns on it, because overlapping transactions undo each other.
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import pLimit from "p-limit";
import migrations from "./migrations/statements.json";
import { explainFullDisk } from "./storageFailure";

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement, and gives each row as an array. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export type Queries = SqliteRemoteDatabase;

export interface Transaction {
  db: Queries;
  afterCommit(task: () => void): void;
}

export class LocalDatabase {
  private readonly inTurn = pLimit(1);
  private readonly db: Queries;

  private constructor(private readonly connection: SqliteConnection) {
    this.db = drizzle(async (sql, params: SqlValue[], method) => {
      const rows = await connection.query(sql, params);
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    });
  }

  static async open(connection: SqliteConnection) {
    const database = new LocalDatabase(connection);
    const [[version] = []] = await connection.query("pragma user_version", []);
    for (const [index, statements] of migrations.entries()) {
      if (index < Number(version)) continue;
      await database.write(async () => {
        for (const statement of [...statements, `pragma user_version = ${index + 1}`]) {
          await connection.query(statement, []);
        }
      });
    }
    return database;
  }

  /** `work` must not call `read` or `write` itself: it would wait for its own turn to end. */
  read<Result>(work: (db: Queries) => PromiseLike<Result>): Promise<Result> {
    return this.inTurn(() => work(this.db)).catch((error) => Promise.reject(explainFullDisk(error)));
  }

  /** One transaction. The same caution holds as for `read`. */
  write<Result>(work: (tx: Transaction) => PromiseLike<Result>): Promise<Result> {
    return this.read(async (db) => {
      const committed: (() => void)[] = [];
      const result = await this.inTransaction(() => work({ db, afterCommit: (task) => committed.push(task) }));
      for (const task of committed) task();
      return result;
    });
  }

  /** On a full disk SQLite rolls back by itself, and drizzle's own transaction would report only the failed rollback. */
  private async inTransaction<Result>(work: () => PromiseLike<Result>) {
    try {
      await this.connection.query("begin", []);
      const result = await work();
      await this.connection.query("commit", []);
      return result;
    } catch (error) {
      await Promise.allSettled([this.connection.query("rollback", [])]);
      throw error;
    }
  }

  close() {
    return this.read(() => this.connection.close());
  }
}

// Tells every server process that a company has something new. A notice may be lost, so nothing depends on one.
import { sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { preparedSql } from "../database/prepared";

const channel = "company_changed";
const notifyQuery = preparedSql(sql`select pg_notify(${channel}, ${sql.placeholder("notice")})`);

export interface Notice {
  companyId: string;
  /** Without one, the news is not in the records, and is for every device. */
  head?: number;
  /** The device whose sync it was. */
  deviceId?: string;
}

/** Inside a transaction, it is sent on commit. */
export const notifyDevices = (db: Database, companyId: string, about?: Omit<Notice, "companyId">) =>
  notifyQuery(db).execute({ notice: JSON.stringify({ companyId, ...about }) });

export const listenForNotices = (context: ServerContext, onNotice: (notice: Notice) => void, onLost: () => void) =>
  context.listen(channel, (payload) => onNotice(JSON.parse(payload) as Notice), onLost);

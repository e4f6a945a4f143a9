// Tells every server process that a company has something new. A notice may be lost, so nothing depends on one.
import { sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";

const channel = "company_changed";

export interface Notice {
  companyId: string;
  /** Without one, the news is not in the records, and is for every device. */
  head?: number;
  /** The device whose sync it was. */
  deviceId?: string;
}

/** Inside a transaction, it is sent on commit. */
export const notifyDevices = (db: Database, companyId: string, about?: Omit<Notice, "companyId">) =>
  db.execute(sql`select pg_notify(${channel}, ${JSON.stringify({ companyId, ...about })})`);

export const listenForNotices = (context: ServerContext, onNotice: (notice: Notice) => void, onLost: () => void) =>
  context.listen(channel, (payload) => onNotice(JSON.parse(payload) as Notice), onLost);

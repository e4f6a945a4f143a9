// Tells every server process that a company has something new. A notice may be lost, so nothing depends on one.
import { sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";

const channel = "company_changed";

/** Inside a transaction, it is sent on commit. With no `head`, the news is not in the records: it is for every device. */
export const notifyDevices = (db: Database, companyId: string, head?: number) =>
  db.execute(sql`select pg_notify(${channel}, ${`${companyId} ${head ?? Infinity}`})`);

export const listenForNotices = (
  context: ServerContext,
  onNotice: (companyId: string, head: number) => void,
  onLost: () => void,
) =>
  context.listen(
    channel,
    (payload) => {
      const [companyId = "", head] = payload.split(" ");
      onNotice(companyId, Number(head));
    },
    onLost,
  );

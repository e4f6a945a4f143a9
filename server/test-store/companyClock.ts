// The offset by which the panel has moved one company's access rules and purchases ahead.
import { accessTime } from "@restoration/core/access/entitlement";
import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { prepared } from "../database/prepared";
import { testPanels } from "./tables";

const shiftsQuery = prepared((db) =>
  db
    .select({ clockShifts: testPanels.clockShifts })
    .from(testPanels)
    .where(eq(testPanels.companyId, sql.placeholder("companyId"))),
);

export async function readClockShifts({ settings }: ServerContext, queries: Database, companyId: string) {
  if (!settings.testStore) return [];
  const [panel] = await shiftsQuery(queries).execute({ companyId });
  return panel?.clockShifts ?? [];
}

/** The time now, for this company's access rules and purchases. */
export async function companyTime(context: ServerContext, queries: Database, companyId: string) {
  const clockShifts = await readClockShifts(context, queries, companyId);
  return accessTime(context.now(), { clockShifts });
}

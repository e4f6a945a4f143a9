// Whether this version of the app can read all that is recorded of a job. A report must not leave any of it out.
import type { Row } from "@restoration/core/sync/fieldVersions";
import { isWhollyKnown } from "@restoration/core/sync/schemaVersions";
import { and, eq, or } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { serverRowText } from "../records/localRows";

export async function isJobUnderstood(db: Queries, jobId: string, companyId: string) {
  const printed = or(eq(localRecords.jobId, jobId), eq(localRecords.id, companyId));
  const rows = await db
    .select({ text: serverRowText })
    .from(localRecords)
    .where(and(printed, eq(localRecords.deleted, false)));
  return rows.every(({ text }) => {
    const row = JSON.parse(text) as Row | null;
    return row === null || isWhollyKnown(row);
  });
}

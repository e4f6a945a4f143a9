// Reads one company's records. Deleted ones are included: callers decide what a deletion means to them.
import { withDefaults, type EntityName, type RecordOf } from "@restoration/core/records/entities";
import { and, eq, isNull } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { inCompany, records } from "./tables";

export async function findRecord<Name extends EntityName>(db: Database, companyId: string, entity: Name, id: string) {
  const [row] = await db
    .select({ data: records.data })
    .from(records)
    .where(and(inCompany(companyId), eq(records.id, id)));
  return row?.data.entity === entity ? (withDefaults(row.data) as RecordOf<Name>) : undefined;
}

/** One job's records of an entity; with a null job, those that belong to none, such as members. */
export async function listRecords<Name extends EntityName>(
  db: Database,
  companyId: string,
  entity: Name,
  jobId: string | null,
) {
  const inJob = jobId === null ? isNull(records.jobId) : eq(records.jobId, jobId);
  const rows = await db
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.companyId, companyId), inJob, eq(records.entity, entity)));
  return rows.map((row) => withDefaults(row.data) as RecordOf<Name>);
}

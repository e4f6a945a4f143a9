import type { Company } from "@restoration/core/records/company";
import type { EntityName, RecordOf, SyncedRecord } from "@restoration/core/records/entities";
import { createContext, use, useMemo } from "react";

export const CompanyContext = createContext<{ company: Company; records: SyncedRecord[] } | null>(null);

function useCompanyContext() {
  const known = use(CompanyContext);
  if (!known) throw new Error("The company is only known inside CompanyGate");
  return known;
}

export const useCompany = () => useCompanyContext().company;

/** The company's records of a kind that belongs to no job. */
export function useCompanyRecords<Name extends EntityName>(entity: Name, { withDeleted = false } = {}) {
  const { records } = useCompanyContext();
  return useMemo(
    () =>
      records.filter((record) => record.entity === entity && (withDeleted || !record.deletedAt)) as RecordOf<Name>[],
    [records, entity, withDeleted],
  );
}

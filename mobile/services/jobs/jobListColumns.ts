// What the jobs list filters, orders and searches by, kept beside each job so that no JSON is read to page or count.
import { foldForSearch } from "@restoration/core/input/searchText";
import type { SyncedRecord } from "@restoration/core/records/entities";

export function jobListColumns(record: SyncedRecord) {
  if (record.entity !== "job" || record.deletedAt) return { listStatus: null, listOrder: null, listText: null };

  const { clientName, clientContact, address, claimNumber } = record;
  // A claim number read out over the phone is typed without its dashes.
  const bareClaimNumber = claimNumber.replace(/[\s./_-]/g, "");
  return {
    listStatus: record.status,
    listOrder: record.createdAt + record.id,
    listText: foldForSearch([clientName, clientContact, address, claimNumber, bareClaimNumber].join("\n")),
  };
}

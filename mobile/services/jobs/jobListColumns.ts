// What the jobs list filters, orders and searches by, kept beside each job so that no JSON is read to page or count.
import { foldForSearch, withoutPunctuation } from "@restoration/core/input/searchText";
import type { SyncedRecord } from "@restoration/core/records/entities";

/** Raise it with any change below, so that the jobs already on a phone follow. */
export const jobListVersion = 4;

export function jobListColumns(record: SyncedRecord) {
  if (record.entity !== "job" || record.deletedAt) return { listStatus: null, listOrder: null, listText: null };

  const { clientName, clientContact, address, insurer, claimNumber, jobNumber } = record;
  const bare = [claimNumber, jobNumber, clientContact].map(withoutPunctuation);
  return {
    listStatus: record.status,
    listOrder: record.createdAt + record.id,
    listText: foldForSearch([clientName, clientContact, address, insurer, claimNumber, jobNumber, ...bare].join("\n")),
  };
}

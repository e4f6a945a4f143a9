import { authorName } from "@restoration/core/records/labels";
import type { Member } from "@restoration/core/records/member";
import { useCallback } from "react";
import { useCompanyRecords } from "./useCompany";

/** Removed members are included, with `deletedAt` set. */
export const useMembers = (): Member[] => useCompanyRecords("member", { withDeleted: true });

export function useMemberName(): (userId: string) => string {
  const members = useMembers();
  return useCallback((userId) => authorName(members, userId), [members]);
}

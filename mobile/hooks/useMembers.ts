import { authorName } from "@restoration/core/records/labels";
import type { Member } from "@restoration/core/records/member";
import { useCallback } from "react";
import { useRoster } from "./useCompany";

/** Removed members are included, with `deletedAt` set. */
export const useMembers = (): Member[] => useRoster().members;

export function useMemberName(): (userId: string) => string {
  const members = useMembers();
  return useCallback((userId) => authorName(members, userId), [members]);
}

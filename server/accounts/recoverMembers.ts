// What member rows prove after a restore: a removal, and who did the work. They never give anyone access.
import { toInstant } from "@restoration/core/records/fields";
import type { Member } from "@restoration/core/records/member";
import type { CompanyCommit } from "../sync/companyCommit";
import type { UnitOfWork } from "../sync/UnitOfWork";
import { endMembership } from "./memberships";

/** The rows' seals must be genuine, and `unit` must have loaded their ids and their users' ids. */
export async function recoverMembers(commit: CompanyCommit, unit: UnitOfWork, rows: readonly Member[], now: number) {
  const invitedBack = new Set(rows.flatMap(({ userId, deletedAt }) => (userId && !deletedAt ? userId : [])));
  for (const row of rows) {
    const { id, userId, email, deletedAt, updatedAt } = row;
    const held = unit.find(id);
    const current = held?.entity === "member" ? held : undefined;

    if (current && deletedAt && current.role !== "owner" && !invitedBack.has(userId ?? "")) {
      if (!current.deletedAt) await endMembership(commit, id);
      // The address is blank once its holder has deleted their account.
      const kept = current.userId && (email || !userId) ? current.email : "";
      const removed = { ...current, email: kept, updatedAt, deletedAt: current.deletedAt ?? deletedAt };
      if (!current.deletedAt || kept !== current.email) unit.put(removed);
    }
    // Under the user's own id, which is no membership's, so that it can never come back as a removal.
    if (userId && current?.userId !== userId && !unit.find(userId)) {
      unit.put({ ...row, id: userId, deletedAt: deletedAt ?? toInstant(now) });
    }
  }
}

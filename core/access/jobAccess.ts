// Who may edit a job and download its report, and when.
import type { Edit } from "../records/entities";
import type { Job } from "../records/job";
import { accessTime, type Entitlement } from "./entitlement";

export interface JobAccess {
  canEdit: boolean;
  canDownload: boolean;
}

type UnlockState = Pick<Job, "createdAt" | "unlockType" | "editUntil">;

export function jobAccess(job: UnlockState, entitlement: Entitlement, realTime: number): JobAccess {
  const now = accessTime(realTime, entitlement);
  const periods = entitlement.periods.map(({ from, until }) => ({ from: Date.parse(from), until: Date.parse(until) }));
  if (periods.some(({ from, until }) => from <= now && now < until)) return { canEdit: true, canDownload: true };

  // A phone with no signal cannot know that a renewal failed, so capture stays open until the server says so.
  const mayHaveRenewed =
    entitlement.subscriptionActive && entitlement.willRenew && periods.every(({ until }) => until <= now);

  if (job.unlockType !== "none") {
    return {
      canEdit: mayHaveRenewed || (job.editUntil !== null && now < Date.parse(job.editUntil)),
      canDownload: true,
    };
  }
  // A subscription counts as unlocking every job that existed while it ran.
  const createdAt = accessTime(Date.parse(job.createdAt), entitlement);
  const lapsed = periods.some(({ until }) => createdAt < until && until <= now);
  return { canEdit: mayHaveRenewed || !lapsed, canDownload: false };
}

/** Archiving or deleting a whole job, and making its report, stay possible while it is locked. */
export function needsEditRight(edit: Edit) {
  const touchesOnly = (field: string) => Object.keys(edit.fields).every((name) => name === field);
  switch (edit.entity) {
    case "company":
      return false;
    case "job":
      return !edit.fields.deletedAt && !(touchesOnly("status") && edit.fields.status === "archived");
    case "photo":
      return !touchesOnly("inReport");
    case "activity":
      return edit.fields.kind !== "report";
    default:
      return true;
  }
}

// Who may edit a job and download its report, and when.
import { dayMs } from "../drying/calendar";
import { kindOf, type Edit } from "../records/entities";
import type { Job } from "../records/job";
import { accessTime, type Entitlement } from "./entitlement";

export interface JobAccess {
  canEdit: boolean;
  canDownload: boolean;
  /** Why the job cannot be edited, in words for the user. Null while it can. */
  lockReason: string | null;
  /** Days, rounded up, until editing ends. Null when no end is in sight. */
  daysLeft: number | null;
}

export type UnlockState = Pick<Job, "createdAt" | "unlockType" | "editUntil">;

export const editingDays = 28;

export const hasOneOffUnlock = ({ unlockType }: Pick<Job, "unlockType">) =>
  unlockType === "free" || unlockType === "purchase";

const runningPeriod = ({ periods }: Entitlement, now: number) =>
  periods.find(({ from, until }) => Date.parse(from) <= now && now < Date.parse(until));

/** The last paid period is over, but nobody has heard yet that the renewal failed. */
export function awaitsRenewal(entitlement: Entitlement, realTime: number) {
  const now = accessTime(realTime, entitlement);
  const { subscriptionActive, willRenew, periods } = entitlement;
  return subscriptionActive && willRenew && periods.every(({ until }) => Date.parse(until) <= now);
}

export function jobAccess(job: UnlockState, entitlement: Entitlement, realTime: number): JobAccess {
  const now = accessTime(realTime, entitlement);
  const running = runningPeriod(entitlement, now);
  const canDownload = running !== undefined || hasOneOffUnlock(job);
  const open = (daysLeft: number | null) => ({ canEdit: true, canDownload, lockReason: null, daysLeft });
  const locked = (lockReason: string) => ({ canEdit: false, canDownload, lockReason, daysLeft: null });

  // A phone with no signal cannot know that a renewal failed, so capture stays open until the server says so.
  if ((running && entitlement.willRenew && !entitlement.renewalFailed) || awaitsRenewal(entitlement, realTime))
    return open(null);

  const endsAt = Math.max(...[running?.until, job.editUntil].map((end) => (end ? Date.parse(end) : 0)));
  if (now < endsAt) return open(Math.ceil((endsAt - now) / dayMs));
  if (hasOneOffUnlock(job)) return locked(`This job is locked: its ${editingDays} days of editing have ended.`);

  // A subscription counts as unlocking every job that existed while it ran.
  const createdAt = accessTime(Date.parse(job.createdAt), entitlement);
  const lapsed = entitlement.periods.some(({ until }) => createdAt < Date.parse(until) && Date.parse(until) <= now);
  return lapsed ? locked("This job is locked: the subscription has ended.") : open(null);
}

/**
 * How the server judges work that arrives late. It stands if it was allowed when it was made, and also if it is
 * allowed now, so that paying again releases whatever was refused.
 */
export const wasOrIsAllowed = (
  right: "canEdit" | "canDownload",
  job: UnlockState,
  entitlement: Entitlement,
  { madeAt, now }: { madeAt: number; now: number },
) => [madeAt, now].some((time) => jobAccess(job, entitlement, time)[right]);

/** Archiving or deleting a whole job, and making its report, stay possible while it is locked. */
export const needsEditRight = ({ entity, fields }: Edit) => !kindOf(entity).passesLock?.(fields);

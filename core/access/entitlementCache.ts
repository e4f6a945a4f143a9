// How far a phone may trust the entitlement that it last received, and its own clock.
import { dayMs } from "../drying/calendar";
import { AppError } from "../protocol/errors";
import { type Entitlement } from "./entitlement";
import { awaitsRenewal, jobAccess, type UnlockState } from "./jobAccess";

export interface CachedEntitlement {
  entitlement: Entitlement;
  /** By the phone's clock. */
  receivedAt: number;
  /** The latest that the phone's clock has read since, which gives away a clock wound back. */
  latestSeenAt: number;
}

/** Phones nudge their own clocks by seconds. */
export const clockNudgeMs = 60_000;
const wideDifferenceMs = 30 * 60_000;

function serverTimeAsLastKnown({ entitlement, receivedAt }: CachedEntitlement, phoneNow: number) {
  return Date.parse(entitlement.lastVerifiedAt) + Math.max(0, phoneNow - receivedAt);
}

/** The time that locks are judged by: the latest seen since the last sync, the phone's or the server's. */
export function judgingTime(cached: CachedEntitlement, phoneNow: number) {
  const latest = Math.max(phoneNow, cached.latestSeenAt);
  return Math.max(latest, serverTimeAsLastKnown(cached, latest));
}

/** Words for a phone whose clock is far from the server's, or null. */
export function clockWarning(cached: CachedEntitlement, phoneNow: number) {
  if (cached.latestSeenAt - phoneNow >= wideDifferenceMs) {
    return "This phone's clock was set back, so locks go by the latest time that it showed. Check its date and time, then sync.";
  }
  const aheadMs = phoneNow - serverTimeAsLastKnown(cached, phoneNow);
  if (Math.abs(aheadMs) < wideDifferenceMs) return null;
  return aheadMs > 0
    ? "This phone's clock is ahead of the server's, so jobs can lock early. Check its date and time."
    : "This phone's clock is behind the server's, so locks go by the server's. Check its date and time.";
}

const needsVerifying = (reason: string) =>
  new AppError("entitlement_stale", `${new AppError("entitlement_stale").message}. ${reason}`);

/** Why this phone may not build the job's report now, or null. */
export function reportBlocker(job: UnlockState, cached: CachedEntitlement, phoneNow: number) {
  const now = judgingTime(cached, phoneNow);
  if (!jobAccess(job, cached.entitlement, now).canDownload) {
    if (!awaitsRenewal(cached.entitlement, now)) return new AppError("unlock_required");
    return needsVerifying("The subscription's renewal has not been confirmed yet.");
  }
  if (phoneNow < cached.latestSeenAt - clockNudgeMs) {
    return needsVerifying("This phone's clock was set back since they were last checked.");
  }
  if (phoneNow - cached.receivedAt >= dayMs) return needsVerifying("They were last checked more than 24 hours ago.");
  return null;
}

// When a job can take a one-off unlock, and what it gets.
import { dayMs } from "../drying/calendar";
import { AppError } from "../protocol/errors";
import { toInstant } from "../records/fields";
import type { JobLog } from "../records/jobLog";
import { type Entitlement } from "./entitlement";
import { editingDays, hasOneOffUnlock } from "./jobAccess";

/** Why no unlock should be spent on this job, or null. */
export function unlockRefusal(log: JobLog, { subscriptionActive }: Pick<Entitlement, "subscriptionActive">) {
  if (hasOneOffUnlock(log.job)) return new AppError("already_unlocked");
  if (subscriptionActive) return new AppError("already_subscribed", "The subscription already covers this job");
  if (log.photos.length + log.readings.length + log.airReadings.length === 0) return new AppError("not_eligible");
  return null;
}

export const unlockFields = (unlockType: "free" | "purchase", grantedAt: number) => ({
  unlockType,
  unlockedAt: toInstant(grantedAt),
  editUntil: toInstant(grantedAt + editingDays * dayMs),
});

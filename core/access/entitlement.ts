// What a company has paid for, as the server last told it.
import { z } from "zod";
import { instant, recordId, toInstant } from "../records/fields";

export const entitlementSchema = z.object({
  companyId: recordId,
  subscriptionActive: z.boolean(),
  expiresAt: instant.nullable(),
  lastVerifiedAt: instant,
  willRenew: z.boolean(),
  /** The store is still trying, and access ends with the last period unless it succeeds. */
  renewalFailed: z.boolean().default(false),
  /** False where nothing can be bought in the app, and the server's operator grants it instead. */
  hasStore: z.boolean().default(true),
  /** Paid job unlocks that no job has taken yet. */
  credits: z.int(),
  /** Every stretch in which a subscription ran, so that an edit is judged by when it was made. */
  periods: z.array(z.object({ from: instant, until: instant })),
  /** The test store's clock, oldest first: from each real time on, access runs this far ahead. */
  clockShifts: z.array(z.object({ from: instant, offsetMs: z.number() })),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** Turns a real time into the time that access rules and the store go by. */
export const accessTime = (realTime: number, { clockShifts }: Pick<Entitlement, "clockShifts">) =>
  realTime + (clockShifts.findLast((shift) => Date.parse(shift.from) <= realTime)?.offsetMs ?? 0);

/** What a phone goes by until the server has told it anything. */
export const neverSubscribed = (companyId: string): Entitlement => ({
  companyId,
  subscriptionActive: false,
  expiresAt: null,
  lastVerifiedAt: toInstant(0),
  willRenew: false,
  renewalFailed: false,
  hasStore: true,
  credits: 0,
  periods: [],
  clockShifts: [],
});

/** Joins periods that touch or overlap, so that years of renewals travel as one. */
export function joinPeriods(periods: Entitlement["periods"]) {
  const joined: Entitlement["periods"] = [];
  for (const { from, until } of [...periods].sort((left, right) => Date.parse(left.from) - Date.parse(right.from))) {
    const last = joined.at(-1);
    if (!last || last.until < from) joined.push({ from, until });
    else if (last.until < until) last.until = until;
  }
  return joined;
}

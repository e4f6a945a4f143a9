// What a company has paid for, as the server last told it.
import { z } from "zod";
import { instant, recordId } from "../records/fields";

export const entitlementSchema = z.object({
  companyId: recordId,
  subscriptionActive: z.boolean(),
  expiresAt: instant.nullable(),
  lastVerifiedAt: instant,
  willRenew: z.boolean(),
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

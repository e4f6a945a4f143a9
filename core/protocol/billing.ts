// Unlocks, purchases and their verification.
import { z } from "zod";
import { entitlementSchema } from "../access/entitlement";
import { instant, nameText, recordId } from "../records/fields";
import { defineEndpoint } from "./endpoint";

export const productId = z.enum(["jobUnlock", "monthly"]);
export type ProductId = z.infer<typeof productId>;

export const productLabels: Record<ProductId, string> = { jobUnlock: "Job unlock", monthly: "Monthly subscription" };

/** In grace a renewal has failed and access goes on; on hold it has stopped, and the store is still trying. */
export const subscriptionStatus = z.enum(["active", "cancelled", "grace", "hold", "expired"]);
export type SubscriptionStatus = z.infer<typeof subscriptionStatus>;

export const longestReceipt = 32_768;

const unlock = z.object({
  jobId: recordId,
  unlockType: z.enum(["free", "purchase"]),
  unlockedAt: instant,
  editUntil: instant,
});
export type Unlock = z.infer<typeof unlock>;

export const unlockEndpoint = defineEndpoint({
  method: "POST",
  path: "/jobs/:id/unlock",
  summary: "Spends the company's free unlock, or a credit, on a job",
  caller: "owner",
  params: z.object({ id: recordId }),
  body: z.object({ source: z.enum(["free", "credit"]) }),
  reply: z.object({ unlock, entitlement: entitlementSchema }),
});

const order = z.discriminatedUnion("product", [
  z.object({ product: z.literal("jobUnlock"), jobId: recordId }),
  z.object({ product: z.literal("monthly") }),
]);
export type Order = z.infer<typeof order>;

/** How long an intent holds other devices back. */
export const reservedMinutes = 10;

export const createIntentEndpoint = defineEndpoint({
  method: "POST",
  path: "/purchases/intents",
  summary: "Checks that a purchase makes sense before any money moves. Replaces the device's earlier intent",
  caller: "owner",
  body: z.object({ order, deviceId: recordId }),
  reply: z.object({ accountToken: recordId }),
});

export const dropIntentEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/purchases/intents/:deviceId",
  summary: "Says that a device's purchase was called off, so that another device may buy",
  caller: "owner",
  params: z.object({ deviceId: recordId }),
});

/** What a purchase stands for now. */
const grant = z.enum(["unlock", "credit", "subscription", "ended", "refunded"]);
export type Grant = z.infer<typeof grant>;

export const verifyEndpoint = defineEndpoint({
  method: "POST",
  path: "/purchases/verify",
  summary: "Verifies a receipt and grants what it paid for, once",
  caller: "owner",
  body: z.object({
    receipt: z.string(),
    /** Which store wrote the receipt. */
    store: nameText.default("test"),
    /** The job that it was bought for. Used only when a restore from backup has lost the intent. */
    jobId: recordId.nullish(),
  }),
  reply: entitlementSchema.extend({ unlock: unlock.nullable(), grant }),
});

export const notificationEndpoint = defineEndpoint({
  method: "POST",
  path: "/purchases/notifications/:store",
  summary: "Takes a store's signed word that a purchase has changed",
  caller: "anyone",
  params: z.object({ store: nameText }),
  body: z.object({ signedPayload: z.string() }),
});

export const purchasesEndpoint = defineEndpoint({
  method: "GET",
  path: "/purchases",
  summary: "The company's payments, newest first, and the state of its subscription",
  caller: "owner",
  reply: z.object({
    entitlement: entitlementSchema,
    subscription: subscriptionStatus.nullable(),
    payments: z.array(
      z.object({
        id: z.string(),
        product: productId,
        paidAt: instant,
        until: instant.nullable(),
        refundedAt: instant.nullable(),
        /** Null for a job unlock that is still a credit. */
        jobId: recordId.nullable(),
        /** By the server's operator, and not bought in a store. */
        granted: z.boolean().default(false),
      }),
    ),
    /** Whom to ask for unlocks where the server has no store. */
    billingContact: z.string().optional(),
    termsUrl: z.string().optional(),
    privacyUrl: z.string().optional(),
  }),
});

// Sends the test store's notifications to the server's public route, as well or as badly as the panel says.
import { notificationEndpoint } from "@restoration/core/protocol/billing";
import { addressOf } from "@restoration/core/protocol/endpoint";
import { testStoreName } from "@restoration/core/protocol/testStore";
import { desc, eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { panelOf } from "./panel";
import { sign } from "./signing";
import { testNotifications } from "./tables";

const copies = { never: 0, once: 1, twice: 2 };

async function deliver(app: FastifyInstance, purchaseId: string) {
  const { statusCode } = await app.inject({
    method: notificationEndpoint.method,
    url: addressOf(notificationEndpoint, { params: { store: testStoreName } }),
    body: { signedPayload: await sign(app.context, "notification", { sub: purchaseId }) },
  });
  return statusCode === 200;
}

/** One that the server fails to take stays, and goes with the next. */
export async function sendNotifications(app: FastifyInstance, companyId: string) {
  const { db } = app.context;
  const { notifications } = await panelOf(db, companyId);
  if (notifications === "late") return;

  const waiting = await db
    .select()
    .from(testNotifications)
    .where(eq(testNotifications.companyId, companyId))
    .orderBy(desc(testNotifications.number));
  for (const { number, purchaseId } of waiting) {
    const taken = await Promise.all(Array.from({ length: copies[notifications] }, () => deliver(app, purchaseId)));
    if (taken.every(Boolean)) await db.delete(testNotifications).where(eq(testNotifications.number, number));
  }
}

// Asks our server's leave before each purchase, and tells it when one is called off.
import { createIntentEndpoint, dropIntentEndpoint } from "@restoration/core/protocol/billing";
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";
import type { ServiceBase } from "@/services/ports";
import type { AccountTokenSource } from "./Billing";
import { asResult } from "./billingResults";

const savedDeviceId = deviceValue("billingDeviceId", z.string());

export function createIntents({ api, database, newId }: Pick<ServiceBase, "api" | "database" | "newId">) {
  /** It outlasts a crash, so that the purchase this phone left open does not stand in the way of its next. */
  const readDeviceId = () =>
    database.write(async ({ db }) => {
      const deviceId = (await savedDeviceId.read(db)) ?? newId();
      await savedDeviceId.write(db, deviceId);
      return deviceId;
    });

  const accountTokenFor: AccountTokenSource = async (order) => {
    const body = { order, deviceId: await readDeviceId() };
    return asResult(api.call(createIntentEndpoint, { body }).then(({ accountToken }) => accountToken));
  };

  return {
    accountTokenFor,
    /** If the server does not hear, the intent lapses by itself. */
    drop: async () => asResult(api.call(dropIntentEndpoint, { params: { deviceId: await readDeviceId() } })),
  };
}

// The health check and the OpenAPI document.
import { setTimeout as sleep } from "node:timers/promises";
import { AppError } from "@restoration/core/protocol/errors";
import { healthEndpoint } from "@restoration/core/protocol/service";
import type { FastifyInstance } from "fastify";
import { attempts } from "../accounts/tables";
import type { ServerContext } from "../context";
import { withTempFile } from "../media/mediaFolder";
import { addRoute } from "./addRoute";

const healthDeadlineMs = 5_000;

const failsAs = (message: string) => (cause: unknown) =>
  Promise.reject(new AppError("unavailable", message, { cause }));

async function tryWriting(context: ServerContext) {
  // A count that has already expired, and so means nothing.
  const row = { key: "health", count: 0, expiresAt: 0 };
  await context.db
    .insert(attempts)
    .values(row)
    .onConflictDoUpdate({ target: attempts.key, set: row })
    .catch(failsAs("The database does not answer, or cannot be written to"));
  await withTempFile(context, { write: (file) => file.writeFile(Buffer.alloc(8192)) }, async () => undefined).catch(
    failsAs("The data folder cannot be written to"),
  );
}

export async function serviceRoutes(app: FastifyInstance) {
  // Callers share the check that is under way, so that asking often makes no more work.
  let checking: Promise<void> | undefined;
  addRoute(app, healthEndpoint, async () => {
    checking ??= tryWriting(app.context).finally(() => (checking = undefined));
    const late = sleep(healthDeadlineMs, undefined, { ref: false }).then(failsAs("Writing takes too long"));
    await Promise.race([checking, late]);
    return { status: "ok" as const };
  });

  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
}

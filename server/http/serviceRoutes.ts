// The health check and the OpenAPI document.
import { AppError } from "@restoration/core/protocol/errors";
import { healthEndpoint } from "@restoration/core/protocol/service";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { addRoute } from "./addRoute";

export async function serviceRoutes(app: FastifyInstance) {
  addRoute(app, healthEndpoint, async () => {
    try {
      await app.context.db.execute(sql`select 1`);
    } catch (cause) {
      throw new AppError("unavailable", "The database does not answer", { cause });
    }
    return { status: "ok" as const };
  });

  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
}

import { constants } from "node:zlib";
import compress from "@fastify/compress";
import { syncEndpoint } from "@restoration/core/protocol/sync";
import { limits } from "@restoration/core/records/limits";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/addRoute";
import { exchange } from "./exchange";

export async function syncRoutes(app: FastifyInstance) {
  const { context } = app;
  // By default one key named __proto__ would fail the whole request.
  app.addContentTypeParser("application/json", { parseAs: "string" }, app.getDefaultJsonParser("remove", "remove"));
  await app.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 },
  });

  addRoute(
    app,
    syncEndpoint,
    async ({ caller, body, reply }) => reply.type("application/json").send(await exchange(context, caller, body)),
    { bodyLimit: limits.syncBytes },
  );
}

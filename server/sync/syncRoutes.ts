import { constants } from "node:zlib";
import compress from "@fastify/compress";
import { earlierWorkEndpoint } from "@restoration/core/protocol/earlierWork";
import { syncEndpoint } from "@restoration/core/protocol/sync";
import { limits } from "@restoration/core/records/limits";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/addRoute";
import { holdsTooManyValues } from "../http/holdsTooManyValues";
import { reconcileRecovered } from "../media/reconcile";
import { exchange, tooManyChanges } from "./exchange";
import { belongsHere } from "./lostCompanies";
import { createRecordQuota } from "./recordQuota";
import { addWaitRoute } from "./waitRoute";

/** More than the largest record has, with the version of each of its fields. */
const valuesPerChange = 150;

export async function syncRoutes(app: FastifyInstance) {
  const { context } = app;
  const withRoom = createRecordQuota(context);
  // By default one key named __proto__ would fail the whole request.
  const parse = app.getDefaultJsonParser("remove", "remove");
  app.addContentTypeParser("application/json", { parseAs: "buffer" }, (request, body: Buffer, done) =>
    holdsTooManyValues(body, limits.syncChanges * valuesPerChange)
      ? done(tooManyChanges())
      : parse(request, body.toString(), done),
  );
  await app.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 },
  });

  addRoute(
    app,
    syncEndpoint,
    async ({ caller, body, reply }) => {
      const run = async () => (await exchange(context, caller, body)).text;
      const answer = await (body.changes.length > 0 ? withRoom(caller.companyId, run) : run());
      if (body.recovered) await reconcileRecovered(app, caller.companyId, body.recovered);
      return reply.type("application/json").send(answer);
    },
    { bodyLimit: limits.syncBytes },
  );
  addWaitRoute(app);
  addRoute(app, earlierWorkEndpoint, async ({ caller, body }) => ({
    belongsHere: await belongsHere(context, caller, body),
  }));
}

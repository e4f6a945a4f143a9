// The API: every subject's routes on one Fastify instance.
import swagger from "@fastify/swagger";
import { AppError } from "@restoration/core/protocol/errors";
import fastify from "fastify";
import { jsonSchemaTransform, validatorCompiler } from "fastify-type-provider-zod";
import { accountRoutes } from "./accounts/accountRoutes";
import { billingRoutes } from "./billing/billingRoutes";
import type { ServerContext } from "./context";
import { exportRoutes } from "./export/exportRoutes";
import { warnOfUndeclaredProxy } from "./http/callerAddress";
import { describeForLog, replyWithError } from "./http/errorReplies";
import { createFairShares } from "./http/fairShares";
import { serviceRoutes } from "./http/serviceRoutes";
import { mediaRoutes } from "./media/mediaRoutes";
import { createStorageQuota } from "./media/storageQuota";
import { RequestLog } from "./monitoring/requestLog";
import manifest from "./package.json";
import { printingRoutes } from "./printing/routes";
import { reportFileRoutes } from "./reports/reportFileRoutes";
import { syncRoutes } from "./sync/syncRoutes";
import { testStoreRoutes } from "./test-store/testStoreRoutes";

const subjects = [
  serviceRoutes,
  accountRoutes,
  syncRoutes,
  mediaRoutes,
  reportFileRoutes,
  printingRoutes,
  exportRoutes,
  billingRoutes,
  testStoreRoutes,
];

/** Longer than a print, the slowest thing that a caller waits for. */
const longestSilenceMs = 200_000;

/** Not yet listening, so that the caller can add to it. Closing it leaves the context open. */
export async function buildServer(context: ServerContext) {
  const app = fastify({
    trustProxy: context.settings.trustProxy,
    connectionTimeout: longestSilenceMs,
    frameworkErrors: replyWithError,
    logController: new RequestLog(),
    logger: {
      level: context.settings.logLevel,
      stream: context.output,
      // The route's pattern stands in for the address, which can hold a mailed token.
      serializers: { err: describeForLog, req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });
  app.decorate("context", context);
  app.decorate("shares", createFairShares());
  app.decorate("withRoom", createStorageQuota(context));
  app.setValidatorCompiler(validatorCompiler);
  // Handlers' replies are checked by the type checker, and again by the app that parses them.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(new AppError("not_found")));
  warnOfUndeclaredProxy(app);

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Restoration Job Reporting", version: manifest.version },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
  });

  for (const routes of subjects) await app.register(routes);
  return app;
}

// Prometheus metrics. They have a listener of their own, so that no proxy in front of the API makes them public.
import fastify, { type FastifyInstance } from "fastify";
import { collectDefaultMetrics, Histogram, Registry } from "prom-client";
import { routeOf } from "./requestLog";

/** Measures `app`, and gives the server that reports on it, not yet listening. */
export function metricsServerFor(app: FastifyInstance) {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: "http_request_duration_seconds",
    help: "Time taken to answer a request",
    labelNames: ["method", "route", "status"],
    buckets: [0.01, 0.05, 0.25, 1, 5, 30],
    registers: [register],
  });
  app.addHook("onResponse", async (request, { statusCode, elapsedTime }) => {
    durations.observe({ method: request.method, route: routeOf(request), status: statusCode }, elapsedTime / 1000);
  });

  const metrics = fastify({ forceCloseConnections: true });
  metrics.get("/metrics", async (_, reply) => reply.type(register.contentType).send(await register.metrics()));
  app.addHook("onClose", () => metrics.close());
  return metrics;
}

// Where a request comes from, as far as limits are concerned.
import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";

/** An IPv6 network counts as one caller, because whoever has one address in it has them all. */
export const callerAddress = ({ ip }: FastifyRequest) => normalizeIP(ip ?? "");

const warnEveryMs = 3_600_000;
const consequence = "so all users count as one caller and share its limits. Put the proxy's address in TRUST_PROXY";

export function warnOfUndeclaredProxy(app: FastifyInstance) {
  const { settings, now } = app.context;
  // The server itself speaks no TLS, and a proxy need not send any header that gives it away.
  if (settings.publicUrl.startsWith("https:") && !settings.trustProxy) {
    app.log.warn(`PUBLIC_URL leads through a proxy that is not declared, ${consequence}`);
  }

  let warnedAt = -Infinity;
  app.addHook("onRequest", async ({ headers, ip, socket }) => {
    const client = headers["x-forwarded-for"] ?? headers["x-real-ip"] ?? headers.forwarded;
    if (!client || client === ip || ip !== socket.remoteAddress || now() - warnedAt < warnEveryMs) return;
    warnedAt = now();
    app.log.warn(`A proxy at ${ip} is not declared, or sends no X-Forwarded-For, ${consequence}`);
  });
}

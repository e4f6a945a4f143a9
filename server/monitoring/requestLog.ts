// Says in the log who made each request: by network address and ids, never by name or content.
import { LogController, type FastifyReply, type FastifyRequest } from "fastify";
import type { Callers } from "../http/caller";

/** The route's pattern stands in for its address, which can hold a mailed token. */
export const routeOf = (request: FastifyRequest) => request.routeOptions.url ?? "unknown";

/** One line a request, at its end. Every other line that it causes names the same caller. */
export class RequestLog extends LogController {
  override incomingRequest(request: FastifyRequest, reply: FastifyReply) {
    request.log = reply.log = request.log.child({
      address: request.ip,
      method: request.method,
      route: routeOf(request),
    });
  }

  override requestCompleted(err: Error | null | undefined, _: FastifyRequest, reply: FastifyReply) {
    const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    if (err) reply.log.error({ ...outcome, err }, "request");
    else reply.log.info(outcome, "request");
  }
}

export function nameInLog(reply: FastifyReply, caller: Callers[keyof Callers]) {
  if (!caller) return;
  const companyId = "companyId" in caller ? caller.companyId : caller.membership?.companyId;
  reply.request.log = reply.log = reply.log.child({ userId: caller.userId, companyId });
}

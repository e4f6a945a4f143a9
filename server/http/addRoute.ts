// Serves one endpoint from core: checks the caller, gives them their share, parses the request, and documents it.
import { once } from "node:events";
import { companyHeader } from "@restoration/core/protocol/accounts";
import type { Endpoint, ParsedRequestOf, ReplyOf } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from "fastify";
import { identify } from "../accounts/identify";
import type { ServerContext } from "../context";
import { nameInLog } from "../monitoring/requestLog";
import { admit, type Callers } from "./caller";
import { callerAddress } from "./callerAddress";
import { smallBytes, type FairShares } from "./fairShares";
import { schemaOf } from "./schemaOf";

declare module "fastify" {
  interface FastifyInstance {
    context: ServerContext;
    shares: FairShares;
  }
}

type Call<Described extends Endpoint> = ParsedRequestOf<Described> & {
  caller: Callers[Described["caller"]];
  /** The caller's network address. */
  from: string;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A request that has taken longer than this to arrive, or waited longer, may have outlasted its sender's access. */
const recheckAfterMs = 1_000;
const usualBodyBytes = 256 * 1024;

interface Admitted {
  caller: Callers[keyof Callers];
  holder: string;
  at: number;
  endTurn?: (status: number) => void;
}

interface RouteOptions extends Pick<RouteShorthandOptions, "bodyLimit"> {
  /**
   * For a reply that stays open: it takes none of its company's turns and may be silent for ever. The route must
   * limit its own number, and end its replies in a `preClose` hook.
   */
  staysOpen?: boolean;
}

/** Whose share of the server a call uses. A stranger's slow mail must not hold up their neighbours' sign-ins. */
function holderOf(caller: Callers[keyof Callers], request: FastifyRequest) {
  if (!caller) return `${callerAddress(request)} ${request.routeOptions.url}`;
  return "companyId" in caller ? caller.companyId : caller.userId;
}

export function addRoute<Described extends Endpoint>(
  app: FastifyInstance,
  endpoint: Described,
  handle: (call: Call<Described>) => Promise<ReplyOf<Described> | FastifyReply>,
  { staysOpen = false, ...options }: RouteOptions = {},
) {
  const { context, shares } = app;
  const isPublic = endpoint.caller === "anyone";
  const carriesFile = Boolean(endpoint.accepts ?? endpoint.returns);
  // A file with no limit of its own is streamed to the disk.
  const isStreamed = endpoint.accepts && !options.bodyLimit;
  const { bodyLimit = isPublic ? smallBytes : usualBodyBytes } = options;

  const admitted = new WeakMap<FastifyRequest, Admitted>();
  const admitCaller = ({ headers: { authorization, [companyHeader]: company } }: FastifyRequest) =>
    admit(endpoint.caller, () =>
      shares.lookups.run(authorization ?? "", () => identify(context, authorization, company)),
    );

  // Before the body is read, so that a stranger cannot make the server take one in.
  async function onRequest(request: FastifyRequest, reply: FastifyReply) {
    // A reply queued behind another on its connection never hears of a hang-up, and would keep its share for ever.
    if (!reply.raw.socket) await once(reply.raw, "socket");
    const caller = await admitCaller(request);
    nameInLog(reply, caller);
    const holder = holderOf(caller, request);
    admitted.set(request, { caller, holder, at: context.now() });
    if (!isStreamed) await shares.admitBody(holder, reply, { bodyLimit, isPublic });
  }

  async function answer(early: Admitted, request: FastifyRequest, reply: FastifyReply) {
    if (staysOpen) request.raw.setTimeout(0);
    else early.endTurn = await shares.beginTurn(early.holder, carriesFile);
    try {
      const { params, query, body } = request;
      const caller = context.now() - early.at < recheckAfterMs ? early.caller : await admitCaller(request);
      const call = { params, query, body, caller, from: callerAddress(request), request, reply };
      const result = await handle(call as unknown as Call<Described>);
      // A handler that returns `reply` has answered by itself, and awaiting it waited for that answer's end.
      if (!reply.sent && !reply.raw.destroyed) return result ?? {};
    } catch (error) {
      if (error instanceof AppError) early.endTurn?.(error.status);
      throw error;
    } finally {
      early.endTurn?.(reply.statusCode);
    }
  }

  app.route({
    bodyLimit,
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    onRequest,
    handler: async (request, reply) => {
      const early = admitted.get(request);
      if (!early) throw new AppError("internal");
      return shares.keepBodyFor(reply, answer(early, request, reply));
    },
    onSend: (request, reply, payload, done) => {
      const early = admitted.get(request);
      if (early && !carriesFile) {
        // A slow link then costs its company some memory, and none of its turns.
        early.endTurn?.(reply.statusCode);
        shares.admitReply(early.holder, reply, payload);
      }
      done();
    },
  });
}

// Serves one endpoint from core: checks the caller, parses the request, and documents both.
import { companyHeader } from "@restoration/core/protocol/accounts";
import type { Endpoint, ParsedRequestOf, ReplyOf } from "@restoration/core/protocol/endpoint";
import { errorReply } from "@restoration/core/protocol/errors";
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, RouteShorthandOptions } from "fastify";
import { z } from "zod";
import { identify } from "../accounts/identify";
import type { ServerContext } from "../context";
import { admit, type Callers } from "./caller";
import { callerAddress } from "./callerAddress";

declare module "fastify" {
  interface FastifyInstance {
    context: ServerContext;
  }
}

type Call<Described extends Endpoint> = ParsedRequestOf<Described> & {
  caller: Callers[Described["caller"]];
  /** The caller's network address. */
  from: string;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A body that takes longer than this to arrive may have outlasted its sender's access. */
const recheckAfterMs = 1_000;

const fileBytes = z.unknown().meta({ type: "string", format: "binary" });
const fileReply = (type: string) => ({ content: { [type]: { schema: fileBytes } } });

function schemaOf({ summary, caller, params, query, body, accepts, reply, returns }: Endpoint): FastifySchema {
  return {
    summary,
    security: caller === "anyone" ? [] : [{ accessToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(accepts && { consumes: accepts, body: fileBytes }),
    response: { 200: returns ? fileReply(returns) : (reply ?? z.object({})), default: errorReply },
  };
}

export function addRoute<Described extends Endpoint>(
  app: FastifyInstance,
  endpoint: Described,
  handle: (call: Call<Described>) => Promise<ReplyOf<Described> | FastifyReply>,
  options: Omit<RouteShorthandOptions, "schema" | "onRequest"> = {},
) {
  const admitted = new WeakMap<FastifyRequest, { caller: Callers[keyof Callers]; at: number }>();
  const admitCaller = ({ headers: { authorization, [companyHeader]: company } }: FastifyRequest) =>
    admit(endpoint.caller, () => identify(app.context, authorization, company));
  app.route({
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    // Before the body is read, so that a stranger cannot make the server take one in.
    onRequest: async (request) => {
      admitted.set(request, { caller: await admitCaller(request), at: app.context.now() });
    },
    handler: async (request, reply) => {
      const { params, query, body } = request;
      const early = admitted.get(request);
      const caller = early && app.context.now() - early.at < recheckAfterMs ? early.caller : await admitCaller(request);
      const call = { params, query, body, caller, from: callerAddress(request), request, reply };
      const answer = await handle(call as unknown as Call<Described>);
      // A handler that returns `reply` has answered by itself, and awaiting it waited for that answer's end.
      if (!reply.sent && !reply.raw.destroyed) return answer ?? {};
    },
  });
}

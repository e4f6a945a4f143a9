// Serves one endpoint from core: checks the caller, parses the request, and documents both.
import { companyHeader } from "@restoration/core/protocol/accounts";
import type { Endpoint, ParsedRequestOf, ReplyOf } from "@restoration/core/protocol/endpoint";
import { errorReply } from "@restoration/core/protocol/errors";
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, RouteShorthandOptions } from "fastify";
import { z } from "zod";
import { identify } from "../accounts/identify";
import type { ServerContext } from "../context";
import { admit, type Callers } from "./caller";

declare module "fastify" {
  interface FastifyInstance {
    context: ServerContext;
  }
}

type Call<Described extends Endpoint> = ParsedRequestOf<Described> & {
  caller: Callers[Described["caller"]];
  request: FastifyRequest;
  reply: FastifyReply;
};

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
  const callers = new WeakMap<FastifyRequest, Callers[keyof Callers]>();
  app.route({
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    // Before the body is read, so that a stranger cannot make the server take one in.
    onRequest: async (request) => {
      const { authorization, [companyHeader]: company } = request.headers;
      callers.set(request, await admit(endpoint.caller, () => identify(app.context, authorization, company)));
    },
    handler: async (request, reply) => {
      const { params, query, body } = request;
      const call = { params, query, body, caller: callers.get(request), request, reply };
      const answer = await handle(call as unknown as Call<Described>);
      // A handler that returns `reply` has answered by itself, and awaiting it waited for that answer's end.
      if (!reply.sent && !reply.raw.destroyed) return answer ?? {};
    },
  });
}

// An endpoint as Fastify validates and documents it.
import type { Endpoint } from "@restoration/core/protocol/endpoint";
import { errorReply } from "@restoration/core/protocol/errors";
import type { FastifySchema } from "fastify";
import { z } from "zod";

const fileBytes = z.unknown().meta({ type: "string", format: "binary" });
const fileReply = (type: string) => ({ content: { [type]: { schema: fileBytes } } });

export function schemaOf({ summary, caller, params, query, body, accepts, reply, returns }: Endpoint): FastifySchema {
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

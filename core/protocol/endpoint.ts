// One description of an HTTP call, from which the server's route, the app's call and the OpenAPI page all follow.
import type { z } from "zod";

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "DELETE";
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** A user is anyone signed in, with or without a company. */
  caller: "anyone" | "user" | "member" | "owner";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The media types of a body that is a file. */
  accepts?: readonly string[];
  reply?: z.ZodType;
  /** The media type of a reply that is a file. */
  returns?: string;
}

export const defineEndpoint = <const Described extends Endpoint>(endpoint: Described) => endpoint;

type RequestPart = "params" | "query" | "body";

/** What a caller passes. */
export type RequestOf<Described extends Endpoint> = {
  [Part in RequestPart & keyof Described]: z.input<Described[Part]>;
};

/** What the server's handler receives. */
export type ParsedRequestOf<Described extends Endpoint> = {
  [Part in RequestPart & keyof Described]: z.output<Described[Part]>;
};

export type ReplyOf<Described extends Endpoint> = Described extends { reply: infer Reply } ? z.output<Reply> : unknown;

export interface AddressParts {
  params?: object;
  query?: object;
}

/** The path and query of one call, with every value escaped. */
export function addressOf({ path }: Endpoint, { params = {}, query = {} }: AddressParts = {}) {
  const escaped = (values: object) =>
    Object.entries(values).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, encodeURIComponent(String(value))] as const],
    );
  const filled = escaped(params).reduce((address, [name, value]) => address.replace(`:${name}`, value), path);
  const search = escaped(query).map(([name, value]) => `${name}=${value}`);
  return search.length > 0 ? `${filled}?${search.join("&")}` : filled;
}

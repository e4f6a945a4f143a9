// One HTTP call to our server. Anything short of a whole, valid reply within the deadline counts as being offline.
import {
  addressOf,
  type AddressParts,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
} from "@restoration/core/protocol/endpoint";
import { AppError, errorReply, isErrorCode } from "@restoration/core/protocol/errors";
import { z } from "zod";
import type { Clock } from "../ports";

const deadlineMs = 30_000;
const emptyReply = z.strictObject({});

export interface TransportPorts {
  baseUrl: string;
  fetch(url: string, request: RequestInit): Promise<Pick<Response, "status" | "text">>;
  clock: Clock;
}

interface SendOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** The server's own refusal. A proxy's or a captive portal's says nothing about the request, its size apart. */
function refusalOf(status: number, json: unknown) {
  const { data } = errorReply.safeParse(json);
  const refusal = data && isErrorCode(data.code) ? new AppError(data.code, data.message) : null;
  return refusal?.status === status ? refusal : new AppError(status === 413 ? "too_large" : "offline");
}

function parseReply({ reply = emptyReply }: Endpoint, status: number, text: string) {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw refusalOf(status, null);
  }
  if (status !== 200) throw refusalOf(status, json);
  const parsed = reply.safeParse(json);
  if (!parsed.success) throw new AppError("offline");
  return parsed.data;
}

export function createTransport({ baseUrl, fetch, clock }: TransportPorts) {
  const urlOf = (endpoint: Endpoint, address: AddressParts) => baseUrl + addressOf(endpoint, address);

  async function exchange(url: string, request: RequestInit, signal?: AbortSignal) {
    if (signal?.aborted) throw new AppError("offline");
    const controller = new AbortController();
    const abort = () => controller.abort();
    const cancelDeadline = clock.schedule(deadlineMs, abort);
    signal?.addEventListener("abort", abort);
    try {
      return await new Promise<{ status: number; text: string }>((resolve, reject) => {
        // A native request can ignore its signal, so the deadline does not wait for it.
        controller.signal.addEventListener("abort", reject);
        fetch(url, { ...request, signal: controller.signal })
          .then(async (response) => ({ status: response.status, text: await response.text() }))
          .then(resolve, reject);
      });
    } catch (cause) {
      throw new AppError("offline", undefined, { cause });
    } finally {
      cancelDeadline();
      signal?.removeEventListener("abort", abort);
    }
  }

  async function send<Described extends Endpoint>(
    endpoint: Described,
    request: RequestOf<Described>,
    { headers = {}, signal }: SendOptions = {},
  ) {
    const { body, ...address } = request as AddressParts & { body?: unknown };
    const content =
      body === undefined
        ? { headers }
        : { headers: { ...headers, "content-type": "application/json" }, body: JSON.stringify(body) };
    const { status, text } = await exchange(urlOf(endpoint, address), { method: endpoint.method, ...content }, signal);
    return parseReply(endpoint, status, text) as ReplyOf<Described>;
  }

  return { urlOf, send };
}

export type Transport = ReturnType<typeof createTransport>;

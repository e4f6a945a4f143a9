// One HTTP call to our server. Anything short of a whole, valid reply within the deadline counts as being offline.
import { addressOf, type AddressParts, type Endpoint, type RequestOf } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import { parseReply } from "@restoration/core/protocol/replies";
import type { Clock } from "../ports";

const usualDeadlineMs = 30_000;

export interface TransportPorts {
  baseUrl: string;
  fetch(url: string, request: RequestInit): Promise<Pick<Response, "status" | "text">>;
  clock: Clock;
}

interface SendOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  deadlineMs?: number;
}

export function createTransport({ baseUrl, fetch, clock }: TransportPorts) {
  const urlOf = (endpoint: Endpoint, address: AddressParts) => baseUrl + addressOf(endpoint, address);

  async function exchange(url: string, request: RequestInit, { signal, deadlineMs = usualDeadlineMs }: SendOptions) {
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
    { headers = {}, ...options }: SendOptions = {},
  ) {
    const { body, ...address } = request as AddressParts & { body?: unknown };
    const content =
      body === undefined
        ? { headers }
        : { headers: { ...headers, "content-type": "application/json" }, body: JSON.stringify(body) };
    const { status, text } = await exchange(urlOf(endpoint, address), { method: endpoint.method, ...content }, options);
    return parseReply(endpoint, status, text);
  }

  return { urlOf, send };
}

export type Transport = ReturnType<typeof createTransport>;

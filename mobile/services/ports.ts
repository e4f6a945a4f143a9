// What services are handed, so that the same code runs on a phone, in a browser and in Node.
import type { AddressParts, Endpoint, ReplyOf, RequestOf } from "@restoration/core/protocol/endpoint";
import type { Member } from "@restoration/core/records/member";
import type { LocalDatabase } from "@/database/LocalDatabase";

export interface Clock {
  now(): number;
  /** Runs the task once after the delay. The function returned cancels it. */
  schedule(delayMs: number, task: () => void): () => void;
}

export interface Identity {
  userId: string;
  companyId: string;
  role: Member["role"];
}

export interface SignedRequest {
  url: string;
  method: Endpoint["method"];
  headers: Record<string, string>;
}

/** Failures are AppErrors: the server's own code, or "offline" when no whole, valid reply came in time. */
export interface Api {
  /** A JSON call, with its reply parsed by the endpoint's schema. */
  call<Described extends Endpoint>(
    endpoint: Described,
    request: RequestOf<Described>,
    options?: { signal?: AbortSignal; deadlineMs?: number },
  ): Promise<ReplyOf<Described>>;
  /** Signs a transfer that the caller makes itself, and repeats it once, refreshed, if it answers 401. */
  transfer<Outcome extends { status: number }>(
    endpoint: Endpoint,
    address: AddressParts,
    attempt: (request: SignedRequest) => Promise<Outcome>,
  ): Promise<Outcome>;
}

export interface ServiceBase {
  identity: Identity;
  api: Api;
  clock: Clock;
  database: LocalDatabase;
  newId(): string;
  /** From 0 up to 1. */
  random(): number;
  /** For a failure that nobody is waiting on and that the code did not expect. */
  reportError(error: unknown): void;
}

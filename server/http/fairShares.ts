// What one company, or one caller who has none, may take of this process. Past its share it waits, and then is refused.
import { AppError } from "@restoration/core/protocol/errors";
import type { FastifyReply } from "fastify";
import { createMemoryBudget } from "./memoryBudget";
import { createTurns } from "./turns";

/** Bodies and replies up to this size never wait for memory. It is also all that a stranger may send. */
export const smallBytes = 32 * 1024;
/** Twice this is the app's own deadline, so a phone hears why it was refused. */
const longestWaitMs = 15_000;
/** A body has this long to arrive, and more for its size. */
const graceMs = { stranger: 10_000, user: 30_000 };
const slowestBytesPerMs = 64;

/** The socket's own timeout is for silence, which a body sent a byte at a time never meets. */
function limitArrival(reply: FastifyReply, deadlineMs: number) {
  const refuse = () => {
    if (reply.request.raw.complete || reply.sent) return;
    reply.header("connection", "close").send(new AppError("rate_limited", "The request took too long to arrive"));
  };
  const deadline = setTimeout(refuse, deadlineMs);
  onceOver(reply, () => clearTimeout(deadline));
}

function onceOver(reply: FastifyReply, end: () => void) {
  if (reply.raw.destroyed) end();
  else reply.raw.once("close", end);
}

export function createFairShares() {
  const hold = createMemoryBudget();
  const largeBodies = createTurns({ each: 2, longestWaitMs });
  const handling = new WeakMap<FastifyReply, Promise<unknown>>();

  return {
    /** Looking a token up, before its company is known. */
    lookups: createTurns({ each: 2, longestWaitMs }),
    calls: createTurns({ each: 4, longestWaitMs }),
    /** Apart from other calls, because a file keeps its turn for as long as the link takes. */
    transfers: createTurns({ each: 16, all: 400, longestWaitMs }),

    /** Call it before the body is read: until then it costs the server nothing. */
    async admitBody(holder: string, reply: FastifyReply, rules: { bodyLimit: number; isPublic: boolean }) {
      const { "content-length": declared = 0, "transfer-encoding": isChunked } = reply.request.headers;
      const bytes = isChunked ? rules.bodyLimit : Number(declared);
      // One that is declared too large is refused unread.
      if (bytes === 0 || bytes > rules.bodyLimit) return;
      if (bytes > smallBytes) {
        // A caller who hangs up frees nothing until the handler has done with the body.
        const afterUse = (end: () => void) =>
          onceOver(reply, () => void Promise.allSettled([handling.get(reply)]).then(end));
        afterUse(await largeBodies.begin(holder));
        afterUse(hold(holder, bytes));
      }
      limitArrival(reply, (rules.isPublic ? graceMs.stranger : graceMs.user) + bytes / slowestBytesPerMs);
    },

    keepBodyFor<Result>(reply: FastifyReply, work: Promise<Result>) {
      handling.set(reply, work);
      return work;
    },

    admitReply(holder: string, reply: FastifyReply, payload: unknown) {
      if (typeof payload === "string" && payload.length > smallBytes) onceOver(reply, hold(holder, payload.length));
    },
  };
}

export type FairShares = ReturnType<typeof createFairShares>;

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
/** A turn that ends at a limit rests, or a caller who asks again at once would keep the process busy refusing. */
const restMs = { call: 25, largeBody: 250 };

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

function endOrRest(end: () => void, status: number, rest: number) {
  if (status === 413 || status === 429) setTimeout(end, rest);
  else end();
}

export function createFairShares() {
  const hold = createMemoryBudget();
  const largeBodies = createTurns({ each: 2, longestWaitMs });
  const calls = createTurns({ each: 4, longestWaitMs });
  // Apart from other calls, because a file keeps its turn for as long as the link takes.
  const transfers = createTurns({ each: 16, all: 400, longestWaitMs });
  const handling = new WeakMap<FastifyReply, Promise<unknown>>();

  return {
    /** Looking a token up, before its company is known. */
    lookups: createTurns({ each: 2, longestWaitMs }),

    /** Resolves with the function that ends the turn, given the reply's status. */
    async beginTurn(holder: string, carriesFile: boolean) {
      let end: (() => void) | undefined = await (carriesFile ? transfers : calls).begin(holder);
      return (status: number) => {
        if (end) endOrRest(end, status, restMs.call);
        end = undefined;
      };
    },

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
        const endTurn = await largeBodies.begin(holder);
        afterUse(() => endOrRest(endTurn, reply.statusCode, restMs.largeBody));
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

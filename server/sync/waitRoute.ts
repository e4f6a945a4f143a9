// Holds a device's request until its company changes: a plain reply, late, which any proxy and any `fetch` can carry.
import { AppError } from "@restoration/core/protocol/errors";
import { longestWaitSeconds, waitEndpoint } from "@restoration/core/protocol/sync";
import { schemaVersion } from "@restoration/core/sync/schemaVersions";
import type { FastifyInstance } from "fastify";
import { identify } from "../accounts/identify";
import { addRoute } from "../http/addRoute";
import type { CompanyMember } from "../http/caller";
import { createTurns } from "../http/turns";
import { formatCursor, parseCursor, readHead } from "./cursor";
import { exchange } from "./exchange";
import { listenForNotices, type Notice } from "./notices";

/** In one process. A device that is turned away polls. */
export const mostWaiting = { ofCompany: 500, inAll: 10_000 };

/** One save brings a sync from each colleague. Past this many a second, news waits its turn, and saves do not. */
const toldPerSecond = { each: 25, all: 50 };

/** More than one save makes. A device that is further behind fetches the rest at its own pace. */
const mostRowsWithAnswer = 50;

interface Waiter {
  head: number;
  deviceId?: string;
  /** It has moved on from the cursor that it waits with. */
  hasSynced?: boolean;
  hear: () => void;
  end: () => void;
}

function awaitable<Value>(value: Value) {
  let settle!: () => void;
  const promise = new Promise<Value>((resolve) => (settle = () => resolve(value)));
  return [promise, settle] as const;
}

export function addWaitRoute(app: FastifyInstance) {
  const { context } = app;
  const waiting = new Map<string, Set<Waiter>>();
  const telling = createTurns({ ...toldPerSecond, longestWaitMs: longestWaitSeconds * 1000 });
  let count = 0;
  let isClosing = false;
  let listening: ReturnType<typeof listenForNotices> | undefined;

  function onNotice({ companyId, head = Infinity, deviceId }: Notice) {
    for (const waiter of waiting.get(companyId) ?? []) {
      if (head <= waiter.head) continue;
      if (deviceId && deviceId === waiter.deviceId) waiter.hasSynced = true;
      else waiter.hear();
    }
  }

  /** Each device asks again, which finds whatever it missed. */
  function endAll() {
    for (const waiters of waiting.values()) for (const { end } of waiters) end();
  }

  function onLost() {
    listening = undefined;
    endAll();
  }

  const listen = () =>
    (listening ??= listenForNotices(context, onNotice, onLost).catch((cause: unknown) => {
      listening = undefined;
      throw new AppError("unavailable", undefined, { cause });
    }));

  function enter(companyId: string, waiter: Waiter) {
    const waiters = waiting.get(companyId) ?? new Set();
    if (isClosing) throw new AppError("unavailable");
    if (waiters.size >= mostWaiting.ofCompany || count >= mostWaiting.inAll) {
      throw new AppError("rate_limited", "Too many devices are waiting for changes. Sync from time to time instead");
    }
    waiting.set(companyId, waiters.add(waiter));
    count++;
    return function leave() {
      count--;
      waiters.delete(waiter);
      if (waiters.size === 0) waiting.delete(companyId);
    };
  }

  async function syncText(caller: CompanyMember, cursor: string) {
    const request = { schemaVersion, cursor, changes: [], pageSize: mostRowsWithAnswer };
    const { hasMore, restored, text } = await exchange(context, caller, request);
    return hasMore || restored ? undefined : text;
  }

  app.addHook("preClose", (done) => {
    isClosing = true;
    endAll();
    done();
  });
  app.addHook("onClose", () => Promise.allSettled([listening?.then((stop) => stop())]));

  addRoute(
    app,
    waitEndpoint,
    async ({ caller, body: { cursor, deviceId, seconds, withSync }, request, reply }) => {
      const { companyId } = caller;
      const [[news, hear], [over, end]] = [awaitable(true), awaitable(false)];
      const waiter: Waiter = { head: parseCursor(cursor).head, deviceId, hear, end };
      const leave = enter(companyId, waiter);
      const timer = setTimeout(end, seconds * 1000);
      reply.raw.once("close", end);
      // A commit ends the waits of a whole company at once, and they must not take every connection.
      const inTurn = <Result>(read: () => Promise<Result>) => app.shares.lookups.run(companyId, read);
      try {
        // Listening first, so that no commit falls between the look and the wait.
        await listen();
        if (formatCursor(await inTurn(() => readHead(context.db, companyId))) !== cursor) hear();
        if (!(await Promise.race([news, over]))) return { changed: false };
        await Promise.race([telling.begin(companyId).then((endTurn) => setTimeout(endTurn, 1000).unref()), over]);
        const [{ membership }, sync] = await Promise.all([
          inTurn(() => identify(context, request.headers.authorization, companyId)),
          withSync && !waiter.hasSynced && inTurn(() => syncText(caller, cursor)),
        ]);
        if (!membership) throw new AppError("no_company");
        return sync ? reply.type("application/json").send(`{"changed":true,"sync":${sync}}`) : { changed: true };
      } finally {
        clearTimeout(timer);
        leave();
      }
    },
    { staysOpen: true, bodyLimit: 1024 },
  );
}

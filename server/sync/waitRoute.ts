// Holds a device's request until its company changes: a plain reply, late, which any proxy and any `fetch` can carry.
import { AppError } from "@restoration/core/protocol/errors";
import { waitEndpoint } from "@restoration/core/protocol/sync";
import type { FastifyInstance } from "fastify";
import { identify } from "../accounts/identify";
import { addRoute } from "../http/addRoute";
import { formatCursor, parseCursor, readHead } from "./cursor";
import { listenForNotices } from "./notices";

/** In one process. A device that is turned away polls. */
export const mostWaiting = { ofCompany: 500, inAll: 10_000 };

interface Waiter {
  head: number;
  end: (changed: boolean) => void;
}

export function addWaitRoute(app: FastifyInstance) {
  const { context } = app;
  const waiting = new Map<string, Set<Waiter>>();
  let count = 0;
  let isClosing = false;
  let listening: ReturnType<typeof listenForNotices> | undefined;

  function onNotice(companyId: string, head: number) {
    for (const waiter of waiting.get(companyId) ?? []) if (head > waiter.head) waiter.end(true);
  }

  /** Each device asks again, which finds whatever it missed. */
  function endAll() {
    for (const waiters of waiting.values()) for (const { end } of waiters) end(false);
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

  app.addHook("preClose", (done) => {
    isClosing = true;
    endAll();
    done();
  });
  app.addHook("onClose", () => Promise.allSettled([listening?.then((stop) => stop())]));

  addRoute(
    app,
    waitEndpoint,
    async ({ caller: { companyId }, body: { cursor, seconds }, request, reply }) => {
      let end!: Waiter["end"];
      const news = new Promise<boolean>((resolve) => (end = resolve));
      const leave = enter(companyId, { head: parseCursor(cursor).head, end });
      const timer = setTimeout(end, seconds * 1000, false);
      reply.raw.once("close", () => end(false));
      // A commit ends the waits of a whole company at once, and they must not take every connection.
      const inTurn = <Result>(read: () => Promise<Result>) => app.shares.lookups.run(companyId, read);
      try {
        // Listening first, so that no commit falls between the look and the wait.
        await listen();
        if (formatCursor(await inTurn(() => readHead(context.db, companyId))) !== cursor) return { changed: true };
        if (!(await news)) return { changed: false };
        const { membership } = await inTurn(() => identify(context, request.headers.authorization, companyId));
        if (!membership) throw new AppError("no_company");
        return { changed: true };
      } finally {
        clearTimeout(timer);
        leave();
      }
    },
    { staysOpen: true, bodyLimit: 1024 },
  );
}

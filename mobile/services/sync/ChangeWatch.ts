// While the app is in front, keeps one request waiting at the server, which answers when the company has changed.
import { AppError } from "@restoration/core/protocol/errors";
import { longestWaitSeconds, waitEndpoint, type SyncReply } from "@restoration/core/protocol/sync";
import { backoffDelay } from "../backoff";
import type { ServiceBase } from "../ports";

const deadlineMs = (longestWaitSeconds + 15) * 1000;
/** A wait that broke after this long met a proxy's timeout, and did its work until then. */
const longEnoughMs = 25_000;
/** However busy the company is, at most this many waits begin in this time. */
const pace = { waits: 8, withinMs: 2_000 };

export interface WaitFrom {
  cursor: string;
  deviceId: string;
}

export interface News {
  from: WaitFrom;
  /** What a sync from there would have brought, if it came with the answer. */
  reply?: SyncReply;
}

interface Dependencies extends Pick<ServiceBase, "api" | "clock" | "random" | "reportError"> {
  /** Waits for any run under way. Gives nothing unless the last one left the phone up to date. */
  atRest(): Promise<WaitFrom | undefined>;
  onChanged(news: News): void;
  /** The phone will hear nothing for a while. */
  onDeaf(): void;
}

export class ChangeWatch {
  private isOn = false;
  private watching: AbortController | undefined;
  private failures = 0;
  private readonly startTimes: number[] = [];

  constructor(private readonly deps: Dependencies) {}

  get isHearing() {
    return this.isOn && this.failures === 0;
  }

  /** Either way it ends the wait under way. `resume` begins another. */
  turn(isOn: boolean) {
    this.isOn = isOn;
    this.watching?.abort();
    this.watching = undefined;
  }

  resume() {
    if (!this.isOn || this.watching) return;
    this.watching = new AbortController();
    this.watch(this.watching.signal).catch(this.deps.reportError);
  }

  private async watch(signal: AbortSignal) {
    const { deps } = this;
    let news: News | undefined;
    for (;;) {
      const from = await deps.atRest();
      if (signal.aborted) return;
      // If the cursor has moved, a sync may have brought the news already. The next wait tells.
      if (!from || from.cursor === news?.from.cursor) {
        this.watching = undefined;
        return from && news && deps.onChanged(news);
      }
      await this.keepPace(signal);
      news = await this.waitForNews(from, signal);
    }
  }

  private async keepPace(signal: AbortSignal) {
    const { clock } = this.deps;
    const oldest = this.startTimes.length < pace.waits ? undefined : this.startTimes.shift();
    if (oldest !== undefined) await this.rest(Math.min(pace.withinMs, oldest + pace.withinMs - clock.now()), signal);
    this.startTimes.push(clock.now());
  }

  private async waitForNews(from: WaitFrom, signal: AbortSignal) {
    const { api, clock, random } = this.deps;
    const start = clock.now();
    try {
      const body = { ...from, withSync: true };
      const { changed, sync } = await api.call(waitEndpoint, { body }, { signal, deadlineMs });
      this.failures = 0;
      return changed ? { from, reply: sync } : undefined;
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      if (signal.aborted || clock.now() - start >= longEnoughMs) return undefined;
      if (this.failures++ === 0) this.deps.onDeaf();
      await this.rest(backoffDelay(this.failures, random), signal);
      return undefined;
    }
  }

  private async rest(delayMs: number, signal: AbortSignal) {
    if (delayMs <= 0 || signal.aborted) return;
    await new Promise<void>((resolve) => {
      const cancel = this.deps.clock.schedule(delayMs, end);
      function end() {
        cancel();
        signal.removeEventListener("abort", end);
        resolve();
      }
      signal.addEventListener("abort", end);
    });
  }
}

// When sync runs: one run at a time, at once on a wake or the server's word, on a timer, and after a failure for ever with backoff.
import { AppError } from "@restoration/core/protocol/errors";
import pLimit from "p-limit";
import { backoffDelay } from "../backoff";
import type { ServiceBase } from "../ports";
import { ChangeWatch, type News, type WaitFrom } from "./ChangeWatch";

const pollIntervalMs = { deaf: 30_000, hearing: 5 * 60_000 };

export class SyncLoop {
  private isStarted = false;
  private failures = 0;
  private stopping = new AbortController();
  private readonly inTurn = pLimit(1);
  private waiting: Promise<void> | undefined;
  private cancelTimer: (() => void) | undefined;
  private waitFrom: WaitFrom | undefined;
  private readonly watch: ChangeWatch;

  constructor(
    private readonly base: Pick<ServiceBase, "api" | "clock" | "random" | "reportError">,
    /** Gives nothing if the server cannot be waited on. */
    private readonly run: (signal: AbortSignal, news?: News) => Promise<WaitFrom | undefined>,
  ) {
    this.watch = new ChangeWatch({
      ...base,
      atRest: () => this.inTurn(() => this.waitFrom),
      onChanged: (news) => this.takeIn(news),
      onDeaf: () => this.failures === 0 && this.wakeAfter(pollIntervalMs.deaf),
    });
  }

  start() {
    this.isStarted = true;
    this.wake();
  }

  async stop() {
    this.isStarted = false;
    this.watch.turn(false);
    this.cancelTimer?.();
    this.stopping.abort();
    await this.inTurn(() => undefined);
    this.stopping = new AbortController();
  }

  /** Say it again when the network changes: the request that was waiting may be dead. */
  setInFront(isInFront: boolean) {
    this.watch.turn(isInFront);
    if (isInFront) this.wake();
  }

  wake() {
    // The failure is shown by the state, and the retry is already scheduled.
    if (this.isStarted) void Promise.allSettled([this.runToEnd()]);
  }

  /** Waits for a run that begins after this call, so that it covers whatever the caller has just done. */
  runToEnd() {
    const { signal } = this.stopping;
    return (this.waiting ??= this.inTurn(() => {
      this.waiting = undefined;
      return this.attempt(signal);
    }));
  }

  /** No run starts until the work is done, and `stop` waits for it. */
  betweenRuns(work: () => Promise<void>) {
    return this.inTurn(work);
  }

  /** In a turn of its own, because its reply may be older than what a caller of `runToEnd` has just done. */
  private takeIn(news: News) {
    const { signal } = this.stopping;
    // After any other run, it may be older than what the phone holds.
    void Promise.allSettled([this.inTurn(() => this.attempt(signal, news.from === this.waitFrom ? news : undefined))]);
  }

  private wakeAfter(delayMs: number) {
    this.cancelTimer?.();
    if (this.isStarted) this.cancelTimer = this.base.clock.schedule(delayMs, () => this.wake());
  }

  private async attempt(signal: AbortSignal, news?: News) {
    const { random, reportError } = this.base;
    this.waitFrom = undefined;
    this.cancelTimer?.();
    let askedWaitMs = 0;
    try {
      if (signal.aborted) throw new AppError("offline");
      this.waitFrom = await this.run(signal, news);
      this.failures = 0;
      this.watch.resume();
    } catch (error) {
      this.failures++;
      if (error instanceof AppError) askedWaitMs = (error.retryAfterSeconds ?? 0) * 1000;
      else reportError(error);
      throw error;
    } finally {
      const pollMs = pollIntervalMs[this.waitFrom && this.watch.isHearing ? "hearing" : "deaf"];
      this.wakeAfter(this.failures === 0 ? pollMs : askedWaitMs + backoffDelay(this.failures - 1, random));
    }
  }
}

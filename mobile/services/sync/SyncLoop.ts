// When sync runs: one run at a time, at once on a wake, on a timer, and after a failure for ever with backoff.
import { AppError } from "@restoration/core/protocol/errors";
import pLimit from "p-limit";
import { backoffDelay } from "../backoff";
import type { ServiceBase } from "../ports";

const pollIntervalMs = 30_000;

export class SyncLoop {
  private isStarted = false;
  private failures = 0;
  private stopping = new AbortController();
  private readonly inTurn = pLimit(1);
  private waiting: Promise<void> | undefined;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly base: Pick<ServiceBase, "clock" | "random" | "reportError">,
    private readonly run: (signal: AbortSignal) => Promise<void>,
  ) {}

  start() {
    this.isStarted = true;
    this.wake();
  }

  async stop() {
    this.isStarted = false;
    this.cancelTimer?.();
    this.stopping.abort();
    await this.inTurn(() => undefined);
    this.stopping = new AbortController();
  }

  wake() {
    // The failure is shown by the state, and the retry is already scheduled.
    if (this.isStarted) void Promise.allSettled([this.runToEnd()]);
  }

  /** Waits for a run that begins after this call, so that it covers whatever the caller has just done. */
  runToEnd() {
    const { signal } = this.stopping;
    return (this.waiting ??= this.inTurn(() => this.attempt(signal)));
  }

  /** No run starts until the work is done, and `stop` waits for it. */
  betweenRuns(work: () => Promise<void>) {
    return this.inTurn(work);
  }

  private async attempt(signal: AbortSignal) {
    const { clock, random, reportError } = this.base;
    this.waiting = undefined;
    this.cancelTimer?.();
    let askedWaitMs = 0;
    try {
      if (signal.aborted) throw new AppError("offline");
      await this.run(signal);
      this.failures = 0;
    } catch (error) {
      this.failures++;
      if (error instanceof AppError) askedWaitMs = (error.retryAfterSeconds ?? 0) * 1000;
      else reportError(error);
      throw error;
    } finally {
      const delayMs = this.failures === 0 ? pollIntervalMs : askedWaitMs + backoffDelay(this.failures - 1, random);
      if (this.isStarted) this.cancelTimer = clock.schedule(delayMs, () => this.wake());
    }
  }
}

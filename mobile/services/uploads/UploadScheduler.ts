// Decides which files go next: a few at a time, a backoff for each that fails, and a pause while offline or turned away.
import type { UploadRow } from "@/database/tables/uploads";
import { backoffDelay } from "../backoff";
import type { ServiceBase } from "../ports";

export type Attempt = { outcome: "sent" | "offline" } | { outcome: "failed"; attempts: number; isTurnedAway?: boolean };

interface Dependencies extends Pick<ServiceBase, "clock" | "random" | "reportError"> {
  /** The files that may be sent, oldest first. */
  ready(): Iterable<UploadRow>;
  attempt(row: UploadRow, signal: AbortSignal): Promise<Attempt>;
  onIdle(): void;
}

/** Enough to keep the link busy while the server flushes one. A fourth gains nothing. */
export const atOnce = 3;

/** Waits are timers, not stored times, so neither a restart nor a wrong clock can strand a file. */
export class UploadScheduler {
  private isStarted = false;
  private isStopped = false;
  private runsToEnd = 0;
  private readonly active = new Map<string, { controller: AbortController; finished: Promise<void> }>();
  private readonly resting = new Map<string, () => void>();
  private cancelPause: (() => void) | undefined;
  private pausesInARow = 0;

  constructor(private readonly dependencies: Dependencies) {}

  start() {
    this.isStarted = true;
    this.advance();
  }

  async stop() {
    this.isStopped = true;
    this.retry();
    for (const { controller } of this.active.values()) controller.abort();
    await this.idle();
  }

  /** One try for each file, and for those that `findMore` adds meanwhile, whether or not the scheduler has been started. */
  async runToEnd(findMore: () => Promise<void>) {
    this.runsToEnd++;
    this.retry();
    try {
      await findMore();
    } finally {
      await this.idle();
      this.runsToEnd--;
    }
  }

  private get isOn() {
    return !this.isStopped && (this.isStarted || this.runsToEnd > 0);
  }

  private async idle() {
    while (this.active.size > 0) await Promise.all([...this.active.values()].map(({ finished }) => finished));
  }

  /** The server is known to answer again. */
  resume() {
    this.cancelPause?.();
    this.cancelPause = undefined;
    this.advance();
  }

  /** Ends the wait of one file, or of all. */
  retry(id?: string) {
    for (const restingId of id ? [id] : [...this.resting.keys()]) {
      this.resting.get(restingId)?.();
      this.resting.delete(restingId);
    }
    this.resume();
  }

  abortUnless(isWanted: (id: string) => boolean) {
    for (const [id, { controller }] of this.active) if (!isWanted(id)) controller.abort();
  }

  advance() {
    if (!this.isOn || this.cancelPause) return;
    for (const row of this.dependencies.ready()) {
      if (this.active.size >= atOnce) return;
      if (this.active.has(row.id) || this.resting.has(row.id)) continue;
      const controller = new AbortController();
      this.active.set(row.id, { controller, finished: this.run(row, controller.signal) });
    }
  }

  private async run(row: UploadRow, signal: AbortSignal) {
    const { attempt, clock, random, reportError, onIdle } = this.dependencies;
    const result = await attempt(row, signal).catch((error: unknown): Attempt => {
      reportError(error);
      return { outcome: "offline" };
    });
    this.active.delete(row.id);
    if (!this.isOn) return;

    if (result.outcome === "failed") {
      const cancel = clock.schedule(backoffDelay(result.attempts, random), () => this.retry(row.id));
      this.resting.set(row.id, cancel);
    }
    if (result.outcome === "sent") {
      this.pausesInARow = 0;
    } else if (result.outcome === "failed" ? result.isTurnedAway : !signal.aborted) {
      this.cancelPause ??= clock.schedule(backoffDelay(++this.pausesInARow, random), () => this.resume());
    }
    this.advance();
    if (this.active.size === 0 && result.outcome === "sent") onIdle();
  }
}

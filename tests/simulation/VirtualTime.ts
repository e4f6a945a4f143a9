// Time that moves only when the simulation says so, and only once the real work under way has ended.
import assert from "node:assert/strict";
import { setImmediate as nextTurn } from "node:timers/promises";

const mostTurns = 2_000;

export class VirtualTime {
  timers = new Set();
  work = new Set();

  constructor(startAt) {
    this.time = startAt;
  }

  now = () => this.time;

  schedule = (delayMs, task) => {
    const timer = { dueAt: this.time + delayMs, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  sleep = (delayMs) => new Promise((wake) => this.schedule(delayMs, wake));

  /** Marks a request or a file operation as under way. */
  track(promise) {
    const ended = Promise.allSettled([promise]).then(() => this.work.delete(ended));
    this.work.add(ended);
    return promise;
  }

  async settle() {
    for (let turns = 0, quietTurns = 0; quietTurns < 3; quietTurns = this.work.size > 0 ? 0 : quietTurns + 1) {
      assert(turns++ < mostTurns, "A phone keeps calling the server without a pause");
      await Promise.all(this.work);
      await nextTurn();
    }
  }

  /** In one leap, as for a sleeping phone: each timer that has come due runs once, and all of them together. */
  async advance(ms) {
    await this.settle();
    this.time += ms;
    const due = [...this.timers].filter(({ dueAt }) => dueAt <= this.time).sort((a, b) => a.dueAt - b.dueAt);
    for (const timer of due) if (this.timers.delete(timer)) timer.task();
    await this.settle();
  }
}

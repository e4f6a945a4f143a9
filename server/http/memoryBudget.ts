// Counts the bytes of large requests and replies that are in memory, which a slow caller can keep there.
import { serverBusy, tooManyAtOnce } from "./turns";

const megabyte = 1024 * 1024;
const budget = { each: 24 * megabyte, all: 64 * megabyte };

export function createMemoryBudget() {
  const held = new Map<string, number>();
  let total = 0;

  function add(holder: string, bytes: number) {
    const sum = (held.get(holder) ?? 0) + bytes;
    if (sum === 0) held.delete(holder);
    else held.set(holder, sum);
    total += bytes;
  }

  /** Gives the function that lets go, to be called once. */
  return function hold(holder: string, bytes: number) {
    const own = held.get(holder);
    if (own && own + bytes > budget.each) throw tooManyAtOnce();
    if (total + bytes > budget.all) throw serverBusy();
    add(holder, bytes);
    return () => add(holder, -bytes);
  };
}

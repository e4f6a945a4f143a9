// Shares something scarce. Each holder, a company or a caller, has a line of its own, so a crowd delays only itself.
import { AppError } from "@restoration/core/protocol/errors";
import pLimit, { type Limit } from "p-limit";

interface TurnRules {
  /** How many of one holder's tasks run at once. */
  each: number;
  /** How many run at once in all. */
  all?: number;
  longestWaitMs: number;
}

const longestLine = 256;
const shortly = { retryAfterSeconds: 5 };

export const tooManyAtOnce = () =>
  new AppError("rate_limited", "Too many requests at once. Try again shortly", shortly);
export const serverBusy = () => new AppError("unavailable", "The server is busy. Try again shortly", shortly);

export function createTurns({ each, all = Infinity, longestWaitMs }: TurnRules) {
  const shared = pLimit(all);
  const lines = new Map<string, { limit: Limit; length: number }>();

  /** Resolves with the function that ends the turn. */
  const begin = (holder: string) =>
    new Promise<() => void>((admit, refuse) => {
      const line = lines.get(holder) ?? { limit: pLimit(each), length: 0 };
      if (line.length >= longestLine) return refuse(tooManyAtOnce());
      lines.set(holder, line);
      line.length++;

      let lateness = tooManyAtOnce;
      let isLate = false;
      const deadline = setTimeout(() => {
        isLate = true;
        refuse(lateness());
      }, longestWaitMs);
      const hold = () => {
        clearTimeout(deadline);
        return isLate ? undefined : new Promise<void>(admit);
      };
      void line.limit(async () => {
        lateness = serverBusy;
        await shared(hold);
        if (--line.length === 0) lines.delete(holder);
      });
    });

  async function run<Result>(holder: string, task: () => Promise<Result>) {
    const end = await begin(holder);
    try {
      return await task();
    } finally {
      end();
    }
  }

  return { begin, run };
}

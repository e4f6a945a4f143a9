const firstDelayMs = 1_000;
const longestDelayMs = 5 * 60_000;

/** Doubles from 1 s to 5 min. The jitter keeps a company's phones from all returning at once. */
export function backoffDelay(failures: number, random: () => number) {
  const ceiling = Math.min(longestDelayMs, firstDelayMs * 2 ** failures);
  return Math.max(firstDelayMs, ceiling * (0.5 + random() / 2));
}

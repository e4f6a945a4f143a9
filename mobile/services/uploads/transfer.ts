// What uploads and downloads share: a deadline.
import { AppError } from "@restoration/core/protocol/errors";
import type { Clock } from "../ports";
import type { TransferOptions } from "./ports";

/** The deadline is for silence, not for the whole file: a large one may take many minutes from a basement. */
export const longestSilenceMs = 60_000;

/** Any failure of the connection, the deadline's included, becomes the AppError "offline". */
export async function withSilenceDeadline<Outcome>(
  clock: Clock,
  outer: Partial<TransferOptions>,
  attempt: (options: TransferOptions) => Promise<Outcome>,
) {
  const controller = new AbortController();
  const { signal } = controller;
  const abort = () => controller.abort();
  // Raced, so that a transfer that ignores its signal still ends.
  const aborted = new Promise<never>((_, reject) => signal.addEventListener("abort", reject));
  let cancelDeadline: (() => void) | undefined = clock.schedule(longestSilenceMs, abort);

  function onProgress(fraction: number) {
    if (!cancelDeadline) return;
    cancelDeadline();
    cancelDeadline = clock.schedule(longestSilenceMs, abort);
    outer.onProgress?.(fraction);
  }

  outer.signal?.addEventListener("abort", abort);
  if (outer.signal?.aborted) abort();
  try {
    return await Promise.race([aborted, attempt({ signal, onProgress })]);
  } catch (cause) {
    throw new AppError("offline", undefined, { cause });
  } finally {
    cancelDeadline();
    cancelDeadline = undefined;
    outer.signal?.removeEventListener("abort", abort);
  }
}

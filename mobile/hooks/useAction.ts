import { AppError } from "@restoration/core/protocol/errors";
import { useRef, useState } from "react";
import { reportError } from "@/platform/crashReports";
import { haptics } from "@/platform/haptics";

const unexpectedFailure = "That did not work. Try again; if it keeps failing, check that the phone has free space.";

/** One that nobody expected is reported too. */
export function messageOfFailure(failure: unknown) {
  if (failure instanceof AppError) return failure.message;
  reportError(failure);
  return unexpectedFailure;
}

/**
 * Runs `work` for a tap: never twice at once, with a haptic for the outcome and a message for a failure.
 * Work that resolves to `false` was called off by the user and gets no haptic.
 */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // State arrives a render late, which a double tap can beat.
  const running = useRef(false);

  async function attempt(args: Args) {
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      if ((await work(...args)) !== false) haptics.saved();
    } catch (failure) {
      setError(messageOfFailure(failure));
      haptics.failed();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  const run = (...args: Args) => {
    if (!running.current) void attempt(args);
  };
  return { run, busy, error };
}

// Sends one file and says what came of it. Time offline is nobody's failure, so it costs no attempt.
import { AppError, hasCode, messageFor } from "@restoration/core/protocol/errors";
import { healthEndpoint } from "@restoration/core/protocol/service";
import type { UploadRow } from "@/database/tables/uploads";
import type { ServiceBase } from "../ports";
import type { MediaPorts, TransferOptions } from "./ports";
import { sendUpload } from "./sendUpload";

type Dependencies = Pick<ServiceBase, "api" | "clock" | "reportError"> & { media: MediaPorts };

/** What to change in the file's row. `isTurnedAway` says that the server has no room or time for the next file either. */
type Outcome = Partial<UploadRow> & { isTurnedAway?: boolean };

/** Gives nothing when the server could not be asked. */
export async function attemptUpload(
  dependencies: Dependencies,
  row: UploadRow,
  options: TransferOptions,
): Promise<Outcome | undefined> {
  const failed = (reason: string) => ({ state: "failed", attempts: row.attempts + 1, reason }) as const;
  try {
    await sendUpload(dependencies, row, options);
    return { state: "done", reason: null, pullsUnseen: 0 };
  } catch (error) {
    if (options.signal.aborted || hasCode(error, "unauthorized", "no_company")) return undefined;
    if (hasCode(error, "offline")) {
      // If the server answers a small call, it is this file that cannot get through, and it must not hold up the rest.
      const [health] = await Promise.allSettled([dependencies.api.call(healthEndpoint, {}, options)]);
      return health.status === "fulfilled" ? failed("The connection broke while it was being sent") : undefined;
    }
    if (!(error instanceof AppError)) dependencies.reportError(error);
    return {
      ...failed(messageFor(error)),
      isTurnedAway: hasCode(error, "storage_full", "rate_limited", "unavailable"),
    };
  }
}

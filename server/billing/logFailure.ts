import type { ServerContext } from "../context";
import { describeForLog } from "../http/errorReplies";

/** For work with a store that failed and will be tried again. */
export function logFailure({ output, now }: ServerContext, doing: string, error: unknown, companyId?: string) {
  output.write(
    `${JSON.stringify({ level: 40, time: now(), companyId, msg: `Failed ${doing}`, err: describeForLog(error) })}\n`,
  );
}

// Lets the system send waiting work while the app is closed. It chooses when: 15 minutes apart at best.
import { AppError } from "@restoration/core/protocol/errors";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { reportError } from "./crashReports";

const taskName = "send-waiting-work";

/** Must be called while the bundle loads: the system can start the app for this task alone, with no screen. */
export function defineBackgroundSync(send: () => Promise<void>) {
  defineTask(taskName, async () => {
    try {
      await send();
      return BackgroundTaskResult.Success;
    } catch (error) {
      if (!(error instanceof AppError)) reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(taskName, { minimumInterval: 15 }).catch(reportError);
}

// Lets the system send waiting work from the background. It chooses when: 15 minutes apart at best. On iOS React
// Native starts only with a scene, so the task runs while the app is suspended, and not once it has been ended.
import { AppError } from "@restoration/core/protocol/errors";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { reportError } from "./crashReports";

const taskName = "send-waiting-work";

/** Must be called while the bundle loads: Android can start the app for this task alone, with no screen. */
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

// Lets the system send waiting work while the app is closed. It chooses when: 15 minutes apart at best.
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { reportError } from "./crashReports";

const taskName = "send-waiting-work";

/** Must be called while the bundle loads: the system can start the app for this task alone, with no screen. */
export function defineBackgroundSync(send: () => Promise<boolean>) {
  defineTask(taskName, async () => ((await send()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
  registerTaskAsync(taskName, { minimumInterval: 15 }).catch(reportError);
}

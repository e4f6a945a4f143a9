import { registerRootComponent } from "expo";
import { z } from "zod";
import { defineBackgroundSync } from "@/platform/backgroundSync";
import { reportError, startCrashReports } from "@/platform/crashReports";
import { prepareOfflineStart } from "@/platform/offlineStart";
import { sendEverything } from "@/services/sync/sendEverything";
import { appSession } from "@/stores/appSession";
import { App } from "./App";

// Before any schema is made, or zod would try to generate code, which the browser app's security policy forbids.
z.config({ jitless: true });
startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
defineBackgroundSync(async () => {
  const workspace = await appSession().workspaces.current();
  if (workspace) await sendEverything(workspace);
});
// The database opens on another thread while the first screen is being drawn.
void appSession().workspaces.current();
registerRootComponent(App);
prepareOfflineStart().catch(reportError);

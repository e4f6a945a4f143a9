// Sentry, for errors only. Nothing is started, and so nothing is sent, without a DSN.
import { captureException, init } from "@sentry/react-native";
import { withoutUserContent } from "./crashReportContent";

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    beforeSend: withoutUserContent,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // These reports are made natively and never pass `beforeSend`, and a native exception's reason can quote anything.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
}

export function reportError(error: unknown): void {
  captureException(error);
}

// Sentry is downloaded only with a DSN, and the app's start does not wait for it.
import type * as phone from "./crashReports";

let started: Promise<typeof phone> | undefined;

export const startCrashReports: typeof phone.startCrashReports = (dsn) => {
  if (!dsn) return;
  started = import("./sentry").then((sentry) => {
    sentry.startCrashReports(dsn);
    return sentry;
  });
};

export const reportError: typeof phone.reportError = (error) =>
  void started?.then((sentry) => sentry.reportError(error));

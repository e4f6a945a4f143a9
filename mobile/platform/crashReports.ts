export { reportError, startCrashReports } from "./sentry";

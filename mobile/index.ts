import { registerRootComponent } from "expo";
import { startCrashReports } from "@/platform/crashReports";
import { App } from "./App";

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);

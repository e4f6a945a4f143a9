import { defineConfig } from "@playwright/test";
import { launchOptions, phoneOptions } from "./tests/support/chromium";

export default defineConfig({
  testDir: "tests/acceptance",
  testMatch: "*.spec.ts",
  outputDir: "test-results/acceptance",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Generous, because a test drives whole flows and must also pass on a busy machine.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: { ...phoneOptions, launchOptions, actionTimeout: 30_000, screenshot: "only-on-failure" },
});

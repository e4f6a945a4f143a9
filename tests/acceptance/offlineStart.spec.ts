import { seedJob } from "../support/sampleJob";
import { goOffline, openJob, restartApp, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";

test("the app starts with no connection at all, and shows its jobs", async ({ server, owner, page }) => {
  await seedJob(server, owner);
  await signIn(page, owner);
  await expect(page.getByText("Sample Client")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await goOffline(page);
  await server.stop();
  try {
    await restartApp(page);
    await openJob(page, "Sample Client", "Readings");
    await expect(page.getByText("North wall").first()).toBeVisible();
  } finally {
    await server.start();
  }
});

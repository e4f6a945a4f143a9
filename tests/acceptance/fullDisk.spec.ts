import { tap } from "./support/accountSteps";
import { signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

test("with storage full, a save says so and keeps what was typed", async ({ server, owner, page }) => {
  await signIn(page, owner);
  await tap(page, "New job");
  await page.getByLabel("Client name").fill("Sample Client");
  await page.getByLabel("Site address").fill("1 Example Street");
  const devtools = await page.context().newCDPSession(page);
  const { origin } = new URL(server.url);
  await devtools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });

  await tap(page, "Save job");
  await expect(page.getByText("storage is full")).toBeVisible();
  await expect(page.getByLabel("Client name")).toHaveValue("Sample Client");
  await reviewScreen(page, "storage-full");

  await devtools.send("Storage.overrideQuotaForOrigin", { origin });
  await tap(page, "Save job");
  await expect(page.getByRole("tab", { name: "Overview" })).toBeVisible();
});

// The specification's checks of unlocks, locks and purchases.
import { customerFor } from "@restoration/server/testing/customer";
import { seedJob } from "../support/sampleJob";
import { goOffline, goOnline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import {
  button,
  confirmInStore,
  expectEditing,
  expectPdfFrom,
  goBack,
  openPlans,
  openTestStore,
  openUnlock,
  shown,
} from "./support/purchases";
import { reviewScreen } from "./support/screens";

const dayMs = 86_400_000;

test("check 6: the free unlock downloads the report, and a second job has only the paid options", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner, { clientName: "First Client", chambers: 0, photos: 1 });
  await seedJob(server, owner, { clientName: "Second Client" });
  await signIn(page, owner);
  await openUnlock(page, "First Client");
  await expect(shown(page, "$14.99")).toBeVisible();
  await reviewScreen(page, "unlock-free");
  await expectPdfFrom(page, () => button(page, "Use free unlock").click());

  await goBack(page);
  await expect(shown(page, "28 days left")).toBeVisible();
  await reviewScreen(page, "jobs-unlocked");
  await openUnlock(page, "Second Client");
  await expect(button(page, "Subscribe monthly")).toBeEnabled();
  await expect(button(page, "Use free unlock")).toHaveCount(0);

  await button(page, "Buy job unlock").click();
  await expect(button(page, "Confirm purchase")).toBeVisible();
  await reviewScreen(page, "store-sheet");
  await expectPdfFrom(page, () => confirmInStore(page));
  expect(await customerFor(server, owner).charges()).toHaveLength(1);
});

test("check 7: 29 days on by the phone's clock, editing is disabled and Download works", async ({
  server,
  owner,
  page,
}) => {
  await customerFor(server, owner).unlock((await seedJob(server, owner)).jobId);
  await page.clock.install();
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await expectEditing(page, true);

  await page.clock.setSystemTime(Date.now() + 29 * dayMs);
  await expectEditing(page, false);
  await expectPdfFrom(page, () => button(page, "Download").click());
  await expect(shown(page, "This phone's clock is ahead of the server's")).toBeVisible();
});

test("check 7: 29 days on by the server's clock, editing is disabled and Download works", async ({
  server,
  owner,
  page,
}) => {
  const { jobId } = await seedJob(server, owner);
  const company = customerFor(server, owner);
  await company.unlock(jobId);
  await signIn(page, owner);
  await openPlans(page);
  await openTestStore(page);
  await button(page, "+29 days").click();
  await expect(shown(page, "29 days ahead")).toBeVisible();
  for (let screen = 0; screen < 3; screen++) await goBack(page);

  await expect(shown(page, /^Locked$/)).toBeVisible();
  await openJob(page, "Sample Client");
  await reviewScreen(page, "job-locked");
  await expectEditing(page, false);
  await expectPdfFrom(page, () => button(page, "Download").click());
  expect(await company.mayEdit(jobId)).toBe(false);

  await button(page, "Unlock").click();
  await expect(button(page, "Subscribe monthly")).toBeEnabled();
  await expect(button(page, "Buy job unlock")).toHaveCount(0);
  await reviewScreen(page, "unlock-ended");
});

test("check 8: a subscription opens every job, and after expiry editing locks", async ({ server, owner, page }) => {
  const clients = ["First Client", "Second Client"];
  for (const clientName of clients) await seedJob(server, owner, { clientName });
  await signIn(page, owner);
  await openUnlock(page, clients[0]);
  await button(page, "Subscribe monthly").click();
  await confirmInStore(page);
  await expect(shown(page, /^Active. Renews on/)).toBeVisible();
  await expect(page.getByRole("button", { name: /Buy job unlock|Use free unlock/ })).toHaveCount(0);
  await reviewScreen(page, "unlock-subscribed");
  await button(page, "Open report").click();
  await goBack(page);

  for (const clientName of clients) {
    await openJob(page, clientName);
    await expectEditing(page, true);
    await expectPdfFrom(page, () => button(page, "Download").click());
    await goBack(page);
  }

  await openPlans(page);
  await openTestStore(page);
  await expect(shown(page, "1 charge")).toBeVisible();
  await reviewScreen(page, "test-store");
  await button(page, "Expire now").click();
  await expect(shown(page, /^Expired$/)).toBeVisible();
  await reviewScreen(page, "test-store-charges");
  await goBack(page);
  await expect(shown(page, /^Ended on/)).toBeVisible();
  await reviewScreen(page, "plans-lapsed");
  for (let screen = 0; screen < 2; screen++) await goBack(page);

  await expect(shown(page, /^Locked$/)).toHaveCount(2);
  await openJob(page, clients[1]);
  await expectEditing(page, false);
  await expect(button(page, "Unlock report")).toBeVisible();
});

test("check 9: with no network, Buy job unlock shows the message and makes no charge", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner);
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Report");
  await goOffline(page);
  await button(page, "Unlock report").click();
  await button(page, "Buy job unlock").click();
  await expect(page.getByRole("alert")).toHaveText("Connect to the internet to verify purchases");
  await expect(button(page, "Confirm purchase")).toHaveCount(0);
  await reviewScreen(page, "unlock-offline");

  await goOnline(page);
  await button(page, "Restore purchases").click();
  await expect(shown(page, "There are no purchases to restore.")).toBeVisible();
  expect(await customerFor(server, owner).charges()).toEqual([]);
});

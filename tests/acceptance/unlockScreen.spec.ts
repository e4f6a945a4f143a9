// The Unlock screen and the locks, off the main path.
import { rm } from "node:fs/promises";
import { addTechnician, signUpOwner } from "@restoration/server/testing/accounts";
import { customerFor } from "@restoration/server/testing/customer";
import { createTestDatabase } from "@restoration/server/testing/testDatabase";
import { seedJob } from "../support/sampleJob";
import { scratchFolder, spawnCommand, startServerProcess } from "../support/serverProcess";
import { goOffline, goOnline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { button, confirmInStore, expectPdfFrom, goBack, openTestStore, openUnlock, shown } from "./support/purchases";
import { reviewScreen } from "./support/screens";

const hourMs = 3_600_000;

test("an empty job says why it cannot be unlocked, and a technician is told whom to ask", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  await seedJob(server, owner, { chambers: 0 });
  await signIn(page, owner);
  await openUnlock(page, "Sample Client");
  await expect(shown(page, "Add a photo or a reading before unlocking this job")).toBeVisible();
  for (const name of ["Use free unlock", "Buy job unlock"]) await expect(button(page, name)).toBeDisabled();
  await reviewScreen(page, "unlock-ineligible");

  const technician = await openDevice(await addTechnician(server, owner));
  await openUnlock(technician, "Sample Client");
  await expect(shown(technician, `Only ${owner.email} can unlock jobs`)).toBeVisible();
  await expect(technician.getByRole("button", { name: /unlock$|Subscribe|Restore/ })).toHaveCount(0);
  await reviewScreen(technician, "unlock-technician");
});

test("a cancelled, a refused and then a pending purchase, which leads to the report once approved", async ({
  server,
  owner,
  page,
}) => {
  const company = customerFor(server, owner);
  await seedJob(server, owner);
  await signIn(page, owner);
  await openUnlock(page, "Sample Client");
  await button(page, "Buy job unlock").click();
  await button(page, "Cancel").click();
  await expect(shown(page, "Nothing was charged.")).toBeVisible();

  for (const [outcome, message] of [
    ["Refused", "The store declined the payment method"],
    ["Pending", "A payment is waiting for approval"],
  ]) {
    await openTestStore(page);
    await page.getByRole("radio", { name: outcome }).click();
    await expect(page.getByRole("radio", { name: outcome })).toBeChecked();
    await goBack(page);
    await button(page, "Buy job unlock").click();
    await confirmInStore(page);
    await expect(shown(page, message)).toBeVisible();
  }
  expect(await company.charges()).toEqual([]);
  await reviewScreen(page, "unlock-pending");

  await openTestStore(page);
  await button(page, "Approve").click();
  await expect(shown(page, "1 charge")).toBeVisible();
  await expectPdfFrom(page, () => goBack(page));
});

test("a credit is listed, and offered in place of Buy", async ({ server, owner, page }) => {
  const company = customerFor(server, owner);
  const { jobId } = await seedJob(server, owner, { clientName: "Earlier Client" });
  const { accountToken } = (await company.intend(jobId)).body;
  await company.unlock(jobId);
  await company.checkout("jobUnlock", accountToken);
  await seedJob(server, owner);

  await signIn(page, owner);
  await openUnlock(page, "Sample Client");
  await button(page, "Restore purchases").click();
  await expect(shown(page, "Restored: 1 credit.")).toBeVisible();
  await expect(button(page, "Buy job unlock")).toHaveCount(0);
  await reviewScreen(page, "unlock-credit");
  await expectPdfFrom(page, () => button(page, "Use a credit").click());
});

test("a lock takes effect while a note is being typed, and the note stays", async ({ server, owner, page }) => {
  const company = customerFor(server, owner);
  await company.unlock((await seedJob(server, owner)).jobId);
  await company.adjust({ advanceHours: 672 - 0.25 });
  await page.clock.install();
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Activity");
  await expect(shown(page, "Editing ends within 1 day.")).toBeVisible();
  await goOffline(page);
  await button(page, "Add note").click();
  await page.getByRole("textbox", { name: "Note" }).fill("Half a thought");

  await page.clock.fastForward("20:00");
  await expect(page.getByRole("dialog").getByText("its 28 days of editing have ended")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Half a thought");
  await reviewScreen(page, "locked-while-typing");
});

test("offline for more than 24 hours, the app says why it makes no report", async ({ server, owner, page }) => {
  await seedJob(server, owner);
  await customerFor(server, owner).subscribe();
  await page.clock.install();
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Report");
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 25 * hourMs);
  await button(page, "Generate").click();
  await expect(shown(page, /Connect to the internet to verify purchases.*more than 24 hours ago/)).toBeVisible();
});

test("a failed renewal is told on the job, and the offline message goes on reconnecting", async ({
  server,
  owner,
  page,
}) => {
  const company = customerFor(server, owner);
  await seedJob(server, owner);
  await company.act(await company.subscribe(), "failRenewal");
  await company.advanceDays(31);
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Overview");
  await expect(shown(page, "The subscription's renewal failed. Editing ends within 6 days.")).toBeVisible();
  await reviewScreen(page, "renewal-failed");

  await goOffline(page);
  await button(page, "See plans").click();
  const offlineMessage = shown(page, "Connect to the internet to verify purchases");
  await expect(button(page, "Retry")).toBeVisible();
  await button(page, "Restore purchases").click();
  await expect(button(page, "Retry")).toHaveCount(0);
  await expect(offlineMessage).toBeVisible();
  await goOnline(page);
  await expect(offlineMessage).toHaveCount(0);
  await expect(page.getByRole("button", { name: "Test store" })).toBeVisible();
});

test("where no store is on, it says whom to ask, and offers the operator's credit", async ({ browser }) => {
  const DATA_DIR = await scratchFolder();
  const database = await createTestDatabase(DATA_DIR);
  const env = { DATA_DIR, DATABASE_URL: database.databaseUrl, TEST_STORE: "off", BILLING_CONTACT: "pat@example.com" };
  const server = await startServerProcess({ env });
  const page = await (await browser.newContext({ baseURL: server.url })).newPage();
  try {
    const owner = await signUpOwner(server);
    await customerFor(server, owner).unlock((await seedJob(server, owner, { clientName: "Earlier Client" })).jobId);
    await seedJob(server, owner);
    await signIn(page, owner);
    await openUnlock(page, "Sample Client");
    await expect(shown(page, "For job unlocks or a subscription, ask pat@example.com.")).toBeVisible();
    await expect(page.getByRole("button", { name: /^(Buy|Use|Subscribe|Restore)/ })).toHaveCount(0);
    await reviewScreen(page, "unlock-no-store");

    await goOffline(page);
    await server.stop();
    await spawnCommand(["grant", owner.email, "--credits", "2"], { env }).ended;
    await server.start();
    await goOnline(page);
    await expect(shown(page, /^Granted/)).toHaveCount(2);
    await reviewScreen(page, "unlock-granted");
    await expectPdfFrom(page, () => button(page, "Use a credit").click());
  } finally {
    await page.context().close();
    await server.close();
    await database.drop();
    await rm(DATA_DIR, { recursive: true });
  }
});

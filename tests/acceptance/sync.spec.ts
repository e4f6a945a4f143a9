import { signUpOwner } from "@restoration/server/testing/accounts";
import { seedJob } from "../support/sampleJob";
import { changeOf, pullRecords, seedChanges } from "../support/seedRecords";
import { goOffline, goOnline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const syncIcons = (page, words = "") => page.getByRole("button", { name: `Sync: ${words}` });
const storedValues = async (server, owner, jobId) =>
  (await pullRecords(server, owner))
    .filter((row) => row.entity === "reading" && row.jobId === jobId)
    .map(({ value }) => value)
    .sort();

async function addReadingsOffline(page, values) {
  await openJob(page, "Sample Client", "Readings");
  await expect(syncIcons(page, "up to date")).toBeVisible();
  await goOffline(page);
  for (const value of values) {
    await button(page, "Add reading").click();
    await page.getByRole("radio", { name: "North wall", exact: true }).click();
    await page.getByLabel("Moisture value", { exact: true }).fill(String(value));
    await button(page, "Save reading").click();
  }
}

const oneEmptyPoint = { chambers: 1, points: 1, days: 0 };

test("check 5: three readings added in airplane mode are pending, and sync after reconnecting", async ({
  server,
  owner,
  page,
}) => {
  const { jobId } = await seedJob(server, owner, oneEmptyPoint);
  await signIn(page, owner);
  await addReadingsOffline(page, [31, 32, 33]);

  await syncIcons(page, "3 pending").click();
  await expect(page.getByText("3 items waiting to be sent")).toBeVisible();
  await expect(page.getByText("Moisture: 32 % WME")).toBeVisible();
  await button(page, "Sync now").click();
  await expect(page.getByText("The server cannot be reached")).toBeVisible();
  await reviewScreen(page, "sync-waiting");
  expect(await storedValues(server, owner, jobId)).toEqual([]);

  await goOnline(page);
  await expect(page.getByText("Everything is synced")).toBeVisible();
  await reviewScreen(page, "sync-done");
  expect(await storedValues(server, owner, jobId)).toEqual([31, 32, 33]);
});

test("a deletion that meets a colleague's reading is refused, and its author chooses again", async ({
  server,
  owner,
  page,
}) => {
  const { jobId } = await seedJob(server, owner, oneEmptyPoint);
  const point = (await pullRecords(server, owner)).find(({ entity }) => entity === "readingPoint");
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await goOffline(page);
  await button(page, "Delete job").click();
  await button(page, "Delete").click();
  await seedChanges(server, owner, [
    changeOf("reading", { pointId: point.id, value: 31, takenAt: new Date().toISOString() }),
  ]);
  await expect(page.getByText("The job for Sample Client was deleted.")).toBeVisible();
  await goOnline(page);
  await expect(page.getByText("The job for Sample Client was deleted.")).toBeHidden();
  await syncIcons(page).first().click();

  await expect(page.getByText("The job “Sample Client” was not deleted")).toBeVisible();
  await expect(page.getByText("Moisture: 31 % WME")).toBeVisible();
  await reviewScreen(page, "sync-refused-deletion");
  await button(page, "Delete anyway").click();
  await expect(page.getByRole("dialog")).toContainText("1 reading");
  await button(page, "Delete").click();
  await expect(page.getByText("Everything is synced")).toBeVisible();
  expect(await storedValues(server, owner, jobId)).toEqual([]);
});

test("check 11: a deleted job disappears on a second device after sync", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  await seedJob(server, owner, oneEmptyPoint);
  await signIn(page, owner);
  const second = await openDevice(owner);
  await expect(second.getByText("Sample Client")).toBeVisible();

  await openJob(page, "Sample Client");
  await button(page, "Delete job").click();
  await button(page, "Delete").click();
  const storedJob = async () => (await pullRecords(server, owner)).find(({ entity }) => entity === "job");
  await expect.poll(async () => (await storedJob()).deletedAt).not.toBeNull();

  await syncIcons(second).first().click();
  await button(second, "Sync now").click();
  await button(second, "Back").click();
  await expect(second.getByText("No jobs yet – create your first job")).toBeVisible();
});

async function rejectReadings(server, owner, page) {
  const { jobId } = await seedJob(server, owner, oneEmptyPoint);
  await signIn(page, owner);
  await addReadingsOffline(page, [21, 22]);
  const other = await seedJob(server, owner, { ...oneEmptyPoint, clientName: "Second Client", status: "drying" });
  await seedChanges(server, owner, [changeOf("job", { deletedAt: new Date().toISOString() }, jobId)]);
  await goOnline(page);
  await expect(page.getByText("The job for Sample Client was deleted")).toBeVisible();
  await syncIcons(page, "2 changes not accepted").first().click();
  await expect(page.getByText("The job “Sample Client” was deleted before this work was sent.")).toBeVisible();
  return other;
}

test("readings under a job that a colleague deleted are kept, and move to another job", async ({
  server,
  owner,
  page,
}) => {
  const other = await rejectReadings(server, owner, page);
  await reviewScreen(page, "sync-rejected");
  await button(page, "Move this work").click();
  await reviewScreen(page, "sync-move-job");
  await page.getByRole("button", { name: "Second Client" }).click();
  await reviewScreen(page, "sync-move-chamber");
  await button(page, "Move here").click();

  await expect(page.getByText("Everything is synced")).toBeVisible();
  expect(await storedValues(server, owner, other.jobId)).toEqual([21, 22]);
});

test("rejected work survives Retry, and is discarded only after a question", async ({ server, owner, page }) => {
  await rejectReadings(server, owner, page);
  await button(page, "Retry").click();
  await button(page, "Back").click();
  await syncIcons(page, "2 changes not accepted").first().click();
  await button(page, "Discard").click();
  await expect(page.getByText("Discard 2 changes?")).toBeVisible();
  await button(page, "Discard").last().click();
  await expect(page.getByText("Everything is synced")).toBeVisible();
});

test("a first sync shows its progress, and the app works meanwhile", async ({ server, owner, page }) => {
  await seedJob(server, owner, { chambers: 1, points: 4, days: 5 });
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route("**/sync", async (route) => {
    const body = route.request().postDataJSON();
    if (body.cursor) await released;
    await route.fallback({ postData: { ...body, pageSize: 15 } });
  });
  await signIn(page, owner);

  await expect(page.getByText(/Receiving your company's records: [1-9]\d? %/)).toBeVisible();
  await expect(page.getByText("Still arriving", { exact: true })).toBeVisible();
  await reviewScreen(page, "sync-first");
  const search = page.getByLabel("Search jobs");
  await search.fill("Old Client");
  await expect(page.getByText("Some jobs have yet to reach this phone.")).toBeVisible();
  await search.clear();
  await openJob(page, "Sample Client");
  const banner = page.getByText("This job is still arriving");
  await expect(banner).toBeVisible();
  await reviewScreen(page, "sync-first-job");
  await expect(syncIcons(page, "receiving")).toBeVisible();
  release();
  await expect(syncIcons(page, "up to date")).toBeVisible();
  await expect(banner).toBeHidden();
});

test("a colleague's change shows with no tap and no poll", async ({ server, owner, page }) => {
  const { jobId } = await seedJob(server, owner, oneEmptyPoint);
  await Promise.all([page.waitForRequest("**/sync/wait"), signIn(page, owner)]);
  await seedChanges(server, owner, [changeOf("job", { clientName: "Renamed Client" }, jobId)]);
  await expect(page.getByText("Renamed Client")).toBeVisible();
});

test("a second tab is told to close the first, and then works", async ({ owner, page }) => {
  await signIn(page, owner);
  const tab = await page.context().newPage();
  await tab.goto("/");
  await expect(tab.getByText("The app is open in another tab")).toBeVisible();
  await page.close();
  await button(tab, "Try again").click();
  await expect(syncIcons(tab, "up to date")).toBeVisible();
});

test("a sixth account in one browser is told that there is no room, and the others still work", async ({
  server,
  owner,
  page,
}) => {
  async function signOut() {
    await button(page, "Settings").click();
    await button(page, "Sign out").click();
    await button(page, "Sign out").last().click();
    await expect(button(page, "Sign in")).toBeVisible();
  }
  await signIn(page, owner);
  for (let count = 2; count <= 5; count++) await signOut().then(async () => signIn(page, await signUpOwner(server)));
  await signOut();

  const sixth = await signUpOwner(server);
  await page.getByLabel(/^e-?mail/i).fill(sixth.email);
  await page.getByLabel(/^password/i).fill(sixth.password);
  await button(page, "Sign in").click();
  await expect(page.getByText("This browser has no room for another account")).toBeVisible();
  await button(page, "Sign out").click();
  await button(page, "Sign out anyway").click();
  await seedJob(server, owner, oneEmptyPoint);
  await signIn(page, owner);
  await expect(page.getByText("Sample Client")).toBeVisible();
});

import { seedJob } from "../support/sampleJob";
import { openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const expectScreen = (page, name) => expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
// `page.goBack()` waits for the move to stand, and a form with typing undoes it.
const browserBack = (page) => page.evaluate(() => history.back());

test.beforeEach(async ({ server, owner, page }) => {
  await seedJob(server, owner);
  await signIn(page, owner);
  await openJob(page, "Sample Client");
});

test("the browser's Back goes back a screen, in step with the app's own", async ({ server, page }) => {
  await button(page, "Edit job").click();
  await button(page, "Back").click();
  await button(page, "Edit job").click();
  await expectScreen(page, "Edit job");
  await browserBack(page);
  await page.getByRole("tab", { name: "Activity" }).click();
  await browserBack(page);
  await expectScreen(page, "Jobs");
  expect(page.url()).toBe(`${server.url}/`);
});

test("a reload starts at the list, and Back still works after it", async ({ page }) => {
  await page.reload();
  await openJob(page, "Sample Client", "Activity");
  await browserBack(page);
  await expectScreen(page, "Jobs");
});

test("Back asks before typing in a form or a sheet is lost", async ({ page }) => {
  await button(page, "Edit job").click();
  await page.getByLabel("Client contact").fill("555-0100");
  await browserBack(page);
  await button(page, "Keep editing").click();
  await expect(page.getByLabel("Client contact")).toHaveValue("555-0100");
  await browserBack(page);
  await button(page, "Discard").click();

  await page.getByRole("tab", { name: "Activity" }).click();
  await button(page, "Add note").click();
  await page.getByLabel("Note", { exact: true }).fill("Half a thought");
  await browserBack(page);
  await button(page, "Discard").click();
  await expectScreen(page, "Jobs");
});

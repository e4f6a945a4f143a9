// The ways out of a visit, none of which may lose a value or the summary unasked.
import { pullRecords } from "../support/seedRecords";
import { enterOnKeypad, keypadKey, seedVisitJob } from "../support/visitJob";
import { answer, expectScreen, tap } from "./support/accountSteps";
import { openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ server, owner, page }) => {
  await seedVisitJob(server, owner, { chambers: 1, points: 1, days: 0 });
  await page.clock.install();
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await tap(page, "Start visit");
  await enterOnKeypad(page, 20, 50, 35, 10);
  await expect(page.getByRole("button", { name: "Previous: Dehumidifier outlet DH-1. Saved" })).toBeVisible();
  await expectScreen(page, "North wall");
});

const storedValues = async (server, owner) =>
  (await pullRecords(server, owner)).filter(({ entity }) => entity === "reading").map(({ value }) => value);

/** The browser's SQLite runs in a worker, so a save fails when its queue entry cannot be posted there. */
const fillDisk = (page) =>
  page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    globalThis.diskIsFull = true;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (globalThis.diskIsFull && /changeId/.test(JSON.stringify(message))) throw new Error("disk I/O error");
      return postMessage.call(this, message, ...rest);
    };
  });

test("a double tap on the last Next stops at the summary", async ({ page }) => {
  await enterOnKeypad(page, 31, 21, 40, 5);
  await keypadKey(page, "8").click();
  const { x, y, width, height } = await keypadKey(page, "Next").boundingBox();
  const tapFootOfNext = () => page.mouse.click(x + width / 2, y + height - 10);

  await page.clock.pauseAt(Date.now() + 60_000);
  await tapFootOfNext();
  await expectScreen(page, "End of visit");
  await tapFootOfNext();
  await page.clock.resume();

  await tap(page, /^Previous: Outside. Saved/);
  await expectScreen(page, "Outside");
});

test("a stray Next leaves the goal in view", async ({ page }) => {
  await keypadKey(page, "Next").click();
  await expect(page.getByText("Type the value, or tap Skip")).toBeVisible();
  await expect(page.getByText("Dry goal", { exact: true })).toBeInViewport();
});

test("finishing asks about a value that was typed but not entered", async ({ server, owner, page }) => {
  await keypadKey(page, "7").click();
  await tap(page, "All steps");
  await page.getByRole("dialog").getByRole("button", { name: "Unaffected area" }).click();
  await expect(page.getByRole("button", { name: "Previous: North wall. Typed, but not entered" })).toBeVisible();
  await tap(page, "All steps");
  await tap(page, "Finish visit");
  await tap(page, "Done");
  await answer(page, "Cancel");

  await tap(page, /^North wall in Kitchen/);
  await enterOnKeypad(page, 2);
  await keypadKey(page, "9").click();
  await tap(page, "All steps");
  await tap(page, "Finish visit");
  await tap(page, "Done");
  await answer(page, "Finish");
  await expect(page.getByRole("button", { name: "Start visit" })).toBeVisible();
  await expect.poll(() => storedValues(server, owner)).toEqual([72]);
});

test("leaving asks about a value that could not be stored, and staying lets it be stored", async ({
  server,
  owner,
  page,
}) => {
  await fillDisk(page);
  await enterOnKeypad(page, 31);
  await expect(page.getByRole("button", { name: "Previous: North wall. Not saved: 31" })).toBeVisible();
  await tap(page, "Back");
  await expect(page.getByText("Leave with 1 reading not saved?")).toBeVisible();
  await answer(page, "Stay");

  await page.evaluate(() => (globalThis.diskIsFull = false));
  await tap(page, "Try again");
  await expect(keypadKey(page, "Next")).toBeEnabled();
  await tap(page, "Back");
  await expect(page.getByRole("button", { name: "Resume visit" })).toBeVisible();
  await expect.poll(() => storedValues(server, owner)).toEqual([31]);
});

import { dayMs } from "@restoration/core/drying/calendar";
import { customerFor } from "@restoration/server/testing/customer";
import { changeOf, pullRecords, seedChanges } from "../support/seedRecords";
import { enterOnKeypad, keypadKey, seedVisitJob } from "../support/visitJob";
import { cutApi, openJob, restartApp, restoreApi, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name });
const expectStep = (page, name) => expect(page.getByRole("heading", { name, exact: true })).toBeVisible();

async function startVisit({ server, owner, page }) {
  const job = await seedVisitJob(server, owner, { chambers: 1, points: 3 });
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await button(page, "Start visit").click();
  await expectStep(page, "Chamber air");
  return job;
}

/** The seeded readings all carry a temperature; a visit's do not. */
async function valuesOfVisit(server, owner, pointIds) {
  const made = (await pullRecords(server, owner)).filter(({ entity, tempC }) => entity === "reading" && tempC === null);
  return pointIds.map((id) => made.filter(({ pointId }) => pointId === id).map(({ value }) => value));
}

test("a visit walks the air and the points, takes a slip back, and ends with the gaps", async ({
  server,
  owner,
  page,
}) => {
  const { pointIds } = await startVisit({ server, owner, page });
  await enterOnKeypad(page, 20, 150);
  await expect(page.getByText("Enter 0 to 100 %")).toBeVisible();
  await reviewScreen(page, "visit-air");
  for (let digit = 0; digit < 3; digit++) await keypadKey(page, "Erase").click();
  await enterOnKeypad(page, 50, 35);
  await page.keyboard.type("10");
  await expect(page.getByText("27 GPP", { exact: true })).toBeVisible();
  await reviewScreen(page, "visit-outlet");
  await page.keyboard.press("Enter");

  await expectStep(page, "North wall");
  await keypadKey(page, "Next").click();
  await expect(page.getByText("Type the value, or tap Skip")).toBeVisible();
  await enterOnKeypad(page, 41);
  await expect(page.getByText("41 after 12?")).toBeVisible();
  await reviewScreen(page, "visit-query");
  await button(page, "Keep 41").click();
  await button(page, "Previous: North wall. Saved 41 % WME").click();
  await page.keyboard.type("14");
  await expect(button(page, "Moisture: 14")).toContainText("Dry");
  await reviewScreen(page, "visit-point");
  await page.keyboard.press("Enter");
  await keypadKey(page, "Skip").dblclick();
  await enterOnKeypad(page, 22.5, 21, 40);
  await button(page, "All steps").click();
  await reviewScreen(page, "visit-steps");
  await button(page, "Finish visit").click();

  await expectStep(page, "End of visit");
  await reviewScreen(page, "visit-end");
  await button(page, "1 point not read on the last visit").click();
  await page.getByRole("dialog").getByRole("button", { name: "Subfloor" }).click();
  await enterOnKeypad(page, 18, -5, 80);
  await button(page, "Done").click();

  await expect(page.getByText("1 of 3", { exact: true })).toBeVisible();
  await reviewScreen(page, "overview-drying");
  await expect.poll(() => valuesOfVisit(server, owner, pointIds)).toEqual([[14], [18], [22.5]]);
  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("moisture from 41 % WME to 14 % WME")).toBeVisible();
  await expect(page.getByText("Visit finished: 3 moisture readings, 4 air readings")).toBeVisible();
});

test("a killed app resumes its visit where it was, with no network", async ({ server, owner, page }) => {
  const { pointIds } = await startVisit({ server, owner, page });
  await cutApi(page);
  await enterOnKeypad(page, 20, 50, 35, 10, 21);
  await expect(button(page, "Saved 21")).toBeVisible();

  await restartApp(page);
  await expect(page.getByText("2 of 3 dry · 1 unit running")).toBeVisible();
  await openJob(page, "Sample Client");
  await button(page, "Resume visit").click();
  await expectStep(page, "Subfloor");
  await page.keyboard.press("ArrowLeft");
  await restoreApi(page);
  await enterOnKeypad(page, 13, 16);
  await expect.poll(() => valuesOfVisit(server, owner, pointIds), { timeout: 60_000 }).toEqual([[13], [16], []]);
});

test("digits meant for a point that a colleague deletes reach no other point", async ({ server, owner, page }) => {
  const { pointIds, chamberIds } = await startVisit({ server, owner, page });
  const added = changeOf("readingPoint", { chamberId: chamberIds[0], name: "Stair tread", dryGoal: 12 });
  await cutApi(page);
  await seedChanges(server, owner, [
    changeOf("readingPoint", { deletedAt: new Date().toISOString() }, pointIds[0]),
    added,
  ]);
  await enterOnKeypad(page, 20, 50, 35, 10);
  await page.keyboard.type("2");
  await restoreApi(page);

  await expect(page.getByText("This was deleted during the visit")).toBeVisible({ timeout: 60_000 });
  await enterOnKeypad(page, 5, 17, 18);
  await expectStep(page, "Stair tread");
  await enterOnKeypad(page, 11);
  await expect.poll(() => valuesOfVisit(server, owner, [...pointIds, added.id])).toEqual([[], [17], [18], [11]]);
});

test("a lock that arrives during a visit stops the keypad and keeps what was entered", async ({
  server,
  owner,
  page,
}) => {
  await page.clock.install();
  const { jobId, pointIds } = await startVisit({ server, owner, page });
  await customerFor(server, owner).unlock(jobId);
  await enterOnKeypad(page, 20, 50, 35, 10, 21);
  await expect.poll(() => valuesOfVisit(server, owner, pointIds)).toEqual([[21], [], []]);

  await page.clock.fastForward(20 * dayMs);
  await page.clock.fastForward(9 * dayMs);
  await expect(keypadKey(page, "Next")).toBeDisabled();
  await expect(page.getByRole("alert").filter({ hasText: "This job is locked" })).toBeVisible();
  await page.keyboard.type("12");
  await expect(button(page, "Temperature: empty")).toBeVisible();
  await reviewScreen(page, "visit-locked");
  await button(page, /^Back$/).click();
  await expect(button(page, /(Start|Resume) visit/)).toBeDisabled();
});

test("each gap on the Report tab leads to its fix", async ({ server, owner, page }) => {
  await seedVisitJob(server, owner, { chambers: 1, points: 1, days: 3, timeZone: "UTC" });
  await seedChanges(
    server,
    owner,
    (await pullRecords(server, owner))
      .filter(({ entity, value }) => entity === "reading" && value === 22)
      .map(({ id }) => changeOf("reading", { deletedAt: new Date().toISOString() }, id)),
  );
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Report");
  const backToReport = () => page.getByRole("tab", { name: "Report" }).click();

  await button(page, "2 days with equipment running and no reading").click();
  await reviewScreen(page, "gap-days");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^\w{3}, / })
    .first()
    .click();
  await button(page, "Enter readings").click();
  await enterOnKeypad(page, 20, 50, 35, 10, 22, 21, 40, 5, 80);
  await button(page, /^Done$/).click();
  // The visit's last page lists the same gaps.
  await expect(page.getByRole("tab", { name: "Report" })).toBeVisible();
  await expect(button(page, "1 day with equipment running and no reading")).toBeVisible();

  for (let twice = 0; twice < 2; twice++) {
    await button(page, "1 dry chamber with equipment running").click();
    await button(page, "Open Chambers").click();
    await expect(button(page, "Remove all")).toBeVisible();
    await backToReport();
  }
  await button(page, "No photos").click();
  await button(page, "Open Photos").click();
  await expect(button(page, "Camera")).toBeVisible();
  await backToReport();
  await button(page, "No claim number").click();
  await button(page, "Enter it").click();
  await expect(page.getByLabel("Claim number", { exact: true })).toBeInViewport();
  await page.getByLabel("Claim number").fill("CL-1");
  await button(page, /^Save/).click();
  await expect(button(page, "No photos")).toBeVisible();
  await expect(button(page, "No claim number")).toHaveCount(0);
});

import { seedJob } from "../support/sampleJob";
import { changeOf, seedChanges } from "../support/seedRecords";
import { goOffline, goOnline, openJob, restartApp, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name, exact: true });

test("the disclaimer shows on first open, and not again once dismissed", async ({ server, owner, page }) => {
  await seedJob(server, owner, { points: 6, category: 1, waterClass: 2, clientContact: "555-0100" });
  const disclaimer = page.getByText("not a substitute for professional training");
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await expect(disclaimer).toBeVisible();
  await expect(page.getByRole("tab")).toHaveText(["Overview", "Photos", "Readings", "Chambers", "Activity", "Report"]);
  await reviewScreen(page, "overview-first");
  await button(page, "Got it").click();
  await expect(disclaimer).toBeHidden();
  await page.getByRole("radio", { name: "Drying" }).click();
  await expect(page.getByRole("radio", { name: "Drying" })).toBeChecked();

  await restartApp(page);
  await expect(page.getByRole("tab", { name: "Drying, 1", selected: true })).toBeVisible();
  await openJob(page, "Sample Client");
  await reviewScreen(page, "overview");
  await expect(disclaimer).toBeHidden();
});

test("a job is archived, and deleted after a question that gives its counts", async ({ server, owner, page }) => {
  await seedJob(server, owner, { chambers: 2, points: 2, days: 3, photos: 1 });
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await button(page, "Archive job").click();
  await expect(page.getByRole("dialog")).toContainText("2 units are still running");
  await button(page, "Archive anyway").click();
  await expect(page.getByText("This job is archived")).toBeVisible();

  await button(page, "Delete job").click();
  await expect(page.getByRole("dialog")).toContainText(/2 chambers, 1 photo, .*6 readings/);
  await reviewScreen(page, "delete-dialog");
  await button(page, "Cancel").click();
  await button(page, "Delete job").click();
  await button(page, "Delete").click();
  await expect(page.getByText("The job for Sample Client was deleted")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Archived, 0" })).toBeVisible();
});

test("a job that a colleague deletes closes, and the list says so", async ({ server, owner, page }) => {
  const { jobId } = await seedJob(server, owner);
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await button(page, "Edit job").click();

  await goOffline(page);
  await seedChanges(server, owner, [changeOf("job", { deletedAt: new Date().toISOString() }, jobId)]);
  await goOnline(page);
  await expect(page.getByText("The job for Sample Client was deleted")).toBeVisible();
  await expect(page.getByText("No jobs yet")).toBeVisible();
});

for (const [form, tab, opener, field, closer] of [
  ["the job's form", "Overview", "Edit job", "Client contact", "Back"],
  ["a reading's form", "Readings", "Add reading", "Temperature", "Back"],
  ["a sheet", "Activity", "Add note", "Note", "Close"],
]) {
  test(`typing in ${form} outlasts a colleague's deletion of the job`, async ({ server, owner, page }) => {
    const { jobId } = await seedJob(server, owner, { points: 1 });
    await signIn(page, owner);
    await openJob(page, "Sample Client", tab);
    await button(page, opener).click();
    const input = page.getByRole("textbox", { name: field, exact: true });
    await input.fill("21");

    await goOffline(page);
    await seedChanges(server, owner, [changeOf("job", { deletedAt: new Date().toISOString() }, jobId)]);
    await goOnline(page);
    await expect(page.getByText("A colleague has deleted this job")).toBeVisible();
    await expect(input).toHaveValue("21");
    await expect(page.getByRole("button", { name: /^Save/ })).toBeDisabled();

    await button(page, closer).click();
    await button(page, "Discard").click();
    await expect(page.getByText("The job for Sample Client was deleted")).toBeVisible();
  });
}

test("Activity shows every kind, folds a run of readings, and takes a note offline", async ({
  server,
  owner,
  page,
}) => {
  const { jobId } = await seedJob(server, owner);
  const entries = [
    ["created", "Job created"],
    ["equipment", "Placed a dehumidifier"],
    ["photo", "Added a photo"],
    ...[1, 2, 3].map((point) => ["reading", `Point ${point}: 30 % WME`]),
    ["reading", "Point 3 corrected from 30 to 20", "correction"],
    ["unlock", "Job unlocked"],
    ["report", "Report generated"],
  ];
  const at = (minute) => `2026-03-01T15:0${minute}:00.000Z`;
  await seedChanges(
    server,
    owner,
    entries.map(([kind, text, mark], minute) => changeOf("activity", { jobId, kind, text, mark, at: at(minute) })),
  );
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Activity");
  await button(page, "Got it").click();

  await expect(page.getByText("Point 3 corrected from 30 to 20")).toBeVisible();
  await expect(page.getByText("Point 2")).toBeHidden();
  const run = page.getByRole("button", { name: "3 readings" });
  await expect(run).toContainText(`9:03 AM – 9:05 AM · ${owner.email}`);
  await run.click();
  await expect(page.getByText("Point 2")).toBeVisible();

  await goOffline(page);
  await button(page, "Add note").click();
  await button(page, "Save note").click();
  await expect(page.getByText("Write the note")).toBeVisible();
  await page.getByLabel("Note", { exact: true }).fill("Owner asked us to\nlock the side door");
  await reviewScreen(page, "note-sheet");
  await button(page, "Save note").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("lock the side door")).toBeVisible();
  await reviewScreen(page, "activity");
});

test("long lists are drawn ahead out of sight, and keep their place under another screen", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner, { points: 6, days: 30 });
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await expect(page.getByRole("button", { name: "North wall", includeHidden: true }).first()).toBeAttached();
  const rows = page.getByRole("button", { name: "% WME" });
  await expect(rows).toHaveCount(0);

  await page.getByRole("tab", { name: "Readings" }).click();
  const oldest = page.getByRole("button", { name: /^Door frame.* 46 / });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldest.click();
  await expect(page.getByRole("button", { name: "Save" })).toBeVisible();
  expect(await page.getByRole("button", { name: "% WME", includeHidden: true }).count()).toBeLessThan(40);
  await button(page, "Back").click();
  await expect(oldest).toBeInViewport();
});

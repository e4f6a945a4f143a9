import { seedJob } from "../support/sampleJob";
import { openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name }).last();
const field = (page, label) => page.getByLabel(label, { exact: true });

test.use({ timezoneId: "America/Chicago" });

test("equipment is placed together, moved and removed together, and its days add up", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner, { chambers: 0 });
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Chambers");
  for (const name of ["Kitchen", "Hallway"]) {
    await button(page, "Add chamber").click();
    await field(page, "Chamber name").fill(name);
    await field(page, "Area").fill("18,5");
    await button(page, "Save chamber").click();
  }

  await button(page, "Place equipment in Kitchen").click();
  await button(page, "One more").click();
  await field(page, "Identifier 1").fill("AM-10");
  await field(page, "Identifier 2").fill("AM-2");
  await field(page, "Placed").fill("2026-01-05T16:00");
  await reviewScreen(page, "place-equipment");
  await button(page, "Place 2 units").click();
  await expect(page.getByText(/^Air mover AM/)).toHaveText(["Air mover AM-2", "Air mover AM-10"]);

  await button(page, "Take out Air mover AM-2").click();
  await page.getByRole("radio", { name: "Hallway" }).click();
  await field(page, "Moved").fill("2026-01-06T18:00");
  await reviewScreen(page, "move-equipment");
  await page.getByRole("button", { name: "Move", exact: true }).click();
  await expect(page.getByText("Moved to another chamber")).toBeVisible();
  await reviewScreen(page, "chambers");

  await button(page, "Remove all").click();
  await field(page, "Removed").fill("2026-01-06T10:00");
  await button(page, "Remove 2 units").click();
  await expect(page.getByText("The removal cannot be before the placement")).toBeVisible();
  await field(page, "Removed").fill("2026-01-08T10:00");
  await button(page, "Remove 2 units").click();
  await expect(page.getByText("66 h · 3 days")).toHaveCount(2);
  await expect(page.getByText("6 days", { exact: true })).toBeVisible();

  // Chicago's clocks go forward on 8 March 2026, so noon to noon is 23 hours.
  await button(page, "Air mover AM-10").click();
  await field(page, "Placed").fill("2026-03-07T12:00");
  await field(page, "Removed").fill("2026-03-08T12:00");
  await button(page, "Save equipment").click();
  await expect(page.getByText("23 h · 1 day")).toBeVisible();
});

test("a chamber is renamed, and deleted after saying what goes with it", async ({ server, owner, page }) => {
  await seedJob(server, owner, { points: 2, days: 3 });
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Chambers");
  await button(page, "Edit Kitchen").click();
  await field(page, "Chamber name").fill("Galley <b>");
  await button(page, "Save chamber").click();

  await button(page, "Edit Galley <b>").click();
  await button(page, "Delete chamber").click();
  await expect(
    page.getByText(/with it: 1 equipment placement, 2 points, 6 readings\. \d+ equipment days? will be lost/),
  ).toBeVisible();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No chambers yet")).toBeVisible();
});

test("a deleted placement no longer counts, and is noted in Activity", async ({ server, owner, page }) => {
  await seedJob(server, owner, { chambers: 2 });
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Chambers");
  await expect(page.getByText("Dehumidifier × 2")).toBeVisible();
  await button(page, /^Dehumidifier DH-1/).click();
  await button(page, "Delete placement").click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("Dehumidifier × 1")).toBeVisible();
  await expect(page.locator("[aria-modal]")).toHaveCount(0);
  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("Placement deleted: Dehumidifier DH-1 in Kitchen")).toBeVisible();
});

import { seedJob } from "../support/sampleJob";
import { changeOf, seedChanges } from "../support/seedRecords";
import { goOffline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name }).last();
const field = (page, label) => page.getByLabel(label, { exact: true });

test.use({ timezoneId: "America/Chicago" });

/** On the site's clock, some days after a day last week. */
const wallTime = (day, time) => `${new Date(Date.now() + (day - 7) * 86_400_000).toISOString().slice(0, 10)}T${time}`;

test("equipment is placed together, moved and removed together, and its days add up", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner, { chambers: 0, timeZone: "America/Phoenix" });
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
  await field(page, "Placed").fill(wallTime(0, "16:00"));
  await reviewScreen(page, "place-equipment");
  await button(page, "Place 2 units").click();
  await expect(page.getByText(/^Air mover AM/)).toHaveText(["Air mover AM-2", "Air mover AM-10"]);

  await button(page, "Take out Air mover AM-2").click();
  await page.getByRole("radio", { name: "Hallway" }).click();
  await field(page, "Moved").fill(wallTime(1, "18:00"));
  await reviewScreen(page, "move-equipment");
  await page.getByRole("button", { name: "Move", exact: true }).click();
  await expect(page.getByText("Moved to another chamber")).toBeVisible();
  await reviewScreen(page, "chambers");

  await button(page, "Remove all").click();
  await field(page, "Removed").fill(wallTime(1, "10:00"));
  await button(page, "Remove 2 units").click();
  await expect(page.getByText("The removal cannot be before the placement")).toBeVisible();
  await field(page, "Removed").fill(wallTime(3, "10:00"));
  await button(page, "Remove 2 units").click();
  await expect(page.getByText("66 h · 3 days")).toHaveCount(2);
  await expect(page.getByText("6 days", { exact: true })).toBeVisible();

  await button(page, "Air mover AM-10").click();
  await field(page, "Removed").fill(wallTime(4, "10:00"));
  await expect(page.getByRole("radio", { name: "All 2 taken out then" })).toBeChecked();
  await reviewScreen(page, "correct-equipment");
  await button(page, "Save equipment").click();
  await expect(page.getByText("90 h · 4 days")).toHaveCount(2);

  await button(page, "Change how days are counted").click();
  await page.getByRole("radio", { name: "Exact time" }).click();
  await reviewScreen(page, "day-rule");
  await button(page, "Save").click();
  await expect(page.getByText("7.5 days", { exact: true })).toBeVisible();
});

test("known units are ticked offline, one is ended on its other job, and the chamber is sized", async ({
  server,
  owner,
  page,
}) => {
  const other = await seedJob(server, owner, { clientName: "Other Client" });
  const job = changeOf("job", { clientName: "New Client", address: "2 Example Street", waterClass: 2 });
  const chamber = changeOf("chamber", { jobId: job.id, name: "Ground floor" });
  const feet = { lengthM: 12 * 0.3048, widthM: 14 * 0.3048, heightM: 8 * 0.3048, wetFloorSqm: 168 * 0.3048 ** 2 };
  const past = {
    chamberId: other.chamberIds[0],
    placedAt: `${wallTime(0, "09:00")}:00Z`,
    removedAt: `${wallTime(2, "09:00")}:00Z`,
  };
  await seedChanges(server, owner, [
    ...[job, chamber, changeOf("room", { chamberId: chamber.id, name: "Den", ...feet })],
    ...[1, 2, 3, 4, 5, 6].map((number) => changeOf("equipment", { ...past, type: "air_mover", label: `AM-${number}` })),
    changeOf("company", { lengthUnit: "ft" }, owner.companyId),
  ]);
  await signIn(page, owner);
  await expect(button(page, "Other Client")).toBeVisible();
  await goOffline(page);
  await openJob(page, "New Client", "Chambers");

  await button(page, "Place equipment in Ground floor").click();
  await expect(page.getByRole("checkbox")).toHaveCount(6);
  for (const number of [1, 2, 3, 4]) await page.getByRole("checkbox", { name: `Air mover AM-${number}` }).click();
  await reviewScreen(page, "pick-units");
  await button(page, "Place 4 units").click();

  await button(page, "Place equipment in Ground floor").click();
  await field(page, "Identifier").fill(" dh 1");
  await button(page, "Place 1 unit").click();
  await expect(page.getByText("You have Dehumidifier DH-1. The type chosen here is Air mover.")).toBeVisible();
  await button(page, "Cancel").click();
  await page.getByRole("radio", { name: "Dehumidifier" }).click();
  await page.getByRole("radio", { name: "LGR" }).click();
  await field(page, "Model").fill("Sample 7000");
  await field(page, "Capacity").fill("70");
  await reviewScreen(page, "type-unit");
  await button(page, "Place 1 unit").click();
  await expect(page.getByText(/DH-1 has been running on the job for Other Client/)).toBeVisible();
  await button(page, "End it there").click();

  await expect(page.getByText("Air movers: 4 to 5 suggested; 4 placed")).toBeVisible();
  await reviewScreen(page, "sized-chamber");
  await button(page, "Starting estimate").click();
  await expect(page.getByText("1,344 ft³ ÷ 50 (class 2) = 27 pints/day")).toBeVisible();
  await reviewScreen(page, "sizing");
  await button(page, "Close").click();
  await button(page, "Back").click();

  await button(page, /^Equipment$/).click();
  await expect(page.getByRole("tab", { name: "Free, 2" })).toBeVisible();
  await expect(button(page, "Dehumidifier DH-1")).toContainText("New Client · Ground floor");
  await expect(page.getByText(/^Logged as running in/)).toHaveCount(0);
  await reviewScreen(page, "company-units");
  await button(page, "Back").click();
  await page.getByRole("searchbox", { name: "Search jobs" }).fill("dh1");
  await expect(page.getByRole("tab", { name: "Open, 0" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Drying, 1" })).toBeVisible();
  await reviewScreen(page, "unit-search");

  await button(page, "Settings").click();
  await button(page, "Equipment rules").click();
  await reviewScreen(page, "equipment-rules");
  await field(page, "LGR, class 2").fill("25");
  await reviewScreen(page, "sizing-factors");
  await button(page, /^Save$/).click();
  await expect(page.getByRole("heading", { name: "Equipment rules" })).toHaveCount(0);
  await button(page, /^Save$/).click();
  await page.getByRole("tab", { name: "Drying, 1" }).click();
  await openJob(page, "New Client", "Chambers");
  await expect(page.getByText("54 pints/day suggested; 1 unit, 70 pints/day placed")).toBeVisible();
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

test("a unit that is logged on many jobs shows three of them, and the rest on request", async ({
  server,
  owner,
  page,
}) => {
  for (const number of [1, 2, 3, 4, 5]) await seedJob(server, owner, { clientName: `Client ${number}` });
  await signIn(page, owner);
  await button(page, /^Equipment$/).click();
  const places = page.getByRole("button", { name: "Dehumidifier DH-1" });
  await expect(page.getByText("Logged as running in 5 places")).toBeVisible();
  await expect(places).toHaveCount(3);
  await reviewScreen(page, "unit-on-many-jobs");
  await button(page, "Show all 5 places").click();
  await expect(places).toHaveCount(5);
});

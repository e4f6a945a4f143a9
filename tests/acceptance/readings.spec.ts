import { signUpOwner } from "@restoration/server/testing/accounts";
import { seedJob } from "../support/sampleJob";
import { changeOf, pullRecords, seedChanges } from "../support/seedRecords";
import { openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name });
const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();
const field = (page, label) => page.getByLabel(label, { exact: true });

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function openReadings(server, page, shape, prepare) {
  const owner = await signUpOwner(server, { tempUnit: "F" });
  const job = await seedJob(server, owner, shape);
  if (prepare) await seedChanges(server, owner, prepare(job));
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Readings");
  const stored = async (entity) => (await pullRecords(server, owner)).filter((row) => row.entity === entity);
  return { ...job, stored };
}

test("check 3: a reading at 20 °C and 50% RH shows 68 °F and about 51 GPP", async ({ server, page }) => {
  const { stored } = await openReadings(server, page, { chambers: 0 });
  await reviewScreen(page, "readings-empty");
  await button(page, "Add reading").click();
  await fill(page, { "Point name": "North wall", "Moisture value": "28,5", Material: "Drywall", "Dry goal": "15" });
  await fill(page, { Temperature: "20", "Relative humidity": "50%" });
  await choose(page, "°C");
  await expect(page.getByText("51", { exact: true })).toBeVisible();
  await reviewScreen(page, "reading-form-air");
  await button(page, "Save reading").click();

  await expect(page.getByText("68 °F · 50% RH · 51 GPP")).toBeVisible();
  await expect.poll(() => stored("reading")).toMatchObject([{ value: 28.5, tempC: 20, gpp: expect.closeTo(50.82, 2) }]);
});

test("check 10: entering 14 against a dry goal of 15 marks the point dry on the chart", async ({ server, page }) => {
  await openReadings(server, page, { points: 2, days: 4 });
  await reviewScreen(page, "readings-list");
  await choose(page, "Charts");
  await button(page, "Add reading").click();
  await fill(page, { "Moisture value": "19" });
  await button(page, "Save reading").click();
  await expect(page.getByText("Choose a point")).toBeInViewport();
  await expect(page.getByText("Enter the dry goal")).toHaveCount(0);
  await choose(page, "North wall");
  await expect(field(page, "Dry goal")).toHaveValue("15");
  await button(page, "Save reading").click();
  const chart = page.getByRole("img", { name: "Drying chart of North wall" });
  await expect(chart).toHaveAccessibleName(/latest 19.*Wet$/);
  await expect(chart).not.toContainText("Dry");

  await button(page, "Add reading").click();
  await choose(page, "North wall");
  await fill(page, { "Moisture value": "14" });
  await reviewScreen(page, "reading-form");
  await button(page, "Save reading").click();
  await expect(chart).toHaveAccessibleName(/latest 14.*Dry$/);
  await expect(chart).toContainText("Dry");
  await reviewScreen(page, "readings-charts");
});

test("a correction changes only what was touched, and leaves both figures in Activity", async ({ server, page }) => {
  const original = { value: 41, tempC: 21.123456, rhPct: 55.555, takenAt: "2026-01-05T15:00:17.250Z" };
  const { stored } = await openReadings(server, page, { points: 1, days: 0 }, ({ pointIds }) => [
    changeOf("reading", { pointId: pointIds[0], ...original }),
  ]);
  await button(page, "North wall").click();
  await fill(page, { "Moisture value": "wet", Taken: "2099-01-01T09:00" });
  await button(page, "Save reading").click();
  await expect(page.getByText("Enter a number, such as 14.5")).toBeVisible();
  await expect(page.getByText("That time is in the future")).toBeVisible();
  await expect(field(page, "Moisture value")).toHaveValue("wet");
  await button(page, /^Back$/).click();
  await button(page, "Discard").click();

  await button(page, "North wall").click();
  await fill(page, { "Moisture value": "14", "Dry goal": "16" });
  await button(page, "Save reading").click();
  await expect.poll(() => stored("reading")).toMatchObject([{ ...original, value: 14 }]);

  await button(page, "North wall").click();
  await fill(page, { "Relative humidity": "1" });
  await button(page, "Delete reading").click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No readings yet")).toBeVisible();
  await page.getByRole("tab", { name: "Activity" }).click();
  for (const text of [
    "moisture from 41 % WME to 14 % WME",
    "dry goal from 15 % WME to 16 % WME",
    "deleted: it was 14 % WME",
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test("outlet air shows its grain depression", async ({ server, page }) => {
  await openReadings(server, page, { points: 0 });
  await choose(page, "Air");
  for (const [place, temperature, humidity] of [
    ["Chamber air", "80", "60"],
    ["Dehumidifier outlet", "95", "20"],
  ]) {
    await button(page, "Add air reading").click();
    await choose(page, place);
    await fill(page, { Temperature: temperature, "Relative humidity": humidity });
    await reviewScreen(page, "air-form");
    await button(page, "Save air reading").click();
  }
  await expect(button(page, "Chamber air")).toContainText("GPP92Dew point64.9 °F");
  await expect(button(page, "Dehumidifier outlet")).toContainText("Grain depression43 GPP");
  await reviewScreen(page, "readings-air");
});

test("a saved temperature is only shown in the other unit, and its air is deleted alone", async ({ server, page }) => {
  const { stored } = await openReadings(server, page, { points: 1, days: 1 });
  await button(page, "North wall").click();
  await choose(page, "°C");
  await expect(field(page, "Temperature")).toHaveValue("22");
  await choose(page, "°F");
  await expect(field(page, "Temperature")).toHaveValue("71.6");
  await choose(page, "°C");
  await fill(page, { "Moisture value": "13" });
  await button(page, "Save reading").click();
  await expect.poll(() => stored("reading")).toMatchObject([{ value: 13, tempC: 22 }]);

  await choose(page, "Air");
  await button(page, "Chamber air").click();
  await reviewScreen(page, "air-of-reading");
  await button(page, "Delete air reading").click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No air readings yet")).toBeVisible();
  await expect.poll(() => stored("reading")).toMatchObject([{ value: 13, tempC: null, rhPct: null }]);
});

test("a deleted air reading leaves its figures in Activity", async ({ server, page }) => {
  const { stored } = await openReadings(server, page, { points: 0 }, ({ jobId }) => [
    changeOf("airReading", { jobId, place: "outside", tempC: 20, rhPct: 50, takenAt: "2026-01-05T15:00:00.000Z" }),
  ]);
  await choose(page, "Air");
  await button(page, "Outside").click();
  await expect(page.getByText("at the site")).toHaveCount(0);
  await button(page, "Delete air reading").click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No air readings yet")).toBeVisible();
  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("deleted: it was 68 °F, 50% RH")).toBeVisible();
  await expect.poll(() => stored("airReading")).toMatchObject([{ deletedAt: expect.any(String) }]);
});

test("points are added one after another, and a retired one no longer counts", async ({ server, page }) => {
  const { stored } = await openReadings(server, page, { chambers: 0 });
  await page.getByRole("tab", { name: "Overview" }).click();
  await button(page, "Add reading points").click();
  await fill(page, { "Point name": "Sill plate", Material: "Pine", "Dry goal": "16", "Dry standard": "12" });
  await button(page, "Save and add another").click();
  await expect(field(page, "Point name")).toBeFocused();
  await field(page, "Point name").evaluate((input) => (input.onblur = () => (input.dataset.left = "yes")));
  await page.keyboard.type("Joist\nStud\n");
  await expect(page.getByText("Stud is saved")).toBeVisible();
  // Keys typed while the field is out of focus are lost.
  await expect(field(page, "Point name")).not.toHaveAttribute("data-left");
  await reviewScreen(page, "point-form");
  await button(page, "Done").click();
  await expect(page.getByText("0 of 3", { exact: true })).toBeVisible();

  await page.getByRole("tab", { name: "Chambers" }).click();
  await button(page, "3 points Sill plate, Joist, Stud").click();
  await button(page, "Edit Stud").click();
  await fill(page, { Reason: "Cut out" });
  await button(page, "Retire point").scrollIntoViewIfNeeded();
  await reviewScreen(page, "point-removal");
  await button(page, "Retire point").click();
  await expect(button(page, "Put back in use")).toBeVisible();
  await reviewScreen(page, "point-retired");
  await button(page, /^Back$/).click();
  await expect(page.getByText("0 of 3 dry · 1 removed", { exact: true })).toBeVisible();
  await expect(page.getByText(/since .* · Cut out/)).toBeVisible();
  await expect.poll(() => stored("chamber")).toMatchObject([{ name: "Affected area" }]);
});

// The core job from end to end, as a new user does it: nothing is seeded.
import { sampleEmail, samplePassword } from "@restoration/server/testing/accounts";
import sharp from "sharp";
import { sampleJpeg } from "../support/sampleJob";
import { addJob, field, signUp, tap } from "./support/accountSteps";
import { cutApi, goOffline, goOnline, openJob, restartApp, restoreApi } from "./support/device";
import { expect, test } from "./support/fixtures";
import { downloadedReport } from "./support/reports";

/** Chamber, point, material and value. Every goal is 15. */
const points = [
  ["Kitchen", "North wall", "Drywall", "28,5"],
  ["Kitchen", "Subfloor", "Plywood", "41"],
  ["Kitchen", "Toe kick", "Particleboard", "15"],
  ["Basement", "Sill plate", "Pine", "33"],
  ["Basement", "Stair wall", "Drywall", "12"],
  ["Basement", "Joist", "Fir", "19"],
];

const openTab = (page, name) => page.getByRole("tab", { name }).click();
const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();

/** Five pictures, each stored the way a camera held in another position would store it. */
const cameraFiles = () =>
  Promise.all(
    [1, 3, 5, 6, 8].map(async (orientation) => ({
      name: `camera-${orientation}.jpg`,
      mimeType: "image/jpeg",
      buffer: await sharp(await sampleJpeg(orientation))
        .withMetadata({ orientation })
        .toBuffer(),
    })),
  );

/** Whether two JPEGs show the same thing the same way up, whatever their size. */
async function lookAlike(...jpegs) {
  const shrink = (jpeg) => sharp(jpeg, { autoOrient: true }).resize(4, 4, { fit: "fill" }).raw().toBuffer();
  const [first, second] = await Promise.all(jpegs.map(shrink));
  return first.every((level, index) => Math.abs(level - second[index]) < 10);
}

async function addReading(page, chamber, point, values) {
  await tap(page, "Add reading");
  await choose(page, chamber);
  const choice = page.getByRole("radio", { name: point, exact: true });
  await expect(choice.or(field(page, "Point name")).first()).toBeVisible();
  if (await choice.isVisible()) await choice.click();
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
  await tap(page, "Save reading");
}

async function enterJob(page, files) {
  await addJob(page, "Sample Client");
  await openTab(page, "Chambers");
  for (const [name, squareFeet] of Object.entries({ Kitchen: "180", Basement: "420" })) {
    await page.getByRole("button", { name: "Add chamber" }).last().click();
    await field(page, "Chamber name").fill(name);
    await field(page, "Area").fill(squareFeet);
    await tap(page, "Save chamber");
  }
  await openTab(page, "Readings");
  for (const [chamber, name, Material, value] of points) {
    await addReading(page, chamber, "New point", {
      "Point name": name,
      Material,
      "Dry goal": "15",
      "Moisture value": value,
    });
  }
  await addReading(page, "Kitchen", "North wall", {
    "Moisture value": "14",
    Temperature: "80",
    "Relative humidity": "60",
  });

  await openTab(page, "Photos");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Library")]);
  await chooser.setFiles(files);
  await choose(page, "Kitchen");
  await field(page, "Caption for all").fill("On arrival");
  await tap(page, "Done");
  await expect(page.getByRole("button", { name: "On arrival" })).toHaveCount(5);
}

test("a job entered offline survives a restart and becomes its PDF", { tag: "@package" }, async ({ page }) => {
  test.slow();
  const files = await cameraFiles();
  await signUp(page, sampleEmail(), samplePassword);
  await field(page, "Company name").fill("Sample Drying");
  await choose(page, "°F");
  await choose(page, "Feet");
  await tap(page, "Save and continue");
  await expect(page.getByText("No jobs yet")).toBeVisible();

  await goOffline(page);
  await enterJob(page, files);

  await cutApi(page);
  await goOnline(page);
  await restartApp(page);
  await openJob(page, "Sample Client", "Readings");
  await expect(page.getByText("80 °F · 60% RH · 92 GPP")).toBeVisible();
  await openTab(page, "Photos");
  await expect(page.getByRole("button", { name: "On arrival" })).toHaveCount(5);

  await restoreApi(page);
  await openTab(page, "Report");
  await tap(page, "Unlock report");
  const report = await downloadedReport(page, () => tap(page, "Use free unlock"));

  const text = report.text.replace(/ \d+:\d\d [AP]M/g, "");
  expect(report.fileName).toMatch(/^Sample Client - Drying report [\d-]{10}\.pdf$/);
  expect(text).toMatch(/^Sample Drying .* Sample Client 1 Example Street 3 of 6 Points at dry goal/);
  expect(text).toMatch(/Kitchen 180 ft² 2 of 3 .* Basement 420 ft² 1 of 3/);
  // A dash appears only if the test runs over midnight.
  const rows = text.replaceAll(" –", "");
  expect(rows).toContain("North wall Drywall 15 % WME 28.5 14 Dry");
  for (const [, name, material, value] of points.slice(1)) {
    expect(rows).toContain(`${name} ${material} 15 % WME ${value} ${value <= 15 ? "Dry" : "Wet"}`);
  }
  expect(text).toMatch(/Chamber 1 air .* 80.0 60.0 92.0 64.9/);
  expect(text.match(/Photo \d On arrival/g)).toHaveLength(5);
  for (const { name, buffer } of files) {
    const matches = await Promise.all(report.photos.map(({ jpeg }) => lookAlike(buffer, jpeg)));
    expect(matches.filter(Boolean), `${name} is upright`).toHaveLength(1);
  }
  await expect(page.getByText("Version 1", { exact: true })).toBeVisible();
});

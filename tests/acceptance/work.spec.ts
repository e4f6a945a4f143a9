import { readFile } from "node:fs/promises";
import { signUpOwner } from "@restoration/server/testing/accounts";
import { unzipSync } from "fflate";
import { sampleJpeg, seedJob } from "../support/sampleJob";
import { callOrThrow, changeOf, seedChanges } from "../support/seedRecords";
import { tap } from "./support/accountSteps";
import { goOffline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const press = (page, name) => page.getByRole("button", { name }).last().click();
const choose = (page, name) => page.getByRole("radio", { name }).click();

async function downloaded(page, name) {
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, name)]);
  return readFile(await download.path());
}

test("a tear-out is logged offline from its point, added up and exported", async ({ server, page }) => {
  const owner = await signUpOwner(server, { lengthUnit: "ft" });
  const { jobId, chamberIds, pointIds } = await seedJob(server, owner, { photos: 2, points: 1 });
  const size = { lengthM: 3.6576, widthM: 4.2672, heightM: 2.4384, wetWallM: 0.6096 };
  const room = changeOf("room", { chamberId: chamberIds[0], name: "Pantry", ...size });
  await seedChanges(server, owner, [room, changeOf("readingPoint", { roomId: room.id }, pointIds[0])]);
  await callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
  await page.context().grantPermissions(["camera"]);
  await signIn(page, owner);

  await tap(page, "Settings");
  await press(page, "Work items");
  await reviewScreen(page, "work-items");
  await press(page, "Remove drywall");
  await page.getByLabel("Estimating code").fill("=DW");
  await reviewScreen(page, "work-item");
  await tap(page, "Save item");
  await expect(page.getByText("ft² · =DW")).toBeVisible();
  await tap(page, "Back");
  await tap(page, "Back");

  await openJob(page, "Sample Client", "Readings");
  await page.evaluate(() => navigator.serviceWorker.ready);
  await goOffline(page);
  await page.getByText("Charts", { exact: true }).click();
  await press(page, /^Edit .*North wall/);
  await tap(page, "Retire point");
  await tap(page, "Log the tear-out");
  await page.getByRole("textbox", { name: "Quantity" }).fill("-5");
  await tap(page, "Save work");
  await expect(page.getByText("A quantity cannot be negative", { exact: true })).toBeVisible();
  await reviewScreen(page, "work-form");
  await choose(page, "Wet walls 104 ft²");
  await tap(page, "Choose photos");
  await page.getByRole("checkbox").first().click();
  await tap(page, "Done");
  await reviewScreen(page, "work-form-photos");
  await tap(page, "Save work");
  await expect(page.getByRole("button", { name: "See the tear-out" })).toBeVisible();
  await tap(page, "Back");

  await page.getByRole("tab", { name: "Overview" }).click();
  await press(page, "Work performed");
  await tap(page, "Log work");
  await reviewScreen(page, "work-form-new");
  await choose(page, "Move contents");
  await page.getByRole("textbox", { name: "Quantity" }).fill("2");
  await choose(page, "After hours");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Camera")]);
  await chooser.setFiles({ name: "sample.jpg", mimeType: "image/jpeg", buffer: await sampleJpeg(9) });
  await expect(page.getByRole("img", { name: "1 photo chosen" })).toBeVisible();
  await tap(page, "Save work");
  await press(page, /^Move contents/);
  await page.getByRole("textbox", { name: "Quantity" }).fill("1,5");
  await tap(page, "Save work");
  await expect(page.getByText("1.5 h")).toBeVisible();
  await reviewScreen(page, "work");
  await press(page, /^Quantities/);
  await expect(page.getByText(/Pantry · Point 1 · Photo \d/).last()).toBeVisible();
  await reviewScreen(page, "quantities");
  await tap(page, "Back");
  await tap(page, "Back");

  await page.getByRole("tab", { name: "Report" }).click();
  const csv = (await downloaded(page, "Export quantities")).toString();
  expect(csv).toContain(`"Work","'=DW","Remove drywall","",104,"ft²"`);
  expect(csv).toContain(`"Move contents","After hours",1.5,"h"`);
  await reviewScreen(page, "job-export");
});

test("the owner is offered the export before deleting the account", async ({ server, owner, page }) => {
  await seedJob(server, owner, { photos: 1 });
  await signIn(page, owner);
  await tap(page, "Settings");
  await page.getByRole("button", { name: "Export all data" }).scrollIntoViewIfNeeded();
  await reviewScreen(page, "company-export");
  await tap(page, "Delete account");
  const files = unzipSync(await downloaded(page, "Export all data"));
  expect(Object.keys(files).filter((name) => /\.jpg$|^jobs\.csv$/.test(name))).toHaveLength(2);
  await expect(page.getByText("The export is saved.")).toBeVisible();
  await reviewScreen(page, "delete-account-export");
});

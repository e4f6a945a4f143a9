import sharp from "sharp";
import { sampleJpeg, seedJob } from "../support/sampleJob";
import { changeOf, pullRecords, seedChanges } from "../support/seedRecords";
import { cutApi, goOffline, goOnline, openJob, restartApp, restoreApi, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const cells = (page, words = "") => button(page, new RegExp(`^Photo, .*${words}`));
const asFile = (name, buffer, mimeType = "image/jpeg") => ({ name, mimeType, buffer });

async function choose(page, buttonName, files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, buttonName).click()]);
  await chooser.setFiles(files);
}

async function openPhotos(page, account) {
  if (account) await signIn(page, account);
  await openJob(page, "Sample Client", "Photos");
}

async function setCamera(page, setting) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send("Target.getTargetInfo");
  const { browserContextId } = targetInfo;
  await session.send("Browser.setPermission", { permission: { name: "camera" }, setting, browserContextId });
}

const photosOn = async (server, owner) =>
  (await pullRecords(server, owner)).filter(({ entity, deletedAt }) => entity === "photo" && !deletedAt);

test("check 4: with camera permission denied, Camera offers the library and Settings", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner);
  await openPhotos(page, owner);
  await reviewScreen(page, "photos-empty");
  await setCamera(page, "denied");
  await button(page, "Camera").click();

  await expect(page.getByRole("heading", { name: "Camera permission is off" })).toBeVisible();
  await button(page, "Open Settings").click();
  await expect(page.getByText("open the site settings")).toBeVisible();
  await reviewScreen(page, "camera-denied");
  await choose(page, "Choose from library", [asFile("wall.jpg", await sampleJpeg(1))]);
  await button(page, "Done").click();
  await expect(cells(page, "Uploaded")).toHaveCount(1);
});

test("shoots one photo after another, captions them, and edits and deletes in the viewer", async ({
  server,
  owner,
  page,
}) => {
  const { chamberIds } = await seedJob(server, owner, { chambers: 2 });
  await openPhotos(page, owner);
  await goOffline(page);
  await choose(page, "Camera", asFile("first.jpg", await sampleJpeg(1)));
  await page.getByLabel("Caption", { exact: true }).fill("Stain by the <b>door</b> 💧");
  await page.getByRole("radio", { name: "Basement" }).click();
  await choose(page, "Take another", asFile("second.jpg", await sampleJpeg(2)));
  await expect(page.getByText("2 photos saved", { exact: true })).toBeVisible();
  await page.getByLabel("Caption", { exact: true }).fill("Before extraction");
  await expect(page.getByRole("radio", { name: "Basement" })).toBeChecked();
  await page.getByRole("radio", { name: "Kitchen" }).click();
  await page.getByRole("radio", { name: "Damage" }).click();
  await reviewScreen(page, "photo-batch");
  await button(page, "Done").click();
  await expect(cells(page, "Waiting")).toHaveCount(2);
  await reviewScreen(page, "photos-waiting");
  await goOnline(page);
  await expect(cells(page, "Uploaded")).toHaveCount(2);

  await cells(page, "Before extraction").click();
  await button(page, "Edit caption and chamber").click();
  await page.getByLabel("Caption", { exact: true }).fill("Blurred");
  await button(page, "Done").click();
  await button(page, "Delete photo").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete photo" }).click();
  await expect(page.getByRole("heading", { name: "Photo 1 of 1" })).toBeVisible();
  await button(page, "Leave out of report").click();
  await expect(page.getByText("Not in the report")).toBeVisible();
  await reviewScreen(page, "photo-viewer");

  const kept = { caption: "Stain by the <b>door</b> 💧", chamberId: chamberIds[1], stage: null, inReport: false };
  await expect.poll(() => photosOn(server, owner)).toMatchObject([kept]);
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("Added 2 photos")).toBeVisible();
});

test("refiles many photos at once, and the viewer numbers them as the report does", async ({ server, owner, page }) => {
  const { photoIds, pointIds } = await seedJob(server, owner, { chambers: 2, photos: 4 });
  await seedChanges(server, owner, [changeOf("photo", { stage: "finished" }, photoIds[3])]);
  await openPhotos(page, owner);
  await button(page, "Select to refile").click();
  for (const name of ["Photo 2", "Photo 4"]) await page.getByRole("checkbox", { name }).click();
  await reviewScreen(page, "photos-selecting");
  await button(page, "Refile 2 photos").click();
  await page.getByRole("radio", { name: "Kitchen" }).click();
  await button(page, "Choose a point").click();
  await page.getByRole("radio", { name: "North wall" }).click();
  await reviewScreen(page, "photos-refile");
  await button(page, "Save").click();

  const filed = async () => (await photosOn(server, owner)).filter(({ pointId }) => pointId === pointIds[0]);
  await expect
    .poll(async () => Object.fromEntries((await filed()).map((each) => [each.caption, each.stage])))
    .toEqual({ "Photo 2": null, "Photo 4": "finished" });
  await reviewScreen(page, "photos-refiled");
  await cells(page, "Photo 4").click();
  await expect(page.getByRole("heading", { name: "Photo 1 of 4" })).toBeVisible();
  await expect(page.getByText(`By ${owner.email}`)).toBeVisible();
  await reviewScreen(page, "photo-filed");
});

test("turns photos upright, keeps their time, drops their GPS, and names the files it cannot read", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner);
  await openPhotos(page, owner);
  const canvas = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });
  const redEdge = { input: await canvas(400, 2000, "red").png().toBuffer(), left: 0, top: 0 };
  const sideways = await canvas(3000, 2000, "blue")
    .composite([redEdge])
    .withExif({ IFD2: { DateTimeOriginal: "2026:03:14 09:30:00" }, IFD3: { GPSLatitude: "41/1 52/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await choose(page, "Library", [
    asFile("empty.jpg", Buffer.alloc(0)),
    asFile("sideways.jpg", sideways),
    asFile("invoice.jpg", Buffer.from("%PDF-1.7")),
    asFile("plan.png", await canvas(300, 200, "transparent").png().toBuffer(), "image/png"),
    asFile("wall.heic", Buffer.from("\0\0\0\x18ftypheic\0\0\0\0"), "image/heic"),
    asFile("floor.webp", await canvas(500, 200, "green").webp().toBuffer(), "image/webp"),
  ]);
  await expect(page.getByRole("heading", { name: "3 photos saved" })).toBeVisible();
  await expect(page.getByRole("alert")).toContainText(
    /“empty.jpg” is empty.*“invoice.jpg” is a PDF.*“wall.heic” is a HEIC/s,
  );
  await reviewScreen(page, "photo-problems");
  await button(page, "Done").click();
  await expect(cells(page, "Uploaded")).toHaveCount(3);

  const [plan, , upright] = (await photosOn(server, owner)).sort((a, b) => a.width - b.width);
  const stored = async ({ id }) => sharp((await server.call(`GET /photos/${id}`, { as: owner })).body);
  const topRightOf = async (photo) => {
    const corner = (await stored(photo)).extract({ left: photo.width - 9, top: 9, width: 1, height: 1 });
    return [...(await corner.raw().toBuffer())].map((value) => Math.round(value / 255));
  };
  expect(upright).toMatchObject({ width: 1365, height: 2048, takenAt: "2026-03-14T14:30:00.000Z" });
  expect(await (await stored(upright)).metadata()).not.toHaveProperty("exif");
  expect(await topRightOf(upright)).toEqual([1, 0, 0]);
  expect(await topRightOf(plan)).toEqual([1, 1, 1]);
});

test("30 photos taken offline survive a restart mid-upload, and all show on a second device", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  await seedJob(server, owner);
  await openPhotos(page, owner);
  await cutApi(page);
  const files = Array.from({ length: 30 }, async (_, index) => asFile(`${index}.jpg`, await sampleJpeg(index)));
  await choose(page, "Library", await Promise.all(files));
  await button(page, "Done").click();
  await expect(page.getByText("30 photos saved on this phone")).toBeVisible();

  let uploads = 0;
  await restoreApi(page);
  await page.route("**/photos/*", (route) => (++uploads <= 10 ? route.continue() : undefined));
  await restartApp(page);
  // Ten have arrived, and three hang.
  await expect.poll(() => uploads).toBe(13);
  await page.goto("about:blank");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.goto("/");
  await expect.poll(async () => (await photosOn(server, owner)).filter(({ remoteKey }) => remoteKey)).toHaveLength(30);

  const second = await openDevice(owner);
  // Tall enough for the grid to draw them all at once.
  await second.setViewportSize({ width: 390, height: 2000 });
  await openPhotos(second);
  const drawn = () =>
    cells(second)
      .locator("img")
      .evaluateAll((images) => images.filter((it) => it.naturalWidth).length);
  await expect.poll(drawn).toBe(30);
  await cutApi(second);
  await restartApp(second);
  await openPhotos(second);
  await expect.poll(drawn).toBe(30);
});

test("says that a photo is still on a colleague's phone, and swipes to the next", async ({ server, owner, page }) => {
  const { jobId } = await seedJob(server, owner, { photos: 7 });
  const announced = { jobId, takenAt: new Date().toISOString(), width: 800, height: 600 };
  await seedChanges(server, owner, [changeOf("photo", announced)]);
  await openPhotos(page, owner);
  await expect(page.getByText("On a colleague's phone")).toBeVisible();
  await reviewScreen(page, "photos");

  await cells(page).last().click();
  await expect(page.getByText("It appears here once that phone has uploaded it")).toBeVisible();
  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(320, 400, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole("heading", { name: "Photo 7 of 8" })).toBeVisible();

  const shown = page.getByRole("img", { name: /^Photo \d$/ }).last();
  await shown.dblclick({ delay: 20 });
  await expect.poll(async () => (await shown.boundingBox()).width).toBeGreaterThan(900);
});

test("shows why an upload failed, on the grid and the Sync screen, until a retry works", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner);
  await openPhotos(page, owner);
  const json = { code: "storage_full", message: "The server's disk is full" };
  await page.route("**/photos/*", (route) => route.fulfill({ status: 507, json }));
  await choose(page, "Library", asFile("wall.jpg", await sampleJpeg(1)));
  await button(page, "Done").click();
  await expect(cells(page, "Failed")).toBeVisible();
  await reviewScreen(page, "photos-failed");

  await button(page, /sync/i).click();
  await expect(page.getByText("The server's disk is full. It will be tried again.")).toBeVisible();
  await reviewScreen(page, "uploads-failed");
  await page.unrouteAll();
  await expect(page.getByText("1 file to upload")).toBeHidden({ timeout: 60_000 });
  expect(await photosOn(server, owner)).toMatchObject([{ remoteKey: expect.any(String) }]);
});

test("a caption being typed outlasts a colleague's deletion of the photo", async ({ server, owner, page }) => {
  const { photoIds } = await seedJob(server, owner, { photos: 1 });
  await openPhotos(page, owner);
  await cells(page).click();
  await button(page, "Edit caption and chamber").click();
  await page.getByLabel("Caption", { exact: true }).fill("Half a caption");

  await goOffline(page);
  await seedChanges(server, owner, [changeOf("photo", { deletedAt: new Date().toISOString() }, photoIds[0])]);
  await goOnline(page);
  await expect(page.getByText("This has been deleted.")).toBeVisible();
  await expect(page.getByLabel("Caption", { exact: true })).toHaveValue("Half a caption");
});

import { signUpOwner } from "@restoration/server/testing/accounts";
import { sampleJpeg, seedJob } from "../support/sampleJob";
import { pullRecords } from "../support/seedRecords";
import { enterOnKeypad, keypadKey } from "../support/visitJob";
import { goOffline, goOnline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const choose = (page, name) => page.getByRole("radio", { name, exact: true }).first().click();
const field = (page, label) => page.getByLabel(label, { exact: true });
const pinAt = (page, name, left, top) => button(page, `Pin ${name}, ${left}% from the left, ${top}% from the top`);

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function openChambers(server, page, shape) {
  const owner = await signUpOwner(server, { lengthUnit: "ft" });
  await seedJob(server, owner, shape);
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Chambers");
  return async (entity) => (await pullRecords(server, owner)).filter((row) => row.entity === entity);
}

/** Where fractions of the outline or the photo are on the screen. */
async function spotOn(page, x, y) {
  const box = await page.getByRole("img", { name: "Map of Den" }).locator("rect, img").first().boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

async function touch(page, ...spots) {
  const session = await page.context().newCDPSession(page);
  for (const [index, [x, y]] of spots.entries()) {
    const touchPoints = [await spotOn(page, x, y)];
    await session.send("Input.dispatchTouchEvent", { type: index ? "touchMove" : "touchStart", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a room is measured and mapped offline, and each visit step shows its pin", async ({ server, page }) => {
  const stored = await openChambers(server, page, { points: 1, days: 1 });
  await goOffline(page);
  await button(page, "Add room in Kitchen").click();
  await fill(page, { "Room name": "Den", Length: `12'6"`, Width: "10 ft", "Ceiling height": "8" });
  await choose(page, "Partly wet");
  await fill(page, { "Wet floor": "200" });
  await button(page, "Save room").click();
  await expect(page.getByText("The wet area cannot be larger than the room")).toBeVisible();
  await reviewScreen(page, "room-form");
  await choose(page, "All wet");
  await button(page, "Save room").click();
  await expect(button(page, /^Den 12 ft 6 in × 10 ft, 8 ft high, 125 ft²/)).toBeVisible();
  await reviewScreen(page, "chamber-rooms");
  await button(page, /^Den /).click();

  await choose(page, "Drywall");
  await touch(page, [0.2, 0.3]);
  await expect(pinAt(page, "#2 Drywall", 20, 30)).toBeVisible();
  await touch(page, [0.5, 0.9]);
  await expect(page.getByText("#3 Drywall added")).toBeVisible();
  await button(page, "Undo").click();
  await expect(button(page, /^Pin /)).toHaveCount(1);
  await touch(page, [0.2, 0.3], [0.3, 0.4], [0.5, 0.5], [0.7, 0.6]);
  await expect(pinAt(page, "#2 Drywall", 70, 60)).toBeVisible();

  await button(page, "Put #1 North wall on the map").click();
  await button(page, "Put it in the middle").click();
  await button(page, "Move up").click();
  await expect(pinAt(page, "#1 North wall", 50, 45)).toBeVisible();
  await button(page, "Put Dehumidifier DH-1 on the map").click();
  await touch(page, [0.1, 0.9]);
  await button(page, /^Pin A · Dehumidifier DH-1/).click();
  await reviewScreen(page, "room-map");
  await button(page, "Done with this pin").click();

  await choose(page, "Other…");
  await touch(page, [0.9, 0.1]);
  await reviewScreen(page, "point-from-map");
  await fill(page, { "Dry goal": "16", Meter: "Pin 1" });
  await page.getByRole("textbox", { name: "Material" }).fill("Oak");
  await button(page, "Save point").click();
  await expect(pinAt(page, "#3 Oak", 90, 10)).toBeVisible();
  await button(page, "Back").click();

  await page.getByRole("tab", { name: "Overview" }).click();
  await button(page, /Start visit/).click();
  await enterOnKeypad(page, 22, 50, 30, 20);
  await expect(button(page, "Map of Den: 50% from the left, 45% from the top")).toBeVisible();
  await enterOnKeypad(page, 14);
  for (const key of ["1", "8", "Decimal point", "5"]) await keypadKey(page, key).click();
  await reviewScreen(page, "visit-pin");
  await page.setViewportSize({ width: 320, height: 568 });
  for (const part of [button(page, /^Map of Den: 70%/), button(page, /, typing$/), keypadKey(page, "Next")]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  await goOnline(page);
  await expect
    .poll(() => stored("room"))
    .toMatchObject([{ lengthM: expect.closeTo(3.81), wetFloorSqm: expect.closeTo(11.613) }]);
  await expect.poll(() => stored("equipment")).toMatchObject([{ pin: { x: expect.closeTo(0.1, 1) } }]);
});

test("a tall photo takes pins where it is touched, and a second chamber of one name is questioned", async ({
  server,
  page,
}) => {
  await openChambers(server, page, { points: 1, days: 0 });
  await button(page, "Add chamber").click();
  await fill(page, { "Chamber name": " kitchen" });
  await button(page, "Save chamber").click();
  await expect(page.getByText("Make a second “Kitchen”?")).toBeVisible();
  await button(page, "Change it").click();
  await fill(page, { "Chamber name": "Cellar" });
  await button(page, "Save chamber").click();

  await button(page, "Add room in Cellar").click();
  await fill(page, { "Room name": "Den" });
  await button(page, "Save room").click();
  await button(page, /^Den /).click();
  await button(page, "Change map").click();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Library").click()]);
  await chooser.setFiles({
    name: "plan.jpg",
    mimeType: "image/jpeg",
    buffer: await sampleJpeg(1, { width: 600, height: 1200 }),
  });
  await expect(page.getByRole("img", { name: "Map of Den" }).locator("img")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await choose(page, "Drywall");
  await touch(page, [0.25, 0.8]);
  await expect(pinAt(page, "#2 Drywall", 25, 80)).toBeVisible();
  await reviewScreen(page, "room-photo");
  await button(page, "Change map").click();
  await reviewScreen(page, "map-choice");
  await button(page, "Use the outline").click();
  await expect(button(page, "Put #2 Drywall on the map")).toBeVisible();

  await button(page, /^#2 Drywall/).click();
  await choose(page, "Kitchen");
  await reviewScreen(page, "point-moved");
  await button(page, "Save point").click();
  await button(page, "Edit room").click();
  await button(page, "Delete room").click();
  await button(page, /^Delete/)
    .last()
    .click();
  await expect(button(page, "2 points North wall, #2 Drywall")).toBeVisible();
});

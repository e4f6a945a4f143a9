import sharp from "sharp";
import { sampleJpeg, seedJob } from "../support/sampleJob";
import { callOrThrow, changeOf, pullRecords } from "../support/seedRecords";
import { xmpPacket } from "../support/xmp";
import { answer, tap } from "./support/accountSteps";
import { openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { downloadedReport } from "./support/reports";
import { reviewScreen } from "./support/screens";

const dayMs = 86_400_000;
const field = (page, label) => page.getByLabel(label, { exact: true });
const openTab = (page, name) => page.getByRole("tab", { name }).click();
const stored = async (server, owner, kind) =>
  (await pullRecords(server, owner)).filter(({ entity }) => entity === kind);

test.use({ timezoneId: "America/Los_Angeles" });

test("the phone on site offers its zone, which the form can change, and times are picked in it", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner, { timeZone: "America/New_York" });
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await tap(page, "Got it");
  await reviewScreen(page, "zone-offer");
  await tap(page, "Use Los Angeles time");
  await expect.poll(() => stored(server, owner, "job")).toMatchObject([{ timeZone: "America/Los_Angeles" }]);

  await tap(page, "Edit job");
  await reviewScreen(page, "zone-field");
  await tap(page, /^Time zone/);
  await reviewScreen(page, "zone-sheet");
  await field(page, "Find a city").fill(" tokyo");
  await tap(page, /^Tokyo/);
  await tap(page, "Save job");
  await expect(page.getByText("Tokyo", { exact: true })).toBeVisible();
  await expect(page.getByText("Are you at the site?")).toBeHidden();

  await openTab(page, "Activity");
  await tap(page, "Add note");
  await field(page, "Note").fill("Nobody was home");
  await expect(page.getByText("Time at the site (Tokyo)")).toBeVisible();
  await field(page, "When").fill("2025-01-04T23:59");
  await tap(page, "Save note");
  await expect(page.getByText("Is Jan 4, 2025 right?")).toBeVisible();
  await answer(page, "Change it");
  await expect(field(page, "Note")).toHaveValue("Nobody was home");
  await tap(page, "Save note");
  await answer(page, "Keep this date");
  await expect(page.getByText(/^11:59 PM · .* · entered /)).toBeVisible();
  await expect
    .poll(() => stored(server, owner, "activity"))
    .toContainEqual(expect.objectContaining({ at: "2025-01-04T14:59:00.000Z" }));
});

test("estimated times, notes and photos' dates are settled on screen, and the PDF follows", async ({
  server,
  owner,
  page,
}) => {
  const { jobId, pointIds } = await seedJob(server, owner, { days: 0 });
  const clock = { serverTime: Date.now() - 4 * dayMs, offsetMs: 0 };
  const changes = [3, 2, 1].map((daysAgo) => {
    const takenAt = new Date(Date.now() + (365 - daysAgo) * dayMs).toISOString();
    return {
      ...changeOf("reading", { pointId: pointIds[0], value: 10 * daysAgo, takenAt }),
      updatedAt: takenAt,
      clock,
    };
  });
  await callOrThrow(server, "POST /sync", { as: owner, body: { changes } });
  await callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Activity");
  await tap(page, "Got it");

  for (const text of ["Hold firm with the adjuster", "The client agreed to the cut"]) {
    await tap(page, "Add note");
    await field(page, "Note").fill(text);
    await tap(page, "Save note");
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await tap(page, /^Edit note: Hold firm/);
  await page.getByRole("radio", { name: /^Internal/ }).click();
  await reviewScreen(page, "note-edit");
  await tap(page, "Save note");
  await expect(page.getByText(/made internal$/)).toBeVisible();
  await reviewScreen(page, "notes");

  await openTab(page, "Photos");
  const dated = sharp(await sampleJpeg(1))
    .withExif({ IFD2: { DateTimeOriginal: "2025:12:14 09:30:00" } })
    .withXmp(xmpPacket("2025-12-14T09:30:00-06:00"));
  const files = [await dated.toBuffer(), await sampleJpeg(2)].map((buffer) => ({
    name: "wall.jpg",
    mimeType: "image/jpeg",
    buffer,
  }));
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Library")]);
  await chooser.setFiles(files);
  await expect(field(page, "Caption 2")).toBeVisible();
  await tap(page, "Done");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("button", { name: /Dec 14, 2025, 9:30/ })).toBeVisible();
  await reviewScreen(page, "photo-dates");

  await openTab(page, "Report");
  const first = await downloadedReport(page, () => tap(page, /^Download/));
  expect(first.text).toMatch(/Estimated times .* 3 readings/);
  expect(first.text).toMatch(/Added \w+ \d+, \d{4}/);
  expect(first.text).toContain("The client agreed to the cut");
  expect(first.text).not.toContain("Hold firm");

  await tap(page, "Check times");
  await reviewScreen(page, "check-times");
  await tap(page, "Confirm times");
  await expect(page.getByText("Some times are estimated")).toBeHidden();

  await openTab(page, "Photos");
  await tap(page, /Added /);
  await reviewScreen(page, "photo-undated");
  await tap(page, "Set time");
  await reviewScreen(page, "photo-time");
  await tap(page, "Save time");
  await expect(page.getByText("This photo carries no date.")).toBeHidden();
});

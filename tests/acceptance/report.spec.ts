import { addTechnician, sampleEmail, samplePassword } from "@restoration/server/testing/accounts";
import { addSampleCompany } from "../../scripts/sample/sampleCompany";
import { readPdf } from "../support/pdf";
import { seedJob } from "../support/sampleJob";
import { callOrThrow, changeOf, seedChanges } from "../support/seedRecords";
import { answer, tap } from "./support/accountSteps";
import { openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { downloadedReport } from "./support/reports";
import { reviewScreen } from "./support/screens";

const printing = { timeout: 120_000 };
const version = (page, number) => page.getByText(`Version ${number}`, { exact: true });

async function openUnlockedJob({ server, owner, page }, prepare = () => []) {
  const { jobId } = await seedJob(server, owner, { photos: 2 });
  await seedChanges(server, owner, prepare(jobId));
  await callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Report");
}

/** The share of a previewed page that is dark, which is 0 until it is drawn. */
const inkOn = (sheet) =>
  sheet.locator("canvas").evaluate((canvas) => {
    const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((level, index) => index % 4 === 0 && level < 128).length / (data.length / 4);
  });

test("the sample job's report is previewed page by page, and shared", async ({ server, page }) => {
  const { owner } = await addSampleCompany(server, { email: sampleEmail(), password: samplePassword });
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => void (window.shared = `${file.type} ${file.name}`);
  });
  await signIn(page, owner);
  await page.getByRole("tab", { name: "Completed" }).click();
  await openJob(page, "Sample Client", "Report");
  await reviewScreen(page, "report-locked");
  await tap(page, "Generate");
  const { pages } = await downloadedReport(page, () => tap(page, "Use free unlock"));

  await expect(version(page, 1)).toBeVisible();
  await expect(page.getByText(`Preview ${pages.length} pages`)).toBeVisible();
  await expect(page.getByText("has changed since")).toHaveCount(0);
  await expect(page.locator("canvas")).toBeVisible();
  await reviewScreen(page, "report");
  await tap(page, "Preview the report");
  const viewer = page.getByRole("dialog");
  await expect.poll(() => inkOn(viewer.getByRole("img", { name: "Page 1" }))).toBeGreaterThan(0.005);
  await reviewScreen(page, "report-viewer");
  await tap(page, "Zoom in");
  const lastPage = viewer.getByRole("img", { name: `Page ${pages.length}` });
  await lastPage.scrollIntoViewIfNeeded();
  await expect.poll(() => inkOn(lastPage)).toBeGreaterThan(0.005);
  await reviewScreen(page, "report-viewer-zoomed");
  await tap(page, "Zoom out");
  await expect(lastPage).toBeInViewport();

  await answer(page, "Share");
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toMatch(/^application\/pdf Sample Client - Drying report/);
});

test("a photo is left out of the next version, and a colleague opens the earlier one", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  await openUnlockedJob({ server, owner, page });
  await reviewScreen(page, "report-empty");
  await tap(page, "Generate");
  await expect(page.getByRole("progressbar", { name: "Generating the report" })).toBeVisible();
  await expect(version(page, 1)).toBeVisible(printing);

  await tap(page, /^Photos in the report/);
  await page.getByRole("checkbox", { name: "Photo 2" }).click();
  await expect(page.getByRole("dialog").getByText("1 of 2 included")).toBeVisible();
  await reviewScreen(page, "report-photos");
  await tap(page, "Done");
  await expect(page.getByText("has changed since")).toBeVisible();
  await reviewScreen(page, "report-outdated");
  const second = await downloadedReport(page, () => tap(page, "Download"));
  expect(second.photos).toHaveLength(1);
  expect(second.pages[0].text).toMatch(/Changed since Version 1 \(\w{6}\) Photos 1, was 2/);
  for (const { text } of second.pages) expect(text).toMatch(/Version 2 \(\w{6}\)/);
  await expect(version(page, 2)).toBeVisible();
  await expect(page.getByText("has changed since")).toHaveCount(0);

  const colleague = await openDevice(await addTechnician(server, owner));
  await openJob(colleague, "Sample Client", "Report");
  await version(colleague, 1).scrollIntoViewIfNeeded();
  await reviewScreen(colleague, "report-versions");
  await version(colleague, 1).click();
  await expect(colleague.getByText("This is an earlier version.")).toBeVisible();
  await reviewScreen(colleague, "report-earlier");
  expect((await downloadedReport(colleague, () => answer(colleague, "Download"))).photos).toHaveLength(2);
});

test("a failure is gone on coming back to the tab", async ({ server, owner, page }) => {
  const json = { code: "storage_full", message: "The server's disk is full" };
  await openUnlockedJob({ server, owner, page });
  await tap(page, "Generate");
  await expect(version(page, 1)).toBeVisible(printing);
  await page.route("**/print", (route) => route.fulfill({ status: 507, json }));
  await tap(page, "Generate");
  await expect(page.getByText(json.message)).toBeVisible(printing);
  for (const name of ["Overview", "Report"]) await page.getByRole("tab", { name }).click();
  await expect(version(page, 1)).toBeVisible();
  await expect(page.getByText(json.message)).toHaveCount(0);
});

test("a double tap on Download saves once", async ({ server, owner, page }) => {
  await openUnlockedJob({ server, owner, page });
  await tap(page, "Generate");
  await expect(version(page, 1)).toBeVisible(printing);
  const downloads = [];
  page.on("download", (download) => downloads.push(download));

  const button = page.getByRole("button", { name: "Download" });
  await downloadedReport(page, () => button.dblclick({ delay: 80 }));
  await expect(button).toBeEnabled();
  expect(downloads).toHaveLength(1);
});

test("a photo still on a colleague's phone is told of first, and marked", async ({ server, owner, page }) => {
  const photo = { takenAt: new Date().toISOString(), width: 8, height: 6 };
  await openUnlockedJob({ server, owner, page }, (jobId) => [changeOf("photo", { jobId, ...photo })]);
  await tap(page, "Download");
  await expect(page.getByText("1 photo is not on this phone")).toBeVisible();
  await reviewScreen(page, "report-missing");
  const { text, photos } = await downloadedReport(page, () => answer(page, "Generate anyway"));
  expect(text).toContain("Photo not available");
  expect(photos).toHaveLength(2);
});

test("where the server does not print, the browser's dialog gets the report with page footers", async ({
  server,
  owner,
  page,
}) => {
  await page.route("**/print", (route) => route.fulfill({ status: 404, json: { code: "not_found", message: "" } }));
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.documentElement.outerHTML);
  });
  await openUnlockedJob({ server, owner, page });
  await tap(page, "Generate");
  await expect(page.getByText("your browser's print dialog opened")).toBeVisible(printing);
  await expect(page.getByText("No report yet")).toBeVisible();

  const dialog = await page.context().newPage();
  await dialog.setContent(`<!doctype html>${await page.evaluate(() => window.printed)}`);
  const { pages } = await readPdf(await dialog.pdf({ preferCSSPageSize: true }));
  expect(pages[0].text).toContain("Water damage drying report");
  expect(pages[0].text).toContain(`Page 1 of ${pages.length}`);
  expect(pages.at(-1).text).toMatch(/Sample Client · Generated/);
});

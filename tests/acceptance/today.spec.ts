import { writeFile } from "node:fs/promises";
import { dayMs } from "@restoration/core/drying/calendar";
import { sampleJobChanges } from "../support/sampleJob";
import { callOrThrow, changeOf, pullRecords, seedChanges } from "../support/seedRecords";
import { enterOnKeypad } from "../support/visitJob";
import { goOffline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { downloadedReport } from "./support/reports";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name });
const dialog = (page) => page.getByRole("dialog").last();

/** One point and one dehumidifier. The last value was read `daysAgo`. */
function jobReading(clientName, values, daysAgo, fields) {
  const shape = { points: 1, days: 0, clientName, status: "drying", timeZone: "UTC", ...fields };
  const { jobId, changes, pointIds } = sampleJobChanges(shape);
  const at = (index) => new Date(Date.now() - (daysAgo + values.length - 1 - index) * dayMs).toISOString();
  changes.find(({ entity }) => entity === "equipment").fields.placedAt = at(0);
  const readings = values.map((value, index) =>
    changeOf("reading", { pointId: pointIds[0], value, tempC: 22, rhPct: 50, takenAt: at(index) }),
  );
  return { jobId, changes: [...changes, ...readings] };
}

test("a morning with five jobs: each has its need, offline, and follows what is done", async ({
  server,
  owner,
  page,
}) => {
  const jobs = [
    jobReading("Sample Done", [40, 30], 0),
    jobReading("Sample Due", [40, 30], 1, { status: "open" }),
    jobReading("Sample Dry", [30, 14], 1),
    jobReading("Sample Stalled", [30, 31, 30], 1),
    jobReading("Sample Overdue Property Management Company", [40], 3, { clientContact: "Pat, (555) 010-0177" }),
    jobReading("Sample Finished", [14], 9, { status: "completed" }),
  ];
  await seedChanges(
    server,
    owner,
    jobs.flatMap(({ changes }) => changes),
  );
  await page.setViewportSize({ width: 390, height: 1400 });
  await signIn(page, owner);
  await expect(button(page, "5 active jobs")).toBeVisible();
  await expect(page.getByLabel("Sync: up to date").first()).toBeVisible();
  await reviewScreen(page, "jobs-today");
  await goOffline(page);
  await button(page, /^Today/).click();
  await expect(button(page, /Sample .* of 1 dry/)).toHaveText([
    /^Visit overdue.*Last read 3 days ago/,
    /^Not drying.*North wall is no lower than two visits ago/,
    /^Dry, equipment still running.*Kitchen is dry, with 1 unit still running/,
    /^Due today.*Sample Due/,
    new RegExp(`^Done today.*Done today by ${owner.email}`),
  ]);
  await expect(button(page, /^Call/)).toHaveAccessibleName("Call 5550100177");
  await reviewScreen(page, "today");

  await openJob(page, "Sample Overdue");
  await button(page, "Edit job").click();
  await page.getByRole("radio", { name: "Every 4 days" }).click();
  await page.getByRole("radio", { name: "Completed" }).click();
  await button(page, "Save job").click();
  await expect(dialog(page)).toContainText("1 unit is still running");
  await reviewScreen(page, "still-running");
  await button(page, "Cancel").click();
  await page.getByRole("radio", { name: "Drying" }).click();
  await button(page, "Save job").click();
  await button(page, "Map of").scrollIntoViewIfNeeded();
  await expect(page.getByText("Every 4 days", { exact: true })).toBeVisible();
  await reviewScreen(page, "overview-links");
  await button(page, "Back").click();
  await expect(button(page, "Sample Overdue")).toContainText("Not due yet");

  await button(page, "Back").click();
  await button(page, "New job").click();
  await page.getByLabel("Client name").fill("Sample Again");
  await page.getByLabel("Site address").fill("1 example st.");
  await button(page, "Save job").click();
  await expect(dialog(page)).toContainText("Another job has this address");
  await reviewScreen(page, "same-job");
  await button(page, "Open that job instead").click();
  await expect(page.getByRole("tab", { name: "Overview" })).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "5 active jobs")).toBeVisible();
});

test("a job is checked, given its reasons and finished, and the reasons are printed", async ({
  server,
  owner,
  page,
}) => {
  const { jobId, changes } = jobReading("Sample Client", [30, 31, 30], 3, { status: "open" });
  await seedChanges(server, owner, changes);
  await callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await button(page, "Got it").click();
  await button(page, "Check before leaving").click();
  await expect(button(page, "1 point stalled or rising")).toBeVisible();
  await expect(button(page, "never removed")).toHaveCount(0);
  await reviewScreen(page, "check");

  await button(page, "3 days with equipment running").click();
  await reviewScreen(page, "check-days");
  await button(page, /^Reason for/)
    .first()
    .click();
  await button(page, "Save reason").click();
  await expect(page.getByText("Enter the reason")).toBeVisible();
  await dialog(page).getByRole("textbox").fill("Nobody home");
  await reviewScreen(page, "check-reason");
  await button(page, "Save reason").click();
  await expect(dialog(page)).toContainText("2 days with equipment running");
  await button(page, "Close").click();
  await button(page, "stalled or rising").click();
  await button(page, "Give a reason").click();
  await dialog(page).getByRole("textbox").fill("Vapour barrier behind the wall");
  await button(page, "Save reason").click();
  await expect(button(page, "stalled or rising")).toHaveCount(0);
  await button(page, "Nobody home").click();
  await dialog(page).getByRole("textbox").fill("Nobody home; <b>no</b> key");
  await button(page, "Save reason").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await button(page, "Back").click();

  await button(page, "Finish job").click();
  await reviewScreen(page, "finish");
  await button(page, "Take readings").click();
  await enterOnKeypad(page, 20, 50, 35, 10, 14, 21, 40, 5, 80);
  await button(page, /^Done$/).click();
  await expect(button(page, "Take all out")).toBeVisible();
  await button(page, /^Skip$/).click();
  await expect(button(page, "Sign certificate")).toBeVisible();
  await button(page, /^Skip$/).click();
  await button(page, "Mark completed").click();
  await button(page, "Take all out now").click();
  await button(page, "Open report").click();
  await expect(button(page, "No signed certificate")).toBeVisible();

  const report = await downloadedReport(page, () => button(page, /^Download$/).click());
  if (process.env.SCREENSHOTS) await writeFile(`${process.env.SCREENSHOTS}/reasons.pdf`, report.bytes);
  const text = report.pages.map((each) => each.text).join(" ");
  expect(text).toContain("Nobody home; <b>no</b> key No reading on:");
  expect(text).toContain("Vapour barrier behind the wall No lower than at an earlier visit: #1 North wall at 30");
  const stored = await pullRecords(server, owner);
  expect(stored.find(({ entity }) => entity === "job").status).toBe("completed");
  expect(stored.find(({ entity }) => entity === "equipment").removedAt).not.toBeNull();
});

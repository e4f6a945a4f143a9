import { seedJob } from "../support/sampleJob";
import { callOrThrow, changeOf, pullRecords, seedChanges } from "../support/seedRecords";
import { goOffline, goOnline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const storedJob = async (server, owner) => (await pullRecords(server, owner)).find(({ entity }) => entity === "job");

test.describe("far west of Greenwich, with location allowed", () => {
  test.use({
    timezoneId: "Pacific/Honolulu",
    permissions: ["geolocation"],
    geolocation: { latitude: 21.3, longitude: -157.85 },
  });

  test("every field reaches the server as it was entered", async ({ server, owner, page }) => {
    const typed = {
      "Client name": ' <b>Sample</b> "Client" 水 ',
      "Client contact": "555-0100",
      "Site address": "1 Example Street",
      "Loss date": "2026-03-01",
      "Job number": "J-7",
      "First contact": "2026-03-01T08:05",
      Arrival: "2026-03-01T09:30",
      Notes: "First line\nSecond line 💧",
      Insurer: "Sample Mutual",
      "Claim number": "CL-1",
      "Policy number": "PO-2",
      Adjuster: "Sample Adjuster",
      "Cause of loss": "Burst pipe",
    };
    await signIn(page, owner);
    await button(page, "New job").click();
    await reviewScreen(page, "job-form");
    await button(page, "Add claim details").click();
    for (const [label, text] of Object.entries(typed)) await page.getByLabel(label, { exact: true }).fill(text);
    await button(page, "Use my location").click();
    await expect(page.getByText("21.30000, -157.85000")).toBeVisible();
    await page.getByRole("radio", { name: "Significantly contaminated water" }).click();
    await page.getByRole("radio", { name: "Class 4" }).click();
    await reviewScreen(page, "job-form-loss");
    await page.getByRole("radio", { name: "Drying" }).click();
    await button(page, "Save job").click();

    await expect(page.getByRole("heading", { name: '<b>Sample</b> "Client" 水' })).toBeVisible();
    await expect(page.getByText("Mar 1, 2026", { exact: true })).toBeVisible();
    await expect
      .poll(() => storedJob(server, owner))
      .toMatchObject({
        ...{ clientName: typed["Client name"].trim(), clientContact: "555-0100", address: "1 Example Street" },
        ...{ jobNumber: "J-7", firstContactAt: "2026-03-01T18:05:00.000Z", arrivedAt: "2026-03-01T19:30:00.000Z" },
        ...{
          lat: 21.3,
          lng: -157.85,
          timeZone: "Pacific/Honolulu",
          lossDate: "2026-03-01",
          category: 2,
          waterClass: 4,
        },
        ...{
          status: "drying",
          notes: typed.Notes,
          insurer: "Sample Mutual",
          claimNumber: "CL-1",
          policyNumber: "PO-2",
        },
        ...{ adjuster: "Sample Adjuster", cause: "Burst pipe" },
      });
  });
});

test("bad input and a denied location get a message each, and typing is not lost without a question", async ({
  owner,
  page,
}) => {
  await page.context().grantPermissions([]);
  await signIn(page, owner);
  await button(page, "New job").click();
  await page.getByLabel("Client name").fill("   ");
  await page.getByLabel("Client contact").fill("555-0100");
  await page.getByLabel("Loss date", { exact: true }).fill("2999-01-01");
  await button(page, "Use my location").click();
  await expect(page.getByText("type the address by hand")).toBeVisible();
  await button(page, "Save job").click();

  for (const message of [
    "Enter the client's name",
    "Enter the site address",
    "The loss date cannot be in the future",
  ]) {
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(page.getByLabel("Client name")).toBeFocused();
  await reviewScreen(page, "job-form-errors");

  await button(page, "Back").click();
  await reviewScreen(page, "discard-dialog");
  await button(page, "Keep editing").click();
  await expect(page.getByLabel("Client contact")).toHaveValue("555-0100");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(page.getByText("No jobs yet")).toBeVisible();
});

test("a colleague's edit that arrives in an open form neither replaces typing nor is lost", async ({
  server,
  owner,
  page,
}) => {
  const { jobId } = await seedJob(server, owner, { notes: "First notes" });
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await button(page, "Edit job").click();
  await page.getByLabel("Notes").fill("My notes");

  await goOffline(page);
  await seedChanges(server, owner, [changeOf("job", { notes: "Their notes", insurer: "Sample Mutual" }, jobId)]);
  await goOnline(page);
  await expect(page.getByLabel("Insurer")).toHaveValue("Sample Mutual");
  await expect(page.getByLabel("Notes")).toHaveValue("My notes");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save job").click();

  await expect.poll(() => storedJob(server, owner)).toMatchObject({ notes: "My notes", insurer: "Sample Mutual" });
  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("Their notes")).toHaveCount(1);
});

test("a half-typed date is refused, not dropped, and its error scrolls into view", async ({ owner, page }) => {
  await signIn(page, owner);
  await button(page, "New job").click();
  await page.getByLabel("Client name").fill("Sample Client");
  await page.getByLabel("Site address").fill("1 Example Street");
  await page.getByLabel("Loss date", { exact: true }).pressSequentially("0301");
  await page.getByLabel("Notes").fill("Far below the date");
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, 5000);
  await expect(page.getByLabel("Loss date", { exact: true })).not.toBeInViewport();
  await button(page, "Save job").click();
  await expect(page.getByText("Enter a date")).toBeInViewport();

  await page.getByLabel("Loss date", { exact: true }).fill("0026-03-01");
  await expect(page.getByText("Enter the year in full")).toBeVisible();
  await page.getByLabel("Loss date", { exact: true }).fill("2026-03-01");
  await button(page, "Save job").click();
  await expect(page.getByText("Mar 1, 2026", { exact: true })).toBeVisible();
});

test("a lock that arrives in an open form loses nothing, and the job can still be archived and deleted", async ({
  server,
  owner,
  page,
}) => {
  const { jobId } = await seedJob(server, owner);
  await callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await button(page, "Edit job").click();
  await page.getByLabel("Client contact").fill("555-0100");

  await goOffline(page);
  await callOrThrow(server, "POST /test-store/panel", { as: owner, body: { advanceHours: 29 * 24 } });
  await goOnline(page);
  await expect(button(page, "Save job")).toBeDisabled();
  await reviewScreen(page, "job-form-locked");
  await button(page, "Unlock").click();
  await button(page, "Back").click();
  await expect(page.getByLabel("Client contact")).toHaveValue("555-0100");

  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(button(page, "Edit job")).toBeDisabled();
  await reviewScreen(page, "overview-locked");
  await button(page, "Archive job").click();
  await button(page, "Archive").click();
  await button(page, "Archive anyway").click();
  await expect.poll(() => storedJob(server, owner)).toMatchObject({ status: "archived", clientContact: "" });
  await button(page, "Delete job").click();
  await button(page, "Delete").click();
  await expect.poll(() => storedJob(server, owner)).toMatchObject({ deletedAt: expect.any(String) });
});

import { changeOf, seedChanges } from "../support/seedRecords";
import { seedJob } from "../support/sampleJob";
import { signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const job = (clientName, fields) => changeOf("job", { clientName, address: "1 Example Street", ...fields });

test("check 2: a new job appears under Open, and its Activity shows that it was created", async ({ owner, page }) => {
  await signIn(page, owner);
  await expect(page.getByText("No jobs yet – create your first job")).toBeVisible();
  await reviewScreen(page, "jobs-empty");

  await page.getByRole("button", { name: "New job" }).click();
  await page.getByLabel("Client name").fill("Sample Client");
  await page.getByLabel("Site address").fill("1 Example Street");
  await page.getByRole("button", { name: "Save job" }).click();

  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("Job created")).toBeVisible();
  await expect(page.getByText(owner.email)).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("tab", { name: "Open, 1", selected: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Sample Client" })).toContainText("1 Example Street");
});

test("search folds accents, finds a claim number, and says when the match is under another tab", async ({
  server,
  owner,
  page,
}) => {
  await seedChanges(server, owner, [
    job("Müller Sample", { claimNumber: "CL-2027-0042", status: "completed" }),
    job("Sample Property Management Company of Greater Exampleton", {
      address: "Flat 12, 4400 Long Example Boulevard, Exampleton",
    }),
  ]);
  await seedJob(server, owner, { points: 6 });
  await signIn(page, owner);
  await expect(page.getByRole("tab", { name: "Open, 2" })).toBeVisible();
  await reviewScreen(page, "jobs");

  await page.getByLabel("Search jobs").fill("muller");
  await expect(page.getByText("No match under Open")).toBeVisible();
  await reviewScreen(page, "jobs-match-elsewhere");
  await page.getByRole("button", { name: "1 match under Completed" }).click();
  await expect(page.getByRole("button", { name: "Müller Sample" })).toBeVisible();

  await page.getByLabel("Search jobs").fill("100%");
  await expect(page.getByText("No job matches")).toBeVisible();
  await page.getByLabel("Search jobs").fill("cl20270042");
  await expect(page.getByRole("button", { name: "Müller Sample" })).toBeVisible();
});

test("scrolling reaches every page of a long list", async ({ server, owner, page }) => {
  const createdFirst = { ...job("Oldest Sample"), updatedAt: "2026-01-01T00:00:00.000Z" };
  await seedChanges(server, owner, [createdFirst]);
  await seedChanges(
    server,
    owner,
    Array.from({ length: 99 }, (_, number) => job(`Sample Client ${number}`)),
  );
  await signIn(page, owner);
  await expect(page.getByText("100 open jobs")).toBeVisible();

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByRole("button", { name: "Oldest Sample" })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test("a new job is in view on the way back, whatever the list showed before", async ({ owner, page }) => {
  await signIn(page, owner);
  await page.getByRole("tab", { name: "Archived" }).click();
  await page.getByLabel("Search jobs").fill("something else");
  await page.getByRole("button", { name: "New job" }).click();
  await page.getByLabel("Client name").fill("Sample Client");
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Client contact")).toBeFocused();
  await page.getByLabel("Site address").fill("1 Example Street");
  await page.getByRole("radio", { name: "Drying" }).click();
  await reviewScreen(page, "job-form-status");
  await page.getByRole("button", { name: "Save job" }).click();
  await expect(page.getByRole("tab", { name: "Overview" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("tab", { name: "Drying, 1", selected: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Sample Client" })).toBeVisible();
});

test("a tab that loses its only job while the list is covered leaves the list able to draw", async ({
  server,
  owner,
  page,
}) => {
  await seedChanges(server, owner, [job("Sample Client")]);
  await signIn(page, owner);
  await expect(page.getByRole("button", { name: "Sample Client" })).toBeVisible();
  await page.reload();
  await page.getByRole("button", { name: "Sample Client" }).click();
  await page.getByRole("radio", { name: "Drying" }).click();
  await expect(page.getByRole("radio", { name: "Drying" })).toBeChecked();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Drying, 1" }).click();

  await expect(page.getByRole("button", { name: "Sample Client" })).toBeInViewport();
});

import { dayMs } from "@restoration/core/drying/calendar";
import { pullRecords } from "../support/seedRecords";
import { enterOnKeypad, keypadKey, seedVisitJob } from "../support/visitJob";
import { answer, expectScreen, tap } from "./support/accountSteps";
import { openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const daysAgo = (days, time) => `${new Date(Date.now() - days * dayMs).toISOString().slice(0, 10)}T${time}`;

test("a past visit is entered, gets its column, is re-dated and is deleted", async ({ server, owner, page }) => {
  await seedVisitJob(server, owner, { chambers: 1, points: 3, days: 4, timeZone: "UTC" });
  await signIn(page, owner);
  await openJob(page, "Sample Client", "Readings");
  await page.getByRole("radio", { name: "Visits" }).click();
  await tap(page, "Add past visit");
  await page.getByLabel("Started").fill(daysAgo(2, "17:30"));
  await page.getByLabel("Note").fill("From the paper log");
  await reviewScreen(page, "visit-form");
  await tap(page, "Enter readings");

  await enterOnKeypad(page, 20, 50, 35);
  await keypadKey(page, "Skip").click();
  await expect(page.getByText("Lose what you typed?")).toBeVisible();
  await reviewScreen(page, "visit-skip");
  await enterOnKeypad(page, 10, 19, 15, 22, 21, 40, 5, 80);
  await expectScreen(page, "End of visit");
  await tap(page, "Done");
  await expect(page.getByRole("img", { name: /North wall, .* 5:30 PM: 19, wet/ })).toBeAttached();
  await reviewScreen(page, "readings-visits");

  await tap(page, /^Edit the visit of .* 5:30 PM/);
  await page.getByLabel("Started").fill(daysAgo(3, "06:15"));
  await reviewScreen(page, "visit-edit");
  await tap(page, "Save visit");
  const ofVisit = async () => (await pullRecords(server, owner)).filter(({ visitId }) => visitId);
  await expect.poll(ofVisit).toMatchObject(Array(7).fill({ takenAt: `${daysAgo(3, "06:15")}:00.000Z` }));

  await tap(page, /6:15 AM.*From the paper log/s);
  await tap(page, "Delete visit");
  await expect(page.getByText("Deleted with it: 3 moisture readings, 4 air readings")).toBeVisible();
  await answer(page, "Delete");
  await expect.poll(ofVisit).toEqual([]);
  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText(/entered afterwards|re-dated to|deleted, with/)).toHaveCount(3);
});

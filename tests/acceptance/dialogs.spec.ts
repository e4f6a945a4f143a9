import { seedJob } from "../support/sampleJob";
import { field, tap } from "./support/accountSteps";
import { openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";

test("a question asked just as its sheet opens keeps the keyboard", async ({ server, owner, page }) => {
  await seedJob(server, owner);
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await page.getByRole("tab", { name: "Activity" }).click();

  // Holds any fade of the sheet until the question is open.
  await page.addStyleTag({ content: "* { animation-play-state: paused !important }" });
  await tap(page, "Add note");
  await field(page, "Note").fill("Nobody was home");
  await page.getByLabel("When", { exact: true }).fill("2025-01-04T12:00");
  await tap(page, "Save note");
  const question = page.getByText("Is Jan 4, 2025 right?");
  await expect(question).toBeVisible();
  await page.evaluate(async () => {
    const fades = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations === 1);
    for (const fade of fades) fade.finish();
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  });

  await expect(page.getByRole("dialog")).toHaveAccessibleName("Is Jan 4, 2025 right?");
  await page.keyboard.press("Escape");
  await expect(question).toBeHidden();
  await expect(field(page, "Note")).toHaveValue("Nobody was home");
});

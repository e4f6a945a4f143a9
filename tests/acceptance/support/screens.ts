// Looking at a screen: pictures of it, and its accessibility.
import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

async function expectAccessible(page) {
  // A sheet gets its role one render after it opens.
  if (await page.locator("[aria-modal]").count()) await expect(page.getByRole("dialog").last()).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

/** Checks the screen with axe. With SCREENSHOTS set to a folder, first saves it there at the usual and least widths. */
export async function reviewScreen(page, name) {
  const folder = process.env.SCREENSHOTS;
  for (const size of folder ? [{ width: 320, height: 568 }, page.viewportSize()] : []) {
    await page.setViewportSize(size);
    // Lists and charts measure themselves again after a resize.
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${folder}/${name}-${size.width}.png` });
  }
  await test.step(`${name} is accessible`, () => expectAccessible(page));
}

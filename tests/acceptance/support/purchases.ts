// The steps that tests of unlocks and purchases share.
import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { openJob } from "./device";

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const goBack = (page) => button(page, "Back").click();

export async function openUnlock(page, clientName) {
  await openJob(page, clientName, "Report");
  await button(page, "Unlock report").click();
}

export async function openPlans(page) {
  await button(page, "Settings").click();
  await page.getByRole("button", { name: "Plans and purchases" }).click();
}

export const openTestStore = (page) => page.getByRole("button", { name: "Test store" }).click();

export async function confirmInStore(page) {
  await expect(page.getByRole("heading", { name: "Test store, no charge" })).toBeVisible();
  await button(page, "Confirm purchase").click();
}

export async function expectPdfFrom(page, action) {
  const [download] = await Promise.all([page.waitForEvent("download", { timeout: 120_000 }), action()]);
  expect((await readFile(await download.path())).subarray(0, 5).toString()).toBe("%PDF-");
}

const editControls = {
  Overview: ["Edit job"],
  Photos: ["Camera", "Library"],
  Readings: ["Add reading"],
  Chambers: ["Add chamber"],
  Activity: ["Add note"],
};

/** Goes through the open job's tabs, and ends on Report. */
export async function expectEditing(page, enabled) {
  for (const [tab, controls] of Object.entries(editControls)) {
    await page.getByRole("tab", { name: tab }).click();
    for (const name of controls) await expect(button(page, name)).toBeEnabled({ enabled });
  }
  await expect(shown(page, "This job is locked")).toHaveCount(enabled ? 0 : 1);
  await page.getByRole("tab", { name: "Report" }).click();
}

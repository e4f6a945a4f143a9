// A job ready for its daily visit, and a technician who makes that visit in the browser, counting every tap.
import { seedJob } from "./sampleJob";

/** Points in three chambers, with a dehumidifier running in each. */
export const seedVisitJob = (server, account, shape = {}) =>
  seedJob(server, account, { chambers: 3, points: 20, ...shape });

export const keypadKey = (page, name) =>
  page.getByRole("group", { name: "Keypad" }).getByRole("button", { name, exact: true });

/** Types each figure on the keypad and taps Next after it. */
export async function enterOnKeypad(page, ...figures) {
  const names = { "-": "Minus", ".": "Decimal point" };
  for (const figure of figures) {
    for (const key of [...String(figure), "Next"]) await keypadKey(page, names[key] ?? key).click();
  }
}

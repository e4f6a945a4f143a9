// A job ready for its daily visit, and a technician who makes that visit in the browser, counting every tap.
import { sampleJobChanges } from "./sampleJob";
import { seedChanges } from "./seedRecords";

/** Points in three chambers, with a dehumidifier running in the first. */
export async function seedVisitJob(server, account, shape = {}) {
  const { changes, ...ids } = sampleJobChanges({ chambers: 3, points: 20, ...shape });
  const kept = ({ entity, fields }) => entity !== "equipment" || fields.chamberId === ids.chamberIds[0];
  await seedChanges(server, account, changes.filter(kept));
  return ids;
}

export const keypadKey = (page, name) =>
  page.getByRole("group", { name: "Keypad" }).getByRole("button", { name, exact: true });

/** Types each figure on the keypad and taps Next after it. */
export async function enterOnKeypad(page, ...figures) {
  const names = { "-": "Minus", ".": "Decimal point" };
  for (const figure of figures) {
    for (const key of [...String(figure), "Next"]) await keypadKey(page, names[key] ?? key).click();
  }
}

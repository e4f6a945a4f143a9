import { expect, test } from "vitest";
import { addPoint, deletePoint } from "@/services/drying/pointEdits";
import { deleteReading } from "@/services/drying/readingEdits";
import { dryingPhones } from "./dryingPhone";
import { atFirstPoint, enter, nameOf, stepOf, valuesIn } from "./visitSteps";

const openPhone = dryingPhones();

test.each(["removedAt", "deletedAt"])(
  "an outlet is saved though its dehumidifier gets a %s meanwhile",
  async (field) => {
    const phone = await openPhone({ points: 1, days: 1 });
    const visit = await phone.openVisit();
    enter(visit, 68, 50, 95);
    await phone.save(({ now }, { equipment: [{ id }] }) => [
      { entity: "equipment", id, fields: { [field]: new Date(now).toISOString() } },
    ]);
    visit.follow(await phone.visited());
    enter(visit, 20);
    await visit.flush();
    expect((await phone.log()).airReadings.find(({ place }) => place === "outlet")).toMatchObject({
      tempC: 35,
      rhPct: 20,
    });
    expect(nameOf(stepOf(visit))).toBe("North wall");
  },
);

test("a point deleted under the keypad takes its digits with it, and a new one joins the walk", async () => {
  const { phone, visit } = await atFirstPoint(openPhone);
  visit.type("2");
  await phone.save((context, { points: [first] }) => [
    ...deletePoint(context, first),
    ...addPoint(context, {
      chamberId: first.chamberId,
      name: "Stair",
      material: "",
      dryGoal: 12,
      dryStandard: null,
      scale: "REF",
    }),
  ]);
  visit.follow(await phone.visited());
  enter(visit, 5, 17, 18, 450);
  await visit.flush();
  expect(valuesIn(await phone.log())).toEqual([[17], [18], [450]]);
});

test("a reading deleted meanwhile is read anew, not corrected", async () => {
  const { phone, visit } = await atFirstPoint(openPhone);
  enter(visit, 31);
  await visit.flush();
  await phone.save((context, { points, readings }) => deleteReading(context, points[0], readings[0]));
  visit.back();
  enter(visit, 29);
  await visit.flush();
  expect(valuesIn(await phone.log())).toEqual([[29], [], []]);
});

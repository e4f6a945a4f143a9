import { randomUUID } from "node:crypto";
import { equipmentUnits } from "@restoration/core/drying/equipmentTime";
import { findUnit } from "@restoration/core/drying/unitHistory";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { describe, expect, test } from "vitest";
import { moveEquipment, placeEquipment, removeAllEquipment, removeEquipment } from "@/services/drying/equipmentEdits";
import { correctPlacement, deletePlacement } from "@/services/drying/placementCorrections";
import { edited, made, withCrews } from "../sync/crew";
import { correctionsIn } from "./dryingPhone";

const newCrew = withCrews();
const company = { tempUnit: "F", lengthUnit: "ft" };
/** Hours after a Monday's 16:00. */
const hour = (hours) => new Date(Date.parse("2026-01-05T16:00Z") + hours * 3_600_000).toISOString();
const hoursOf = (time) => (time === null ? "" : (Date.parse(time) - Date.parse(hour(0))) / 3_600_000);

async function openSite() {
  const crew = await newCrew();
  const { job, office, van } = crew;
  const [basement, hallway] = [crew.chamber, made("chamber", { jobId: job.id, name: "Hallway" })];
  await office.save(hallway);
  await crew.settle(office, van);
  const logOn = async (phone) => assembleJobLog(await phone.device.workspace.records.ofJob(job.id));
  const unitsOn = async (phone) => equipmentUnits(await logOn(phone), Date.parse(hour(100)));

  async function on(phone, build) {
    const context = { log: await logOn(phone), company, now: Date.now(), newId: randomUUID };
    const edits = build(context, await unitsOn(phone));
    await phone.save(...edits);
    return edits;
  }
  const place = (phone, labels, at = 0) =>
    on(phone, (context) =>
      placeEquipment(context, {
        ...{ chamberId: basement.id, placedAt: hour(at), removedAt: null },
        units: labels.map((label) => ({ type: "air_mover", label })),
      }),
    );
  const unit = (units, label = "A") => units.find((each) => each.label === label);
  return {
    ...{ ...crew, basement, hallway, logOn, unitsOn, place, on },
    move: (phone, at) =>
      on(phone, (context, units) => moveEquipment(context, unit(units), { chamberId: hallway.id }, hour(at))),
    takeOut: (phone, at) => on(phone, (context, units) => removeEquipment(context, [unit(units)], hour(at))),
    removeAll: (phone, at) => on(phone, (context) => removeAllEquipment(context, hour(at))),
    correct: (phone, index, wanted, label) =>
      on(phone, (context, units) => correctPlacement(context, unit(units, label).placements[index], wanted)),
    erase: (phone, index) => on(phone, (context, units) => deletePlacement(context, unit(units).placements[index])),
    /** Each unit's history once both phones have synced, with nothing refused. */
    async story() {
      await crew.settle(office, van);
      expect([office.queued(), van.queued()]).toEqual([0, 0]);
      const nameOf = (id) => (id === basement.id ? "Basement" : "Hallway");
      const told = (each) => `${nameOf(each.chamberId)} ${hoursOf(each.placedAt)}-${hoursOf(each.removedAt)}`;
      const units = await unitsOn(office);
      return units
        .map(({ label, placements, hours }) => `${label}: ${placements.map(told).join(", ")} = ${hours}`)
        .sort();
    },
  };
}

/** Unit A is placed, moved after 26 hours and, with `end`, removed along with B. */
const histories = {
  "this release": async ({ office, place, move, removeAll }, end) => {
    await place(office, ["A", "B"]);
    await move(office, 26);
    if (end) await removeAll(office, end);
  },
  "release 1.0.0": async ({ office, basement, hallway }, end) => {
    const record = (fields) =>
      made("equipment", {
        type: "air_mover",
        chamberId: basement.id,
        placedAt: hour(0),
        removedAt: end && hour(end),
        ...fields,
      });
    const first = record({ label: "A", removedAt: hour(26) });
    await office.save(
      first,
      record({ label: "B" }),
      record({ label: "A", chamberId: hallway.id, placedAt: hour(26), unitId: first.id }),
    );
  },
};

describe.each(Object.entries(histories))("logged by %s", (_release, logHistory) => {
  async function logged(end = null) {
    const site = await openSite();
    await logHistory(site, end);
    await site.story();
    return site;
  }

  test("correcting a move's time from either side moves both halves", async () => {
    const { van, correct, story, logOn } = await logged(66);
    await correct(van, 1, { placedAt: hour(50) });
    expect(await story()).toContain("A: Basement 0-50, Hallway 50-66 = 66");
    await correct(van, 0, { removedAt: hour(2) });
    expect(await story()).toContain("A: Basement 0-2, Hallway 2-66 = 66");
    expect(correctionsIn(await logOn(van))).toEqual([
      expect.stringMatching(/^Air mover A in Hallway changed: moved in from Jan 6.* to Jan 7/),
      expect.stringMatching(/^Air mover A in Basement changed: moved out from Jan 7.* to Jan 5/),
    ]);
  });

  test.each([
    [null, "A: Basement 0- = 100"],
    [66, "A: Basement 0-66 = 66"],
  ])("deleting a mistaken move puts the unit back where it was (removed: %s)", async (end, expected) => {
    const { van, erase, story } = await logged(end);
    await erase(van, 1);
    expect(await story()).toContain(expected);
  });

  test("one edit corrects a Remove all, or one unit of it", async () => {
    const { van, correct, story, logOn } = await logged(66);
    await correct(van, 1, { removedAt: hour(70) });
    expect(await story()).toEqual(["A: Basement 0-26, Hallway 26-70 = 70", "B: Basement 0-70 = 70"]);
    expect(correctionsIn(await logOn(van))).toEqual([expect.stringContaining("same removal holds for Air mover B")]);
    await correct(van, 0, { removedAt: null, alone: true }, "B");
    expect(await story()).toEqual(["A: Basement 0-26, Hallway 26-70 = 70", "B: Basement 0- = 100"]);
  });

  test("a unit keeps its id, and has one identifier, through a correction and the loss of its first placement", async () => {
    const { van, correct, erase, story, unitsOn } = await logged(66);
    const { id } = (await unitsOn(van)).find(({ label }) => label === "A");
    await erase(van, 0);
    await correct(van, 0, { label: "C" });
    expect(await story()).toContain("C: Hallway 26-66 = 40");
    expect(findUnit(await unitsOn(van), id)).toMatchObject({ id, label: "C" });
  });
});

describe("two phones offline", () => {
  async function apart() {
    const site = await openSite();
    await site.place(site.office, ["A"]);
    await site.story();
    return site;
  }

  test("the same move is one placement, corrected and deleted as one", async () => {
    const { office, van, move, correct, erase, story } = await apart();
    expect((await move(office, 26)).filter(({ entity }) => entity === "equipment")).toHaveLength(1);
    await move(van, 27);
    expect(await story()).toEqual(["A: Basement 0-26, Hallway 26- = 100"]);
    await correct(van, 1, { placedAt: hour(30) });
    expect(await story()).toEqual(["A: Basement 0-30, Hallway 30- = 100"]);
    await erase(van, 1);
    expect(await story()).toEqual(["A: Basement 0- = 100"]);
  });

  test.each([
    [26, "A: Basement 0-26, Hallway 26-66 = 66"],
    [70, "A: Basement 0-66 = 66"],
  ])("off site means off site, against a move at hour %d", async (at, expected) => {
    const { office, van, move, removeAll, story } = await apart();
    await removeAll(office, 66);
    await move(van, at);
    expect(await story()).toEqual([expected]);
  });

  test("a Remove all takes a unit that it had not heard of, but none placed since or said to be running", async () => {
    const { office, van, place, removeAll, story } = await apart();
    await place(van, ["B"], 10);
    await place(van, ["C"], 80);
    await removeAll(office, 66);
    await place(office, ["D"], 20);
    expect(await story()).toEqual([
      "A: Basement 0-66 = 66",
      "B: Basement 10-66 = 56",
      "C: Basement 80- = 20",
      "D: Basement 20- = 80",
    ]);
  });

  test("a Remove all that had not heard of a Take out does not bill the unit until then", async () => {
    const { office, van, place, takeOut, removeAll, correct, story } = await apart();
    await place(van, ["B"], 10);
    await takeOut(van, 20);
    await removeAll(office, 66);
    expect(await story()).toEqual(["A: Basement 0-20 = 20", "B: Basement 10-66 = 56"]);
    await correct(van, 0, { removedAt: hour(30) });
    expect(await story()).toEqual(["A: Basement 0-30 = 30", "B: Basement 10-66 = 56"]);
    await correct(van, 0, { removedAt: null });
    expect(await story()).toContain("A: Basement 0- = 100");
  });

  test.each([
    ["removeAll", "office"],
    ["removeAll", "van"],
    ["takeOut", "office"],
    ["takeOut", "van"],
  ])("of two removals by %s the earlier stands, when the %s syncs first, until it is corrected", async (how, first) => {
    const site = await apart();
    await site[how](site.office, 20);
    await site[how](site.van, 66);
    await site[first].sync();
    expect(await site.story()).toEqual(["A: Basement 0-20 = 20"]);
    await site.correct(site.van, 0, { removedAt: hour(30) });
    expect(await site.story()).toEqual(["A: Basement 0-30 = 30"]);
  });

  test.each(["removeAll", "takeOut"])("the earlier %s stands though it had not heard of a move", async (how) => {
    const site = await apart();
    await site.move(site.van, 10);
    await site[how](site.office, 20);
    await site[how](site.van, 66);
    expect(await site.story()).toEqual(["A: Basement 0-10, Hallway 10-20 = 20"]);
  });

  test("one unit that both place is billed once, and its return adds to its time", async () => {
    const { office, van, place, takeOut, story } = await openSite();
    await place(office, ["a"], 0);
    await place(van, ["A"], 1);
    await takeOut(van, 5);
    await place(van, ["A"], 98);
    expect(await story()).toEqual(["A: Basement 0-5, Basement 98- = 7"]);
  });

  test("a 1.0.0 phone's removal ends a unit that was moved meanwhile", async () => {
    const { office, van, move, story, unitsOn } = await apart();
    const [{ latest }] = await unitsOn(van);
    await move(office, 26);
    await van.save(edited(latest, { removedAt: hour(66) }));
    expect(await story()).toEqual(["A: Basement 0-26, Hallway 26-66 = 66"]);
  });
});

test("a pin leaves no entry, and is dropped when the unit changes room", async () => {
  const { van, basement, place, correct, unitsOn, story } = await openSite();
  const [den, store] = ["Den", "Store"].map((name) => made("room", { chamberId: basement.id, name }));
  await van.save(den, store);
  await place(van, ["A"]);
  await correct(van, 0, { roomId: den.id, pin: { x: 0.1, y: 0.2 } });
  expect(await correct(van, 0, { pin: { x: 0.5, y: 0.5 } })).toMatchObject([{ fields: { pin: { x: 0.5, y: 0.5 } } }]);
  await correct(van, 0, { roomId: store.id });
  await story();
  expect((await unitsOn(van))[0].latest).toMatchObject({ roomId: store.id, pin: null });
});

test("a job's first equipment turns it from Open to Drying, and nothing else does", async () => {
  const { job, van, place } = await openSite();
  await place(van, ["A"]);
  expect((await van.find(job)).status).toBe("drying");
  await van.save(edited(job, { status: "completed" }));
  await place(van, ["B"]);
  expect((await van.find(job)).status).toBe("completed");
});

test("a job takes the company's rule for days when it is made, and keeps it", async () => {
  const { job, owner, office } = await newCrew();
  const later = made("job", { clientName: "Later Client", address: "2 Example Street" });
  await office.save({ entity: "company", id: owner.companyId, fields: { equipmentDayRule: "dates" } }, later);
  await office.sync();
  expect([(await office.find(job)).equipmentDayRule, (await office.find(later)).equipmentDayRule]).toEqual([
    "periods",
    "dates",
  ]);
});

import { assembleJobLog } from "@restoration/core/records/jobLog";
import { sealKeys } from "@restoration/server/sync/tables";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { describe, expect, test } from "vitest";
import { edited, made, site, withCrews } from "./crew";

const newCrew = withCrews();
const logOf = (rows, job) => assembleJobLog(Object.values(rows).filter((row) => (row.jobId ?? row.id) === job.id));

function studIn(job, name, dryGoal) {
  const chamber = made("chamber", { jobId: job.id, name });
  const point = made("readingPoint", { chamberId: chamber.id, name: "Stud", dryGoal });
  return { chamber, point, all: [chamber, point] };
}

/** Each reading as "chamber, goal of its point, value, whether that point was in the job before". */
const placesIn = ({ chambers, points, readings }, ownPoint) =>
  readings
    .map(({ pointId, value }) => {
      const { chamberId, dryGoal } = points.find(({ id }) => id === pointId);
      return [value, chambers.find(({ id }) => id === chamberId).name, dryGoal, pointId === ownPoint.id];
    })
    .sort();

describe("Move this work", () => {
  test.each([
    [
      "as before",
      false,
      10,
      15,
      [
        [12, "Attic", 10, false],
        [14, "cellar", 15, true],
      ],
    ],
    [
      "into one chamber",
      true,
      10,
      15,
      [
        [12, "cellar", 10, false],
        [14, "cellar", 15, true],
      ],
    ],
    [
      "into one chamber, with one goal",
      true,
      15,
      15,
      [
        [12, "cellar", 15, false],
        [14, "cellar", 15, true],
      ],
    ],
    [
      "beside a point with another goal",
      false,
      10,
      20,
      [
        [12, "Attic", 10, false],
        [14, "cellar", 15, false],
      ],
    ],
  ])("keeps two points of one name apart: %s", async (_, isChosen, atticGoal, ownGoal, expected) => {
    const { office, van, job, settle } = await newCrew();
    const [attic, cellar] = [studIn(job, "Attic", atticGoal), studIn(job, "Cellar", 15)];
    const other = site("Second Client").job;
    const own = studIn(other, "cellar", ownGoal);
    await office.save(...attic.all, ...cellar.all, other, ...own.all);
    await settle(office, van);
    await van.save(van.reading(attic.point, 12), van.reading(cellar.point, 14), edited(job, { cause: "Roof leak" }));
    await office.save(office.deletion(job));
    await settle(office, van);

    const [group] = (await van.unsentWork()).rejected;
    expect(group).toMatchObject({
      movableCount: 2,
      changes: [
        { title: "New reading: Attic · Stud" },
        { title: "New reading: Cellar · Stud" },
        { title: "Edited job: Sample Client" },
      ],
    });
    const chamberId = isChosen ? own.chamber.id : undefined;
    await van.device.workspace.sync.move(group.sequences, { jobId: other.id, chamberId });
    expect(placesIn(logOf(await settle(van), other), own.point)).toEqual(expected);
  });

  test("keeps a unit's placements together, brings a photo's chamber, and leaves what is true of the old job only", async () => {
    const { office, van, job, chamber, settle } = await newCrew();
    const placed = { chamberId: chamber.id, type: "heater", placedAt: van.nowText() };
    const first = made("equipment", placed);
    await van.save(made("activity", { jobId: job.id, kind: "report", text: "Report generated", at: van.nowText() }));
    await van.save(first, made("equipment", { ...placed, unitId: first.id }));
    await van.save(
      made("photo", { jobId: job.id, chamberId: chamber.id, takenAt: van.nowText(), width: 4, height: 3 }),
    );
    const other = site("Second Client").job;
    await office.save(office.deletion(job), other);
    await settle(office, van);

    const [{ sequences }] = (await van.unsentWork()).rejected;
    await van.device.workspace.sync.move(sequences, { jobId: other.id });
    const { chambers, equipment, photos, activities } = logOf(await settle(van), other);
    expect(new Set(equipment.map(({ id, unitId }) => unitId ?? id)).size).toBe(1);
    expect([...equipment, ...photos].map(({ chamberId }) => chamberId)).toEqual(Array(3).fill(chambers[0].id));
    expect([activities, van.queued()]).toEqual([[], 1]);
  });
});

describe("what a restored server will not take back", () => {
  async function restoredWithoutItsKey() {
    const crew = await newCrew();
    const { server, office, van, job, chamber, point, wait, settle } = crew;
    const restore = await backUpDatabase(server);
    const sill = made("readingPoint", { chamberId: chamber.id, name: "Sill", dryGoal: 12 });
    const readings = [van.reading(point, 21), van.reading(sill, 22)];
    await van.save(sill, ...readings, edited(job, { cause: "Roof leak" }));
    await settle(van, office);
    await van.save(edited(readings[1], { value: 23 }));
    await restore();
    await server.context.db.update(sealKeys).set({ key: "another" });
    await wait(3_600_000);
    await settle(van);
    await van.device.restart();
    return { ...crew, readings, groups: (await van.unsentWork()).rejected };
  }

  test("stays on the phone and is shown, and Retry sends it as it was", async () => {
    const { van, office, job, readings, groups, settle } = await restoredWithoutItsKey();
    expect(groups.flatMap(({ changes }) => changes.map(({ content }) => content)).sort()).toEqual([
      "Cause: Roof leak",
      "Chamber: Basement · Dry goal: 12 % WME",
      "Moisture: 21 % WME",
      "Moisture: 22 % WME",
      "Moisture: 23 % WME",
    ]);
    expect(groups.map(({ explanation }) => explanation)).toEqual(Array(2).fill(expect.stringContaining("restored")));
    await office.sync();
    expect(office.state().rejectedCount).toBe(4);

    for (const { sequences } of groups) await van.device.workspace.sync.retry(sequences);
    const rows = await settle(van, office);
    expect(rows[job.id].cause).toBe("Roof leak");
    expect(readings.map(({ id }) => rows[id])).toMatchObject([
      readings[0].fields,
      { ...readings[1].fields, value: 23 },
    ]);
    // The colleague's copies of the rows settle by themselves.
    expect([van.queued(), office.queued()]).toEqual([0, 1]);
  });

  test("can be moved, with its times and the edits that waited on it", async () => {
    const { van, readings, groups, settle } = await restoredWithoutItsKey();
    const other = site("Second Client").job;
    await van.save(other);
    const group = groups.find(({ canMove }) => canMove);
    await van.device.workspace.sync.move(group.sequences, { jobId: other.id });
    expect(logOf(await settle(van), other).readings.toSorted((a, b) => a.value - b.value)).toMatchObject([
      { value: 21, takenAt: readings[0].fields.takenAt },
      { value: 23, takenAt: readings[1].fields.takenAt },
    ]);
  });

  test("is in the job once when two phones that held it move it there", async () => {
    const { van, office, settle } = await restoredWithoutItsKey();
    const other = site("Second Client").job;
    await van.save(other);
    for (const phone of [office, van]) {
      await van.sync();
      await office.sync();
      await van.sync();
      const { sequences } = (await phone.unsentWork()).rejected.find(({ canMove }) => canMove);
      await phone.device.workspace.sync.move(sequences, { jobId: other.id });
    }
    const { points, readings } = logOf(await settle(van), other);
    expect(points).toHaveLength(2);
    // The van's correction of 22 had reached nobody, so it is kept beside the office's copy.
    expect(readings.map(({ value }) => value).sort()).toEqual([21, 22, 23]);
  });

  test("a reading under a chamber that was deleted since the restore is kept, and moves", async () => {
    const { server, owner, van, job, chamber, point, phoneOf, settle } = await newCrew();
    const restore = await backUpDatabase(server);
    await van.save(made("reading", { pointId: point.id, value: 21, takenAt: "2026-03-02T14:00:00.000Z" }));
    await van.sync();
    await restore();
    const fresh = await phoneOf(owner);
    await fresh.sync();
    await fresh.save(fresh.deletion(chamber));
    await fresh.sync();
    await van.sync();

    const [group] = (await van.unsentWork()).rejected;
    expect(group).toMatchObject({ code: "deleted", movableCount: 1 });
    expect(group.explanation).toContain("under your name");
    expect(group.changes[0].content).toContain("Mar 2");
    const move = () => van.device.workspace.sync.move(group.sequences, { jobId: job.id });
    const setLaterField = (value) =>
      van.device.sqliteFile.run("update queued_changes set change = json_set(change, '$.fields.later', ?)", [value]);
    // A move would drop what a later version recorded.
    setLaterField("Sample");
    await expect(move()).rejects.toMatchObject({ code: "app_outdated" });
    setLaterField("");
    await move();
    expect(logOf(await settle(van), job)).toMatchObject({
      chambers: [{ name: "Basement" }],
      readings: [{ value: 21 }],
    });
  });
});

import { expect, test } from "vitest";
import { withPicked } from "@/services/editContext";
import { edited, made, withCrews } from "./crew";

const newCrew = withCrews();
const hour = 3_600_000;
const year = 365 * 24 * hour;
/** Loose enough for a busy machine, and far below any error in these tests. */
const near = (time) => expect.toSatisfy((text) => Math.abs(Date.parse(text) - time) < 60_000);

test.each([year, -year])(
  "a wrong clock stops sync: %d ms out, sync works and later edits still win",
  async (wrongBy) => {
    const { server, office, van, job, point, wait, settle } = await newCrew();
    van.wrongBy = wrongBy;
    const takenAt = server.now();
    const reading = van.reading(point);
    await van.save(reading, edited(job, { cause: "Earlier, van" }));
    await office.save(edited(job, { insurer: "Earlier, office" }));
    await wait(hour);
    await office.save(edited(job, { cause: "Later, office" }));
    await van.save(edited(job, { insurer: "Later, van" }));
    await wait(hour);

    const rows = await settle(van, office);
    expect(rows[job.id]).toMatchObject({ cause: "Later, office", insurer: "Later, van" });
    expect(rows[reading.id]).toMatchObject({ takenAt: near(takenAt), createdAt: near(takenAt) });
    expect(Math.abs(van.state().serverOffsetMs + wrongBy)).toBeLessThan(60_000);
  },
);

test.each([year, -year, hour, -hour])(
  "an edit stamped %d ms out keeps its true time when the clock is set right",
  async (wrongBy) => {
    const { server, van, point, wait, settle } = await newCrew();
    van.wrongBy = wrongBy;
    await van.sync();
    await wait(3 * hour);
    const takenAt = server.now();
    const reading = van.reading(point);
    await van.save(reading);
    expect((await van.find(reading)).takenAt).toEqual(near(takenAt));

    await wait(3 * hour);
    van.wrongBy = 0;
    expect((await settle(van))[reading.id].takenAt).toEqual(near(takenAt));
  },
);

test("an edit stamped by a right clock keeps its time when the clock then goes wrong", async () => {
  const { van, point, settle } = await newCrew();
  const reading = van.reading(point);
  await van.save(reading);
  van.wrongBy = -year;
  expect((await settle(van))[reading.id].takenAt).toBe(reading.fields.takenAt);
});

test("a phone's later edit beats its earlier one, whatever its clock does and however often they are sent", async () => {
  const { van, job, wait, settle } = await newCrew();
  const { intercept } = van;
  await wait(5 * hour);
  await van.save(edited(job, { notes: "First" }));
  van.intercept = (_, pass) => pass().then(() => Promise.reject(new Error("The reply was lost")));
  await expect(van.sync()).rejects.toMatchObject({ code: "offline" });
  van.wrongBy = -2 * hour;
  await van.save(edited(job, { notes: "Second" }));
  await van.device.restart();
  van.wrongBy = -4 * hour;
  await van.save(edited(job, { notes: "Third" }));

  van.intercept = intercept;
  const rows = await settle(van);
  expect(rows[job.id].notes).toBe("Third");
  expect(Object.values(rows).filter(({ mark }) => mark)).toEqual([]);
});

test("an edit made on seeing a colleague's beats it, though the clock says that it came first", async () => {
  const { office, van, job, settle } = await newCrew();
  await office.save(edited(job, { status: "drying" }));
  await settle(office, van);
  van.wrongBy = -20_000;
  await van.save(edited(job, { status: "completed" }));
  expect((await settle(van, office))[job.id].status).toBe("completed");
});

test("readings keep their order when the clock goes wrong and right again between two syncs", async () => {
  const { server, van, point, wait, settle } = await newCrew();
  const readings = [];
  for (const wrongBy of [-year, -year, year, year]) {
    van.wrongBy = wrongBy;
    await van.save(readings[readings.push(van.reading(point)) - 1]);
    await wait(hour);
  }
  van.wrongBy = 0;
  const rows = await settle(van);
  const times = readings.map(({ id }) => rows[id].takenAt);
  expect(times).toEqual([...new Set(times)].sort());
  expect(times.at(-1)).toEqual(near(server.now() - hour));
});

test("a phone a year slow can remove equipment that a colleague placed, and a date picked by hand stays", async () => {
  const { server, office, van, chamber, point, wait, settle } = await newCrew();
  const unit = made("equipment", { chamberId: chamber.id, type: "heater", placedAt: office.nowText() });
  await office.save(unit);
  van.wrongBy = -year;
  await settle(office, van);
  await wait(hour);

  const yesterday = new Date(server.now() - 24 * hour).toISOString();
  const backdated = made("reading", { pointId: point.id, value: 20, takenAt: yesterday });
  await van.save(edited(unit, { placedAt: unit.fields.placedAt, removedAt: van.nowText() }), backdated);
  const rows = await settle(van);
  expect(rows[unit.id]).toMatchObject({ placedAt: unit.fields.placedAt, removedAt: near(server.now()) });
  expect(rows[backdated.id].takenAt).toBe(yesterday);
});

const lastMinuteOf = (time) => new Date(Math.floor(time / (24 * hour)) * 24 * hour - 60_000).toISOString();

test.each([-120_000, 5_000, 3 * hour, year, -year])(
  "a picked time is stored as picked by a phone %d ms out",
  async (wrongBy) => {
    const { server, van, chamber, point, settle } = await newCrew();
    van.wrongBy = wrongBy;
    await van.sync();
    const [lateLastNight, justNow] = [lastMinuteOf(server.now()), new Date(server.now() - 200_123).toISOString()];
    const reading = made("reading", { pointId: point.id, value: 20, takenAt: justNow });
    const unit = made("equipment", {
      chamberId: chamber.id,
      type: "heater",
      placedAt: lateLastNight,
      removedAt: van.nowText(),
    });
    await van.save(...withPicked([reading, unit], [lateLastNight, justNow]));
    expect((await van.find(reading)).takenAt).toBe(justNow);

    const rows = await settle(van);
    expect(rows[reading.id].takenAt).toBe(justNow);
    expect(rows[unit.id]).toMatchObject({ placedAt: lateLastNight, removedAt: near(server.now()) });
  },
);

test.each([-120_000, 5_000])(
  "an edit that says nothing of picking, %d ms out, keeps a time on the minute",
  async (wrongBy) => {
    const { server, van, point, settle } = await newCrew();
    van.wrongBy = wrongBy;
    const times = [
      lastMinuteOf(server.now() - 24 * hour),
      new Date(server.now() - (server.now() % hour) - hour).toISOString(),
    ];
    const readings = times.map((takenAt) => made("reading", { pointId: point.id, value: 20, takenAt }));
    await van.save(...readings);
    const rows = await settle(van);
    expect(readings.map(({ id }) => rows[id].takenAt)).toEqual(times);
  },
);

test.each([-4000 * 24 * hour, 40 * 24 * hour])(
  "days of work on a clock %d ms out keep their spacing when a poor signal cuts them into small requests",
  async (wrongBy) => {
    const { van, point, wait, settle } = await newCrew();
    van.wrongBy = wrongBy;
    van.device.online = false;
    const readings = [];
    for (let day = 0; day < 3; day++) {
      await wait(24 * hour);
      const visit = Array.from({ length: 20 }, () => van.reading(point));
      await van.save(...visit);
      readings.push(...visit);
      await expect(van.sync()).rejects.toMatchObject({ code: "offline" });
    }
    await wait(hour);
    van.wrongBy = 0;
    van.device.online = true;

    const rows = await settle(van);
    const shifts = readings.map(({ id, fields }) => Date.parse(rows[id].takenAt) - Date.parse(fields.takenAt));
    expect([...new Set(shifts)]).toEqual([-wrongBy]);
  },
);

import { expect, test } from "vitest";
import { edited, made, site, withCrews } from "./crew";

const newCrew = withCrews();

test("a save shows at once what the server will later hold", async () => {
  const { van, technician, job, point, settle } = await newCrew();
  const reading = edited(van.reading(point), { ...van.reading(point).fields, tempC: 20, rhPct: 50 });
  await van.save(reading);
  const shown = await van.find(reading);

  expect(shown).toMatchObject({ jobId: job.id, takenBy: technician.userId, gpp: expect.closeTo(50.8, 1) });
  expect((await settle(van))[reading.id]).toEqual({ ...shown, seal: expect.any(String) });
});

test("a save that the server would refuse writes nothing", async () => {
  const { van, owner, point } = await newCrew();
  const before = van.rows();
  await expect(van.save(van.reading(point, 20), van.reading(point, 101))).rejects.toThrow("Enter 0 to 100");
  await expect(van.save(made("job", { clientName: "No address" }))).rejects.toMatchObject({ code: "invalid" });
  const units = edited({ entity: "company", id: owner.companyId }, { tempUnit: "F" });
  await expect(van.save(units)).rejects.toMatchObject({ code: "owner_only" });

  expect(van.rows()).toEqual(before);
  expect(van.queued()).toBe(0);
});

test("saving a whole form never erases a colleague's edit to a field that was left alone", async () => {
  const { office, van, job, settle } = await newCrew();
  await office.save(edited(job, { notes: "Key is under the mat" }));
  await van.save(edited(job, { ...job.fields, notes: "", status: "drying" }));
  expect((await settle(office, van))[job.id]).toMatchObject({ notes: "Key is under the mat", status: "drying" });
});

test("records saved together keep their order, also when the clock is a year fast", async () => {
  const { van, chamber, settle } = await newCrew();
  van.wrongBy = 365 * 86_400_000;
  const points = Array.from({ length: 20 }, (_, n) =>
    made("readingPoint", { chamberId: chamber.id, name: `P${n}`, dryGoal: 9 }),
  );
  await van.save(...points);
  const rows = await settle(van);
  const times = points.map(({ id }) => rows[id].createdAt);
  expect(times).toEqual([...new Set(times)].sort());
});

test("a point keeps the scale that it was made under, though the company's changes before it is sent", async () => {
  const { office, van, owner, settle } = await newCrew();
  const other = site();
  await van.save(...other.all);
  await office.save(edited({ entity: "company", id: owner.companyId }, { moistureScale: "REF" }));
  expect((await settle(office, van))[other.point.id].scale).toBe("WME");
});

test("the counts follow the queue, by job, without the automatic Activity entries", async () => {
  const { van, job, point } = await newCrew();
  const entry = () => made("activity", { jobId: job.id, kind: "reading", text: "Reading added", at: van.nowText() });
  await van.save(van.reading(point), entry(), van.reading(point), entry(), site().job);
  await expect.poll(van.state).toMatchObject({ pendingCount: 3, byJob: { [job.id]: { pendingCount: 2 } } });
  await van.sync();
  expect(van.state()).toMatchObject({ pendingCount: 0, pullComplete: true, failure: null });
});

test("notes written on two phones unaware of each other keep the loser in Activity; later edits add nothing", async () => {
  const { office, van, technician, job, wait, settle } = await newCrew();
  await van.save(edited(job, { notes: "Wet subfloor" }));
  await wait(1_000);
  await office.save(edited(job, { notes: "Call the adjuster" }));
  await settle(van, office);
  await van.save(edited(job, { notes: "Adjuster called" }));
  await van.save(edited(job, { notes: "Approved" }));

  const rows = await settle(van, office);
  expect(rows[job.id].notes).toBe("Approved");
  const entries = Object.values(rows).filter(({ entity }) => entity === "activity");
  expect(entries).toMatchObject([{ mark: "replacedNotes", text: "Wet subfloor", userId: technician.userId }]);
});

test("entities and fields from a newer server are kept", async () => {
  const { van, job } = await newCrew();
  const unknown = { entity: "sketch", id: "sketch-1", jobId: job.id, lines: [[1, 2]] };
  const newerJob = { ...(await van.find(job)), floorCount: 2 };
  van.intercept = async (_, pass) => Response.json({ ...(await (await pass()).json()), rows: [unknown, newerJob] });
  await van.sync();
  await van.save(edited(job, { status: "drying" }));
  expect(van.rows()).toMatchObject({ "sketch-1": unknown, [job.id]: { floorCount: 2, status: "drying" } });
});

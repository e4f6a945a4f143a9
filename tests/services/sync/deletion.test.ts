import { describeLoss } from "@restoration/core/drying/deletionLoss";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { expect, test } from "vitest";
import { edited, made, withCrews } from "./crew";

const newCrew = withCrews();
const logOf = async (phone, job) => assembleJobLog(await phone.device.workspace.records.ofJob(job.id));
const everything = (phone) => JSON.stringify(phone.device.sqliteFile.run("select data, server_copy from records"));
const correction = (phone, job, text) =>
  made("activity", { jobId: job.id, kind: "reading", mark: "correction", text, at: phone.nowText() });
const entriesIn = (rows) => Object.values(rows).filter(({ entity }) => entity === "activity");
const rejectedOn = async (phone) => (await phone.unsentWork()).rejected;

/** Sends the queue as the first release wrote it. */
function sendAsFirstRelease(phone) {
  phone.device.sqliteFile.run("update queued_changes set change = json_remove(change, '$.seen', '$.describes')");
}

test.each(["job", "chamber", "point"])(
  "deleting a %s over unseen readings is refused, then chosen again",
  async (kind) => {
    const crew = await newCrew();
    const { office, van, job, point, settle } = crew;
    await office.save(office.deletion(crew[kind]));
    await van.save(van.reading(point, 21), van.reading(point, 22), van.reading(point, 23));
    await settle(van, office);

    expect((await logOf(office, job)).readings).toHaveLength(3);
    const [{ deletion, sequences }] = await rejectedOn(office);
    expect(deletion.arrived.map(({ title, content }) => `${title} ${content}`).sort()).toEqual(
      [21, 22, 23].map((value) => `New reading: Basement · North wall Moisture: ${value} % WME`),
    );
    await office.device.workspace.sync.deleteAnyway(sequences);
    const rows = await settle(office, van);
    expect(rows[crew[kind].id].deletedAt).toEqual(expect.any(String));
    expect([office.queued(), everything(office) + everything(van)]).toEqual([
      0,
      expect.not.stringContaining("North wall"),
    ]);
  },
);

test("a colleague's edit refuses a deletion and its entry, and keeping leaves nothing to print", async () => {
  const { office, van, job, point, settle } = await newCrew();
  await office.save(office.deletion(point), correction(office, job, "Point deleted"));
  await van.save(edited(point, { dryGoal: 12 }));
  await settle(van, office);
  const [{ deletion, sequences }, ...others] = await rejectedOn(office);
  expect([deletion.arrived, others]).toMatchObject([[{ content: "Dry goal: 12 % WME" }], []]);

  await office.device.workspace.sync.discard(sequences);
  const rows = await settle(office);
  expect([rows[point.id].deletedAt, entriesIn(rows), office.queued()]).toEqual([null, [], 0]);
});

test("the phone's own work, a colleague's deletion and the server's writes refuse nothing", async () => {
  const { server, owner, office, van, job, point, settle } = await newCrew();
  const reading = office.reading(point);
  await office.save(reading);
  await settle(office, van);
  await office.save(office.reading(point), edited(job, { cause: "Storm" }), office.deletion(job));
  expect((await server.call(`POST /jobs/${job.id}/unlock`, { as: owner, body: { source: "free" } })).status).toBe(200);
  await van.save(van.deletion(reading), correction(van, job, "Reading deleted"));
  await van.sync();
  expect((await settle(office, van))[job.id]).toMatchObject({ deletedAt: expect.any(String), unlockType: "free" });
});

test.each(["chamber", "point"])("a move out of a deleted %s is rejected, and brings nothing back", async (kind) => {
  const crew = await newCrew();
  const { office, van, job, point, settle } = crew;
  const attic = made("chamber", { jobId: job.id, name: "Attic" });
  const rafter = made("readingPoint", { chamberId: attic.id, name: "Rafter", dryGoal: 12 });
  const reading = office.reading(point);
  await office.save(attic, rafter, reading);
  await settle(office, van);
  await office.save(office.deletion(crew[kind]));
  await van.save(kind === "point" ? edited(reading, { pointId: rafter.id }) : edited(point, { chamberId: attic.id }));
  await settle(office, van);

  expect(await logOf(van, job)).toMatchObject({ points: [{ name: "Rafter" }], readings: [] });
  expect(await rejectedOn(van)).toMatchObject([{ code: "deleted" }]);
});

test("a deletion queued by the first release is refused too, with its correction", async () => {
  const { office, van, job, chamber, point, settle } = await newCrew();
  await office.save(office.deletion(chamber), correction(office, job, "Chamber deleted: Basement"));
  sendAsFirstRelease(office);
  await van.save(van.reading(point));
  expect(entriesIn(await settle(van, office))).toEqual([]);

  await office.device.workspace.sync.deleteAnyway((await rejectedOn(office))[0].sequences);
  const rows = await settle(office);
  expect(rows[chamber.id].deletedAt).toEqual(expect.any(String));
  expect(entriesIn(rows)).toMatchObject([{ text: expect.stringContaining("1 reading") }]);
});

test("of a deleted job a new phone gets a tombstone, and a colleague's keeps only what its own work needs", async () => {
  const { office, van, owner, job, point, phoneOf, settle } = await newCrew();
  await office.save(made("activity", { jobId: job.id, kind: "note", text: "Key under the mat", at: office.nowText() }));
  await settle(office, van);
  await van.save(van.reading(point));
  await office.save(office.deletion(job));
  const fresh = await phoneOf(owner);
  await settle(office, van, fresh);

  expect(everything(fresh) + everything(office)).not.toMatch(/Sample Client|Example Street|Basement|North wall|mat\b/);
  expect(everything(van)).toMatch(/North wall/);
  expect(everything(van)).not.toMatch(/Example Street|the mat/);
  await van.device.workspace.sync.discard((await rejectedOn(van))[0].sequences);
  expect(van.rows()).toEqual(fresh.rows());
});

test("what the first release kept under a deleted job goes at the next sync", async () => {
  const { van, job } = await newCrew();
  const { sqliteFile } = van.device;
  sqliteFile.run("delete from device_values where name = 'deletedWithContent'");
  sqliteFile.run(
    `update records set deleted = 1, data = json_set(data, '$.deletedAt', '${van.nowText()}') where id = '${job.id}'`,
  );
  await van.sync();
  expect(everything(van)).not.toMatch(/Basement|North wall/);
});

test("after a restore a waiting deletion takes the work that it saw, and no other", async () => {
  const { server, office, van, chamber, point, settle } = await newCrew();
  const restore = await backUpDatabase(server);
  await van.save(van.reading(point, 21));
  await settle(van, office);
  await van.save(van.reading(point, 22));
  await van.sync();
  await office.save(office.deletion(chamber));
  await restore();
  await settle(van, office);
  expect((await rejectedOn(office))[0].deletion.arrived).toMatchObject([{ content: "Moisture: 22 % WME" }]);
});

test("a deletion lost in a restore does not take work done since, and its author is asked again", async () => {
  const { server, owner, office, job, chamber, point, wait, phoneOf, settle } = await newCrew();
  const restore = await backUpDatabase(server);
  await office.save(office.deletion(chamber));
  await office.sync();
  await restore();
  await wait(1_000);
  const fresh = await phoneOf(owner);
  await fresh.sync();
  await fresh.save(fresh.reading(point));
  await settle(fresh, office);
  expect((await logOf(office, job)).readings).toHaveLength(1);
  expect(await rejectedOn(office)).toMatchObject([{ deletion: { name: "Basement" } }]);
});

test.each(["reading", "point", "job"])(
  "a correction lost in a restore is shown, if its %s is deleted without it",
  async (what) => {
    const { server, office, van, job, point, wait, settle } = await newCrew();
    const reading = office.reading(point, 41);
    await office.save(reading, edited(reading, { tempC: 20 }));
    await settle(office, van);
    const restore = await backUpDatabase(server);
    await wait(1_000);
    await van.save(edited(reading, { value: 14 }));
    await van.sync();
    await restore();
    await office.save(office.deletion({ reading, point, job }[what]));
    await office.sync();

    await settle(van, office);
    expect(await rejectedOn(office)).toEqual([]);
    expect(await rejectedOn(van)).toMatchObject([{ code: "deleted", changes: [{ content: "Moisture: 14 % WME" }] }]);
  },
);

test.each([1_000, 1])(
  "a correction to a deleted reading is rejected with its entry (%d to a request)",
  async (most) => {
    const { office, van, job, point, settle } = await newCrew();
    const reading = office.reading(point);
    await office.save(reading);
    await settle(office, van);
    await office.save(office.deletion(reading));
    await van.save(edited(reading, { value: 14 }), correction(van, job, "30 to 14"));
    van.intercept = (request, pass) =>
      JSON.parse(request.body).changes.length > most ? new Response("", { status: 413 }) : pass();

    expect(entriesIn(await settle(office, van))).toEqual([]);
    expect(await rejectedOn(van)).toMatchObject([{ code: "deleted", canMove: false, sequences: { length: 2 } }]);
  },
);

test.each(["reading", "note"])("a %s entry that was saved alone shares no other edit's verdict", async (kind) => {
  const { office, van, job, point, settle } = await newCrew();
  await office.save(office.deletion(point));
  await office.sync();
  await van.save(edited(point, { dryGoal: 9 }));
  const entry = made("activity", { ...correction(van, job, "Alone").fields, kind });
  await van.save(entry);
  expect(await settle(van)).toHaveProperty(entry.id);
});

test("a correction that lost is dropped, and one that lost in part is not printed", async () => {
  const { office, van, job, point, wait, settle } = await newCrew();
  const reading = office.reading(point);
  await office.save(reading);
  await settle(office, van);
  await van.save(edited(reading, { value: 14 }), correction(van, job, "Lost"));
  await van.save(edited(reading, { value: 15, tempC: 20 }), correction(van, job, "Mixed"));
  await wait(1_000);
  await office.save(edited(reading, { value: 16 }), correction(office, job, "Stood"));
  await settle(office, van);
  expect((await logOf(van, job)).activities).toMatchObject([
    { mark: null, text: expect.stringMatching(/^Mixed .*replaced part/) },
    { mark: "correction", text: "Stood" },
  ]);
});

test.each([false, true])("every free text that loses is kept in Activity (loser first: %s)", async (loserFirst) => {
  const { office, van, technician, job, wait, settle } = await newCrew();
  const photo = made("photo", { jobId: job.id, takenAt: office.nowText(), width: 8, height: 6 });
  await office.save(photo);
  await settle(office, van);
  await van.save(edited(job, { cause: "Roof leak", notes: "Wet subfloor" }), edited(photo, { caption: "Sill" }));
  await wait(1_000);
  await office.save(edited(job, { cause: "Burst pipe", notes: "Call back" }), edited(photo, { caption: "Stud" }));

  const entries = entriesIn(await (loserFirst ? settle(van, office) : settle(office, van)));
  expect(entries.map(({ text }) => text).sort()).toEqual(["Caption (photo): Sill", "Cause: Roof leak", "Wet subfloor"]);
  expect(entries).toMatchObject(Array(3).fill({ mark: "replacedNotes", userId: technician.userId }));
});

test.each([
  ["arrived while the form was open is kept", "", ["Cause: Roof leak"]],
  ["was read and rewritten is not kept", "Roof leak", []],
])("text that %s", async (_, cause, kept) => {
  const { office, van, job, wait, settle } = await newCrew();
  await van.save(edited(job, { cause: "Roof leak" }));
  await settle(van, office);
  await wait(1_000);
  await office.save({ ...edited(job, { cause: "Burst pipe" }), startedFrom: { cause } });
  const rows = await settle(office);
  expect([rows[job.id].cause, entriesIn(rows).map(({ text }) => text)]).toEqual(["Burst pipe", kept]);
});

test("the warning names all that goes, and the equipment days", async () => {
  const { office, job, chamber, point } = await newCrew();
  const now = Date.parse(office.nowText());
  const placedAt = new Date(now - 30 * 3_600_000).toISOString();
  const units = Array.from({ length: 7 }, () => made("equipment", { chamberId: chamber.id, type: "heater", placedAt }));
  const note = made("activity", { jobId: job.id, kind: "note", text: "Call back", at: placedAt });
  await office.save(...units, correction(office, job, "Automatic"), note);
  const log = await logOf(office, job);
  expect([job, chamber, point, units[0]].map(({ id }) => describeLoss(log, id, now))).toEqual([
    "Deleted with it: 1 chamber, 7 equipment placements, 1 point, 1 note. 14 equipment days will be lost.",
    "Deleted with it: 7 equipment placements, 1 point. 14 equipment days will be lost.",
    "",
    "2 equipment days will be lost.",
  ]);
});

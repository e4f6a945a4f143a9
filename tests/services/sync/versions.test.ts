import { assembleJobLog } from "@restoration/core/records/jobLog";
import { earlierSchemas } from "@restoration/core/sync/earlierSchemas";
import { change, sync } from "@restoration/server/sync/testing/syncCalls";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { customerFor } from "@restoration/server/testing/customer";
import { describe, expect, test, vi } from "vitest";
import { byStatus, listJobs } from "@/services/jobs/jobList";
import { readReportable } from "@/services/reports/readReportable";
import { updateApp, withPhoneBehind, withVersion1Server } from "../../support/otherVersions";
import { edited, made, site, withCrews } from "./crew";

// Version 1 is cut down, so that these tests have a kind, a parent, fields and values that are newer than it.
vi.mock("@restoration/core/sync/earlierSchemas", async (original) => {
  const schema = structuredClone((await original()).earlierSchemas[0]);
  delete schema.airReading;
  delete schema.job.insurer;
  delete schema.chamber.areaSqm;
  schema.job.status = ["open", "completed", "archived"];
  schema.equipment.type = ["dehumidifier", "other"];
  schema.activity.kind = ["created", "note"];
  return { earlierSchemas: [schema] };
});

const newCrew = withCrews();
const airIn = (job, phone) => made("airReading", { jobId: job.id, tempC: 20, rhPct: 50, takenAt: phone.nowText() });
const heaterIn = (chamber, phone) =>
  made("equipment", { chamberId: chamber.id, type: "heater", placedAt: phone.nowText() });

/** Gives the function that takes the stand-in away again. */
function putBetween(phone, standIn) {
  const { intercept } = phone;
  phone.intercept = (request, pass) =>
    standIn((_, passed) => pass(passed), undefined, earlierSchemas)("/sync", request);
  return () => void (phone.intercept = intercept);
}

describe("a phone newer than its server", () => {
  // The phone has synced with a current server first, so the server was rolled back with no warning.
  test("holds and shows what the server cannot take, sends the rest, and sends it all after the upgrade", async () => {
    const { office, van, job, chamber, point, settle, onServer } = await newCrew();
    const upgrade = putBetween(van, withVersion1Server);
    const attic = made("chamber", { jobId: job.id, name: "Attic", areaSqm: 12 });
    const rafter = made("readingPoint", { chamberId: attic.id, name: "Rafter", dryGoal: 12 });
    const [air, heater, plain] = [airIn(job, van), heaterIn(chamber, van), van.reading(point)];
    await van.save(edited(job, { insurer: "Sample Mutual", notes: "First" }), attic, rafter, air, heater, plain);
    await van.sync();
    const onRafter = van.reading(rafter);
    await van.save(onRafter, edited(job, { notes: "Second" }));
    await van.sync();
    await van.device.restart();
    await van.sync();

    const held = [attic, rafter, air, heater, onRafter];
    const before = await onServer();
    expect([plain, ...held].filter(({ id }) => id in before)).toEqual([plain]);
    expect(van.state()).toMatchObject({ pendingCount: 7, heldCount: 7, rejectedCount: 0, failure: null });
    expect(await van.find(job)).toMatchObject({ insurer: "Sample Mutual", notes: "Second" });
    for (const record of held) expect(await van.find(record)).toMatchObject(record.fields);

    upgrade();
    await van.sync();
    expect(van.queued()).toBe(0);
    const rows = await settle(van, office);
    expect(rows[job.id]).toMatchObject({ insurer: "Sample Mutual", notes: "Second" });
    for (const { id, fields } of held) expect(rows[id]).toMatchObject(fields);
  });

  test("sends a new record whose newer fields are at their defaults, but holds an edit that clears one", async () => {
    const { office, van, job, settle, onServer } = await newCrew();
    await office.save(edited(job, { insurer: "Sample Mutual" }));
    await settle(office, van);
    putBetween(van, withVersion1Server);
    const other = made("job", { clientName: "Second Client", address: "2 Example Street", insurer: "" });
    await van.save(other, edited(job, { insurer: "" }));
    await van.sync();
    expect([other.id in (await onServer()), van.state().heldCount]).toEqual([true, 1]);
  });

  test("holds a deletion, which version 1 would not check, and the Activity entry of a held edit", async () => {
    const { van, job, chamber, onServer } = await newCrew();
    const before = await onServer();
    putBetween(van, withVersion1Server);
    const entry = made("activity", { jobId: job.id, kind: "created", text: "Insurer set", at: van.nowText() });
    await van.save(edited(job, { insurer: "Sample Mutual" }), entry);
    await van.save(van.deletion(chamber));
    await van.sync();
    expect([await onServer(), van.queued(), van.state().rejectedCount]).toEqual([before, 3, 0]);
  });

  test("this server rejects a change that needs a later one, in words that the caller's version knows", async () => {
    const { server, owner, job } = await newCrew();
    const changes = [change("job@3", { notes: "Later", mould: true }, { id: job.id })];
    expect(await sync(server, owner, changes, { schemaVersion: 3 })).toMatchObject({
      schemaVersion: 2,
      results: [{ outcome: "rejected", code: "server_outdated" }],
    });
    expect((await sync(server, owner, changes)).results).toMatchObject([{ outcome: "rejected", code: "invalid" }]);
  });
});

describe("a phone older than its server", () => {
  test("keeps capturing, erases nothing that it cannot read, and hands it all back after a restore", async () => {
    const { server, office, van, job, chamber, point, settle, onServer } = await newCrew();
    const restore = await backUpDatabase(server);
    const stop = putBetween(van, withPhoneBehind);
    const [air, heater] = [airIn(job, office), heaterIn(chamber, office)];
    const entry = made("activity", { jobId: job.id, kind: "equipment", text: "Heater placed", at: office.nowText() });
    await office.save(edited(job, { status: "drying", insurer: "Sample Mutual" }), air, heater, entry);
    await office.sync();
    await van.sync();

    const { records, database } = van.device.workspace;
    expect(assembleJobLog(await records.ofJob(job.id))).toMatchObject({
      airReadings: [],
      equipment: [{ type: "other" }],
      activities: [{ kind: "created", text: "Heater placed" }],
    });
    expect(
      (
        await database.read((db) =>
          listJobs(
            db,
            "",
            byStatus(() => 1),
          ),
        )
      ).counts.open,
    ).toBe(1);
    const reading = van.reading(point);
    await van.save(reading, edited(job, { status: "open", notes: "Old app" }), edited(heater, { label: "H1" }));
    await van.sync();
    expect(van.state()).toMatchObject({ isOutdated: true, pendingCount: 0, rejectedCount: 0 });

    await restore();
    await van.sync();
    expect(await onServer()).toMatchObject({
      [job.id]: { status: "drying", insurer: "Sample Mutual", notes: "Old app" },
      [heater.id]: { type: "heater", label: "H1" },
      [air.id]: air.fields,
      [reading.id]: reading.fields,
    });
    stop();
    await updateApp(van.device);
    await settle(van);
    expect(van.state().isOutdated).toBe(false);
  });

  test("takes a refusal code that it does not know for a rejection, with the server's reason", async () => {
    const { van, point } = await newCrew();
    const [refused, taken] = [van.reading(point, 1), van.reading(point, 2)];
    await van.save(refused, taken);
    van.intercept = async (_, pass) => {
      const reply = await (await pass()).json();
      if (reply.results[0]) Object.assign(reply.results[0], { outcome: "rejected", code: "new", reason: "Too late" });
      return Response.json(reply);
    };
    await van.sync();
    expect(await van.unsentWork()).toMatchObject({ waiting: [], rejected: [{ explanation: "Too late." }] });
  });

  test.each([
    ["kind", ({ job, office }) => airIn(job, office)],
    ["field", ({ job }) => edited(job, { insurer: "Sample Mutual" })],
    ["value", ({ chamber, office }) => heaterIn(chamber, office)],
  ])("asks for an update before printing a job with a newer %s, and prints the others", async (_, newer) => {
    const crew = await newCrew();
    const { server, owner, office, van, job } = crew;
    await customerFor(server, owner).subscribe();
    putBetween(van, withPhoneBehind);
    const other = site("Second Client");
    await office.save(newer(crew), ...other.all);
    await office.sync();
    await van.sync();
    await van.save(edited(job, { notes: "Not sent yet" }));

    const { workspace } = van.device;
    await expect(workspace.reports.generate(job.id)).rejects.toMatchObject({ code: "app_outdated" });
    expect((await readReportable(workspace, other.job.id)).data.log.points).toHaveLength(1);
  });
});

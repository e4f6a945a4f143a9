// A company with real phones on one real server, and short ways to work on them.
import { randomUUID } from "node:crypto";
import { addTechnician, renewTokens, signUpOwner } from "@restoration/server/testing/accounts";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, afterEach, beforeAll, expect } from "vitest";
import { readUnsentWork } from "@/services/sync/unsentWork";
import { systemClock } from "@/services/systemClock";
import { openDevice } from "../../support/device";
import { pullRecords } from "../../support/seedRecords";

export const made = (entity, fields) => ({ entity, id: randomUUID(), fields });
export const edited = ({ entity, id }, fields) => ({ entity, id, fields });
const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

export function site(clientName = "Sample Client") {
  const job = made("job", { clientName, address: "1 Example Street" });
  const chamber = made("chamber", { jobId: job.id, name: "Basement" });
  const point = made("readingPoint", { chamberId: chamber.id, name: "North wall", dryGoal: 15 });
  return { job, chamber, point, all: [job, chamber, point] };
}

/** `wrongBy` sets its clock off the server's, and `intercept(request, pass)` stands between it and POST /sync. */
async function openPhone(server, account, options) {
  const phone = { wrongBy: 0, intercept: (request, pass) => pass(request) };
  const now = () => server.now() + phone.wrongBy;
  const fetchThrough = (url, request) =>
    url.endsWith("/sync") ? phone.intercept(request, (passed = request) => fetch(url, passed)) : fetch(url, request);
  const clock = { now, schedule: options?.schedule ?? systemClock.schedule };
  const device = await openDevice(server, account, { idle: true, clock, fetch: fetchThrough });

  return Object.assign(phone, {
    device,
    nowText: () => new Date(now()).toISOString(),
    save: (...edits) => device.workspace.records.save(edits),
    sync: () => device.workspace.sync.runToEnd(),
    state: () => device.workspace.sync.state.getState(),
    find: ({ entity, id }) => device.workspace.records.find(entity, id),
    rows: () => byId(device.sqliteFile.run("select data from records").map(([data]) => JSON.parse(data))),
    queued: () => device.sqliteFile.run("select count(*) from queued_changes")[0][0],
    reading: (point, value = 30) => made("reading", { pointId: point.id, value, takenAt: phone.nowText() }),
    deletion: (record) => edited(record, { deletedAt: phone.nowText() }),
    unsentWork: () =>
      device.workspace.database.read((db) =>
        readUnsentWork(db, device.workspace.identity, { tempUnit: "F", lengthUnit: "ft" }, now()),
      ),
  });
}

/** Gives the function that starts a company with an owner's phone and a technician's, both holding one job. */
export function withCrews() {
  let server;
  const phones = [];
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());
  afterEach(async () => {
    const devices = phones.splice(0).map(({ device }) => device);
    for (const device of devices) await device.close();
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  });

  return async function newCrew() {
    let aheadMs = 0;
    server.now = () => Date.now() + aheadMs;
    const owner = await signUpOwner(server);
    const technician = await addTechnician(server, owner);
    const phoneOf = async (account, options) => phones[phones.push(await openPhone(server, account, options)) - 1];
    const [office, van] = [await phoneOf(owner), await phoneOf(technician)];
    const here = site();
    await office.save(...here.all);
    await office.sync();
    await van.sync();

    const onServer = async () => byId(await pullRecords(server, owner));
    return {
      ...{ server, owner, technician, office, van, phoneOf, onServer, ...here },
      async wait(ms) {
        aheadMs += ms;
        await renewTokens(server, owner);
      },
      /** Syncs each in turn, twice, and checks that they then hold exactly what the server does. */
      async settle(...which) {
        for (const phone of [...which, ...which]) await phone.sync();
        const rows = await onServer();
        // Rejected work keeps what it needs of deleted records.
        for (const phone of which) expect(phone.rows())[phone.queued() ? "toMatchObject" : "toEqual"](rows);
        return rows;
      },
    };
  };
}

// Faults that other products have had.
import { expect, test } from "vitest";
import { edited, made, withCrews } from "./crew";

const newCrew = withCrews();
const withBody = (request, change) => ({ ...request, body: JSON.stringify(change(JSON.parse(request.body))) });

function heldTimers() {
  const timers = new Set();
  const schedule = (delayMs, task) => {
    const timer = { delayMs, fire: () => timers.delete(timer) && task() };
    timers.add(timer);
    return () => timers.delete(timer);
  };
  return { schedule, all: () => [...timers] };
}

test("cursor saved before the data: killed at any statement, nothing is missed or doubled", async () => {
  const { office, van, point, settle } = await newCrew();
  let kills = 0;
  for (let survived = false; !survived; kills++) {
    await office.save(office.reading(point));
    await office.sync();
    await van.save(van.reading(point));

    let statements = 0;
    const killed = new Promise((resolve) => {
      van.device.beforeStatement = () => statements++ === kills && resolve(van.device.kill());
    });
    survived = await Promise.race([van.sync().then(() => true), killed]);
    van.device.beforeStatement = () => {};
    await van.device.restart();
    const readings = Object.values(await settle(van)).filter(({ entity }) => entity === "reading");
    expect(readings).toHaveLength(2 * (kills + 1));
  }
  expect(kills).toBeGreaterThan(8);
});

test("edit or pull during a push: both changes survive", async () => {
  const { office, van, job, settle } = await newCrew();
  await van.save(edited(job, { status: "drying" }));
  const shown = [];
  van.intercept = async (_, pass) => {
    van.intercept = async (_again, passAgain) => (shown.push(await van.find(job)), passAgain());
    await van.save(edited(job, { status: "completed", cause: "Burst pipe" }));
    await office.save(edited(job, { insurer: "Sample Mutual" }));
    await office.sync();
    return pass();
  };

  const all = { status: "completed", cause: "Burst pipe", insurer: "Sample Mutual" };
  expect((await settle(van, office))[job.id]).toMatchObject(all);
  for (const each of shown) expect(each).toMatchObject({ status: "completed", cause: "Burst pipe" });
});

test("a deleted row comes back: it stays deleted under a later edit", async () => {
  const { office, van, job, wait, settle } = await newCrew();
  await office.save(office.deletion(job));
  await wait(60_000);
  await van.save(edited(job, { clientName: "Still here" }));
  const row = (await settle(office, van))[job.id];
  expect([row.deletedAt, row.clientName]).toEqual([expect.any(String), undefined]);
});

test("child arrives before parent: page size 1 works, and the company comes first", async () => {
  const { office, owner, job, chamber, point, phoneOf, settle } = await newCrew();
  await office.save(office.reading(point), edited(point, { name: "Sill" }), edited(chamber, { name: "Cellar" }));
  await office.save(
    edited(job, { status: "drying" }),
    edited({ entity: "company", id: owner.companyId }, { tempUnit: "F" }),
  );
  await office.sync();

  const fresh = await phoneOf(owner);
  const seen = [];
  fresh.intercept = (request, pass) => pass(withBody(request, (body) => ({ ...body, pageSize: 1 })));
  fresh.device.workspace.records.subscribe((changed) => seen.push(changed.map(({ entity }) => entity)));
  const progress = new Set();
  fresh.device.workspace.sync.state.subscribe(({ pullProgress }) => progress.add(pullProgress));
  await settle(fresh);

  expect(seen[0]).toContain("company");
  expect(seen.flat().join()).toContain("reading,readingPoint,chamber,job");
  expect([...progress]).toEqual([...progress].sort());
  expect(progress.size).toBeGreaterThan(2);
});

test("one bad item blocks the queue: the other 499 arrive", async () => {
  const { van, point, settle } = await newCrew();
  await van.save(...Array.from({ length: 500 }, () => van.reading(point)));
  van.device.sqliteFile.run(
    "update queued_changes set change = json_set(change, '$.fields.value', 'wet') where sequence = 7",
  );

  expect(Object.values(await settle(van)).filter(({ entity }) => entity === "reading")).toHaveLength(499);
  expect(van.state()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
});

test("the retry never fires: the queue drains with no further edit, after backing off from 1 s to 5 min", async () => {
  const { technician, point, phoneOf, onServer } = await newCrew();
  const timers = heldTimers();
  const phone = await phoneOf(technician, timers);
  await phone.sync();
  const reading = phone.reading(point);
  await phone.save(reading);
  phone.device.online = false;
  await phone.device.workspace.sync.start();

  const delays = [];
  while (delays.length < 15) {
    await expect
      .poll(() => phone.state().isRunning === false && timers.all().length, { interval: 5, timeout: 20_000 })
      .toBe(1);
    const [timer] = timers.all();
    phone.device.online = delays.push(timer.delayMs) === 15;
    timer.fire();
  }
  await expect.poll(phone.queued, { timeout: 20_000 }).toBe(0);
  expect(await onServer()).toHaveProperty(reading.id);
  expect(delays[0]).toBe(1_000);
  expect(Math.min(...delays.slice(-4))).toBeGreaterThanOrEqual(150_000);
  expect(Math.max(...delays)).toBeLessThanOrEqual(300_000);
});

test.each([
  [429, "rate_limited"],
  [503, "unavailable"],
  [507, "storage_full"],
])("the server answers %i: the work is kept, and sent after the wait that it asked for", async (status, code) => {
  const { technician, point, phoneOf, onServer } = await newCrew();
  const timers = heldTimers();
  const phone = await phoneOf(technician, timers);
  await phone.sync();
  const reading = phone.reading(point);
  await phone.save(reading);
  phone.intercept = async () => Response.json({ code, message: "Not now", retryAfterSeconds: 40 }, { status });
  await phone.device.workspace.sync.start();
  await expect.poll(() => timers.all().map(({ delayMs }) => delayMs), { timeout: 20_000 }).toEqual([41_000]);
  expect(phone.state()).toMatchObject({ pendingCount: 1, rejectedCount: 0, failure: { message: "Not now" } });

  phone.intercept = (_, pass) => pass();
  timers.all()[0].fire();
  await expect.poll(phone.queued, { timeout: 20_000 }).toBe(0);
  expect(await onServer()).toHaveProperty(reading.id);
});

test("edits to more long notes than one request may name all arrive, in smaller requests", async () => {
  const { van, onServer } = await newCrew();
  const jobs = Array.from({ length: 120 }, () =>
    made("job", { clientName: "A", address: "B", notes: "水".repeat(20_000) }),
  );
  await van.save(...jobs);
  await van.sync();
  const statuses = [];
  van.intercept = (_, pass) => pass().then((response) => (statuses.push(response.status), response));
  await van.save(...jobs.map((job) => edited(job, { status: "drying" })));
  await van.sync();
  expect(statuses).toContain(413);
  expect(Object.values(await onServer()).filter(({ status }) => status === "drying")).toHaveLength(120);
});

const falseReplies = {
  "a captive portal answers 200": async () => new Response("<html>Welcome to Sample Wi-Fi</html>"),
  "a captive portal answers 200 in JSON": async () => Response.json({ captive: true }),
  "a reply is cut short": async (pass) => new Response((await (await pass()).text()).slice(0, -20)),
  "a proxy answers 502": async (pass) => (await pass(), new Response("Bad gateway", { status: 502 })),
  "a reply judges other changes": async (pass) =>
    Response.json({ ...(await (await pass()).json()), results: [{ changeId: "other", outcome: "applied" }] }),
};

test.each(Object.keys(falseReplies))("%s: nothing is acknowledged", async (fault) => {
  const { van, point, settle } = await newCrew();
  const { intercept } = van;
  await van.save(van.reading(point));
  van.intercept = (_, pass) => falseReplies[fault](pass);
  await expect(van.sync()).rejects.toMatchObject({ code: "offline" });
  expect(van.state()).toMatchObject({ pendingCount: 1, rejectedCount: 0, failure: { code: "offline" } });

  van.intercept = intercept;
  expect(Object.values(await settle(van)).filter(({ entity }) => entity === "reading")).toHaveLength(1);
});

test("a request never ends: the deadline fires, and stopping does not wait for it", async () => {
  const { technician, phoneOf } = await newCrew();
  const timers = heldTimers();
  const phone = await phoneOf(technician, timers);
  const hang = (then) => (phone.intercept = () => new Promise(() => then()));

  hang(() =>
    timers
      .all()
      .find(({ delayMs }) => delayMs === 30_000)
      .fire(),
  );
  await expect(phone.sync()).rejects.toMatchObject({ code: "offline" });
  hang(() => phone.device.workspace.sync.stop());
  await expect(phone.sync()).rejects.toMatchObject({ code: "offline" });
});

test("a link too slow for a full request carries smaller ones", async () => {
  const { van, point, onServer } = await newCrew();
  await van.save(...Array.from({ length: 300 }, () => van.reading(point)));
  van.intercept = (request, pass) => (request.body.length > 30_000 ? Promise.reject(new Error("Timed out")) : pass());
  for (let tries = 0; tries < 20 && van.queued() > 0; tries++) await Promise.allSettled([van.sync()]);
  expect(Object.values(await onServer()).filter(({ entity }) => entity === "reading")).toHaveLength(300);
});

test("after a 413 the phone sends smaller requests, and a change too large by itself steps aside", async () => {
  const { van, job, point, settle } = await newCrew();
  await van.save(
    edited(job, { notes: "Long. ".repeat(3_000) }),
    ...Array.from({ length: 60 }, () => van.reading(point)),
  );
  van.intercept = async (request, pass) =>
    request.body.length > 8_000 ? new Response("<html>", { status: 413 }) : pass();

  expect(Object.values(await settle(van)).filter(({ entity }) => entity === "reading")).toHaveLength(60);
  expect((await van.unsentWork()).rejected).toMatchObject([{ explanation: expect.stringContaining("too large") }]);
});

test("the longest notes in any script, by the hundred, stay within the limit of a request and of a page", async () => {
  const { office, van, job, settle } = await newCrew();
  const note = (n) => ({ jobId: job.id, kind: "note", text: String(n).padEnd(20_000, "水"), at: van.nowText() });
  await van.save(
    ...Array.from({ length: 100 }, (_, n) => ({ entity: "activity", id: crypto.randomUUID(), fields: note(n) })),
  );
  const statuses = new Set();
  van.intercept = (_, pass) => pass().then((response) => (statuses.add(response.status), response));
  let pages = 0;
  office.intercept = (_, pass) => (pages++, pass());
  await van.sync();
  await office.sync();

  expect([...statuses]).toEqual([200]);
  expect(pages).toBe(2);
  await settle(office, van);
});

test("runs take turns, and each caller waits for one that began after its call", async () => {
  const { van, point } = await newCrew();
  let open = 0;
  let mostOpen = 0;
  van.intercept = (_, pass) => ((mostOpen = Math.max(mostOpen, ++open)), pass().finally(() => open--));
  await Promise.all(Array.from({ length: 10 }, () => van.save(van.reading(point)).then(van.sync)));
  expect({ mostOpen, queued: van.queued() }).toEqual({ mostOpen: 1, queued: 0 });
});

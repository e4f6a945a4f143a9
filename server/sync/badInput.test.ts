import { afterAll, beforeAll, expect, test } from "vitest";
import { signUpOwner } from "../testing/accounts";
import { startTestServer } from "../testing/testServer";
import { change, dayMs, edit, iso, siteChanges, sync } from "./testing/syncCalls";

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await signUpOwner(server);
});
afterAll(() => server.close());

const post = (body) => server.call("POST /sync", { as: owner, body });

test("each malformed change is rejected alone, with a reason that names the fault", async () => {
  const site = siteChanges();
  const faults = [
    [null, "not a change"],
    ["text", "not a change"],
    [[], "not a change"],
    [site.reading({}, { changeId: 7 }), "changeId"],
    [site.reading({}, { changeId: "\0" }), "changeId"],
    [site.reading({}, { id: "1'; --" }), "id"],
    [site.reading({}, { id: site.job.id }), "another record"],
    [site.reading({}, { entity: "constructor" }), "entity"],
    [site.reading({}, { updatedAt: "soon" }), "updatedAt"],
    [site.reading({}, { updatedAt: 5 }), "updatedAt"],
    [site.reading({}, { fields: [1] }), "fields"],
    [site.reading({}, { fields: {} }), "fields"],
    [site.reading({}, { clock: { serverTime: 1e300, offsetMs: 1e300 } }), "clock"],
    [site.reading({ value: "wet" }), "value"],
    [site.reading({ value: 101 }), "0 to 100"],
    [site.reading({ rhPct: 100.1 }), "rhPct"],
    [site.reading({ tempC: -21 }), "-20 to 60"],
    [site.reading({ takenAt: "2027-02-30T00:00:00Z" }), "takenAt"],
    [site.reading({ takenAt: undefined }), "takenAt"],
    [site.reading({ pointId: site.chamber.id }), "reading point"],
    [change("job", { clientName: " ", address: "1 Example Street" }), "client's name"],
    [edit(site.job, { notes: "x".repeat(20_001) }), "20,000"],
    [edit(site.job, { timeZone: "Mars/Base" }), "timeZone"],
  ];
  const { results } = await sync(server, owner, [...site.all, ...faults.map(([each]) => each), site.reading()]);

  const rejections = faults.map(([, named]) => ({ outcome: "rejected", reason: expect.stringContaining(named) }));
  const applied = { outcome: "applied" };
  expect(results).toMatchObject([applied, applied, applied, ...rejections, applied]);
});

test("any text is stored, less what PostgreSQL cannot hold", async () => {
  const typed = `<b>"O’Brien"</b> \\n \\u0000 {a,b} $& 水 💧\nline\r\u2028end`;
  const job = change("job", { clientName: "Nul\0 half\ud83d", address: "1 Example Street", notes: typed });
  await sync(server, owner, [job]);
  expect((await sync(server, owner)).row(job)).toMatchObject({ clientName: "Nul half\ufffd", notes: typed });
});

test("a key named __proto__ spoils nothing", async () => {
  const { job } = siteChanges();
  const text = JSON.stringify({ changes: [job] }).replace('"fields":{', '"fields":{"__proto__":{"status":"archived"},');
  const { body } = await post(Buffer.from(text));
  expect(body.rows.find(({ id }) => id === job.id).status).toBe("open");
});

test("a recovered row that is nested beyond reason is ignored", async () => {
  const nested = "[".repeat(100_000) + "]".repeat(100_000);
  const { status } = await post(Buffer.from(`{"recovered":[{"entity":"job","id":"any","notes":${nested}}]}`));
  expect(status).toBe(200);
});

test("a future time is brought back to now, so that it cannot stay the latest", async () => {
  const site = siteChanges();
  const nextYear = iso(Date.now() + 365 * dayMs);
  const readings = [site.reading({ takenAt: nextYear }), site.reading({ takenAt: nextYear }, { updatedAt: nextYear })];
  const reply = await sync(server, owner, [
    ...site.all,
    ...readings,
    edit(site.job, { cause: "Future" }, { updatedAt: nextYear }),
  ]);
  for (const each of readings) expect(Date.parse(reply.row(each).takenAt)).toBeLessThan(Date.now() + 2_000);
  expect((await sync(server, owner, [edit(site.job, { cause: "Now" })])).row(site.job).cause).toBe("Now");
});

test.each(["1969-12-31T23:00:00Z", "0001-01-01T00:00:00Z", "+275760-09-13T00:00:00.000Z"])(
  "a clock that says %s does not stop sync",
  async (time) => {
    const site = siteChanges({ updatedAt: time });
    for (const deviceNow of [time, undefined]) {
      const reading = site.reading({}, { updatedAt: time });
      expect((await sync(server, owner, [...site.all, reading], { deviceNow })).outcomes).toEqual(
        Array(4).fill("applied"),
      );
    }
  },
);

test("a request past a limit gets a 413 that names it, and changes nothing", async () => {
  const { job } = siteChanges();
  const tooMany = await post({ changes: Array(1_001).fill(job) });
  const tooLong = await post({ changes: [job], padding: "x".repeat(4 * 1024 * 1024) });
  expect([tooMany.status, tooLong.status]).toEqual([413, 413]);
  expect([tooMany.body.message, tooLong.body.message]).toEqual([
    expect.stringContaining("1,000"),
    expect.stringContaining("4 MB"),
  ]);
  expect((await sync(server, owner)).row(job)).toBeUndefined();
});

test("a request that is not one gets a 400", async () => {
  for (const body of [
    Buffer.from("{"),
    [],
    { changes: "none" },
    { cursor: "x" },
    { cursor: "9.1.a" },
    { pageSize: 0 },
  ]) {
    expect((await post(body)).body.code).toBe("invalid");
  }
});

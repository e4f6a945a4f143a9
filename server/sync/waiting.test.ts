import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { grant } from "../billing/grants";
import { addTechnician, signUpOwner } from "../testing/accounts";
import { realPostgresUrl } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";
import { siteChanges, sync } from "./testing/syncCalls";
import { mostWaiting } from "./waitRoute";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Resolves once the server has looked at the cursor, so that only a notice can end the wait. */
async function startWaiting(as, more = {}) {
  const { cursor, rows } = await sync(server, as);
  const run = vi.spyOn(server.app.shares.lookups, "run");
  const answer = server.call("POST /sync/wait", { as, body: { cursor, ...more } });
  await vi.waitUntil(() => run.mock.settledResults[1]?.type === "fulfilled", 30_000);
  run.mockRestore();
  return { cursor, rows, answer: answer.then(({ body }) => body) };
}

test("a wait ends when its own company changes, and at once if it already has", async () => {
  const [owner, rival] = [await signUpOwner(server), await signUpOwner(server)];
  const { cursor, answer } = await startWaiting(owner);
  const wait = async (seconds) => (await server.call("POST /sync/wait", { as: owner, body: { cursor, seconds } })).body;
  const [quiet] = await Promise.all([wait(1), sync(server, rival, siteChanges().all)]);
  expect(quiet).toEqual({ changed: false });

  await sync(server, owner, siteChanges().all);
  expect([await answer, await wait(0)]).toEqual([{ changed: true }, { changed: true }]);
});

test("a device's own sync is no news to it", async () => {
  const [owner, deviceId] = [await signUpOwner(server), randomUUID()];
  const { answer } = await startWaiting(owner, { deviceId, seconds: 2 });
  await sync(server, owner, siteChanges().all, { deviceId });
  expect(await answer).toEqual({ changed: false });
});

test("news that is small comes with the answer, as a sync would give it", async () => {
  const [owner, site] = [await signUpOwner(server), siteChanges()];
  const { cursor, answer } = await startWaiting(owner, { withSync: true });
  const { rows, cursor: newest } = await sync(server, owner, site.all, { cursor });
  expect(await answer).toMatchObject({ changed: true, sync: { rows, cursor: newest, hasMore: false } });

  await sync(
    server,
    owner,
    Array.from({ length: 60 }, () => site.reading()),
  );
  for (const from of [newest, "1.1.lost"]) {
    const { body } = await server.call("POST /sync/wait", { as: owner, body: { cursor: from, withSync: true } });
    expect(body).toEqual({ changed: true });
  }
});

test("a grant is news, although it changes no record", async () => {
  const owner = await signUpOwner(server);
  const { answer } = await startWaiting(owner);
  await grant(server.context, owner.companyId, { months: 1 });
  expect(await answer).toEqual({ changed: true });
});

test("a member who is removed while waiting hears of no change", async () => {
  const owner = await signUpOwner(server);
  const { rows, answer } = await startWaiting(await addTechnician(server, owner), { withSync: true });
  await server.call(`DELETE /members/${rows.find(({ role }) => role === "technician").id}`, { as: owner });
  expect(await answer).toMatchObject({ code: "no_company" });
});

test("a company's waits are limited, and shutting down ends them", async () => {
  const usual = mostWaiting.ofCompany;
  onTestFinished(() => void (mostWaiting.ofCompany = usual));
  mostWaiting.ofCompany = 1;
  const owner = await signUpOwner(server);
  const { cursor, answer } = await startWaiting(owner);
  expect((await server.call("POST /sync/wait", { as: owner, body: { cursor } })).status).toBe(429);
  const closing = server.app.close();
  expect(await answer).toEqual({ changed: false });
  await Promise.all([closing, server.stop()]);
  await server.start();
});

test.runIf(realPostgresUrl)(
  "another process's commit is heard, also after the listener's connection was cut",
  async () => {
    const { databaseUrl, secret } = server.settings;
    const other = await startTestServer({ databaseUrl, secret });
    onTestFinished(() => other.close());
    const owner = await signUpOwner(server);

    const cut = await startWaiting(owner);
    await server.context.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`);
    expect(await cut.answer).toEqual({ changed: false });

    const { answer } = await startWaiting(owner);
    await sync(other, owner, siteChanges().all);
    expect(await answer).toEqual({ changed: true });
  },
);

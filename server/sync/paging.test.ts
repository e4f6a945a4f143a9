import { setTimeout } from "node:timers/promises";
import { afterAll, beforeAll, expect, test } from "vitest";
import { signUpOwner } from "../testing/accounts";
import { realPostgresUrl } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";
import { inCompanyCommit } from "./companyCommit";
import { edit, iso, siteChanges, sync } from "./testing/syncCalls";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function readToEnd(from, owner, reader, pageSize) {
  for (let hasMore = true; hasMore;) {
    const reply = await sync(from, owner, [], { cursor: reader.cursor, pageSize });
    reader.rows.push(...reply.rows);
    ({ hasMore, cursor: reader.cursor } = reply);
  }
  return reader.rows;
}

test.each([1, 3, 1_000])(
  "pages of %d bring every record once, and of a deleted one only its tombstone",
  async (pageSize) => {
    const owner = await signUpOwner(server);
    const site = siteChanges();
    await sync(server, owner, [...site.all, site.reading(), site.reading()]);
    const whole = await sync(server, owner, [edit(site.chamber, { deletedAt: iso(Date.now()) })]);
    expect(whole.rows).toHaveLength(4);
    expect(await readToEnd(server, owner, { cursor: null, rows: [] }, pageSize)).toEqual(whole.rows);
  },
);

test("a reply is compressed for a client that accepts it", async () => {
  const owner = await signUpOwner(server);
  await sync(server, owner, siteChanges().all);
  const encodingFor = async (accepted) =>
    (await server.call("POST /sync", { as: owner, body: {}, headers: { "accept-encoding": accepted } })).headers.get(
      "content-encoding",
    );
  expect([await encodingFor("gzip, br"), await encodingFor("identity")]).toEqual(["gzip", null]);
});

test.runIf(realPostgresUrl)("a slow transaction commits behind the cursor: both rows arrive", async () => {
  const owner = await signUpOwner(server);
  const site = siteChanges();
  const first = await sync(server, owner, site.all);
  const reader = { cursor: first.cursor, rows: [] };
  const reading = site.reading();

  let quick;
  await inCompanyCommit(server.context.db, owner.companyId, async ({ write }) => {
    await write([{ ...first.row(site.job), cause: "Slow" }]);
    quick = sync(server, owner, [reading]);
    await Promise.race([quick, setTimeout(300)]);
    await readToEnd(server, owner, reader);
  });
  await quick;
  expect((await readToEnd(server, owner, reader)).map(({ id }) => id)).toEqual([site.job.id, reading.id]);
});

test.runIf(realPostgresUrl)(
  "two servers on one database are as one: eight writers, each change sent to both",
  async () => {
    const { databaseUrl, secret } = server.settings;
    const servers = [server, await startTestServer({ databaseUrl, secret })];
    const owner = await signUpOwner(server);
    const site = siteChanges();
    const reader = { cursor: (await sync(server, owner, site.all)).cursor, rows: [] };
    const { cursor } = reader;
    const batches = Array.from({ length: 8 }, () =>
      Array.from({ length: 5 }, () => Array.from({ length: 10 }, () => site.reading())),
    );

    let isWriting = true;
    const writing = Promise.all(
      batches.map(async (own) => {
        for (const batch of own)
          await Promise.all(servers.map((each) => sync(each, owner, batch, { cursor, pageSize: 1 })));
      }),
    ).finally(() => (isWriting = false));
    for (let turn = 0; isWriting; turn++) await readToEnd(servers[turn % 2], owner, reader, 17);
    await writing;

    const ids = (await readToEnd(servers[1], owner, reader)).map(({ id }) => id);
    await servers[1].close();
    expect(ids.sort()).toEqual(
      batches
        .flat(2)
        .map(({ id }) => id)
        .sort(),
    );
  },
);

// One company or caller asks too much: it is refused with a reason, and a quiet company syncs all the while.
import { signUpOwner } from "@restoration/server/testing/accounts";
import { realPostgresUrl } from "@restoration/server/testing/testDatabase";
import { afterAll, beforeAll, describe, test } from "vitest";
import { startDatabaseRelay } from "../../support/databaseRelay";
import * as offenders from "../../support/offenders";
import { startServerProcess } from "../../support/serverProcess";
import { prepareDeployment } from "./deployment";

const { fromElsewhere, newJob, push, together } = offenders;

function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

// Several of these wait out a timeout, so they wait together.
describe.skipIf(!realPostgresUrl).concurrent("a production server with a 512 MB heap", () => {
  let deployment, server, quiet;
  beforeAll(async () => {
    deployment = await prepareDeployment({
      NODE_OPTIONS: "--max-old-space-size=512",
      TRUST_PROXY: "loopback",
      MAILS_PER_CALLER: undefined,
      FREE_STORAGE_GB: String(20 / 1024),
    });
    server = await deployment.serve();
    quiet = await signUpOwner(server);
  });
  afterAll(() => deployment.remove());

  async function besideQuietCompany(expect, offend, on = server) {
    let isOver = false;
    const offence = offend().finally(() => (isOver = true));
    for (let cursor = null; !isOver; await new Promise((resolve) => setTimeout(resolve, 200))) {
      const { status, body } = await push(on, quiet, [newJob()], cursor);
      expect(status).toBe(200);
      cursor = body.cursor;
    }
    return offence;
  }

  const repliesTo = async (expect, offender, ...options) =>
    besideQuietCompany(expect, await offender(fromElsewhere(server), ...options));

  async function serveThroughRelay(onTestFinished) {
    const relay = await startDatabaseRelay(deployment.env.DATABASE_URL);
    const relayed = await startServerProcess({ mode: "serve", env: { ...deployment.env, DATABASE_URL: relay.url } });
    onTestFinished(() => relayed.stop("SIGKILL").then(relay.close));
    return { relay, relayed };
  }

  test("fails its health check, and still stops, when the database falls silent", async ({
    expect,
    onTestFinished,
  }) => {
    const { relay, relayed } = await serveThroughRelay(onTestFinished);
    expect((await relayed.call("GET /health")).status).toBe(200);
    relay.isSilent = true;
    expect((await relayed.call("GET /health")).status).toBe(503);
    expect((await relayed.stop("SIGTERM")).status).toBe(0);
  });

  test("serves others, and soon the same company, while its twin is frozen", async ({ expect, onTestFinished }) => {
    const [twin, awake] = await Promise.all([deployment.serve(), deployment.serve()]);
    const blocked = await signUpOwner(fromElsewhere(awake));
    const thaw = await offenders.freezeInsideSync(twin, deployment.env.DATABASE_URL, blocked);
    onTestFinished(() => twin.stop("SIGKILL"));

    const replies = await besideQuietCompany(expect, () => together(30, () => push(awake, blocked, [newJob()])), awake);
    expect(tally(replies)[503]).toBeGreaterThan(0);
    expect(replies.filter(({ status }) => ![200, 429, 503].includes(status))).toEqual([]);
    expect((await push(awake, blocked, [newJob()])).status).toBe(200);
    expect((await awake.stop("SIGTERM")).status).toBe(0);
    expect((await thaw()).status).toBe(503);
    expect((await push(twin, blocked, [newJob()])).status).toBe(200);
  });

  test("refuses sign-ins that are too large or never end", async ({ expect }) => {
    const replies = await repliesTo(expect, offenders.stalledSignIns);
    expect(tally(replies)).toEqual({ 413: 300, 429: 300 });
    expect(replies.slice(0, 2).map(({ body }) => body.message)).toEqual([
      "The request took too long to arrive",
      "That request is over the limit of 32 KB",
    ]);
  });

  test("gets back every connection that is cut as it begins a transaction", async ({ expect, onTestFinished }) => {
    const { relay, relayed } = await serveThroughRelay(onTestFinished);
    relay.cutsAtBegin = true;
    for (let cuts = 0; cuts < 25; cuts++) expect((await push(relayed, quiet, [newJob()])).status).toBe(503);
    relay.cutsAtBegin = false;
    expect((await push(relayed, quiet, [newJob()])).status).toBe(200);
  });

  test("makes a huge photo's thumbnail, unless decoding it would take too much memory", async ({ expect }) => {
    expect(tally(await repliesTo(expect, offenders.hugeThumbnails))).toEqual({ 200: 24 });
    const unsubsampled = await repliesTo(expect, offenders.hugeThumbnails, { chromaSubsampling: "4:4:4" });
    expect(tally(unsubsampled)).toEqual({ 413: 24 });
  });

  test("refuses syncs of a million empty objects", async ({ expect }) => {
    expect(tally(await repliesTo(expect, offenders.emptyObjects))).toEqual({ 413: 12 });
  });

  test("refuses a sync whose reply would be huge", async ({ expect }) => {
    expect(tally(await repliesTo(expect, offenders.longNotes))).toEqual({ 413: 4 });
  });

  test("lets a user sign in during a crowd of wrong sign-ins", async ({ expect }) => {
    const guessing = repliesTo(expect, offenders.wrongSignIns);
    const body = { email: quiet.email, password: quiet.password };
    expect((await fromElsewhere(server).call("POST /auth/signin", { body })).status).toBe(200);
    expect((await guessing).filter(({ status }) => ![401, 429].includes(status))).toEqual([]);
  });

  test("stops junk PDFs at the company's quota", async ({ expect }) => {
    const { 200: stored, ...refused } = tally(await repliesTo(expect, offenders.junkPdfs, 1));
    expect([stored, refused]).toEqual([expect.toSatisfy((count) => count >= 16 && count <= 20), { 507: 4 }]);
  });

  test("sends 40 mails for one caller, and no more", async ({ expect }) => {
    expect(tally(await repliesTo(expect, offenders.magicLinks))).toEqual({ 200: 40, 429: 223 });
  });
});

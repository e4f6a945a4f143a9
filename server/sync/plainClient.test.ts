// A client that sends none of the optional fields by which the app orders its edits.
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { signUpOwner } from "../testing/accounts";
import { startTestServer } from "../testing/testServer";
import { change, dayMs, edit, iso, minuteMs, siteChanges, sync } from "./testing/syncCalls";

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await signUpOwner(server);
});
afterEach(() => (server.now = Date.now));
afterAll(() => server.close());

const ago = (minutes) => ({ updatedAt: iso(Date.now() - minutes * minuteMs) });
const replacedNotes = async (job) =>
  (await sync(server, owner)).rows.filter((row) => row.jobId === job.id && row.mark).map(({ text }) => text);

test.each([
  ["a second and a half", 1_500],
  ["a year", 365 * dayMs],
])("a record made on a clock %s ahead takes the edits that follow, and no earlier one", async (_, leadMs) => {
  const start = Date.now();
  const at = (ms) => ({ updatedAt: iso(start + ms) });
  const { job, chamber, all } = siteChanges(at(leadMs));
  server.now = () => start;
  const first = await sync(server, owner, [...all, edit(chamber, { name: "Cellar" }, at(leadMs + 1))]);
  expect(first.row(chamber).name).toBe("Cellar");

  server.now = () => start + 100;
  const { outcomes } = await sync(server, owner, [
    edit(job, { status: "drying" }, at(leadMs + 100)),
    edit(job, { cause: "From a clock that is right" }, at(50)),
    edit(job, { insurer: "From before" }, at(-10)),
  ]);
  expect(outcomes).toEqual(["applied", "applied", "superseded"]);
});

test.each([false, true])("one user's two devices keep the notes that lose (newer first: %s)", async (newerFirst) => {
  const { job } = siteChanges(ago(60));
  const { cursor } = await sync(server, owner, [job]);
  const changes = [edit(job, { notes: "Wet subfloor" }, ago(20)), edit(job, { notes: "Call the adjuster" }, ago(10))];
  for (const each of newerFirst ? changes.reverse() : changes) await sync(server, owner, [each], { cursor });
  expect(await replacedNotes(job)).toEqual(["Wet subfloor"]);
});

test("notes that were read do not collide, even behind another edit in the request", async () => {
  const { job } = siteChanges(ago(60));
  const { cursor } = await sync(server, owner, [job, edit(job, { notes: "One" }, ago(3))]);
  await sync(server, owner, [edit(job, { status: "drying" }), edit(job, { notes: "Two" })], { cursor });
  expect(await replacedNotes(job)).toEqual([]);
});

test("a photo's upload state is settled and not stored", async () => {
  const { job } = siteChanges();
  const photo = change("photo", { jobId: job.id, takenAt: iso(Date.now()), width: 8, height: 6 });
  const before = await sync(server, owner, [job, photo]);
  const reply = await sync(server, owner, [edit(photo, { uploadState: "done", remoteKey: "mine" })]);
  expect(reply.outcomes).toEqual(["superseded"]);
  expect(reply.row(photo)).toEqual(before.row(photo));
});

test("a null deviceNow is one left out", async () => {
  expect((await sync(server, owner, [siteChanges().job], { deviceNow: null })).outcomes).toEqual(["applied"]);
});

test.each(["its cursor", "its time"])("a deletion has seen what lies behind %s, and takes no more", async (by) => {
  const site = siteChanges(ago(60));
  const first = await sync(server, owner, site.all);
  const deletion = () => edit(site.chamber, { deletedAt: iso(Date.now()) }, { updatedAt: iso(server.now()) });
  const early = deletion();
  server.now = () => Date.now() + 1_000;
  const second = await sync(server, owner, [site.reading({}, ago(30))]);
  const from = ({ cursor }) => (by === "its cursor" ? { cursor } : {});

  expect((await sync(server, owner, [early], from(first))).results).toMatchObject([
    { outcome: "rejected", code: "invalid", causeId: site.chamber.id, reason: expect.stringContaining("1 reading") },
  ]);
  const last = await sync(server, owner, [deletion()], from(second));
  expect(last.outcomes).toEqual(["applied"]);
  expect(last.row(site.chamber)).not.toHaveProperty("name");
});

// Ways in which one company or caller can ask too much of a server. Each makes its preparations, and gives the
// function that offends once and resolves with the replies. The server must trust loopback as a proxy.
import { randomInt, randomUUID } from "node:crypto";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { limits } from "@restoration/core/records/limits";
import { sampleEmail, signUpOwner } from "@restoration/server/testing/accounts";
import pg from "pg";
import sharp from "sharp";
import { seedJob } from "./sampleJob";
import { callOrThrow, changeOf, sha256Of } from "./seedRecords";

export const together = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** The server as a caller at a new network address reaches it. */
export function fromElsewhere(server) {
  const headers = { "x-forwarded-for": `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}` };
  return { ...server, headers, call: (route, options) => server.call(route, { ...options, headers }) };
}

export const newJob = (fields) =>
  changeOf("job", { clientName: "Sample Client", address: "1 Example Street", ...fields });
export const push = (server, as, changes, cursor = null) =>
  server.call("POST /sync", { as, body: { cursor, changes } });

export async function hugeThumbnails(server, jpegOptions = {}) {
  const as = await signUpOwner(server);
  const size = { width: 7_000, height: 7_000 };
  const create = { ...size, channels: 3, background: "teal" };
  const body = await sharp({ create })
    .jpeg({ progressive: true, ...jpegOptions })
    .toBuffer();
  const { jobId } = await seedJob(server, as);
  return async () => {
    const photo = changeOf("photo", { jobId, takenAt: new Date().toISOString(), ...size, sha256: sha256Of(body) });
    await push(server, as, [photo]);
    await callOrThrow(server, `PUT /photos/${photo.id}`, { as, body, type: "image/jpeg" });
    return together(24, () => server.call(`GET /photos/${photo.id}/thumbnail`, { as }));
  };
}

export async function emptyObjects(server) {
  const as = await signUpOwner(server);
  const body = Buffer.from(`{"changes":[${"{},".repeat(limits.syncBytes / 3 - 10)}{}]}`);
  return () => together(12, () => server.call("POST /sync", { as, body }));
}

/** Half of them declare more than a sign-in may be, and half stay just within it. */
export async function stalledSignIns({ url, headers }) {
  const start = Buffer.alloc(30_000, " ");
  const stall = (length) =>
    new Promise((resolve, reject) => {
      const declared = { ...headers, "content-type": "application/json", "content-length": length };
      const call = request(`${url}/auth/signin`, { method: "POST", headers: declared, agent: false });
      call.on("error", reject).write(start);
      call.on("response", (reply) => json(reply).then((body) => resolve({ status: reply.statusCode, body }), reject));
    });
  return () => together(600, (index) => stall(index % 2 ? 1024 * 1024 : start.length + 1));
}

export async function longNotes(server) {
  const as = await signUpOwner(server);
  const jobs = Array.from({ length: 1_000 }, () => newJob({ notes: "水".repeat(limits.notesCharacters) }));
  for (let from = 0; from < jobs.length; from += 50) {
    await callOrThrow(server, "POST /sync", { as, body: { pageSize: 1, changes: jobs.slice(from, from + 50) } });
  }
  const edits = () => jobs.map(({ id }) => changeOf("job", { status: "drying" }, id));
  return () => together(4, () => push(server, as, edits()));
}

export async function wrongSignIns(server) {
  const guess = () => server.call("POST /auth/signin", { body: { email: sampleEmail(), password: "a wrong guess" } });
  return () => together(200, guess);
}

export async function junkPdfs(server, megabytes = 50) {
  const as = await signUpOwner(server);
  const { jobId } = await seedJob(server, as);
  await callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as, body: { source: "free" } });
  const body = Buffer.alloc(megabytes * 1024 * 1024, "%PDF-");
  const send = () =>
    server.call(`POST /jobs/${jobId}/report?id=${randomUUID()}`, { as, body, type: "application/pdf" });
  return async () => {
    const replies = [];
    await together(4, async () => {
      for (let status = 200; status === 200;) status = replies[replies.push(await send()) - 1].status;
    });
    return replies;
  };
}

export async function magicLinks(server) {
  return () => together(263, () => server.call("POST /auth/magic-link", { body: { email: sampleEmail() } }));
}

/** Stops the process while it holds the company's lock, and gives the function that lets it go on. */
export async function freezeInsideSync(server, databaseUrl, as) {
  const database = new pg.Client(databaseUrl);
  await database.connect();
  await database.query("begin");
  await database.query("select from company_counters where company_id = $1 for update", [as.companyId]);
  const frozenCall = push(server, as, [newJob()]);
  const waiters = "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";
  while ((await database.query(waiters)).rowCount === 0) await sleep(10);
  process.kill(server.pid, "SIGSTOP");
  await database.end();
  return () => {
    process.kill(server.pid, "SIGCONT");
    return frozenCall;
  };
}

// Puts records on the server as a phone would, for tests and benchmarks that do not enter them by hand.
import { createHash, randomUUID } from "node:crypto";

/** A change that creates a record, or edits the one with the given id. */
export const changeOf = (entity, fields, id = randomUUID()) => ({
  changeId: randomUUID(),
  entity,
  id,
  updatedAt: new Date().toISOString(),
  fields,
});

export const sha256Of = (bytes) => createHash("sha256").update(bytes).digest("hex");

/** The body of a call that must succeed. */
export async function callOrThrow(server, route, request) {
  const { status, body } = await server.call(route, request);
  if (status !== 200) throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function seedChanges(server, account, changes) {
  let cursor = null;
  for (let from = 0; from < changes.length; from += 1000) {
    const body = { cursor, changes: changes.slice(from, from + 1000) };
    const reply = await callOrThrow(server, "POST /sync", { as: account, body });
    const refused = reply.results.find(({ outcome }) => outcome !== "applied");
    if (refused) throw new Error(`A seeded change was not applied: ${JSON.stringify(refused)}`);
    cursor = reply.cursor;
  }
}

/** Every record that a new phone of this account would receive. */
export async function pullRecords(server, account) {
  const rows = new Map();
  for (let reply = { cursor: null, hasMore: true }; reply.hasMore;) {
    reply = await callOrThrow(server, "POST /sync", { as: account, body: { cursor: reply.cursor, changes: [] } });
    for (const row of reply.rows) rows.set(row.id, row);
  }
  return [...rows.values()];
}

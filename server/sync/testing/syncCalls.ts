// Short ways to call POST /sync, as a client that knows only the published contract.
import { randomUUID } from "node:crypto";

export const minuteMs = 60_000;
export const dayMs = 24 * 60 * minuteMs;
export const iso = (time) => new Date(time).toISOString();

export const change = (entity, fields, more = {}) => ({
  changeId: randomUUID(),
  entity,
  id: randomUUID(),
  updatedAt: iso(Date.now()),
  fields,
  ...more,
});

export const edit = ({ entity, id }, fields, more = {}) => change(entity, fields, { id, ...more });

/** The changes that make a job with one chamber and one point. */
export function siteChanges(more = {}) {
  const job = change("job", { clientName: "Sample Client", address: "1 Example Street" }, more);
  const chamber = change("chamber", { jobId: job.id, name: "Basement" }, more);
  const point = change("readingPoint", { chamberId: chamber.id, name: "North wall", dryGoal: 15 }, more);
  const reading = (fields = {}, own = {}) =>
    change("reading", { pointId: point.id, value: 30, takenAt: iso(Date.now()), ...fields }, own);
  return { job, chamber, point, reading, all: [job, chamber, point] };
}

export async function sync(server, as, changes = [], more = {}) {
  const { status, body } = await server.call("POST /sync", { as, body: { cursor: null, changes, ...more } });
  if (status !== 200) throw new Error(`POST /sync answered ${status}: ${JSON.stringify(body)}`);
  return {
    ...body,
    outcomes: body.results.map(({ outcome }) => outcome),
    row: ({ id }) => body.rows.find((row) => row.id === id),
  };
}

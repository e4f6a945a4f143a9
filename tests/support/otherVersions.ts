// Stands between a phone and the server, so that each takes the other for a different release.
import { earlierSchemas } from "@restoration/core/sync/earlierSchemas";
import { currentSchema, schemaVersion } from "@restoration/core/sync/schemaVersions";

/** Wraps a `fetch`. While `isOn()`, it rewrites the body of each POST /sync and of its reply. */
const rewritingSync = (fetch, isOn, outgoing, incoming) => async (url, request) => {
  if (!url.endsWith("/sync") || !isOn()) return fetch(url, request);
  const response = await fetch(url, { ...request, body: outgoing(request.body) });
  if (response.status !== 200) return response;
  return { status: 200, text: async () => incoming(await response.text()) };
};

const jsonRewrite = (rewrite) => (text) => JSON.stringify(rewrite(JSON.parse(text)));
const mapEntries = (object, map) => Object.fromEntries(Object.entries(object).flatMap(map));

/** The server answers as 1.0.0 did: it names no version, rejects unknown kinds and values, and drops unknown fields. */
export function withVersion1Server(fetch, isOn = () => true, [schema] = earlierSchemas) {
  function asVersion1Reads(change) {
    const known = schema[change.entity];
    if (!known) return { ...change, entity: "unknown" };
    const fields = mapEntries(change.fields, ([field, value]) => {
      if (field !== "deletedAt" && !(field in known)) return [];
      return [[field, value === null || (known[field]?.includes(value) ?? true) ? value : "unknown"]];
    });
    return { ...change, fields };
  }
  return rewritingSync(
    fetch,
    isOn,
    jsonRewrite((body) => ({ ...body, schemaVersion: undefined, changes: body.changes.map(asVersion1Reads) })),
    jsonRewrite((reply) => ({ ...reply, schemaVersion: undefined })),
  );
}

const later = "~later";

/**
 * The phone is a version behind: each kind, field and coded value that `schema` lacks reaches it under a name that it
 * does not know, and so does each refusal code that version 1 lacks. Rows that it hands back get their names again.
 * Let it save only edits for which `versionNeeded` is 1.
 */
export function withPhoneBehind(fetch, isOn = () => true, [schema] = earlierSchemas) {
  const current = currentSchema();
  const codes = [undefined, "invalid", "not_found", "deleted", "job_locked", "owner_only"];
  function disguise(row) {
    const known = schema[row.entity];
    if (!known) return { ...row, entity: row.entity + later };
    return mapEntries(row, ([field, value]) => {
      if (field in current[row.entity] && !(field in known)) return [[field + later, value]];
      return [[field, typeof value === "string" && known[field]?.includes(value) === false ? value + later : value]];
    });
  }
  return rewritingSync(
    fetch,
    isOn,
    (text) => text.replaceAll(later, ""),
    jsonRewrite((reply) => ({
      ...reply,
      schemaVersion: schemaVersion + 1,
      rows: reply.rows.map(disguise),
      results: reply.results.map((result) => (codes.includes(result.code) ? result : { ...result, code: later })),
    })),
  );
}

/** Ends `withPhoneBehind` as an update of the app would: what the phone stored becomes known. Turn `isOn` off first. */
export async function updateApp(device) {
  device.kill();
  // Or the update would be part of a transaction that the kill left open, and be undone with it.
  device.sqliteFile.open();
  device.sqliteFile.run(
    `update records set data = replace(data, '${later}', ''), entity = replace(entity, '${later}', ''),
      server_copy = replace(server_copy, '${later}', '')`,
  );
  device.sqliteFile.run(`update queued_changes set change = replace(change, '${later}', '')`);
  await device.launch();
}

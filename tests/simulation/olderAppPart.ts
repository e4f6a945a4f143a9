// The owner's tablet runs an app that is a schema version behind, until it is updated.
import { earlierSchemas } from "@restoration/core/sync/earlierSchemas";
import { takesWhole } from "@restoration/core/sync/schemaVersions";
import { updateApp, withPhoneBehind } from "../support/otherVersions";

// The last release's, less a kind and two fields, so that the app is behind even when no more has been added since.
const { airReading: _kind, job, ...otherKinds } = earlierSchemas.at(-1);
const { insurer: _name, cause: _freeText, ...jobFields } = job;
const olderSchema = { ...otherKinds, job: jobFields };

export const whileBehind = (phone, fetch) => withPhoneBehind(fetch, () => phone.isBehind, [olderSchema]);

/** Whether the phone's app could have made these edits. */
export const canMake = (phone, edits) =>
  !phone.isBehind || edits.every((edit) => takesWhole(olderSchema, edit, !phone.find(edit.id)));

const laterMark = "~later";

/** What the phone holds, under the names that the server uses. */
export const withTrueNames = (rows) => JSON.parse(JSON.stringify(rows).replaceAll(laterMark, ""));

/** The ids of the job's records that are of a kind that the phone does not know. */
export const unknownIn = (phone, jobId) =>
  phone.held("job_id = ? and not deleted", jobId).flatMap(({ entity, id }) => (entity.endsWith(laterMark) ? id : []));

async function update({ phones }) {
  for (const phone of phones.filter(({ isBehind }) => isBehind)) {
    phone.isBehind = false;
    await updateApp({ ...phone.device, kill: phone.kill, launch: phone.launch });
  }
}

export const olderAppPart = {
  events: { "the older app is updated": { weight: 0.2, run: update } },
  heal: update,
};

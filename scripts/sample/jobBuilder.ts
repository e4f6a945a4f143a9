// Builds a made-up job as the changes and photo files that a phone would send, and sends them.
import { addDays, dayOf, hourMs, noonOf } from "@restoration/core/drying/calendar";
import { toInstant } from "@restoration/core/records/fields";
import { callOrThrow, changeOf, seedChanges, sha256Of } from "../../tests/support/seedRecords";

/** The job's last day is yesterday, so that none of its times is in the future. */
export function startJob(fields, { days, timeZone = "America/Chicago", now = Date.now() }) {
  const firstDay = addDays(dayOf(now, timeZone), -days);
  const changes = [];
  const files = new Map();

  function add(entity, entityFields) {
    const change = changeOf(entity, entityFields);
    // Chambers and points are listed in the order in which they were made.
    changes.push({ ...change, updatedAt: toInstant(now - hourMs + changes.length) });
    return change.id;
  }
  const jobId = add("job", { timeZone, lossDate: firstDay, ...fields });

  return {
    jobId,
    changes,
    files,
    add,
    /** A time at the site, on a day counted from 0. */
    at: (day, hour, minute = 0) =>
      toInstant(noonOf(addDays(firstDay, day), timeZone) + (hour - 12 + minute / 60) * hourMs),
    addPhoto(bytes, photoFields) {
      files.set(add("photo", { jobId, sha256: sha256Of(bytes), ...photoFields }), bytes);
    },
  };
}

export async function sendJob(server, account, { jobId, changes, files }) {
  await seedChanges(server, account, changes);
  for (const [id, bytes] of files) {
    await callOrThrow(server, `PUT /photos/${id}`, { as: account, body: bytes, type: "image/jpeg" });
  }
  return jobId;
}

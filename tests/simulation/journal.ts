// Writes down each change that a phone commits to its queue, with the true time and what its user had seen.
import assert from "node:assert/strict";
import { changedFields } from "@restoration/core/records/changedFields";
import { unknownIn, withTrueNames } from "./olderAppPart";
import { byId } from "./visibleRecords";

/** Sync treats a clock within half a minute as right. */
const unnoticedSkewMs = 30_000;

export function createJournal({ saves, time, tell }, phone) {
  let lastSequence = 0;
  /** Set while the user's own save is in its transaction: the records as they stood before it. */
  let saving;

  /** Work that is moved keeps the stamp that it was made with, and a row that is set aside has the server's. */
  function timingOf({ updatedAt, clock, code }) {
    if (code) return { at: Date.parse(updatedAt), skewMs: 0, knewTime: false, isExact: false };
    const original = !saving && saves.find((save) => save.phone === phone && save.updatedAt === updatedAt);
    const { skewMs } = phone;
    const errorMs = Math.abs((clock?.offsetMs ?? 0) + skewMs);
    const knewTime = clock ? errorMs <= unnoticedSkewMs : false;
    return original?.timing ?? { at: time.now(), skewMs, knewTime, isExact: knewTime && errorMs === 0 && skewMs === 0 };
  }

  function noteCommit() {
    const untold = [];
    for (const change of phone.queue(lastSequence)) {
      lastSequence = change.sequence;
      const save = { ...change, phone, order: saves.length, timing: timingOf(change), before: saving?.get(change.id) };
      // The app itself queues, as rejected from the start, work that the server lost or refused by another road.
      save.isSetAside = change.code !== null;
      save.tellsOf = change.automatic ? untold.splice(0) : [];
      if (!change.automatic && !save.isSetAside) untold.push(save);
      if (change.fields.deletedAt) {
        save.held = byId(withTrueNames(phone.held()));
        // An older app lays its edit over the row as it reads it, without the values that it does not know.
        save.serverCopies = byId(withTrueNames(phone.serverCopies()));
        save.unreadableIds = unknownIn(phone, change.jobId);
      }
      saves.push(save);
      tell(`${phone.name} queues`, { ...change, timing: save.timing });
    }
  }

  return {
    /** It runs straight before the statement, so a kill cannot come between the two. */
    beforeStatement(sql) {
      if (sql === "commit") noteCommit();
      if (sql === "begin") saving = undefined;
    },

    watch({ records }) {
      const { saveWithin } = records;
      records.saveWithin = async (tx, edits, ...rest) => {
        saving ??= new Map();
        for (const { id } of edits) if (!saving.has(id)) saving.set(id, phone.find(id));
        await saveWithin(tx, edits, ...rest);
        const queued = phone.queue(lastSequence);
        for (const { entity, id, fields, picked = [] } of edits) {
          const sent = Object.assign({}, ...queued.flatMap((change) => (change.id === id ? change.fields : [])));
          const left = Object.keys(changedFields(saving.get(id) ?? {}, fields)).filter((name) => !(name in sent));
          const saidPicked = queued.flatMap((change) => (change.id === id && change.picked) || []);
          left.push(...picked.filter((name) => name in sent && !saidPicked.includes(name)));
          assert.deepEqual(left, [], `${phone.name} saved ${entity} ${id}, and did not queue all of it`);
        }
      };
    },
  };
}

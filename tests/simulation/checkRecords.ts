// What must hold of the records once the faults have stopped.
import assert from "node:assert/strict";
import { parentOf } from "@restoration/core/records/lineage";
import { clockSlackMs } from "./phone";

/** The simulation never writes the same value twice to these, so a value names the save that it came from. */
const traceableFields = ["clientName", "notes", "name", "dryGoal", "value", "caption", "label"];

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const describe = ({ phone, entity, id, fields }) => `${phone.name}'s ${entity} ${id} ${JSON.stringify(fields)}`;

function checkPhonesAgree({ phones, freshPhone }, onServer) {
  for (const phone of [...phones, freshPhone]) {
    const held = byId(phone.held());
    for (const id of new Set([...held.keys(), ...onServer.keys()])) {
      assert.deepEqual(held.get(id), onServer.get(id), `${phone.name} and the server differ on ${id}`);
    }
  }
}

const carries = (change, { id, fields }) =>
  change.id === id &&
  traceableFields.every((name) => !(name in change.fields) || change.fields[name] === fields[name]) &&
  Object.keys(change.fields).some((name) => name in fields);

function isUnderDeletion(record, find) {
  if (!record) return false;
  const links = new Set([parentOf(record.entity, record)?.field, "jobId"]);
  return (
    Boolean(record.deletedAt) || [...links].some((field) => record[field] && isUnderDeletion(find(record[field]), find))
  );
}

function checkRejections({ phones, saves, mayBeLocked }, onServer) {
  const asCreated = byId(saves.toReversed().map(({ entity, id, fields }) => ({ entity, id, ...fields })));
  const find = (id) => onServer.get(id) ?? asCreated.get(id);
  for (const phone of phones) {
    const rejected = phone.queue();
    const isRejectedHere = (id) => rejected.some((change) => change.id === id);
    for (const change of rejected) {
      const record = { ...find(change.id), ...change.fields, deletedAt: onServer.get(change.id)?.deletedAt };
      const isJust = {
        deleted: isUnderDeletion(record, find),
        not_found: [record.jobId, record.chamberId, record.pointId, record.id].some(
          (id) => id && !onServer.has(id) && isRejectedHere(id),
        ),
        job_locked: mayBeLocked,
        // Two phones whose clocks disagree can put a removal before its placement.
        invalid: change.entity === "equipment" && "removedAt" in change.fields,
      };
      assert(isJust[change.code], `${describe({ ...change, phone })} was rejected without cause: ${change.reason}`);
    }
    const shown = phone.workspace.sync.state.getState().rejectedCount;
    const isUsersOwn = ({ entity, fields }) => entity !== "activity" || fields.kind === "note";
    assert(shown > 0 || !rejected.some(isUsersOwn), `${phone.name} does not show its rejected changes`);
  }
}

const isCertainlyLater = (save, other, order) =>
  save.phone === other.phone
    ? order.indexOf(save) > order.indexOf(other)
    : save.knewTime && other.knewTime && save.at > other.at + 2 * clockSlackMs;

function checkSaves({ phones, saves, answered }, onServer) {
  const queues = new Map(phones.map((phone) => [phone, phone.queue()]));
  const isRejected = (save) => queues.get(save.phone).some((change) => carries(change, save));
  const accepted = saves.filter((save) => save.isCommitted && !isRejected(save));

  for (const save of accepted) {
    const record = onServer.get(save.id);
    assert(record, `${describe(save)} was lost`);
    const isSent = answered.some((change) => carries(change, save));
    assert(isSent || !traceableFields.some((name) => name in save.fields), `${describe(save)} was never sent`);
    if (save.fields.deletedAt)
      assert(
        isUnderDeletion(record, (id) => onServer.get(id)),
        `${describe(save)} came back`,
      );

    for (const name of traceableFields.filter((each) => each in save.fields && record[each] !== save.fields[each])) {
      const winner = saves.findLast(({ id, fields }) => id === save.id && fields[name] === record[name]);
      assert(winner, `${name} of ${save.id} holds what nobody saved`);
      assert(!isCertainlyLater(save, winner, saves), `${describe(save)} lost to the earlier ${describe(winner)}`);
    }
  }
}

function checkNothingDoubled({ saves }, onServer) {
  const savedIds = new Set(saves.map(({ id }) => id));
  const others = [...onServer.values()].filter(({ id }) => !savedIds.has(id));
  const isServers = ({ entity, kind, mark }) =>
    ["company", "member", "report"].includes(entity) || kind === "unlock" || mark === "replacedNotes";
  assert.deepEqual(
    others.filter((record) => !isServers(record)),
    [],
    "The server holds records that nobody saved",
  );

  const keptNotes = others.flatMap(({ mark, text }) => (mark === "replacedNotes" ? text : []));
  assert.equal(new Set(keptNotes).size, keptNotes.length, "Replaced notes were kept twice");
}

export function checkRecords(world, serverRecords) {
  const onServer = byId(serverRecords);
  for (const check of [checkPhonesAgree, checkRejections, checkSaves, checkNothingDoubled]) check(world, onServer);
}

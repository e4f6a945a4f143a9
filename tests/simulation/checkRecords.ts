// What must hold of the records once the faults have stopped, asked of what users can see.
import assert from "node:assert/strict";
import { isSame } from "@restoration/core/records/changedFields";
import { kindOf } from "@restoration/core/records/entities";
import { checkRejections } from "./checkRejections";
import { checkSaves } from "./checkSaves";
import { describe, History } from "./History";
import { visibleAmong, visibleOn } from "./visibleRecords";

async function checkPhonesAgree(phones, visible) {
  for (const phone of phones) {
    const shown = await visibleOn(phone);
    for (const id of new Set([...shown.keys(), ...visible.keys()])) {
      assert.deepEqual(shown.get(id), visible.get(id), `${phone.name} and the server differ on ${id}`);
    }
  }
}

const isServers = ({ entity, kind, mark, estimatedTimes }) =>
  estimatedTimes?.length > 0 ||
  entity === "company" ||
  kindOf(entity).writtenBy === "server" ||
  kind === "unlock" ||
  mark === "replacedNotes";

function checkNothingInvented(history, visible) {
  for (const record of visible.values()) {
    const { fields, defaults, derive, author } = kindOf(record.entity);
    const creations = history.appliedTo(record.id).filter(({ creates }) => creates);
    if (creations.length === 0) {
      assert(isServers(record), `Nobody saved ${JSON.stringify(record)}`);
      continue;
    }
    for (const name of Object.keys(fields.shape)) {
      const isSaved = isSame(record[name], defaults[name]) || history.sourcesOf(record, name).length > 0;
      assert(isSaved, `${describe(creations[0])} shows ${name} ${JSON.stringify(record[name])}, which nobody saved`);
    }
    assert.deepEqual({ ...record, ...derive?.(record) }, record, `The derived fields of ${record.id} are stale`);
    assert(
      !author || creations.some(({ phone }) => phone.account.userId === record[author]),
      `${record.id} changed its author`,
    );
  }
}

function checkKeptOnce(history, visible) {
  const kept = [...visible.values()].filter(
    ({ id, mark }) => mark === "replacedNotes" && history.savesTo(id).length === 0,
  );
  const texts = kept.map(({ jobId, text }) => `${jobId} ${text}`);
  assert.deepEqual(
    texts.filter((text, index) => texts.indexOf(text) < index),
    [],
    "Losing text was kept twice",
  );
}

/** Whatever text only deleted records had must not be anywhere in a new phone's database. */
function checkDeletedStaysAway(history, visible, freshPhone) {
  const shown = JSON.stringify([...visible.values()]);
  const stored = JSON.stringify(freshPhone.held());
  for (const save of history.saves.filter(({ id }) => !visible.has(id))) {
    const texts = JSON.stringify(save.fields).match(/Sample \d+\./g) ?? [];
    const leaked = texts.filter((text) => stored.includes(text) && !shown.includes(text));
    assert.deepEqual(leaked, [], `A new phone received the deleted ${describe(save)}`);
  }
}

export async function checkRecords(world, serverRecords) {
  const { phones, freshPhone } = world;
  const visible = visibleAmong(serverRecords);
  const history = new History(world);
  await checkPhonesAgree([...phones, freshPhone], visible);
  checkSaves(history, visible);
  checkNothingInvented(history, visible);
  checkKeptOnce(history, visible);
  await checkRejections(history, visible, phones);
  checkDeletedStaysAway(history, visible, freshPhone);
}

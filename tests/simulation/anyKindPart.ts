// People make, change and delete records of every kind, knowing only each kind's description.
import { jobIdOf, kindOf } from "@restoration/core/records/entities";
import { canMake } from "./olderAppPart";
import { onEditableJob } from "./recordsPart";
import {
  creatableKinds,
  editableFields,
  mayWrite,
  sampleChange,
  sampleChild,
  sampleCreation,
  sampleDeletion,
} from "./sampleEdits";
import { companyRecords, recordsOfLog } from "./visibleRecords";

function sceneOf({ dice, unique }, phone, log) {
  const { clock, newId, identity } = phone.workspace;
  const records = [...companyRecords(phone.held()), ...recordsOfLog(log)];
  return { dice, unique, newId, records, now: clock.now(), author: identity };
}

/** Each kind is as likely as another, however many records it has. What the app or the server wrote is left alone. */
function pickRecord({ dice, saves }, { records, author }) {
  const madeByHand = new Set(saves.flatMap(({ id, creates, automatic }) => (creates && !automatic ? id : [])));
  const open = records.filter(
    ({ entity, id }) => mayWrite(kindOf(entity), author) && (entity === "company" || madeByHand.has(id)),
  );
  const entity = dice.pick([...new Set(open.map((record) => record.entity))]);
  return dice.pick(open.filter((record) => record.entity === entity));
}

/** A rule that spans fields can refuse a sample, once the phone has corrected its clock or heard from a colleague. */
async function save({ tally }, phone, edit) {
  if (!edit || !canMake(phone, [edit])) return;
  try {
    await phone.workspace.records.save([edit]);
    tally(`edit of any ${edit.entity}`);
  } catch (error) {
    if (error.code !== "invalid" || !kindOf(edit.entity).problem) throw error;
    tally("sample refused by a rule");
  }
}

const onAnyRecord = (weight, sample) =>
  onEditableJob(weight, (world, phone, log) => {
    const scene = sceneOf(world, phone, log);
    const record = pickRecord(world, scene);
    return save(world, phone, record && sample(scene, record));
  });

function addAnyRecord(world, phone, log) {
  const scene = sceneOf(world, phone, log);
  const kinds = creatableKinds.filter((kind) => kind.name !== "job" && mayWrite(kind, scene.author));
  return save(world, phone, sampleCreation(scene, world.dice.pick(kinds)));
}

/** Samples an edit of the record as this phone shows it, if it does. */
export const workOn = (world, phone, jobId, record, sample) =>
  phone.untilKilled(async () => {
    const log = phone.isAlive && (await phone.logOf(jobId));
    if (!log || (jobIdOf(record) && !phone.workspace.access.forJob(log.job).canEdit)) return;
    const scene = sceneOf(world, phone, log);
    const shown = scene.records.find(({ id }) => id === record.id);
    if (shown && mayWrite(kindOf(record.entity), scene.author)) await save(world, phone, sample(scene, shown));
  });

export async function reconnect({ time }, phone) {
  phone.device.online = true;
  if (phone.isAlive) phone.workspace.wake();
  await time.settle();
}

/** Left to chance, two people would seldom meet on one field, or one delete just what the other is working on. */
async function workApart(world, phone, log) {
  const { dice, time, phones } = world;
  const other = dice.pick(phones.filter((each) => each !== phone && each.isAlive));
  const record = pickRecord(world, sceneOf(world, phone, log));
  if (!other || !record) return;
  const kind = kindOf(record.entity);
  const field = dice.pick(kind.freeText && dice.chance(0.7) ? kind.freeText : editableFields(kind));
  const change = (scene, shown) => sampleChange(scene, shown, field);
  const deletion = record.entity === "job" && dice.chance(0.5) ? change : sampleDeletion;

  for (const [each, samples] of [
    [phone, [change, change, deletion]],
    [other, [change, change, sampleChild]],
  ]) {
    each.device.online = false;
    await workOn(world, each, log.job.id, record, dice.pick(samples));
    await time.advance(dice.pick([1_000, 150_000]));
  }
  for (const each of dice.chance(0.5) ? [phone, other] : [other, phone]) await reconnect(world, each);
}

export const anyKindPart = {
  actions: {
    "adds a record of any kind": onEditableJob(creatableKinds.length, addAnyRecord),
    "changes a record of any kind": onAnyRecord(12, sampleChange),
    "deletes a record of any kind": onAnyRecord(1, sampleDeletion),
    "and a colleague work on one record, apart": onEditableJob(12, workApart),
  },
};

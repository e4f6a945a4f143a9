// Edits to a record of any kind, made from the kind's description alone.
import { applyEdit, Refusal } from "@restoration/core/records/applyEdit";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import { allKinds, kindOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { sampleValue } from "./sampleValues";

/**
 * Each function takes a `scene`: `{ dice, unique, now, newId, author, records }`, where the records are one job's and
 * the company's, as the user sees them. It gives undefined when the description allows no such edit there.
 */
export const mayWrite = ({ writtenBy }, { role }) => writtenBy === undefined || writtenBy === role;

/** A company comes with its account, and a file's record with its bytes. */
export const creatableKinds = allKinds.filter(
  ({ name, writtenBy, file }) => name !== "company" && writtenBy !== "server" && !file,
);

export const editableFields = ({ fields, fixed = [] }) =>
  Object.keys(fields.shape).filter((name) => name !== "jobId" && !fixed.includes(name));

function sampleField(scene, kind, name) {
  const { dice, records } = scene;
  const schema = kind.fields.shape[name];
  const named = kind.parents?.[name] ?? kind.links?.[name];
  if (!named) return sampleValue(schema, { ...scene, ids: records.map(({ id }) => id) });
  const ids = records.flatMap(({ entity, id }) => (entity === named ? id : []));
  return schema.safeParse(null).success && (ids.length === 0 || dice.chance(0.3)) ? null : dice.pick(ids);
}

const sampleFields = (scene, kind, names) =>
  Object.fromEntries(names.map((name) => [name, sampleField(scene, kind, name)]));

/** Any time but the present was picked. */
function sayingPicked(edit, now) {
  const isPicked = (name) => edit.fields[name] && edit.fields[name] !== toInstant(now);
  return { ...edit, picked: Object.keys(kindOf(edit.entity).times ?? {}).filter(isPicked) };
}

/** The rules that span fields are met by drawing again. */
function firstAllowed({ records, author, now }, draw) {
  const find = (id) => records.find((record) => record.id === id);
  for (let attempt = 0; attempt < 100; attempt++) {
    const edit = sayingPicked(draw(), now);
    if (isEmpty(edit.fields) || Object.values(edit.fields).includes(undefined)) continue;
    if (!(applyEdit(edit, author, toInstant(now), find) instanceof Refusal)) return edit;
  }
  return undefined;
}

/** `given` fields are kept as they are. */
export function sampleCreation(scene, kind, given = {}) {
  const { dice, newId } = scene;
  const id = newId();
  return firstAllowed(scene, () => {
    const share = dice.random();
    const names = Object.keys(kind.fields.shape).filter((name) => !(name in kind.defaults) || dice.chance(share));
    return { entity: kind.name, id, fields: { ...sampleFields(scene, kind, names), ...given } };
  });
}

/** Changes `field`, and sometimes others with it. */
export function sampleChange(scene, record, field = scene.dice.pick(editableFields(kindOf(record.entity)))) {
  const kind = kindOf(record.entity);
  if (!field) return undefined;
  return firstAllowed(scene, () => {
    const names = editableFields(kind).filter((name) => name === field || scene.dice.chance(0.1));
    return { entity: kind.name, id: record.id, fields: changedFields(record, sampleFields(scene, kind, names)) };
  });
}

export const sampleDeletion = (scene, { entity, id }) =>
  firstAllowed(scene, () => ({ entity, id, fields: { deletedAt: toInstant(scene.now) } }));

/** A new record that belongs to this one. */
export function sampleChild(scene, parent) {
  const places = creatableKinds.flatMap((kind) =>
    Object.keys(kind.parents ?? {})
      .filter((field) => kind.parents[field] === parent.entity && mayWrite(kind, scene.author))
      .map((field) => ({ kind, field })),
  );
  const place = scene.dice.pick(places);
  return place && sampleCreation(scene, place.kind, { [place.field]: parent.id });
}

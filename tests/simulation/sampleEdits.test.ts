import { applyEdit } from "@restoration/core/records/applyEdit";
import { entities } from "@restoration/core/records/entities";
import { recordId } from "@restoration/core/records/fields";
import { expect, test } from "vitest";
import { z } from "zod";
import { createDice, createUnique } from "./dice";
import { creatableKinds, editableFields, sampleCreation } from "./sampleEdits";
import { sampleValue } from "./sampleValues";

const dice = createDice("samples");
const madeAt = "2027-01-04T16:00:00.000Z";
const source = { dice, unique: createUnique(), now: Date.parse(madeAt), ids: [] };

test("every field that a device may edit can be drawn from its schema", () => {
  const undrawable = Object.values(entities).flatMap((kind) =>
    editableFields(kind)
      .filter((name) =>
        Array.from({ length: 20 }, () => sampleValue(kind.fields.shape[name], source) ?? null).every(
          (value) => value === null,
        ),
      )
      .map((name) => `${kind.name}.${name}`),
  );
  expect(undrawable).toEqual([]);
});

test("every kind of record can be made from its description, so none is left out of the simulation", () => {
  const author = { userId: dice.newId(), companyId: dice.newId(), role: "owner" };
  const records = [];
  const scene = { ...source, newId: dice.newId, author, records };
  // A record may need one of a kind that has a file, or of a later kind.
  const kinds = [...creatableKinds, entities.photo, ...creatableKinds];
  for (const kind of kinds) {
    const edit = records.every(({ entity }) => entity !== kind.name) && sampleCreation(scene, kind);
    if (edit) records.push(applyEdit(edit, author, madeAt, (id) => records.find((record) => record.id === id)));
  }
  expect(new Set(records.map(({ entity }) => entity))).toEqual(new Set(kinds.map(({ name }) => name)));
});

test("lists, tuples, objects and unions are drawn whole", () => {
  const point = z.tuple([z.number().min(0).max(1), z.int().min(-5).max(-1)]);
  const schema = z.object({
    strokes: z.array(z.array(point).min(2)).min(1),
    pin: z.discriminatedUnion("on", [
      z.object({ on: z.literal("photo"), id: recordId }),
      z.object({ on: z.literal("room") }),
    ]),
    factors: z.record(z.enum(["low", "high"]), z.number().positive()),
  });
  const values = Array.from({ length: 20 }, () => sampleValue(schema, source));
  expect(values).not.toContain(undefined);
  expect(new Set(values.map(({ pin }) => pin.on))).toEqual(new Set(["photo", "room"]));
});

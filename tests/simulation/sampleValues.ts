// Draws a value from a field's zod schema.
import { toInstant } from "@restoration/core/records/fields";
import { z } from "zod";

const shapes = new WeakMap();

function shapeOf(schema) {
  if (!shapes.has(schema)) shapes.set(schema, z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }));
  return shapes.get(schema);
}

/** Small, since a rule that spans fields seldom allows the whole of a range. */
function sampleNumber(shape, { dice }) {
  const least = shape.minimum ?? shape.exclusiveMinimum ?? 0;
  const most = shape.maximum ?? shape.exclusiveMaximum ?? Infinity;
  const from = least < 0 && most > 0 ? 0 : least;
  const value = from + dice.random() * Math.min(most - from, dice.pick([3, 60]));
  return shape.type === "integer" ? Math.round(value) : value;
}

function sampleText({ format }, { dice, unique, now, ids }, attempt) {
  if (format === "date-time") return toInstant(now - dice.pick([0, 0, dice.below(3_600_000), dice.below(200_000_000)]));
  if (format === "date") return toInstant(now - dice.below(100) * 86_400_000).slice(0, 10);
  if (format === "uuid") return dice.pick(ids) ?? dice.newId();
  if (attempt === 0) return unique.text();
  // A refinement cannot be read from a schema, so the usual forms are tried in turn.
  const zone = dice.pick(["UTC", "America/Chicago", "Asia/Kolkata"]);
  const number = dice.below(100_000);
  return dice.pick([unique.text(), `sample${number}@example.com`, zone, dice.nextHex(), `${number}`, `M${number} 0`]);
}

function sample(shape, source, attempt) {
  const { dice } = source;
  const inner = (each) => sample(each, source, attempt);
  const choices =
    shape.anyOf ?? shape.oneOf ?? (Array.isArray(shape.type) && shape.type.map((type) => ({ ...shape, type })));
  if (choices) return inner(dice.pick(choices.filter(({ type }) => type !== "null" || dice.chance(0.4))));
  if ("const" in shape) return shape.const;
  if (shape.enum) return dice.pick(shape.enum);
  switch (shape.type) {
    case "null":
      return null;
    case "boolean":
      return dice.chance(0.5);
    case "integer":
    case "number":
      return sampleNumber(shape, source);
    case "array": {
      const length = Math.min((shape.minItems ?? 0) + dice.below(7), shape.maxItems ?? Infinity);
      return (shape.prefixItems ?? Array.from({ length }, () => shape.items)).map(inner);
    }
    case "object": {
      const { properties, propertyNames, additionalProperties } = shape;
      const keys = propertyNames && (propertyNames.enum ?? [inner(propertyNames)]);
      const entries = keys ? keys.map((key) => [key, additionalProperties]) : Object.entries(properties ?? {});
      return Object.fromEntries(entries.map(([name, each]) => [name, inner(each)]));
    }
    default:
      return sampleText(shape, source, attempt);
  }
}

/** `source` is `{ dice, unique, now, ids }`. Gives undefined when nothing that it draws fits. */
export function sampleValue(schema, source) {
  for (let attempt = 0; attempt < 60; attempt++) {
    const parsed = schema.safeParse(sample(shapeOf(schema), source, attempt));
    if (parsed.success) return parsed.data;
  }
  return undefined;
}

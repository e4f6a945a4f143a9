import { expect, test } from "vitest";
import { kindOf } from "../records/entities";
import { earlierSchemas } from "./earlierSchemas";
import { currentSchema } from "./schemaVersions";

const current = currentSchema();
const earlierKinds = earlierSchemas.flatMap((schema) => Object.entries(schema));

test.each(earlierKinds)("an older app can still write all that it could of a %s", (entity, fields) => {
  for (const [field, choices] of Object.entries(fields)) {
    expect(current[entity][field], field).toEqual(choices && expect.arrayContaining(choices));
  }
});

test.each(earlierKinds)("each field added to a %s has a default", (entity, fields) => {
  const added = Object.keys(current[entity]).filter((field) => !(field in fields));
  expect(added.filter((field) => !(field in kindOf(entity).defaults))).toEqual([]);
});

// Which version of the records a change needs, and whether a row says more than this version can read.
import { isSame } from "../records/changedFields";
import { choicesOf, isAmongChoices } from "../records/choices";
import type { Fields } from "../records/defineEntity";
import { allKinds, isEntityName, kindOf, type Edit } from "../records/entities";
import type { Row } from "./fieldVersions";
import { earlierSchemas, type Schema } from "./earlierSchemas";

/** Whatever the earlier schemas lack belongs to this one, so no addition has to be marked. */
export const schemaVersion = earlierSchemas.length + 1;

export const currentSchema = (): Schema =>
  Object.fromEntries(
    allKinds.map(({ name, fields }) => [
      name,
      Object.fromEntries(Object.entries(fields.shape).map(([field, schema]) => [field, choicesOf(schema)])),
    ]),
  );

export function takesWhole(schema: Schema, { entity, fields }: Edit, creates: boolean) {
  const known = schema[entity];
  if (!known) return false;
  const { defaults } = kindOf(entity);
  return Object.entries(fields).every(([field, value]) => {
    const choices = field === "deletedAt" ? null : known[field];
    // A new record loses nothing with a field left at its default, which every reader applies.
    if (choices === undefined) return creates && isSame(value, defaults[field]);
    return choices === null || isAmongChoices(value, choices);
  });
}

/** The oldest version of the server that stores all of the edit. */
export const versionNeeded = (edit: Edit, creates: boolean) =>
  earlierSchemas.findIndex((schema) => takesWhole(schema, edit, creates)) + 1 || schemaVersion;

const isBlank = (value: unknown) => value === null || value === "" || isSame(value, []);

/** Takes the server's own row. A field from a later version counts once it holds anything. */
export function isWhollyKnown({ stamps: _stamps, seal: _seal, ...row }: Row & Fields) {
  if (!isEntityName(row.entity)) return false;
  const { record } = kindOf(row.entity);
  if (Object.entries(row).some(([field, value]) => !(field in record.shape) && !isBlank(value))) return false;
  const issues = record.safeParse(row, { reportInput: true }).error?.issues ?? [];
  return !issues.some(({ code, input }) => input !== undefined && ["invalid_value", "invalid_union"].includes(code));
}

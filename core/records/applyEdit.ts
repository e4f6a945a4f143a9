// What one edit makes of a record. The phone runs it on a save and the server on arrival, so the two agree.
import { z } from "zod";
import { isSame } from "./changedFields";
import type { Fields } from "./defineEntity";
import { deletedAbove } from "./deletion";
import { entities, isEntityName, jobIdOf, kindOf, type Edit, type EntityName, type SyncedRecord } from "./entities";
import { lookupIn, parentOf, type FindRecord } from "./lineage";
import { mergeEdit, withCompanyDefaults, type Author } from "./mergeEdit";

export const refusalCode = z.enum([
  "invalid",
  "not_found",
  "deleted",
  "job_locked",
  "owner_only",
  "server_outdated",
  "unseen_work",
]);
export type RefusalCode = z.infer<typeof refusalCode>;

/** Returned, not thrown: one request can hold a thousand, and none of them is a failure. */
export class Refusal {
  constructor(
    readonly code: RefusalCode,
    readonly reason: string,
    readonly causeId?: string,
  ) {}
}

export const refusalOfIssues = ([issue]: readonly z.core.$ZodIssue[]) =>
  new Refusal("invalid", issue?.path.length ? `${issue.path.join(".")}: ${issue.message}` : "That is not a change");

/** Cleans the fields, and drops those that a device may not write. */
export function parseEdit(
  { entity, id, fields }: { entity: string; id: string; fields: unknown },
  schemaOf: (entity: EntityName) => z.ZodType = (name) => entities[name].edit,
): Edit | Refusal {
  if (!isEntityName(entity)) return new Refusal("invalid", "entity: That kind of record is not known");
  if (kindOf(entity).writtenBy === "server") return new Refusal("invalid", `Only the server writes a ${entity}`);
  const parsed = schemaOf(entity).safeParse(fields);
  return parsed.success ? ({ entity, id, fields: parsed.data } as Edit) : refusalOfIssues(parsed.error.issues);
}

const invalid = (field: string, message: string) => new Refusal("invalid", `${field}: ${message}`);

function findOf(find: FindRecord, entity: string, id: string) {
  const record = find(id);
  return record?.entity === entity
    ? record
    : new Refusal("not_found", `Its ${kindOf(entity as EntityName).noun} has not been received`, id);
}

/** What the record belongs to: its parent first and its job last. */
function lineageOf(entity: EntityName, fields: Fields, find: FindRecord): SyncedRecord[] | Refusal {
  const link = parentOf(entity, fields);
  if (!link) {
    const required = Object.keys(kindOf(entity).parents ?? {}).at(-1);
    return required ? invalid(required, "This is required") : [];
  }
  const parent = findOf(find, link.entity, link.id);
  if (parent instanceof Refusal) return parent;
  const above = lineageOf(parent.entity, parent, find);
  return above instanceof Refusal ? above : [parent, ...above];
}

/** A record never leaves its job, and names only that job's records and the company's. */
function linkRefusal({ entity, fields }: Edit, jobId: string | null, inJob: SyncedRecord[], find: FindRecord) {
  const given: Fields = fields;
  for (const [field, linked = ""] of Object.entries(kindOf(entity).links ?? {})) {
    const id = given[field];
    const record = typeof id === "string" ? findOf(find, linked, id) : undefined;
    if (record instanceof Refusal) return record;
    if (record) inJob.push(record);
  }
  const isInOneJob = inJob.every((each) => (jobIdOf(each) ?? jobId) === jobId);
  return isInOneJob ? undefined : new Refusal("invalid", "It belongs to another job");
}

const requiredFields = new Map(
  Object.values(entities).map(({ name, fields, defaults }) => [
    name,
    Object.keys(fields.shape).filter((field) => !(field in defaults)),
  ]),
);

function contentRefusal(current: Fields | undefined, record: SyncedRecord & Fields, find: FindRecord) {
  const { noun, fixed, neverDeleted, problem } = kindOf(record.entity);
  if (neverDeleted && record.deletedAt) return new Refusal("invalid", neverDeleted);
  const lacking = !current && requiredFields.get(record.entity)?.find((name) => !(name in record));
  if (lacking) return invalid(lacking, "This is required");
  const replaced = current && fixed?.find((name) => current[name] !== null && !isSame(current[name], record[name]));
  if (replaced) return invalid(replaced, `This cannot be changed once the ${noun} is saved`);
  const found = record.deletedAt ? null : problem?.(record, lookupIn(find));
  return found ? invalid(found.field, found.message) : undefined;
}

function authorRefusal({ entity, id, fields }: Edit, current: SyncedRecord | undefined, { role }: Author) {
  if (kindOf(entity).writtenBy === "owner" && role !== "owner") {
    return new Refusal("owner_only", "Only the owner can change the company's details");
  }
  if (entity !== "company") return undefined;
  if (!current) return new Refusal("not_found", "Its company has not been received", id);
  return fields.deletedAt ? new Refusal("invalid", "A company is deleted with its owner's account") : undefined;
}

/** `find` must know the record, all that it belongs to, all that the edit names, and the company. */
export function applyEdit(edit: Edit, author: Author, madeAt: string, find: FindRecord): SyncedRecord | Refusal {
  const current = find(edit.id);
  if (current && current.entity !== edit.entity) return invalid("id", "It belongs to another record");
  const refused = authorRefusal(edit, current, author);
  if (refused) return refused;

  const lineage = lineageOf(edit.entity, current ? { ...current, ...edit.fields } : edit.fields, find);
  if (lineage instanceof Refusal) return lineage;
  // Its place before the edit counts too, or a move would bring back what a deletion has taken.
  const deleted =
    lineage.findLast((record) => record.deletedAt) ??
    (current && (current.deletedAt ? current : deletedAbove(current, find)));
  if (deleted) return new Refusal("deleted", `The ${kindOf(deleted.entity).noun} has been deleted`, deleted.id);

  const root = current ?? lineage[0];
  const jobId = root ? jobIdOf(root) : edit.entity === "job" ? edit.id : null;
  const complete = current ? edit : withCompanyDefaults(edit, find(author.companyId));
  const record = mergeEdit(current, complete, { author, madeAt, jobId });
  return contentRefusal(current, record, find) ?? linkRefusal(edit, jobId, [record, ...lineage], find) ?? record;
}

// What one edit makes of a record. The phone runs it on a save and the server on arrival, so the two agree.
import { z } from "zod";
import { recordProblem } from "./consistency";
import { entities, isEntityName, jobIdOf, parents, type Edit, type EntityName, type SyncedRecord } from "./entities";
import { entityNouns } from "./entityNouns";
import { mergeEdit, withDefaultScale, type Author } from "./mergeEdit";

export const refusalCode = z.enum(["invalid", "not_found", "deleted", "job_locked", "owner_only"]);
export type RefusalCode = z.infer<typeof refusalCode>;

/** Returned, not thrown: one request can hold a thousand, and none of them is a failure. */
export class Refusal {
  constructor(
    readonly code: RefusalCode,
    readonly reason: string,
    readonly causeId?: string,
  ) {}
}

export type FindRecord = (id: string) => SyncedRecord | undefined;
type Fields = Record<string, unknown>;

export const refusalOfIssues = ([issue]: readonly z.core.$ZodIssue[]) =>
  new Refusal("invalid", issue?.path.length ? `${issue.path.join(".")}: ${issue.message}` : "That is not a change");

/** Cleans the fields, and drops those that a device may not write. */
export function parseEdit(
  { entity, id, fields }: { entity: string; id: string; fields: unknown },
  schemaOf: (entity: EntityName) => z.ZodType = (name) => entities[name].edit,
): Edit | Refusal {
  if (!isEntityName(entity)) return new Refusal("invalid", "entity: That kind of record is not known");
  if (entity === "member" || entity === "report") return new Refusal("invalid", `Only the server writes a ${entity}`);
  const parsed = schemaOf(entity).safeParse(fields);
  return parsed.success ? ({ entity, id, fields: parsed.data } as Edit) : refusalOfIssues(parsed.error.issues);
}

const missing = (entity: EntityName, id: string) =>
  new Refusal("not_found", `Its ${entityNouns[entity]} has not been received`, id);

function findOf(find: FindRecord, entity: EntityName, id: unknown) {
  const record = find(String(id));
  return record?.entity === entity ? record : missing(entity, String(id));
}

/** What the record belongs to: its parent first and its job last. */
function lineageOf(entity: EntityName, fields: Fields, find: FindRecord): SyncedRecord[] | Refusal {
  const link = entity === "airReading" && fields.chamberId ? parents.equipment : parents[entity];
  if (!link) return [];
  if (fields[link.field] === undefined) return new Refusal("invalid", `${link.field}: This is required`);
  const parent = findOf(find, link.entity, fields[link.field]);
  if (parent instanceof Refusal) return parent;
  const above = lineageOf(parent.entity, parent, find);
  return above instanceof Refusal ? above : [parent, ...above];
}

/** A record never leaves its job, and names only that job's chambers and points. */
function placementRefusal(
  record: SyncedRecord,
  jobId: string | null,
  parent: SyncedRecord | undefined,
  find: FindRecord,
) {
  const chamber = record.entity === "photo" && record.chamberId ? findOf(find, "chamber", record.chamberId) : undefined;
  if (chamber instanceof Refusal) return chamber;
  const isInOneJob = [record, parent, chamber].every((each) => !each || jobIdOf(each) === jobId);
  return isInOneJob ? undefined : new Refusal("invalid", "It belongs to another job");
}

const requiredFields = new Map(
  Object.entries(entities).map(([entity, { fields, defaults }]) => [
    entity,
    Object.keys(fields.shape).filter((name) => !(name in defaults)),
  ]),
);

function contentRefusal(current: SyncedRecord | undefined, record: SyncedRecord, parent: SyncedRecord | undefined) {
  const lacking = !current && requiredFields.get(record.entity)?.find((name) => !(name in record));
  if (lacking) return new Refusal("invalid", `${lacking}: This is required`);
  if (current?.entity === "photo" && current.sha256 && "sha256" in record && record.sha256 !== current.sha256) {
    return new Refusal("invalid", "sha256: A photo's picture cannot be replaced");
  }
  const problem = record.deletedAt ? null : recordProblem(record, parent);
  return problem ? new Refusal("invalid", `${problem.field}: ${problem.message}`) : undefined;
}

function companyRefusal(edit: Edit, current: SyncedRecord | undefined, author: Author) {
  if (author.role !== "owner") return new Refusal("owner_only", "Only the owner can change the company's details");
  if (!current) return missing("company", edit.id);
  return edit.fields.deletedAt ? new Refusal("invalid", "A company is deleted with its owner's account") : undefined;
}

/** `find` must know the record, all that it belongs to, and the company. */
export function applyEdit(edit: Edit, author: Author, madeAt: string, find: FindRecord): SyncedRecord | Refusal {
  const current = find(edit.id);
  if (current && current.entity !== edit.entity) return new Refusal("invalid", "id: It belongs to another record");
  const companyRefused = edit.entity === "company" && companyRefusal(edit, current, author);
  if (companyRefused) return companyRefused;

  const lineage = lineageOf(edit.entity, current ? { ...current, ...edit.fields } : edit.fields, find);
  if (lineage instanceof Refusal) return lineage;
  const deleted = lineage.findLast((record) => record.deletedAt) ?? (current?.deletedAt && current);
  if (deleted) return new Refusal("deleted", `The ${entityNouns[deleted.entity]} has been deleted`, deleted.id);

  const jobId = current ? jobIdOf(current) : (lineage.at(-1)?.id ?? edit.id);
  const complete = current ? edit : withDefaultScale(edit, find(author.companyId));
  const record = mergeEdit(current, complete, { author, madeAt, jobId });
  return contentRefusal(current, record, lineage[0]) ?? placementRefusal(record, jobId, lineage[0], find) ?? record;
}

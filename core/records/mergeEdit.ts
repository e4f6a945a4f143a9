// Lays an edit over a record: defaults, authorship and derived fields.
import { changedFields } from "./changedFields";
import type { Company } from "./company";
import type { Fields } from "./defineEntity";
import { entities, kindOf, type Edit, type SyncedRecord } from "./entities";
import type { Member } from "./member";

export interface Author {
  userId: string;
  companyId: string;
  role: Member["role"];
}

interface Making {
  author: Author;
  madeAt: string;
  jobId: string | null;
}

function newRecord({ entity, id, fields }: Edit, { author, madeAt, jobId }: Making) {
  const kind = kindOf(entity);
  const record: Fields = {
    entity,
    id,
    companyId: author.companyId,
    createdAt: madeAt,
    updatedAt: madeAt,
    deletedAt: null,
  };
  if (kind.parents) record.jobId = jobId;
  return Object.assign(record, kind.defaults, kind.author && { [kind.author]: author.userId }, fields);
}

/** Works out the derived fields again, in place. */
export const rederive = <Row extends SyncedRecord>(record: Row): Row =>
  Object.assign(record, kindOf(record.entity).derive?.(record));

/** Lays the fields over the record, or starts one, without judging them. */
export function mergeEdit(current: SyncedRecord | undefined, edit: Edit, making: Making) {
  const record = (
    current
      ? { ...current, ...edit.fields, deletedAt: current.deletedAt ?? edit.fields.deletedAt ?? null }
      : newRecord(edit, making)
  ) as SyncedRecord;
  if (making.madeAt > record.updatedAt) record.updatedAt = making.madeAt;
  return rederive(record);
}

/** For an edit that makes a record. */
export function withCompanyDefaults(edit: Edit, company: SyncedRecord | undefined): Edit {
  const { fromCompany } = kindOf(edit.entity);
  if (!fromCompany) return edit;
  const taken = fromCompany(company?.entity === "company" ? company : (entities.company.defaults as Company));
  return { ...edit, fields: { ...taken, ...changedFields<Fields>({}, edit.fields) } } as Edit;
}

// Lays an edit over a record: defaults, authorship and derived fields.
import { gppOf } from "../drying/psychrometrics";
import { entities, type Edit, type EntityName, type SyncedRecord } from "./entities";
import type { Member } from "./member";

export interface Author {
  userId: string;
  companyId: string;
  role: Member["role"];
}

function ownedFields(entity: EntityName, userId: string, jobId: string | null) {
  switch (entity) {
    case "job":
      return { createdBy: userId, unlockType: "none", unlockedAt: null, editUntil: null };
    case "photo":
      return { remoteKey: null };
    case "reading":
    case "airReading":
      return { jobId, takenBy: userId };
    case "activity":
      return { userId };
    default:
      return { jobId };
  }
}

/** Lays the fields over the record, or starts one, without judging them. */
export function mergeEdit(
  current: SyncedRecord | undefined,
  { entity, id, fields }: Edit,
  { author, madeAt, jobId }: { author: Author; madeAt: string; jobId: string | null },
) {
  const record = (
    current
      ? { ...current, ...fields, deletedAt: current.deletedAt ?? fields.deletedAt ?? null }
      : Object.assign(
          { entity, id, companyId: author.companyId, createdAt: madeAt, updatedAt: madeAt, deletedAt: null },
          entities[entity].defaults,
          ownedFields(entity, author.userId, jobId),
          fields,
        )
  ) as SyncedRecord;
  if (madeAt > record.updatedAt) record.updatedAt = madeAt;
  if (record.entity === "reading" || record.entity === "airReading") record.gpp = gppOf(record);
  return record;
}

/** A point that names no scale takes the company's. */
export function withDefaultScale(edit: Edit, company: SyncedRecord | undefined): Edit {
  if (edit.entity !== "readingPoint" || edit.fields.scale) return edit;
  return { ...edit, fields: { ...edit.fields, scale: company?.entity === "company" ? company.moistureScale : "WME" } };
}

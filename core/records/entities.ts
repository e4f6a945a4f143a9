// Every kind of synced record. Parents come before what belongs to them.
import type { z } from "zod";
import { activityEntity } from "./activity";
import { airReadingEntity } from "./airReading";
import { chamberEntity } from "./chamber";
import { companyEntity } from "./company";
import { defineEntity, type Kind } from "./defineEntity";
import { equipmentEntity } from "./equipment";
import { jobEntity } from "./job";
import { memberEntity } from "./member";
import { photoEntity } from "./photo";
import { readingEntity } from "./reading";
import { readingPointEntity } from "./readingPoint";
import { reasonEntity } from "./reason";
import { reportEntity } from "./report";
import { signedFormEntity } from "./signedForm";
import { retiredUnitEntity } from "./retiredUnit";
import { roomEntity } from "./room";
import { visitEntity } from "./visit";
import { workEntity } from "./work";
import { workItemEntity } from "./workItem";

export const entities = {
  company: companyEntity,
  member: memberEntity,
  workItem: workItemEntity,
  retiredUnit: retiredUnitEntity,
  job: jobEntity,
  chamber: chamberEntity,
  room: roomEntity,
  photo: photoEntity,
  equipment: equipmentEntity,
  readingPoint: readingPointEntity,
  visit: visitEntity,
  reading: readingEntity,
  airReading: airReadingEntity,
  work: workEntity,
  signedForm: signedFormEntity,
  reason: reasonEntity,
  activity: activityEntity,
  report: reportEntity,
};

export type EntityName = keyof typeof entities;
export type RecordOf<Name extends EntityName> = z.infer<(typeof entities)[Name]["record"]>;
export type SyncedRecord = RecordOf<EntityName>;
export type FieldsOf<Name extends EntityName> = z.infer<(typeof entities)[Name]["edit"]>;

/** The edited fields of one record. The first edit to an id creates it; setting `deletedAt` deletes it. */
export type Edit = {
  [Name in EntityName]: {
    entity: Name;
    id: string;
    fields: FieldsOf<Name>;
    /** The free text that the typing began with. A colleague's that has arrived since is kept in Activity. */
    startedFrom?: FieldsOf<Name>;
    /** The times among its fields that a person picked. The rest came from the phone's clock. */
    picked?: string[];
  };
}[EntityName];

export const isEntityName = (name: string): name is EntityName => Object.hasOwn(entities, name);

/** Stands for a kind from a later version, whose rows are kept as they come and never shown or written. */
const laterKind = defineEntity({
  name: "",
  noun: "record",
  writable: {},
  owned: {},
  defaults: {},
  writtenBy: "server",
});

export const kindOf = (entity: EntityName): Kind => entities[entity] ?? laterKind;
export const allKinds = Object.values(entities) as (Kind & { name: EntityName })[];
/** The kinds whose records belong to a job, and have a file each. */
export const jobFileKinds = allKinds.filter(({ file, parents }) => file && parents);

/** A stored row as code reads it, with the fields that were added since it was written. It no longer fits its seal. */
export function withDefaults<Row extends SyncedRecord>(row: Row): Row {
  const { defaults } = kindOf(row.entity);
  for (const name in defaults) if (!(name in row)) return { ...defaults, ...row };
  return row;
}

/** The job that a record is, or belongs to. */
export function jobIdOf(record: SyncedRecord) {
  if (record.entity === "job") return record.id;
  return "jobId" in record ? record.jobId : null;
}

// Every synced entity, and what belongs to what.
import type { z } from "zod";
import { activityEntity } from "./activity";
import { airReadingEntity } from "./airReading";
import { chamberEntity } from "./chamber";
import { companyEntity } from "./company";
import { equipmentEntity } from "./equipment";
import { jobEntity } from "./job";
import { memberEntity } from "./member";
import { photoEntity } from "./photo";
import { readingEntity } from "./reading";
import { readingPointEntity } from "./readingPoint";
import { reportEntity } from "./report";

export const entities = {
  company: companyEntity,
  member: memberEntity,
  job: jobEntity,
  photo: photoEntity,
  chamber: chamberEntity,
  equipment: equipmentEntity,
  readingPoint: readingPointEntity,
  reading: readingEntity,
  airReading: airReadingEntity,
  activity: activityEntity,
  report: reportEntity,
};

export type EntityName = keyof typeof entities;
export type RecordOf<Name extends EntityName> = z.infer<(typeof entities)[Name]["record"]>;
export type SyncedRecord = RecordOf<EntityName>;
export type FieldsOf<Name extends EntityName> = z.infer<(typeof entities)[Name]["edit"]>;

/** The edited fields of one record. The first edit to an id creates it; setting `deletedAt` deletes it. */
export type Edit = { [Name in EntityName]: { entity: Name; id: string; fields: FieldsOf<Name> } }[EntityName];

export const isEntityName = (name: string): name is EntityName => Object.hasOwn(entities, name);

const ofJob = { entity: "job", field: "jobId" } as const;
const ofChamber = { entity: "chamber", field: "chamberId" } as const;

/** The record whose deletion hides this one. */
export const parents: Partial<Record<EntityName, { entity: EntityName; field: "jobId" | "chamberId" | "pointId" }>> = {
  photo: ofJob,
  chamber: ofJob,
  airReading: ofJob,
  activity: ofJob,
  report: ofJob,
  equipment: ofChamber,
  readingPoint: ofChamber,
  reading: { entity: "readingPoint", field: "pointId" },
};

/** The job that a record is, or belongs to. */
export function jobIdOf(record: SyncedRecord) {
  if (record.entity === "job") return record.id;
  return "jobId" in record ? record.jobId : null;
}

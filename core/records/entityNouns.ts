// What a user calls each kind of record.
import type { EntityName } from "./entities";

export const entityNouns: Record<EntityName, string> = {
  company: "company",
  member: "member",
  job: "job",
  photo: "photo",
  chamber: "chamber",
  equipment: "equipment",
  readingPoint: "reading point",
  reading: "reading",
  airReading: "air reading",
  activity: "activity entry",
  report: "report",
};

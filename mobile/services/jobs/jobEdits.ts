// Everything that a person does to a job itself.
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit, FieldsOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { jobEntity, type JobStatus } from "@restoration/core/records/job";
import type { z } from "zod";
import { activityEntry, eventEntry, type CompanyEditContext, type EditContext } from "../editContext";

export const jobDetails = jobEntity.fields.omit({ equipmentDayRule: true, timeZone: true });
export type JobDetails = z.infer<typeof jobDetails>;

const editOf = ({ log }: EditContext, fields: FieldsOf<"job">): Edit => ({ entity: "job", id: log.job.id, fields });

export const addJob = (
  context: CompanyEditContext,
  fields: JobDetails & { timeZone: string },
  id = context.newId(),
): Edit[] => [
  { entity: "job", id, fields },
  activityEntry(context, { jobId: id, topic: "created", text: "Job created" }),
];

export function changeJob(context: EditContext, details: JobDetails, startedFrom: Partial<JobDetails>): Edit[] {
  const { job } = context.log;
  const fields = changedFields(job, details);
  if (isEmpty(fields)) return [];
  // Half a position would be nowhere.
  const position = ("lat" in fields || "lng" in fields) && { lat: details.lat, lng: details.lng };
  return [{ entity: "job", id: job.id, fields: { ...fields, ...position }, startedFrom }];
}

export const setJobStatus = (context: EditContext, status: JobStatus) => [editOf(context, { status })];

export const deleteJob = (context: EditContext) => [editOf(context, { deletedAt: toInstant(context.now) })];

export const addNote = (context: EditContext, text: string) => [eventEntry(context, "note", text)];

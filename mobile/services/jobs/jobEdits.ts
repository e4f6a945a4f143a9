// Everything that a person does to a job itself.
import { zoneName } from "@restoration/core/drying/calendar";
import type { EntryTopic } from "@restoration/core/records/activity";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import { claimFields } from "@restoration/core/records/claimChanges";
import type { Edit, FieldsOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { jobEntity, type JobStatus } from "@restoration/core/records/job";
import type { z } from "zod";
import { activityEntry, differences, type CompanyEditContext, type EditContext } from "../editContext";

export const jobDetails = jobEntity.fields.omit({ equipmentDayRule: true });
export type JobDetails = z.infer<typeof jobDetails>;

const editOf = ({ log }: EditContext, fields: FieldsOf<"job">): Edit => ({ entity: "job", id: log.job.id, fields });

/** `isZoneChosen` when the zone is not just the phone's own. No phone then offers another. */
export function addJob(
  context: CompanyEditContext,
  fields: JobDetails,
  id = context.newId(),
  isZoneChosen = false,
): Edit[] {
  const entry = (topic: EntryTopic, text: string) => activityEntry(context, { jobId: id, topic, text });
  return [
    { entity: "job", id, fields },
    entry("created", "Job created"),
    ...(isZoneChosen ? [entry("zone", `Time zone set to ${zoneName(fields.timeZone)}`)] : []),
  ];
}

/** Each is an edit of its own, so that its entry stands or falls with it alone when a colleague changes another. */
function changeTrailed(context: EditContext, wanted: FieldsOf<"job">): Edit[] {
  const { job } = context.log;
  return Object.entries(changedFields(job, wanted)).flatMap(([name, value]) => {
    const fields = { [name]: value };
    const text = `Changed ${differences(context, job, fields)}`;
    const about =
      name === "status"
        ? { topic: "status" as const }
        : ({ topic: name === "timeZone" ? "zone" : "job", mark: "claimChange" } as const);
    return [editOf(context, fields), activityEntry(context, { jobId: job.id, text, ...about })];
  });
}

const trailedFields: readonly string[] = ["status", ...claimFields];

export function changeJob(context: EditContext, details: JobDetails, startedFrom: Partial<JobDetails>): Edit[] {
  const { job } = context.log;
  const changed = Object.entries(changedFields(job, details));
  const trailed = Object.fromEntries(changed.filter(([name]) => trailedFields.includes(name)));
  const fields = Object.fromEntries(changed.filter(([name]) => !(name in trailed)));
  // Half a position would be nowhere.
  const position = ("lat" in fields || "lng" in fields) && { lat: details.lat, lng: details.lng };
  const rest: Edit = { entity: "job", id: job.id, fields: { ...fields, ...position }, startedFrom };
  // Last, because an entry describes every edit since the entry before it.
  return [...changeTrailed(context, trailed), ...(isEmpty(fields) ? [] : [rest])];
}

export const setJobStatus = (context: EditContext, status: JobStatus) => changeTrailed(context, { status });

export const setJobZone = (context: EditContext, timeZone: string) => changeTrailed(context, { timeZone });

export const deleteJob = (context: EditContext) => [editOf(context, { deletedAt: toInstant(context.now) })];

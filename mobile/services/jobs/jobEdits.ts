// Everything that a person does to a job itself.
import type { Activity } from "@restoration/core/records/activity";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { jobEntity, type Job, type JobStatus } from "@restoration/core/records/job";
import type { z } from "zod";
import type { ServiceBase } from "../ports";
import type { RecordStore } from "../records/RecordStore";

export const jobDetails = jobEntity.fields.omit({ timeZone: true });
export type JobDetails = z.infer<typeof jobDetails>;

type Dependencies = Pick<ServiceBase, "clock" | "newId"> & { records: Pick<RecordStore, "save"> };

/** Only these are sent, so that a colleague's changes to other fields stand. Half a position would be nowhere. */
function editedFields(job: Job, details: JobDetails): Partial<JobDetails> {
  const edited = Object.entries(details).filter(([name, value]) => value !== job[name as keyof JobDetails]);
  const moved = details.lat !== job.lat || details.lng !== job.lng;
  return { ...Object.fromEntries(edited), ...(moved && { lat: details.lat, lng: details.lng }) };
}

export function createJobEdits({ records, clock, newId }: Dependencies) {
  const activity = (jobId: string, entry: Pick<Activity, "kind" | "text"> & Partial<Pick<Activity, "mark">>): Edit => ({
    entity: "activity",
    id: newId(),
    fields: { jobId, at: toInstant(clock.now()), ...entry },
  });

  return {
    async create(details: JobDetails, timeZone: string) {
      const id = newId();
      await records.save([
        { entity: "job", id, fields: { ...details, timeZone } },
        activity(id, { kind: "created", text: "Job created" }),
      ]);
      return id;
    },

    /** `notesSeen` is what the typed notes started from. Notes that arrived since are kept in Activity. */
    async update(job: Job, details: JobDetails, notesSeen: string) {
      const fields = editedFields(job, details);
      if (Object.keys(fields).length === 0) return;
      const replacesUnseen = fields.notes !== undefined && job.notes !== notesSeen && job.notes !== "";
      await records.save([
        { entity: "job", id: job.id, fields },
        ...(replacesUnseen ? [activity(job.id, { kind: "note", mark: "replacedNotes", text: job.notes })] : []),
      ]);
    },

    setStatus: (id: string, status: JobStatus) => records.save([{ entity: "job", id, fields: { status } }]),

    remove: (id: string) => records.save([{ entity: "job", id, fields: { deletedAt: toInstant(clock.now()) } }]),

    addNote: (jobId: string, text: string) => records.save([activity(jobId, { kind: "note", text })]),
  };
}

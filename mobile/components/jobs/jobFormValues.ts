import { phoneTimeZone } from "@restoration/core/drying/calendar";
import { jobEntity, type Job } from "@restoration/core/records/job";
import { format } from "date-fns/format";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { jobDetails, type JobDetails } from "@/services/jobs/jobEdits";

export type JobFormState = UseFormReturn<JobDetails, unknown, JobDetails>;

/** A loss date already saved is left alone: where it was entered, it may have been today. */
export const jobFormSchema = (job: Job | undefined, now: () => number) =>
  jobDetails
    .extend({
      // An older phone may not know the name of the zone that the job already has.
      timeZone: jobDetails.shape.timeZone.or(z.literal(job?.timeZone ?? "UTC")),
      lossDate: jobDetails.shape.lossDate
        .refine(
          (day) => day === null || day === job?.lossDate || day <= format(now(), "yyyy-MM-dd"),
          "The loss date cannot be in the future",
        )
        .refine((day) => day === null || day >= "1970", "Enter the year in full"),
    })
    .superRefine((details, context) => {
      const refuse = (name: keyof JobDetails, message: string) =>
        context.addIssue({ code: "custom", path: [name], message });
      for (const name of ["firstContactAt", "arrivedAt"] as const) {
        const time = details[name];
        if (time && time !== job?.[name] && Date.parse(time) > now()) refuse(name, "That time has not come yet");
      }
      const { firstContactAt, arrivedAt } = details;
      if (firstContactAt && arrivedAt && arrivedAt < firstContactAt)
        refuse("arrivedAt", "Arrival cannot be before first contact");
    });

const blankJob = { ...jobEntity.defaults, clientName: "", address: "" };

export function jobFormValues(job: Job | undefined) {
  const source: Partial<JobDetails> = job ?? { ...blankJob, timeZone: phoneTimeZone() };
  return Object.fromEntries(jobDetails.keyof().options.map((name) => [name, source[name]])) as JobDetails;
}

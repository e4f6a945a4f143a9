import { toInstant } from "@restoration/core/records/fields";
import type { Job } from "@restoration/core/records/job";
import { useWatch } from "react-hook-form";
import { TextField } from "@/components/shared/TextField";
import { TimeField } from "@/components/shared/TimeField";
import { useNow } from "@/hooks/useNow";
import type { JobFormState } from "./jobFormValues";

/** The company's own number for the job, and how soon it responded. */
export function ResponseFields({ form: { control }, job }: { form: JobFormState; job?: Job }) {
  const now = useNow();
  const [lossDate, timeZone] = useWatch({ control, name: ["lossDate", "timeZone"] });
  const time = { control, optional: true, job: { lossDate, timeZone, createdAt: job?.createdAt ?? toInstant(now) } };
  return (
    <>
      <TextField
        control={control}
        name="jobNumber"
        label="Job number"
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TimeField {...time} name="firstContactAt" label="First contact" />
      <TimeField {...time} name="arrivedAt" label="Arrival" />
    </>
  );
}

import { dayOf, formatDay, isFarFromJob, offsetMs, phoneTimeZone, zoneName } from "@restoration/core/drying/calendar";
import type { Job } from "@restoration/core/records/job";
import { useController, type FieldValues } from "react-hook-form";
import { DateField } from "./DateField";
import type { BoundFieldProps } from "./FieldFrame";
import { useQuestionOnSave } from "./questionsOnSave";

interface Props<Typed extends FieldValues, Valid> extends BoundFieldProps<Typed, Valid> {
  job: Pick<Job, "timeZone" | "createdAt" | "lossDate">;
}

const farDateQuestion = (day: string) => ({
  title: `Is ${formatDay(day)} right?`,
  message: "It is far from this job's other dates. Check the month and the year.",
  confirmLabel: "Keep this date",
  cancelLabel: "Change it",
});

/** A time on the site's clock, wherever the phone is. Saving asks about one that was set far from the job. */
export function TimeField<Typed extends FieldValues, Valid>({ job, hint, ...field }: Props<Typed, Valid>) {
  const { control, name } = field;
  const { timeZone, createdAt } = job;
  const { field: held, fieldState } = useController({ control, name });
  const time: string | null = held.value;
  const pickedDay = time && fieldState.isDirty ? dayOf(time, timeZone) : null;
  useQuestionOnSave(control, name, pickedDay && isFarFromJob(pickedDay, job) ? farDateQuestion(pickedDay) : null);

  const isAway = offsetMs(time || createdAt, timeZone) !== offsetMs(time || createdAt, phoneTimeZone());
  return (
    <DateField
      mode="datetime"
      timeZone={timeZone}
      hint={isAway ? `Time at the site (${zoneName(timeZone)})` : hint}
      {...field}
    />
  );
}

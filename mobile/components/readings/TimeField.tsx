import { formatShortDateTime, offsetMs } from "@restoration/core/drying/calendar";
import { useWatch, type FieldValues } from "react-hook-form";
import { DateField } from "@/components/shared/DateField";
import type { BoundFieldProps } from "@/components/shared/FieldFrame";

interface Props<Typed extends FieldValues, Valid> extends BoundFieldProps<Typed, Valid> {
  timeZone: string;
}

/** Pickers work in the phone's time zone. Where the site's differs, its time is given too. */
export function TimeField<Typed extends FieldValues, Valid>({ timeZone, hint, ...field }: Props<Typed, Valid>) {
  const time: string | null = useWatch({ control: field.control, name: field.name });
  const differs = time && time >= "1970" && offsetMs(time, timeZone) !== -new Date(time).getTimezoneOffset() * 60_000;
  return (
    <DateField
      mode="datetime"
      hint={differs ? `${formatShortDateTime(time, timeZone)} at the site` : hint}
      {...field}
    />
  );
}

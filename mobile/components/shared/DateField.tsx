import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { useController, type FieldValues } from "react-hook-form";
import { X } from "@/constants/icons";
import { DateTimeInput, type DateTimeInputProps } from "@/platform/dateTime";
import { FieldFrame, type BoundFieldProps } from "./FieldFrame";
import { IconButton } from "./IconButton";

interface Props<Typed extends FieldValues, Valid> extends BoundFieldProps<Typed, Valid> {
  /** A date is held as "2026-03-14", a date and time as an ISO instant, and nothing as null. */
  mode?: DateTimeInputProps["mode"];
  timeZone?: string;
}

/** A half-typed date is held as "", which every schema refuses, so that it is never saved as no date. */
function heldForm(picked: Date, mode: DateTimeInputProps["mode"]) {
  if (!isValid(picked)) return "";
  return mode === "date" ? format(picked, "yyyy-MM-dd") : picked.toISOString();
}

export function DateField<Typed extends FieldValues, Valid>({
  control,
  name,
  mode = "date",
  timeZone,
  ...frame
}: Props<Typed, Valid>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const held: string | null = value;
  const hold = (picked: Date | null) => onChange(picked && heldForm(picked, mode));

  return (
    <FieldFrame {...frame} ref={ref} box="filled" error={fieldState.error?.message}>
      <DateTimeInput label={frame.label} {...{ mode, timeZone }} value={held ? parseISO(held) : null} onChange={hold} />
      {frame.optional && held ? (
        <IconButton icon={X} label={`Clear ${frame.label}`} onPress={() => hold(null)} />
      ) : null}
    </FieldFrame>
  );
}

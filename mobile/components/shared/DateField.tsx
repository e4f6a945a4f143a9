import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import X from "lucide-react-native/icons/x";
import { useController, type FieldValues } from "react-hook-form";
import { DateTimeInput } from "@/platform/dateTime";
import { FieldFrame, type BoundFieldProps } from "./FieldFrame";
import { IconButton } from "./IconButton";

interface Props<Typed extends FieldValues, Valid> extends BoundFieldProps<Typed, Valid> {
  /** A date is held as "2026-03-14", a date and time as an ISO instant, and nothing as null. */
  mode?: "date" | "datetime";
}

export function DateField<Typed extends FieldValues, Valid>({
  control,
  name,
  mode = "date",
  ...frame
}: Props<Typed, Valid>) {
  const { field, fieldState } = useController({ control, name });
  const held: string | null = field.value;
  const hold = (picked: Date | null) =>
    field.onChange(picked && (mode === "date" ? format(picked, "yyyy-MM-dd") : picked.toISOString()));

  return (
    <FieldFrame {...frame} box="filled" error={fieldState.error?.message}>
      <DateTimeInput label={frame.label} mode={mode} value={held ? parseISO(held) : null} onChange={hold} />
      {frame.optional && held ? (
        <IconButton icon={X} label={`Clear ${frame.label}`} onPress={() => hold(null)} />
      ) : null}
    </FieldFrame>
  );
}

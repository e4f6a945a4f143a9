import type { FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "@/components/shared/TextField";

export function CodeField<Typed extends FieldValues, Valid>(props: TextFieldProps<Typed, Valid>) {
  return <TextField inputMode="numeric" autoComplete="one-time-code" {...props} />;
}

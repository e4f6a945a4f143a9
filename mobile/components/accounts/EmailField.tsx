import type { FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "@/components/shared/TextField";

export function EmailField<Typed extends FieldValues, Valid>(props: TextFieldProps<Typed, Valid>) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} autoComplete="email" {...props} />;
}

import { shortestPassword } from "@restoration/core/protocol/accounts";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { IconButton } from "@/components/shared/IconButton";
import { TextField, type TextFieldProps } from "@/components/shared/TextField";
import { Eye, EyeOff } from "@/constants/icons";

export const firstPasswordHint = "Choose one now, or sign in by magic link each time.";

export function PasswordField<Typed extends FieldValues, Valid>({
  isNew,
  ...props
}: TextFieldProps<Typed, Valid> & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew ? `At least ${shortestPassword} characters` : undefined}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? "Hide password" : "Show password"}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

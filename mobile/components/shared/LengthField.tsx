import { formatLength } from "@restoration/core/drying/units";
import { lengthQuantity, readTypedLength } from "@restoration/core/input/typedLength";
import { useWatch, type FieldValues } from "react-hook-form";
import { Platform } from "react-native";
import { useCompany } from "@/hooks/useCompany";
import { NumberField } from "./NumberField";
import type { TextFieldProps } from "./TextField";

// A decimal pad has no ' or ". Android's password keyboard is its only one with both and a row of digits.
const feetKeypad = Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" } as const);

/** Holds the text as typed, for `optionalTypedLength`, and says how it reads anything but a whole number. */
export function LengthField<Typed extends FieldValues, Valid>(field: TextFieldProps<Typed, Valid>) {
  const { lengthUnit } = useCompany();
  const typed: string = useWatch({ control: field.control, name: field.name });
  const { value } = readTypedLength(typed, lengthUnit);
  return (
    <NumberField
      {...field}
      {...(lengthUnit === "ft" && { keyboardType: feetKeypad, autoCapitalize: "none" })}
      quantity={lengthQuantity(lengthUnit)}
      hint={value && /\D/.test(typed) ? formatLength(value, lengthUnit) : field.hint}
    />
  );
}

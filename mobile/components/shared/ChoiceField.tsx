import { useController, type FieldValues } from "react-hook-form";
import { Choice, type ChoiceProps } from "./Choice";
import { FieldFrame, type BoundFieldProps } from "./FieldFrame";

interface Props<Typed extends FieldValues, Valid, Value>
  extends BoundFieldProps<Typed, Valid>, Pick<ChoiceProps<Value>, "options" | "variant" | "disabled"> {
  /** Called after the form has the new value. */
  onChosen?: (value: Value) => void;
}

export function ChoiceField<Typed extends FieldValues, Valid, Value>(props: Props<Typed, Valid, Value>) {
  const { control, name, options, variant, disabled, onChosen, ...frame } = props;
  const {
    field: { ref, value: chosen, onChange },
    fieldState,
  } = useController({ control, name });
  const choose = (value: Value) => {
    // Tapping an optional choice again takes it back.
    onChange(frame.optional && value === chosen ? null : value);
    onChosen?.(value);
  };
  return (
    <FieldFrame {...frame} ref={ref} error={fieldState.error?.message}>
      <Choice<Value> {...{ options, variant, disabled }} label={frame.label} value={chosen} onChange={choose} />
    </FieldFrame>
  );
}

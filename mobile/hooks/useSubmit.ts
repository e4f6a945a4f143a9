import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useAction } from "./useAction";

/** `useAction` for a form: it validates first, and an invalid form counts as called off. */
export function useSubmit<Typed extends FieldValues, Valid>(
  form: UseFormReturn<Typed, unknown, Valid>,
  onValid: (values: Valid) => Promise<unknown>,
) {
  return useAction(async () => {
    let outcome: unknown = false;
    await form.handleSubmit(async (values) => {
      outcome = await onValid(values);
    })();
    return outcome;
  });
}

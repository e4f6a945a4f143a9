import { zodResolver } from "@hookform/resolvers/zod";
import { touchedValues } from "@restoration/core/drying/forms";
import { changedFields } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { withPicked } from "@/services/editContext";
import { useWorkspace } from "./useWorkspace";

/** A form whose rules depend on the time and on what is chosen in it, such as a unit or a scale. */
export function useTypedForm<Typed extends FieldValues, Valid extends object>(
  schemaFor: (typed: Typed, now: number) => z.ZodType<Valid, Typed>,
  shown: DefaultValues<Typed>,
) {
  const { clock } = useWorkspace();
  const form = useForm<Typed, unknown, Valid>({
    defaultValues: shown,
    resolver: (typed, context, options) => zodResolver(schemaFor(typed, clock.now()))(typed, context, options),
  });
  const touched = (valid: Valid) => touchedValues(valid, form.formState.defaultValues, form.getValues());
  /** Says in the edits which times were set by hand in this form, or chosen on the way to it. */
  const markPicked = (edits: Edit[], ...chosen: unknown[]) =>
    withPicked(edits, [
      ...chosen,
      ...Object.values(changedFields<Record<string, unknown>>(form.formState.defaultValues ?? {}, form.getValues())),
    ]);
  return { form, touched, markPicked };
}

import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useDeletionNotice } from "@/hooks/useJobDeletion";
import { useSubmit } from "@/hooks/useSubmit";
import { Button } from "./Button";
import { useConfirm } from "./ConfirmDialog";
import { Notice } from "./Notice";
import { questionsOnSave } from "./questionsOnSave";

export interface FormProps<Typed extends FieldValues, Valid> {
  form: UseFormReturn<Typed, unknown, Valid>;
  /** Gets the valid values, and leaves or resets the form when it is done. What it throws is shown. */
  onSubmit: (values: Valid) => Promise<unknown>;
  submitLabel?: string;
  /** Disables the button and says why. */
  blockedReason?: string | null;
  danger?: boolean;
  /** For a small form on the page of another. */
  secondary?: boolean;
}

/** What a form's page and a form's sheet share: saving, the footer, and the question before typing is lost. */
export function useFormFooter<Typed extends FieldValues, Valid>(props: FormProps<Typed, Valid>) {
  const { form, onSubmit, submitLabel = "Save", danger, secondary } = props;
  const { isDirty, errors } = useFormState({ control: form.control });
  const blockedReason = useDeletionNotice(isDirty) ?? props.blockedReason;
  const confirm = useConfirm();
  const save = useSubmit(form, async (values) => {
    for (const question of questionsOnSave(form.control)) if (!(await confirm(question))) return false;
    return onSubmit(values);
  });
  const invalid = Object.keys(errors).length > 0 ? "Check the marked fields." : null;

  return {
    unsaved: isDirty && !save.busy,
    confirmDiscard: () =>
      confirm({
        title: "Discard your changes?",
        message: "What you entered here has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        danger: true,
      }),
    footer: (
      <>
        <Notice tone={blockedReason ? "neutral" : "attention"} message={blockedReason || (save.error ?? invalid)} />
        <Button
          label={submitLabel}
          variant={danger ? "danger" : secondary ? "secondary" : "primary"}
          busy={save.busy}
          disabled={Boolean(blockedReason)}
          onPress={save.run}
        />
      </>
    ),
  };
}

// A run of points, added one after another from one form.
import { newRecord, type pointForm } from "@restoration/core/drying/forms";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useState } from "react";
import { useFormState, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { questionsOnSave } from "@/components/shared/questionsOnSave";
import type { ScreenProps } from "@/navigation/routes";
import { usePointSaves } from "./usePointSaves";

type Schema = ReturnType<typeof pointForm>;
type Valid = z.output<Schema>;
type Tapped = Pick<ScreenProps<"PointForm">["route"]["params"], "roomId" | "pin">;

export function useAddedPoints(log: JobLog, form: UseFormReturn<z.input<Schema>, unknown, Valid>, tapped: Tapped) {
  const { control } = form;
  const saves = usePointSaves(log);
  const confirm = useConfirm();
  /** The point before this one, in a run of them. */
  const [previous, setPrevious] = useState<Valid>();
  // Not state: the next Return can come before the next render.
  const [agreedChambers] = useState(() => new Set<string>());
  const { isDirty } = useFormState({ control });
  const isRunOver = previous !== undefined && !isDirty;

  /** The spot that was tapped is for one point, in that room. */
  const pinned = (valid: Valid) => ({
    ...valid,
    pin: (!previous && valid.roomId === tapped.roomId && tapped.pin) || null,
  });

  // The next point is usually the same material in the same room, so only its name is cleared.
  async function addAnother(valid: Valid) {
    // The chamber that the point before is making is no second one.
    if (valid.chamberId === newRecord && !agreedChambers.has(valid.chamberName)) {
      for (const question of questionsOnSave(control)) if (!(await confirm(question))) return;
      agreedChambers.add(valid.chamberName);
    }
    if (valid.name) form.setFocus("name");
    // After a named point, one with nothing typed is a second tap.
    if (!valid.name && previous?.name && isRunOver) return;
    setPrevious(valid);
    form.reset({ ...form.getValues(), name: "" }, { keepFieldsRef: true });
    const chamberId = await saves.addAnother(pinned(valid));
    const typed = form.getValues();
    if (!chamberId && !typed.name) {
      form.setValue("name", valid.name, { shouldDirty: true });
      setPrevious(previous);
    }
    if (chamberId && typed.chamberId === newRecord && typed.chamberName.trim() === valid.chamberName) {
      // The next name is being typed, and writing it back could drop a key.
      const defaults = { ...form.formState.defaultValues, chamberId, chamberName: "" };
      form.reset(defaults, { keepValues: true, keepDirty: true });
      form.setValue("chamberId", chamberId);
      form.setValue("chamberName", "");
    }
  }

  return {
    lastSaved: saves.lastSaved,
    problem: saves.problem,
    isInRun: previous !== undefined,
    isRunOver,
    addAnother: () => void form.handleSubmit(addAnother)(),
    /** Saves what is typed, if it is a point. False if one before it, still being saved, then fails. */
    async finish(valid: Valid) {
      if (!valid.name && isRunOver) return saves.settled();
      await saves.addLast(pinned(valid));
      return true;
    },
  };
}

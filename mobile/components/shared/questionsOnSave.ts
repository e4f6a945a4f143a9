// What a form's fields want confirmed before it saves. Asking sooner would interrupt a value that is half typed.
import { useEffect } from "react";
import type { Question } from "./ConfirmDialog";

const byForm = new WeakMap<object, Map<string, Question>>();

export const questionsOnSave = (control: object) => [...(byForm.get(control)?.values() ?? [])];

export function useQuestionOnSave(control: object, name: string, question: Question | null) {
  useEffect(() => {
    if (!question) return undefined;
    const questions = byForm.get(control) ?? new Map<string, Question>();
    byForm.set(control, questions.set(name, question));
    return () => void questions.delete(name);
  }, [control, name, question]);
}

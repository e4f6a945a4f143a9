// A deleted job closes, but not from under a form that holds typing: that stays, says why, and is left by the user.
import { useEffect } from "react";
import { useStore } from "zustand";
import { openForms } from "@/stores/openForms";

const countTyping = (change: number) => openForms.setState(({ withTyping }) => ({ withTyping: withTyping + change }));

/** For a form. Gives the reason that it cannot be saved, once its job is gone. */
export function useDeletionNotice(hasTyping: boolean) {
  useEffect(() => {
    if (!hasTyping) return;
    countTyping(1);
    return () => countTyping(-1);
  }, [hasTyping]);
  const deleted = useStore(openForms, ({ jobDeleted }) => jobDeleted && hasTyping);
  return deleted ? "A colleague has deleted this job, so this cannot be saved. Copy what you need, then leave." : null;
}

/** For the open job. True once it is gone and no typing would go with it. */
export function useMustClose(gone: boolean) {
  useEffect(() => {
    if (!gone) return;
    openForms.setState({ jobDeleted: true });
    return () => openForms.setState({ jobDeleted: false });
  }, [gone]);
  return useStore(openForms, ({ withTyping }) => gone && withTyping === 0);
}

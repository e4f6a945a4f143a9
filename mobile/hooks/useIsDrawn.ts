import { startTransition, useEffect, useState } from "react";

/** False until the component's first frame is on the screen, and for `waitMs` more: for work that the frame need not wait for. */
export function useIsDrawn(waitMs = 0) {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // An animation frame's callback runs just before the drawing, and a timer set in it just after.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setDrawn(true)), waitMs);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [waitMs]);
  return isDrawn;
}

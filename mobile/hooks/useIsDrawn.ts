import { useEffect, useState } from "react";

/** Runs `task` once the next frame is on the screen, and `waitMs` more have passed. Gives the way to call it off. */
export function afterDrawing(task: () => void, waitMs = 0) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // An animation frame's callback runs just before the drawing, and a timer set in it just after.
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(task, waitMs);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** False until the component's first frame is on the screen: for work that the frame need not wait for. */
export function useIsDrawn() {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => afterDrawing(() => setDrawn(true)), []);
  return isDrawn;
}

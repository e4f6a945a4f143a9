import type { ReactNode } from "react";

/** A phone keeps a covered screen's layout, and shows the screen as the one above slides, so its list is left alone. */
export function CoveredList({ children }: { children: ReactNode }) {
  return children;
}

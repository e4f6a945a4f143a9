import type { ReactNode } from "react";
import { useIsDrawn } from "@/hooks/useIsDrawn";

/** The end of a long page, drawn just after its top is on the screen. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useIsDrawn() ? children : null;
}

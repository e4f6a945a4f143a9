import { Children, type ReactNode } from "react";
import { useIsDrawn } from "@/hooks/useIsDrawn";

/** The end of a long page, drawn just after its top is on the screen. The children before `from` are part of the top. */
export function BelowTheFold({ from = 0, children }: { from?: number; children: ReactNode }) {
  return Children.toArray(children).slice(0, useIsDrawn() ? undefined : from);
}

import { createContext, use } from "react";

/** Renewed whenever another tab is chosen, so that work which depends on it waits for that tab's first frame. */
export type Preloading = { onFilled: () => void };

export const PreloadingContext = createContext<Preloading | null>(null);

/** Set in a job's tab that is drawn ahead of need, until the user first sees it. */
export const usePreloading = () => use(PreloadingContext);

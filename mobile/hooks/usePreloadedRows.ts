import { createContext, use } from "react";

export const PreloadedRowsContext = createContext<number | null>(null);

/** How many rows to draw in a job's tab that is drawn ahead of need. Null once the user has seen it. */
export const usePreloadedRows = () => use(PreloadedRowsContext);

import type * as phone from "./systemSettings";

/** A page cannot open the browser's site settings. */
export const openSystemSettings: typeof phone.openSystemSettings = () => Promise.resolve(false);

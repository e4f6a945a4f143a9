import type { defineBackgroundSync as onPhone } from "./backgroundSync";

/** A closed tab runs nothing. */
export const defineBackgroundSync: typeof onPhone = () => undefined;

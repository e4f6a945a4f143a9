import type * as phone from "./announce";

/** A browser's screen reader hears the text's own `aria-live`. */
export const announce: typeof phone.announce = () => undefined;

/** Calls `onKey` with a DOM key name until the returned function is called. `onKey` says whether it used the key. */
export type ListenToKeys = (onKey: (key: string) => boolean) => (() => void) | undefined;

/** React Native reports keys only inside a text input, so a phone is driven by the keypad on screen. */
export const listenToKeys: ListenToKeys = () => undefined;

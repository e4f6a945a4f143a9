/** Set at build time. The default reaches a trial server from a simulator, or from Android after `adb reverse`. */
export const apiAddress: string = (process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000").replace(/\/+$/, "");

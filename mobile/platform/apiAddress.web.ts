/** The server that serves the browser app is also its API, unless the build names another. */
export const apiAddress: string = (process.env.EXPO_PUBLIC_API_URL ?? window.location.origin).replace(/\/+$/, "");

/** Makes sure that the app can start with no connection. An installed app already can. */
export const prepareOfflineStart = () => Promise.resolve();

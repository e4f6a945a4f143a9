import type * as phone from "./offlineStart";

export const prepareOfflineStart: typeof phone.prepareOfflineStart = async () => {
  // Only an exported build has its list of files, and only a secure page may keep them.
  if (__DEV__ || !isSecureContext) return;
  // Without `persist`, a browser short of space may drop the app's storage, unsent work included.
  await Promise.all([navigator.serviceWorker.register("/service-worker.js"), navigator.storage.persist()]);
};

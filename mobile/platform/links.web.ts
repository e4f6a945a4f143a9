import type * as phone from "./links";

export const watchLinks: typeof phone.watchLinks = (listener) => {
  const hear = () => {
    const { href, hash, pathname } = window.location;
    if (!hash) return;
    // The token must not stay in the address bar, to be bookmarked or passed on.
    window.history.replaceState(window.history.state, "", pathname);
    listener(href);
  };
  hear();
  window.addEventListener("hashchange", hear);
  return () => window.removeEventListener("hashchange", hear);
};

/** By its finger, because an iPad's browser calls itself a desktop's. */
const isHandheld = window.matchMedia("(pointer: coarse)").matches;

/** Mail programs often make only the browser link tappable, so on a phone its page leads on to the app. */
export const openInApp: typeof phone.openInApp = isHandheld ? (address) => window.location.assign(address) : null;

/** Each screen is an entry in the history, for Back. All have one address, so a reload starts at Jobs, as a phone does. */
export const screenHistory: typeof phone.screenHistory = {
  prefixes: [],
  getPathFromState: () => "/",
  getStateFromPath: () => ({ routes: [{ name: "Jobs" }] }),
};

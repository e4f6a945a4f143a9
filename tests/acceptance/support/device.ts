// What a person does to the browser that stands in for their phone.

const isApiCall = (request) =>
  ["fetch", "xhr"].includes(request.resourceType()) && !/\/(_expo|assets)\//.test(request.url());

export async function signIn(page, { email, password }) {
  await page.goto("/");
  await page.getByLabel(/^e-?mail/i).fill(email);
  await page.getByLabel(/^password/i).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("heading", { name: "Jobs", exact: true }).waitFor();
}

/** Chromium lets calls that are already under way finish, and the app always has one open, waiting for changes. */
export const letCallsBeCut = (context) =>
  context.addInitScript(() => {
    const { fetch } = window;
    window.fetch = (url, init) => {
      if (init?.method !== "POST") return fetch(url, init);
      const cut = new AbortController();
      addEventListener("network cut", () => cut.abort(new TypeError("Failed to fetch")), { once: true });
      return fetch(url, { ...init, signal: AbortSignal.any([cut.signal, init.signal].filter(Boolean)) });
    };
  });

const cutOpenCalls = (page) => page.evaluate(() => dispatchEvent(new Event("network cut")));

/** Airplane mode. */
export async function goOffline(page) {
  await page.context().setOffline(true);
  await cutOpenCalls(page);
}
export const goOnline = (page) => page.context().setOffline(false);

/** The API is unreachable while the app itself still loads, as an installed app does. */
export async function cutApi(page) {
  await page.context().route("**/*", (route) => (isApiCall(route.request()) ? route.abort() : route.fallback()));
  await cutOpenCalls(page);
}
export const restoreApi = (page) => page.context().unroute("**/*");

/** Closes the app and opens it again, with whatever it stored. */
export async function restartApp(page) {
  await page.goto("about:blank");
  await page.goto("/");
}

export async function openJob(page, clientName, tab) {
  await page.getByRole("button", { name: clientName }).first().click();
  if (tab) await page.getByRole("tab", { name: tab }).click();
}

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

/** Airplane mode. */
export const goOffline = (page) => page.context().setOffline(true);
export const goOnline = (page) => page.context().setOffline(false);

/** The API is unreachable while the app itself still loads, as an installed app does. */
export const cutApi = (page) =>
  page.context().route("**/*", (route) => (isApiCall(route.request()) ? route.abort() : route.fallback()));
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

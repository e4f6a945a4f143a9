// Steps that the tests of signing in and of members share.
import { expect } from "@playwright/test";
import { lastMailTo } from "@restoration/server/testing/accounts";

export const tap = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" }).click();
export const field = (page, name) => page.getByRole("textbox", { name, exact: true });
export const expectScreen = (page, name) => expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
export const answer = (page, name) =>
  page.getByRole("dialog").last().getByRole("button", { name, exact: true }).click();

export const browserLinkIn = ({ text }) => /http\S+/.exec(text)[0];

/** The mail that `ask` makes the server print, with its browser link. */
export async function mailAfter(server, email, ask) {
  const earlier = server.printed.length;
  await ask();
  const newest = () => lastMailTo({ printed: server.printed.slice(earlier) }, email);
  await expect(async () => newest()).toPass();
  const mail = newest();
  return { ...mail, link: browserLinkIn(mail) };
}

export async function signUp(page, email, password) {
  await page.goto("/");
  await tap(page, "Sign up");
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await tap(page, "Create account");
}

export async function addJob(page, clientName, address = "1 Example Street") {
  await tap(page, "New job");
  await field(page, "Client name").fill(clientName);
  await field(page, "Site address").fill(address);
  await tap(page, "Save job");
  await expect(page.getByRole("tab", { name: "Overview" })).toBeVisible();
}

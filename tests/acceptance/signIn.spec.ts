import {
  addTechnician,
  lastMailTo,
  sampleEmail,
  samplePassword,
  signUpConfirmedOwner,
} from "@restoration/server/testing/accounts";
import { sampleJpeg, seedJob } from "../support/sampleJob";
import { callOrThrow, pullRecords } from "../support/seedRecords";
import { addJob, answer, browserLinkIn, expectScreen, field, mailAfter, signUp, tap } from "./support/accountSteps";
import { cutApi, restartApp, restoreApi, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

const emptyState = "No jobs yet – create your first job";

test("check 1: a new user signs up, sets up a company in °F and sees the empty jobs list", async ({ server, page }) => {
  const credentials = { email: sampleEmail(), password: samplePassword };
  await signUp(page, ` ${credentials.email.toUpperCase()} `, "short");
  await expect(page.getByText("Use at least 8 characters")).toBeVisible();
  await reviewScreen(page, "sign-up");
  await field(page, "Password").fill(samplePassword);
  await tap(page, "Create account");

  await expectScreen(page, "Company Setup");
  await reviewScreen(page, "company-setup");
  await field(page, "Company name").fill("Sample Drying");
  await field(page, "Phone").fill("555-0100");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Choose logo")]);
  await chooser.setFiles({ name: "logo.jpg", mimeType: "image/jpeg", buffer: await sampleJpeg(1) });
  await expect(page.getByRole("button", { name: "Change logo" })).toBeVisible();
  await page.getByRole("radio", { name: "°F" }).click();
  await reviewScreen(page, "company-setup-units");
  await tap(page, "Save and continue");

  await expect(page.getByText(emptyState)).toBeVisible();
  const account = await callOrThrow(server, "POST /auth/signin", { body: credentials });
  await expect
    .poll(async () => (await pullRecords(server, account)).find(({ entity }) => entity === "company"))
    .toMatchObject({ name: "Sample Drying", phone: "555-0100", tempUnit: "F", logoUrl: expect.any(String) });
});

test("a wrong password and an unreachable server each say so, and keep what was typed", async ({ owner, page }) => {
  await page.goto("/");
  await expectScreen(page, "Sign in");
  await reviewScreen(page, "sign-in");
  await field(page, "E-mail").fill(owner.email);
  await field(page, "Password").fill("not-the-password");
  await field(page, "Password").press("Enter");
  await expect(page.getByText("The e-mail or password is wrong")).toBeVisible();
  await cutApi(page);
  await tap(page, "Sign in");
  await expect(page.getByText("The server cannot be reached")).toBeVisible();
  await expect(field(page, "E-mail")).toHaveValue(owner.email);
});

test("a magic link signs in on a tap, once, and offers to set the password that it cancelled", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  await page.goto("/");
  await field(page, "E-mail").fill(owner.email);
  const { link } = await mailAfter(server, owner.email, () => tap(page, "Send me a magic link"));
  await expect(page.getByText(/was printed in its terminal/)).toBeVisible();

  const scanner = await openDevice();
  await scanner.goto(link);
  await expectScreen(scanner, "Finish signing in");
  await page.goto(link);
  await expectScreen(page, "Finish signing in");
  await reviewScreen(page, "mailed-link");
  expect(page.url()).toBe(`${server.url}/`);
  await tap(page, "Continue");
  await expect(page.getByText(/Your old password no longer works/)).toBeVisible();
  await reviewScreen(page, "password-offer");
  await field(page, "New password").fill(owner.password);
  await tap(page, "Set password");
  await expectScreen(page, "Jobs");
  await callOrThrow(server, "POST /auth/signin", { body: owner });

  await tap(scanner, "Continue");
  await expect(scanner.getByText("That link or code is wrong, used or expired")).toBeVisible();
});

test("a forgotten password is replaced by code, and the old phone's unsent job is sent after it signs in again", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  const oldPhone = await openDevice(owner);
  await expect(oldPhone.getByText(emptyState)).toBeVisible();
  await cutApi(oldPhone);
  await addJob(oldPhone, "Unsent Client");

  await page.goto("/");
  await field(page, "E-mail").fill(owner.email);
  const { code } = await mailAfter(server, owner.email, () => tap(page, "Forgot your password?"));
  await field(page, "Code").fill(code);
  await field(page, "New password").fill("a-new-password");
  await reviewScreen(page, "code");
  await tap(page, "Continue");
  await expectScreen(page, "Jobs");

  await oldPhone.goto("about:blank");
  await restoreApi(oldPhone);
  await oldPhone.goto("/");
  await expect(oldPhone.getByText(/You have been signed out/)).toBeVisible();
  await signIn(oldPhone, { ...owner, password: "a-new-password" });
  await expect(oldPhone.getByRole("button", { name: "Unsent Client" })).toBeVisible();
  const account = await callOrThrow(server, "POST /auth/signin", { body: { ...owner, password: "a-new-password" } });
  await expect.poll(async () => JSON.stringify(await pullRecords(server, account))).toContain("Unsent Client");
});

test("a reset's page leads on to the phone app without spending the link, or takes a new password", async ({
  server,
  owner,
  page,
}) => {
  await page.goto("/");
  await field(page, "E-mail").fill(owner.email);
  const { link, text } = await mailAfter(server, owner.email, () => tap(page, "Forgot your password?"));
  await page.goto(link);
  await expect(page.getByRole("button", { name: "Open the app" })).toBeVisible();
  await reviewScreen(page, "reset-link");
  // Headless Chromium has no app to hand the link to, so the page's attempt is heard and called off.
  const heard = await page.evaluateHandle(() => {
    const addresses = [];
    navigation.addEventListener(
      "navigate",
      (event) => addresses.push(event.destination.url) && event.preventDefault(),
      { once: true },
    );
    return addresses;
  });
  await tap(page, "Open the app");
  expect(await heard.jsonValue()).toEqual([/restorationjobs:\S+/.exec(text)[0]]);

  await tap(page, "Continue");
  await expect(page.getByText("Use at least 8 characters")).toBeVisible();
  await field(page, "New password").fill("a-new-password");
  await tap(page, "Continue");
  await expectScreen(page, "Jobs");
  await callOrThrow(server, "POST /auth/signin", { body: { ...owner, password: "a-new-password" } });
});

test("an invitation's code has a place, and one who has a company is asked before joining", async ({
  server,
  owner,
  page,
}) => {
  const inviter = await signUpConfirmedOwner(server, { name: "Other Drying" });
  const invite = () => callOrThrow(server, "POST /members", { as: inviter, body: { email: owner.email } });
  let member;
  const withdrawn = await mailAfter(server, owner.email, async () => ({ member } = await invite()));
  await callOrThrow(server, `DELETE /members/${member.id}`, { as: inviter });
  const { code } = await mailAfter(server, owner.email, invite);

  await page.goto("/");
  await field(page, "E-mail").fill(owner.email);
  await tap(page, "I have an invitation code");
  await field(page, "Code").fill(withdrawn.code);
  await tap(page, "Join");
  await expect(page.getByText(/That invitation has been withdrawn/)).toBeVisible();
  await reviewScreen(page, "invitation-code");
  await field(page, "Code").fill(code);
  await tap(page, "Join");
  await tap(page, "Not now");
  await expectScreen(page, "You are invited");
  await reviewScreen(page, "invited-with-company");
  await tap(page, "Join Other Drying");
  await answer(page, "Delete mine and join");
  await tap(page, "Settings");
  await expect(page.getByText("Only the owner can change these.")).toBeVisible();
});

test("the privacy policy opens from Sign up and from a technician's Settings", async ({ server, owner, page }) => {
  async function expectPolicy(screen) {
    await page.getByRole("button", { name: "Privacy policy" }).scrollIntoViewIfNeeded();
    await reviewScreen(page, screen);
    const [opened] = await Promise.all([page.context().waitForEvent("page"), tap(page, "Privacy policy")]);
    await expect(opened).toHaveURL(`${server.url}/health`);
    await opened.close();
  }
  await page
    .context()
    .route("**/policies", (route) =>
      route.fulfill({ json: { openSignUp: false, privacyUrl: `${server.url}/health` } }),
    );
  await page.goto("/");
  await tap(page, "Sign up");
  await expect(page.getByText(/by invitation only/)).toBeVisible();
  await expectPolicy("sign-up-closed");
  await signIn(page, await addTechnician(server, owner));
  await tap(page, "Settings");
  await expectPolicy("settings-privacy");
});

test("signing out warns of unsent work, which the next user never sees", async ({ server, owner, page }) => {
  await seedJob(server, owner);
  await signIn(page, owner);
  await expect(page.getByRole("button", { name: "Sample Client" })).toBeVisible();
  await cutApi(page);
  await addJob(page, "Unsent Client", "2 Example Street");
  await restartApp(page);
  await tap(page, "Settings");
  await tap(page, "Sign out");
  await expect(page.getByText("Sign out with 1 item not sent?")).toBeVisible();
  await answer(page, "Sign out anyway");
  await expectScreen(page, "Sign in");

  await restoreApi(page);
  await tap(page, "Sign up");
  await field(page, "E-mail").fill(sampleEmail());
  await field(page, "Password").fill(samplePassword);
  await tap(page, "Create account");
  await field(page, "Company name").fill("Another Company");
  await tap(page, "Save and continue");
  await expect(page.getByText(emptyState)).toBeVisible();
  await tap(page, "Settings");
  await tap(page, "Sign out");
  await answer(page, "Sign out");
  await expectScreen(page, "Sign in");
  expect(JSON.stringify(await pullRecords(server, owner))).not.toContain("Unsent Client");

  await signIn(page, owner);
  await expect.poll(async () => JSON.stringify(await pullRecords(server, owner))).toContain("Unsent Client");
});

test("a second tab says that the app is open elsewhere, and takes over when the first closes", async ({
  owner,
  page,
  context,
}) => {
  await signIn(page, owner);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await reviewScreen(second, "second-tab");
  await page.close();
  await tap(second, "Try again");
  await expect(second.getByText(emptyState)).toBeVisible();
});

test("confirming the address in a second tab keeps the first signed in, and the password", async ({
  server,
  owner,
  page,
  context,
}) => {
  await signIn(page, owner);
  const second = await context.newPage();
  await second.goto(browserLinkIn(lastMailTo(server, owner.email)));
  await tap(second, "Continue");
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await second.close();

  await addJob(page, "Later Client");
  await expect.poll(async () => JSON.stringify(await pullRecords(server, owner))).toContain("Later Client");
  await callOrThrow(server, "POST /auth/signin", { body: owner });
});

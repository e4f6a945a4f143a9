import { addTechnician, confirmAddress, sampleEmail, samplePassword } from "@restoration/server/testing/accounts";
import { seedJob } from "../support/sampleJob";
import { changeOf, pullRecords, seedChanges } from "../support/seedRecords";
import { addJob, answer, expectScreen, field, mailAfter, signUp, tap } from "./support/accountSteps";
import { cutApi, restartApp, restoreApi, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { reviewScreen } from "./support/screens";

async function openSettings(page, account) {
  await signIn(page, account);
  await tap(page, "Settings");
}

async function invite(page, email) {
  await tap(page, "Invite");
  await field(page, "Their e-mail").fill(email);
  await tap(page, "Send invitation");
}

test("Settings saves only what was edited, and leads back to Jobs", async ({ server, owner, page }) => {
  await openSettings(page, owner);
  await field(page, "Company name").fill("Renamed Restoration");
  await page.getByRole("radio", { name: "Feet" }).click();
  await seedChanges(server, owner, [changeOf("company", { phone: "555-0199" }, owner.companyId)]);
  await reviewScreen(page, "settings-units");
  await tap(page, "Save");
  await expectScreen(page, "Jobs");
  await expect
    .poll(async () => (await pullRecords(server, owner)).find(({ entity }) => entity === "company"))
    .toMatchObject({ name: "Renamed Restoration", lengthUnit: "ft", phone: "555-0199" });
});

test("a technician's name and certification take the place of their address", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  await openSettings(page, await addTechnician(server, owner));
  await tap(page, /^Your name and certification/);
  await field(page, "Full name").fill(" Sam Sample ");
  await field(page, "Certification").fill("Sample no. 1");
  await reviewScreen(page, "profile");
  await answer(page, "Save");
  await expect(page.getByText("Sam Sample · Sample no. 1")).toBeVisible();

  const office = await openDevice(owner);
  await tap(office, "Settings");
  await tap(office, /^Members/);
  await expect(office.getByText("Sam Sample", { exact: true })).toBeVisible();
  await reviewScreen(office, "members-named");
});

test("a password is changed from Settings without leaving it", async ({ server, owner, page }) => {
  await openSettings(page, owner);
  await reviewScreen(page, "settings");
  const { code } = await mailAfter(server, owner.email, () => tap(page, /^Change password/));
  await field(page, "Code").fill(code);
  await field(page, "New password").fill("a-new-password");
  await reviewScreen(page, "change-password");
  await tap(page, "Confirm");
  await expect(page.getByText("Your password is set.")).toBeVisible();
  const { status } = await server.call("POST /auth/signin", { body: { ...owner, password: "a-new-password" } });
  expect(status).toBe(200);
});

test("the owner confirms their address, invites, resends and withdraws, and a technician joins by link", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  const [joining, withdrawn] = [sampleEmail("technician"), sampleEmail("a-rather-long-address-for-a-small-phone")];
  await seedJob(server, owner);
  await openSettings(page, owner);
  await tap(page, /^Members/);
  await reviewScreen(page, "members-unconfirmed");
  const { code, text, reason } = await mailAfter(server, owner.email, () => tap(page, "Invite"));
  expect([text, reason]).toEqual([expect.stringContaining("Confirm your address"), "confirm"]);
  await field(page, "Code").fill(code);
  await tap(page, "Confirm");
  await expect(page.getByText(/Your address is confirmed/)).toBeVisible();
  const { link } = await mailAfter(server, joining, () => invite(page, joining));
  await expect(page.getByText("Technician · Invited")).toBeVisible();
  await invite(page, joining);
  await expect(page.getByText("That address is already a member or invited")).toBeVisible();
  await reviewScreen(page, "invite");
  await field(page, "Their e-mail").fill(withdrawn);
  await mailAfter(server, withdrawn, () => tap(page, "Send invitation"));
  await mailAfter(server, withdrawn, () => tap(page, `Resend to ${withdrawn}`));
  await reviewScreen(page, "members");
  await tap(page, `Withdraw ${withdrawn}`);
  await answer(page, "Withdraw");
  await expect(page.getByText(withdrawn)).toHaveCount(0);

  const phone = await openDevice();
  await phone.goto(link);
  await tap(phone, "Continue");
  await expect(phone.getByRole("button", { name: "Sample Client" })).toBeVisible();
  await tap(phone, "Settings");
  await expect(phone.getByText("Only the owner can change these.")).toBeVisible();
  await reviewScreen(phone, "settings-technician");
});

test("an invited user who signs up with a password is offered the invitation first", async ({
  server,
  owner,
  page,
}) => {
  const email = sampleEmail();
  await server.call("POST /members", { as: await confirmAddress(server, owner), body: { email } });
  await mailAfter(server, email, () => signUp(page, email, samplePassword));
  await expectScreen(page, "You are invited");
  await reviewScreen(page, "invited");
  const { code } = await mailAfter(server, email, () => tap(page, "Join Sample Restoration"));
  await field(page, "Code").fill(code);
  await tap(page, "Confirm");
  await expectScreen(page, "Jobs");
  expect((await server.call("POST /auth/signin", { body: { email, password: samplePassword } })).status).toBe(200);
});

test("a removed technician's phone loses the jobs, and sends its unsent one when invited back", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  const technician = await addTechnician(server, owner);
  await seedJob(server, owner);
  const phone = await openDevice(technician);
  await expect(phone.getByRole("button", { name: "Sample Client" })).toBeVisible();
  await cutApi(phone);
  await addJob(phone, "Unsent Client", "2 Example Street");

  await openSettings(page, owner);
  await tap(page, /^Members/);
  await tap(page, `Remove ${technician.email}`);
  await answer(page, "Remove");
  await expect(page.getByText(technician.email)).toHaveCount(0);
  await restoreApi(phone);
  await restartApp(phone);
  await expect(phone.getByText(/You are no longer a member/)).toBeVisible();
  await tap(phone, "Sign out");
  await expect(phone.getByText("Sign out with 1 item not sent?")).toBeVisible();
  await answer(phone, "Cancel");
  await tap(phone, "Delete account");
  await expect(phone.getByText(/You will lose 1 item/)).toBeVisible();

  await mailAfter(server, technician.email, () => invite(page, technician.email));
  await restartApp(phone);
  await tap(phone, "Join Sample Restoration");
  await expect(phone.getByRole("button", { name: "Sample Client" })).toBeVisible();
  await expect.poll(async () => JSON.stringify(await pullRecords(server, owner))).toContain("Unsent Client");
});

/** Whether any of the browser's database files holds this text. */
const isStored = (page, text) =>
  page.evaluate(async (wanted) => {
    // The browser refuses a file that the app has written to since it was opened.
    const textOf = (entry) =>
      entry
        .getFile()
        .then((file) => file.text())
        .catch((error) => (error.name === "NotReadableError" ? textOf(entry) : Promise.reject(error)));
    async function holds(folder) {
      for await (const entry of folder.values()) {
        if (entry.kind === "directory" ? await holds(entry) : (await textOf(entry)).includes(wanted)) return true;
      }
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, text);

test("an owner deletes the account after a typed confirmation, and every phone forgets the company", async ({
  server,
  owner,
  page,
  openDevice,
}) => {
  await seedJob(server, owner);
  const others = [await openDevice(owner), await openDevice(await addTechnician(server, owner))];
  for (const phone of others) await expect(phone.getByRole("button", { name: "Sample Client" })).toBeVisible();
  await signIn(page, owner);
  await expect(page.getByRole("button", { name: "Sample Client" })).toBeVisible();
  expect(await isStored(page, "Sample Client")).toBe(true);
  await tap(page, "Settings");
  await tap(page, "Delete account");
  await expect(page.getByText(/does not cancel a subscription/)).toBeVisible();
  await reviewScreen(page, "delete-account");
  await field(page, "Password").fill(owner.password);
  await tap(page, "Delete for good");
  await expect(page.getByText("Type DELETE to confirm")).toBeVisible();
  await field(page, "Type DELETE").fill("DELETE");
  await tap(page, "Delete for good");

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  expect(await isStored(page, "Sample Client")).toBe(false);
  expect((await server.call("POST /auth/signin", { body: owner })).status).toBe(401);

  for (const [index, phone] of others.entries()) {
    await restartApp(phone);
    await expect(phone.getByText(/has been deleted. Its data has been erased/)).toBeVisible();
    await expect.poll(() => isStored(phone, "Sample Client")).toBe(false);
    await reviewScreen(phone, `told-of-deletion-${index}`);
  }
});

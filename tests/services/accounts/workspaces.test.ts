import { inviteEndpoint } from "@restoration/core/protocol/members";
import { day, minute, shareAccountServer } from "@restoration/server/accounts/testing/accountServer";
import {
  addTechnician,
  removeTechnician,
  sampleEmail,
  signUpOwner,
  signUpUser,
} from "@restoration/server/testing/accounts";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { describe, expect, test } from "vitest";
import { failToConnect, holdReply, loseReply, signedInPhone } from "./sessionPhone";

const shared = shareAccountServer();
const callAsMember = ({ api }) =>
  api.call(inviteEndpoint, { body: { email: sampleEmail() } }).catch(({ code }) => code);

const deleteElsewhere = (user) => shared.call("DELETE /account", { as: user, body: { password: user.password } });

async function settledEvents(phone) {
  await phone.workspaces.current();
  return phone.events.map(([event]) => event);
}

test("the app opens a member's workspace with no call to the server, once however many ask", async () => {
  const owner = await signUpOwner(shared.server);
  const phone = await signedInPhone(shared.server, owner);
  Object.assign(phone, { sent: [], events: [] });
  const [screens, background] = await Promise.all([phone.relaunch(), phone.workspaces.current()]);
  expect(screens.identity).toEqual({ userId: owner.userId, companyId: owner.companyId, role: "owner" });
  expect(background).toBe(screens);
  expect([phone.sent, phone.events]).toEqual([[], [["open", owner.companyId]]]);
});

test("a workspace that fails to open says why, and opens on another try", async () => {
  const phone = await signedInPhone(shared.server, await signUpOwner(shared.server));
  phone.beforeOpen = () => Promise.reject(new Error("The disk is full"));
  expect(await phone.relaunch()).toBeNull();
  expect(phone.workspaces.state.getState().failure.message).toBe("The disk is full");
  delete phone.beforeOpen;
  expect(await phone.workspaces.current()).not.toBeNull();
  expect(phone.workspaces.state.getState().failure).toBeNull();
});

describe("company set-up", () => {
  test("succeeds on the second try when the first reply was lost", async () => {
    const phone = await signedInPhone(shared.server, await signUpUser(shared.server));
    phone.routes["POST /company"] = loseReply;
    await expect(phone.session.createCompany({ name: "Sample" })).rejects.toMatchObject({ code: "offline" });
    phone.routes = {};
    await phone.session.createCompany({ name: "Sample" });
    expect(phone.session.identity().role).toBe("owner");
  });

  test("is not undone by an older answer about the account", async () => {
    const phone = await signedInPhone(shared.server, await signUpUser(shared.server));
    const slow = holdReply(phone, "GET /account");
    const reloading = phone.session.reloadAccount();
    await slow.arrived;
    await phone.session.createCompany({ name: "Sample" });
    slow.release();
    await reloading;
    expect(await settledEvents(phone)).toEqual(["open"]);
  });
});

describe("losing a company", () => {
  test("a removed member's phone drops the synced data once, and again after each later removal", async () => {
    const owner = await signUpOwner(shared.server);
    const technician = await addTechnician(shared.server, owner);
    const phone = await signedInPhone(shared.server, technician);
    await removeTechnician(shared.server, owner, technician);
    expect(await callAsMember(await phone.workspaces.current())).toBe("no_company");
    expect(await settledEvents(phone)).toEqual(["open", "close", "drop"]);
    await phone.relaunch();

    const returned = await addTechnician(shared.server, owner, technician.email);
    await phone.session.reloadAccount();
    const workspace = await phone.workspaces.current();
    await removeTechnician(shared.server, owner, returned);
    await callAsMember(workspace);
    expect(await settledEvents(phone)).toEqual(["open", "close", "drop", "open", "close", "drop"]);
  });

  test("the unsent work that it keeps is counted, until the company is deleted and it is erased", async () => {
    const owner = await signUpOwner(shared.server);
    const technician = await addTechnician(shared.server, owner);
    const phone = Object.assign(await signedInPhone(shared.server, technician), { unsentCount: 3 });
    await removeTechnician(shared.server, owner, technician);
    await phone.session.reloadAccount();
    expect(await phone.workspaces.countKept()).toBe(3);
    await phone.relaunch();
    expect(await phone.workspaces.countKept()).toBe(3);

    await deleteElsewhere(owner);
    await phone.session.reloadAccount();
    await phone.workspaces.current();
    await phone.relaunch();
    expect(await settledEvents(phone)).toEqual(["open", "close", "drop", "erase"]);
    expect(await phone.workspaces.countKept()).toBe(0);
  });

  test("a deleted company is erased from its technician's phone", async () => {
    const owner = await signUpOwner(shared.server);
    const phone = await signedInPhone(shared.server, await addTechnician(shared.server, owner));
    await deleteElsewhere(owner);
    await callAsMember(await phone.workspaces.current());
    expect([await settledEvents(phone), phone.status()]).toEqual([["open", "close", "erase"], "signedIn"]);
  });

  test("work for an old company cannot land in the user's new one", async () => {
    const owner = await signUpOwner(shared.server);
    const technician = await addTechnician(shared.server, owner);
    const phone = await signedInPhone(shared.server, technician);
    const old = await phone.workspaces.current();
    await removeTechnician(shared.server, owner, technician);
    const { id } = (await shared.call("POST /company", { as: technician, body: { name: "My own" } })).body;

    expect([await callAsMember(old), await callAsMember(old)]).toEqual(["no_company", "no_company"]);
    await phone.workspaces.current();
    expect(phone.events.slice(2)).toEqual([
      ["drop", owner.companyId],
      ["open", id],
    ]);
  });

  test("a membership that a restored server never knew drops nothing", async () => {
    const user = await signUpUser(shared.server);
    const restore = await backUpDatabase(shared.server);
    const phone = await signedInPhone(shared.server, user);
    await phone.session.createCompany({ name: "Sample" });
    const workspace = await phone.workspaces.current();
    await restore();
    expect(await callAsMember(workspace)).toBe("no_company");
    expect(await settledEvents(phone)).toEqual(["open", "close"]);
  });
});

describe("deleting the account", () => {
  async function failedDeletion(fault, password) {
    const owner = await signUpOwner(shared.server);
    const phone = await signedInPhone(shared.server, owner);
    phone.routes["DELETE /account"] = fault;
    await expect(phone.session.deleteAccount(password ?? owner.password)).rejects.toThrow();
    return phone;
  }
  const checkIn = (phone) => phone.session.reloadAccount().catch(({ code }) => code);

  test("erases this phone's data for every company that the user has been in", async () => {
    const owner = await signUpOwner(shared.server);
    const technician = await addTechnician(shared.server, owner);
    await removeTechnician(shared.server, owner, technician);
    const phone = await signedInPhone(shared.server, technician);
    await phone.session.createCompany({ name: "My own" });
    const { companyId } = (await phone.workspaces.current()).identity;

    await phone.session.deleteAccount(technician.password);
    await phone.workspaces.current();
    expect(phone.events.slice(-3)).toEqual([
      ["close", companyId],
      ["erase", owner.companyId],
      ["erase", companyId],
    ]);
    expect([phone.session.state.getState().reason, phone.keychain.text]).toEqual(["deleted", null]);
  });

  test.each([0, 200])("erases it from the user's other phone, which calls %i days later", async (days) => {
    const owner = await signUpOwner(shared.server);
    const phone = await signedInPhone(shared.server, owner);
    await deleteElsewhere(owner);
    await signUpUser(shared.server, owner.email);
    shared.advance(days * day);
    phone.routes["POST /auth/fate"] = failToConnect;
    expect([await checkIn(phone), phone.status()]).toEqual(["offline", "signedIn"]);
    phone.routes = {};
    await checkIn(phone);
    expect(await settledEvents(phone)).toEqual(["open", "close", "erase"]);
    expect(phone.session.state.getState()).toEqual({ status: "signedOut", reason: "deleted" });
  });

  test("erases nothing when a restored server does not know the user, even after a try to delete", async () => {
    const restore = await backUpDatabase(shared.server);
    const phone = await failedDeletion(failToConnect);
    await restore();
    await checkIn(phone);
    expect(await settledEvents(phone)).not.toContain("erase");
    expect(phone.session.state.getState().reason).not.toBe("deleted");
  });

  test("still erases it when the reply was lost and the app restarted", async () => {
    const phone = await failedDeletion(loseReply);
    await phone.relaunch();
    await checkIn(phone);
    expect((await settledEvents(phone)).slice(-2)).toEqual(["close", "erase"]);
  });

  test.each([
    ["was refused", undefined, "not-the-password"],
    ["never arrived", failToConnect, undefined],
  ])("erases nothing, then or when the sign-in later ends, if it %s", async (_, fault, password) => {
    const phone = await failedDeletion(fault, password);
    shared.advance(16 * minute);
    await checkIn(phone);
    shared.advance(91 * day);
    expect(await checkIn(phone)).toBe("unauthorized");
    expect(await settledEvents(phone)).toEqual(["open", "close"]);
  });
});

import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { sampleRecord } from "@restoration/core/testing/sampleRecords";
import { describe, expect, test } from "vitest";
import { inCompanyCommit } from "../sync/companyCommit";
import {
  addTechnician,
  confirmAddress,
  lastMailTo,
  removeTechnician,
  sampleEmail,
  samplePassword,
  signUpConfirmedOwner,
  signUpOwner,
  signUpUser,
} from "../testing/accounts";
import { outcomeOf, shareAccountServer } from "./testing/accountServer";

const shared = shareAccountServer();
const { call, account, members, askForMail, redeemLink, redeemCode } = shared;
const invite = (owner, email) => call("POST /members", { as: owner, body: { email } });
const accept = (user, { body }) => call(`POST /invitations/${body.member.id}/accept`, { as: user });
const prove = (user) => confirmAddress(shared.server, user);
const newOwner = (company) => signUpConfirmedOwner(shared.server, company);

describe("making a company", () => {
  test("needs only a name, makes the caller its owner, and ignores what only the server may set", async () => {
    const user = await signUpUser(shared.server);
    const body = { name: " Sample\0 Drying ", tempUnit: "F", freeUnlockUsed: true, logoUrl: "elsewhere" };
    const company = (await call("POST /company", { as: user, body })).body;
    expect(company).toMatchObject({
      name: "Sample Drying",
      tempUnit: "F",
      lengthUnit: "m",
      freeUnlockUsed: false,
      logoUrl: null,
    });
    expect(await members(company)).toMatchObject([
      { userId: user.userId, email: user.email, role: "owner", status: "active" },
    ]);
  });

  test("happens once, however many requests arrive together", async () => {
    const user = await signUpUser(shared.server);
    const replies = await Promise.all(
      [1, 2, 3].map(() => call("POST /company", { as: user, body: { name: "Sample" } })),
    );
    expect(replies.map(outcomeOf).sort()).toEqual(["has_company", "has_company", "ok"]);
  });
});

describe("an invitation", () => {
  test("needs the owner's own address proven, so that its true holder inherits no stranger's technician", async () => {
    const [impostor, accomplice] = [await signUpOwner(shared.server), sampleEmail()];
    expect(outcomeOf(await invite(impostor, accomplice))).toBe("proof_required");
    expect(shared.server.printed.join("")).not.toContain(accomplice);

    const holder = (await redeemLink(await askForMail(impostor.email))).body;
    expect(outcomeOf(await invite(impostor, accomplice))).toBe("unauthorized");
    expect(await members(impostor)).toMatchObject([{ email: impostor.email }]);
    expect(outcomeOf(await invite(holder, sampleEmail()))).toBe("ok");
  });

  test("names the company and its owner, and its code joins that company", async () => {
    const [owner, email] = [await newOwner({ name: "Müller & Söhne <b>" }), sampleEmail()];
    expect((await invite(owner, email)).body.member).toMatchObject({ email, userId: null, status: "invited" });
    const mail = lastMailTo(shared.server, email);
    expect(mail.text).toContain(`${owner.email} has invited you to join Müller & Söhne <b>`);

    const joined = (await redeemCode(mail)).body.account;
    expect(joined).toMatchObject({ membership: { companyId: owner.companyId, role: "technician" }, invitations: [] });
    expect(await members(owner)).toContainEqual(
      expect.objectContaining({ email, userId: joined.userId, status: "active" }),
    );
  });

  test("is offered to someone who signs up with a password, who must prove the address to join", async () => {
    const [owner, email] = [await newOwner(), sampleEmail()];
    const invitation = await invite(owner, email);
    const user = await signUpUser(shared.server, email);
    expect((await account(user)).body.invitations).toEqual([
      { id: invitation.body.member.id, companyName: "Sample Restoration" },
    ]);
    expect(outcomeOf(await accept(user, invitation))).toBe("proof_required");
    expect((await accept(await prove(user), invitation)).body.membership.companyId).toBe(owner.companyId);
    expect(outcomeOf(await accept(user, invitation))).toBe("ok");
  });

  test("shuts out someone who had signed up with the invited address", async () => {
    const [owner, impostor] = [await newOwner(), await signUpUser(shared.server)];
    await invite(owner, impostor.email);
    expect((await redeemLink(lastMailTo(shared.server, impostor.email))).body.account.membership.role).toBe(
      "technician",
    );
    expect([await account(impostor), await shared.signIn(impostor)].map(outcomeOf)).toEqual([
      "unauthorized",
      "wrong_credentials",
    ]);
  });

  test("cannot be taken by another address", async () => {
    const invitation = await invite(await newOwner(), sampleEmail());
    expect(outcomeOf(await accept(await prove(await signUpUser(shared.server)), invitation))).toBe("not_found");
  });

  test("is not repeated, but can be sent again", async () => {
    const [owner, email] = [await newOwner(), sampleEmail()];
    const replies = await Promise.all([
      invite(owner, email),
      invite(owner, email.toUpperCase()),
      invite(owner, owner.email),
    ]);
    expect(replies.map(outcomeOf).sort()).toEqual(["already_invited", "already_invited", "ok"]);

    const resend = () =>
      call(`POST /members/${replies.find(({ status }) => status === 200).body.member.id}/resend`, { as: owner });
    expect(outcomeOf(await resend())).toBe("ok");
    expect((await redeemLink(lastMailTo(shared.server, email))).body.account.membership.companyId).toBe(
      owner.companyId,
    );
    expect(outcomeOf(await resend())).toBe("not_found");
  });

  test("once withdrawn signs nobody in, says why, and leaves no address among the members", async () => {
    const [owner, email] = [await newOwner(), sampleEmail()];
    const invitation = await invite(owner, email);
    const mail = lastMailTo(shared.server, email);
    await call(`DELETE /members/${invitation.body.member.id}`, { as: owner });
    for (const { body } of [await redeemLink(mail), await redeemCode(mail)]) {
      expect(body).toEqual({ code: "link_invalid", message: expect.stringContaining("has been withdrawn") });
    }
    expect(outcomeOf(await accept(await prove(await signUpUser(shared.server, email)), invitation))).toBe("not_found");
    expect(JSON.stringify(await members(owner))).not.toContain(email);
  });

  test("that was sent twice cannot replace the password by its other mail", async () => {
    const [owner, email] = [await newOwner(), sampleEmail()];
    const { member } = (await invite(owner, email)).body;
    const first = lastMailTo(shared.server, email);
    await call(`POST /members/${member.id}/resend`, { as: owner });
    await redeemLink(lastMailTo(shared.server, email));
    await redeemCode(await askForMail(email, "reset"), { password: "a-new-password" });
    expect(outcomeOf(await redeemLink(first, { password: "an-intruder's" }))).toBe("link_invalid");
    expect(outcomeOf(await shared.signIn({ email, password: "a-new-password" }))).toBe("ok");
  });

  test("accepted in the app spends the address's links", async () => {
    const user = await prove(await signUpUser(shared.server));
    const invitation = await invite(await newOwner(), user.email);
    const mails = [lastMailTo(shared.server, user.email), await askForMail(user.email)];
    await accept(user, invitation);
    for (const mail of mails) expect(outcomeOf(await redeemLink(mail))).toBe("link_invalid");
  });

  test("is refused past 50 for one company in 15 minutes", async () => {
    const owner = await newOwner();
    for (let sent = 0; sent < 50; sent++) expect(outcomeOf(await invite(owner, sampleEmail()))).toBe("ok");
    expect(outcomeOf(await invite(owner, sampleEmail()))).toBe("rate_limited");
  });
});

describe("someone who already has a company", () => {
  const addJob = ({ companyId }) =>
    inCompanyCommit(shared.server.context.db, companyId, (commit) =>
      commit.write([sampleRecord("job", { id: randomUUID(), companyId })]),
    );

  test("keeps it on opening the link, and can then give up an empty one", async () => {
    const [owner, other] = [await newOwner(), await signUpOwner(shared.server)];
    const invitation = await invite(owner, other.email);
    const opened = await redeemLink(lastMailTo(shared.server, other.email), { refreshToken: other.refreshToken });
    expect(opened.body.account.membership.companyId).toBe(other.companyId);
    expect(opened.body.invitationId).toBe(invitation.body.member.id);

    const { body } = await accept(other, invitation);
    expect(body).toMatchObject({ membership: { companyId: owner.companyId }, formerCompanyIds: [other.companyId] });
    expect(await members(other)).toEqual([]);
  });

  async function subscribe(owner) {
    const intent = await call("POST /purchases/intents", {
      as: owner,
      body: { order: { product: "monthly" }, deviceId: randomUUID() },
    });
    const order = { ...intent.body, account: randomUUID(), product: "monthly" };
    const { receipt } = (await call("POST /test-store/purchases", { as: owner, body: order })).body;
    await call("POST /purchases/verify", { as: owner, body: { receipt } });
  }

  test.each([
    ["has a subscription", subscribe],
    ["has jobs", async (other) => addJob(other)],
    ["has other members", (other) => addTechnician(shared.server, other)],
  ])("is told that theirs %s", async (words, fill) => {
    const [owner, other] = [await newOwner(), await newOwner()];
    await fill(other);
    const { body } = await accept(other, await invite(owner, other.email));
    expect(body).toEqual({ code: "has_company", message: expect.stringContaining(words) });
    expect((await account(other)).body.membership.companyId).toBe(other.companyId);
  });

  test("as a technician is told to ask its owner", async () => {
    const technician = await addTechnician(shared.server, await newOwner());
    const { body } = await accept(technician, await invite(await newOwner(), technician.email));
    expect(body.message).toContain("Ask its owner");
  });
});

describe("removing a member", () => {
  test("ends their access at once, keeps their name, and lets them be invited back", async () => {
    const owner = await newOwner();
    const technician = await addTechnician(shared.server, owner);
    await removeTechnician(shared.server, owner, technician);

    expect(outcomeOf(await call("POST /sync", { as: technician, body: { cursor: null, changes: [] } }))).toBe(
      "no_company",
    );
    expect((await account(technician)).body).toMatchObject({ membership: null, formerCompanyIds: [owner.companyId] });
    const { userId, email } = technician;
    expect(await members(owner)).toContainEqual(
      expect.objectContaining({ userId, email, deletedAt: expect.any(String) }),
    );
    expect(await addTechnician(shared.server, owner, email)).toMatchObject({ userId, companyId: owner.companyId });
  });

  test("also refuses a request of theirs that was still arriving", async () => {
    const owner = await newOwner();
    const technician = await addTechnician(shared.server, owner);
    const headers = { authorization: `Bearer ${technician.accessToken}`, "content-type": "application/json" };
    const slow = request(`${shared.server.url}/sync`, { method: "POST", headers });
    const arrived = once(shared.server.app.server, "request");
    slow.write("{");
    const [incoming] = await arrived;
    // The body is read only once its sender has been admitted.
    await expect.poll(() => incoming.readableFlowing, { timeout: 20_000 }).toBe(true);

    await removeTechnician(shared.server, owner, technician);
    shared.advance(5_000);
    const [reply] = await once(slow.end("}"), "response");
    expect(await json(reply)).toMatchObject({ code: "no_company" });
  });

  test("is refused for the owner", async () => {
    const owner = await newOwner();
    const [{ id }] = await members(owner);
    expect(outcomeOf(await call(`DELETE /members/${id}`, { as: owner }))).toBe("conflict");
    expect((await account(owner)).body.membership.role).toBe("owner");
  });
});

test("a member sets only their own name, which stays when they are removed and goes with their account", async () => {
  const owner = await newOwner();
  const technician = await addTechnician(shared.server, owner);
  const setProfile = (body) => call("PUT /account/profile", { as: technician, body });
  const theirs = async () => (await members(owner)).find(({ userId }) => userId === technician.userId);

  expect(outcomeOf(await setProfile({ name: "x".repeat(201), certification: "" }))).toBe("invalid");
  await setProfile({ name: " Sam Sample ", certification: "Sample no. 1", role: "owner", userId: owner.userId });
  await removeTechnician(shared.server, owner, technician);
  expect(await theirs()).toMatchObject({ name: "Sam Sample", certification: "Sample no. 1", role: "technician" });
  await call("DELETE /account", { as: technician, body: { password: samplePassword } });
  expect(await theirs()).toMatchObject({ email: "", name: "", certification: "" });
});

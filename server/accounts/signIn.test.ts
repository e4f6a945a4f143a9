import { describe, expect, test } from "vitest";
import { buildServer } from "../app";
import { backUpDatabase } from "../testing/backup";
import {
  lastMailTo,
  sampleEmail,
  samplePassword,
  signUpConfirmedOwner,
  signUpOwner,
  signUpUser,
} from "../testing/accounts";
import { sweepExpired } from "./sweep";
import { attempts, proofs, signIns } from "./tables";
import { day, minute, outcomeOf, shareAccountServer } from "./testing/accountServer";

const shared = shareAccountServer({ logLevel: "info" });
const { call, post, advance, signIn, refresh, account, askForMail, redeemLink } = shared;
const refreshed = async (tokens) => (await refresh(tokens)).body;

describe("passwords", () => {
  test("an address is the same account however it is typed", async () => {
    const user = await signUpUser(shared.server, " Pat@Example.COM ");
    expect((await signIn({ ...user, email: "pat@example.com" })).body.account.userId).toBe(user.userId);
    expect(outcomeOf(await post("/auth/signup", { email: "PAT@example.com", password: samplePassword }))).toBe(
      "email_taken",
    );
  });

  test("a password is the same however a keyboard encodes its accents, and keeps its spaces", async () => {
    const email = sampleEmail();
    await post("/auth/signup", { email, password: " caf\u00e9 au lait" });
    expect(outcomeOf(await signIn({ email, password: " cafe\u0301 au lait" }))).toBe("ok");
    expect(outcomeOf(await signIn({ email, password: "caf\u00e9 au lait" }))).toBe("wrong_credentials");
  });

  test.each([
    [{ email: "pat", password: samplePassword }, "email: Enter an e-mail address"],
    [{ email: "lee@example.com", password: "short" }, "password: Use at least 8 characters"],
    [{ email: "lee@example.com", password: "x".repeat(201) }, "password: Use at most 200 characters"],
  ])("sign-up names what is wrong with %o", async (body, message) => {
    expect((await post("/auth/signup", body)).body).toEqual({ code: "invalid", message });
  });

  test("a wrong password, an unknown address and an account with no password get one answer", async () => {
    const { email } = await signUpUser(shared.server);
    const passwordless = (await redeemLink(await askForMail(sampleEmail()))).body.account.email;
    for (const address of [email, sampleEmail(), passwordless]) {
      const { status, body } = await signIn({ email: address, password: "not-the-password" });
      expect([status, body]).toEqual([401, { code: "wrong_credentials", message: "The e-mail or password is wrong" }]);
    }
  });

  test("ten failures stop one address for 15 minutes, on every server and whether or not it has an account", async () => {
    const user = await signUpUser(shared.server);
    const second = await buildServer(shared.server.context);
    for (const email of [user.email, sampleEmail()]) {
      const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn({ email, password: "a-wrong-guess" })));
      expect(guesses.map(outcomeOf).filter((outcome) => outcome === "wrong_credentials")).toHaveLength(10);
      const elsewhere = await second.inject({
        method: "POST",
        url: "/auth/signin",
        body: { email, password: samplePassword },
      });
      expect(elsewhere.statusCode).toBe(429);
    }
    await second.close();
    expect(outcomeOf(await signIn(await signUpUser(shared.server)))).toBe("ok");
    advance(15 * minute);
    expect(outcomeOf(await signIn(user))).toBe("ok");
  });

  test("sign-ins that succeed use up no tries", async () => {
    const user = await signUpUser(shared.server);
    const replies = await Promise.all(Array.from({ length: 12 }, () => signIn(user)));
    expect(new Set(replies.map(outcomeOf))).toEqual(new Set(["ok"]));
  });
});

describe("tokens", () => {
  test("an access token lasts 15 minutes, and a refresh token 90 days from its own issue", async () => {
    const user = await signUpUser(shared.server);
    advance(14 * minute);
    expect(outcomeOf(await account(user))).toBe("ok");
    advance(2 * minute);
    expect(outcomeOf(await account(user))).toBe("unauthorized");

    advance(89 * day);
    const second = await refreshed(user);
    advance(89 * day);
    const third = await refreshed(second);
    expect(outcomeOf(await account(third))).toBe("ok");
    advance(90 * day);
    expect(outcomeOf(await refresh(third))).toBe("unauthorized");
  });

  test("a refresh token stays good until its successor is used", async () => {
    const first = await signUpUser(shared.server);
    const [lost, second] = await Promise.all([refreshed(first), refreshed(first)]);
    expect(outcomeOf(await account(lost))).toBe("ok");
    const third = await refreshed(second);
    expect(outcomeOf(await refresh(first))).toBe("unauthorized");
    expect(outcomeOf(await refresh(third))).toBe("ok");
  });

  test("neither kind of token does the other's job, and an altered one does none", async () => {
    const [user, other] = [await signUpUser(shared.server), await signUpUser(shared.server)];
    const [header, , signature] = user.accessToken.split(".");
    const altered = [header, other.accessToken.split(".")[1], signature].join(".");
    for (const accessToken of [user.refreshToken, altered, "nonsense"]) {
      expect(outcomeOf(await account({ accessToken }))).toBe("unauthorized");
    }
    expect(outcomeOf(await refresh({ refreshToken: user.accessToken }))).toBe("unauthorized");
  });

  test("signing out ends that sign-in at once and for good, and no other", async () => {
    const phone = await signUpUser(shared.server);
    const tablet = (await signIn(phone)).body;
    await post("/auth/signout", { refreshToken: phone.refreshToken });
    expect(outcomeOf(await account(phone))).toBe("unauthorized");
    advance(89 * day);
    await sweepExpired(shared.server.context);
    expect([await refresh(phone), await refresh(tablet)].map(outcomeOf)).toEqual(["unauthorized", "ok"]);
  });

  test("a call meant for one company is refused in another", async () => {
    const [owner, other] = [await signUpConfirmedOwner(shared.server), await signUpOwner(shared.server)];
    const invite = (companyId) =>
      call("POST /members", { as: owner, body: { email: sampleEmail() }, headers: { "x-company-id": companyId } });
    expect([await invite(other.companyId), await invite(owner.companyId)].map(outcomeOf)).toEqual(["no_company", "ok"]);
  });
});

describe("after a restore from backup", () => {
  test("tokens refreshed and sign-ins begun since the backup still hold", async () => {
    const phone = await refreshed(await signUpOwner(shared.server, { name: "Restored" }));
    const { email } = (await account(phone)).body;
    const restore = await backUpDatabase(shared.server);
    const later = await refreshed(await refreshed(await refreshed(phone)));
    const tablet = await refreshed((await signIn({ email, password: samplePassword })).body);
    const stranger = await signUpUser(shared.server);
    await restore();

    expect([await account(later), await refresh(later), await refresh(tablet)].map(outcomeOf)).toEqual([
      "ok",
      "ok",
      "ok",
    ]);
    expect(outcomeOf(await refresh(phone))).toBe("unauthorized");
    expect(outcomeOf(await refresh(stranger))).toBe("unauthorized");
  });

  test("a password reset made since the backup takes hold again at that phone's next refresh", async () => {
    const stolen = await signUpUser(shared.server);
    const restore = await backUpDatabase(shared.server);
    const phone = (await redeemLink(await askForMail(stolen.email), { password: "a-new-password" })).body;
    await restore();

    expect(outcomeOf(await refresh(phone))).toBe("ok");
    expect([await refresh(stolen), await signIn(stolen)].map(outcomeOf)).toEqual(["unauthorized", "wrong_credentials"]);
  });
});

test("the log holds no address, password, token or code", async () => {
  const user = await signUpUser(shared.server);
  const mail = lastMailTo(shared.server, user.email);
  await Promise.all([
    signIn({ ...user, password: "mistyped-secret" }),
    refresh(user),
    redeemLink(mail),
    post("/auth/signin", user.email),
  ]);
  const log = shared.server.printed.filter((text) => text.startsWith("{")).join("");
  expect(log).toContain("/auth/redeem");
  for (const secret of [
    user.email,
    samplePassword,
    "mistyped-secret",
    user.accessToken,
    user.refreshToken,
    mail.token,
  ]) {
    expect(log).not.toContain(secret);
  }
});

test("expired counts, codes and sign-ins are swept away", async () => {
  await refresh(await signUpUser(shared.server));
  const { db } = shared.server.context;
  const counts = () => Promise.all([attempts, proofs, signIns].map((table) => db.$count(table)));
  await sweepExpired(shared.server.context);
  expect(await counts()).not.toContain(0);
  advance(91 * day);
  await sweepExpired(shared.server.context);
  expect(await counts()).toEqual([0, 0, 0]);
});

import { describe, expect, test } from "vitest";
import { confirmAddress, lastMailTo, sampleEmail, samplePassword, signUpUser } from "../testing/accounts";
import { minute, outcomeOf, shareAccountServer } from "./testing/accountServer";

const shared = shareAccountServer();
const { post, advance, signIn, refresh, account, askForMail, redeemLink, redeemCode } = shared;

describe("a magic link", () => {
  test("gets the same reply and mail whether or not the account exists", async () => {
    const { email } = await signUpUser(shared.server);
    const [known, unknown] = await Promise.all(
      [email, "nobody@example.com"].map((email) => post("/auth/magic-link", { email })),
    );
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
    expect(lastMailTo(shared.server, "nobody@example.com").reason).toBe(lastMailTo(shared.server, email).reason);
  });

  test("signs up a new address, but only when it is redeemed", async () => {
    const [mail, unopened] = [await askForMail(sampleEmail()), await askForMail(sampleEmail())];
    expect((await redeemLink(mail)).body.account).toMatchObject({
      emailProven: true,
      hasPassword: false,
      membership: null,
    });
    expect((await signUpUser(shared.server, unopened.email)).email).toBe(unopened.email);
  });

  test("leads with its code and its web link, and keeps its token in the fragment", async () => {
    const { text, token } = await askForMail("first+last@example.com");
    const fragment = `#reason=signIn&email=first%2Blast%40example.com&token=${token}\n`;
    expect(text).toContain(`\nrestorationjobs://sign-in${fragment}`);
    expect(text).toContain(`\nhttp://app.example.com/${fragment}`);
    expect(text).toMatch(/code in the app: \d{8}.*\nhttp:.*\nrestorationjobs:/s);
  });

  test("works once, by link or by code, even when tried at the same moment", async () => {
    const mail = await askForMail(sampleEmail());
    const replies = await Promise.all([redeemLink(mail), redeemCode(mail), redeemLink(mail), redeemCode(mail)]);
    expect(replies.map(outcomeOf).sort()).toEqual(["link_invalid", "link_invalid", "link_invalid", "ok"]);
  });

  test("is not cancelled by asking for another, but is spent by using one", async () => {
    const email = sampleEmail();
    const [first, second] = [await askForMail(email), await askForMail(email)];
    expect(outcomeOf(await redeemLink(first))).toBe("ok");
    expect([await redeemLink(second), await redeemCode(second)].map(outcomeOf)).toEqual([
      "link_invalid",
      "link_invalid",
    ]);
  });

  test("expires after 15 minutes", async () => {
    const [first, second] = [await askForMail(sampleEmail()), await askForMail(sampleEmail())];
    advance(14 * minute);
    expect(outcomeOf(await redeemLink(first))).toBe("ok");
    advance(minute);
    expect([await redeemLink(second), await redeemCode(second)].map(outcomeOf)).toEqual([
      "link_invalid",
      "link_invalid",
    ]);
  });

  test("proves only the address that it went to", async () => {
    const [mine, theirs] = [await askForMail(sampleEmail()), await askForMail(sampleEmail())];
    const swapped = { ...mine, email: theirs.email };
    expect([await redeemLink(swapped), await redeemCode(swapped)].map(outcomeOf)).toEqual([
      "link_invalid",
      "link_invalid",
    ]);
  });

  test("is refused after ten requests in 15 minutes", async () => {
    const ask = () => post("/auth/magic-link", { email: "eager@example.com" });
    const replies = await Promise.all(Array.from({ length: 12 }, ask));
    expect(replies.map(outcomeOf).filter((outcome) => outcome === "ok")).toHaveLength(10);
    expect(outcomeOf(await post("/auth/signup", { email: "eager@example.com", password: samplePassword }))).toBe("ok");
    advance(15 * minute);
    expect(outcomeOf(await ask())).toBe("ok");
  });

  test("lets in someone whose password has been guessed at too often", async () => {
    const user = await signUpUser(shared.server);
    for (let guess = 0; guess < 10; guess++) await signIn({ ...user, password: "a-wrong-guess" });
    expect(outcomeOf(await signIn(user))).toBe("rate_limited");
    expect(outcomeOf(await redeemCode(await askForMail(user.email)))).toBe("ok");
  });
});

describe("a typed code", () => {
  test("may have spaces and dashes", async () => {
    const mail = await askForMail(sampleEmail());
    expect(outcomeOf(await redeemCode({ ...mail, code: ` ${mail.code.slice(0, 4)} - ${mail.code.slice(4)} ` }))).toBe(
      "ok",
    );
  });

  test.each([
    [4, "ok"],
    [5, "link_invalid"],
  ])("after %i wrong tries is %s", async (tries, outcome) => {
    const mail = await askForMail(sampleEmail());
    const code = mail.code === "00000000" ? "11111111" : "00000000";
    await Promise.all(Array.from({ length: tries }, () => redeemCode({ ...mail, code })));
    expect(outcomeOf(await redeemCode(mail))).toBe(outcome);
    if (outcome !== "ok") expect(outcomeOf(await redeemLink(mail))).toBe("ok");
  });

  test("is not accepted in the link's place, where tries are not counted", async () => {
    const mail = await askForMail(sampleEmail());
    expect(outcomeOf(await redeemLink({ ...mail, token: mail.code }))).toBe("link_invalid");
  });
});

describe("what a proof does to the password and to other sign-ins", () => {
  const standing = async (user) => [await account(user), await refresh(user), await signIn(user)].map(outcomeOf);
  const kept = ["ok", "ok", "ok"];
  const cancelled = ["unauthorized", "unauthorized", "wrong_credentials"];

  test.each([
    ["alone cancels them", async () => ({}), cancelled],
    ["with the password keeps them", async () => ({ password: samplePassword }), kept],
    ["with a sign-in keeps them", async ({ refreshToken }) => ({ refreshToken }), kept],
    [
      "with another account's sign-in cancels them",
      async () => ({ refreshToken: (await signUpUser(shared.server)).refreshToken }),
      cancelled,
    ],
  ])("a first proof %s", async (_, more, expected) => {
    const user = await signUpUser(shared.server);
    const { body } = await redeemLink(lastMailTo(shared.server, user.email), await more(user));
    expect((await account(body)).body).toMatchObject({
      userId: user.userId,
      emailProven: true,
      hasPassword: expected === kept,
    });
    expect(await standing(user)).toEqual(expected);
    expect("passwordToken" in body).toBe(expected === cancelled);
  });

  test("a mistyped password with a confirmation changes nothing, and the link still works", async () => {
    const user = await signUpUser(shared.server);
    const mail = lastMailTo(shared.server, user.email);
    expect(outcomeOf(await redeemLink(mail, { password: "sample-pasword" }))).toBe("wrong_password");
    expect(await standing(user)).toEqual(kept);
    expect((await redeemLink(mail, { password: samplePassword })).body.account.emailProven).toBe(true);
  });

  test("a cancelled password can be set again with the reply's token, once", async () => {
    const user = await signUpUser(shared.server);
    const { passwordToken: token } = (await redeemCode(await askForMail(user.email))).body;
    const setPassword = () => redeemLink({ ...user, token }, { password: samplePassword });
    expect([await setPassword(), await signIn(user), await setPassword()].map(outcomeOf)).toEqual([
      "ok",
      "ok",
      "link_invalid",
    ]);
  });

  test.each([
    ["reset", false],
    ["reset", true],
    ["signIn", true],
  ])("a change to the same password (by %s; confirmed: %s) ends the other sign-ins", async (reason, confirmed) => {
    const user = await signUpUser(shared.server);
    if (confirmed) await confirmAddress(shared.server, user);
    await redeemCode(await askForMail(user.email, reason), { password: samplePassword });
    expect(await standing(user)).toEqual(["unauthorized", "unauthorized", "ok"]);
  });

  test("a later proof keeps them", async () => {
    const user = await signUpUser(shared.server);
    await redeemLink(lastMailTo(shared.server, user.email), { password: samplePassword });
    await redeemLink(await askForMail(user.email));
    expect(await standing(user)).toEqual(kept);
  });

  test("a new password cancels them, and the address's other open links", async () => {
    const user = await signUpUser(shared.server);
    const earlier = await askForMail(user.email);
    const reset = await redeemCode(await askForMail(user.email), {
      password: "a-new-password",
      refreshToken: user.refreshToken,
    });
    expect(await standing(user)).toEqual(cancelled);
    expect(await standing({ ...reset.body, email: user.email, password: "a-new-password" })).toEqual(kept);
    expect(outcomeOf(await redeemLink(earlier))).toBe("link_invalid");
  });
});

describe("a forgotten password", () => {
  test("has a mail and a link of its own, and the new password works at once after a lockout", async () => {
    const user = await signUpUser(shared.server);
    for (let guess = 0; guess < 10; guess++) await signIn({ ...user, password: "a-wrong-guess" });
    expect(outcomeOf(await signIn(user))).toBe("rate_limited");
    const mail = await askForMail(user.email, "reset");
    expect(mail).toMatchObject({ reason: "reset", text: expect.stringContaining("Choose a new password") });
    await redeemLink(mail, { password: "a-new-password" });
    expect(outcomeOf(await signIn({ ...user, password: "a-new-password" }))).toBe("ok");
  });

  test("makes no account for an unknown address, which only its mail tells", async () => {
    const [known, unknown] = [(await signUpUser(shared.server)).email, sampleEmail()];
    const ask = async (email) => (await post("/auth/magic-link", { email, reason: "reset" })).body;
    expect(await ask(unknown)).toEqual(await ask(known));
    const { text, code, token } = lastMailTo(shared.server, unknown);
    expect([text, code, token]).toEqual([
      expect.stringContaining("has no account for this address"),
      undefined,
      undefined,
    ]);
  });
});

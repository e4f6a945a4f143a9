import { beforeAll, expect, test } from "vitest";
import { lastMailTo, sampleEmail, samplePassword, signUpConfirmedOwner, signUpUser } from "../testing/accounts";
import { outcomeOf, shareAccountServer } from "./testing/accountServer";

const shared = shareAccountServer({ privacyUrl: "https://example.com/privacy" });
const { call, post, askForMail, redeemLink } = shared;
let owner, earlierMail;

beforeAll(async () => {
  owner = await signUpConfirmedOwner(shared.server);
  earlierMail = await askForMail(sampleEmail());
  shared.server.settings.openSignUp = false;
});

async function invited() {
  const email = sampleEmail();
  await call("POST /members", { as: owner, body: { email } });
  return email;
}

test("with sign-up closed, a stranger gets no account by password or by link, and is told why", async () => {
  expect((await call("GET /policies")).body).toEqual({ openSignUp: false, privacyUrl: "https://example.com/privacy" });
  expect(outcomeOf(await post("/auth/signup", { email: sampleEmail(), password: samplePassword }))).toBe(
    "sign_up_closed",
  );
  expect(await askForMail(sampleEmail())).toEqual({ text: expect.stringContaining("owner to invite you") });
  expect(outcomeOf(await redeemLink(earlierMail))).toBe("link_invalid");
});

test("with sign-up closed, users still sign in, and the invited get in every way", async () => {
  const replies = [
    await shared.signIn(owner),
    await redeemLink(await askForMail(owner.email)),
    await redeemLink(lastMailTo(shared.server, await invited())),
    await redeemLink(await askForMail(await invited())),
    await post("/auth/signup", { email: await invited(), password: samplePassword }),
  ];
  expect(replies.map(outcomeOf)).toEqual(["ok", "ok", "ok", "ok", "ok"]);
});

test("with sign-up closed, an invited user cannot start a company instead", async () => {
  const user = await signUpUser(shared.server, await invited());
  expect(outcomeOf(await call("POST /company", { as: user, body: { name: "My own" } }))).toBe("sign_up_closed");
});

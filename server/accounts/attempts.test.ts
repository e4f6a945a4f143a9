import { expect, test } from "vitest";
import { sampleEmail, samplePassword, signUpConfirmedOwner, signUpUser } from "../testing/accounts";
import { forgetWrongPasswords } from "./attempts";
import { minute, outcomeOf, shareAccountServer } from "./testing/accountServer";

const shared = shareAccountServer({ trustProxy: "loopback", mailsPerCaller: 40 });

const callFrom = async (address, path, body, as) =>
  outcomeOf(await shared.call(`POST ${path}`, { as, body, headers: { "x-forwarded-for": address } }));
const guess = (from, email) => callFrom(from, "/auth/signin", { email, password: "a-wrong-guess" });
const signIn = (from, email) => callFrom(from, "/auth/signin", { email, password: samplePassword });
const askForMail = (from, email = sampleEmail()) => callFrom(from, "/auth/magic-link", { email });
const signUp = (from) => callFrom(from, "/auth/signup", { email: sampleEmail(), password: samplePassword });

async function countAllowed(attempt) {
  let allowed = 0;
  while (allowed < 100 && (await attempt()) !== "rate_limited") allowed++;
  return allowed;
}

test("a stranger who uses up an address's tries does not lock its holder out", async () => {
  const { email } = await signUpUser(shared.server);
  expect(await countAllowed(() => guess("192.0.2.1", email))).toBe(10);
  expect(await countAllowed(() => askForMail("192.0.2.1", email))).toBe(10);
  expect([await signIn("192.0.2.2", email), await askForMail("192.0.2.2", email)]).toEqual(["ok", "ok"]);

  expect(await signIn("192.0.2.1", email)).toBe("rate_limited");
  await forgetWrongPasswords(shared.server.context, email);
  expect(await signIn("192.0.2.1", email)).toBe("ok");
});

test("guessers at many addresses get fewer tries each, and the holder still signs in", async () => {
  const { email } = await signUpUser(shared.server);
  const allowed = [];
  for (let caller = 1; caller <= 6; caller++)
    allowed.push(await countAllowed(() => guess(`198.51.100.${caller}`, email)));
  expect(allowed).toEqual([10, 10, 10, 10, 10, 2]);
  expect(await signIn("198.51.100.9", email)).toBe("ok");
});

test("one caller's sign-ups, mails and invitations share 40 in 15 minutes, across an IPv6 network", async () => {
  const owner = await signUpConfirmedOwner(shared.server);
  const invite = (from) => callFrom(from, "/members", { email: sampleEmail() }, owner);
  expect([await signUp("2001:db8::1"), await invite("2001:db8::2")]).toEqual(["ok", "ok"]);
  expect(await countAllowed(() => askForMail("2001:db8::3"))).toBe(38);
  expect([await signUp("2001:db8::4"), await invite("2001:db8::5")]).toEqual(["rate_limited", "rate_limited"]);

  expect(await askForMail("2001:db8:1::1")).toBe("ok");
  shared.advance(15 * minute);
  expect(await askForMail("2001:db8::1")).toBe("ok");
});

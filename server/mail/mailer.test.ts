import { parseMailedLink } from "@restoration/core/protocol/mailedLink";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { outcomeOf, shareAccountServer } from "../accounts/testing/accountServer";
import { sampleEmail, signUpConfirmedOwner, signUpUser } from "../testing/accounts";
import { patienceMs, sendMail, smtpTransport } from "./mailer";

const shared = shareAccountServer();
const { call, post } = shared;
const received = [];
let behaviour;

const smtp = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  closeTimeout: 100,
  onAuth: ({ username, password }, _, done) =>
    password === "p@ss" ? done(null, { user: username }) : done(new Error("No")),
  onConnect: (_, done) => behaviour.onConnect(done),
  onRcptTo: ({ address }, _, done) => done(behaviour.refuses ? new Error(`No mailbox for ${address}`) : null),
  async onData(stream, { envelope }, done) {
    received.push({ ...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({ address }) => address) });
    done();
  },
});
const mailTo = (email) => received.findLast(({ recipients }) => recipients.includes(email));

/** Made while mail is printed, which is where the helper reads its proof. */
async function signUpInviter(company) {
  const { settings } = shared.server;
  const { smtpUrl } = settings;
  settings.smtpUrl = undefined;
  return signUpConfirmedOwner(shared.server, company).finally(() => (settings.smtpUrl = smtpUrl));
}

beforeAll(() => new Promise((listening) => smtp.listen(0, "127.0.0.1", listening)));
afterAll(() => new Promise((closed) => smtp.close(closed)));
beforeEach(() => {
  behaviour = { onConnect: (done) => done() };
  shared.server.settings.smtpUrl = `smtp://app:p%40ss@127.0.0.1:${smtp.server.address().port}`;
});

test("a magic link goes by SMTP, is not printed, and its code signs in", async () => {
  const email = sampleEmail();
  expect((await post("/auth/magic-link", { email })).body).toEqual({ delivery: "sent" });
  const { from, text } = mailTo(email);
  expect(from.text).toBe("reports@example.com");
  expect(outcomeOf(await shared.redeemCode({ email, code: /app: (\d+)/.exec(text)[1] }))).toBe("ok");
  expect(shared.server.printed.join("")).not.toContain(email);
});

test("a company's name stays text in the subject and the body", async () => {
  const name = '<b>"Müller" 💧</b>\nBcc: other@example.com';
  const email = sampleEmail();
  await call("POST /members", { as: await signUpInviter({ name }), body: { email } });
  expect(mailTo(email)).toMatchObject({
    recipients: [email],
    html: false,
    subject: `Join ${name.replace("\n", " ")} on Restoration Jobs`,
    text: expect.stringContaining(name),
  });
});

test("an address with a comma is never read as a list", async () => {
  await post("/auth/magic-link", { email: "first,second@example.com" });
  expect(mailTo("second@example.com")).toBeUndefined();
});

test("a mail server that is down gets a clear message, and the invitation can simply be made again", async () => {
  const owner = await signUpInviter();
  const invite = () => call("POST /members", { as: owner, body: { email: "retry@example.com" } });
  behaviour.onConnect = (done) => done(new Error("Closed for repairs"));
  expect((await invite()).body).toEqual({
    code: "mail_failed",
    message: "The e-mail could not be sent. Try again shortly",
  });
  behaviour.onConnect = (done) => done();
  expect(outcomeOf(await invite())).toBe("ok");
});

test("a refusal is logged without the address that it quotes", async () => {
  behaviour.refuses = true;
  expect(outcomeOf(await post("/auth/magic-link", { email: "missing@example.com" }))).toBe("mail_failed");
  expect(shared.server.printed.join("")).toContain("EENVELOPE");
  expect(shared.server.printed.join("")).not.toContain("missing@");
});

test("sign-up does not wait for its mail", async () => {
  const answer = new Promise((resolve) => (behaviour.onConnect = resolve));
  const { email } = await signUpUser(shared.server);
  expect(mailTo(email)).toBeUndefined();
  (await answer)();
  await expect.poll(() => mailTo(email)?.subject, { timeout: 20_000 }).toMatch(/^Confirm your address/);
});

/** Invites while the mail server keeps its greeting back, and lets the server's patience run out. */
async function inviteSlowly(email) {
  const owner = await signUpInviter();
  const connected = new Promise((resolve) => (behaviour.onConnect = resolve));
  const timers = vi.spyOn(globalThis, "setTimeout");
  onTestFinished(() => timers.mockRestore());
  const inviting = call("POST /members", { as: owner, body: { email } });
  const greet = await connected;
  const [losePatience] = timers.mock.calls.findLast(([, delayMs]) => delayMs === patienceMs);
  losePatience();
  return { reply: (await inviting).body, greet };
}

test("an invitation is reported as sent while a slow mail server is still at it, and its link then works", async () => {
  const email = sampleEmail();
  const { reply, greet } = await inviteSlowly(email);
  expect([reply, mailTo(email)]).toMatchObject([{ delivery: "sent", member: { email } }, undefined]);
  greet();
  await expect.poll(() => mailTo(email), { timeout: 20_000 }).toBeDefined();
  expect((await shared.redeemLink(parseMailedLink(mailTo(email).text))).body.account.membership.role).toBe(
    "technician",
  );
});

test("a mail that fails after it was reported as sent is logged", async () => {
  const { greet } = await inviteSlowly(sampleEmail());
  greet(new Error("Closed for repairs"));
  await expect.poll(() => shared.server.printed.join(""), { timeout: 20_000 }).toContain("reported as sent has failed");
});

test.each([
  ["smtp://app:secret@mail.example.com", true],
  ["smtp://app:secret@mail.example.com?requireTLS=false&ignoreTLS=true", true],
  ["smtp://app:secret@127.0.0.1.example.com", true],
  ["smtp://mail.example.com?requireTLS=true", true],
  ["smtp://mail.example.com", false],
  ["smtp://app:secret@localhost:25", false],
  ["smtp://app:secret@[::1]:25", false],
])("%s requires TLS: %s", (url, required) => {
  expect(Boolean(smtpTransport(url).options.requireTLS)).toBe(required);
});

test("printed mail cannot command the terminal", async () => {
  shared.server.settings.smtpUrl = undefined;
  const receipt = await sendMail(shared.server.context, {
    to: "pat@example.com",
    subject: "\u001b[2J",
    text: "one\ntwo",
  });
  expect(receipt).toEqual({ delivery: "printed" });
  expect(shared.server.printed.at(-1)).toContain("\uFFFD[2J\n\none\ntwo");
});

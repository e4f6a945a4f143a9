// Accounts for tests, made through the API as users make them.
import { randomUUID } from "node:crypto";
import { parseMailedLink } from "@restoration/core/protocol/mailedLink";

export const samplePassword = "sample-password";

export const sampleEmail = (name = "user") => `${name}-${randomUUID().slice(0, 8)}@example.com`;

async function succeed(server, route, options) {
  const { status, body } = await server.call(route, options);
  if (status !== 200) throw new Error(`${route} answered ${status}: ${body.message}`);
  return body;
}

const asUser = ({ accessToken, refreshToken, account: { userId, email, membership } }) => {
  return { email, password: samplePassword, userId, ...membership, accessToken, refreshToken };
};

/** The newest mail that the server printed for an address: its text, its code and what its link holds. */
export function lastMailTo(server, email) {
  const heading = `Mail to ${email} `;
  const printed = server.printed.findLast((chunk) => chunk.includes(heading));
  if (!printed) throw new Error(`No mail was printed for ${email}`);
  // A server in another process can deliver several mails in one chunk.
  const text = printed.slice(printed.lastIndexOf(heading));
  return { text, code: /code in the app: (\d+)/.exec(text)?.[1], ...parseMailedLink(text) };
}

/** A user with no company. */
export async function signUpUser(server, email = sampleEmail()) {
  return asUser(await succeed(server, "POST /auth/signup", { body: { email, password: samplePassword } }));
}

export async function signUpOwner(server, company = {}) {
  const user = await signUpUser(server, sampleEmail("owner"));
  const { id } = await succeed(server, "POST /company", { as: user, body: { name: "Sample Restoration", ...company } });
  return { ...user, companyId: id, role: "owner" };
}

/** Proves the user's address, and keeps their password and sign-ins. */
export async function confirmAddress(server, user) {
  const { email, password } = user;
  await succeed(server, "POST /auth/magic-link", { body: { email, reason: "confirm" } });
  const proof = { token: lastMailTo(server, email).token };
  await succeed(server, "POST /auth/redeem", { body: { email, proof, password } });
  return user;
}

/** An owner who may invite. */
export const signUpConfirmedOwner = async (server, company) =>
  confirmAddress(server, await signUpOwner(server, company));

/** Also invites a removed technician back, given their address. */
export async function addTechnician(server, owner, email = sampleEmail("technician")) {
  if (!(await succeed(server, "GET /account", { as: owner })).emailProven) await confirmAddress(server, owner);
  const { member } = await succeed(server, "POST /members", { as: owner, body: { email } });
  const body = { email, proof: { token: lastMailTo(server, email).token }, password: samplePassword };
  return { ...asUser(await succeed(server, "POST /auth/redeem", { body })), memberId: member.id };
}

export const removeTechnician = (server, owner, technician) =>
  succeed(server, `DELETE /members/${technician.memberId}`, { as: owner });

/** Renews a test user's tokens in place, for a test that has moved the server's clock past their 15 minutes. */
export async function renewTokens(server, user) {
  return Object.assign(
    user,
    await succeed(server, "POST /auth/refresh", { body: { refreshToken: user.refreshToken } }),
  );
}

// Signing in, and the signed-in user's own account.
import { z } from "zod";
import { companyEntity } from "../records/company";
import { emailAddress, instant, recordId } from "../records/fields";
import { limits } from "../records/limits";
import { memberRole } from "../records/member";
import { defineEndpoint } from "./endpoint";

export const shortestPassword = 8;
export const codeDigits = 8;

/** Names the company that a call is meant for. The server refuses the call if its caller is now in another. */
export const companyHeader = "x-company-id";

const anyPassword = z.string().max(limits.nameCharacters, `Use at most ${limits.nameCharacters} characters`);
export const typedPassword = anyPassword.min(1, "Enter your password");
export const newPassword = anyPassword.min(shortestPassword, `Use at least ${shortestPassword} characters`);

export const optionalPassword = z
  .string()
  .transform((typed) => typed || undefined)
  .pipe(newPassword.optional());

export const mailedCode = z
  .string()
  .overwrite((typed) => typed.normalize("NFKC").replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${codeDigits}}$`), `Enter the ${codeDigits} digits from the e-mail`);

const token = z.string().min(1).max(2_000);

export const accountSchema = z.object({
  userId: recordId,
  email: z.string(),
  /** Whether the user has redeemed a link or code mailed to this address. */
  emailProven: z.boolean(),
  hasPassword: z.boolean(),
  membership: z.object({ companyId: recordId, role: memberRole }).nullable(),
  /** Companies that the user has left at some time, or that are gone. */
  formerCompanyIds: z.array(recordId),
  /** Those of them that have been deleted. A company that the server merely does not know is never among them. */
  deletedCompanyIds: z.array(recordId).default([]),
  /** When the user was last removed from each of the others, as far as the server knows. */
  removedAt: z.record(recordId, instant).default({}),
  invitations: z.array(z.object({ id: recordId, companyName: z.string() })),
});

export type Account = z.infer<typeof accountSchema>;
export type Invitation = Account["invitations"][number];

export const tokenPair = z.object({ accessToken: token, refreshToken: token });
export type TokenPair = z.infer<typeof tokenPair>;

const signedIn = tokenPair.extend({ account: accountSchema });
export type SignedIn = z.infer<typeof signedIn>;

/** A trial server prints mail in its terminal, and the app must say so. */
export const mailReceipt = z.object({ delivery: z.enum(["sent", "printed"]) });
export type MailReceipt = z.infer<typeof mailReceipt>;

export const signUpEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/signup",
  summary: "Makes an account and signs in to it",
  caller: "anyone",
  body: z.object({ email: emailAddress, password: newPassword }),
  reply: signedIn,
});

export const signInEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/signin",
  summary: "Signs in with a password",
  caller: "anyone",
  body: z.object({ email: emailAddress, password: typedPassword }),
  reply: signedIn,
});

export const refreshEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/refresh",
  summary: "Gives new tokens. The old refresh token stays good until its successor is used",
  caller: "anyone",
  body: z.object({ refreshToken: token }),
  reply: tokenPair,
});

export const signOutEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/signout",
  summary: "Ends the sign-in that a refresh token belongs to",
  caller: "anyone",
  body: z.object({ refreshToken: token }),
});

export const accountFateEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/fate",
  summary: "Whether a refused refresh token's account was deleted. False for one that the server merely does not know",
  caller: "anyone",
  body: z.object({ refreshToken: token }),
  reply: z.object({ deleted: z.boolean() }),
});

export const deletedCompaniesEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/deleted-companies",
  summary: "Which of these companies were deleted. One that the server merely does not know is never among them",
  caller: "anyone",
  body: z.object({ companyIds: z.array(recordId) }),
  reply: z.object({ deletedIds: z.array(recordId) }),
});

export const magicLinkEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/magic-link",
  summary: "Mails a link and a code that sign in, or sign up a new address",
  caller: "anyone",
  body: z.object({
    email: emailAddress,
    reason: z
      .enum(["signIn", "confirm", "reset"])
      .default("signIn")
      .describe("What it is for. A reset makes no account"),
  }),
  reply: mailReceipt,
});

export const redeemEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/redeem",
  summary: "Signs in with a mailed link's token or a mailed code, once",
  caller: "anyone",
  body: z.object({
    email: emailAddress,
    proof: z.union([z.object({ token }), z.object({ code: mailedCode })]),
    password: newPassword.optional().describe("The account's password, or a new one to replace it"),
    refreshToken: token.optional().describe("The sign-in that the caller already holds"),
  }),
  reply: signedIn.extend({
    passwordToken: token.optional().describe("Given if the password was cancelled. Redeem it with a new one"),
    invitationId: recordId.optional().describe("The mail's invitation, if the user must first leave their company"),
  }),
});

export const accountEndpoint = defineEndpoint({
  method: "GET",
  path: "/account",
  summary: "The caller's account, company and invitations",
  caller: "user",
  reply: accountSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/account",
  summary: "Deletes the caller's account and, for an owner, the company with all its records and files",
  caller: "user",
  body: z.object({ password: anyPassword.describe("Empty for an account that has none") }),
});

export const createCompanyEndpoint = defineEndpoint({
  method: "POST",
  path: "/company",
  summary: "Makes a company, with the caller as its owner",
  caller: "user",
  body: companyEntity.fields.partial().extend({ name: companyEntity.fields.shape.name }),
  reply: companyEntity.record,
});

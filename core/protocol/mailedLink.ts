// The links in our mail. Their secret is in the fragment, which no browser sends to a server.
import { z } from "zod";
import { emailAddress } from "../records/fields";

const appScheme = "restorationjobs";
export const appLinkBase = `${appScheme}://sign-in`;

const mailedLink = z.object({
  reason: z.enum(["signIn", "confirm", "reset", "invitation"]),
  email: emailAddress,
  token: z.string().min(1),
});

export type MailedLink = z.infer<typeof mailedLink>;

export const formatMailedLink = (base: string, { reason, email, token }: MailedLink) =>
  `${base}#reason=${reason}&email=${encodeURIComponent(email)}&token=${token}`;

/** Null for any other address, and for a link that a mail program has damaged. */
export function parseMailedLink(address: string) {
  const [, reason, email = "", token] = /#reason=(\w+)&email=([^&]+)&token=([\w-]+)/.exec(address) ?? [];
  try {
    return mailedLink.safeParse({ reason, email: decodeURIComponent(email), token }).data ?? null;
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

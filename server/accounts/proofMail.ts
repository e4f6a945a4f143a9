// The words of the mails that carry a link and a code.
import { appLinkBase, formatMailedLink } from "@restoration/core/protocol/mailedLink";
import type { Mail } from "../mail/mailer";
import type { Settings } from "../settings";
import { proofLives, type Proof } from "./proofs";

const appName = "Restoration Jobs";

function proofMail({ publicUrl }: Settings, proof: Proof, subject: string, opening: string): Mail {
  const paragraphs = [
    opening,
    `Type this code in the app: ${proof.code}`,
    `Or open this link:\n${formatMailedLink(new URL(publicUrl).href, proof)}`,
    `This works once, within ${proofLives[proof.reason].words}. If you did not expect it, ignore it and do not pass it on.`,
    // Last, because most mail apps do not make it tappable.
    `The same link, straight to the phone app:\n${formatMailedLink(appLinkBase, proof)}`,
  ];
  return { to: proof.email, subject, text: paragraphs.join("\n\n") };
}

const wording = {
  signIn: [`Sign in to ${appName}`, "Here is the sign-in that you asked for."],
  confirm: [`Confirm your address for ${appName}`, "Confirm that this address is yours."],
  reset: [`Choose a new password for ${appName}`, "A new password signs you out on your other devices."],
} as const;

export function requestedMail(settings: Settings, proof: Proof, reason: keyof typeof wording) {
  const [subject, opening] = wording[reason];
  return proofMail(settings, proof, subject, opening);
}

export function noAccountMail({ openSignUp }: Settings, to: string): Mail {
  const paragraphs = [
    `A code was asked for, but ${appName} has no account for this address. You may have signed up with another.`,
    openSignUp
      ? "To make a new account, choose Sign up in the app."
      : "To join, ask your company's owner to invite you.",
    "If you did not expect this, ignore it.",
  ];
  return { to, subject: `No ${appName} account has this address`, text: paragraphs.join("\n\n") };
}

export const invitationMail = (settings: Settings, proof: Proof, companyName: string, ownerEmail: string) =>
  proofMail(
    settings,
    proof,
    `Join ${companyName} on ${appName}`,
    `${ownerEmail} has invited you to join ${companyName} as a technician.`,
  );

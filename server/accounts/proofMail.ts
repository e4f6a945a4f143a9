// The words of the mails that carry a link and a code.
import { appLinkBase, formatMailedLink } from "@restoration/core/protocol/mailedLink";
import type { Mail } from "../mail/mailer";
import type { Settings } from "../settings";
import { proofLives, type Proof } from "./proofs";

const appName = "Restoration Jobs";

function proofMail({ publicUrl }: Settings, proof: Proof, subject: string, opening: string): Mail {
  const paragraphs = [
    opening,
    `On your phone, open this link:\n${formatMailedLink(appLinkBase, proof)}`,
    `Or in a browser:\n${formatMailedLink(new URL(publicUrl).href, proof)}`,
    `Or type this code in the app: ${proof.code}`,
    `This works once, within ${proofLives[proof.reason].words}. If you did not expect it, ignore it and do not pass it on.`,
  ];
  return { to: proof.email, subject, text: paragraphs.join("\n\n") };
}

export const signInMail = (settings: Settings, proof: Proof) =>
  proofMail(settings, proof, `Sign in to ${appName}`, "Here is the sign-in that you asked for.");

export const confirmMail = (settings: Settings, proof: Proof) =>
  proofMail(settings, proof, `Confirm your address for ${appName}`, "Confirm that this address is yours.");

export const invitationMail = (settings: Settings, proof: Proof, companyName: string, ownerEmail: string) =>
  proofMail(
    settings,
    proof,
    `Join ${companyName} on ${appName}`,
    `${ownerEmail} has invited you to join ${companyName} as a technician.`,
  );

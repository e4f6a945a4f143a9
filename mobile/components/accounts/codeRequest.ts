// A mailed code that the user has asked for and has yet to type.
import type { MailReceipt } from "@restoration/core/protocol/accounts";
import { appSession } from "@/stores/appSession";

export interface CodeRequest extends MailReceipt {
  email: string;
  setsPassword: boolean;
}

export async function requestCode(email: string, setsPassword: boolean): Promise<CodeRequest> {
  return { email, setsPassword, ...(await appSession().session.requestMail(email, setsPassword)) };
}

export const describeDelivery = ({ delivery }: MailReceipt, what: string, email: string) =>
  delivery === "sent"
    ? `We sent ${what} to ${email}.`
    : `This is a trial server, so ${what} for ${email} was printed in its terminal instead of being mailed.`;

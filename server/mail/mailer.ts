// Sends mail by SMTP or, where no SMTP server is set, prints it. Mail is plain text, so users' words stay words.
import type { MailReceipt } from "@restoration/core/protocol/accounts";
import { AppError } from "@restoration/core/protocol/errors";
import { createTransport } from "nodemailer";
import type { ServerContext } from "../context";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

// Short enough that the app, which waits 30 seconds, hears why a stalled mail server failed.
const stepTimeoutMs = 10_000;

/** A control character in a company's name could command the terminal. */
const printable = (text: string) => text.replace(/(?!\n)\p{Cc}/gu, "\uFFFD");

export async function sendMail({ settings, output }: ServerContext, { to, subject, text }: Mail): Promise<MailReceipt> {
  if (!settings.smtpUrl) {
    output.write(printable(`\n--- Mail to ${to} ---\n${subject}\n\n${text}\n--- End of mail ---\n\n`));
    return { delivery: "printed" };
  }
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: stepTimeoutMs,
    greetingTimeout: stepTimeoutMs,
    socketTimeout: stepTimeoutMs,
  });
  try {
    // As an object, the address is never read as a list of several.
    await transport.sendMail({ from: settings.mailFrom, to: { name: "", address: to }, subject, text });
  } catch (cause) {
    throw new AppError("mail_failed", undefined, { cause });
  }
  return { delivery: "sent" };
}

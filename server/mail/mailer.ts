// Sends mail by SMTP or, where no SMTP server is set, prints it. Mail is plain text, so users' words stay words.
import type { MailReceipt } from "@restoration/core/protocol/accounts";
import { AppError } from "@restoration/core/protocol/errors";
import { createTransport } from "nodemailer";
import type { ServerContext } from "../context";
import { describeForLog } from "../http/errorReplies";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const stepTimeoutMs = 10_000;

// Longer than a step, so that a silent mail server is reported, and well short of the 30 seconds that the app waits.
export const patienceMs = 15_000;

const loopback = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export function smtpTransport(url: string) {
  const { password, hostname } = new URL(url);
  return createTransport({
    url,
    // Otherwise whoever is on the path can hide the offer of STARTTLS, and read the password.
    requireTLS: (password !== "" && !loopback.test(hostname)) || undefined,
    connectionTimeout: stepTimeoutMs,
    greetingTimeout: stepTimeoutMs,
    socketTimeout: stepTimeoutMs,
  });
}

/** A control character in a company's name could command the terminal. */
const printable = (text: string) => text.replace(/(?!\n)\p{Cc}/gu, "\uFFFD");

/** A mail server that is slow, but still answering, is left to finish after the reply. */
export async function sendMail({ settings, output }: ServerContext, { to, subject, text }: Mail): Promise<MailReceipt> {
  if (!settings.smtpUrl) {
    output.write(printable(`\n--- Mail to ${to} ---\n${subject}\n\n${text}\n--- End of mail ---\n\n`));
    return { delivery: "printed" };
  }
  // As an object, the address is never read as a list of several.
  const message = { from: settings.mailFrom, to: { name: "", address: to }, subject, text };
  const sending = smtpTransport(settings.smtpUrl).sendMail(message);
  const logLateFailure = (error: unknown) =>
    output.write(`A mail that was reported as sent has failed: ${describeForLog(error).message}\n`);
  await new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => {
      sending.catch(logLateFailure);
      resolve();
    }, patienceMs);
    const refuse = (cause: unknown) => reject(new AppError("mail_failed", undefined, { cause }));
    void sending.then(() => resolve(), refuse).finally(() => clearTimeout(timer));
  });
  return { delivery: "sent" };
}

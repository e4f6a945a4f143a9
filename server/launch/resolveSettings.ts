// Turns the checked environment into settings, filling in what each mode assumes.
import { isIPv6 } from "node:net";
import { resolve } from "node:path";
import type { Settings } from "../settings";
import { keptSecret } from "./dataFolder";
import type { Variables } from "./environment";

/** Where a browser on this machine finds the server. */
/** However little room its files get, a company's readings still sync. */
const leastRecordQuota = 1024 ** 3;

export function localAddress(host: string, port: number) {
  const reachable = host === "0.0.0.0" || host === "::" ? "127.0.0.1" : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

export function resolveSettings(mode: Settings["mode"], variables: Variables): Settings {
  const isTrial = mode === "trial";
  const dataDir = resolve(variables.DATA_DIR);
  const mailDomain = variables.PUBLIC_URL ? new URL(variables.PUBLIC_URL).hostname : "localhost";
  return {
    mode,
    dataDir,
    databaseUrl: variables.DATABASE_URL,
    secret: variables.SECRET ?? keptSecret(dataDir),
    publicUrl: variables.PUBLIC_URL ?? localAddress(variables.HOST, variables.PORT),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM ?? `no-reply@${mailDomain}`,
    openSignUp: variables.OPEN_SIGN_UP,
    testStore: variables.TEST_STORE ?? isTrial,
    browserPrinting: variables.BROWSER_PRINTING ?? isTrial,
    billingContact: variables.BILLING_CONTACT,
    termsUrl: variables.TERMS_URL,
    privacyUrl: variables.PRIVACY_URL,
    trustProxy: variables.TRUST_PROXY ?? false,
    mailsPerCaller: variables.MAILS_PER_CALLER,
    storageQuota: { free: variables.FREE_STORAGE_GB, paid: variables.PAID_STORAGE_GB },
    recordQuota: {
      free: Math.max(variables.FREE_STORAGE_GB, leastRecordQuota),
      paid: Math.max(variables.PAID_STORAGE_GB, leastRecordQuota),
    },
    diskReserve: variables.DISK_RESERVE_GB,
    logLevel: variables.LOG_LEVEL,
  };
}

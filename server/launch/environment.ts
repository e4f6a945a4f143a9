// The environment variables that a server reads: their checks, defaults and help, declared once.
import { isIP } from "node:net";
import { z } from "zod";
import type { Settings } from "../settings";
import { LaunchError } from "./LaunchError";

const webAddress = z.url({ protocol: /^https?$/, error: "must start with https:// or http://" });
const startingWith = (scheme: RegExp, example: string) =>
  z.string().refine((text) => scheme.test(text), `must look like ${example}`);
const port = z
  .string()
  .refine((text) => /^\d+$/.test(text) && Number(text) <= 65535, "must be a number from 0 to 65535")
  .transform(Number);
const onOrOff = z.stringbool({ error: "must be on or off" });
const gigabytes = z
  .string()
  .regex(/^\d+(\.\d+)?$/, "must be a number of gigabytes, such as 2 or 0.5")
  .transform((text) => Math.round(Number(text) * 1024 ** 3));
const isProxy = (entry: string) =>
  ["loopback", "linklocal", "uniquelocal"].includes(entry) || isIP(entry.replace(/\/\d{1,3}$/, "")) !== 0;

const variables = z.object({
  PORT: port.default(3000).describe("Port to listen on (3000)"),
  HOST: z.string().default("127.0.0.1").describe("Address to listen on (127.0.0.1)"),
  DATA_DIR: z.string().default(".data").describe("Folder for photos and PDFs, and a trial's database (.data)"),
  DATABASE_URL: startingWith(/^postgres(ql)?:\/\//, "postgres://user:password@host/database")
    .optional()
    .describe("PostgreSQL; a trial without it uses an embedded one"),
  SMTP_URL: startingWith(/^smtps?:\/\/./, "smtps://user:password@host")
    .optional()
    .describe("Mail server; a trial without it prints each mail"),
  PUBLIC_URL: webAddress
    .pipe(z.string().refine((text) => new URL(text).pathname === "/", "must have no path"))
    .transform((text) => new URL(text).origin)
    .optional()
    .describe("Address at which people reach this server"),
  SECRET: z
    .string()
    .min(32, 'must be 32 characters or more; "openssl rand -hex 32" makes one')
    .optional()
    .describe("Signs tokens, 32 characters or more; a trial makes its own"),
  MAIL_FROM: z.string().includes("@", "must be an e-mail address").optional().describe("Sender of mail"),
  TRUST_PROXY: z
    .string()
    .refine((list) => list.split(/\s*,\s*/).every(isProxy), 'must list addresses or ranges, or be "loopback"')
    .optional()
    .describe('Addresses of your reverse proxies, such as "loopback" (none)'),
  MAILS_PER_CALLER: z
    .string()
    .regex(/^[1-9]\d*$/, "must be a whole number, 1 or more")
    .transform(Number)
    .default(40)
    .describe("Sign-ups and mails from one network address in 15 minutes (40)"),
  FREE_STORAGE_GB: gigabytes.prefault("2").describe("Files that a company may store before it has paid (2)"),
  PAID_STORAGE_GB: gigabytes.prefault("200").describe("The same once it has paid or been granted anything (200)"),
  DISK_RESERVE_GB: gigabytes.optional().describe("Disk that uploads leave free (1, or a tenth of a small disk)"),
  OPEN_SIGN_UP: onOrOff.default(true).describe("Off, only the invited can sign up, and no company is added (on)"),
  BILLING_CONTACT: z.string().optional().describe("Whom the Unlock screen says to ask, where no store is on"),
  TERMS_URL: webAddress.optional().describe("Terms, linked from the Unlock screen"),
  PRIVACY_URL: webAddress.optional().describe("Privacy policy, linked from Sign up, Settings and Unlock"),
  TEST_STORE: onOrOff.optional().describe("Free test purchases and the test clock (on only in a trial)"),
  BROWSER_PRINTING: onOrOff.optional().describe("Print the browser app's PDFs here (on only in a trial)"),
  CHROMIUM_PATH: z.string().optional().describe("Chromium for that printing (found on the PATH)"),
  METRICS_PORT: port.optional().describe("Port for Prometheus metrics, at /metrics (none)"),
  METRICS_HOST: z.string().default("127.0.0.1").describe("Address for that port (127.0.0.1)"),
  LOG_LEVEL: z
    .enum(["silent", "warn", "info"], "must be silent, warn or info")
    .default("warn")
    .describe("silent, warn, or info for a line a request (warn)"),
});

export type Variables = z.output<typeof variables>;

export const neededInProduction = ["DATABASE_URL", "SMTP_URL", "PUBLIC_URL", "SECRET"] as const;

export const variableHelp = Object.entries(variables.shape).map(([name, { description }]) => ({ name, description }));

/** Names every problem at once, and never repeats a value: some hold passwords. */
export function readVariables(mode: Settings["mode"], environment: NodeJS.ProcessEnv): Variables {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, text]) => [name, text?.trim() || undefined]),
  );
  const missing = mode === "production" ? neededInProduction.filter((name) => !given[name]) : [];
  const { data, error } = variables.safeParse(given);
  if (data && missing.length === 0) return data;

  const problems = [
    ...missing.map((name) => `${name} is missing`),
    ...(error?.issues ?? []).map(({ path, message }) => `${path.join()} ${message}`),
  ];
  throw new LaunchError([...problems, "Run with --help to see every setting."].join("\n"));
}

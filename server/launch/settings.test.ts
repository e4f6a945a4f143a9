import { expect, test } from "vitest";
import { readVariables } from "./environment";
import { resolveSettings } from "./resolveSettings";

const production = {
  DATABASE_URL: "postgres://app:hunter2@db.example.com/app",
  SMTP_URL: "smtps://app:hunter2@mail.example.com",
  PUBLIC_URL: "https://reports.example.com/",
  SECRET: "s".repeat(32),
};
const settingsFor = (mode, environment) => resolveSettings(mode, readVariables(mode, environment));

test("production is safe by default", () => {
  expect(settingsFor("production", production)).toMatchObject({
    testStore: false,
    browserPrinting: false,
    trustProxy: false,
    mailsPerCaller: 40,
    storageQuota: { free: 2 * 1024 ** 3, paid: 200 * 1024 ** 3 },
    publicUrl: "https://reports.example.com",
    mailFrom: "no-reply@reports.example.com",
  });
});

test("a trial listens only on loopback, with the test store on and no mail server", () => {
  expect(settingsFor("trial", { SECRET: production.SECRET, PORT: " " })).toMatchObject({
    testStore: true,
    browserPrinting: true,
    smtpUrl: undefined,
    publicUrl: "http://127.0.0.1:3000",
  });
});

test("a blank setting counts as missing", () => {
  expect(() => readVariables("production", { ...production, SMTP_URL: "  " })).toThrow(/^SMTP_URL is missing\nRun/);
});

test.each([
  ["PORT", "80a"],
  ["PORT", "70000"],
  ["FREE_STORAGE_GB", "2 GB"],
  ["MAILS_PER_CALLER", "none"],
  ["DATABASE_URL", "mysql://app:hunter2@db.example.com"],
  ["SMTP_URL", "mail.example.com"],
  ["PUBLIC_URL", "reports.example.com"],
  ["PUBLIC_URL", "https://example.com/reports"],
  ["SECRET", "hunter2"],
  ["TRUST_PROXY", "true"],
  ["TERMS_URL", "javascript:alert(1)"],
  ["TEST_STORE", "maybe"],
])("%s=%s is refused by name, without repeating the value", (name, value) => {
  const read = () => readVariables("production", { ...production, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must`));
  expect(read).not.toThrow(value);
});

test("proxies are named by address, range or kind", () => {
  const TRUST_PROXY = "loopback, 192.0.2.0/24,::1";
  expect(settingsFor("production", { ...production, TRUST_PROXY }).trustProxy).toBe(TRUST_PROXY);
});

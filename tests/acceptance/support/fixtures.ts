// Playwright's `test`, with a real trial server, a company of the test's own, and its phones.
import { rm } from "node:fs/promises";
import { test as base, expect } from "@playwright/test";
import { createTestDatabase } from "@restoration/server/testing/testDatabase";
import { scratchFolder, startServerProcess } from "../../support/serverProcess";
import { letCallsBeCut, signIn } from "./device";

export { expect };

/** Fails the test if the app throws, or breaks its content security policy. */
async function watchForCrashes(context, crashes) {
  context.on("weberror", (failure) => crashes.push(failure.error().stack));
  context.on("console", (message) => {
    if (/violates.*Content Security Policy/.test(message.text())) crashes.push(message.text());
  });
  // A refused eval that is caught is logged nowhere.
  await context.addInitScript(() =>
    addEventListener("securitypolicyviolation", ({ blockedURI }) =>
      console.error(`${blockedURI} violates the Content Security Policy`),
    ),
  );
}

export const test = base.extend({
  /** Shared by a worker's tests, which keep apart by each having a company. */
  server: [
    async ({ playwright: _ }, provide) => {
      const dataDir = await scratchFolder();
      const database = await createTestDatabase(dataDir);
      const server = await startServerProcess({ env: { DATA_DIR: dataDir, DATABASE_URL: database.databaseUrl } });
      await provide(server);
      await server.close();
      await database.drop();
      await rm(dataDir, { recursive: true });
    },
    { scope: "worker", timeout: 180_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  context: async ({ context }, provide) => {
    await letCallsBeCut(context);
    await provide(context);
  },

  crashes: [
    async ({ context }, provide) => {
      const crashes = [];
      await watchForCrashes(context, crashes);
      await provide(crashes);
      expect(crashes).toEqual([]);
    },
    { auto: true },
  ],

  /** The owner of a new, empty company. */
  owner: async ({ server }, provide) => {
    const { signUpOwner } = await import("@restoration/server/testing/accounts");
    await provide(await signUpOwner(server));
  },

  /** `await openDevice(account)` is one more phone, with storage of its own, signed in and at the jobs list. */
  openDevice: async ({ browser, crashes }, provide) => {
    const contexts = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await watchForCrashes(context, crashes);
      await letCallsBeCut(context);
      const page = await context.newPage();
      if (account) await signIn(page, account);
      return page;
    });
    for (const context of contexts) await context.close();
  },
});

import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("mobile", import.meta.url)) } },
  test: {
    include: ["{core,server,tests}/**/*.test.ts"],
    // Many tests run on the real clock and real sockets. A retried one is marked in the output.
    retry: process.env.CI ? 1 : 0,
    // Generous, because tests start real databases and servers and must also pass on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("mobile", import.meta.url)) } },
  test: {
    include: ["{core,server,tests}/**/*.test.ts"],
    // Generous, because tests start real databases and servers and must also pass on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

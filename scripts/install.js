// Installs whatever the tests and benchmarks need and this machine lacks.
import { enableTypeScript } from "./support/dependencies.js";

await enableTypeScript();
const { ensureChromium, ensurePostgres } = await import("./support/systemPackages.js");
ensureChromium();
ensurePostgres();

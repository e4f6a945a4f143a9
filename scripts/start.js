// `npm start`: from a fresh clone to a running trial.
import { enableTypeScript } from "./support/dependencies.js";
import { ensureWebApp } from "./support/webApp.js";

await enableTypeScript();
ensureWebApp();
// In this process, which package.json starts with "exec", so that a signal to `npm start` reaches the server.
process.argv.splice(2, 0, "trial");
await import("../server/cli.ts");

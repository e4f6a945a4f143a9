// Builds what the npm package ships: the command as one bundle in dist/, its migrations, and the browser app.
import { cpSync, readFileSync, rmSync } from "node:fs";
import { join, relative } from "node:path";
import { announce, root } from "./support/commands.js";
import { ensureDependencies } from "./support/dependencies.js";
import { ensureWebApp } from "./support/webApp.js";

// An install from a git URL runs no hook but "prepare", which npm also runs when a developer installs in a clone.
const command = process.env.npm_command;
const startedIn = process.env.INIT_CWD ?? root;
if (command && command !== "pack" && !relative(root, startedIn).startsWith("..")) process.exit(0);

ensureDependencies();
ensureWebApp();

announce("Bundling the server");
const { build } = await import("esbuild");
const { dependencies } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));
const output = join(root, "dist");
rmSync(output, { recursive: true, force: true });
await build({
  entryPoints: [join(root, "server", "cli.ts")],
  outdir: output,
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // These carry native code or data files, so npm installs them beside the bundle.
  external: Object.keys(dependencies),
  banner: { js: 'const require = (await import("node:module")).createRequire(import.meta.url);' },
  logLevel: "warning",
});
cpSync(join(root, "server", "database", "migrations"), join(output, "migrations"), { recursive: true });

// Writes the next numbered migration for the server's tables and for the phone's.
// With --squash, it rewrites the first one instead; that is only right until a version has been released.
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";

const squash = process.argv.includes("--squash");
const phoneFolder = "mobile/database/migrations";

const scriptsIn = (folder) =>
  (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => name.endsWith(".sql"))
    .sort()
    .map((name) => readFileSync(`${folder}/${name}`, "utf8"));

function generate(dialect, tables, folder) {
  const out = squash ? "node_modules/.cache/squashed-migrations" : folder;
  if (squash) rmSync(out, { recursive: true, force: true });
  const options = ["--dialect", dialect, "--schema", tables, "--out", out, ...(squash ? ["--name", "initial"] : [])];
  execFileSync("npx", ["drizzle-kit", "generate", ...options], { stdio: "inherit" });
  if (scriptsIn(out).length === 0) throw new Error(`drizzle-kit wrote nothing for ${tables}`);
  if (!squash || scriptsIn(out).join() === scriptsIn(folder).join()) return;
  rmSync(folder, { recursive: true, force: true });
  cpSync(out, folder, { recursive: true });
}

generate("postgresql", "./server/*/tables.ts", "server/database/migrations");
generate("sqlite", "./mobile/database/tables/*.ts", phoneFolder);

// A phone has no folder to read at run time, so its migrations are also bundled as data.
const statements = scriptsIn(phoneFolder).map((script) =>
  script.split("--> statement-breakpoint").map((s) => s.trim()),
);
writeFileSync(`${phoneFolder}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);

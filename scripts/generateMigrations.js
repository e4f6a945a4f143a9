// Writes the next numbered migration for the server's tables and for the phone's.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

const phoneFolder = "mobile/database/migrations";

const generate = (dialect, tables, folder) =>
  execFileSync("npx", ["drizzle-kit", "generate", "--dialect", dialect, "--schema", tables, "--out", folder], {
    stdio: "inherit",
  });

generate("postgresql", "./server/*/tables.ts", "server/database/migrations");
generate("sqlite", "./mobile/database/tables/*.ts", phoneFolder);

// A phone has no folder to read at run time, so its migrations are also bundled as data.
const statements = readdirSync(phoneFolder)
  .filter((name) => name.endsWith(".sql"))
  .sort()
  .map((name) => readFileSync(`${phoneFolder}/${name}`, "utf8"))
  .map((script) => script.split("--> statement-breakpoint").map((statement) => statement.trim()));
writeFileSync(`${phoneFolder}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);

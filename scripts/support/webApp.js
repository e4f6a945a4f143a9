// Builds the browser app into mobile/dist, unless that already holds a build of the same sources.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { announce, root, runOrExit } from "./commands.js";

const app = join(root, "mobile");
const output = join(app, "dist");
const hashFile = ".sources";
const notSource = /^(\..*|node_modules|dist|android|ios|__tests__|testing|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function filesUnder(folder, isWanted = () => true) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => isWanted(entry.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, isWanted) : [path];
    })
    .sort();
}

function hashSources() {
  const sources = [app, join(root, "core")].flatMap((folder) => filesUnder(folder, (name) => !notSource.test(name)));
  const hash = createHash("sha256");
  for (const file of [...sources, join(root, "package-lock.json")]) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  const buildSettings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return hash.update(JSON.stringify(buildSettings.sort())).digest("hex");
}

function listFilesForServiceWorker(folder, id) {
  const files = filesUnder(folder)
    .map((path) => `/${relative(folder, path)}`)
    .filter((path) => /^\/(_expo|assets)\//.test(path));
  const worker = join(folder, "service-worker.js");
  writeFileSync(worker, `self.build = ${JSON.stringify({ id, files })};\n${readFileSync(worker, "utf8")}`);
}

function precompress(folder) {
  for (const file of filesUnder(folder).filter((path) => /\.(js|css|wasm|ttf)$/.test(path))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }));
  }
}

export function ensureWebApp() {
  const sources = hashSources();
  const builtFrom = join(output, hashFile);
  if (existsSync(builtFrom) && readFileSync(builtFrom, "utf8") === sources) return;

  announce("Building the browser app (a minute or two, the first time)");
  // Built aside and then swapped in, so that a failed build leaves the last one whole.
  const staging = join(app, ".expo", `web-${process.pid}`);
  runOrExit("expo", ["export", "--platform", "web", "--output-dir", staging], { cwd: app });
  listFilesForServiceWorker(staging, sources);
  precompress(staging);
  writeFileSync(join(staging, hashFile), sources);
  rmSync(output, { recursive: true, force: true });
  renameSync(staging, output);
}

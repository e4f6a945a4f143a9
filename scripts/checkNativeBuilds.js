// Goes as far towards the phone builds as is possible without the platforms' SDKs, leaving nothing in the clone.
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { announce, root, runOrExit } from "./support/commands.js";
import { checkNativeProjects } from "./support/nativeProjects.js";

const app = join(root, "mobile");
const scratch = mkdtempSync(join(tmpdir(), "restoration-native-"));
process.on("exit", () => rmSync(scratch, { recursive: true }));

announce("Bundling the app for iOS and Android");
// Hermes' compiler is published for x64 Linux, but not for Arm Linux.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
const platforms = ["--platform", "ios", "--platform", "android"];
// Metro's usual cache is shared by every clone on the machine, yet remembers one clone's path to each DOM component.
const cache = join(root, "node_modules", ".cache", "native");
mkdirSync(cache, { recursive: true });
const output = ["--output-dir", join(scratch, "bundles")];
runOrExit("expo", ["export", ...platforms, ...bytecode, ...output], { cwd: app, env: { TMPDIR: cache } });

announce("Generating the native projects");
const generated = new Set(["node_modules", "dist", ".expo", "ios", "android"]);
cpSync(app, join(scratch, "mobile"), { recursive: true, filter: (path) => !generated.has(basename(path)) });
for (const shared of ["node_modules", "core"]) symlinkSync(join(root, shared), join(scratch, shared));
runOrExit("expo", ["prebuild", "--no-install"], { cwd: join(scratch, "mobile") });
checkNativeProjects(join(scratch, "mobile"));

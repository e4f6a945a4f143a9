// `npm test` runs every suite. Given a suite's name it runs that one, and passes further arguments to its runner.
import { join } from "node:path";
import { announce, root, runOrExit } from "./support/commands.js";
import { enableTypeScript } from "./support/dependencies.js";
import { ensureWebApp } from "./support/webApp.js";

const stdout = process.stdout;
const suites = {
  unit(args) {
    announce("Testing the rules, the server and the app's services");
    runOrExit("vitest", ["run", ...args], { stdout });
  },
  phone(args) {
    announce("Testing the components and the phone's adapters");
    runOrExit("jest", args, { stdout, cwd: join(root, "mobile") });
  },
  acceptance(args) {
    ensureWebApp();
    announce("Testing the whole app in Chromium");
    runOrExit("playwright", ["test", ...args], { stdout });
  },
};

await enableTypeScript();
const { ensureChromium } = await import("./support/systemPackages.js");
ensureChromium();

const [first, ...rest] = process.argv.slice(2);
if (first === undefined) for (const runSuite of Object.values(suites)) runSuite([]);
else if (Object.hasOwn(suites, first)) suites[first](rest);
else suites.unit([first, ...rest]);

import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "**/testing/**", "mobile/__tests__/**"];
const screenLibraries = ["react", "react/*", "react-*", "@react-*/*", "expo", "expo-*"];
const deviceLibraries = ["expo-*", "!expo-image", "!expo-status-bar", "@react-native-community/*", "@sentry/*"];
const forbidImports = (files, ignores, ...patterns) => ({
  files,
  ignores: [...tests, ...ignores],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns,
        paths: [
          { name: "lucide-react-native", allowTypeImports: true, message: "List the icon in constants/icons." },
          { name: "@shopify/flash-list", allowTypeImports: true, message: "Use components/shared/List." },
        ],
      },
    ],
  },
});
const serverCode = { group: ["@restoration/server/*", "node:*"], message: "The app shares only core with the server." };
const deviceCode = { group: deviceLibraries, message: "Only platform/ touches device APIs." };
// From the top down. Any layer may name a screen, by the types in navigation/routes.
const layers = [
  ["navigation", "screens"],
  ["components"],
  ["hooks"],
  ["stores"],
  ["platform"],
  ["services"],
  ["database"],
];
const layersAbove = (folder) => ({
  regex: `^(@/|(\\.\\./)+)(?!navigation/routes$)(${layers
    .slice(
      0,
      layers.findIndex((layer) => layer.includes(folder)),
    )
    .flat()
    .join("|")})/`,
  message: `Imports run downward: ${layers.map((layer) => layer.join(" and ")).join(", ")}.`,
});
const notInHermes = "The phone's engine, Hermes, lacks this, although Node and browsers have it.";
const missingMembers = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
];
const missingGlobals = ["window", "document", "navigator", "localStorage", "crypto", "Buffer", "Iterator"];

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", ".data/", "test-results/", "mobile/android/", "mobile/ios/"]),
  expo,
  {
    settings: { react: { version: "19.2" } },
    rules: {
      "no-empty": "error",
      // The type checker and the bundlers already resolve every import; these rules do it again, slowly.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/named": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{core,server,mobile}/**/*.{ts,tsx}"],
    ignores: tests,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unsafe-assignment": "error",
      "@typescript-eslint/no-unsafe-return": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-empty-function": "error",
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  {
    files: ["{core,mobile}/**/*.{ts,tsx}"],
    ignores: [...tests, "**/*.web.*", "mobile/platform/PdfPages.tsx"],
    rules: {
      "no-restricted-properties": ["error", ...missingMembers.map((member) => ({ ...member, message: notInHermes }))],
      "no-restricted-globals": ["error", ...missingGlobals.map((name) => ({ name, message: notInHermes }))],
    },
  },
  { files: ["mobile/public/*.js"], languageOptions: { globals: { caches: "readonly" } } },
  forbidImports(["core/**"], [], {
    group: [...screenLibraries, "node:*", "@/*", "@restoration/server/*"],
    message: "Core is pure TypeScript: no React, Expo, Node or I/O.",
  }),
  forbidImports(["server/**"], [], {
    group: [...screenLibraries, "@/*", "**/mobile/**"],
    message: "The server shares only core with the app.",
  }),
  forbidImports(["mobile/**/*.{ts,tsx}"], ["mobile/app.config.ts"], serverCode, deviceCode),
  ...["components", "hooks", "stores"].map((folder) =>
    forbidImports([`mobile/${folder}/**`], [], serverCode, deviceCode, layersAbove(folder)),
  ),
  forbidImports(["mobile/platform/**"], [], serverCode, layersAbove("platform")),
  ...["services", "database"].map((folder) =>
    forbidImports([`mobile/${folder}/**`], [], serverCode, layersAbove(folder), {
      group: [...screenLibraries, "@sentry/*"],
      message: "Services are handed their clock, database, files and transport, so that they also run in Node.",
    }),
  ),
  {
    files: ["mobile/**/*.{ts,tsx}"],
    ignores: [...tests, "mobile/constants/theme.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Take colours from constants/theme." },
      ],
    },
  },
]);

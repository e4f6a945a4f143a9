// Every test runs twice: with the iOS modules and with the Android ones.
const transformed =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|@shopify|uuid|p-limit|csv-stringify|yocto-queue|gifted-charts";

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/__tests__/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/nativeModules.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    "^lucide-react-native/icons/(.*)$": "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  transformIgnorePatterns: [`/node_modules/(?!${transformed})`, "/node_modules/@react-native/babel-preset/"],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };

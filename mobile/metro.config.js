const { getSentryExpoConfig } = require("@sentry/react-native/metro");

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// In the browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;

// Each worklet also carries its own source as text, which only a phone's second thread runs.
const forBrowser = {
  presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
  plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === "web") ? forBrowser : { presets: ["babel-preset-expo"] };

import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Restoration Jobs",
  slug: "restoration-jobs",
  scheme: "restorationjobs",
  version: "1.0.0",
  userInterfaceStyle: "light",
  web: { output: "single" },
};

export default config;

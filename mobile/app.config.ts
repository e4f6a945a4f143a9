// What `expo prebuild` turns into the iOS and Android projects. docs/development-build.md lists the settings.
// Lets Node load the theme, which is TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { colors } from "./constants/theme";

const appId = process.env.APP_ID ?? "com.example.restorationjobs";

const collected = (type: string, linked = true) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
});

const accessed = (category: string, reason: string) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const linkedToUser = [
  "PurchaseHistory",
  "PreciseLocation",
  "Name",
  "EmailAddress",
  "PhoneNumber",
  "PhysicalAddress",
  "PhotosorVideos",
  "OtherUserContent",
  "UserID",
];

// Sentry's plugin uploads source maps, and fails a release build that has no project to upload them to.
const sentry = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
const sentryPlugins: ExpoConfig["plugins"] = sentry.project ? [["@sentry/react-native/expo", sentry]] : [];

const config: ExpoConfig = {
  name: "Restoration Jobs",
  slug: "restoration-jobs",
  scheme: "restorationjobs",
  version: "1.1.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: colors.page,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [...linkedToUser.map((type) => collected(type)), collected("CrashData", false)],
      NSPrivacyAccessedAPITypes: [
        accessed("UserDefaults", "CA92.1"),
        accessed("FileTimestamp", "C617.1"),
        accessed("SystemBootTime", "35F9.1"),
        accessed("DiskSpace", "E174.1"),
      ],
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: colors.primary,
    },
    // A backup restored to a second phone would bring the first one's queue without its sign-in.
    allowBackup: false,
    // The photo picker needs no access to storage. The right to write stays: before Android 10 the camera needs it.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW", "android.permission.READ_EXTERNAL_STORAGE"],
  },
  web: { output: "single", favicon: "./assets/icon.png", themeColor: colors.primary },
  plugins: [
    // Built with Xcode 27, an app with no scene manifest crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 240, backgroundColor: colors.primary }],
    [
      "expo-image-picker",
      {
        cameraPermission: "The camera takes photos of the damage and the drying work for this job's report.",
        photosPermission: "Photos that you choose are added to a job's report, or used as your company's logo.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location is saved as the job site's position when you tap Use my location.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so App Store Connect demands a text although the app never asks.
        motionUsagePermission: "This app does not read motion data. Its location library includes that ability unused.",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    "expo-background-task",
    "expo-sqlite",
    ...sentryPlugins,
  ],
};

export default config;

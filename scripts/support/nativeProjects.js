// What the generated iOS and Android projects must say. A config plugin can add a permission without a word.
import { deepEqual, doesNotMatch, equal, match, ok } from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

const allOf = (pattern, text) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

function checkIos(folder) {
  const info = readFileSync(join(folder, "Info.plist"), "utf8");
  // The development client's own build step takes the local-network text out of a release.
  deepEqual(allOf(/<key>NS(\w+)UsageDescription</g, info), [
    "Camera",
    "LocalNetwork",
    "LocationWhenInUse",
    "Motion",
    "PhotoLibrary",
  ]);
  doesNotMatch(info, /Allow \$\(PRODUCT_NAME\)/, "A permission still has its plugin's general text");
  match(info, /<string>restorationjobs<\/string>/);
  match(info, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  match(info, /<string>processing<\/string>/, "Background sync is not declared");
  match(info, /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</, "There is no scene manifest");
  const delegate = readFileSync(join(folder, "AppDelegate.swift"), "utf8");
  match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/, "The scene could not start React Native");
  doesNotMatch(delegate, /startReactNative/, "React Native would start twice");

  const privacy = readFileSync(join(folder, "PrivacyInfo.xcprivacy"), "utf8");
  match(privacy, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  equal(
    allOf(/<string>NSPrivacyCollectedDataType(?!Purpose)(\w+)</g, privacy).join(" "),
    "CrashData EmailAddress Name OtherUserContent PhoneNumber PhotosorVideos PhysicalAddress PreciseLocation " +
      "PurchaseHistory UserID",
  );
  ok(existsSync(join(folder, "Images.xcassets/SplashScreenLogo.imageset/image.png")), "iOS has no splash image");
}

function checkAndroid(folder) {
  const manifest = readFileSync(join(folder, "AndroidManifest.xml"), "utf8");
  // Gradle adds the libraries' own at build time: the camera and the network's state.
  deepEqual(allOf(/<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g, manifest), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  deepEqual(allOf(/android:scheme="(?!https)([^"]+)"/g, manifest), ["restorationjobs"]);
  match(manifest, /android:allowBackup="false"/);
  ok(existsSync(join(folder, "res/mipmap-anydpi-v26/ic_launcher.xml")), "Android has no adaptive icon");
}

export function checkNativeProjects(appFolder) {
  checkIos(join(appFolder, "ios/RestorationJobs"));
  checkAndroid(join(appFolder, "android/app/src/main"));
}

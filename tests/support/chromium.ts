// How tests, benchmarks and screenshots start the machine's Chromium, and the phone that it imitates.
import { findChromium } from "@restoration/server/launch/chromium";

export const launchOptions = { executablePath: findChromium() };

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: "en-US",
  timezoneId: "America/Chicago",
};

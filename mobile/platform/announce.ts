import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader say this, after what it is saying. React Native has no live regions on iOS, and on Android
 * gives `aria-live` to a View but not to a Text.
 */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

// Where the phone is, asked for at the moment of use.
import { Accuracy, getCurrentPositionAsync, PermissionStatus, requestForegroundPermissionsAsync } from "expo-location";

export interface Position {
  lat: number;
  lng: number;
}

const fixDeadlineMs = 20_000;
// Without `maximumAge` a browser answers with its last fix, which is the previous site's.
// Android's dialog asks to turn on Google's location service, and after a no it does not even try GPS.
const freshFix = { accuracy: Accuracy.High, maximumAge: 0, mayShowUserSettingsDialog: false };

/** In a basement a fix fails or never comes, and either way there is no answer. */
function answerWithin<Answer>(deadlineMs: number, question: Promise<Answer>) {
  return new Promise<Answer | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), deadlineMs);
    void question.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

export async function readPosition(): Promise<Position | "denied" | "unavailable"> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) return "denied";
  const fix = await answerWithin(fixDeadlineMs, getCurrentPositionAsync(freshFix));
  return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : "unavailable";
}

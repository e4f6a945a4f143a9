import { captureException } from "@sentry/react-native";

export function reportError(error: unknown): void {
  captureException(error);
}

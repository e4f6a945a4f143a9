import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

export const haptics = {
  saved: () => void notificationAsync(NotificationFeedbackType.Success),
  failed: () => void notificationAsync(NotificationFeedbackType.Error),
  tick: () => void selectionAsync(),
};

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playHaptic(feedbackType: keyof typeof NotificationFeedbackType): void {
  void notificationAsync(NotificationFeedbackType[feedbackType]);
}

/** Haptic feedback. It is best effort: a device without a vibrator rejects. */
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

function playFeedback(type) {
  notificationAsync(type).catch(() => {});
}

export const haptics = {
  signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
  signalError: () => playFeedback(NotificationFeedbackType.Error),
};

/** Haptic feedback. It is best effort: a device without a vibrator rejects. */
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

function notify(type) {
  notificationAsync(type).catch(() => {});
}

export const haptics = {
  signalSuccess: () => notify(NotificationFeedbackType.Success),
  signalError: () => notify(NotificationFeedbackType.Error),
};

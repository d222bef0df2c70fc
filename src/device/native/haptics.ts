import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticFeedback } from '../types';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(feedback: HapticFeedback): void {
  const playback =
    feedback === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[feedback]);
  // A device without a vibrator must not fail the action that the feedback accompanies.
  playback.catch(() => undefined);
}

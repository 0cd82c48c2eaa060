import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../services/haptics';

export const haptics: Haptics = {
  notifySuccess() {
    // On Android, notificationAsync drives the vibrator even if touch feedback is switched off.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Confirm)
        : notificationAsync(NotificationFeedbackType.Success);
    // Android rejects Confirm before API level 30. The action has succeeded regardless.
    feedback.catch(() => undefined);
  },
};

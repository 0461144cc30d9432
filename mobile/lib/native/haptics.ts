import * as ExpoHaptics from 'expo-haptics';
import type { Haptics } from '@/lib/device';

export const haptics: Haptics = {
  success: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  tap: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
};

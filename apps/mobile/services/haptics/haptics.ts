import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  select: () => void selectionAsync(),
  bump: () => void impactAsync(ImpactFeedbackStyle.Medium),
  succeed: () => void notificationAsync(NotificationFeedbackType.Success),
  warn: () => void notificationAsync(NotificationFeedbackType.Warning),
};

export type Haptics = typeof haptics;

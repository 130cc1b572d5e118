import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticsService } from './hapticsService';

export function createExpoHapticsService(): HapticsService {
  return {
    playSelection: () => void selectionAsync(),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  };
}

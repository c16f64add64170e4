import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEffect, HapticsService } from '../deviceServices';
import { warnOnRejection } from './warnOnRejection';

const EFFECT_PLAYERS: Readonly<Record<HapticEffect, () => Promise<void>>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createExpoHapticsService(): HapticsService {
  return {
    playEffect(effect) {
      void warnOnRejection(`Haptic effect "${effect}"`, EFFECT_PLAYERS[effect]());
    },
  };
}

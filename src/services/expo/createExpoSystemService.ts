import Constants from 'expo-constants';
import { AppState, Linking } from 'react-native';
import type { SystemService } from '../deviceServices';
import { warnOnRejection } from './warnOnRejection';

export function createExpoSystemService(): SystemService {
  return {
    appVersion: Constants.expoConfig?.version ?? '',

    subscribeToForeground(listener) {
      let wasForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', (appState) => {
        // The sensors keep running while iOS is `inactive`, as under Control Center.
        const isForeground = appState !== 'background';
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },

    openAppSettings() {
      void warnOnRejection('Opening the system settings', Linking.openSettings());
    },

    getMonotonicTimeMs: () => performance.now(),
  };
}

import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import type { Unsubscribe } from '../../utils/EventChannel';
import { warnOnRejection } from './warnOnRejection';

const REDUCED_BRIGHTNESS = 0.15;

/** Dims the screen while the app is active. On iOS the level is system-wide, so it is restored. */
export class BrightnessController {
  private originalBrightness: number | null = null;
  /** Changes run in order, so a reduced level is never saved as the original. */
  private pendingChange = Promise.resolve();

  reduceBrightness(): Unsubscribe {
    this.enqueueChange(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (appState) =>
      this.enqueueChange(appState === 'active'),
    );
    return () => {
      subscription.remove();
      this.enqueueChange(false);
    };
  }

  private enqueueChange(isReduced: boolean): void {
    const change = this.pendingChange.then(() =>
      isReduced ? this.applyReducedLevel() : this.restoreOriginalLevel(),
    );
    this.pendingChange = warnOnRejection('Brightness change', change);
  }

  private async applyReducedLevel(): Promise<void> {
    this.originalBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(Math.min(this.originalBrightness, REDUCED_BRIGHTNESS));
  }

  private async restoreOriginalLevel(): Promise<void> {
    if (this.originalBrightness === null) return;
    if (Platform.OS === 'ios') await setBrightnessAsync(this.originalBrightness);
    else await restoreSystemBrightnessAsync();
    this.originalBrightness = null;
  }
}

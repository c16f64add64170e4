import type { SystemService } from '../../src/services/deviceServices';
import { EventChannel } from '../../src/utils/EventChannel';

export class FakeSystemService implements SystemService {
  readonly appVersion = '1.0.0';
  isForeground = true;
  openAppSettingsCount = 0;
  private readonly foregroundChanges = new EventChannel<boolean>();

  readonly subscribeToForeground = this.foregroundChanges.subscribe;

  /** The sensors and the location source are silent in the background. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.foregroundChanges.emit(isForeground);
  }

  openAppSettings(): void {
    this.openAppSettingsCount++;
  }

  getMonotonicTimeMs(): number {
    return performance.now();
  }
}

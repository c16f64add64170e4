import type { ScreenRotationDeg } from '../../src/estimation/samples';
import type { DisplayService } from '../../src/services/deviceServices';
import { EventChannel, type Unsubscribe } from '../../src/utils/EventChannel';

export class FakeDisplayService implements DisplayService {
  readonly keepAwakeTags = new Set<string>();
  orientationLock: 'none' | 'bothLandscapeSides' | 'currentLandscapeSide' = 'none';
  isBrightnessReduced = false;
  private readonly rotations = new EventChannel<ScreenRotationDeg>();

  constructor(
    private readonly getIsTablet: () => boolean,
    private screenRotationDeg: ScreenRotationDeg,
  ) {}

  get isTablet(): boolean {
    return this.getIsTablet();
  }

  setRotation(screenRotationDeg: ScreenRotationDeg): void {
    if (screenRotationDeg === this.screenRotationDeg) return;
    this.screenRotationDeg = screenRotationDeg;
    this.rotations.emit(screenRotationDeg);
  }

  subscribeToRotation(listener: (screenRotationDeg: ScreenRotationDeg) => void): Unsubscribe {
    listener(this.screenRotationDeg);
    return this.rotations.subscribe(listener);
  }

  async allowBothLandscapeSides(): Promise<void> {
    if (!this.isTablet) this.orientationLock = 'bothLandscapeSides';
  }

  async lockCurrentLandscapeSide(): Promise<void> {
    if (!this.isTablet) this.orientationLock = 'currentLandscapeSide';
  }

  keepAwake(tag: string): Unsubscribe {
    this.keepAwakeTags.add(tag);
    return () => {
      this.keepAwakeTags.delete(tag);
    };
  }

  reduceBrightness(): Unsubscribe {
    this.isBrightnessReduced = true;
    return () => {
      this.isBrightnessReduced = false;
    };
  }
}

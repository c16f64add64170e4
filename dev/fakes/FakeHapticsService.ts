import type { HapticEffect, HapticsService } from '../../src/services/deviceServices';

export class FakeHapticsService implements HapticsService {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

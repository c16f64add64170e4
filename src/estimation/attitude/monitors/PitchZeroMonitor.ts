import { DEGREES_PER_RADIAN } from '../../../utils/angles';
import { ConditionTimer } from './ConditionTimer';

const MAX_DIFFERENCE_DEG = 10;
/** Once raised, the flag stays until the difference is below this. */
const CLEARING_DIFFERENCE_DEG = 8;
const MIN_DURATION_S = 10;

/** Detects in flight that the pilot's pitch zero does not match the learned mount pitch. */
export class PitchZeroMonitor {
  private readonly timer = new ConditionTimer();

  isSuspect(): boolean {
    return this.timer.durationS >= MIN_DURATION_S;
  }

  reset(): void {
    this.timer.reset();
  }

  update(durationS: number, mountPitchRad: number, pitchZeroDeg: number): void {
    const differenceDeg = Math.abs(mountPitchRad * DEGREES_PER_RADIAN - pitchZeroDeg);
    const limitDeg = this.isSuspect() ? CLEARING_DIFFERENCE_DEG : MAX_DIFFERENCE_DEG;
    this.timer.update(differenceDeg > limitDeg, durationS);
  }
}

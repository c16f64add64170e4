import { computeLowPassGain } from '../../airData/smoothing';

const TIME_CONSTANT_S = 20;
/** Reached when the two climb rates differ by 300 fpm for long, or by more for less long. */
const MAX_OFFSET_CHANGE_M = 30;
const HOLD_DURATION_S = 600;

/** Detects a barometer that measures a pressurized cabin: it stops following the GPS altitude. */
export class CabinPressureMonitor {
  private meanOffsetM: number | null = null;
  private holdRemainingS = 0;

  /** `intervalS` is the time since the previous call. */
  update(intervalS: number, baroAltitudeM: number, gpsAltitudeM: number): void {
    const offsetM = gpsAltitudeM - baroAltitudeM;
    if (this.meanOffsetM === null || intervalS > TIME_CONSTANT_S) this.meanOffsetM = offsetM;
    const changeM = offsetM - this.meanOffsetM;
    this.meanOffsetM += computeLowPassGain(intervalS, TIME_CONSTANT_S) * changeM;
    this.holdRemainingS =
      Math.abs(changeM) > MAX_OFFSET_CHANGE_M ? HOLD_DURATION_S : this.holdRemainingS - intervalS;
  }

  isPressurized(): boolean {
    return this.holdRemainingS > 0;
  }
}

import { RADIANS_PER_DEGREE } from '../../utils/angles';
import { M_PER_S_PER_KNOT } from '../../utils/units';
import type { GpsState, SpeedState } from '../flightState';
import type { GpsSample } from '../samples';
import { RateEstimator } from './RateEstimator';

const MINIMUM_AIRSPEED_GROUND_SPEED_M_PER_S = 30 * M_PER_S_PER_KNOT;
const UNKNOWN_SPEED: SpeedState = { kind: 'air', speedMPerS: null, accelerationMPerS2: null };

export interface Wind {
  readonly fromTrueDeg: number;
  readonly speedMPerS: number;
}

/** Returns |ground vector − wind vector|, by the law of cosines. */
export function computeAirspeedMPerS(
  groundSpeedMPerS: number,
  trackTrueDeg: number,
  wind: Wind,
): number {
  const windAngleRad = (wind.fromTrueDeg - trackTrueDeg) * RADIANS_PER_DEGREE;
  return Math.hypot(
    groundSpeedMPerS + wind.speedMPerS * Math.cos(windAngleRad),
    wind.speedMPerS * Math.sin(windAngleRad),
  );
}

/** The speed tape's value and its trend. */
export class SpeedEstimator {
  private readonly speedRate = new RateEstimator();
  private wind: Wind = { fromTrueDeg: 0, speedMPerS: 0 };
  private latestFix: GpsSample | null = null;
  private state = UNKNOWN_SPEED;

  setWind(wind: Wind): void {
    if (wind.fromTrueDeg === this.wind.fromTrueDeg && wind.speedMPerS === this.wind.speedMPerS) {
      return;
    }
    this.wind = wind;
    // The step that a new wind causes is not an acceleration.
    this.speedRate.reset();
    if (this.latestFix !== null) this.addGpsSample(this.latestFix);
  }

  addGpsSample(fix: GpsSample): void {
    this.latestFix = fix;
    const { groundSpeedMPerS, trackTrueDeg } = fix;
    if (groundSpeedMPerS === null) {
      this.state = UNKNOWN_SPEED;
      return;
    }
    const isAirspeed =
      groundSpeedMPerS >= MINIMUM_AIRSPEED_GROUND_SPEED_M_PER_S && trackTrueDeg !== null;
    const kind = isAirspeed ? 'air' : 'ground';
    const speedMPerS = isAirspeed
      ? computeAirspeedMPerS(groundSpeedMPerS, trackTrueDeg, this.wind)
      : groundSpeedMPerS;

    if (kind !== this.state.kind) this.speedRate.reset();
    this.speedRate.addSample(fix.timestampS, speedMPerS);
    this.state = { kind, speedMPerS, accelerationMPerS2: this.speedRate.getRatePerS() };
  }

  getState(gps: GpsState): SpeedState {
    return gps.status === 'ready' ? this.state : UNKNOWN_SPEED;
  }
}

import { M_PER_S_PER_KNOT } from '../../utils/units';
import type { GpsState } from '../flightState';
import type { GpsSample } from '../samples';
import { StreamAge } from './StreamAge';

/** GPS counts as lost after this long without a usable fix. */
export const FIX_TIMEOUT_S = 3;
/** Coarser fixes come from cell towers or Wi-Fi, not from satellites. */
const MAXIMUM_HORIZONTAL_ACCURACY_M = 100;
const MINIMUM_TRACK_SPEED_M_PER_S = 5 * M_PER_S_PER_KNOT;

/** Selects usable fixes and removes the latest one when it is stale. */
export class GpsTracker {
  private readonly age = new StreamAge(FIX_TIMEOUT_S);
  private latestFix: GpsSample | null = null;

  /** Returns whether `fix` is usable. */
  addSample(fix: GpsSample): boolean {
    if (!isPlausibleFix(fix) || this.isRepeatedFix(fix)) return false;
    this.latestFix = fix;
    this.age.recordSample(fix.timestampS);
    return true;
  }

  getState(nowS: number): GpsState {
    const status = this.age.getStatus(nowS);
    const fix = status === 'ready' ? this.latestFix : null;
    return {
      status,
      position: fix && { latitudeDeg: fix.latitudeDeg, longitudeDeg: fix.longitudeDeg },
      horizontalAccuracyM: fix && fix.horizontalAccuracyM,
      groundSpeedMPerS: fix && fix.groundSpeedMPerS,
      trackTrueDeg: fix && isMoving(fix) ? fix.trackTrueDeg : null,
    };
  }

  /** A receiver that loses its signal may repeat its last fix: moving, at the same position. */
  private isRepeatedFix(fix: GpsSample): boolean {
    return (
      isMoving(fix) &&
      fix.latitudeDeg === this.latestFix?.latitudeDeg &&
      fix.longitudeDeg === this.latestFix.longitudeDeg
    );
  }
}

function isMoving(fix: GpsSample): boolean {
  return fix.groundSpeedMPerS !== null && fix.groundSpeedMPerS >= MINIMUM_TRACK_SPEED_M_PER_S;
}

function isPlausibleFix(fix: GpsSample): boolean {
  const optionalValues = [fix.altitudeMslM, fix.groundSpeedMPerS, fix.trackTrueDeg];
  return (
    Number.isFinite(fix.timestampS) &&
    Math.abs(fix.latitudeDeg) <= 90 &&
    Math.abs(fix.longitudeDeg) <= 180 &&
    fix.horizontalAccuracyM <= MAXIMUM_HORIZONTAL_ACCURACY_M &&
    optionalValues.every((value) => value === null || Number.isFinite(value))
  );
}

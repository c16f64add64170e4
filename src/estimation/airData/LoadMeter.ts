import { quat, vec3, type ReadonlyQuat } from 'gl-matrix';
import { clampNumber } from '../../utils/numbers';
import type { LoadState } from '../flightState';
import type { AccelerometerSample } from '../samples';
import { computeLowPassGain } from './smoothing';

/** Removes engine vibration, yet keeps a 0.3 s pull of 3.5 g above 3 g for more than 0.2 s. */
const G_LOAD_TIME_CONSTANT_S = 0.05;
const SLIP_TIME_CONSTANT_S = 0.5;
const SAMPLE_TIMEOUT_S = 0.5;
export const SLIP_FULL_SCALE_G = 0.2;

/** G load and slip in aircraft axes, at the accelerometer's full rate. */
export class LoadMeter {
  /** The rotation that the two axes were computed from; all zeros until then. */
  private readonly deviceToAircraft: quat = [0, 0, 0, 0];
  private readonly aircraftToDevice: quat = [0, 0, 0, 1];
  private readonly upAxisDevice: vec3 = [0, 0, 0];
  private readonly leftAxisDevice: vec3 = [0, 0, 0];
  private hasAxes = false;
  private latestSampleS = -Number.MAX_SAFE_INTEGER;
  private gLoad = 1;
  private slipG = 0;

  setDeviceToAircraft(deviceToAircraft: ReadonlyQuat | null): void {
    this.hasAxes = deviceToAircraft !== null;
    if (deviceToAircraft === null || quat.exactEquals(deviceToAircraft, this.deviceToAircraft))
      return;
    quat.copy(this.deviceToAircraft, deviceToAircraft);
    quat.conjugate(this.aircraftToDevice, deviceToAircraft);
    vec3.transformQuat(this.upAxisDevice, [0, 0, -1], this.aircraftToDevice);
    vec3.transformQuat(this.leftAxisDevice, [0, -1, 0], this.aircraftToDevice);
  }

  /** Returns the G load after `sample`, or null if the sample could not be used. */
  addSample({ timestampS, x, y, z }: AccelerometerSample): number | null {
    const intervalS = timestampS - this.latestSampleS;
    if (!this.hasAxes || intervalS <= 0 || !Number.isFinite(intervalS + x + y + z)) return null;
    this.latestSampleS = timestampS;

    const up = this.upAxisDevice;
    const left = this.leftAxisDevice;
    const upwardG = up[0] * x + up[1] * y + up[2] * z;
    // The ball moves against the specific force: a force to the left displaces it to the right.
    const leftwardG = left[0] * x + left[1] * y + left[2] * z;
    this.gLoad += (upwardG - this.gLoad) * computeLowPassGain(intervalS, G_LOAD_TIME_CONSTANT_S);
    this.slipG += (leftwardG - this.slipG) * computeLowPassGain(intervalS, SLIP_TIME_CONSTANT_S);
    return this.gLoad;
  }

  getState(nowS: number): LoadState {
    if (nowS - this.latestSampleS > SAMPLE_TIMEOUT_S) return { gLoad: null, slipG: null };
    return {
      gLoad: this.gLoad,
      slipG: clampNumber(this.slipG, -SLIP_FULL_SCALE_G, SLIP_FULL_SCALE_G),
    };
  }
}

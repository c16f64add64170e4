import { quat, type vec3 } from 'gl-matrix';

import { Aircraft } from './Aircraft';
import { DEFAULT_MOUNT, type FlightPlan, type Maneuver, type SimulatedMount } from './flightPlan';
import { getAngularRate, getDeviceToAircraft } from './rotations';

const MAXIMUM_STEP_S = 0.01;
/** Absorbs the rounding error of summed steps. */
export const TIME_TOLERANCE_S = 1e-6;
const HOLD_LEVEL: Maneuver = { durationS: Infinity };

/** The motion of the aircraft, and of the device in it, through a list of maneuvers. */
export class ScriptedMotion {
  readonly aircraft: Aircraft;
  timeS = 0;
  /** The mount that the device is in, or is leaving. */
  mount: SimulatedMount;
  deviceToNed: quat;
  angularRateDeviceRadPerS: vec3 = [0, 0, 0];

  private deviceToAircraft: quat;
  private maneuvers: readonly Maneuver[];
  private isLooping: boolean;
  private maneuverIndex = 0;
  private maneuverStartS = 0;

  constructor(plan: FlightPlan) {
    this.aircraft = new Aircraft(plan);
    this.mount = plan.mount ?? DEFAULT_MOUNT;
    this.deviceToAircraft = getDeviceToAircraft(this.mount);
    this.deviceToNed = this.computeDeviceToNed();
    this.maneuvers = plan.maneuvers ?? [];
    this.isLooping = plan.isLooping ?? false;
  }

  replaceManeuvers(maneuvers: readonly Maneuver[]): void {
    this.maneuvers = maneuvers;
    this.isLooping = false;
    this.maneuverIndex = 0;
    this.maneuverStartS = this.timeS;
  }

  advanceTo(timeS: number): void {
    const intervalS = timeS - this.timeS;
    const stepCount = Math.ceil((intervalS - TIME_TOLERANCE_S) / MAXIMUM_STEP_S);
    for (let index = 0; index < stepCount; index++) this.advance(intervalS / stepCount);
  }

  private advance(stepS: number): void {
    const maneuver = this.selectManeuver();
    this.timeS += stepS;
    this.aircraft.advance(maneuver, stepS);
    if (maneuver.mount) this.moveDevice(maneuver.mount, maneuver.durationS);

    const deviceToNed = this.computeDeviceToNed();
    this.angularRateDeviceRadPerS = getAngularRate(this.deviceToNed, deviceToNed, stepS);
    this.deviceToNed = deviceToNed;
  }

  private selectManeuver(): Maneuver {
    const maneuver = this.maneuvers[this.maneuverIndex] ?? HOLD_LEVEL;
    const endS = this.maneuverStartS + maneuver.durationS;
    if (this.timeS < endS - TIME_TOLERANCE_S) return maneuver;

    this.mount = maneuver.mount ?? this.mount;
    const isLast = this.maneuverIndex === this.maneuvers.length - 1;
    if (isLast && !this.isLooping) return maneuver;
    this.maneuverIndex = isLast ? 0 : this.maneuverIndex + 1;
    this.maneuverStartS = endS;
    return this.maneuvers[this.maneuverIndex];
  }

  private moveDevice(targetMount: SimulatedMount, durationS: number): void {
    const progress = Math.min((this.timeS - this.maneuverStartS) / durationS, 1);
    this.deviceToAircraft = quat.slerp(
      [0, 0, 0, 1],
      getDeviceToAircraft(this.mount),
      getDeviceToAircraft(targetMount),
      (1 - Math.cos(Math.PI * progress)) / 2,
    );
  }

  private computeDeviceToNed(): quat {
    return quat.multiply([0, 0, 0, 1], this.aircraft.aircraftToNed, this.deviceToAircraft);
  }
}

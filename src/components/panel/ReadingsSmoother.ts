import { computeLowPassGain } from '../../estimation/airData/smoothing';
import type { FlightState } from '../../estimation/flightState';
import { wrapDegrees180, wrapDegrees360 } from '../../utils/angles';
import type { InstrumentReadings } from '../instruments/readings';

const TIME_CONSTANT_S = 0.35;
/** Slightly longer than the interval of GPS fixes and of the iOS barometer. */
const MAXIMUM_EXTRAPOLATION_S = 1.2;
/** After a longer gap between snapshots, every reading starts again from its sample. */
const MAXIMUM_SNAPSHOT_INTERVAL_S = 0.5;

/** Follows a value that is sampled about once a second. Its rate fills the time between samples. */
class SampleFollower {
  private sample: number | null = null;
  private sampleAgeS = 0;
  private extrapolation = 0;
  private output: number | null = null;

  constructor(private readonly wrapDifference = (difference: number) => difference) {}

  reset(): void {
    this.output = null;
  }

  computeOutput(sample: number | null, ratePerS: number | null, intervalS: number): number | null {
    const isNewSample = sample !== this.sample || this.output === null;
    this.sample = sample;
    this.sampleAgeS = isNewSample ? 0 : this.sampleAgeS + intervalS;
    const step = this.sampleAgeS < MAXIMUM_EXTRAPOLATION_S ? (ratePerS ?? 0) * intervalS : 0;
    this.extrapolation = isNewSample ? 0 : this.extrapolation + step;

    if (sample === null || this.output === null) {
      this.output = sample;
    } else {
      const prediction = this.output + step;
      const error = this.wrapDifference(sample + this.extrapolation - prediction);
      this.output = prediction + error * computeLowPassGain(intervalS, TIME_CONSTANT_S);
    }
    return this.output;
  }
}

/** Turns snapshots into readings that move evenly on the tapes. Attitude passes through as is. */
export class ReadingsSmoother {
  private readonly followers = {
    speed: new SampleFollower(),
    acceleration: new SampleFollower(),
    altitude: new SampleFollower(),
    verticalSpeed: new SampleFollower(),
    heading: new SampleFollower(wrapDegrees180),
    gLoad: new SampleFollower(),
  };
  private previousState: FlightState | null = null;

  /** Makes the next readings equal to their samples, so that a changed setting shows at once. */
  reset(): void {
    this.previousState = null;
  }

  computeReadings(state: FlightState): InstrumentReadings {
    const { attitude, speed, altitude, heading, load } = state;
    const intervalS = this.startInterval(state);
    const follow = (
      name: keyof typeof this.followers,
      sample: number | null,
      ratePerS: number | null = null,
    ) => this.followers[name].computeOutput(sample, ratePerS, intervalS);

    const speedMPerS = follow('speed', speed.speedMPerS, speed.accelerationMPerS2);
    const headingDeg = follow('heading', heading.headingDeg, attitude.turnRateDegPerS);
    // A device that has moved measures load along axes that are no longer the aircraft's.
    const areAxesKnown = attitude.reason !== 'deviceMoved';
    return {
      rollDeg: attitude.rollDeg,
      pitchDeg: attitude.pitchDeg,
      speedMPerS: speedMPerS === null ? null : Math.max(speedMPerS, 0),
      accelerationMPerS2: follow('acceleration', speed.accelerationMPerS2),
      altitudeMslM: follow('altitude', altitude.altitudeMslM, altitude.verticalSpeedMPerS),
      verticalSpeedMPerS: follow('verticalSpeed', altitude.verticalSpeedMPerS),
      headingDeg: headingDeg === null ? null : wrapDegrees360(headingDeg),
      turnRateDegPerS: attitude.turnRateDegPerS,
      slipG: areAxesKnown ? load.slipG : null,
      gLoad: follow('gLoad', areAxesKnown ? load.gLoad : null),
    };
  }

  /** Returns the time since the previous snapshot, and resets the followers at a discontinuity. */
  private startInterval(state: FlightState): number {
    const { previousState } = this;
    this.previousState = state;
    const intervalS =
      previousState === null ? Infinity : state.timestampS - previousState.timestampS;
    if (intervalS >= 0 && intervalS <= MAXIMUM_SNAPSHOT_INTERVAL_S) return intervalS;
    for (const follower of Object.values(this.followers)) follower.reset();
    return 0;
  }
}

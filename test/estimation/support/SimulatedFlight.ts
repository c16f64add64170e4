import type { FlightPlan } from '../../../dev/simulator/flightPlan';
import { FlightSimulator, type FlightTruth } from '../../../dev/simulator/FlightSimulator';
import { computeTiltErrorDeg } from '../../../scripts/replay/scoreFlight';
import { FlightPipeline, NEUTRAL_PIPELINE_SETTINGS } from '../../../src/estimation/FlightPipeline';
import type { FlightState, PipelineSettings } from '../../../src/estimation/flightState';
import type { GpsSample, VectorSample } from '../../../src/estimation/samples';
import type { AttitudeState } from '../../../src/estimation/attitude/types';

/** Replaces a sample by any number of samples. */
type SampleFault<Sample> = (sample: Sample) => Sample | Sample[];

export interface FlightOptions {
  readonly settings?: Partial<PipelineSettings>;
  readonly rowIntervalS?: number;
  readonly faults?: {
    readonly gyro?: SampleFault<VectorSample>;
    readonly accelerometer?: SampleFault<VectorSample>;
    readonly magnetometer?: SampleFault<VectorSample>;
    readonly gps?: SampleFault<GpsSample>;
  };
}

export interface FlightRow extends AttitudeState {
  readonly timeS: number;
  readonly state: FlightState;
  readonly truth: FlightTruth;
  /** Null while no horizon is shown. */
  readonly tiltErrorDeg: number | null;
}

function applyFault<Sample>(
  fault: SampleFault<Sample> | undefined,
  addSample: (sample: Sample) => unknown,
): (sample: Sample) => unknown {
  if (fault === undefined) return addSample;
  return (sample) => [fault(sample)].flat().forEach((faulty) => addSample(faulty as Sample));
}

/** The simulator connected to the pipeline. The pilot has trimmed the mount's pitch and roll. */
export class SimulatedFlight {
  readonly pipeline = new FlightPipeline();
  readonly simulator: FlightSimulator;
  readonly rows: FlightRow[] = [];

  private settings: PipelineSettings;
  private readonly rowIntervalS: number;

  constructor(plan: FlightPlan, { settings, faults, rowIntervalS = 0.1 }: FlightOptions = {}) {
    const { pipeline } = this;
    this.rowIntervalS = rowIntervalS;
    this.simulator = new FlightSimulator(plan, {
      onGyroSample: applyFault(faults?.gyro, (sample) => pipeline.addGyroSample(sample)),
      onAccelerometerSample: applyFault(faults?.accelerometer, (sample) =>
        pipeline.addAccelerometerSample(sample),
      ),
      onMagnetometerSample: applyFault(faults?.magnetometer, (sample) =>
        pipeline.addMagnetometerSample(sample),
      ),
      onBarometerSample: (sample) => pipeline.addBarometerSample(sample),
      onGpsSample: applyFault(faults?.gps, (sample) => pipeline.addGpsSample(sample)),
    });
    const { screenRotationDeg, pitchDeg = 0, rollDeg = 0 } = this.simulator.getTruth().mount;
    const trims = { pitchZeroDeg: pitchDeg, rollOffsetDeg: rollDeg };
    this.settings = { ...NEUTRAL_PIPELINE_SETTINGS, trims, ...settings };
    pipeline.setScreenRotation(screenRotationDeg);
    pipeline.setSettings(this.settings);
  }

  setPitchZero(pitchZeroDeg: number): void {
    this.settings = { ...this.settings, trims: { ...this.settings.trims, pitchZeroDeg } };
    this.pipeline.setSettings(this.settings);
  }

  flyUntil(endS: number): this {
    const rowCount = Math.round(endS / this.rowIntervalS);
    while (this.rows.length < rowCount) {
      const timeS = (this.rows.length + 1) * this.rowIntervalS;
      this.simulator.advanceTo(timeS);
      const state = this.pipeline.getFlightState(timeS);
      const truth = this.simulator.getTruth();
      const { rollDeg, pitchDeg } = state.attitude;
      const isShown = rollDeg !== null && pitchDeg !== null;
      const tiltErrorDeg = isShown ? computeTiltErrorDeg({ rollDeg, pitchDeg }, truth) : null;
      this.rows.push({ ...state.attitude, timeS, state, truth, tiltErrorDeg });
    }
    return this;
  }

  getRow(timeS: number): FlightRow {
    return this.rows[Math.round(timeS / this.rowIntervalS) - 1];
  }

  getRows(startS: number, endS = Infinity): FlightRow[] {
    const rows = this.rows.filter((row) => row.timeS >= startS && row.timeS <= endS);
    if (rows.length === 0) throw new Error(`No rows from startS ${startS} to endS ${endS}`);
    return rows;
  }

  /** A row without a horizon counts as an infinite error. */
  getWorstErrorDeg(startS: number, endS?: number): number {
    const rows = this.getRows(startS, endS);
    return rows.reduce((worstDeg, row) => Math.max(worstDeg, row.tiltErrorDeg ?? Infinity), 0);
  }

  getWorstValidErrorDeg(): number {
    const rows = this.rows.filter((row) => row.status === 'valid');
    return rows.reduce((worstDeg, row) => Math.max(worstDeg, row.tiltErrorDeg ?? Infinity), 0);
  }

  /** Returns the sequence of states, such as `['valid', 'failed:noGyroData']`. */
  getStatuses(startS: number, endS?: number): string[] {
    return this.getRows(startS, endS)
      .map(({ status, reason }) => (reason ? `${status}:${reason}` : status))
      .filter((label, index, labels) => label !== labels[index - 1]);
  }
}

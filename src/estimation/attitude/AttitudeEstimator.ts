import { vec3 } from 'gl-matrix';

import { DEGREES_PER_RADIAN } from '../../utils/angles';
import type {
  AccelerometerSample,
  BarometerSample,
  GpsSample,
  GyroSample,
  MagnetometerSample,
  ScreenRotationDeg,
} from '../samples';
import { Alignment } from './Alignment';
import { AttitudeOutput } from './AttitudeOutput';
import { AttitudeSolver } from './AttitudeSolver';
import { StrapdownIntegrator, type InertialStep } from './filter/StrapdownIntegrator';
import { DegradationMonitor } from './monitors/DegradationMonitor';
import { InertialSensorMonitor } from './monitors/InertialSensorMonitor';
import { PitchZeroMonitor } from './monitors/PitchZeroMonitor';
import { MountModel } from './MountModel';
import type { AttitudeFrames, AttitudeState, AttitudeTrims, FailedReason } from './types';
import { createVector, getDownAxis } from './vectors';
import { computeLowPassGain } from '../airData/smoothing';

const TURN_RATE_TIME_CONSTANT_S = 0.5;
/** A sensor may take this share of the alignment to deliver its first sample. */
const SENSOR_START_PROGRESS = 0.2;

/** Turns raw sensor samples into the attitude that the panel shows. See docs/attitude.md. */
export class AttitudeEstimator {
  private readonly mountModel = new MountModel();
  private readonly sensors = new InertialSensorMonitor();
  private readonly degradation = new DegradationMonitor();
  private readonly pitchZero = new PitchZeroMonitor();
  private readonly output = new AttitudeOutput();
  private readonly solver = new AttitudeSolver(this.mountModel);
  private readonly integrator = new StrapdownIntegrator(this.solver.filter);
  private alignment = new Alignment();

  private turnRateRadPerS = 0;
  private hasAttitude = false;
  private readonly downDevice = createVector();

  addGyroSample(sample: GyroSample): void {
    const { gyro } = this.sensors;
    if (!gyro.acceptSample(sample)) return;
    this.alignment.registerSample(sample.timestampS);
    if (gyro.intervalS === 0) this.solver.restartLeveling();
    if (this.integrator.addGyroSample(sample, gyro.intervalS)) {
      this.processStep(this.integrator.step);
    }
  }

  addAccelerometerSample(sample: AccelerometerSample): void {
    const { accelerometer } = this.sensors;
    if (!accelerometer.acceptSample(sample)) return;
    this.alignment.registerSample(sample.timestampS);
    if (this.mountModel.mount === null) {
      this.mountModel.detectKind([sample.x, sample.y, sample.z]);
    }
    this.integrator.addAccelerometerSample(sample, accelerometer.intervalS);
  }

  addMagnetometerSample(_sample: MagnetometerSample): void {}

  addBarometerSample({ pressureHpa }: BarometerSample): void {
    if (pressureHpa > 0 && pressureHpa < 1200) this.solver.altitudeAiding.addPressure(pressureHpa);
  }

  addGpsSample(sample: GpsSample): void {
    const { altitudeMslM } = sample;
    const isNewFix = this.solver.gpsFeed.addSample(sample);
    if (isNewFix && altitudeMslM !== null && Number.isFinite(altitudeMslM)) {
      this.solver.altitudeAiding.addGpsAltitude(altitudeMslM);
    }
  }

  setScreenRotation(screenRotationDeg: ScreenRotationDeg): void {
    this.mountModel.setScreenRotation(screenRotationDeg);
  }

  setTrims(trims: AttitudeTrims): void {
    if (trims.pitchZeroDeg !== this.output.trims.pitchZeroDeg) this.pitchZero.reset();
    this.output.trims = trims;
  }

  /** Turns the nose of a flat mount 90° clockwise. */
  rotateFlatNose(): void {
    this.mountModel.rotateFlatNose();
    this.solver.restartMountDetection();
  }

  /** Starts the 10 s alignment again. */
  restartAlignment(): void {
    this.alignment = new Alignment();
    this.solver.restartMountDetection();
  }

  getState(nowS: number): AttitudeState {
    const { output, solver } = this;
    const { isInFlight } = solver.flightPhase;
    const alignment = this.alignment.getState(nowS);
    const sensorFailure = this.sensors.getFailure(nowS);
    const isAligning = alignment.progress < (sensorFailure ? SENSOR_START_PROGRESS : 1);
    const failure = sensorFailure ?? this.getSolverFailure();
    const degradedReason = this.degradation.reason;
    const hasAttitude = (this.hasAttitude = !isAligning && failure === null);
    const mountYawRad = isInFlight ? solver.filter.mountYawRad : 0;
    output.updateMapping(this.mountModel, mountYawRad);
    if (hasAttitude) output.updateAngles(solver.filter);
    return {
      status: isAligning ? 'aligning' : failure ? 'failed' : degradedReason ? 'degraded' : 'valid',
      reason: isAligning ? null : (failure ?? degradedReason),
      rollDeg: hasAttitude ? output.rollRad * DEGREES_PER_RADIAN : null,
      pitchDeg: hasAttitude ? output.pitchRad * DEGREES_PER_RADIAN : null,
      levelingPitchZeroDeg: hasAttitude ? output.getLevelingPitchZeroDeg(mountYawRad) : null,
      turnRateDegPerS: hasAttitude ? this.turnRateRadPerS * DEGREES_PER_RADIAN : null,
      isPitchZeroSuspect: hasAttitude && this.pitchZero.isSuspect(),
      isInFlight,
      isVibrationHigh: this.sensors.isVibrationHigh,
      mount: this.mountModel.mount,
      alignment,
    };
  }

  /** The rotations behind the latest `getState` result. */
  getFrames(): AttitudeFrames {
    return {
      deviceToAircraft: this.mountModel.mount && this.output.deviceToAircraft,
      aircraftToLevel: this.hasAttitude ? this.output.getAircraftToLevel() : null,
    };
  }

  private getSolverFailure(): FailedReason | null {
    if (this.solver.deviceMotion.isDisplaced) return 'deviceMoved';
    return this.solver.isLeveling ? 'realigning' : null;
  }

  private processStep(step: InertialStep): void {
    const { sensors, solver } = this;
    const { durationS } = step;
    sensors.update(solver.flightPhase.isInFlight);
    if (sensors.getFailure(step.endTimestampS) !== null) {
      solver.restartLeveling();
      return;
    }
    solver.motion.gyroRmsRadPerS = sensors.gyro.getVibrationRms();
    solver.motion.accelerometerRmsG = sensors.accelerometer.getVibrationRms();
    solver.processStep(step);
    if (!this.alignment.isComplete()) this.alignment.addStep(durationS, solver.motion, false);
    if (solver.isLeveling) this.degradation.reset();
    else this.degradation.update(durationS, solver, sensors);

    if (solver.flightPhase.isInFlight) {
      this.pitchZero.update(durationS, solver.filter.mountPitchRad, this.output.trims.pitchZeroDeg);
    } else this.pitchZero.reset();
    const verticalRateRadPerS = vec3.dot(
      step.rateDeviceRadPerS,
      getDownAxis(this.downDevice, solver.filter.deviceToNed),
    );
    this.turnRateRadPerS +=
      computeLowPassGain(durationS, TURN_RATE_TIME_CONSTANT_S) *
      (verticalRateRadPerS - this.turnRateRadPerS);
  }
}

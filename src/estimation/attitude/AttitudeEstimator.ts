import { vec3 } from 'gl-matrix';

import { DEGREES_PER_RADIAN } from '../../utils/angles';
import { computeLowPassGain } from '../airData/smoothing';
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
import { MountYawEstimator } from './MountYawEstimator';
import type { AttitudeFrames, AttitudeState, AttitudeTrims, FailedReason } from './types';
import { createVector, getDownAxis } from './vectors';

const TURN_RATE_TIME_CONSTANT_S = 0.5;
/** A sensor may take this share of the alignment to deliver its first sample. */
const SENSOR_START_PROGRESS = 0.2;

/** Turns raw sensor samples into the attitude that the panel shows. See docs/attitude.md. */
export class AttitudeEstimator {
  private readonly sensors = new InertialSensorMonitor();
  private readonly solver = new AttitudeSolver();
  private readonly integrator = new StrapdownIntegrator(this.solver.filter);
  private readonly degradation = new DegradationMonitor(this.solver, this.sensors);
  private readonly pitchZero = new PitchZeroMonitor();
  private readonly mountYaw = new MountYawEstimator();
  private readonly output = new AttitudeOutput();
  private alignment = new Alignment();

  private turnRateRadPerS = 0;
  private hasAttitude = false;
  private readonly downDevice = createVector();

  addGyroSample(sample: GyroSample): void {
    const { gyro } = this.sensors;
    if (!gyro.acceptSample(sample)) return;
    const { intervalS } = gyro;
    if (intervalS === 0) {
      this.solver.flightPhase.registerSampleGap(sample.timestampS - this.integrator.gyroTimestampS);
      this.solver.restartLeveling();
    }
    if (gyro.isSaturated) {
      this.integrator.registerSaturation(intervalS);
      this.degradation.registerSaturation();
    }
    this.alignment.registerSample(sample.timestampS);
    if (this.integrator.addGyroSample(sample, intervalS)) this.processStep(this.integrator.step);
  }

  addAccelerometerSample(sample: AccelerometerSample): void {
    const { accelerometer } = this.sensors;
    if (!accelerometer.acceptSample(sample)) return;
    const { mountModel } = this.solver;
    if (mountModel.mount === null) {
      mountModel.detectKind([sample.x, sample.y, sample.z]);
      this.alignment.registerSample(sample.timestampS);
    }
    if (accelerometer.intervalS === 0) this.solver.restartLeveling();
    this.integrator.addAccelerometerSample(sample, accelerometer.intervalS);
  }

  addMagnetometerSample(sample: MagnetometerSample): void {
    this.solver.magneticAiding.addSample(sample);
  }

  addBarometerSample(sample: BarometerSample): void {
    this.solver.altitudeAiding.addPressure(sample.pressureHpa);
  }

  /** `sample` must be a fix that `GpsTracker` accepted: finite, accurate and not repeated. */
  addGpsSample(sample: GpsSample): void {
    const { altitudeAiding, gpsAiding, gpsFeed } = this.solver;
    gpsFeed.addSample(sample);
    if (sample.altitudeMslM !== null && !gpsAiding.consistency.isInconsistent) {
      altitudeAiding.addGpsAltitude(sample.altitudeMslM);
    }
  }

  setScreenRotation(screenRotationDeg: ScreenRotationDeg): void {
    this.solver.mountModel.setScreenRotation(screenRotationDeg);
  }

  setTrims(trims: AttitudeTrims): void {
    if (trims.pitchZeroDeg !== this.output.trims.pitchZeroDeg) this.pitchZero.reset();
    this.output.trims = trims;
  }

  /** Turns the nose of a flat mount 90° clockwise. */
  rotateFlatNose(): void {
    const { solver } = this;
    solver.mountModel.rotateFlatNose();
    if (solver.flightPhase.isInFlight) solver.restartMountDetection();
  }

  /** Starts the 10 s alignment again. */
  restartAlignment(): void {
    this.alignment = new Alignment();
    this.solver.restart();
  }

  getState(nowS: number): AttitudeState {
    const { integrator, output, solver } = this;
    const alignment = this.alignment.getState(nowS);
    const sensorFailure = this.sensors.getFailure(nowS);
    const isAligning = alignment.progress < (sensorFailure ? SENSOR_START_PROGRESS : 1);
    const failure = sensorFailure ?? this.getSolverFailure();
    const degradedReason = this.degradation.reason;
    const hasAttitude = !isAligning && failure === null;

    this.hasAttitude = hasAttitude;
    output.updateMapping(solver.mountModel, this.mountYaw.yawRad);
    if (hasAttitude) {
      const ageS = nowS - integrator.gyroTimestampS;
      output.updateAngles(solver.filter.deviceToNed, integrator.rateRadPerS, ageS);
    }
    return {
      status: isAligning ? 'aligning' : failure ? 'failed' : degradedReason ? 'degraded' : 'valid',
      reason: isAligning ? null : (failure ?? degradedReason),
      rollDeg: hasAttitude ? output.rollRad * DEGREES_PER_RADIAN : null,
      pitchDeg: hasAttitude ? output.pitchRad * DEGREES_PER_RADIAN : null,
      levelingPitchZeroDeg: hasAttitude ? output.getLevelingPitchZeroDeg() : null,
      turnRateDegPerS: hasAttitude ? this.turnRateRadPerS * DEGREES_PER_RADIAN : null,
      isPitchZeroSuspect: hasAttitude && this.pitchZero.isSuspect(),
      isInFlight: solver.flightPhase.isInFlight,
      isVibrationHigh: this.sensors.isVibrationHigh,
      mount: solver.mountModel.mount,
      alignment,
    };
  }

  /** The rotations behind the latest `getState` result. */
  getFrames(): AttitudeFrames {
    return {
      deviceToAircraft: this.solver.mountModel.mount && this.output.deviceToAircraft,
      aircraftToLevel: this.hasAttitude ? this.output.getAircraftToLevel() : null,
    };
  }

  private getSolverFailure(): FailedReason | null {
    if (this.solver.hasDeviceMoved()) return 'deviceMoved';
    return this.solver.isLeveling ? 'realigning' : null;
  }

  private processStep(step: InertialStep): void {
    const { alignment, sensors, solver } = this;
    const { flightPhase, motion } = solver;
    const isAligning = !alignment.isComplete();
    sensors.update(flightPhase.isInFlight);
    if (sensors.getFailure(step.endTimestampS) !== null) solver.restartLeveling();
    motion.gyroRmsRadPerS = sensors.gyro.getVibrationRms();
    motion.accelerometerRmsG = sensors.accelerometer.getVibrationRms();
    solver.processStep(step, isAligning);

    if (isAligning) alignment.addStep(step.durationS, motion, flightPhase.isInFlight);
    this.compareMountWithTrims(step.durationS);
    this.degradation.update(step.durationS, this.mountYaw.variance);
    this.updateTurnRate(step);
  }

  private compareMountWithTrims(durationS: number): void {
    const { filter, flightPhase, isLeveling } = this.solver;
    const { pitchZeroDeg, rollOffsetDeg } = this.output.trims;
    if (flightPhase.isInFlight && !isLeveling) {
      this.mountYaw.update(filter, rollOffsetDeg);
      this.pitchZero.update(durationS, filter.mountPitchRad, pitchZeroDeg);
    } else {
      this.mountYaw.reset();
      this.pitchZero.reset();
    }
  }

  private updateTurnRate(step: InertialStep): void {
    const downDevice = getDownAxis(this.downDevice, this.solver.filter.deviceToNed);
    this.turnRateRadPerS +=
      computeLowPassGain(step.durationS, TURN_RATE_TIME_CONSTANT_S) *
      (vec3.dot(step.rateDeviceRadPerS, downDevice) - this.turnRateRadPerS);
  }
}

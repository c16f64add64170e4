import { STANDARD_PRESSURE_HPA } from '../utils/units';
import { Altimeter } from './airData/Altimeter';
import { Compass } from './airData/Compass';
import { GpsTracker } from './airData/GpsTracker';
import { computeHeadingState } from './airData/heading';
import { LoadMeter } from './airData/LoadMeter';
import { SpeedEstimator } from './airData/SpeedEstimator';
import { AttitudeEstimator } from './attitude/AttitudeEstimator';
import type { FlightState, PipelineSettings } from './flightState';
import type {
  AccelerometerSample,
  BarometerSample,
  GpsSample,
  GyroSample,
  MagnetometerSample,
  ScreenRotationDeg,
} from './samples';

/** No trims, no wind and standard pressure: the sensors' values as they are. */
export const NEUTRAL_PIPELINE_SETTINGS: PipelineSettings = {
  trims: { pitchZeroDeg: 0, rollOffsetDeg: 0 },
  altitudeSource: 'gps',
  qnhHpa: STANDARD_PRESSURE_HPA,
  windFromDeg: 0,
  windSpeedMPerS: 0,
  headingSource: 'gps',
  headingReference: 'true',
  magneticOffsetDeg: 0,
};

/** Turns raw samples into `FlightState` snapshots, for the live panel and for log replay alike. */
export class FlightPipeline {
  private readonly attitudeEstimator = new AttitudeEstimator();
  private readonly gpsTracker = new GpsTracker();
  private readonly speedEstimator = new SpeedEstimator();
  private readonly altimeter = new Altimeter();
  private readonly compass = new Compass();
  private readonly loadMeter = new LoadMeter();
  private settings = NEUTRAL_PIPELINE_SETTINGS;
  private magneticVariationDeg: number | null = null;

  addGyroSample(sample: GyroSample): void {
    this.attitudeEstimator.addGyroSample(sample);
  }

  /** Returns the G load after `sample`, or null if it is unknown. */
  addAccelerometerSample(sample: AccelerometerSample): number | null {
    this.attitudeEstimator.addAccelerometerSample(sample);
    return this.loadMeter.addSample(sample);
  }

  addMagnetometerSample(sample: MagnetometerSample): void {
    this.attitudeEstimator.addMagnetometerSample(sample);
    this.compass.addSample(sample);
  }

  addBarometerSample(sample: BarometerSample): void {
    this.attitudeEstimator.addBarometerSample(sample);
    this.altimeter.addBarometerSample(sample);
  }

  addGpsSample(sample: GpsSample): void {
    if (!this.gpsTracker.addSample(sample)) return;
    this.attitudeEstimator.addGpsSample(sample);
    this.speedEstimator.addGpsSample(sample);
    this.altimeter.addGpsSample(sample);
  }

  setSettings(settings: PipelineSettings): void {
    this.settings = settings;
    this.attitudeEstimator.setTrims(settings.trims);
    this.updateWind();
  }

  setMagneticVariation(magneticVariationDeg: number | null): void {
    this.magneticVariationDeg = magneticVariationDeg;
    this.updateWind();
  }

  setScreenRotation(screenRotationDeg: ScreenRotationDeg): void {
    this.attitudeEstimator.setScreenRotation(screenRotationDeg);
  }

  rotateFlatNose(): void {
    this.attitudeEstimator.rotateFlatNose();
  }

  restartAlignment(): void {
    this.attitudeEstimator.restartAlignment();
  }

  getFlightState(nowS: number): FlightState {
    const attitude = this.attitudeEstimator.getState(nowS);
    const frames = this.attitudeEstimator.getFrames();
    const gps = this.gpsTracker.getState(nowS);
    const compassReading = this.compass.getReading(nowS, frames);
    this.loadMeter.setDeviceToAircraft(frames.deviceToAircraft);
    return {
      timestampS: nowS,
      attitude,
      gps,
      speed: this.speedEstimator.getState(gps),
      altitude: this.altimeter.getState(nowS, gps, this.settings),
      heading: computeHeadingState(gps, compassReading, this.magneticVariationDeg, this.settings),
      load: this.loadMeter.getState(nowS),
    };
  }

  private updateWind(): void {
    const { windFromDeg, windSpeedMPerS, headingReference } = this.settings;
    const variationDeg = headingReference === 'magnetic' ? (this.magneticVariationDeg ?? 0) : 0;
    this.speedEstimator.setWind({
      fromTrueDeg: windFromDeg + variationDeg,
      speedMPerS: windSpeedMPerS,
    });
  }
}

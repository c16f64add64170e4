import { METERS_PER_FOOT, STANDARD_PRESSURE_HPA } from '../../utils/units';
import type { AltitudeState, GpsState, PipelineSettings } from '../flightState';
import type { BarometerSample, GpsSample } from '../samples';
import { RateEstimator } from './RateEstimator';
import { StreamAge } from './StreamAge';

const ATMOSPHERE_HEIGHT_M = 44330;
const PRESSURE_EXPONENT = 0.1903;
const BAROMETER_TIMEOUT_S = 5;
const MAXIMUM_SOURCE_DIFFERENCE_M = 1000 * METERS_PER_FOOT;

export function computeBarometricAltitudeM(pressureHpa: number, qnhHpa: number): number {
  return ATMOSPHERE_HEIGHT_M * (1 - (pressureHpa / qnhHpa) ** PRESSURE_EXPONENT);
}

/**
 * Altitude and vertical speed. Each source has its own derivative, and the barometer's is taken
 * at standard pressure, so a change of source or of `qnhHpa` causes no vertical speed spike.
 */
export class Altimeter {
  private readonly barometerAge = new StreamAge(BAROMETER_TIMEOUT_S);
  private readonly pressureAltitudeRate = new RateEstimator();
  private readonly gpsAltitudeRate = new RateEstimator();
  private pressureHpa = STANDARD_PRESSURE_HPA;
  private gpsAltitudeMslM: number | null = null;

  addBarometerSample({ timestampS, pressureHpa }: BarometerSample): void {
    if (!Number.isFinite(timestampS + pressureHpa) || pressureHpa <= 0) return;
    this.pressureHpa = pressureHpa;
    this.barometerAge.recordSample(timestampS);
    const pressureAltitudeM = computeBarometricAltitudeM(pressureHpa, STANDARD_PRESSURE_HPA);
    this.pressureAltitudeRate.addSample(timestampS, pressureAltitudeM);
  }

  addGpsSample({ timestampS, altitudeMslM }: GpsSample): void {
    this.gpsAltitudeMslM = altitudeMslM;
    if (altitudeMslM !== null) this.gpsAltitudeRate.addSample(timestampS, altitudeMslM);
  }

  getState(nowS: number, gps: GpsState, settings: PipelineSettings): AltitudeState {
    const barometerStatus = this.barometerAge.getStatus(nowS);
    const source = barometerStatus === 'unavailable' ? 'gps' : settings.altitudeSource;
    const gpsAltitudeMslM = gps.status === 'ready' ? this.gpsAltitudeMslM : null;
    const baroAltitudeM =
      barometerStatus === 'ready'
        ? computeBarometricAltitudeM(this.pressureHpa, settings.qnhHpa)
        : null;
    const altitudeMslM = source === 'baro' ? baroAltitudeM : gpsAltitudeMslM;
    const rate = source === 'baro' ? this.pressureAltitudeRate : this.gpsAltitudeRate;
    return {
      source,
      altitudeMslM,
      verticalSpeedMPerS: altitudeMslM === null ? null : rate.getRatePerS(),
      gpsAltitudeMslM,
      baroAltitudeM,
      barometerStatus,
      hasSourceDisagreement:
        altitudeMslM !== null &&
        gpsAltitudeMslM !== null &&
        Math.abs(altitudeMslM - gpsAltitudeMslM) > MAXIMUM_SOURCE_DIFFERENCE_M,
    };
  }
}

import { STANDARD_PRESSURE_HPA } from '../../../utils/units';
import { AIR_VELOCITY, ALTITUDE } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';

const BAROMETER_SIGMA_M = 2;
const GPS_SIGMA_M = 4;
const MIN_INTERVAL_S = 0.9;
const BAROMETER_TIMEOUT_S = 3;
const GATE_SIGMAS = 5;
const MAX_REJECTION_COUNT = 3;

type Source = 'barometer' | 'gps';

/** Altitude from the barometer, else from GPS. It holds the vertical velocity. */
export class AltitudeAiding {
  private source: Source | null = null;
  private baroAltitudeM: number | null = null;
  private gpsAltitudeM: number | null = null;
  private barometerAgeS = Infinity;
  private elapsedS = 0;
  private rejectionCount = 0;
  private readonly jacobian = new SparseRow();

  constructor(private readonly filter: NavigationFilter) {}

  reset(): void {
    this.source = null;
  }

  addPressure(pressureHpa: number): void {
    this.baroAltitudeM = 44330 * (1 - (pressureHpa / STANDARD_PRESSURE_HPA) ** 0.1903);
    this.barometerAgeS = 0;
  }

  addGpsAltitude(altitudeM: number): void {
    this.gpsAltitudeM = altitudeM;
  }

  update(durationS: number): void {
    const { baroAltitudeM, gpsAltitudeM } = this;
    this.baroAltitudeM = null;
    this.gpsAltitudeM = null;
    this.barometerAgeS += durationS;
    this.elapsedS += durationS;
    if (this.elapsedS < MIN_INTERVAL_S) return;
    if (this.barometerAgeS < BAROMETER_TIMEOUT_S) {
      if (baroAltitudeM !== null)
        this.fuseAltitude('barometer', baroAltitudeM, BAROMETER_SIGMA_M, 0);
    } else if (gpsAltitudeM !== null) {
      this.fuseAltitude('gps', gpsAltitudeM, GPS_SIGMA_M, this.filter.gpsLatencyS);
    }
  }

  private fuseAltitude(source: Source, altitudeM: number, sigmaM: number, ageS: number): void {
    const { filter, jacobian } = this;
    this.elapsedS = 0;
    const presentAltitudeM = altitudeM - filter.airVelocityNedMPerS[2] * ageS;
    if (source !== this.source || this.rejectionCount >= MAX_REJECTION_COUNT) {
      this.source = source;
      this.rejectionCount = 0;
      filter.altitudeM = presentAltitudeM;
      filter.covariance.resetStates(ALTITUDE, 1, sigmaM);
      return;
    }
    jacobian
      .clear()
      .addTerm(ALTITUDE, 1)
      .addTerm(AIR_VELOCITY + 2, ageS);
    const innovationM = presentAltitudeM - filter.altitudeM;
    const isRejected =
      filter.fuseMeasurement(jacobian, innovationM, sigmaM, GATE_SIGMAS) > GATE_SIGMAS;
    this.rejectionCount = isRejected ? this.rejectionCount + 1 : 0;
  }
}

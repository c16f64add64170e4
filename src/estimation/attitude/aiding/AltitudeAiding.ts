import { STANDARD_PRESSURE_HPA } from '../../../utils/units';
import { computeBarometricAltitudeM } from '../../airData/Altimeter';
import { AIR_VELOCITY, ALTITUDE } from '../filter/errorState';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import { CabinPressureMonitor } from '../monitors/CabinPressureMonitor';

const BAROMETER_SIGMA_M = 2;
const GPS_SIGMA_M = 4;
const MIN_INTERVAL_S = 0.8;
const SOURCE_TIMEOUT_S = 3;
const GATE_SIGMAS = 5;
const MAX_REJECTION_COUNT = 3;

/** The latest altitude of one sensor. */
class AltitudeSource {
  altitudeM = 0;
  ageS = Infinity;
  /** Time between the last two values. */
  intervalS = Infinity;
  isPending = false;

  constructor(readonly sigmaM: number) {}

  setAltitude(altitudeM: number): void {
    if (!Number.isFinite(altitudeM)) return;
    this.altitudeM = altitudeM;
    this.intervalS = this.ageS;
    this.ageS = 0;
    this.isPending = true;
  }

  advance(durationS: number): void {
    this.ageS += durationS;
    this.isPending = false;
  }

  isRecent(): boolean {
    return this.ageS < SOURCE_TIMEOUT_S;
  }
}

/** Altitude from the barometer, else from GPS. It holds the vertical velocity. */
export class AltitudeAiding {
  private readonly barometer = new AltitudeSource(BAROMETER_SIGMA_M);
  private readonly gps = new AltitudeSource(GPS_SIGMA_M);
  private readonly cabinPressure = new CabinPressureMonitor();
  private readonly jacobian = new SparseRow();
  /** The source that the altitude state refers to. */
  private source: AltitudeSource | null = null;
  private elapsedS = 0;
  private rejectionCount = 0;

  constructor(private readonly filter: NavigationFilter) {}

  reset(): void {
    this.source = null;
  }

  addPressure(pressureHpa: number): void {
    this.barometer.setAltitude(computeBarometricAltitudeM(pressureHpa, STANDARD_PRESSURE_HPA));
  }

  addGpsAltitude(altitudeM: number): void {
    this.gps.setAltitude(altitudeM);
  }

  update(durationS: number): void {
    const { barometer, cabinPressure, gps } = this;
    if (gps.isPending && barometer.isRecent()) {
      cabinPressure.update(gps.intervalS, barometer.altitudeM, gps.altitudeM);
    }
    const prefersGps = !barometer.isRecent() || (cabinPressure.isPressurized() && gps.isRecent());
    const source = prefersGps ? gps : barometer;
    this.elapsedS += durationS;
    if (source.isPending && this.elapsedS >= MIN_INTERVAL_S) {
      this.fuseAltitude(source, prefersGps ? this.filter.gpsLatencyS : 0);
      this.elapsedS = 0;
    }
    barometer.advance(durationS);
    gps.advance(durationS);
  }

  private fuseAltitude(source: AltitudeSource, latencyS: number): void {
    const { filter, jacobian } = this;
    const altitudeM = source.altitudeM - filter.airVelocityNedMPerS[2] * latencyS;
    if (source !== this.source || this.rejectionCount >= MAX_REJECTION_COUNT) {
      this.source = source;
      this.rejectionCount = 0;
      filter.altitudeM = altitudeM;
      filter.covariance.resetStates(ALTITUDE, 1, source.sigmaM);
      return;
    }
    jacobian
      .clear()
      .addTerm(ALTITUDE, 1)
      .addTerm(AIR_VELOCITY + 2, latencyS);
    const innovationM = altitudeM - filter.altitudeM;
    const sigmas = filter.fuseMeasurement(jacobian, innovationM, source.sigmaM, GATE_SIGMAS);
    this.rejectionCount = sigmas > GATE_SIGMAS ? this.rejectionCount + 1 : 0;
  }
}

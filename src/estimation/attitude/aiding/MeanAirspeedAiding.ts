import { AIR_VELOCITY, MEAN_AIRSPEED } from '../filter/errorState';
import type { FilterInitializer } from '../filter/FilterInitializer';
import type { NavigationFilter } from '../filter/NavigationFilter';
import { SparseRow } from '../filter/SparseRow';
import { FORWARD, type FlightAxes } from '../FlightAxes';
import { createVector } from '../vectors';

const INTERVAL_S = 0.95;
const SIGMA_M_PER_S = 15;

/** Without GPS, the forward airspeed stays near its recent mean. This bounds the pitch error. */
export class MeanAirspeedAiding {
  private elapsedS = 0;
  private readonly jacobian = new SparseRow();
  private readonly noseNed = createVector();

  constructor(
    private readonly filter: NavigationFilter,
    private readonly flightAxes: FlightAxes,
    private readonly initializer: FilterInitializer,
  ) {}

  update(durationS: number, isGpsAided: boolean): void {
    this.elapsedS += durationS;
    if (this.elapsedS < INTERVAL_S) return;
    this.elapsedS = 0;
    const { filter, jacobian } = this;
    const axes = this.flightAxes.update();
    const airspeedMPerS = axes.airVelocityMPerS[0];
    if (isGpsAided) {
      this.initializer.resetMeanAirspeed(airspeedMPerS);
      return;
    }
    jacobian
      .clear()
      .addVector(AIR_VELOCITY, axes.transformToNed(this.noseNed, FORWARD))
      .addTerm(MEAN_AIRSPEED, -1);
    const innovationMPerS = filter.meanAirspeedMPerS - airspeedMPerS;
    filter.fuseMeasurement(jacobian, innovationMPerS, SIGMA_M_PER_S, Infinity);
  }
}

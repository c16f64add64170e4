import { computeLowPassGain } from '../../airData/smoothing';
import { ConditionTimer } from './ConditionTimer';

const TIME_CONSTANT_S = 3;
const RAISED_RMS_SIGMAS = 1.5;
const MAX_RMS_SIGMAS = 2;
/** Caps the effect of an outlier, so that one alone raises no flag. */
const MAX_COUNTED_SIGMAS = 3.2;
const MIN_DIVERGED_DURATION_S = 15;

/** Detects that an aiding source keeps disagreeing with the filter. */
export class InnovationMonitor {
  private meanSquaredSigmas = 0;
  private readonly highTimer = new ConditionTimer();

  reset(): void {
    this.meanSquaredSigmas = 0;
    this.highTimer.reset();
  }

  addInnovation(innovationSigmas: number, intervalS: number): void {
    const squaredSigmas = Math.min(innovationSigmas, MAX_COUNTED_SIGMAS) ** 2;
    this.meanSquaredSigmas +=
      computeLowPassGain(intervalS, TIME_CONSTANT_S) * (squaredSigmas - this.meanSquaredSigmas);
    this.highTimer.update(this.isHigh(), intervalS);
  }

  /** Larger than noise explains, though not yet `isHigh`. */
  isRaised(): boolean {
    return this.meanSquaredSigmas > RAISED_RMS_SIGMAS ** 2;
  }

  isHigh(): boolean {
    return this.meanSquaredSigmas > MAX_RMS_SIGMAS ** 2;
  }

  /** The disagreement has lasted so long that the filter will not recover by itself. */
  hasDiverged(): boolean {
    return this.highTimer.durationS >= MIN_DIVERGED_DURATION_S;
  }
}

import type { NumberRange } from '../config/limits';
import { clampNumber } from './numbers';

export type StepDirection = -1 | 1;

/** Returns the next multiple of `step` after `value` in `direction`, limited to `range`. */
export function stepValue(
  value: number,
  direction: StepDirection,
  step: number,
  range: NumberRange,
): number {
  // Rounding first keeps a converted value such as 11.999999 from stepping to 12.
  const stepCount = Number((value / step).toFixed(3));
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return clampNumber(nextStepCount * step, range.minimum, range.maximum);
}

/** Gain of a first-order low-pass filter for a step of `intervalS`, at any sample rate. */
export function computeLowPassGain(intervalS: number, timeConstantS: number): number {
  return intervalS / (timeConstantS + intervalS);
}

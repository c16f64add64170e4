const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator (MINSTD). */
export class RandomGenerator {
  private state: number;

  constructor(seed: number) {
    this.state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
    // The first value is proportional to a small seed.
    this.drawUniform();
  }

  /** Returns a value in (0, 1). */
  drawUniform(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Returns a normally distributed value with a mean of 0 (Box–Muller transform). */
  drawNormal(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(this.drawUniform()));
    return standardDeviation * radius * Math.cos(2 * Math.PI * this.drawUniform());
  }
}

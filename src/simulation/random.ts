const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** The 32-bit finaliser of MurmurHash3: a bijection in which every input bit affects every bit. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/**
 * A seeded SplitMix generator with numbered streams. The simulation uses one stream per step, so
 * a run that restarts from any frame draws the numbers that it would have drawn anyway.
 */
export class RandomGenerator {
  private readonly seed: number;
  private readonly state = new Int32Array(1);

  constructor(seed: number) {
    this.seed = seed;
    this.selectStream(0);
  }

  /** Moves to the start of stream `streamIndex`. */
  selectStream(streamIndex: number): void {
    this.state[0] = mixBits(mixBits(this.seed + GOLDEN_RATIO_INCREMENT) + mixBits(streamIndex));
  }

  /** Draws from the uniform distribution on the open interval (0, 1). */
  drawUniform(): number {
    this.state[0] += GOLDEN_RATIO_INCREMENT;
    return ((mixBits(this.state[0]) >>> 0) + 0.5) / 2 ** 32;
  }

  /** Draws from the standard normal distribution (Box–Muller). */
  drawNormal(): number {
    const radius = Math.sqrt(-2 * Math.log(this.drawUniform()));
    return radius * Math.cos(2 * Math.PI * this.drawUniform());
  }

  /** Draws from the χ² distribution, for `degreesOfFreedom` ≥ 2 (Marsaglia–Tsang). */
  drawChiSquared(degreesOfFreedom: number): number {
    const shiftedShape = degreesOfFreedom / 2 - 1 / 3;
    for (;;) {
      const normal = this.drawNormal();
      const cube = (1 + normal / Math.sqrt(9 * shiftedShape)) ** 3;
      if (cube > 0) {
        const logAcceptance = (normal * normal) / 2 + shiftedShape * (1 - cube + Math.log(cube));
        if (Math.log(this.drawUniform()) < logAcceptance) {
          return 2 * shiftedShape * cube;
        }
      }
    }
  }
}

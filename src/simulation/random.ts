const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** The 32-bit finaliser of MurmurHash3: a bijection in which every input bit affects every bit. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/**
 * A seeded SplitMix generator with numbered streams. The simulation uses one stream per step, so
 * a run that restarts from any frame draws the numbers that it would have drawn anyway. The
 * `fill` methods write to an array, so that they allocate nothing.
 */
export class RandomGenerator {
  private readonly seed: number;
  private readonly state = new Int32Array(1);
  private readonly uniform = new Float64Array(1);
  private readonly uniformPair = new Float64Array(2);
  private readonly normal = new Float64Array(1);

  constructor(seed: number) {
    this.seed = seed;
    this.selectStream(0);
  }

  /** Moves to the start of stream `streamIndex`. */
  selectStream(streamIndex: number): void {
    this.state[0] = mixBits(mixBits(this.seed + GOLDEN_RATIO_INCREMENT) + mixBits(streamIndex));
  }

  drawUniform(): number {
    this.fillUniform(this.uniform);
    return this.uniform[0];
  }

  drawNormal(): number {
    this.fillNormal(this.normal);
    return this.normal[0];
  }

  /** Draws from the uniform distribution on the open interval (0, 1). */
  fillUniform(target: Float64Array): void {
    for (let index = 0; index < target.length; index++) {
      this.state[0] += GOLDEN_RATIO_INCREMENT;
      target[index] = ((mixBits(this.state[0]) >>> 0) + 0.5) / 2 ** 32;
    }
  }

  /** Draws from the standard normal distribution (Box–Muller). */
  fillNormal(target: Float64Array): void {
    const { uniformPair } = this;
    for (let index = 0; index < target.length; index++) {
      this.fillUniform(uniformPair);
      const radius = Math.sqrt(-2 * Math.log(uniformPair[0]));
      target[index] = radius * Math.cos(2 * Math.PI * uniformPair[1]);
    }
  }

  /** Draws from the χ² distribution, for `degreesOfFreedom` ≥ 2 (Marsaglia–Tsang rejection). */
  fillChiSquared(target: Float64Array, degreesOfFreedom: number): void {
    const { normal, uniform } = this;
    const shiftedShape = degreesOfFreedom / 2 - 1 / 3;
    let acceptedCount = 0;
    while (acceptedCount < target.length) {
      this.fillNormal(normal);
      this.fillUniform(uniform);
      const cube = (1 + normal[0] / Math.sqrt(9 * shiftedShape)) ** 3;
      const logAcceptance = normal[0] ** 2 / 2 + shiftedShape * (1 - cube + Math.log(cube));
      if (cube > 0 && Math.log(uniform[0]) < logAcceptance) {
        target[acceptedCount++] = 2 * shiftedShape * cube;
      }
    }
  }
}

import { MAX_PAIR_COUNT } from './architecture';
import { Degree } from './harmonics';
import { Matrix } from './matrix';
import { Pair, getPairBytes } from './pair';
import { FLOAT_BYTES } from './simd';

/** Consecutive pairs in memory, from `start` up to `end`. */
export class PairList {
  readonly start: Pair;
  end: Pair;
  private readonly pairBytes: i32;

  constructor(highestDegree: Degree) {
    const pairBytes = getPairBytes(highestDegree);
    const start = changetype<Pair>(
      Matrix.allocate(MAX_PAIR_COUNT, pairBytes / FLOAT_BYTES).address
    );
    this.start = start;
    this.end = start;
    this.pairBytes = pairBytes;
  }

  getNext(pair: Pair): Pair {
    return changetype<Pair>(changetype<usize>(pair) + this.pairBytes);
  }

  /** Returns a new last pair, with stale values. */
  appendPair(): Pair {
    const pair = this.end;
    this.end = this.getNext(pair);
    return pair;
  }

  clear(): void {
    this.end = this.start;
  }
}

/** The pairs in the first NEAR_INTERVAL_COUNT spline intervals, and the others within their cutoff. */
export const nearPairs = new PairList(Degree.Octupole);
export const farPairs = new PairList(Degree.Dipole);

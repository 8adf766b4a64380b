import { MAX_PAIR_COUNT } from './architecture';
import { Pair } from './pair';

export class PairList {
  private readonly addresses: StaticArray<usize> = new StaticArray<usize>(MAX_PAIR_COUNT);
  count: i32 = 0;

  getPair(index: i32): Pair {
    return changetype<Pair>(this.addresses[index]);
  }

  /** Appends `pair` if `isIncluded`, without a branch that the processor would mispredict. */
  appendPair(pair: Pair, isIncluded: bool): void {
    this.addresses[this.count] = changetype<usize>(pair);
    this.count += i32(isIncluded);
  }
}

/** The pairs within their cutoff. */
export const allPairs = new PairList();
/** Those in the first NEAR_INTERVAL_COUNT spline intervals, and the others. */
export const nearPairs = new PairList();
export const farPairs = new PairList();

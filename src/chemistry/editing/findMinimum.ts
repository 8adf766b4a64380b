/** Returns the first of the candidates with the lowest cost. */
export function findMinimum<T>(candidates: readonly T[], computeCost: (candidate: T) => number): T {
  const costs = candidates.map(computeCost);
  return candidates[costs.indexOf(Math.min(...costs))];
}

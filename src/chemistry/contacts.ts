import { computeExtent } from './geometry';
import { MIN_ATOM_DISTANCE } from './limits';

/** In Å. In floating point, 0.7 − 0.2 is less than 0.5. */
const ROUNDING_TOLERANCE = 1e-9;

/**
 * Returns every pair of atoms closer than the sum of their `radii` (Å), as a flat list
 * `[a0, b0, a1, b1, …]` with `a < b` in each pair.
 *
 * Sweep and prune: the atoms are sorted along the longest axis, and each is compared only with the
 * following atoms that are within reach on that axis.
 */
export function findContacts(positions: Float64Array, radii: readonly number[]): number[] {
  const { size } = computeExtent(positions);
  const sweepAxis = Math.max(0, size.indexOf(Math.max(...size)));
  const sortKeys = radii.map((_, atomIndex) => positions[3 * atomIndex + sweepAxis]);
  const order = radii.map((_, atomIndex) => atomIndex).sort((a, b) => sortKeys[a] - sortKeys[b]);

  // Coordinates and radii in sweep order; u is the sweep axis.
  const u = order.map(atomIndex => sortKeys[atomIndex]);
  const v = order.map(atomIndex => positions[3 * atomIndex + ((sweepAxis + 1) % 3)]);
  const w = order.map(atomIndex => positions[3 * atomIndex + ((sweepAxis + 2) % 3)]);
  const sortedRadii = order.map(atomIndex => radii[atomIndex]);
  const maxRadius = Math.max(...radii);
  const atomCount = order.length;

  const pairs: number[] = [];
  for (let i = 0; i < atomCount; i++) {
    const cutoff = sortedRadii[i] + maxRadius;
    const maxU = u[i] + cutoff;
    const minV = v[i] - cutoff;
    const maxV = v[i] + cutoff;
    for (let j = i + 1; j < atomCount && u[j] < maxU; j++) {
      const otherV = v[j];
      if (otherV < minV || otherV > maxV) {
        continue;
      }
      const dw = w[j] - w[i];
      if (dw < -cutoff || dw > cutoff) {
        continue;
      }
      const du = u[j] - u[i];
      const dv = otherV - v[i];
      const radiusSum = sortedRadii[i] + sortedRadii[j];
      if (du * du + dv * dv + dw * dw < radiusSum * radiusSum) {
        pairs.push(Math.min(order[i], order[j]), Math.max(order[i], order[j]));
      }
    }
  }
  return pairs;
}

/** Returns the pairs of atoms closer than MIN_ATOM_DISTANCE, in the format of `findContacts`. */
export function findOverlaps(positions: Float64Array): number[] {
  const radius = (MIN_ATOM_DISTANCE - ROUNDING_TOLERANCE) / 2;
  return findContacts(positions, new Array<number>(positions.length / 3).fill(radius));
}

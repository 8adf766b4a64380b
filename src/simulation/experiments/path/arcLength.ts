import { combineArrays, computeArrayNorm } from '../../vectorArrays';

/** Returns the fraction of the polyline's length at each of its `vertices`. */
export function computeArcFractions(
  vertices: readonly Float64Array[],
  maxSegmentLength = Infinity
): number[] {
  const lengths = [0];
  for (let index = 1; index < vertices.length; index++) {
    const segment = combineArrays([vertices[index], vertices[index - 1]], [1, -1]);
    lengths.push(lengths[index - 1] + Math.min(maxSegmentLength, computeArrayNorm(segment)));
  }
  return lengths.map(length => length / lengths[lengths.length - 1]);
}

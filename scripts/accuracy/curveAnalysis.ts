/** A point of a diatomic's curve, in Å and eV. A curve's points are in ascending distance. */
export interface CurvePoint {
  distance: number;
  energy: number;
}

export interface ReferencePoint extends CurvePoint {
  /** dE/dr in eV/Å. */
  slope: number;
}

export interface CurveComparison {
  /** The distance of the global minimum. */
  bondLength: number;
  /** NaN when the reference points do not bracket their minimum. */
  referenceBondLength: number;
  /** The depth of the deepest local minimum beside the bond, less the reference's depth there. */
  falseWellEv: number;
  /** The largest rise in energy as the atoms approach to bond, less the reference's rise there. */
  falseBarrierEv: number;
}

/** How much energy the atoms need to get away from one point of a curve. */
interface EscapeEnergies {
  toBondEv: number;
  /** To the bond or to dissociation, whichever needs less. */
  depthEv: number;
}

/** Compares a densely sampled `curve` with sparse `referencePoints`. */
export function compareCurves(
  curve: readonly CurvePoint[],
  referencePoints: readonly ReferencePoint[]
): CurveComparison {
  const referenceCurve = curve.flatMap(({ distance }) => {
    const energy = interpolateEnergy(referencePoints, distance);
    return energy === null ? [] : [{ distance, energy }];
  });
  const referenceIndex = findMinimumIndex(referenceCurve);
  const isBracketed = referenceIndex > 0 && referenceIndex < referenceCurve.length - 1;

  const referenceEscapes = computeEscapeEnergies(referenceCurve);
  let falseWellEv = 0;
  let falseBarrierEv = 0;
  for (const [distance, { toBondEv, depthEv }] of computeEscapeEnergies(curve)) {
    // Outside the reference's range, every well and barrier counts as false.
    const reference = referenceEscapes.get(distance) ?? { toBondEv: 0, depthEv: 0 };
    falseWellEv = Math.max(falseWellEv, depthEv - reference.depthEv);
    falseBarrierEv = Math.max(falseBarrierEv, toBondEv - reference.toBondEv);
  }
  return {
    bondLength: curve[findMinimumIndex(curve)].distance,
    referenceBondLength: isBracketed ? referenceCurve[referenceIndex].distance : NaN,
    falseWellEv,
    falseBarrierEv,
  };
}

/** Cubic Hermite interpolation between `points`. Returns null outside their range. */
function interpolateEnergy(points: readonly ReferencePoint[], distance: number): number | null {
  const endIndex = points.findIndex(point => point.distance > distance);
  if (endIndex < 1) {
    return null;
  }
  const start = points[endIndex - 1];
  const end = points[endIndex];
  const width = end.distance - start.distance;
  const t = (distance - start.distance) / width;
  const slopeTerm = width * t * (1 - t) * (start.slope * (1 - t) - end.slope * t);
  return start.energy + (end.energy - start.energy) * t * t * (3 - 2 * t) + slopeTerm;
}

function findMinimumIndex(curve: readonly CurvePoint[]): number {
  const energies = curve.map(({ energy }) => energy);
  return energies.indexOf(Math.min(...energies));
}

/** Maps each distance of `curve` to its escape energies. The last point counts as dissociated. */
function computeEscapeEnergies(curve: readonly CurvePoint[]): Map<number, EscapeEnergies> {
  const energies = curve.map(({ energy }) => energy);
  const bondIndex = findMinimumIndex(curve);
  const peaksToBond = [
    ...accumulateMaximum(energies.slice(0, bondIndex).reverse()).reverse(),
    ...accumulateMaximum(energies.slice(bondIndex)),
  ];
  const peaksToDissociation = accumulateMaximum([...energies].reverse()).reverse();
  return new Map(
    curve.map(({ distance, energy }, index) => {
      const toBondEv = peaksToBond[index] - energy;
      const toDissociationEv = peaksToDissociation[index] - energy;
      return [distance, { toBondEv, depthEv: Math.min(toBondEv, toDissociationEv) }];
    })
  );
}

/** Returns the running maximum of `values`. */
function accumulateMaximum(values: readonly number[]): number[] {
  let maximum = -Infinity;
  return values.map(value => {
    maximum = Math.max(maximum, value);
    return maximum;
  });
}

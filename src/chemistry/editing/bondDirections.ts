import {
  addScaledVector,
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../vector';

/** The arrangement of an atom's bonds and lone pairs (VSEPR). */
export interface ElectronGeometry {
  siteCount: number;
  bondAngleRadians: number;
}

export const TETRAHEDRAL: ElectronGeometry = { siteCount: 4, bondAngleRadians: Math.acos(-1 / 3) };
export const TRIGONAL: ElectronGeometry = { siteCount: 3, bondAngleRadians: (2 * Math.PI) / 3 };

/** Steps of 30°. The half-step offset keeps methane's atoms from hiding each other along z. */
const AZIMUTHS_RADIANS = Array.from({ length: 12 }, (_, index) => ((index + 0.5) * Math.PI) / 6);

const FIRST_BOND_DIRECTIONS: readonly Vector3[] = [
  [0, 1, 0],
  [0, -1, 0],
  [1, 0, 0],
  [-1, 0, 0],
  [0, 0, 1],
  [0, 0, -1],
];

/** Three bonds whose cosine to their common normal is below this are planar: both sides are free. */
const MAX_PLANAR_COSINE = 0.1;

/**
 * Returns the alternative ways to add `addedCount` bonds to an atom that has 0 to 3 `bonds`. Each
 * alternative holds `addedCount` directions. All directions are unit vectors.
 */
export function listBondArrangements(
  bonds: readonly Vector3[],
  addedCount: number,
  geometry: ElectronGeometry
): Vector3[][] {
  switch (bonds.length) {
    case 0:
      return FIRST_BOND_DIRECTIONS.map(first => [
        first,
        ...arrangeAroundBond(first, addedCount - 1, geometry, AZIMUTHS_RADIANS[0]),
      ]);
    case 1:
      return AZIMUTHS_RADIANS.map(azimuth =>
        arrangeAroundBond(bonds[0], addedCount, geometry, azimuth)
      );
    case 2: {
      const sites = findSitesOppositeTwoBonds(bonds, geometry);
      return addedCount === sites.length ? [sites] : sites.map(site => [site]);
    }
    default:
      return findSitesOppositeThreeBonds(bonds).map(site => [site]);
  }
}

/** Returns directions all around `axis`, each at `polarRadians` to it. */
export function listConeDirections(axis: Vector3, polarRadians: number): Vector3[] {
  return AZIMUTHS_RADIANS.map(azimuth => computeConeDirection(axis, polarRadians, azimuth));
}

function arrangeAroundBond(
  bond: Vector3,
  addedCount: number,
  geometry: ElectronGeometry,
  firstAzimuth: number
): Vector3[] {
  const azimuthStep = (2 * Math.PI) / (geometry.siteCount - 1);
  return Array.from({ length: addedCount }, (_, index) =>
    computeConeDirection(bond, geometry.bondAngleRadians, firstAzimuth + index * azimuthStep)
  );
}

function findSitesOppositeTwoBonds([a, b]: readonly Vector3[], geometry: ElectronGeometry) {
  const opposite = normalizeVector(scaleVector(addVectors(a, b), -1), findPerpendicular(a));
  if (geometry === TRIGONAL) {
    return [opposite];
  }
  const normal = normalizeVector(computeCrossProduct(a, opposite), findPerpendicular(opposite));
  const halfAngle = geometry.bondAngleRadians / 2;
  return [rotateToward(opposite, normal, halfAngle), rotateToward(opposite, normal, -halfAngle)];
}

function findSitesOppositeThreeBonds([a, b, c]: readonly Vector3[]): Vector3[] {
  const normal = normalizeVector(
    computeCrossProduct(subtractVectors(b, a), subtractVectors(c, a)),
    findPerpendicular(a)
  );
  return [normal, scaleVector(normal, -1)].filter(
    site => computeDotProduct(site, a) < MAX_PLANAR_COSINE
  );
}

function computeConeDirection(axis: Vector3, polarRadians: number, azimuthRadians: number) {
  const reference = findPerpendicular(axis);
  const radial = rotateToward(reference, computeCrossProduct(axis, reference), azimuthRadians);
  return rotateToward(axis, radial, polarRadians);
}

/** Rotates the unit vector `from` toward the unit vector `to`, which is perpendicular to it. */
export function rotateToward(from: Vector3, to: Vector3, angleRadians: number): Vector3 {
  return addScaledVector(scaleVector(from, Math.cos(angleRadians)), to, Math.sin(angleRadians));
}

export function findPerpendicular([x, y]: Vector3): Vector3 {
  return normalizeVector([y, -x, 0], [1, 0, 0]);
}

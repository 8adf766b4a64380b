import { computeCentroid } from '@/src/chemistry/geometry';
import { getPosition } from '@/src/chemistry/structure';
import {
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  ZERO_VECTOR,
  type Vector3,
} from '@/src/chemistry/vector';

import {
  orthonormalizeVector,
  rotateOrientation,
  type Orientation,
  type Rotation,
} from './orientation';

type Matrix3 = readonly [Vector3, Vector3, Vector3];

const POWER_ITERATION_COUNT = 24;

/** Added to the covariance diagonal so that a point, a line and a plane have three axes too. */
const COVARIANCE_REGULARIZATION = 1e-3;

/** A tilt separates atoms that a mirror plane would put exactly behind each other. */
const CANDIDATE_TILTS: readonly Rotation[] = [
  { yaw: 0.26, pitch: 0.34 },
  { yaw: -0.26, pitch: 0.34 },
  { yaw: 0.26, pitch: -0.34 },
  { yaw: -0.26, pitch: -0.34 },
  { yaw: 0.5, pitch: 0.12 },
  { yaw: -0.5, pitch: 0.12 },
  { yaw: 0.12, pitch: 0.6 },
  { yaw: 0.12, pitch: -0.6 },
];

/** Comparing tilts is O(N²), and a larger structure hides atoms from every side anyway. */
const MAX_TILT_SEARCH_ATOM_COUNT = 32;

/** In Å: two balls overlap on screen when their centres are about this close. */
const OVERLAP_DISTANCE = 0.7;

function computeCovariance(positions: Float64Array): Matrix3 {
  const [centerX, centerY, centerZ] = computeCentroid(positions);
  let [xx, yy, zz, xy, xz, yz] = [0, 0, 0, 0, 0, 0];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset] - centerX;
    const y = positions[offset + 1] - centerY;
    const z = positions[offset + 2] - centerZ;
    xx += x * x;
    yy += y * y;
    zz += z * z;
    xy += x * y;
    xz += x * z;
    yz += y * z;
  }
  return [
    [xx + COVARIANCE_REGULARIZATION, xy, xz],
    [xy, yy + COVARIANCE_REGULARIZATION, yz],
    [xz, yz, zz + COVARIANCE_REGULARIZATION],
  ];
}

/** Returns the dominant eigenvector perpendicular to `excludedAxis`, by power iteration. */
function findDominantAxis(matrix: Matrix3, initialAxis: Vector3, excludedAxis: Vector3): Vector3 {
  let axis = initialAxis;
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    const product: Vector3 = [
      computeDotProduct(matrix[0], axis),
      computeDotProduct(matrix[1], axis),
      computeDotProduct(matrix[2], axis),
    ];
    axis = orthonormalizeVector(product, excludedAxis);
  }
  return axis;
}

function measureOverlap(positions: Float64Array, { right, up }: Orientation): number {
  const points = Array.from({ length: positions.length / 3 }, (_, atomIndex) => {
    const position = getPosition(positions, atomIndex);
    return { x: computeDotProduct(position, right), y: computeDotProduct(position, up) };
  });
  const limit = OVERLAP_DISTANCE * OVERLAP_DISTANCE;
  let overlap = 0;
  points.forEach(({ x, y }, atomIndex) => {
    for (let otherIndex = 0; otherIndex < atomIndex; otherIndex++) {
      const dx = points[otherIndex].x - x;
      const dy = points[otherIndex].y - y;
      overlap += Math.max(limit - dx * dx - dy * dy, 0);
    }
  });
  return overlap;
}

/**
 * Returns a view with the longest principal axis across the screen and the shortest into it, at the
 * slight tilt that hides the fewest atoms.
 */
export function computePrincipalOrientation(positions: Float64Array): Orientation {
  const covariance = computeCovariance(positions);
  // Irregular initial axes are not perpendicular to the axes of any symmetric structure.
  const right = findDominantAxis(covariance, normalizeVector([1, 0.31, 0.17]), ZERO_VECTOR);
  const up = findDominantAxis(covariance, normalizeVector([0.13, 1, 0.29]), right);
  const faceOn = { right, up, back: computeCrossProduct(right, up) };
  const candidates = CANDIDATE_TILTS.map(tilt => rotateOrientation(faceOn, tilt));
  if (positions.length / 3 > MAX_TILT_SEARCH_ATOM_COUNT) {
    return candidates[0];
  }
  const overlaps = candidates.map(candidate => measureOverlap(positions, candidate));
  return candidates[overlaps.indexOf(Math.min(...overlaps))];
}

import { getPosition, type Structure } from '@/src/chemistry/structure';
import { normalizeVector, subtractVectors } from '@/src/chemistry/vector';

import type { ScreenPoint, ViewTap } from '../types';
import { NEAR_DEPTH_FRACTION, projectPoint, unprojectPoint, type Projection } from './projection';

/** In points: half of a 44 pt touch target. */
const MIN_PICK_RADIUS = 22;

/** In points: how far outside a large ball a touch still picks it. */
const PICK_SLOP = 6;

interface Candidate {
  atomIndex: number;
  /** In Å: of the ball's surface under the touch, or of its centre when the touch misses it. */
  depth: number;
  /** In points, from the touch to the ball's outline. Negative inside the ball. */
  gap: number;
  screenRadius: number;
}

/** Picks the front ball under `point`, or else the nearest one whose touch target contains it. */
export function pickAtom(
  structure: Structure,
  projection: Projection,
  point: ScreenPoint,
  getRadius: (atomIndex: number) => number
): ViewTap {
  const candidates: Candidate[] = [];
  structure.elements.forEach((_, atomIndex) => {
    const center = projectPoint(projection, getPosition(structure.positions, atomIndex));
    if (center.depth <= NEAR_DEPTH_FRACTION * projection.distance) {
      return;
    }
    const pointsPerAngstrom = projection.focalLength / center.depth;
    const screenRadius = getRadius(atomIndex) * pointsPerAngstrom;
    const distance = Math.hypot(point.x - center.x, point.y - center.y);
    const surfaceHeight = Math.sqrt(Math.max(screenRadius ** 2 - distance ** 2, 0));
    const depth = center.depth - surfaceHeight / pointsPerAngstrom;
    candidates.push({ atomIndex, depth, gap: distance - screenRadius, screenRadius });
  });

  const picked = findBestCandidate(candidates.filter(isWithinTouchTarget));
  const nearest = picked ?? findBestCandidate(candidates);
  const position = unprojectPoint(projection, point, nearest?.depth ?? projection.distance);
  const cameraPosition = unprojectPoint(projection, point, 0);
  return {
    atomIndex: picked?.atomIndex ?? null,
    nearestAtomIndex: nearest?.atomIndex ?? null,
    position,
    viewDirection: normalizeVector(subtractVectors(cameraPosition, position)),
    screenNormal: projection.orientation.back,
  };
}

function isWithinTouchTarget({ gap, screenRadius }: Candidate): boolean {
  return gap <= Math.max(PICK_SLOP, MIN_PICK_RADIUS - screenRadius);
}

function findBestCandidate(candidates: Candidate[]): Candidate | null {
  if (candidates.length === 0) {
    return null;
  }
  return candidates.reduce((best, candidate) => {
    const areBothHit = candidate.gap <= 0 && best.gap <= 0;
    const isBetter = areBothHit ? candidate.depth < best.depth : candidate.gap < best.gap;
    return isBetter ? candidate : best;
  });
}

import type { ElementSymbol } from '@/src/chemistry/elements';
import type { LibraryEntry } from '@/src/chemistry/library';
import { normalizeVector, scaleVector, ZERO_VECTOR, type Vector3 } from '@/src/chemistry/vector';
import type { AtomDrag } from '@/src/features/viewer/types';

export type Tool = 'add' | 'delete' | 'move' | 'push' | 'rotate';

/** What the Add tool adds. */
export type PaletteItem = ElementSymbol | LibraryEntry;

/** In Å/ps. */
const MAX_PUSH_SPEED = 50;
const POINTS_PER_UNIT_SPEED = 10;

/** Returns the speed in Å/ps: 1 per 10 pt of drag, up to MAX_PUSH_SPEED. */
export function computePushSpeed({ translation }: Pick<AtomDrag, 'translation'>): number {
  return Math.min(MAX_PUSH_SPEED, Math.hypot(translation.x, translation.y) / POINTS_PER_UNIT_SPEED);
}

/** Returns the velocity in Å/ps along the drag. */
export function computePushVelocity(drag: Pick<AtomDrag, 'translation' | 'displacement'>): Vector3 {
  return scaleVector(normalizeVector(drag.displacement, ZERO_VECTOR), computePushSpeed(drag));
}

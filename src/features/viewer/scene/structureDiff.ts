import type { Structure } from '@/src/chemistry/structure';

/** Atom indices from `start` up to but excluding `end`. */
export interface AtomRange {
  start: number;
  end: number;
}

/** In Å. Absorbs the rounding of positions that pass through 32-bit floats or XYZ text. */
const POSITION_TOLERANCE = 1e-3;

function isSameAtom(previous: Structure, next: Structure, atomIndex: number): boolean {
  const isSameCoordinate = (offset: number) =>
    Math.abs(previous.positions[offset] - next.positions[offset]) < POSITION_TOLERANCE;
  return (
    previous.elements[atomIndex] === next.elements[atomIndex] &&
    isSameCoordinate(3 * atomIndex) &&
    isSameCoordinate(3 * atomIndex + 1) &&
    isSameCoordinate(3 * atomIndex + 2)
  );
}

export function hasSameElements(previous: Structure, next: Structure): boolean {
  return (
    previous.elements === next.elements ||
    (previous.elements.length === next.elements.length &&
      previous.elements.every((element, atomIndex) => element === next.elements[atomIndex]))
  );
}

/** Returns whether any atom keeps its index, element and position. */
export function hasUnchangedAtom(previous: Structure, next: Structure): boolean {
  return next.elements.some((_, atomIndex) => isSameAtom(previous, next, atomIndex));
}

function countUnchangedPrefix(previous: Structure, next: Structure): number {
  const index = next.elements.findIndex((_, atomIndex) => !isSameAtom(previous, next, atomIndex));
  return index === -1 ? next.elements.length : index;
}

/** Returns the atoms that an edit inserted, which are always contiguous. */
export function findInsertedAtoms(previous: Structure, next: Structure): AtomRange {
  const start = countUnchangedPrefix(previous, next);
  return { start, end: start + Math.max(next.elements.length - previous.elements.length, 0) };
}

/** Returns the atoms that a load replaced or appended. */
export function findLoadedAtoms(previous: Structure, next: Structure): AtomRange {
  return { start: countUnchangedPrefix(previous, next), end: next.elements.length };
}

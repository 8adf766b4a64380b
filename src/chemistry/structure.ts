import type { ElementSymbol } from './elements';
import type { Vector3 } from './vector';

/** Atoms without identity or motion. Only the simulation mutates `positions`. */
export interface Structure {
  elements: readonly ElementSymbol[];
  /** x, y and z of each atom in Å; the length is `3 * elements.length`. */
  positions: Float64Array;
}

export interface ChargedStructure {
  structure: Structure;
  charge: number;
}

export type AtomRow = readonly [element: ElementSymbol, x: number, y: number, z: number];

export const EMPTY_STRUCTURE: Structure = { elements: [], positions: new Float64Array(0) };

/** Builds a structure from rows such as `['O', 0, 0, 0.117]`. */
export function createStructure(rows: readonly AtomRow[]): Structure {
  const positions = new Float64Array(3 * rows.length);
  rows.forEach((row, atomIndex) => {
    positions[3 * atomIndex] = row[1];
    positions[3 * atomIndex + 1] = row[2];
    positions[3 * atomIndex + 2] = row[3];
  });
  return { elements: rows.map(row => row[0]), positions };
}

export function getPosition(positions: ArrayLike<number>, atomIndex: number): Vector3 {
  return [positions[3 * atomIndex], positions[3 * atomIndex + 1], positions[3 * atomIndex + 2]];
}

export function translateStructure(structure: Structure, offset: Vector3): Structure {
  return {
    elements: structure.elements,
    positions: structure.positions.map((coordinate, index) => coordinate + offset[index % 3]),
  };
}

/** Returns the atoms of `first` followed by those of `second`. */
export function concatenateStructures(first: Structure, second: Structure): Structure {
  const positions = new Float64Array(first.positions.length + second.positions.length);
  positions.set(first.positions);
  positions.set(second.positions, first.positions.length);
  return { elements: first.elements.concat(second.elements), positions };
}

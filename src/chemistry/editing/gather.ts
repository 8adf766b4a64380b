import { computeExtent, type Extent } from '../geometry';
import { BOX_LENGTH_RANGE, clampToRange } from '../limits';
import {
  extractStructure,
  getAtomPosition,
  type Atom,
  type Box,
  type SystemState,
} from '../system';
import type { Molecule } from '../topology';
import { addVectors, scaleVector, subtractVectors, type Vector3 } from '../vector';
import { clampToBox, isInsideBox } from './box';
import { computeLiquidVolume } from './clearance';
import { findMinimum } from './findMinimum';
import { findFreeOffset } from './placement';
import { acceptEdit, refuseEdit, type EditResult } from './result';

// Lengths are in Å.
const GATHER_LENGTH_RANGE = { min: 10, max: BOX_LENGTH_RANGE.max };
/** The box's volume relative to that of its contents as a liquid. */
const VOLUME_RATIO = 4;
/** Between the box length and the largest molecule's length. */
const MOLECULE_MARGIN = 4;
/** Atoms that spread this far beyond the box length are beginning to leave the view. */
const DISPERSAL_MARGIN = 3;

type MoleculeAtoms = Pick<Molecule, 'atomIndices'>;

/** Returns whether the molecules of a system without a box have drifted out of each other's reach. */
export function isDispersed(system: SystemState, molecules: readonly MoleculeAtoms[]): boolean {
  return (
    !system.boxEnabled &&
    molecules.length > 1 &&
    Math.max(...measureAtoms(system.atoms).size) >
      computeGatherLength(system.atoms, molecules) + DISPERSAL_MARGIN
  );
}

/**
 * Turns on a box around the largest molecule, and moves each molecule outside it to the nearest free
 * space inside. Velocities and bond lengths do not change.
 */
export function gatherInBox(system: SystemState, molecules: readonly MoleculeAtoms[]): EditResult {
  const box = { boxEnabled: true, boxLength: computeGatherLength(system.atoms, molecules) };
  const largestMolecule = findMinimum(molecules, molecule => -molecule.atomIndices.length);
  const origin = measureMolecule(system.atoms, largestMolecule).center;
  const groups = molecules
    .map(({ atomIndices }) => {
      const members = atomIndices.map(atomIndex => system.atoms[atomIndex]);
      const center = subtractVectors(measureAtoms(members).center, origin);
      const isInside = members.every(atom =>
        isInsideBox(subtractVectors(getAtomPosition(atom), origin), box)
      );
      return { atomIndices, members, center, isInside };
    })
    .sort((a, b) => Number(b.isInside) - Number(a.isInside));

  const atoms = [...system.atoms];
  const placedAtoms: Atom[] = [];
  for (const { atomIndices, members, center, isInside } of groups) {
    const offset = isInside
      ? scaleVector(origin, -1)
      : findReturnOffset(placedAtoms, members, clampToBox(center, box), box);
    if (!offset) {
      return refuseEdit('noFreeSpace');
    }
    for (const atomIndex of atomIndices) {
      // The clamp only removes rounding error at a wall.
      const [x, y, z] = clampToBox(addVectors(getAtomPosition(atoms[atomIndex]), offset), box);
      atoms[atomIndex] = { ...atoms[atomIndex], x, y, z };
      placedAtoms.push(atoms[atomIndex]);
    }
  }
  return acceptEdit({ ...system, ...box, atoms });
}

/** Searches from `entryPoint`, and from each placed atom in turn once that region is full. */
function findReturnOffset(
  placedAtoms: readonly Atom[],
  members: readonly Atom[],
  entryPoint: Vector3,
  box: Box
): Vector3 | null {
  const [placed, molecule] = [placedAtoms, members].map(extractStructure);
  for (const origin of [entryPoint, ...placedAtoms.map(getAtomPosition).reverse()]) {
    const offset = findFreeOffset(placed, molecule, origin, box);
    if (offset) {
      return offset;
    }
  }
  return null;
}

function computeGatherLength(atoms: readonly Atom[], molecules: readonly MoleculeAtoms[]): number {
  const length = Math.max(
    Math.cbrt(VOLUME_RATIO * computeLiquidVolume(atoms.map(atom => atom.element))),
    Math.max(...molecules.flatMap(molecule => measureMolecule(atoms, molecule).size)) +
      MOLECULE_MARGIN
  );
  return clampToRange(Math.ceil(length), GATHER_LENGTH_RANGE);
}

function measureMolecule(atoms: readonly Atom[], { atomIndices }: MoleculeAtoms): Extent {
  return measureAtoms(atomIndices.map(atomIndex => atoms[atomIndex]));
}

function measureAtoms(atoms: readonly Atom[]): Extent {
  return computeExtent(extractStructure(atoms).positions);
}

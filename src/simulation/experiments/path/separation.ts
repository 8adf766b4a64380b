import { computeCentroid } from '@/src/chemistry/geometry';
import { getPosition } from '@/src/chemistry/structure';
import { perceiveTopology, type Molecule, type Topology } from '@/src/chemistry/topology';
import { normalizeVector, scaleVector, subtractVectors } from '@/src/chemistry/vector';

import type { Constraint } from '../../constraints';
import type { Task } from '../../task';
import { measureGap, selectPositions, translateAtoms } from '../atomGroups';
import { EnergySurface, type RelaxOptions, type SurfacePoint } from '../EnergySurface';

/** In Å. No pair of atoms has a bond or contact across it. */
const DISPLAY_GAP = 4.7;
const TRANSLATION_STEP = 0.2;

/** Molecules that are drawn side by side. `energyEv` is that at an infinite distance. */
export interface SeparatedState extends SurfacePoint {
  topology: Topology;
}

type MoleculeGroup = Pick<Molecule, 'atomIndices' | 'charge'>;

/** Relaxes each of `molecules` alone, and moves them apart. */
export function* separateMolecules(
  surface: EnergySurface,
  initialPositions: Float64Array,
  molecules: readonly MoleculeGroup[],
  options: RelaxOptions = {}
): Task<SeparatedState> {
  const { potential, elements } = surface;
  const positions = initialPositions.slice();
  const partialCharges = new Float64Array(elements.length);
  let energyEv = 0;
  for (const { atomIndices, charge } of molecules) {
    const moleculeElements = atomIndices.map(index => elements[index]);
    const moleculeSurface = new EnergySurface(potential, moleculeElements, charge);
    const minimum = yield* moleculeSurface.findMinimum(selectPositions(positions, atomIndices), {
      ...options,
      constraints: selectConstraints(options.constraints ?? [], atomIndices),
    });
    const result = moleculeSurface.evaluatePositions(minimum.positions);
    energyEv += result.energy;
    atomIndices.forEach((atomIndex, localIndex) => {
      positions.set(getPosition(minimum.positions, localIndex), 3 * atomIndex);
      partialCharges[atomIndex] = result.partialCharges[localIndex];
    });
  }
  spreadMolecules(positions, molecules);
  const topology = perceiveTopology({ elements, positions }, surface.charge, { partialCharges });
  return { positions, energyEv, topology };
}

/** Compares the molecules' keys, which also tell cis from trans. */
export function hasSameSpecies(first: SeparatedState, second: SeparatedState): boolean {
  const joinKeys = ({ topology }: SeparatedState) =>
    topology.molecules.map(({ key }) => key).join();
  return joinKeys(first) === joinKeys(second);
}

/** Returns the constraints on the molecule of `atomIndices`, with indices into that list. */
function selectConstraints(
  constraints: readonly Constraint[],
  atomIndices: number[]
): Constraint[] {
  return constraints
    .filter(constraint => atomIndices.includes(constraint.atomIndices[0]))
    .map(constraint => ({
      ...constraint,
      atomIndices: constraint.atomIndices.map(index => atomIndices.indexOf(index)),
    }));
}

/** Moves each molecule straight away from those before it. */
function spreadMolecules(positions: Float64Array, molecules: readonly MoleculeGroup[]): void {
  const placedIndices: number[] = [];
  for (const { atomIndices } of molecules) {
    const direction = normalizeVector(
      subtractVectors(
        computeCentroid(selectPositions(positions, atomIndices)),
        computeCentroid(selectPositions(positions, placedIndices))
      )
    );
    while (measureGap(positions, placedIndices, atomIndices) < DISPLAY_GAP) {
      translateAtoms(positions, atomIndices, scaleVector(direction, TRANSLATION_STEP));
    }
    placedIndices.push(...atomIndices);
  }
}

import { listNeighbors } from '@/src/chemistry/bonds';
import { findConnectedComponents } from '@/src/chemistry/connectedComponents';
import type { Structure } from '@/src/chemistry/structure';
import { includesComplex } from '@/src/chemistry/topology/complexes';
import { findConnectivity } from '@/src/chemistry/topology/connectivity';
import { MoleculePerceiver, type Observation } from '@/src/chemistry/topology/MoleculePerceiver';
import {
  groupBySharedAtoms,
  indexByAtom,
  listAtomIndices,
  listBondPairs,
  replaceMolecules,
  subtractMolecules,
  sumCharges,
} from '@/src/chemistry/topology/molecules';
import type { Proximity } from '@/src/chemistry/topology/proximity';
import type { AdjacencyList, Molecule } from '@/src/chemistry/topology/types';
import { convertPsToSteps } from '@/src/simulation/units';

/** A complex is a collision of its parts until it is this old. */
const MAX_COLLISION_STEPS = convertPsToSteps(0.5);
/** The same limit for a complex whose parts keep changing. */
const MAX_COLLISION_SERIES_STEPS = convertPsToSteps(2);

/**
 * Electron transfer, solvation and cis–trans changes alter no bond, so all molecules are checked at
 * this interval (20 fs). It is below the minimum lifetime, so they join the event that caused them.
 */
const FULL_CHECK_INTERVAL_STEPS = 40;

/** Follows the instantaneous molecules of a run. An unchanged molecule stays the same object. */
export class MoleculeTracker {
  private readonly perceiver = new MoleculePerceiver();
  private covalentNeighbors: AdjacencyList;
  /** For each molecule that is part of a collision complex, the step since which it has been. */
  private collisionSteps = new Map<Molecule, number>();

  constructor(private currentMolecules: Molecule[]) {
    const pairs = listBondPairs(currentMolecules);
    this.covalentNeighbors = listNeighbors(listAtomIndices(currentMolecules).length, pairs);
  }

  /** The array is replaced only when a molecule changes. */
  get molecules(): Molecule[] {
    return this.currentMolecules;
  }

  updateMolecules(
    step: number,
    structure: Structure,
    proximity: Proximity,
    partialCharges: ArrayLike<number>
  ): void {
    const connectivity = findConnectivity(structure, proximity, this.covalentNeighbors);
    this.covalentNeighbors = connectivity.covalentNeighbors;
    const observation = { structure, connectivity, partialCharges };
    this.applyBondChanges(step, observation);
    if (step % FULL_CHECK_INTERVAL_STEPS === 0) {
      const freeMolecules = this.molecules.filter(molecule => !this.collisionSteps.has(molecule));
      this.acceptMolecules(this.perceiveAgain(observation, freeMolecules));
    }
  }

  /** Molecules that exchange atoms keep their total charge. */
  private applyBondChanges(step: number, observation: Observation): void {
    const previousCollisionSteps = this.collisionSteps;
    this.collisionSteps = new Map();
    for (const group of this.groupChangedMolecules()) {
      const products = this.perceiveAgain(observation, group);
      const startSteps = group.map(molecule => previousCollisionSteps.get(molecule) ?? step);
      const isLongLived =
        step - Math.max(...startSteps) >= MAX_COLLISION_STEPS ||
        step - Math.min(...startSteps) >= MAX_COLLISION_SERIES_STEPS;
      if (isLongLived || !includesComplex(observation.structure.elements, group, products)) {
        this.acceptMolecules(products);
      } else {
        group.forEach((molecule, index) => this.collisionSteps.set(molecule, startSteps[index]));
      }
    }
  }

  private groupChangedMolecules(): Molecule[][] {
    const { covalentNeighbors } = this;
    const changed = this.molecules.filter(molecule => !hasBonds(molecule, covalentNeighbors));
    if (changed.length === 0) {
      return [];
    }
    const fragments = findConnectedComponents(covalentNeighbors, listAtomIndices(changed)).map(
      atomIndices => ({ atomIndices })
    );
    return groupBySharedAtoms(changed, fragments).map(([molecules]) => molecules);
  }

  private perceiveAgain(observation: Observation, molecules: Molecule[]): Molecule[] {
    return this.perceiver.perceiveMolecules(
      { ...observation, previousMolecules: indexByAtom(molecules) },
      listAtomIndices(molecules),
      sumCharges(molecules)
    );
  }

  private acceptMolecules(molecules: Molecule[]): void {
    const newMolecules = subtractMolecules(molecules, this.molecules);
    this.currentMolecules = replaceMolecules(this.molecules, newMolecules);
  }
}

/** Returns whether the bonds of the molecule's atoms in `neighbors` are exactly its own. */
function hasBonds({ atomIndices, bonds }: Molecule, neighbors: AdjacencyList): boolean {
  const degreeSum = atomIndices.reduce((sum, atom) => sum + neighbors[atom].length, 0);
  return (
    degreeSum === 2 * bonds.length &&
    bonds.every(({ atoms }) => neighbors[atoms[0]].includes(atoms[1]))
  );
}

import { ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';
import { getPosition, type Structure } from '@/src/chemistry/structure';
import { sumValues } from '@/src/chemistry/sum';
import type { Bond, Topology } from '@/src/chemistry/topology';
import type { AtomPair } from '@/src/chemistry/topology/types';
import {
  computeCrossProduct,
  computeLength,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '@/src/chemistry/vector';

import { computeCoordinateGradient } from '../../internalCoordinates';
import { computeInnerProduct, createOrthonormalBasis } from '../../vectorArrays';
import { listBondedPairs } from '../bondGraph';
import { findRotors, type Rotor } from '../rotors';
import { createWeightedRigidBasis, listRootMasses } from './normalModes';

/** A mode is named after a motion that makes up at least this share of it. */
const MIN_SHARE = 0.7;
/** A stretch between heavy atoms couples to its neighbours: ethanol's C–O peak is half C–O stretch. */
const MIN_PARTIAL_SHARE = 0.3;
/** A mode is a bend when the stretching of all bonds makes up at most this share. */
const MAX_STRETCH_SHARE_OF_BEND = 0.3;
/** A mode that moves whole molecules turns their bonds with less of its kinetic energy than this. */
const MIN_BEND_ENERGY = 0.3;
const BOND_SYMBOLS = ['–', '=', '≡'];
/** The order in which chemists write a bond's atoms: C=O, S=O, O–H and H–Cl. */
// prettier-ignore
const ELEMENT_ORDER: readonly ElementSymbol[] =
  ['Na', 'Li', 'B', 'Si', 'C', 'P', 'S', 'N', 'O', 'H', 'I', 'Br', 'Cl', 'F'];

/** Motions of one name, orthonormal in mass-weighted coordinates. */
interface NamedSubspace {
  name: string;
  basis: Float64Array[];
}

/** Names the normal modes of one structure, such as `C=O stretch`, `C–H bend` or `C–C twist`. */
export class ModeNamer {
  private readonly rootMasses: number[];
  private readonly rigidBasis: Float64Array[];
  private readonly bonds: Bond[];
  private readonly pairsByLabel: [label: string, pairs: { atoms: AtomPair }[]][];
  private readonly subspaces: NamedSubspace[];
  private readonly stretchBasis: Float64Array[];

  constructor(
    private readonly structure: Structure,
    topology: Topology
  ) {
    const pairs = listBondedPairs(topology).map(atoms => ({ atoms }));
    this.rootMasses = listRootMasses(structure.elements);
    this.rigidBasis = createWeightedRigidBasis(structure);
    this.bonds = topology.molecules.flatMap(molecule => molecule.bonds);
    this.pairsByLabel = this.groupByLabel(pairs);
    this.stretchBasis = this.createStretchBasis(pairs);
    this.subspaces = [
      ...this.pairsByLabel.map(([label, group]) => ({
        name: `${label} stretch`,
        basis: this.createStretchBasis(group),
      })),
      ...this.groupByLabel(findRotors(topology)).map(([label, rotors]) => ({
        name: `${label} twist`,
        basis: this.createTwistBasis(rotors),
      })),
    ];
  }

  /** Returns null for a mode in which no motion stands out. `displacements` are a `NormalMode`'s. */
  nameMode(displacements: Float64Array): string | null {
    const weighted = displacements.map((value, index) => value * this.rootMasses[index]);
    const measureShare = (basis: Float64Array[]) =>
      basis.reduce((sum, vector) => sum + computeInnerProduct(vector, weighted) ** 2, 0);
    const candidates = this.subspaces.map(({ name, basis }) => ({
      name,
      share: measureShare(basis),
    }));
    const isBend = measureShare(this.stretchBasis) <= MAX_STRETCH_SHARE_OF_BEND;
    const partialName = findDominantName(candidates, MIN_PARTIAL_SHARE);
    return (
      findDominantName(candidates, MIN_SHARE) ??
      (isBend ? findDominantName(this.measureBendShares(displacements), MIN_SHARE) : null) ??
      (partialName && `Partly ${partialName}`)
    );
  }

  /** Divides the kinetic energy of the motion across the bonds among their labels. */
  private measureBendShares(displacements: Float64Array) {
    const { elements, positions } = this.structure;
    const measureBend = ({ atoms }: { atoms: AtomPair }) => {
      const [massA, massB] = atoms.map(index => ELEMENTS[elements[index]].mass);
      const axis = normalizeVector(subtractAtoms(positions, atoms));
      const transverseMotion = computeCrossProduct(axis, subtractAtoms(displacements, atoms));
      return ((massA * massB) / (massA + massB)) * computeLength(transverseMotion) ** 2;
    };
    const energies = this.pairsByLabel.map(([, pairs]) => sumValues(pairs.map(measureBend)));
    const normalization = Math.max(sumValues(energies), MIN_BEND_ENERGY);
    return this.pairsByLabel.map(([label], index) => ({
      name: `${label} bend`,
      share: energies[index] / normalization,
    }));
  }

  private createStretchBasis(pairs: { atoms: AtomPair }[]): Float64Array[] {
    return createOrthonormalBasis(
      pairs.map(({ atoms }) =>
        computeCoordinateGradient(this.structure.positions, atoms).map(
          (value, index) => value / this.rootMasses[index]
        )
      )
    );
  }

  private createTwistBasis(rotors: Rotor[]): Float64Array[] {
    const { positions } = this.structure;
    const twists = rotors.map(({ atoms, sides }) => {
      const axis = subtractAtoms(positions, atoms);
      const twist = new Float64Array(positions.length);
      for (const atomIndex of sides[0]) {
        const offset = subtractAtoms(positions, [atomIndex, atoms[0]]);
        twist.set(computeCrossProduct(axis, offset), 3 * atomIndex);
      }
      return twist.map((value, index) => value * this.rootMasses[index]);
    });
    return createOrthonormalBasis([...this.rigidBasis, ...twists]).slice(this.rigidBasis.length);
  }

  private groupByLabel<Item extends { atoms: AtomPair }>(items: Item[]): [string, Item[]][] {
    const groups: Record<string, Item[]> = {};
    items.forEach(item => (groups[this.formatBond(item.atoms)] ??= []).push(item));
    return Object.entries(groups);
  }

  /** Equivalent resonance bonds are all written as double, as in tables of group frequencies. */
  private formatBond(atoms: AtomPair): string {
    const bond = this.bonds.find(candidate => candidate.atoms === atoms);
    const order = bond?.isDelocalized ? 2 : (bond?.order ?? 1);
    return atoms
      .map(index => this.structure.elements[index])
      .sort((a, b) => ELEMENT_ORDER.indexOf(a) - ELEMENT_ORDER.indexOf(b))
      .join(BOND_SYMBOLS[order - 1]);
  }
}

function findDominantName(
  candidates: { name: string; share: number }[],
  minShare: number
): string | null {
  const dominant = candidates.filter(({ share }) => share >= minShare);
  return dominant.sort((a, b) => b.share - a.share)[0]?.name ?? null;
}

function subtractAtoms(vectors: Float64Array, [a, b]: AtomPair): Vector3 {
  return subtractVectors(getPosition(vectors, a), getPosition(vectors, b));
}

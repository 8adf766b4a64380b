// Weights and amplitudes are roughly in kcal/mol and Å. They only have to give the right shape
// and to rank conformers, because the model relaxes the result.

import { sumCovalentRadii } from '@/src/chemistry/bonds';
import type { ElementSymbol } from '@/src/chemistry/elements';
import type { CisTransConfiguration, StereoGraph } from '@/src/chemistry/notation/stereoGraph';
import type { Bond } from '@/src/chemistry/topology';
import { scaleVector, type Vector3 } from '@/src/chemistry/vector';

import {
  computeIdealAngle,
  countSites,
  LINEAR_SITE_COUNT,
  TETRAHEDRAL_SITE_COUNT,
  TRIGONAL_SITE_COUNT,
} from './atomShapes';
import type { DistanceTerm, TorsionTerm, VolumeTerm } from './forceField';

const BOND_WEIGHT = 100;
const ANGLE_WEIGHT = 50;
const CIS_TRANS_WEIGHT = 50;
const CHIRALITY_WEIGHT = 20;
const PLANARITY_WEIGHT = 3;

/** In Å³: about half of a stereocentre's smallest volume. */
const MIN_CHIRAL_VOLUME = 1;

const STAGGERED_AMPLITUDES: Vector3 = [0, 0, 1.5];
const SKEW_AMPLITUDES: Vector3 = [0.5, 2, 0];
const CONJUGATED_AMPLITUDES: Vector3 = [0, -2, 0];
const DOUBLE_BOND_AMPLITUDES: Vector3 = [0, -10, 0];
const CIS_AMPLITUDES: Vector3 = [-2, 0, 0];
const ALLENE_AMPLITUDES: Vector3 = [0, 10, 0];

/** In Å. The sum of the covalent radii overestimates these. */
const HYDRIDE_BOND_LENGTHS: Partial<Record<ElementSymbol, number>> = {
  C: 1.09,
  N: 1.01,
  O: 0.96,
  F: 0.92,
};

/** In Å. Pauling's rule: a bond of order n is shorter by this times log₁₀ n. */
const BOND_ORDER_SHORTENING = 0.71;

/** The terms that hold a molecule's bonds, angles, torsions and stereochemistry. */
export class BondedTerms {
  private readonly siteCounts: number[];
  /** By atom index and then by the neighbour's index. */
  private readonly bondsByAtom: Bond[][];

  constructor(private readonly graph: StereoGraph) {
    this.siteCounts = countSites(graph);
    this.bondsByAtom = graph.elements.map(() => []);
    for (const bond of graph.bonds) {
      const [a, b] = bond.atoms;
      this.bondsByAtom[a][b] = bond;
      this.bondsByAtom[b][a] = bond;
    }
  }

  listBondLengths(): DistanceTerm[] {
    return this.graph.bonds.map(({ atoms: [a, b] }) =>
      fixDistance(a, b, this.computeBondLength(a, b), BOND_WEIGHT)
    );
  }

  /** Each angle is held by the distance between its ends. */
  listAngles(): DistanceTerm[] {
    const { neighbors } = this.graph;
    return neighbors.flatMap((ends, center) =>
      ends.flatMap(first =>
        ends
          .filter(last => first < last && !neighbors[first].includes(last))
          .map(last => {
            const { along, across } = this.projectBond(first, center, last);
            const distance = Math.hypot(this.computeBondLength(center, last) + along, across);
            return fixDistance(first, last, distance, ANGLE_WEIGHT);
          })
      )
    );
  }

  /** Distances choose a planar bond's side, because a torsion has a minimum on both. */
  listCisTransDistances(): DistanceTerm[] {
    const configurations = [...this.graph.cisTransConfigurations, ...this.listAcylConfigurations()];
    return configurations.map(({ atoms: [a, b, c, d], isCis }) => {
      const start = this.projectBond(a, b, c);
      const end = this.projectBond(d, c, b);
      const distance = Math.hypot(
        start.along + this.computeBondLength(b, c) + end.along,
        start.across + (isCis ? -end.across : end.across)
      );
      return fixDistance(a, d, distance, CIS_TRANS_WEIGHT);
    });
  }

  listChiralVolumes(): VolumeTerm[] {
    return this.graph.chiralQuads.map(atoms => ({
      atoms,
      min: MIN_CHIRAL_VOLUME,
      max: Infinity,
      weight: CHIRALITY_WEIGHT,
    }));
  }

  listPlanarVolumes(): VolumeTerm[] {
    return this.graph.neighbors.flatMap(([b, c, d], center): VolumeTerm[] =>
      this.siteCounts[center] === TRIGONAL_SITE_COUNT && d !== undefined
        ? [{ atoms: [center, b, c, d], min: 0, max: 0, weight: PLANARITY_WEIGHT }]
        : []
    );
  }

  listTorsions(): TorsionTerm[] {
    const bondTorsions = this.graph.bonds.flatMap(bond => {
      const amplitudes = this.selectAmplitudes(bond);
      return amplitudes ? this.createTorsions(bond.atoms, amplitudes) : [];
    });
    const alleneTorsions = this.graph.neighbors.flatMap((ends, center) => {
      const isAllene =
        this.siteCounts[center] === LINEAR_SITE_COUNT &&
        ends.filter(end => this.bondsByAtom[center][end].order === 2).length === 2;
      return isAllene ? this.createTorsions([ends[0], center, ends[1]], ALLENE_AMPLITUDES) : [];
    });
    const acylTorsions = this.listAcylConfigurations().map(({ atoms }) => ({
      atoms,
      amplitudes: CIS_AMPLITUDES,
    }));
    return [...bondTorsions, ...alleneTorsions, ...acylTorsions];
  }

  private selectAmplitudes({ atoms, order, isDelocalized }: Bond): Vector3 | null {
    const haveSiteCount = (count: number) => atoms.every(index => this.siteCounts[index] === count);
    if (haveSiteCount(TRIGONAL_SITE_COUNT)) {
      return order === 2 || isDelocalized ? DOUBLE_BOND_AMPLITUDES : CONJUGATED_AMPLITUDES;
    }
    if (!haveSiteCount(TETRAHEDRAL_SITE_COUNT)) {
      return null;
    }
    // Two lone pairs on each atom, as in a peroxide or a disulfide, prefer a right angle.
    const isSkew = atoms.every(index => this.graph.neighbors[index].length === 2);
    return isSkew ? SKEW_AMPLITUDES : STAGGERED_AMPLITUDES;
  }

  /** Shares `amplitudes` among as few torsions about `axis` as include every substituent. */
  private createTorsions(axis: readonly number[], amplitudes: Vector3): TorsionTerm[] {
    const b = axis[0];
    const c = axis[axis.length - 1];
    const [starts, ends] = [b, c].map(atomIndex =>
      this.graph.neighbors[atomIndex].filter(neighbor => !axis.includes(neighbor))
    );
    if (starts.length === 0 || ends.length === 0 || starts.some(index => ends.includes(index))) {
      return [];
    }
    const termCount = Math.max(starts.length, ends.length);
    return Array.from({ length: termCount }, (_, index) => ({
      atoms: [starts[index % starts.length], b, c, ends[index % ends.length]],
      amplitudes: scaleVector(amplitudes, 1 / termCount),
    }));
  }

  /** In an open-chain acid, ester or secondary amide, O=C–X–R is cis. */
  private listAcylConfigurations(): CisTransConfiguration[] {
    const { elements, neighbors, rings } = this.graph;
    return elements.flatMap((element, carbon) => {
      const oxygen = neighbors[carbon].find(
        index => elements[index] === 'O' && this.bondsByAtom[carbon][index].order === 2
      );
      if (element !== 'C' || oxygen === undefined || neighbors[carbon].length !== 3) {
        return [];
      }
      return neighbors[carbon].flatMap((link): CisTransConfiguration[] => {
        const substituents = neighbors[link].filter(
          index => index !== carbon && (elements[link] === 'O' || elements[index] !== 'H')
        );
        const isAcyclicLink =
          ['N', 'O'].includes(elements[link]) && !rings.some(ring => ring.includes(link));
        return isAcyclicLink && substituents.length === 1
          ? [{ atoms: [oxygen, carbon, link, substituents[0]], isCis: true }]
          : [];
      });
    });
  }

  /** Returns how far `end` lies from `center`, along and across the axis from `axisAtom`. */
  private projectBond(
    end: number,
    center: number,
    axisAtom: number
  ): { along: number; across: number } {
    const degrees = computeIdealAngle(this.graph, this.siteCounts[center], [end, center, axisAtom]);
    const radians = (degrees * Math.PI) / 180;
    const length = this.computeBondLength(end, center);
    return { along: -length * Math.cos(radians), across: length * Math.sin(radians) };
  }

  private computeBondLength(a: number, b: number): number {
    const [first, second] = [this.graph.elements[a], this.graph.elements[b]];
    const singleLength = sumCovalentRadii(first, second);
    if (first === 'H' || second === 'H') {
      return HYDRIDE_BOND_LENGTHS[first === 'H' ? second : first] ?? singleLength;
    }
    const { order, isDelocalized } = this.bondsByAtom[a][b];
    return singleLength - BOND_ORDER_SHORTENING * Math.log10(isDelocalized ? 1.5 : order);
  }
}

function fixDistance(
  first: number,
  second: number,
  distance: number,
  weight: number
): DistanceTerm {
  return { first, second, min: distance, max: distance, weight };
}

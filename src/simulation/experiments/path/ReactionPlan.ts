import { listNeighbors, sumCovalentRadii } from '@/src/chemistry/bonds';
import { isMetal } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';
import type { Topology } from '@/src/chemistry/topology';
import {
  computeAtomInvariants,
  formatConstitutionKey,
} from '@/src/chemistry/topology/canonicalKey';
import type { AtomPair } from '@/src/chemistry/topology/types';

import type { Constraint } from '../../constraints';
import { computeCoordinateGradient } from '../../internalCoordinates';
import { combineArrays } from '../../vectorArrays';
import { includesPair, listBondedPairs, removePairs } from '../bondGraph';
import type { EnergySurface } from '../EnergySurface';
import { createBondGuards, restrainSurface, type PairRestraint } from '../pairRestraints';
import type { SeparatedState } from './separation';

/** c in Pauling's relation of a bond's length to its order, r = r₀ − c·ln n, in Å. */
const BOND_ORDER_DECAY_LENGTH = 0.55;

/** A bond that the user chose to make or to break. */
export interface GuidedBond {
  kind: 'form' | 'break';
  atoms: AtomPair;
}

export type ReactionSide = 'reactants' | 'products';

/** The guided bonds' orders at two points of a path. */
export type BondOrderSegment = readonly [start: Float64Array, end: Float64Array];

/** The reactants and their guided bonds, whose Pauling orders are the reaction's coordinates. */
export class ReactionPlan {
  readonly bondedPairs: Record<ReactionSide, AtomPair[]>;
  private readonly guidedPairs: AtomPair[];
  private readonly bondGuards: PairRestraint[];
  private readonly singleBondLengths: number[];

  constructor(
    readonly surface: EnergySurface,
    readonly reactants: SeparatedState,
    readonly guidedBonds: readonly GuidedBond[]
  ) {
    const { elements } = surface;
    const reactantPairs = listBondedPairs(reactants.topology);
    this.guidedPairs = guidedBonds.map(bond => bond.atoms);
    this.bondedPairs = {
      reactants: reactantPairs,
      products: [...removePairs(reactantPairs, this.guidedPairs), ...this.listFormingPairs()],
    };
    this.bondGuards = createBondGuards(
      { elements, positions: reactants.positions },
      reactantPairs,
      this.guidedPairs
    );
    this.singleBondLengths = this.guidedPairs.map(([a, b]) =>
      sumCovalentRadii(elements[a], elements[b])
    );
  }

  listFormingPairs(): AtomPair[] {
    return this.guidedBonds.filter(bond => bond.kind === 'form').map(bond => bond.atoms);
  }

  measureBondOrders(positions: Float64Array): Float64Array {
    return Float64Array.from(this.guidedPairs, (pair, index) => {
      const elongation = computeDistance(positions, ...pair) - this.singleBondLengths[index];
      return Math.exp(-elongation / BOND_ORDER_DECAY_LENGTH);
    });
  }

  /** Returns the orders of the forming bonds less those of the breaking ones. */
  measureExtent(positions: Float64Array): number {
    return this.measureBondOrders(positions).reduce(
      (sum, order, index) => sum + (this.guidedBonds[index].kind === 'form' ? order : -order),
      0
    );
  }

  /** Returns one distance per guided bond, at the length of its entry in `bondOrders`. */
  createConstraints(bondOrders: ArrayLike<number>): Constraint[] {
    return this.guidedPairs.map((atomIndices, index) => ({
      atomIndices,
      value: this.singleBondLengths[index] - BOND_ORDER_DECAY_LENGTH * Math.log(bondOrders[index]),
    }));
  }

  /** Like `createConstraints`, but the lengths can give way. */
  createSprings(bondOrders: ArrayLike<number>): PairRestraint[] {
    return this.createConstraints(bondOrders).map(({ value }, index) => ({
      atoms: this.guidedPairs[index],
      minDistance: value,
      maxDistance: value,
    }));
  }

  /** Returns the gradient of the guided bonds' lengths, each weighted by its change along `segment`. */
  computeReactionDirection(positions: Float64Array, [start, end]: BondOrderSegment): Float64Array {
    return combineArrays(
      this.guidedPairs.map(pair => computeCoordinateGradient(positions, pair)),
      this.guidedPairs.map((_, index) => Math.log(start[index] / end[index]))
    );
  }

  /** Returns the surface with `springs` added, on which only the guided bonds can change. */
  restrainSurface(springs: readonly PairRestraint[]): EnergySurface {
    return restrainSurface(this.surface, [...this.bondGuards, ...springs]);
  }

  /** Returns whether `topology` has exactly the bonds of `side`. */
  matchesSide(topology: Topology, side: ReactionSide): boolean {
    return this.countDifferences(listBondedPairs(topology), this.bondedPairs[side]) === 0;
  }

  /** Also accepts as many changes on equivalent atoms, such as another hydrogen of a methyl group. */
  hasExpectedProducts(topology: Topology): boolean {
    const pairs = listBondedPairs(topology);
    const { reactants, products } = this.bondedPairs;
    return (
      this.countDifferences(pairs, reactants) === this.guidedBonds.length &&
      this.computeGraphKey(pairs) === this.computeGraphKey(products)
    );
  }

  /** Returns whether any guided bond has changed in `topology`. */
  hasChangedBond(topology: Topology): boolean {
    const pairs = listBondedPairs(topology);
    return this.guidedBonds.some(
      ({ kind, atoms }) => includesPair(pairs, atoms) === (kind === 'form')
    );
  }

  private countDifferences(first: AtomPair[], second: AtomPair[]): number {
    const differences = [...removePairs(first, second), ...removePairs(second, first)];
    return this.removeFreeContacts(differences).length;
  }

  private computeGraphKey(pairs: AtomPair[]): string {
    const { elements } = this.surface;
    const edges = this.removeFreeContacts(pairs);
    const neighbors = listNeighbors(elements.length, edges.flat());
    return formatConstitutionKey(computeAtomInvariants({ elements, edges, neighbors }));
  }

  /** A contact of Li or Na counts as a bond only when it is guided. */
  private removeFreeContacts(pairs: AtomPair[]): AtomPair[] {
    const hasMetal = (pair: AtomPair) => pair.some(index => isMetal(this.surface.elements[index]));
    return pairs.filter(pair => !hasMetal(pair) || includesPair(this.guidedPairs, pair));
  }
}

import { sumCovalentRadii } from '@/src/chemistry/bonds';
import { isMetal } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';
import type { Topology } from '@/src/chemistry/topology';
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

  /** Returns the side whose bonds `topology` has, or null. Only guided contacts of Li and Na count. */
  identifySide(topology: Topology): ReactionSide | null {
    const pairs = listBondedPairs(topology);
    const isSignificant = (pair: AtomPair) =>
      includesPair(this.guidedPairs, pair) ||
      !pair.some(index => isMetal(this.surface.elements[index]));
    const matchesSide = (side: ReactionSide) =>
      !removePairs(pairs, this.bondedPairs[side]).some(isSignificant) &&
      !removePairs(this.bondedPairs[side], pairs).some(isSignificant);
    return (['reactants', 'products'] as const).find(matchesSide) ?? null;
  }

  /** Returns whether any guided bond has changed in `topology`. */
  hasChangedBond(topology: Topology): boolean {
    const pairs = listBondedPairs(topology);
    return this.guidedBonds.some(
      ({ kind, atoms }) => includesPair(pairs, atoms) === (kind === 'form')
    );
  }
}

import { listNeighbors, sumCovalentRadii } from '@/src/chemistry/bonds';
import type { Topology } from '@/src/chemistry/topology';
import type { AtomPair } from '@/src/chemistry/topology/types';

import type { Constraint } from '../../constraints';
import { computeCoordinate, computeCoordinateDeviation } from '../../internalCoordinates';
import { RandomGenerator } from '../../random';
import { scaleProgress, type Task } from '../../task';
import { findComponentsByAtom, includesPair, listBondedPairs, removePairs } from '../bondGraph';
import type { EnergySurface, SurfacePoint } from '../EnergySurface';
import { createBondGuards, restrainSurface } from '../pairRestraints';
import { createProfilePoints, type ProfilePoint } from '../profile';
import { findRotors, turnRotor, type Rotor } from '../rotors';
import {
  createAngleSweeps,
  createDihedralSweeps,
  createDistanceSweeps,
  type ScanKind,
  type ScanSweeps,
} from './scanGrid';

const POINT_RELAXATION = { forceTolerance: 0.03, maxStepCount: 40 };
/** A sweep that bends or compresses ends above this strain. */
const MAX_STRAIN_EV = 4;
/** A sweep that stretches ends above this energy, which exceeds that of any bond. */
const MAX_STRETCH_ENERGY_EV = 15;
/** About 1 kJ/mol. A stretch whose last step changes the energy by more has not converged. */
const DISSOCIATION_TOLERANCE_EV = 0.01;
/** In Å. It lets a linear or planar molecule leave its symmetry. */
const NOISE_AMPLITUDE = 0.002;

export interface Scan {
  kind: ScanKind;
  /** `value` is in Å or degrees. The lowest point has the energy 0. */
  points: ProfilePoint[];
  minimumIndex: number;
  /** The point whose energy is the scan's figure. A ring, for example, has none. */
  marker: { kind: 'bondEnergy' | 'rotationBarrier'; pointIndex: number } | null;
}

/** Collects the lowest point at each value of one coordinate. */
export class CoordinateScanner {
  private readonly pointsByValue = new Map<number, SurfacePoint>();
  private readonly topology: Topology;
  private readonly bondedPairs: AtomPair[];
  private readonly firstPair: AtomPair;
  private readonly rotor: Rotor | undefined;
  private readonly startValue: number;

  constructor(
    private readonly surface: EnergySurface,
    private readonly start: SurfacePoint,
    private readonly atomIndices: readonly number[],
    private readonly kind: ScanKind
  ) {
    this.topology = surface.perceiveTopology(start.positions);
    this.bondedPairs = listBondedPairs(this.topology);
    this.firstPair = [atomIndices[0], atomIndices[1]];
    this.startValue = computeCoordinate(start.positions, atomIndices);
    if (kind === 'dihedral') {
      this.rotor = findRotors(this.topology).find(({ atoms }) =>
        includesPair([atoms], atomIndices.slice(1))
      );
    } else {
      this.pointsByValue.set(this.startValue, start);
    }
  }

  *runScan(): Task<Scan> {
    const [downward, upward] = this.createSweeps();
    yield* scaleProgress(this.sweepValues(downward, MAX_STRAIN_EV), 0, 0.45);
    const maxEnergyEv = this.kind === 'distance' ? MAX_STRETCH_ENERGY_EV : MAX_STRAIN_EV;
    yield* scaleProgress(this.sweepValues(upward, maxEnergyEv), 0.45, 0.9);
    return yield* scaleProgress(this.createScan(), 0.9, 1);
  }

  private createSweeps(): ScanSweeps {
    const { kind, startValue } = this;
    if (kind !== 'distance') {
      return kind === 'angle' ? createAngleSweeps(startValue) : createDihedralSweeps(startValue);
    }
    const [a, b] = this.firstPair.map(index => this.surface.elements[index]);
    const radiusSum = sumCovalentRadii(a, b);
    return createDistanceSweeps(startValue, this.isApproach() ? radiusSum : startValue, radiusSum);
  }

  /** Visits `values` in order, until the energy is `maxEnergyEv` above that of the start. */
  private *sweepValues(values: number[], maxEnergyEv: number): Task<void> {
    const { pointsByValue, start } = this;
    const guardedSurface = this.createGuardedSurface();
    const random = new RandomGenerator(0);
    let point = start;
    for (const [index, value] of values.entries()) {
      const { positions } = yield* guardedSurface.relaxPositions(
        this.turnToValue(point.positions, value).map(
          coordinate => coordinate + NOISE_AMPLITUDE * random.drawNormal()
        ),
        { ...POINT_RELAXATION, constraints: this.createConstraints(value) }
      );
      point = this.surface.createPoint(positions);
      if (point.energyEv < (pointsByValue.get(value)?.energyEv ?? Infinity)) {
        pointsByValue.set(value, point);
      }
      if (point.energyEv - start.energyEv > maxEnergyEv) {
        return;
      }
      yield (index + 1) / values.length;
    }
  }

  private *createScan(): Task<Scan> {
    const entries = [...this.pointsByValue].sort(([a], [b]) => a - b);
    if (entries[0][0] === -180) {
      entries.push([180, entries[0][1]]);
    }
    const energies = entries.map(([, point]) => point.energyEv);
    const minEnergyEv = Math.min(...energies);
    const samples = entries.map(([value, point]) => ({ value, point }));
    const points = yield* createProfilePoints(this.surface, samples, minEnergyEv);
    const minimumIndex = energies.indexOf(minEnergyEv);
    return { kind: this.kind, points, minimumIndex, marker: this.findMarker(energies) };
  }

  /** Turns one side of a dihedral's bond as a rigid body, which leaves little to relax. */
  private turnToValue(initialPositions: Float64Array, value: number): Float64Array {
    const positions = initialPositions.slice();
    if (this.rotor) {
      const deviation = computeCoordinateDeviation(positions, this.atomIndices, value);
      turnRotor(positions, this.rotor, (-deviation * Math.PI) / 180);
    }
    return positions;
  }

  /** A double bond twists with all its substituents, or its ends would fold instead of turning. */
  private createConstraints(value: number): Constraint[] {
    const { atomIndices, topology, start } = this;
    const [a, b, c, d] = atomIndices;
    const doubleBonds = topology.molecules.flatMap(({ bonds }) =>
      bonds.filter(bond => bond.order === 2).map(bond => bond.atoms)
    );
    if (!this.isBondRotation() || !includesPair(doubleBonds, [b, c])) {
      return [{ atomIndices, value }];
    }
    const neighbors = listNeighbors(this.surface.elements.length, this.bondedPairs.flat());
    const listOthers = (index: number) =>
      neighbors[index].filter(other => !atomIndices.includes(other));
    return [
      atomIndices,
      ...listOthers(b).map(other => [other, b, c, d]),
      ...listOthers(c).map(other => [a, b, c, other]),
    ].map(indices => ({
      atomIndices: indices,
      value: value + computeCoordinate(start.positions, indices) - this.startValue,
    }));
  }

  private findMarker(energies: number[]): Scan['marker'] {
    if (this.kind === 'distance' && this.isBridge(this.firstPair)) {
      const pointIndex = energies.length - 1;
      const lastChangeEv = Math.abs(energies[pointIndex] - energies[pointIndex - 1]);
      return lastChangeEv < DISSOCIATION_TOLERANCE_EV ? { kind: 'bondEnergy', pointIndex } : null;
    }
    if (this.isBondRotation()) {
      return { kind: 'rotationBarrier', pointIndex: energies.indexOf(Math.max(...energies)) };
    }
    return null;
  }

  /** Whether `pair` is a bond outside any ring. */
  private isBridge(pair: AtomPair): boolean {
    return includesPair(this.bondedPairs, pair) && this.separatesAtoms(pair, pair);
  }

  /** Whether the scan is of a dihedral angle whose outer atoms lie on both sides of a bridge. */
  private isBondRotation(): boolean {
    const [a, b, c, d] = this.atomIndices;
    return this.kind === 'dihedral' && this.isBridge([b, c]) && this.separatesAtoms([b, c], [a, d]);
  }

  /** Whether `a` and `b` are disconnected without `bond`. */
  private separatesAtoms(bond: AtomPair, [a, b]: AtomPair): boolean {
    const otherPairs = removePairs(this.bondedPairs, [bond]);
    const components = findComponentsByAtom(this.surface.elements.length, otherPairs);
    return components[a] !== components[b];
  }

  /** Whether the scan pushes together two atoms that have no bond. */
  private isApproach(): boolean {
    return this.kind === 'distance' && !includesPair(this.bondedPairs, this.firstPair);
  }

  /** An approach may cause any reaction. In every other scan, the other bonds stay as they are. */
  private createGuardedSurface(): EnergySurface {
    const { surface, start } = this;
    if (this.isApproach()) {
      return surface;
    }
    const structure = { elements: surface.elements, positions: start.positions };
    const freePairs = this.kind === 'distance' ? [this.firstPair] : [];
    return restrainSurface(surface, createBondGuards(structure, this.bondedPairs, freePairs));
  }
}

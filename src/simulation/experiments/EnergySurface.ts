import type { ElementSymbol } from '@/src/chemistry/elements';
import { perceiveTopology, type Topology } from '@/src/chemistry/topology';
import type { Potential, PotentialResult } from '@/src/potential/potential';

import { createRelaxation, type RelaxationOptions } from '../relaxStructure';
import type { Task } from '../task';

/** In eV/Å. At the tolerance of Relax, soft modes can still hold a kJ/mol. */
const MINIMUM_FORCE_TOLERANCE = 0.005;

export interface SurfacePoint {
  positions: Float64Array;
  energyEv: number;
}

export interface RelaxOptions extends Omit<RelaxationOptions, 'charge'> {
  maxStepCount?: number;
  onStep?(point: SurfacePoint): void;
}

/** The potential energy of one set of atoms at one charge, as a function of their positions. */
export class EnergySurface {
  constructor(
    readonly potential: Potential,
    readonly elements: readonly ElementSymbol[],
    readonly charge: number
  ) {}

  evaluatePositions(positions: Float64Array): PotentialResult {
    return this.potential.evaluate(this.elements, positions, this.charge);
  }

  createPoint(positions: Float64Array): SurfacePoint {
    return { positions, energyEv: this.evaluatePositions(positions).energy };
  }

  perceiveTopology(positions: Float64Array): Topology {
    const { partialCharges } = this.evaluatePositions(positions);
    return perceiveTopology({ elements: this.elements, positions }, this.charge, {
      partialCharges,
    });
  }

  /** Relaxes tightly, and leaves any saddle point on the way. */
  findMinimum(positions: Float64Array, options?: RelaxOptions): Task<SurfacePoint> {
    return this.relaxPositions(positions, {
      forceTolerance: MINIMUM_FORCE_TOLERANCE,
      minimumCheckEnabled: true,
      ...options,
    });
  }

  /** Relaxes until the forces are small. The minimum check is off unless `options` turn it on. */
  *relaxPositions(
    positions: Float64Array,
    { maxStepCount = Infinity, onStep, ...options }: RelaxOptions
  ): Task<SurfacePoint> {
    const relaxation = createRelaxation(
      this.potential,
      { elements: this.elements, positions },
      { minimumCheckEnabled: false, ...options, charge: this.charge }
    );
    const { state } = relaxation;
    while (relaxation.status === 'running' && state.step < maxStepCount) {
      relaxation.advanceStep();
      onStep?.({ positions: state.positions.slice(), energyEv: state.potentialEnergyEv });
      yield;
    }
    if (relaxation.status === 'unstable') {
      throw new RangeError(`energy and forces must be finite after step ${state.step}`);
    }
    return { positions: state.positions, energyEv: state.potentialEnergyEv };
  }
}

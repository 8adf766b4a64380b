import type { Potential } from '@/src/potential/potential';

import { computeConstraintGradients, enforceConstraints, type Constraint } from './constraints';
import { FireMinimizer, MAX_DISPLACEMENT } from './FireMinimizer';
import { removeFrozenComponents, type FrozenSpace } from './frozenSpace';
import { findBestDescent } from './minimumCheck';
import type { Particles } from './Particles';
import type { SimulationConfig, SimulationSettings, SimulationStatus } from './types';
import {
  addScaledArray,
  computeMaxNorm,
  createOrthonormalBasis,
  listCoordinateIndices,
  zeroComponents,
} from './vectorArrays';
import { clampToWalls, findBlockedCoordinates, getMaxCoordinate } from './walls';

/** In eV/Å. */
const DEFAULT_FORCE_TOLERANCE = 0.05;
const DEFAULT_STEP_LIMIT = 1000;
/** In Å. Energy changes below the work of the force tolerance over it, on every atom, are ignored. */
const NEGLIGIBLE_DISPLACEMENT = 0.001;

/**
 * Moves `particles` to a minimum of the energy, inside the box and on the constraints. Whenever FIRE
 * has converged, a step along a mode that still leads downhill restarts it.
 */
export class Relaxation {
  private readonly constraints: readonly Constraint[];
  private readonly fixedIndices: readonly number[];
  private readonly endStep: number;
  private readonly forceTolerance: number;
  private readonly minimumCheckEnabled: boolean;
  private minimizer: FireMinimizer;
  private frozenSpace: FrozenSpace = {};
  /** The next step, when the minimum check has found one. */
  private descentDisplacements: Float64Array | null = null;
  private lastCheckedEnergyEv = Infinity;
  /** In Å. It halves after each descent that does not lower the energy. */
  private trustRadius = MAX_DISPLACEMENT;

  constructor(
    private readonly potential: Potential,
    private readonly particles: Particles,
    config: SimulationConfig
  ) {
    this.constraints = config.constraints ?? [];
    this.fixedIndices = listCoordinateIndices(config.fixedAtomIndices ?? []);
    this.endStep = config.endStep ?? DEFAULT_STEP_LIMIT;
    this.forceTolerance = config.forceTolerance ?? DEFAULT_FORCE_TOLERANCE;
    this.minimumCheckEnabled = config.minimumCheckEnabled ?? true;
    this.minimizer = new FireMinimizer(particles.elements);
    this.evaluatePositions(config.settings);
  }

  advanceStep(settings: SimulationSettings): void {
    const { elements, positions, result } = this.particles;
    if (this.descentDisplacements) {
      addScaledArray(positions, this.descentDisplacements, 1);
      this.minimizer = new FireMinimizer(elements);
    } else {
      const startPositions = positions.slice();
      this.minimizer.advancePositions(positions, result.forces, this.frozenSpace);
      this.minimizer.resolveWallCollisions(positions, getMaxCoordinate(settings), this.frozenSpace);
      this.minimizer.resolveAtomCollisions(positions, startPositions);
    }
    enforceConstraints(positions, this.constraints, gradients => gradients);
    clampToWalls(this.particles, settings);
    this.evaluatePositions(settings);
  }

  determineStatus(): SimulationStatus {
    if (this.isStationary() && !this.descentDisplacements) {
      return 'converged';
    }
    return this.particles.step >= this.endStep ? 'stepLimit' : 'running';
  }

  private isStationary(): boolean {
    return computeMaxNorm(this.particles.result.forces) < this.forceTolerance;
  }

  private evaluatePositions(settings: SimulationSettings): void {
    const { elements, positions, result } = this.particles;
    this.potential.evaluate(elements, positions, settings.charge, result);
    const fixedIndices = this.fixedIndices.concat(findBlockedCoordinates(this.particles, settings));
    const gradients = computeConstraintGradients(positions, this.constraints);
    gradients.forEach(gradient => zeroComponents(gradient, fixedIndices));
    this.frozenSpace = { fixedIndices, excludedDirections: createOrthonormalBasis(gradients) };
    removeFrozenComponents(result.forces, this.frozenSpace);
    this.descentDisplacements =
      this.minimumCheckEnabled && this.isStationary() ? this.checkMinimum(settings.charge) : null;
  }

  /** Returns displacements that lower the energy, or null at a minimum. */
  private checkMinimum(charge: number): Float64Array | null {
    const { potential, particles, constraints, frozenSpace } = this;
    const toleranceEv = NEGLIGIBLE_DISPLACEMENT * this.forceTolerance * particles.elements.length;
    if (particles.result.energy >= this.lastCheckedEnergyEv) {
      this.trustRadius /= 2;
    }
    this.lastCheckedEnergyEv = particles.result.energy;
    const options = { ...frozenSpace, charge, constraints, trustRadius: this.trustRadius };
    const descent = findBestDescent(potential, particles, options);
    return descent && descent.energyDropEv > toleranceEv ? descent.displacements : null;
  }
}

// Fills levels of energy ε, width τ, capacity c and sign s to the total charge Q:
//
//   f = σ(s (μ − ε) / τ),  n = c f,  with μ such that Σ s n + κ (μ − μ₀) = Q
//   n′ = n + s R w / W,  with R = Q − Σ s n,  w = n (1.002 − n / max c)  and  W = Σ w
//
// μ − μ₀ saturates at RESERVOIR_RANGE_EV.
//
// Each atom has two rows of four levels: its sites and valence levels, then its overflow levels
// and two of no capacity. Donors and acceptors alternate.

import {
  FULL_LEVEL_WEIGHT,
  LEVEL_WIDTH_EV,
  MAX_ATOM_COUNT,
  MINIMUM_WEIGHT_SUM,
  OVERFLOW_CAPACITY,
  RESERVOIR_LEVEL_EV,
  RESERVOIR_RANGE_EV,
  RESERVOIR_SOFTNESS_PER_EV,
  SEARCH_RADIUS_EV,
  SITE_LEVEL_WIDTH_EV,
} from './architecture';
import { atomCount } from './atoms';
import { computeSigmoid } from './exponential';
import { Matrix } from './matrix';
import { LANE_COUNT, multiplyAdd, multiplySubtract, sumLanes } from './simd';

const MAX_ITERATION_COUNT = 40;
const TOLERANCE_EV: f32 = 2e-6;

export function allocateLevels(): Matrix {
  return Matrix.allocate(2 * MAX_ATOM_COUNT, LANE_COUNT);
}

/** Returns s · `values`. */
export function applySigns(values: v128): v128 {
  return f32x4.mul(values, f32x4(1, -1, 1, -1));
}

/** Returns 1 / τ of an atom's first or second row. */
function getInverseWidths(isFirstRow: bool): v128 {
  const first: f32 = 1 / (isFirstRow ? SITE_LEVEL_WIDTH_EV : LEVEL_WIDTH_EV);
  return f32x4(first, first, 1 / LEVEL_WIDTH_EV, 1 / LEVEL_WIDTH_EV);
}

/** Returns 1.002 − `factor` · n / max c, which is w / n for factor 1 and dw/dn for factor 2. */
function computeVacancies(occupations: v128, row: i32, factor: f32): v128 {
  const scale = f32x4.splat(row % 2 === 0 ? factor : factor / OVERFLOW_CAPACITY);
  return multiplySubtract(occupations, scale, f32x4.splat(1 + FULL_LEVEL_WEIGHT));
}

export class LevelFilling {
  readonly energies: Matrix = allocateLevels();
  /** n′ */
  readonly occupations: Matrix = allocateLevels();
  /** The caller sets ∂E/∂n′, and `backpropagateFilling` replaces it with ∂E/∂ε. */
  readonly gradients: Matrix = allocateLevels();
  readonly capacityGradients: Matrix = allocateLevels();
  private readonly fractions: Matrix = allocateLevels();
  /** D = n (1 − f) / τ */
  private readonly densities: Matrix = allocateLevels();
  /** Σ D + κ */
  private totalDensity: f32 = 0;
  private residual: f32 = 0;
  private weightSum: f32 = 0;

  constructor(private readonly capacities: Matrix) {}

  /** Reads `energies` and sets `occupations`. */
  fillLevels(totalCharge: f32): void {
    this.solvePotential(totalCharge);
    let weights = f32x4.splat(0);
    for (let row = 0; row < 2 * atomCount; row++) {
      weights = f32x4.add(weights, this.computeWeights(row));
    }
    this.weightSum = sumLanes(weights) + MINIMUM_WEIGHT_SUM;
    const shares = applySigns(f32x4.splat(this.residual / this.weightSum));
    for (let row = 0; row < 2 * atomCount; row++) {
      const occupations = multiplyAdd(shares, this.computeWeights(row), this.getFilled(row));
      this.occupations.storeRow(row, occupations);
    }
  }

  /** Returns Σ s n′ of `atom`. */
  getCharge(atom: i32): f32 {
    const sum = f32x4.add(
      this.occupations.loadRow(2 * atom),
      this.occupations.loadRow(2 * atom + 1)
    );
    return sumLanes(applySigns(sum));
  }

  /**
   * With g = ∂E/∂n′:  u = (g − s Σ s g w / W) (1 + s (R / W) dw/dn),  λ = Σ s u D / (Σ D + κ),
   * ∂E/∂c = f (u − s λ),  ∂E/∂ε = −s D (u − s λ)
   */
  backpropagateFilling(): void {
    const gradients = this.gradients;
    let sum = f32x4.splat(0);
    for (let row = 0; row < 2 * atomCount; row++) {
      sum = multiplyAdd(gradients.loadRow(row), this.computeWeights(row), sum);
    }
    const means = applySigns(f32x4.splat(sumLanes(applySigns(sum)) / this.weightSum));
    const shares = applySigns(f32x4.splat(this.residual / this.weightSum));

    sum = f32x4.splat(0);
    for (let row = 0; row < 2 * atomCount; row++) {
      const slopes = computeVacancies(this.getFilled(row), row, 2);
      const factors = multiplyAdd(shares, slopes, f32x4.splat(1));
      const u = f32x4.mul(f32x4.sub(gradients.loadRow(row), means), factors);
      gradients.storeRow(row, u);
      sum = multiplyAdd(u, this.densities.loadRow(row), sum);
    }

    const multipliers = applySigns(f32x4.splat(sumLanes(applySigns(sum)) / this.totalDensity));
    for (let row = 0; row < 2 * atomCount; row++) {
      const excess = f32x4.sub(gradients.loadRow(row), multipliers);
      this.capacityGradients.storeRow(row, f32x4.mul(this.fractions.loadRow(row), excess));
      gradients.storeRow(
        row,
        f32x4.neg(applySigns(f32x4.mul(this.densities.loadRow(row), excess)))
      );
    }
  }

  /** Newton's method from μ₀, with each step limited to half of the bracket. */
  private solvePotential(totalCharge: f32): void {
    let lower: f32 = -SEARCH_RADIUS_EV;
    let upper: f32 = SEARCH_RADIUS_EV;
    let potential: f32 = RESERVOIR_LEVEL_EV;
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
      this.residual = totalCharge - this.occupyLevels(potential);
      const offset = potential - RESERVOIR_LEVEL_EV;
      const saturation = RESERVOIR_RANGE_EV / Mathf.hypot(offset, RESERVOIR_RANGE_EV);
      const excess = RESERVOIR_SOFTNESS_PER_EV * saturation * offset - this.residual;
      this.totalDensity += RESERVOIR_SOFTNESS_PER_EV * saturation * saturation * saturation;
      if (excess > 0) {
        upper = potential;
      } else {
        lower = potential;
      }
      const step = min(abs(excess) / this.totalDensity, (upper - lower) / 2);
      if (step < TOLERANCE_EV) {
        return;
      }
      potential -= copysign(step, excess);
    }
  }

  /** Sets f and D at the chemical `potential`, and returns Σ s n. */
  private occupyLevels(potential: f32): f32 {
    const potentials = f32x4.splat(potential);
    let charge: f64 = 0;
    let densitySum = f32x4.splat(0);
    for (let row = 0; row < 2 * atomCount; row += 2) {
      const first = this.occupyRow(row, potentials, getInverseWidths(true));
      const second = this.occupyRow(row + 1, potentials, getInverseWidths(false));
      charge += sumLanes(applySigns(f32x4.add(first, second)));
      const densities = f32x4.add(this.densities.loadRow(row), this.densities.loadRow(row + 1));
      densitySum = f32x4.add(densitySum, densities);
    }
    this.totalDensity = sumLanes(densitySum);
    return f32(charge);
  }

  /** Sets f and D of one row, and returns n. */
  private occupyRow(row: i32, potentials: v128, inverseWidths: v128): v128 {
    const differences = f32x4.sub(potentials, this.energies.loadRow(row));
    const fractions = computeSigmoid(f32x4.mul(differences, applySigns(inverseWidths)));
    const filled = f32x4.mul(this.capacities.loadRow(row), fractions);
    const densities = f32x4.mul(multiplySubtract(filled, fractions, filled), inverseWidths);
    this.fractions.storeRow(row, fractions);
    this.densities.storeRow(row, densities);
    return filled;
  }

  /** Returns n. */
  private getFilled(row: i32): v128 {
    return f32x4.mul(this.capacities.loadRow(row), this.fractions.loadRow(row));
  }

  private computeWeights(row: i32): v128 {
    const filled = this.getFilled(row);
    return f32x4.mul(filled, computeVacancies(filled, row, 1));
  }
}

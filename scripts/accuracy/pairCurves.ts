import { formatHillFormula } from '@/src/chemistry/formula';
import { computeDistance } from '@/src/chemistry/geometry';
import { getPosition } from '@/src/chemistry/structure';
import { computeDotProduct, normalizeVector, subtractVectors } from '@/src/chemistry/vector';
import type { Potential } from '@/src/potential/potential';

import type { DftLabel } from './dftLabels';
import { createDiatomic, ELEMENT_PAIRS, type ElementPair } from './diatomics';
import { formatPassCount } from './score';

const MINIMUM_TOLERANCE_ANGSTROM = 0.05;
const WELL_TOLERANCE_EV = 0.1;
/** 0.3 to 7 Å. */
const SCAN_DISTANCES = Array.from({ length: 1341 }, (_, index) => 0.3 + 0.005 * index);

interface CurvePoint {
  distance: number;
  energy: number;
  slope: number;
}

/** Checks the position of each neutral diatomic's minimum, and that it is the only well. */
export function scorePairCurves(potential: Potential, labels: readonly DftLabel[]): string {
  const misplacedMinima: string[] = [];
  const falseWells: string[] = [];
  for (const pair of ELEMENT_PAIRS) {
    const energies = SCAN_DISTANCES.map(
      distance => potential.evaluate(pair, createDiatomic(pair, distance).positions, 0).energy
    );
    const dftPoints = findDftPoints(pair, labels);
    const dftEnergies = SCAN_DISTANCES.map(distance => interpolateEnergy(dftPoints, distance));
    const shift =
      SCAN_DISTANCES[findMinimumIndex(energies)] - SCAN_DISTANCES[findMinimumIndex(dftEnergies)];
    if (Math.abs(shift) > MINIMUM_TOLERANCE_ANGSTROM) {
      misplacedMinima.push(`${pair.join('–')} ${shift.toFixed(2)} Å`);
    }
    const depthEv = measureFalseWell(energies);
    if (depthEv > WELL_TOLERANCE_EV) {
      falseWells.push(`${pair.join('–')} ${depthEv.toFixed(2)} eV`);
    }
  }
  const pairCount = ELEMENT_PAIRS.length;
  return [
    formatPassCount(
      `Minimum within ${MINIMUM_TOLERANCE_ANGSTROM} Å of DFT`,
      pairCount,
      misplacedMinima
    ),
    formatPassCount(`No other well deeper than ${WELL_TOLERANCE_EV} eV`, pairCount, falseWells),
  ].join('\n');
}

function findDftPoints(pair: ElementPair, labels: readonly DftLabel[]): CurvePoint[] {
  const formula = formatHillFormula(pair);
  return labels
    .filter(
      ({ elements, charge }) =>
        elements.length === 2 && charge === 0 && formatHillFormula(elements) === formula
    )
    .map(({ positions, forces, energy }) => {
      const axis = normalizeVector(
        subtractVectors(getPosition(positions, 1), getPosition(positions, 0))
      );
      const slope = computeDotProduct(getPosition(forces, 0), axis);
      return { distance: computeDistance(positions, 0, 1), energy, slope };
    })
    .sort((a, b) => a.distance - b.distance);
}

/** Cubic Hermite interpolation between `points`. Returns Infinity outside their range. */
function interpolateEnergy(points: readonly CurvePoint[], distance: number): number {
  const endIndex = points.findIndex(point => point.distance > distance);
  if (endIndex < 1) {
    return Infinity;
  }
  const start = points[endIndex - 1];
  const end = points[endIndex];
  const width = end.distance - start.distance;
  const t = (distance - start.distance) / width;
  const slopeTerm = width * t * (1 - t) * (start.slope * (1 - t) - end.slope * t);
  return start.energy + (end.energy - start.energy) * t * t * (3 - 2 * t) + slopeTerm;
}

function findMinimumIndex(energies: readonly number[]): number {
  return energies.indexOf(Math.min(...energies));
}

/** Returns the largest drop in energy on the way from the global minimum to either end. */
function measureFalseWell(energies: readonly number[]): number {
  const minimumIndex = findMinimumIndex(energies);
  let depth = 0;
  for (const branch of [energies.slice(minimumIndex), energies.slice(0, minimumIndex).reverse()]) {
    let barrier = -Infinity;
    for (const energy of branch) {
      barrier = Math.max(barrier, energy);
      depth = Math.max(depth, barrier - energy);
    }
  }
  return depth;
}

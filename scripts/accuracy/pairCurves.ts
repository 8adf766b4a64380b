import { formatHillFormula } from '@/src/chemistry/formula';
import { computeDistance } from '@/src/chemistry/geometry';
import { getPosition } from '@/src/chemistry/structure';
import { computeDotProduct, normalizeVector, subtractVectors } from '@/src/chemistry/vector';
import type { Potential } from '@/src/potential/potential';

import { formatTable } from '../bench/table';
import { checkSuccessRate } from '../cli/checkResults';
import {
  compareCurves,
  type CurveComparison,
  type CurvePoint,
  type ReferencePoint,
} from './curveAnalysis';
import type { DftLabel } from './dftLabels';
import { createDiatomic, ELEMENT_PAIRS, type ElementPair } from './diatomics';
import { formatError, type Score } from './score';

const LENGTH_TOLERANCE_ANGSTROM = 0.05;
const ENERGY_TOLERANCE_EV = 0.1;
/** 0.3 to 8 Å. */
const SCAN_DISTANCES = Array.from({ length: 1926 }, (_, index) => 0.3 + 0.004 * index);

/** Compares each neutral diatomic's curve with DFT, and lists the pairs that deviate. */
export function scorePairCurves(potential: Potential, labels: readonly DftLabel[]): Score {
  const diatomics = labels.filter(({ elements, charge }) => elements.length === 2 && charge === 0);
  const curves = ELEMENT_PAIRS.map(pair => {
    const dftPoints = listDftPoints(pair, diatomics);
    return { pair, dftPoints, ...compareCurves(scanCurve(potential, pair), dftPoints) };
  });
  const rows = curves
    .filter(curve => !hasAccurateMinimum(curve) || hasFalseWell(curve) || hasFalseBarrier(curve))
    .map(curve => ({
      'Deviating pair': curve.pair.join('–'),
      'Minimum, Å': curve.bondLength.toFixed(3),
      'DFT minimum, Å': formatError(curve.referenceBondLength, 3),
      'DFT points': curve.dftPoints.length,
      'False well, eV': curve.falseWellEv.toFixed(2),
      'False barrier, eV': curve.falseBarrierEv.toFixed(2),
    }));
  return {
    results: [
      checkSuccessRate(
        `Pair curves with their minimum within ${LENGTH_TOLERANCE_ANGSTROM} Å of DFT`,
        curves.filter(hasAccurateMinimum).length,
        curves.length
      ),
      checkSuccessRate(
        `Pair curves with no false well deeper than ${ENERGY_TOLERANCE_EV} eV`,
        curves.filter(curve => !hasFalseWell(curve)).length,
        curves.length
      ),
    ],
    details: [
      `${curves.filter(hasFalseBarrier).length} of ${curves.length} pairs meet a false barrier of over ${ENERGY_TOLERANCE_EV} eV as they approach.`,
      ...(rows.length > 0 ? [formatTable(rows)] : []),
    ],
  };
}

function hasAccurateMinimum({ bondLength, referenceBondLength }: CurveComparison): boolean {
  return Math.abs(bondLength - referenceBondLength) <= LENGTH_TOLERANCE_ANGSTROM;
}

function hasFalseWell({ falseWellEv }: CurveComparison): boolean {
  return falseWellEv > ENERGY_TOLERANCE_EV;
}

function hasFalseBarrier({ falseBarrierEv }: CurveComparison): boolean {
  return falseBarrierEv > ENERGY_TOLERANCE_EV;
}

function scanCurve(potential: Potential, pair: ElementPair): CurvePoint[] {
  return SCAN_DISTANCES.map(distance => ({
    distance,
    energy: potential.evaluate(pair, createDiatomic(pair, distance).positions, 0).energy,
  }));
}

function listDftPoints(pair: ElementPair, labels: readonly DftLabel[]): ReferencePoint[] {
  const formula = formatHillFormula(pair);
  return labels
    .filter(({ elements }) => formatHillFormula(elements) === formula)
    .map(({ positions, forces, energy }) => {
      const axis = normalizeVector(
        subtractVectors(getPosition(positions, 1), getPosition(positions, 0))
      );
      // The difference cancels the net force that the DFT integration grid leaves.
      const forceDifference = subtractVectors(getPosition(forces, 0), getPosition(forces, 1));
      const slope = computeDotProduct(forceDifference, axis) / 2;
      return { distance: computeDistance(positions, 0, 1), energy, slope };
    })
    .sort((a, b) => a.distance - b.distance);
}

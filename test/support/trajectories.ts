import type { ElementSymbol } from '@/src/chemistry/elements';
import { perceiveTopology } from '@/src/chemistry/topology';
import { createTrajectoryAnalyzer } from '@/src/engine/analysis/trajectoryAnalyzer';
import type { AnalysisReport } from '@/src/engine/analysis/types';
import { Recording } from '@/src/features/timeline/recording/Recording';

/** Atoms that move along the x axis as a function of the step. */
export interface LinearTrajectory {
  elements: ElementSymbol[];
  getCoordinates: (step: number) => number[];
}

/** H₂ + O → OH + H: the middle atom moves to the oxygen at step 400. */
export const HYDROGEN_TRANSFER: LinearTrajectory = {
  elements: ['H', 'H', 'O'],
  getCoordinates: step => [0, step < 400 ? 0.75 : 2, 3],
};

/**
 * Returns the analyzer's reports for steps 0 to `lastStep`. At each step the potential energy in eV
 * is `-10 - step`, the kinetic energy `1 + step / 2`, and every velocity component `step`.
 */
export function analyzeTrajectory(
  { elements, getCoordinates }: LinearTrajectory,
  lastStep: number,
  reportIntervalSteps = lastStep
): AnalysisReport[] {
  const getPositions = (step: number) =>
    new Float64Array(getCoordinates(step).flatMap(x => [x, 0, 0]));
  const { molecules } = perceiveTopology({ elements, positions: getPositions(0) }, 0);
  const analyzer = createTrajectoryAnalyzer(elements, molecules);
  const reports: AnalysisReport[] = [];
  for (let step = 0; step <= lastStep; step++) {
    analyzer.observeState({
      step,
      positions: getPositions(step),
      partialCharges: new Float64Array(elements.length),
      velocities: new Float64Array(3 * elements.length).fill(step),
      potentialEnergyEv: -10 - step,
      kineticEnergyEv: 1 + step / 2,
    });
    if (step === lastStep || (step > 0 && step % reportIntervalSteps === 0)) {
      reports.push(analyzer.drainReport());
    }
  }
  return reports;
}

export function recordReports(
  elements: readonly ElementSymbol[],
  reports: readonly AnalysisReport[],
  sampleCapacity?: number
): Recording {
  const recording = new Recording(elements, sampleCapacity);
  reports.forEach(report => recording.addReport(report));
  return recording;
}

export function recordHydrogenTransfer(lastStep: number, sampleCapacity?: number): Recording {
  const reports = analyzeTrajectory(HYDROGEN_TRANSFER, lastStep, 6);
  return recordReports(HYDROGEN_TRANSFER.elements, reports, sampleCapacity);
}

import type { ElementSymbol } from '@/src/chemistry/elements';
import { EMPTY_SYSTEM } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';
import { createTrajectoryAnalyzer } from '@/src/engine/analysis/trajectoryAnalyzer';
import type { AnalysisReport, ReactionEvent } from '@/src/engine/analysis/types';
import { createFrameCompressor, createFrameExpander } from '@/src/engine/frameDelta';
import type { SimulationFrame } from '@/src/engine/protocol';
import { EMPTY_EVENT_LOG, logEvents } from '@/src/engine/recording/eventLog';
import { recordReport, type Recording } from '@/src/engine/recording/recording';
import type { RecordedSettings } from '@/src/engine/recording/sample';

/** Atoms that move along the x axis as a function of the step. */
export interface LinearTrajectory {
  elements: ElementSymbol[];
  getCoordinates: (step: number) => number[];
  /** All are 0 by default. */
  getPartialCharges?: (step: number) => number[];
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
  { elements, getCoordinates, getPartialCharges = () => elements.map(() => 0) }: LinearTrajectory,
  lastStep: number,
  reportIntervalSteps = lastStep
): AnalysisReport[] {
  const getPositions = (step: number) =>
    new Float64Array(getCoordinates(step).flatMap(x => [x, 0, 0]));
  const { molecules } = perceiveTopology({ elements, positions: getPositions(0) }, 0);
  const analyzer = createTrajectoryAnalyzer(elements, molecules);
  const compressFrame = createFrameCompressor();
  const expandFrame = createFrameExpander();
  const reports: AnalysisReport[] = [];
  for (let step = 0; step <= lastStep; step++) {
    analyzer.observeState({
      step,
      positions: getPositions(step),
      partialCharges: new Float64Array(getPartialCharges(step)),
      velocities: new Float64Array(3 * elements.length).fill(step),
      potentialEnergyEv: -10 - step,
      kineticEnergyEv: 1 + step / 2,
      boxLength: 20,
      pressureBar: 0,
    });
    if (step === lastStep || (step > 0 && step % reportIntervalSteps === 0)) {
      // As in the app, consecutive topologies then share their unchanged arrays.
      const frame = {
        analysis: analyzer.drainReport(),
        topology: analyzer.getTopology(getPositions(step)),
      };
      reports.push(expandFrame(compressFrame(frame as SimulationFrame)).analysis);
    }
  }
  return reports;
}

/** `getSettings` receives the step of each report's first sample. */
export function recordReports(
  elements: readonly ElementSymbol[],
  reports: readonly AnalysisReport[],
  getSettings?: (step: number) => Partial<RecordedSettings>
): Recording {
  let recording: Recording | null = null;
  for (const report of reports) {
    const settings = { ...EMPTY_SYSTEM, ...getSettings?.(report.samples?.firstStep ?? 0) };
    recording = recordReport(recording, elements, report, settings);
  }
  return recording!;
}

export function recordHydrogenTransfer(lastStep: number, reportIntervalSteps = 6): Recording {
  const reports = analyzeTrajectory(HYDROGEN_TRANSFER, lastStep, reportIntervalSteps);
  return recordReports(HYDROGEN_TRANSFER.elements, reports);
}

/** Logs a copy of the event and the clip of HYDROGEN_TRANSFER at each of `steps`. Its id is the step. */
export function logTransfers(
  steps: number[],
  changes: Partial<ReactionEvent> = {},
  initialLog = EMPTY_EVENT_LOG
) {
  const [{ events, clips }] = analyzeTrajectory(HYDROGEN_TRANSFER, 600);
  const reports = steps.map(step => ({
    events: [{ ...events[0], ...changes, id: `${step}`, step }],
    clips: [{ ...clips[0], eventId: `${step}` }],
  }));
  return reports.reduce(logEvents, initialLog);
}

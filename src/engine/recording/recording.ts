import { bisector } from 'd3-array';

import type { ElementSymbol } from '@/src/chemistry/elements';

import { SAMPLE_INTERVAL_STEPS, type AnalysisReport } from '../analysis/types';
import { EMPTY_EVENT_LOG, logEvents, removeEventsAfter, type EventLog } from './eventLog';
import { sumByteLengths } from './memory';
import { createSamples, type RecordedSettings, type SampleSummary } from './sample';
import {
  appendSamples,
  dropOldestChunks,
  getFirstSample,
  getLastSample,
  getSample,
  removeSamplesAfter,
  type SampleChunks,
} from './sampleChunks';

/** The undo history may hold as much again, which keeps the total under 32 MB. */
export const MAX_RECORDING_BYTES = 15e6;

export const MAX_CHECKPOINT_COUNT = 200;

const STEP_BISECTOR = bisector((summary: SampleSummary) => summary.step);

/** One trajectory so far. Never mutated, so an undo entry keeps it by reference. */
export interface Recording {
  elements: readonly ElementSymbol[];
  /** The newest samples, from `firstStep` to `lastStep`. Never empty. */
  chunks: SampleChunks;
  firstStep: number;
  lastStep: number;
  /** Summaries across the whole trajectory, beginning with its first sample. */
  checkpoints: readonly SampleSummary[];
  eventLog: EventLog;
  /** The step of the last sample before each spark, ascending. */
  sparkSteps: readonly number[];
}

/** Returns `recording` continued by `report`. It stays null until a report has a sample. */
export function recordReport(
  recording: Recording | null,
  elements: readonly ElementSymbol[],
  report: AnalysisReport,
  settings: RecordedSettings
): Recording | null {
  const eventLog = logEvents(recording?.eventLog ?? EMPTY_EVENT_LOG, report);
  if (report.samples === null) {
    return recording && { ...recording, eventLog };
  }
  const previous = recording ? getLastSample(recording.chunks) : undefined;
  const samples = createSamples(report.samples, settings, previous);
  const chunks = appendSamples(recording?.chunks ?? [], samples);
  const summaries = (recording?.checkpoints ?? []).concat(samples.map(sample => sample.summary));
  const sparkSteps = recording?.sparkSteps ?? [];
  return createRecording({ elements, eventLog, sparkSteps }, chunks, summaries);
}

/** Returns `recording` up to its sample at `step`. */
export function truncateRecording(recording: Recording, step: number): Recording {
  const chunks = removeSamplesAfter(recording.chunks, step);
  // A shorter trajectory has denser checkpoints, which only the samples can supply.
  const summaries = [
    ...recording.checkpoints.filter(checkpoint => checkpoint.step < recording.firstStep),
    ...chunks.flatMap(chunk => chunk.samples.map(sample => sample.summary)),
  ];
  const eventLog = removeEventsAfter(recording.eventLog, step);
  const sparkSteps = recording.sparkSteps.filter(sparkStep => sparkStep < step);
  return createRecording({ elements: recording.elements, eventLog, sparkSteps }, chunks, summaries);
}

/** Returns `recording` with a spark after its last sample. */
export function recordSpark(recording: Recording): Recording {
  return { ...recording, sparkSteps: [...recording.sparkSteps, recording.lastStep] };
}

/** Returns the checkpoints and the newest sample's summary. */
export function listSummaries({ checkpoints, chunks, lastStep }: Recording): SampleSummary[] {
  return [...checkpoints.filter(({ step }) => step < lastStep), getLastSample(chunks).summary];
}

/** Returns the last checkpoint at or before `step`, or else the first. */
export function findCheckpoint({ checkpoints }: Recording, step: number): SampleSummary {
  return checkpoints[Math.max(0, STEP_BISECTOR.right(checkpoints, step) - 1)];
}

/** Like `findCheckpoint`, but among all samples where those are still kept. */
export function findSummary(recording: Recording, step: number): SampleSummary {
  if (step < recording.firstStep) {
    return findCheckpoint(recording, step);
  }
  const sampleStep = Math.min(step - (step % SAMPLE_INTERVAL_STEPS), recording.lastStep);
  return getSample(recording.chunks, sampleStep).summary;
}

/** Returns the objects that hold its memory. Recordings of one trajectory share most of them. */
export function listRecordingParts(recording: Recording): { byteLength: number }[] {
  return [...recording.chunks, ...recording.checkpoints, ...recording.eventLog.events];
}

function createRecording(
  { elements, eventLog, sparkSteps }: Pick<Recording, 'elements' | 'eventLog' | 'sparkSteps'>,
  allChunks: SampleChunks,
  summaries: readonly SampleSummary[]
): Recording {
  const lastStep = getLastSample(allChunks).summary.step;
  const checkpoints = selectCheckpoints(summaries, lastStep);
  const maxSampleBytes = MAX_RECORDING_BYTES - eventLog.byteLength - sumByteLengths(checkpoints);
  const chunks = dropOldestChunks(allChunks, maxSampleBytes);
  const firstStep = getFirstSample(chunks).summary.step;
  return { elements, chunks, firstStep, lastStep, checkpoints, eventLog, sparkSteps };
}

/** The interval is a power of two of samples, so the curves keep their shape as they grow. */
function selectCheckpoints(summaries: readonly SampleSummary[], lastStep: number): SampleSummary[] {
  const startStep = summaries[0].step;
  let intervalSteps = SAMPLE_INTERVAL_STEPS;
  while (lastStep - startStep >= MAX_CHECKPOINT_COUNT * intervalSteps) {
    intervalSteps *= 2;
  }
  return summaries.filter(({ step }) => (step - startStep) % intervalSteps === 0);
}

import { range } from 'd3-array';

import type { ElementSymbol } from '@/src/chemistry/elements';
import { countSpecies } from '@/src/chemistry/species';
import { sumByteLengths } from '@/src/engine/recording/memory';
import {
  listRecordingParts,
  MAX_CHECKPOINT_COUNT,
  MAX_RECORDING_BYTES,
  truncateRecording,
} from '@/src/engine/recording/recording';
import { getSample } from '@/src/engine/recording/sampleChunks';
import {
  analyzeTrajectory,
  HYDROGEN_TRANSFER,
  recordHydrogenTransfer,
  recordReports,
} from '@/test/support/trajectories';

describe('a short recording', () => {
  const recording = recordHydrogenTransfer(1000);

  it('returns a sample by its step', () => {
    expect(getSample(recording.chunks, 730)).toMatchObject({
      velocities: new Float32Array(9).fill(730),
      summary: { step: 730, potentialEnergyEv: -740 },
    });
  });

  it.each([-10, 25, 1010])('rejects step %d, which it does not hold', step => {
    expect(() => getSample(recording.chunks, step)).toThrow(
      `step must be a multiple of 10 from 0 to 1000, got ${step}`
    );
  });

  it.each([
    [390, { H2: 1, O: 1 }],
    [460, { H: 1, HO: 1 }],
  ])('returns the molecules at step %d', (step, expectedSpecies) => {
    const { topology } = getSample(recording.chunks, step);

    expect(countSpecies(topology.molecules)).toEqual(expectedSpecies);
  });

  it('replaces the partial clip of an event with the complete one', () => {
    expect(recording.eventLog.events[0].clip?.potentialEnergiesEv).toHaveLength(101);
  });

  it('loses an event that the sample at a cut does not yet show', () => {
    expect(truncateRecording(recording, 450).eventLog.events).toEqual([]);
  });
});

it('is after a cut what it was at that step', () => {
  expect(truncateRecording(recordHydrogenTransfer(9000), 300)).toEqual(recordHydrogenTransfer(300));
});

it('ignores the sample that a restarted run repeats', () => {
  const [report] = analyzeTrajectory(HYDROGEN_TRANSFER, 20);
  const restart = { ...report, samples: { ...report.samples!, firstStep: 20 } };

  const { checkpoints } = recordReports(HYDROGEN_TRANSFER.elements, [report, restart]);

  expect(checkpoints.map(checkpoint => checkpoint.step)).toEqual([0, 10, 20, 30, 40]);
});

describe('a recording of 50 ps', () => {
  const recording = recordHydrogenTransfer(100_000, 5000);

  it('keeps the samples of the last 40 ps', () => {
    expect([recording.firstStep, recording.lastStep]).toEqual([20_000, 100_000]);
  });

  it('has evenly spaced checkpoints from its start', () => {
    expect(recording.checkpoints.map(checkpoint => checkpoint.step)).toEqual(
      range(0, 100_000, 640)
    );
  });

  it('keeps its start after a cut', () => {
    expect(truncateRecording(recording, 20_000).checkpoints[0].step).toBe(0);
  });
});

it.each([1990, 2000, 7990])('limits the checkpoint count at step %d', lastStep => {
  expect(recordHydrogenTransfer(lastStep).checkpoints.length).toBeLessThanOrEqual(
    MAX_CHECKPOINT_COUNT
  );
});

it('stays within its memory when every event splits 300 atoms into 50 molecules', () => {
  const elements = new Array<ElementSymbol>(300).fill('C');
  const getCoordinates = (step: number) =>
    elements.map((_, index) => 1.5 * index + (step < 200 ? 0 : 5 * Math.floor(index / 6)));
  const [{ samples, events, clips }] = analyzeTrajectory({ elements, getCoordinates }, 800);
  const reports = range(0, 80_000, 800).map(step => ({
    samples: { ...samples!, firstStep: step },
    events: [{ ...events[0], id: `${step}`, step }],
    clips: [{ ...clips[0], eventId: `${step}` }],
  }));

  const parts = listRecordingParts(recordReports(elements, reports));

  expect(sumByteLengths(parts)).toBeLessThanOrEqual(MAX_RECORDING_BYTES);
});

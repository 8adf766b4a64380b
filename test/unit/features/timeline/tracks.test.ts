import {
  createEventTrack,
  createRunTrack,
  findNearestFrameStep,
  interpolateFrame,
} from '@/src/features/timeline/tracks';
import {
  analyzeTrajectory,
  recordHydrogenTransfer,
  recordReports,
} from '@/test/support/trajectories';

describe('a run track', () => {
  const track = createRunTrack(recordHydrogenTransfer(1000));

  it.each([
    [-50, 0],
    [394, 390],
    [396, 400],
    [5000, 1000],
  ])('maps step %d to the frame at step %d', (step, expectedStep) => {
    expect(findNearestFrameStep(track, step)).toBe(expectedStep);
  });

  it('interpolates positions between two samples', () => {
    expect(interpolateFrame(track, 395).structure.positions[3]).toBe((0.75 + 2) / 2);
  });

  it('gives a frame the total energy', () => {
    expect(track.getFrame(100).energyEv).toBe(-110 + 51);
  });
});

describe('an event track', () => {
  const elements = ['Cl', 'H', 'H'] as const;
  const [report] = analyzeTrajectory(
    { elements: [...elements], getCoordinates: step => [-9, 0, step < 400 ? 0.75 : 2] },
    1000
  );
  const track = createEventTrack(
    recordReports(elements, [report]),
    report.events[0],
    report.clips[0]
  );

  it('spans the clip', () => {
    expect([track.firstStep, track.lastStep]).toEqual([200, 600]);
  });

  it('holds only the atoms of the event', () => {
    expect(track.getFrame(600).structure).toMatchObject({
      elements: ['H', 'H'],
      positions: new Float64Array([0, 0, 0, 2, 0, 0]),
    });
  });

  it('indexes its molecules by its own atoms', () => {
    expect(track.getFrame(200).topology.molecules).toMatchObject([
      { formula: 'H2', atomIndices: [0, 1] },
    ]);
  });
});

describe('the partial charges of a frame', () => {
  const elements = ['Cl', 'H', 'H'] as const;
  const [report] = analyzeTrajectory(
    {
      elements: [...elements],
      getCoordinates: step => [-9, 0, step < 400 ? 0.75 : 2],
      getPartialCharges: step => [0, step / 4000, -step / 4000],
    },
    1000
  );
  const recording = recordReports(elements, [report]);

  it('are those of its step in a run track', () => {
    const { partialCharges } = createRunTrack(recording).getFrame(500);

    expect(Array.from(partialCharges)).toEqual([0, 0.125, -0.125]);
  });

  it('are those of the reacting atoms in an event track', () => {
    const track = createEventTrack(recording, report.events[0], report.clips[0]);

    expect(Array.from(track.getFrame(500).partialCharges)).toEqual([0.125, -0.125]);
  });
});

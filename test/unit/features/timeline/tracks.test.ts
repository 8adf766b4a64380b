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

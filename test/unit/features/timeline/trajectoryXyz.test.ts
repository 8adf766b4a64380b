import type { ElementSymbol } from '@/src/chemistry/elements';
import { EMPTY_SYSTEM } from '@/src/chemistry/system';
import { parseXyz } from '@/src/chemistry/xyz';
import {
  formatTrajectoryFrame,
  MAX_ATOM_LINE_COUNT,
  selectExportSamples,
} from '@/src/features/timeline/recording/trajectoryXyz';
import {
  analyzeTrajectory,
  recordHydrogenTransfer,
  recordReports,
} from '@/test/support/trajectories';

describe('selectExportSamples', () => {
  it('selects every sample of a short recording, oldest first', () => {
    const samples = selectExportSamples(recordHydrogenTransfer(30));

    expect(samples.map(sample => sample.step)).toEqual([0, 10, 20, 30]);
  });

  it('skips samples evenly to stay within the line limit', () => {
    const elements = new Array<ElementSymbol>(100).fill('H');
    const trajectory = { elements, getCoordinates: () => elements.map((_, index) => 3 * index) };
    const lastStep = (10 * MAX_ATOM_LINE_COUNT) / elements.length;
    const recording = recordReports(elements, analyzeTrajectory(trajectory, lastStep));

    const steps = selectExportSamples(recording).map(sample => sample.step);

    expect(steps).toEqual(Array.from({ length: 251 }, (_, index) => 20 * index));
  });
});

describe('formatTrajectoryFrame', () => {
  const recording = recordHydrogenTransfer(30);
  const formatFrame = (step: number, settings = EMPTY_SYSTEM) =>
    formatTrajectoryFrame(recording.elements, recording.samples.getSample(step), settings);

  it('describes the columns and the sample in the comment line', () => {
    expect(formatFrame(10).split('\n')[1]).toBe(
      'Properties=species:S:1:pos:R:3:velo:R:3 pbc="F F F" time_ps=0.005 energy=-20.000000 ' +
        'kinetic_energy=6.000000 temperature=15473.3 charge=0'
    );
  });

  it('writes the position and the velocity of each atom', () => {
    expect(formatFrame(10).split('\n')[4]).toBe(
      'O  3.000000 0.000000 0.000000 10.000000 10.000000 10.000000'
    );
  });

  it('writes the box as a cell centred on the origin', () => {
    const text = formatFrame(0, { ...EMPTY_SYSTEM, boxEnabled: true, boxLength: 8 });

    expect(text).toContain('Lattice="8 0 0 0 8 0 0 0 8" Origin="-4 -4 -4"');
  });

  it('gives frames that the XYZ parser reads back', () => {
    const text = [0, 10].map(step => formatFrame(step, { ...EMPTY_SYSTEM, charge: -1 })).join('');

    expect(parseXyz(text)).toMatchObject({ ok: true, frameCount: 2, charge: -1 });
  });
});

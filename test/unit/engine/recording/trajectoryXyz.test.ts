import type { ElementSymbol } from '@/src/chemistry/elements';
import { parseXyz } from '@/src/chemistry/xyz';
import {
  formatSample,
  MAX_ATOM_LINE_COUNT,
  selectExportSteps,
} from '@/src/engine/recording/trajectoryXyz';
import {
  analyzeTrajectory,
  HYDROGEN_TRANSFER,
  recordHydrogenTransfer,
  recordReports,
} from '@/test/support/trajectories';

describe('selectExportSteps', () => {
  it('selects every sample of a short recording, oldest first', () => {
    expect(selectExportSteps(recordHydrogenTransfer(30))).toEqual([0, 10, 20, 30]);
  });

  it('skips samples evenly to stay within the line limit', () => {
    const elements = new Array<ElementSymbol>(100).fill('H');
    const trajectory = { elements, getCoordinates: () => elements.map((_, index) => 3 * index) };
    const lastStep = (10 * MAX_ATOM_LINE_COUNT) / elements.length;
    const recording = recordReports(elements, analyzeTrajectory(trajectory, lastStep));

    const steps = selectExportSteps(recording);

    expect(steps).toEqual(Array.from({ length: 251 }, (_, index) => 20 * index));
  });
});

describe('formatSample', () => {
  const { elements } = HYDROGEN_TRANSFER;
  const reports = analyzeTrajectory(HYDROGEN_TRANSFER, 30, 5);
  const formatFrame = (step: number, settings = {}) =>
    formatSample(
      recordReports(elements, reports, () => settings),
      step
    );

  it('gives each frame the charge that it was recorded with', () => {
    const recording = recordReports(elements, reports, step => ({ charge: step < 20 ? 0 : 1 }));

    const frames = [10, 20].map(step => parseXyz(formatSample(recording, step)));

    expect(frames).toMatchObject([{ charge: 0 }, { charge: 1 }]);
  });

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
    const text = formatFrame(0, { boxEnabled: true });

    expect(text).toContain('Lattice="20 0 0 0 20 0 0 0 20" Origin="-10 -10 -10"');
  });

  it('gives frames that the XYZ parser reads back', () => {
    const text = [0, 10].map(step => formatFrame(step, { charge: -1 })).join('');

    expect(parseXyz(text)).toMatchObject({ ok: true, frameCount: 2, charge: -1 });
  });
});

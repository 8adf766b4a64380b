import type { RunSpeed } from '@/src/chemistry/system';
import { createStructure } from '@/src/chemistry/structure';
import type { Recording } from '@/src/engine/recording/recording';
import { createLatticeRows } from '@/test/support/chemistry';
import { advanceDisplayFrames, connectClient, recordRun } from '@/test/support/engineClient';
import { createConfig } from '@/test/support/simulation';
import { recordReports } from '@/test/support/trajectories';

const END_STEP = 1500;

const HOT_ATOMS = createConfig(createStructure(createLatticeRows(4, 1.4)), {
  seed: 1,
  endStep: END_STEP,
  settings: { boxEnabled: true, boxLength: 7, targetTemperature: 3000 },
});

function recordAtSpeed(speed: RunSpeed) {
  const { frames } = recordRun(connectClient().client, speed, HOT_ATOMS);
  advanceDisplayFrames(2 * END_STEP);
  const reports = frames.map(frame => frame.analysis);
  return recordReports(HOT_ATOMS.structure.elements, reports);
}

/** Omits the memory size, which depends on the arrays that consecutive frames share. */
function listSamples({ chunks }: Recording) {
  return chunks.flatMap(chunk => chunk.samples).map(({ byteLength, ...sample }) => sample);
}

describe('a seeded run at Slow and at Fast', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('has the same events and clips', () => {
    const { events } = recordAtSpeed('slow').eventLog;

    expect(events).not.toHaveLength(0);
    expect(recordAtSpeed('fast').eventLog.events).toEqual(events);
  });

  it('has the same samples', () => {
    const recording = recordAtSpeed('slow');

    expect(recording.lastStep).toBe(END_STEP);
    expect(listSamples(recordAtSpeed('fast'))).toEqual(listSamples(recording));
  });
});

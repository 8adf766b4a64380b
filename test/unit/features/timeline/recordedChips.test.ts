import { range } from 'd3-array';
import fc from 'fast-check';

import { formatHillFormula, listFormulaElements } from '@/src/chemistry/formula';
import { sumCharges } from '@/src/chemistry/topology';
import { EngineClient } from '@/src/engine/EngineClient';
import { getExample } from '@/src/features/examples/catalog';
import { createExampleSystem } from '@/src/features/examples/example';
import { listSpecies } from '@/src/features/timeline/speciesList';
import { createRunTrack, findNearestFrameStep } from '@/src/features/timeline/tracks';
import { connectEngine } from '@/src/store/connectEngine';
import { deleteAtom } from '@/src/store/edits';
import { loadSystem, undo } from '@/src/store/history';
import { continueFromSample, pauseRecording } from '@/src/store/recording';
import { startRun } from '@/src/store/run';
import { setCharge, setSetupOptions, setTargetTemperature } from '@/src/store/settings';
import type { RecordedFrame } from '@/src/store/workspace';
import { InProcessTransport } from '@/test/support/InProcessTransport';
import { NEURAL_POTENTIAL } from '@/test/support/potential';

beforeAll(() => {
  jest.useFakeTimers();
  const client = new EngineClient(new InProcessTransport(NEURAL_POTENTIAL));
  client.connect();
  connectEngine(client);
});

const FLAME = {
  ...createExampleSystem(getExample('water-formation')),
  targetTemperature: 3000,
  speed: 'normal',
} as const;

const ACTIONS = {
  removeElectron: () => setCharge(1),
  addElectron: () => setCharge(-1),
  insulateBox: () => setSetupOptions({ isInsulated: true }),
  lowerTemperature: () => setTargetTemperature(2000),
  undoDeletion() {
    deleteAtom(0);
    undo();
  },
  continueEarlier() {
    const track = createRunTrack(pauseRecording());
    continueFromSample(findNearestFrameStep(track, 0.8 * track.lastStep));
  },
};
const ACTION_NAMES = Object.keys(ACTIONS) as (keyof typeof ACTIONS)[];

/** Multiplies the count written on each chip by the atoms and the charge of its species. */
function sumChips({ topology: { molecules } }: RecordedFrame) {
  const countedMolecules = listSpecies(molecules, null).flatMap(({ key, label }) =>
    new Array(parseInt(label) || 1).fill(molecules.find(molecule => molecule.key === key))
  );
  const elements = countedMolecules.flatMap(molecule => listFormulaElements(molecule.formula));
  return { formula: formatHillFormula(elements), charge: sumCharges(countedMolecules) };
}

it('has chips that add up to the atoms and the charge of every recorded frame', async () => {
  const formula = formatHillFormula(FLAME.atoms.map(atom => atom.element));
  const actionLists = fc.array(fc.constantFrom(...ACTION_NAMES), { minLength: 5, maxLength: 5 });
  let eventCount = 0;

  await fc.assert(
    fc.asyncProperty(actionLists, async actionNames => {
      loadSystem(FLAME, 'Load');
      for (const name of actionNames) {
        startRun();
        await jest.advanceTimersByTimeAsync(1500);
        ACTIONS[name]();
      }

      const recording = pauseRecording();
      const track = createRunTrack(recording);
      const frames = range(0, track.lastStep + 1, track.intervalSteps).map(track.getFrame);
      expect(frames.map(sumChips)).toEqual(
        frames.map(({ settings }) => ({ formula, charge: settings.charge }))
      );
      eventCount += recording.eventLog.events.length;
    }),
    { seed: 1, numRuns: 5, endOnFailure: true }
  );

  expect(eventCount).toBeGreaterThan(0);
});

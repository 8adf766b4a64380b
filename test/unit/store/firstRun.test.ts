import { computeDistance } from '@/src/chemistry/geometry';
import { extractStructure } from '@/src/chemistry/system';
import { getFirstSample } from '@/src/engine/recording/sampleChunks';
import { beginAtomMove, pushAtom } from '@/src/store/atomDrag';
import { addAtom } from '@/src/store/edits';
import { undo } from '@/src/store/history';
import { pauseRecording } from '@/src/store/recording';
import { pauseRun, startRun } from '@/src/store/run';
import { getRunState, getSystem, useWorkspaceStore } from '@/src/store/workspace';
import { AT_ORIGIN, setUpStore } from '@/test/support/workspaceStore';

setUpStore();

const BESIDE_FIRST_ATOM = { nearestAtomIndex: 0, position: [2, 0, 0] } as const;
/** In Å, with the fake potential. */
const CHLORINE_BOND_LENGTH = 1.98;

function tapChlorine(): void {
  addAtom('Cl', AT_ORIGIN);
  addAtom('Cl', BESIDE_FIRST_ATOM);
}

async function recordFirstDynamicsFrame() {
  startRun();
  await jest.advanceTimersByTimeAsync(1000);
  return getFirstSample(pauseRecording().chunks);
}

it('counts a tapped atom as part of the molecule of its anchor', () => {
  addAtom('O', AT_ORIGIN);

  addAtom('H', BESIDE_FIRST_ATOM);

  expect(useWorkspaceStore.getState().molecules).toMatchObject([{ formula: 'HO' }]);
});

describe('the first run after Add', () => {
  it('starts its dynamics at the bond length', async () => {
    tapChlorine();

    const { positions } = await recordFirstDynamicsFrame();

    expect(computeDistance(positions, 0, 1)).toBeCloseTo(CHLORINE_BOND_LENGTH, 1);
  });

  it('shows the new atom on its way, before time passes', async () => {
    tapChlorine();
    startRun();
    await jest.advanceTimersByTimeAsync(40);

    pauseRun();

    expect(computeDistance(extractStructure(getSystem().atoms).positions, 0, 1)).toBeCloseTo(
      1.7,
      1
    );
    expect(getRunState().timePs).toBe(0);
  });

  it('starts a moved atom where it is', async () => {
    tapChlorine();
    beginAtomMove(1).moveTo([1.7, 0, 0]);

    const { positions } = await recordFirstDynamicsFrame();

    expect(computeDistance(positions, 0, 1)).toBeCloseTo(1.7, 1);
  });

  it('is undone in one step', async () => {
    tapChlorine();
    const tappedSystem = getSystem();
    await recordFirstDynamicsFrame();

    undo();

    expect(getSystem()).toBe(tappedSystem);
  });

  it('adds heat to a push from rest', async () => {
    addAtom('C', AT_ORIGIN);
    pushAtom(0, [1, 0, 0]);

    const { velocities } = await recordFirstDynamicsFrame();

    expect([...velocities]).not.toContain(0);
  });
});

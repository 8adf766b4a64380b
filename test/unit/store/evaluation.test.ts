import { extractStructure } from '@/src/chemistry/system';
import { clearAtoms, deleteAtom } from '@/src/store/edits';
import { startRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import { getRunState, getSystem } from '@/src/store/workspace';
import { getElements, loadWater, setUpStore } from '@/test/support/workspaceStore';

const getEngine = setUpStore();

function computeExpectedEnergy(): number {
  const { elements, positions } = extractStructure(getSystem().atoms);
  return getEngine().potential.evaluate(elements, positions, 0).energy;
}

it('shows the energy after an edit', async () => {
  loadWater();

  await jest.advanceTimersByTimeAsync(100);

  expect(getRunState().energyEv).toBe(computeExpectedEnergy());
});

it('shows the energy of the last of several quick edits', async () => {
  loadWater();
  deleteAtom(2);

  await jest.advanceTimersByTimeAsync(100);

  expect(getRunState().energyEv).toBe(computeExpectedEnergy());
});

it('shows 0 eV when the system is cleared before the reply', async () => {
  loadWater();
  clearAtoms();

  await jest.advanceTimersByTimeAsync(100);

  expect(getRunState().energyEv).toBe(0);
});

it('shows no energy when the potential returns NaN', async () => {
  getEngine().potential.returnsNaN = true;
  loadWater();

  await jest.advanceTimersByTimeAsync(100);

  expect(getRunState().energyEv).toBeNull();
});

describe('an unavailable engine', () => {
  it('leaves editing working', () => {
    getEngine().transport.exhaustRestarts();
    loadWater();

    deleteAtom(2);

    expect(getElements()).toEqual(['O', 'H']);
  });

  it('leaves no partial charges of the previous system in the scene', async () => {
    loadWater({ charge: 1 });
    await jest.advanceTimersByTimeAsync(100);
    getEngine().transport.exhaustRestarts();

    loadWater({ charge: -1 });
    await jest.advanceTimersByTimeAsync(100);

    expect(workspaceSceneStore.getState().partialCharges).toBeNull();
  });

  it('pauses the run', () => {
    loadWater();
    startRun();

    getEngine().transport.exhaustRestarts();

    expect(getRunState().status).toBe('paused');
  });

  it('evaluates the system after a successful retry', async () => {
    getEngine().transport.exhaustRestarts();
    loadWater();

    getEngine().client.retry();
    await jest.advanceTimersByTimeAsync(100);

    expect(getRunState().energyEv).toBe(computeExpectedEnergy());
  });
});

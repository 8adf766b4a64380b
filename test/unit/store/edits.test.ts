import { getLibraryEntry } from '@/src/chemistry/library';
import { addAtom, addHydrogens, addMolecule, clearAtoms, deleteAtom } from '@/src/store/edits';
import { loadSystem } from '@/src/store/history';
import { startRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import { useToastStore } from '@/src/store/toast';
import { getRunState, getSystem } from '@/src/store/workspace';
import { buildSystem, createLatticeRows } from '@/test/support/chemistry';
import {
  AT_ORIGIN,
  getElements,
  getToastMessage,
  getUndoLabels,
  loadWater,
  setUpStore,
} from '@/test/support/workspaceStore';

setUpStore();

it('records one labelled undo entry per edit', () => {
  addAtom('C', AT_ORIGIN);
  addHydrogens();
  addMolecule(getLibraryEntry('Water'), AT_ORIGIN);
  deleteAtom(0);
  clearAtoms();

  expect(getUndoLabels()).toEqual(['Add C', 'Add H', 'Add H₂O', 'Delete C', 'Clear']);
});

it('refuses a 301st atom with a toast', () => {
  loadSystem(buildSystem(createLatticeRows(300)), 'Load lattice');

  addAtom('C', { nearestAtomIndex: 0, position: [-5, 0, 0] });

  expect(getToastMessage()).toBe('A structure can have at most 300 atoms');
  expect(getElements()).toHaveLength(300);
});

it('records no undo entry for a refused edit', () => {
  addAtom('C', AT_ORIGIN);

  addAtom('O', AT_ORIGIN);

  expect(getUndoLabels()).toEqual(['Add C']);
});

it('keeps the settings on Clear', () => {
  const water = loadWater({ charge: -1, boxEnabled: true, boxLength: 9, targetTemperature: 700 });

  clearAtoms();

  expect(getSystem()).toEqual({ ...water, atoms: [] });
});

describe('Add H', () => {
  beforeEach(() => {
    addAtom('C', AT_ORIGIN);
    addHydrogens();
  });

  it('says what it added', () => {
    expect(getToastMessage()).toBe('Added 4 H: C → CH₄');
  });

  it('offers Undo in its toast', () => {
    useToastStore.getState().toast?.action?.onPress();

    expect(getElements()).toEqual(['C']);
  });

  it('dismisses its toast at the next edit', () => {
    deleteAtom(1);

    expect(getToastMessage()).toBeUndefined();
  });

  it('shows a toast when every valence is filled', () => {
    addHydrogens();

    expect(getToastMessage()).toMatch(/^No hydrogens to add/);
  });
});

describe('during a run', () => {
  beforeEach(async () => {
    loadWater();
    startRun();
    await jest.advanceTimersByTimeAsync(330);
  });

  it('pauses on Add', () => {
    addAtom('C', { nearestAtomIndex: null, position: [5, 0, 0] });

    expect(getRunState().status).toBe('paused');
  });

  it('is idle, not paused, after a load', () => {
    loadWater();

    expect(getRunState().status).toBe('idle');
  });

  it('deletes from the frame on display', () => {
    const { positions } = workspaceSceneStore.getState().structure;

    deleteAtom(2);

    expect(workspaceSceneStore.getState().structure.positions).toEqual(positions.slice(0, 6));
  });

  it('lets no frame in flight overwrite the edit', async () => {
    deleteAtom(2);
    const editedSystem = getSystem();

    await jest.advanceTimersByTimeAsync(1000);

    expect(getSystem()).toBe(editedSystem);
  });
});

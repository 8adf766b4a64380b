import { acceptEdit } from '@/src/chemistry/editing/result';
import {
  createSetup,
  EMPTY_SYSTEM,
  extractSetup,
  extractStructure,
  extractVelocities,
  updateAtoms,
} from '@/src/chemistry/system';
import { applyEdit } from '@/src/store/applyEdit';
import { addAtom, clearAtoms } from '@/src/store/edits';
import { loadSetup, redo, undo } from '@/src/store/history';
import { pauseRun, startRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import { setSetupOptions } from '@/src/store/settings';
import { getRunState, getSystem, useWorkspaceStore } from '@/src/store/workspace';
import { WATER } from '@/test/support/simulation';
import { AT_ORIGIN, loadWater, setUpStore } from '@/test/support/workspaceStore';

setUpStore();

const LESSON_SETUP = createSetup(WATER, {
  charge: 1,
  boxEnabled: true,
  boxLength: 9,
  targetTemperature: 900,
  isInsulated: true,
  speed: 'fast',
  note: 'Watch the angle.',
});

it('loads every field of a set-up', () => {
  loadSetup(LESSON_SETUP, 'Load lesson');

  expect(extractSetup(getSystem())).toEqual(LESSON_SETUP);
});

it('keeps the speed, Insulated and the note when an edit is undone', () => {
  const options = { speed: 'slow', isInsulated: true, note: 'Heat it.' } as const;
  addAtom('C', AT_ORIGIN);
  setSetupOptions(options);

  undo();

  expect(getSystem()).toEqual({ ...EMPTY_SYSTEM, ...options });
});

it('undoes a load together with its settings', () => {
  loadSetup(LESSON_SETUP, 'Load lesson');

  undo();

  expect(getSystem()).toEqual(EMPTY_SYSTEM);
});

it('removes the note on Clear', () => {
  loadSetup(LESSON_SETUP, 'Load lesson');

  clearAtoms();

  expect(getSystem().note).toBe('');
});

it('redoes an undone change', () => {
  const water = loadWater();
  undo();

  redo();

  expect(getSystem()).toEqual(water);
});

it('discards the redo entries at the next edit', () => {
  loadWater();
  undo();

  addAtom('C', AT_ORIGIN);

  expect(useWorkspaceStore.getState().redoStack).toEqual([]);
});

it('keeps the newest 100 entries', () => {
  const systems = Array.from({ length: 105 }, () => loadWater());

  systems.forEach(undo);

  expect(getSystem()).toBe(systems[4]);
});

it('shows a loaded system with its bonds and fits the camera', () => {
  loadWater();

  const { topology, transition } = workspaceSceneStore.getState();
  expect({ bondCount: topology.bonds.length / 2, transition }).toEqual({
    bondCount: 2,
    transition: 'load',
  });
});

it('returns to the structure before a run in one step', async () => {
  const water = loadWater();
  startRun();
  await jest.advanceTimersByTimeAsync(1000);

  undo();

  expect(getSystem()).toEqual(water);
});

it('restores the atoms of a paused run exactly after Clear', async () => {
  loadWater();
  startRun();
  await jest.advanceTimersByTimeAsync(500);
  pauseRun();
  const pausedSystem = getSystem();
  clearAtoms();

  undo();

  expect(getSystem()).toEqual(pausedSystem);
});

it('restores the simulated time with the atoms', async () => {
  loadWater();
  startRun();
  await jest.advanceTimersByTimeAsync(500);
  pauseRun();
  const { timePs } = getRunState();
  undo();

  redo();

  expect(getRunState().timePs).toBe(timePs);
});

it('restores a molecule whose bond a vibration has stretched', () => {
  const { atoms } = loadWater();
  const { molecules } = useWorkspaceStore.getState();
  const positions = extractStructure(atoms).positions.map(coordinate => 1.5 * coordinate);
  const stretchedAtoms = updateAtoms(atoms, positions, extractVelocities(atoms));
  applyEdit(system => acceptEdit({ ...system, atoms: stretchedAtoms }), {
    label: null,
    point: { step: 10, molecules, recording: null },
  });
  clearAtoms();

  undo();

  expect(useWorkspaceStore.getState().molecules).toEqual(molecules);
});

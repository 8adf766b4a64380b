import { extractStructure } from '@/src/chemistry/system';
import { addAtom } from '@/src/store/edits';
import { loadSystem, undo } from '@/src/store/history';
import { startRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import { setBoxEnabled, setBoxLength, setCharge, setTargetTemperature } from '@/src/store/settings';
import { getRunState, getSystem } from '@/src/store/workspace';
import { buildSystem, createLatticeRows } from '@/test/support/chemistry';
import {
  AT_ORIGIN,
  getToastMessage,
  getUndoLabels,
  loadWater,
  setUpStore,
} from '@/test/support/workspaceStore';

setUpStore();

it('keeps the box off for a structure that is wider than it', () => {
  loadSystem(buildSystem(createLatticeRows(2, 25)), 'Load pair');

  setBoxEnabled(true);

  expect(getToastMessage()).toBe('Structure larger than box');
  expect(getSystem().boxEnabled).toBe(false);
});

it('returns the refusal of a box length outside the range', () => {
  expect(setBoxLength(101)).toEqual({ ok: false, refusal: 'boxLengthOutOfRange' });
});

it('refuses a charge that leaves fewer than zero electrons', () => {
  addAtom('H', AT_ORIGIN);

  setCharge(2);

  expect(getSystem().charge).toBe(0);
});

it('merges consecutive temperature changes into one undo entry', () => {
  [400, 500, 600].forEach(setTargetTemperature);

  expect(getUndoLabels()).toEqual(['Set temperature']);
});

describe('during a run', () => {
  it('undoes a temperature change together with the run', async () => {
    const water = loadWater();
    startRun();
    await jest.advanceTimersByTimeAsync(300);
    setTargetTemperature(2000);

    undo();

    expect(getSystem()).toEqual(water);
  });

  it('heats toward a new target temperature', async () => {
    loadSystem(buildSystem(createLatticeRows(27, 30)), 'Load gas');
    startRun();

    setTargetTemperature(3000);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getRunState().temperatureK).toBeGreaterThan(2000);
  });

  it('passes a new charge to the potential without pausing', async () => {
    loadWater();
    startRun();
    await jest.advanceTimersByTimeAsync(300);

    setCharge(3);
    await jest.advanceTimersByTimeAsync(300);

    expect(getRunState().status).toBe('running');
    expect(workspaceSceneStore.getState().partialCharges).toEqual(Float64Array.of(1, 1, 1));
  });

  it('brings the atoms into a box that is turned on', async () => {
    loadSystem(buildSystem([['C', 40, 0, 0]]), 'Load atom');
    startRun();
    await jest.advanceTimersByTimeAsync(300);

    setBoxEnabled(true);
    await jest.advanceTimersByTimeAsync(300);

    expect(Math.max(...extractStructure(getSystem().atoms).positions)).toBeLessThan(10);
  });
});

describe('changing the box length during a run', () => {
  beforeEach(async () => {
    loadSystem(
      buildSystem(
        [
          ['I', -4.5, 0, 0],
          ['I', 4.5, 0, 0],
        ],
        { boxEnabled: true, boxLength: 10 }
      ),
      'Load pair'
    );
    startRun();
    await jest.advanceTimersByTimeAsync(100);
  });

  it('moves the walls gradually', async () => {
    setBoxLength(7);
    await jest.advanceTimersByTimeAsync(2000);

    expect(workspaceSceneStore.getState().boxLength).toBeCloseTo(8.5, 0);
  });

  it('ends at the new length', async () => {
    setBoxLength(7.3);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getSystem().boxLength).toBe(7.3);
  });

  it('stops at the density of a liquid', async () => {
    setBoxLength(5);
    await jest.advanceTimersByTimeAsync(8000);

    expect(getSystem().boxLength).toBe(5.8);
  });

  it('says where the walls stop', () => {
    setBoxLength(5);

    expect(getToastMessage()).toBe('The walls stop at 5.8 Å, the density of a liquid');
  });

  it('is undone in one step', async () => {
    setBoxLength(7);
    await jest.advanceTimersByTimeAsync(1000);

    undo();

    expect(getSystem().boxLength).toBe(10);
  });
});

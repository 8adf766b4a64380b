import { addAtom, clearAtoms } from '@/src/store/edits';
import { undo } from '@/src/store/history';
import { triggerSpark } from '@/src/store/spark';
import { getRunState, getSystem } from '@/src/store/workspace';
import {
  AT_ORIGIN,
  getToastMessage,
  getUndoLabels,
  loadWater,
  setUpStore,
} from '@/test/support/workspaceStore';

setUpStore();

describe('Spark', () => {
  it('heats the molecule and starts the run', async () => {
    loadWater();

    void triggerSpark();
    await jest.advanceTimersByTimeAsync(100);

    expect(getRunState().status).toBe('running');
    expect(getRunState().temperatureK).toBeGreaterThan(3000);
  });

  it('names the conditions for a flame when the system is cold and has no box', async () => {
    loadWater();

    void triggerSpark();
    await jest.advanceTimersByTimeAsync(100);

    expect(getToastMessage()).toMatch(/small box at 3000 K/);
  });

  it('shows no hint in a hot box', async () => {
    loadWater({ boxEnabled: true, targetTemperature: 3000 });

    void triggerSpark();
    await jest.advanceTimersByTimeAsync(100);

    expect(getToastMessage()).toBeUndefined();
  });

  it('is undone in one step', async () => {
    const water = loadWater();
    void triggerSpark();
    await jest.advanceTimersByTimeAsync(500);

    undo();

    expect(getSystem()).toEqual(water);
  });

  it('is dropped after another edit', async () => {
    loadWater();
    void triggerSpark();

    clearAtoms();
    await jest.advanceTimersByTimeAsync(100);

    expect(getUndoLabels()).toEqual(['Load water', 'Clear']);
  });

  it('is refused without a bond', async () => {
    addAtom('C', AT_ORIGIN);

    await triggerSpark();

    expect(getToastMessage()).toBe('A spark splits bonds, and there are none here');
  });
});

import { SAMPLE_INTERVAL_STEPS } from '@/src/engine/analysis/types';
import { createTimeAxis } from '@/src/features/timeline/charts/timelineChart';
import { convertStepsToPs } from '@/src/simulation/units';
import { addAtom, clearAtoms } from '@/src/store/edits';
import { undo } from '@/src/store/history';
import { continueFromSample, pauseRecording } from '@/src/store/recording';
import { startRun } from '@/src/store/run';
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

  describe('during a run', () => {
    let sparkTimePs: number;

    function listChartMarks() {
      return createTimeAxis(pauseRecording()).marks;
    }

    beforeEach(async () => {
      loadWater();
      startRun();
      await jest.advanceTimersByTimeAsync(500);
      sparkTimePs = convertStepsToPs(pauseRecording().lastStep);
      void triggerSpark();
      await jest.advanceTimersByTimeAsync(500);
    });

    it('is marked on the charts', () => {
      expect(listChartMarks()).toEqual([{ x: sparkTimePs, label: 'spark' }]);
    });

    it('loses its mark when the run continues from an earlier frame', () => {
      continueFromSample(SAMPLE_INTERVAL_STEPS);

      expect(listChartMarks()).toEqual([]);
    });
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

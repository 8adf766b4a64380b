import { extractStructure } from '@/src/chemistry/system';
import { createRunTrack } from '@/src/features/timeline/tracks';
import { pushAtom } from '@/src/store/atomDrag';
import { addAtom, clearAtoms, deleteAtom } from '@/src/store/edits';
import { redo, undo } from '@/src/store/history';
import {
  continueFromSample,
  getDisplayedSetup,
  pauseRecording,
  selectPressureBar,
  showLiveSystem,
  showRecordedFrame,
} from '@/src/store/recording';
import { pauseRun, startRelax, startRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import {
  setBoxEnabled,
  setBoxLength,
  setCharge,
  setSetupOptions,
  setTargetTemperature,
} from '@/src/store/settings';
import { getRunState, getSystem, selectReadout, useWorkspaceStore } from '@/src/store/workspace';
import { loadWater, setUpStore } from '@/test/support/workspaceStore';

const INITIAL_SETTINGS = {
  charge: 0,
  boxEnabled: true,
  boxLength: 10,
  targetTemperature: 300,
  isInsulated: false,
};

async function simulateDuration(durationMs: number) {
  startRun();
  await jest.advanceTimersByTimeAsync(durationMs);
  pauseRun();
}

async function simulateOtherSettings() {
  setCharge(1);
  setBoxEnabled(false);
  setTargetTemperature(900);
  setSetupOptions({ isInsulated: true });
  await simulateDuration(300);
}

function showStep(step: number) {
  const frame = createRunTrack(pauseRecording()).getFrame(step);
  showRecordedFrame(frame);
  return frame;
}

setUpStore();

beforeEach(async () => {
  loadWater(INITIAL_SETTINGS);
  await simulateDuration(300);
});

describe('a recorded frame', () => {
  it('appears in the scene and the readout', () => {
    const frame = showStep(50);

    expect(workspaceSceneStore.getState().structure).toBe(frame.structure);
    expect(selectReadout(useWorkspaceStore.getState()).timePs).toBe(0.025);
  });

  it('gives the scene its partial charges', () => {
    showStep(50);

    expect(workspaceSceneStore.getState().partialCharges).toHaveLength(3);
  });

  it('leaves the system unchanged', () => {
    const system = getSystem();

    showStep(50);

    expect(getSystem()).toBe(system);
  });

  it.each([
    ['showLiveSystem', showLiveSystem],
    ['a run start', startRun],
    ['an edit', () => setCharge(1)],
  ])('is replaced by the live system on %s', (_name, action) => {
    const structure = extractStructure(getSystem().atoms);
    showStep(50);

    action();

    expect(workspaceSceneStore.getState().structure).toEqual(structure);
    expect(useWorkspaceStore.getState().recordedFrame).toBeNull();
  });

  it('keeps its own settings', async () => {
    await simulateOtherSettings();

    showStep(50);

    expect(getDisplayedSetup()).toMatchObject(INITIAL_SETTINGS);
  });

  it('has the box that the piston had reached', async () => {
    startRun();
    setBoxLength(8);
    await jest.advanceTimersByTimeAsync(1000);

    showStep(pauseRecording().lastStep - 200);

    expect(workspaceSceneStore.getState().boxLength).toBeCloseTo(getSystem().boxLength + 0.4, 1);
  });
});

describe('continuing from a sample', () => {
  it('runs from its step', () => {
    continueFromSample(50);

    expect(getRunState()).toMatchObject({ status: 'running', step: 50 });
  });

  it('cuts the recording there', () => {
    continueFromSample(50);

    expect(pauseRecording().lastStep).toBe(50);
  });

  it('takes its settings', async () => {
    await simulateOtherSettings();

    continueFromSample(50);

    expect(getSystem()).toMatchObject(INITIAL_SETTINGS);
  });

  it('is one undo step', async () => {
    await simulateOtherSettings();
    const system = getSystem();
    continueFromSample(50);

    undo();

    expect(getSystem()).toBe(system);
  });
});

describe('the recording', () => {
  it.each([
    ['an edit of the atoms', () => deleteAtom(0)],
    ['an undo of the run', undo],
    ['a relaxation', startRelax],
  ])('is reset by %s', (_name, action) => {
    action();

    expect(useWorkspaceStore.getState().recording).toBeNull();
  });

  it('continues over a change of settings', async () => {
    const { lastStep } = pauseRecording();

    await simulateOtherSettings();

    expect(pauseRecording().firstStep).toBe(0);
    expect(pauseRecording().lastStep).toBeGreaterThan(lastStep);
  });

  it.each([
    ['Continue from here', () => continueFromSample(50)],
    ['Resume', startRun],
    ['Add', () => addAtom('C', { nearestAtomIndex: 0, position: [0, 0, 3] })],
    ['Push', () => pushAtom(0, [9, 0, 0])],
    ['Clear', clearAtoms],
    ['Relax', startRelax],
  ])('is restored by undoing %s', async (_name, action) => {
    const recording = pauseRecording();
    action();
    await jest.advanceTimersByTimeAsync(300);

    undo();

    expect(pauseRecording()).toBe(recording);
  });

  it('is restored by redoing the run', () => {
    const recording = pauseRecording();
    undo();

    redo();

    expect(pauseRecording()).toBe(recording);
  });
});

it('has no pressure while no atom has hit a wall', async () => {
  loadWater({ boxEnabled: true, boxLength: 100 });

  await simulateDuration(6000);

  expect(selectPressureBar(useWorkspaceStore.getState())).toBeNull();
});

describe('the pressure', () => {
  beforeEach(async () => {
    pushAtom(0, [20, 0, 0]);
    await simulateDuration(6000);
  });

  it('is measured in a box', () => {
    expect(selectPressureBar(useWorkspaceStore.getState())).toBeGreaterThan(0);
  });

  it.each([
    ['turned off', () => setBoxEnabled(false)],
    ['resized in a pause', () => setBoxLength(30)],
  ])('is unknown once the box is %s', (_name, action) => {
    action();

    expect(selectPressureBar(useWorkspaceStore.getState())).toBeNull();
  });
});

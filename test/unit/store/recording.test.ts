import { perceiveTopology } from '@/src/chemistry/topology';
import { deleteAtom } from '@/src/store/edits';
import { undo } from '@/src/store/history';
import {
  continueFromFrame,
  showLiveSystem,
  showRecordedFrame,
  subscribeToRecordingReset,
} from '@/src/store/recording';
import { pauseRun, startRelax, startRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import { setCharge } from '@/src/store/settings';
import { getRunState, getSystem, useWorkspaceStore } from '@/src/store/workspace';
import { WATER } from '@/test/support/simulation';
import { loadWater, setUpStore } from '@/test/support/workspaceStore';

const TOPOLOGY = perceiveTopology(WATER, 0);
const FRAME = {
  elements: WATER.elements,
  positions: WATER.positions.map(coordinate => coordinate + 1),
  velocities: new Float64Array(9).fill(2),
  topology: TOPOLOGY,
  molecules: TOPOLOGY.molecules,
  step: 500,
  energyEv: -3,
  temperatureK: 250,
};

function countResets(action: () => void): number {
  const listener = jest.fn();
  const unsubscribe = subscribeToRecordingReset(listener);
  action();
  unsubscribe();
  return listener.mock.calls.length;
}

setUpStore();

beforeEach(() => {
  loadWater();
});

describe('a recorded frame', () => {
  it('appears in the scene and the readout', () => {
    showRecordedFrame(FRAME);

    expect(workspaceSceneStore.getState().structure.positions).toBe(FRAME.positions);
    expect(useWorkspaceStore.getState().recordedReadout).toEqual({
      energyEv: -3,
      timePs: 0.25,
      temperatureK: 250,
    });
  });

  it('leaves the system unchanged', () => {
    const system = getSystem();

    showRecordedFrame(FRAME);

    expect(getSystem()).toBe(system);
  });

  it.each([
    ['showLiveSystem', showLiveSystem],
    ['a run start', startRun],
    ['an edit', () => setCharge(1)],
  ])('is replaced by the live system on %s', (_name, action) => {
    showRecordedFrame(FRAME);

    action();

    expect(workspaceSceneStore.getState().structure).toEqual(WATER);
    expect(useWorkspaceStore.getState().recordedReadout).toBeNull();
  });
});

describe('continuing from a frame', () => {
  it('runs from its step', () => {
    continueFromFrame(FRAME);

    expect(getRunState()).toMatchObject({ status: 'running', step: 500 });
  });

  it('is one undo step', () => {
    const system = getSystem();
    continueFromFrame(FRAME);

    undo();

    expect(getSystem()).toBe(system);
  });

  it('is refused when the frame is wider than the box', () => {
    loadWater({ boxEnabled: true, boxLength: 5 });
    const positions = WATER.positions.map(coordinate => 10 * coordinate);

    expect(continueFromFrame({ ...FRAME, positions })).toBe(false);
  });
});

describe('the recording', () => {
  beforeEach(async () => {
    startRun();
    await jest.advanceTimersByTimeAsync(300);
    pauseRun();
  });

  it.each([
    ['an edit of the atoms', () => deleteAtom(0)],
    ['an undo of the run', undo],
    ['a relaxation', startRelax],
  ])('is reset by %s', (_name, action) => {
    expect(countResets(action)).toBe(1);
  });

  it.each([
    ['a resumed run', startRun],
    ['a change of settings', () => setCharge(1)],
  ])('continues over %s', (_name, action) => {
    expect(countResets(action)).toBe(0);
  });
});

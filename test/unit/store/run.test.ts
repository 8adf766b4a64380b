import { extractStructure, extractVelocities } from '@/src/chemistry/system';
import { computeTemperature } from '@/src/simulation/kinetics';
import { computeMean } from '@/src/simulation/statistics';
import { FramePublisher } from '@/src/store/FramePublisher';
import { undo } from '@/src/store/history';
import { pauseRun, startRelax, startRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import { setSetupOptions, setTargetTemperature } from '@/src/store/settings';
import { getRunState, getSystem, useWorkspaceStore } from '@/src/store/workspace';
import { loadWater, setUpStore } from '@/test/support/workspaceStore';

const getEngine = setUpStore();

/** Returns a function that lists the frames from now on. */
function observeFrames() {
  const spy = jest.spyOn(FramePublisher.prototype, 'publishFrame');
  return () => spy.mock.calls.map(([frame]) => frame);
}

it('starts nothing without atoms', () => {
  startRun();
  startRelax();

  expect(getRunState().status).toBe('idle');
});

describe('dynamics', () => {
  beforeEach(() => {
    loadWater();
    startRun();
  });

  it('updates the store at most 5 times a second', async () => {
    const listener = jest.fn();
    const unsubscribe = useWorkspaceStore.subscribe(listener);

    await jest.advanceTimersByTimeAsync(2100);

    unsubscribe();
    expect(listener).toHaveBeenCalledTimes(10);
  });

  it('updates the scene on every display frame', async () => {
    const listener = jest.fn();
    const unsubscribe = workspaceSceneStore.subscribe(listener);

    await jest.advanceTimersByTimeAsync(1000);

    unsubscribe();
    expect(listener.mock.calls.length).toBeGreaterThanOrEqual(60);
  });

  it('reports the mean temperature since the previous readout', async () => {
    const listFrames = observeFrames();

    await jest.advanceTimersByTimeAsync(210);

    const expectedTemperatureK = computeMean(listFrames().map(frame => frame.meanTemperatureK));
    expect(getRunState().temperatureK).toBeCloseTo(expectedTemperatureK);
  });

  it('pauses on the frame on display', async () => {
    await jest.advanceTimersByTimeAsync(330);

    pauseRun();
    await jest.advanceTimersByTimeAsync(100);

    expect(extractStructure(getSystem().atoms)).toEqual(workspaceSceneStore.getState().structure);
  });

  it('reports the temperature of the frame on display when paused', async () => {
    const listFrames = observeFrames();
    await jest.advanceTimersByTimeAsync(330);

    pauseRun();

    const { kineticEnergyEv } = listFrames().at(-1)!;
    expect(getRunState().temperatureK).toBeCloseTo(computeTemperature(kineticEnergyEv, 3));
  });

  it('continues the clock after a pause', async () => {
    await jest.advanceTimersByTimeAsync(1000);
    pauseRun();
    const { timePs } = getRunState();

    startRun();
    await jest.advanceTimersByTimeAsync(250);

    expect(getRunState().timePs).toBeGreaterThan(timePs);
  });

  it('continues after the engine process terminates', async () => {
    await jest.advanceTimersByTimeAsync(500);
    getEngine().transport.terminate();

    await jest.advanceTimersByTimeAsync(1000);

    expect(getRunState().timePs).toBeGreaterThan(0.2);
  });

  it('follows a change of speed', async () => {
    setSetupOptions({ speed: 'slow' });

    await jest.advanceTimersByTimeAsync(1000);

    expect(getRunState().psPerSecond).toBeCloseTo(0.0005 / 0.016, 3);
  });

  it('conserves the total energy when insulated', async () => {
    setSetupOptions({ isInsulated: true });
    setTargetTemperature(3000);
    await jest.advanceTimersByTimeAsync(250);
    const { energyEv } = getRunState();

    await jest.advanceTimersByTimeAsync(2000);

    expect(getRunState().energyEv).toBeCloseTo(energyEv ?? NaN, 1);
  });
});

describe('a relaxation', () => {
  it('ends as converged, under the force tolerance', async () => {
    loadWater();
    startRelax();

    await jest.advanceTimersByTimeAsync(3000);

    expect(getRunState()).toMatchObject({ status: 'idle', relaxOutcome: 'converged' });
    expect(getRunState().maxForce).toBeLessThan(0.05);
  });

  it('zeroes the velocities', async () => {
    loadWater();
    startRun();
    await jest.advanceTimersByTimeAsync(300);
    pauseRun();

    startRelax();
    await jest.advanceTimersByTimeAsync(3000);

    expect(extractVelocities(getSystem().atoms)).toEqual(new Float64Array(9));
  });

  it('is one undo step', async () => {
    const water = loadWater();
    startRelax();
    await jest.advanceTimersByTimeAsync(3000);

    undo();

    expect(getSystem()).toEqual(water);
  });

  it('can be cancelled', () => {
    loadWater();
    startRelax();

    pauseRun();

    expect(getRunState()).toMatchObject({ status: 'idle', relaxOutcome: 'cancelled' });
  });

  it('ignores startRun', () => {
    loadWater();
    startRelax();

    startRun();

    expect(getRunState().status).toBe('relaxing');
  });
});

describe('an unstable run', () => {
  beforeEach(async () => {
    loadWater({ targetTemperature: 3000 });
    startRun();
    await jest.advanceTimersByTimeAsync(300);
    getEngine().potential.returnsNaN = true;
    await jest.advanceTimersByTimeAsync(300);
    getEngine().potential.returnsNaN = false;
  });

  it('stops with the error status and message', () => {
    expect(getRunState()).toMatchObject({
      status: 'error',
      errorMessage: 'Simulation became unstable — undo or lower temperature.',
    });
  });

  it('keeps the last finite positions', () => {
    expect(extractStructure(getSystem().atoms).positions.every(Number.isFinite)).toBe(true);
  });

  it('clears its error on undo', () => {
    undo();

    expect(getRunState()).toMatchObject({ status: 'idle', errorMessage: null });
  });

  it('runs again at a lower temperature', async () => {
    setTargetTemperature(100);

    startRun();
    await jest.advanceTimersByTimeAsync(300);

    expect(getRunState()).toMatchObject({ status: 'running', errorMessage: null });
  });
});

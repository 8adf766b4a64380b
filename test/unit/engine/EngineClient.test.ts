import { encodeMessage } from '@/src/engine/codec';
import {
  EngineClient,
  MAX_CONSECUTIVE_RESTARTS,
  RESTART_WINDOW_MS,
  STARTUP_TIMEOUT_MS,
} from '@/src/engine/EngineClient';
import type { EngineRun } from '@/src/engine/EngineRun';
import type { TransportListener } from '@/src/engine/EngineTransport';
import { advanceDisplayFrames, connectClient, recordRun } from '@/test/support/engineClient';
import { createConfig, HYDROGEN } from '@/test/support/simulation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectUnresponsiveEngine() {
  const connect = jest.fn<void, [TransportListener]>();
  const client = new EngineClient({ connect, send: jest.fn(), disconnect: jest.fn() });
  client.connect();
  return { client, listener: connect.mock.calls[0][0] };
}

describe('engine status', () => {
  it('is starting until the engine reports ready', () => {
    const { client } = connectClient();
    expect(client.statusStore.getState()).toEqual({ state: 'starting' });

    jest.advanceTimersByTime(STARTUP_TIMEOUT_MS);

    expect(client.statusStore.getState()).toEqual({ state: 'ready' });
  });

  it('has the cause that the engine reports', () => {
    const { client, listener } = connectUnresponsiveEngine();

    listener.onMessage(encodeMessage({ type: 'unavailable', cause: 'noWebAssembly' }));

    expect(client.statusStore.getState()).toEqual({ state: 'unavailable', cause: 'noWebAssembly' });
  });

  it('is unavailable after the start-up timeout', () => {
    const { client } = connectUnresponsiveEngine();

    jest.advanceTimersByTime(STARTUP_TIMEOUT_MS);

    expect(client.statusStore.getState()).toEqual({ state: 'unavailable', cause: 'timeout' });
  });

  it('keeps starting when overdue timers fire as the app returns from the background', () => {
    const { client } = connectUnresponsiveEngine();

    jest.runOnlyPendingTimers();

    expect(client.statusStore.getState()).toEqual({ state: 'starting' });
  });

  it('stays available when an idle engine is terminated at long intervals', () => {
    const { client, transport } = connectClient();

    for (let index = 0; index <= MAX_CONSECUTIVE_RESTARTS; index++) {
      transport.terminate();
      jest.advanceTimersByTime(RESTART_WINDOW_MS);
    }

    expect(client.statusStore.getState()).toEqual({ state: 'ready' });
  });

  it('is unavailable after repeated terminations without a frame', () => {
    const { client, transport } = connectClient();

    transport.exhaustRestarts();

    expect(client.statusStore.getState()).toEqual({ state: 'unavailable', cause: 'terminated' });
  });

  it('stays available when a run makes progress between terminations', () => {
    const { client, transport } = connectClient();
    recordRun(client);

    for (let index = 0; index < 3 * MAX_CONSECUTIVE_RESTARTS; index++) {
      transport.terminate();
      advanceDisplayFrames(5);
    }

    expect(client.statusStore.getState()).toEqual({ state: 'ready' });
  });

  it('is ready again after retry', () => {
    const { client, transport } = connectClient();
    transport.exhaustRestarts();

    client.retry();
    advanceDisplayFrames(1);

    expect(client.statusStore.getState()).toEqual({ state: 'ready' });
  });
});

describe('a run that makes the engine throw', () => {
  let client: EngineClient;
  let run: EngineRun;

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    client = connectClient().client;
    const config = createConfig(HYDROGEN, { velocities: Float64Array.of(1) });
    run = recordRun(client, 'normal', config).run;
  });
  afterEach(() => jest.restoreAllMocks());

  it('has its exception logged', () => {
    advanceDisplayFrames(3);

    expect(console.error).toHaveBeenCalledWith(expect.stringContaining('velocities.length must'));
  });

  it('ends the restarts even when evaluations succeed in between', () => {
    for (let index = 0; index < 20; index++) {
      client.evaluate(HYDROGEN, 0).catch(() => null);
      advanceDisplayFrames(1);
    }

    expect(client.statusStore.getState()).toEqual({ state: 'unavailable', cause: 'terminated' });
  });

  it('does not affect the next engine once it is paused', () => {
    advanceDisplayFrames(20);
    run.pause();

    client.retry();
    advanceDisplayFrames(20);

    expect(client.statusStore.getState()).toEqual({ state: 'ready' });
  });
});

describe('evaluate', () => {
  it('waits for a starting engine', async () => {
    const evaluation = connectClient().client.evaluate(HYDROGEN, 1);

    advanceDisplayFrames(2);

    await expect(evaluation).resolves.toMatchObject({
      energyEv: expect.closeTo(-1, 2),
      partialCharges: Float64Array.of(0.5, 0.5),
    });
  });

  it('is sent again after a termination', async () => {
    const { client, transport } = connectClient();
    advanceDisplayFrames(1);
    const evaluation = client.evaluate(HYDROGEN, 0);

    transport.terminate();
    advanceDisplayFrames(2);

    await expect(evaluation).resolves.toMatchObject({ energyEv: expect.closeTo(-1, 2) });
  });

  it('rejects a result that is not finite', async () => {
    const { client, potential } = connectClient();
    potential.returnsNaN = true;
    const evaluation = client.evaluate(HYDROGEN, 0);

    advanceDisplayFrames(2);

    await expect(evaluation).rejects.toThrow('must be finite');
  });

  it('rejects when the engine becomes unavailable', async () => {
    const { client, transport } = connectClient();
    const evaluation = client.evaluate(HYDROGEN, 0);

    transport.exhaustRestarts();

    await expect(evaluation).rejects.toThrow('terminated');
  });

  it('rejects while the engine is unavailable', async () => {
    const { client, transport } = connectClient();
    transport.exhaustRestarts();

    await expect(client.evaluate(HYDROGEN, 0)).rejects.toThrow('terminated');
  });
});

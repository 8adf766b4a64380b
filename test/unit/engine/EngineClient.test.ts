import { encodeMessage } from '@/src/engine/codec';
import {
  EngineClient,
  MAX_CONSECUTIVE_RESTARTS,
  STARTUP_TIMEOUT_MS,
} from '@/src/engine/EngineClient';
import type { TransportListener } from '@/src/engine/EngineTransport';
import type { InProcessTransport } from '@/src/engine/InProcessTransport';
import { advanceDisplayFrames, connectClient, recordRun } from '@/test/support/engineClient';
import { createConfig, HYDROGEN } from '@/test/support/simulation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectSilentEngine() {
  const connect = jest.fn<void, [TransportListener]>();
  const client = new EngineClient({ connect, send: jest.fn(), disconnect: jest.fn() });
  client.connect();
  return { client, listener: connect.mock.calls[0][0] };
}

function exhaustRestarts(transport: InProcessTransport): void {
  for (let index = 0; index <= MAX_CONSECUTIVE_RESTARTS; index++) {
    transport.terminate();
  }
}

describe('engine status', () => {
  it('is starting until the engine reports ready', () => {
    const { client } = connectClient();
    expect(client.statusStore.getState()).toEqual({ state: 'starting' });

    jest.advanceTimersByTime(STARTUP_TIMEOUT_MS);

    expect(client.statusStore.getState()).toEqual({ state: 'ready' });
  });

  it('has the cause that the engine reports', () => {
    const { client, listener } = connectSilentEngine();

    listener.onMessage(encodeMessage({ type: 'startupFailed', cause: 'noWebAssembly' }));

    expect(client.statusStore.getState()).toEqual({ state: 'unavailable', cause: 'noWebAssembly' });
  });

  it('is unavailable after the start-up timeout', () => {
    const { client } = connectSilentEngine();

    jest.advanceTimersByTime(STARTUP_TIMEOUT_MS);

    expect(client.statusStore.getState()).toEqual({ state: 'unavailable', cause: 'timeout' });
  });

  it('is unavailable after repeated terminations without a result', () => {
    const { client, transport } = connectClient();

    exhaustRestarts(transport);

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
    exhaustRestarts(transport);

    client.retry();
    advanceDisplayFrames(1);

    expect(client.statusStore.getState()).toEqual({ state: 'ready' });
  });

  it('logs an exception that the engine throws', () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const { client } = connectClient();

    recordRun(client, 'normal', createConfig(HYDROGEN, { velocities: Float64Array.of(1) }));
    advanceDisplayFrames(3);

    expect(logError).toHaveBeenCalledWith(expect.stringContaining('velocities.length must be'));
    logError.mockRestore();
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

    exhaustRestarts(transport);

    await expect(evaluation).rejects.toThrow('terminated');
  });

  it('rejects while the engine is unavailable', async () => {
    const { client, transport } = connectClient();
    exhaustRestarts(transport);

    await expect(client.evaluate(HYDROGEN, 0)).rejects.toThrow('terminated');
  });
});

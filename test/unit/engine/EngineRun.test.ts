import { createFakePotential } from '@/dev/potential.fake';
import { MAX_STEPS_PER_FRAME } from '@/src/engine/EngineRun';
import type { SimulationFrame } from '@/src/engine/protocol';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import { advanceDisplayFrames, connectClient, recordRun } from '@/test/support/engineClient';
import { createConfig, HYDROGEN, HYDROGEN_ATOM, METHANE } from '@/test/support/simulation';

const ATOM_AT_REST = createConfig(HYDROGEN_ATOM, {
  settings: { targetTemperature: 0, thermostatEnabled: false },
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Returns the frames of `recordRun`'s default run when nothing interrupts it. */
function computeUninterruptedFrames(frameCount: number): SimulationFrame[] {
  const driver = new SimulationDriver(createFakePotential(), createConfig(METHANE));
  return Array.from({ length: frameCount }, () => driver.advance(MAX_STEPS_PER_FRAME.normal));
}

function expectUninterruptedPositions(frames: SimulationFrame[]): void {
  const expected = computeUninterruptedFrames(15).map(frame => frame.positions);
  expect(frames.slice(0, 15).map(frame => frame.positions)).toEqual(expected);
}

describe('pacing', () => {
  it.each([
    ['slow', 1],
    ['normal', 6],
  ] as const)('at %s speed takes %i steps per display frame', (speed, stepsPerFrame) => {
    const { frames } = recordRun(connectClient().client, speed);
    advanceDisplayFrames(5);
    frames.length = 0;

    advanceDisplayFrames(10);

    expect(frames.map(frame => frame.stepCount)).toEqual(Array(10).fill(stepsPerFrame));
  });

  it('at fast speed requests the next frame without waiting for the display', () => {
    const { frames } = recordRun(connectClient({ latencyMs: 4 }).client, 'fast', ATOM_AT_REST);

    advanceDisplayFrames(2);

    expect(frames).toHaveLength(16);
  });

  it('delivers a frame per display frame when a round trip takes four', () => {
    const { frames } = recordRun(connectClient({ latencyMs: 64 }).client, 'fast', ATOM_AT_REST);
    advanceDisplayFrames(10);
    frames.length = 0;

    advanceDisplayFrames(12);

    expect(frames).toHaveLength(12);
  });

  it('keeps its pace on a display with twice the refresh rate', () => {
    jest
      .spyOn(globalThis, 'requestAnimationFrame')
      .mockImplementation(callback => Number(setTimeout(() => callback(performance.now()), 8)));
    const { frames } = recordRun(connectClient().client);
    advanceDisplayFrames(5);
    frames.length = 0;

    advanceDisplayFrames(10);

    expect(frames).toHaveLength(10);
  });

  it('keeps at most four requests in flight', () => {
    const { client, transport } = connectClient();
    advanceDisplayFrames(1);
    recordRun(client);
    const send = jest.spyOn(transport, 'send').mockImplementation();

    advanceDisplayFrames(10);

    expect(send).toHaveBeenCalledTimes(4);
  });

  it('follows a change of speed', () => {
    const { run, frames } = recordRun(connectClient().client);
    advanceDisplayFrames(5);

    run.setSpeed('slow');
    advanceDisplayFrames(5);

    expect(frames.at(-1)?.stepCount).toBe(1);
  });

  it('delivers nothing after the final frame', () => {
    const config = createConfig(METHANE, { endStep: 10 });
    const { run, frames } = recordRun(connectClient().client, 'fast', config);
    advanceDisplayFrames(5);

    run.resume();
    advanceDisplayFrames(5);

    expect(frames.map(frame => frame.status)).toEqual(['completed']);
  });
});

describe('interruptions', () => {
  it('delivers no frame while paused', () => {
    const { run, frames } = recordRun(connectClient().client);
    advanceDisplayFrames(5);

    run.pause();
    frames.length = 0;
    advanceDisplayFrames(5);

    expect(frames).toEqual([]);
  });

  it('loses no frame or analysis report in a pause', () => {
    const { run, frames } = recordRun(connectClient().client);
    advanceDisplayFrames(5);
    run.pause();
    advanceDisplayFrames(5);

    run.resume();
    advanceDisplayFrames(20);

    expect(frames.slice(0, 15)).toEqual(computeUninterruptedFrames(15));
  });

  it('is not affected by an evaluation', () => {
    const { client } = connectClient();
    const { frames } = recordRun(client);
    advanceDisplayFrames(5);

    void client.evaluate(HYDROGEN, 0);
    advanceDisplayFrames(20);

    expect(frames.slice(0, 15)).toEqual(computeUninterruptedFrames(15));
  });

  it('continues the same trajectory after the engine terminates', () => {
    const { client, transport } = connectClient();
    const { frames } = recordRun(client);
    advanceDisplayFrames(5);

    transport.terminate();
    advanceDisplayFrames(20);

    expectUninterruptedPositions(frames);
  });

  it('continues the same trajectory after the engine terminates during a pause', () => {
    const { client, transport } = connectClient();
    const { run, frames } = recordRun(client);
    advanceDisplayFrames(5);
    run.pause();
    transport.terminate();
    advanceDisplayFrames(5);

    run.resume();
    advanceDisplayFrames(20);

    expectUninterruptedPositions(frames);
  });

  it('discards the frames in flight when another run starts', () => {
    const { client } = connectClient();
    const first = recordRun(client, 'fast');
    advanceDisplayFrames(3);
    first.frames.length = 0;

    const second = recordRun(client, 'slow', ATOM_AT_REST);
    advanceDisplayFrames(5);

    expect(first.frames).toEqual([]);
    expect(second.frames[0].step).toBe(1);
  });

  it('continues the same trajectory after another run used the engine', () => {
    const { client } = connectClient();
    const { run, frames } = recordRun(client);
    advanceDisplayFrames(5);
    recordRun(client, 'slow', ATOM_AT_REST);
    advanceDisplayFrames(5);

    run.resume();
    advanceDisplayFrames(20);

    expectUninterruptedPositions(frames);
  });
});

describe('live changes', () => {
  it('applies a new target temperature', () => {
    const { run, frames } = recordRun(connectClient().client, 'slow', ATOM_AT_REST);
    advanceDisplayFrames(5);

    run.setThermostat({ thermostatEnabled: true, targetTemperature: 3000 });
    advanceDisplayFrames(5);

    expect(frames.at(-1)?.meanTemperatureK).toBeGreaterThan(1500);
  });

  it('pushes an atom', () => {
    const { run, frames } = recordRun(connectClient().client, 'slow', ATOM_AT_REST);
    advanceDisplayFrames(5);

    run.pushAtom(0, [0, 50, 0]);
    advanceDisplayFrames(5);

    expect(frames.at(-1)?.velocities).toEqual(Float64Array.of(0, 50, 0));
  });

  it('keeps the drag spring after the engine terminates', () => {
    const { client, transport } = connectClient();
    const { run, frames } = recordRun(client, 'fast', ATOM_AT_REST);
    advanceDisplayFrames(3);
    run.setDrag({ atomIndex: 0, target: [2, 0, 0] });

    transport.terminate();
    advanceDisplayFrames(4);

    expect(frames.at(-1)?.positions[0]).toBeCloseTo(2, 2);
  });
});

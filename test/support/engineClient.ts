import { createFakePotential } from '@/dev/potential.fake';
import { EngineClient } from '@/src/engine/EngineClient';
import type { RunSpeed } from '@/src/engine/EngineRun';
import { InProcessTransport } from '@/src/engine/InProcessTransport';
import type { RunConfig, SimulationFrame } from '@/src/engine/protocol';

import { createConfig, METHANE } from './simulation';

/** Advances Jest's fake timers. */
export function advanceDisplayFrames(frameCount: number): void {
  jest.advanceTimersByTime(16 * frameCount);
}

/** Returns a client whose engine, with the fake potential, is ready after one display frame. */
export function connectClient() {
  const potential = createFakePotential();
  const transport = new InProcessTransport(potential);
  const client = new EngineClient(transport);
  client.connect();
  return { client, transport, potential };
}

/** Starts a run and collects its frames. */
export function recordRun(
  client: EngineClient,
  speed: RunSpeed = 'normal',
  config: RunConfig = createConfig(METHANE)
) {
  const frames: SimulationFrame[] = [];
  const run = client.startRun(config, { speed, onFrame: frame => frames.push(frame) });
  return { run, frames };
}

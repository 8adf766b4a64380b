import { createFakePotential } from '@/dev/potential.fake';
import type { RunSpeed } from '@/src/chemistry/system';
import { EngineClient } from '@/src/engine/EngineClient';
import type { RunConfig, SimulationFrame } from '@/src/engine/protocol';

import { InProcessTransport } from './InProcessTransport';
import { createConfig, METHANE } from './simulation';

/** Advances Jest's fake timers. */
export function advanceDisplayFrames(frameCount: number): void {
  jest.advanceTimersByTime(16 * frameCount);
}

/** Returns a client whose engine has the fake potential. By default it replies a frame later. */
export function connectClient({ latencyMs }: { latencyMs?: number } = {}) {
  const potential = createFakePotential();
  const transport = new InProcessTransport(potential, latencyMs);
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

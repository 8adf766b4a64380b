import type { RunConfig, SimulationFrame } from '@/src/engine/protocol';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';

const FRAME_INTERVAL_STEPS = 20;

/** Yields the initial frame of a run and then one every 10 fs. Steps are taken only on demand. */
export function* generateFrames(
  potential: Potential,
  config: RunConfig
): Generator<SimulationFrame> {
  const driver = new SimulationDriver(potential, config);
  let frame = driver.advance(0);
  yield frame;
  while (frame.status === 'running') {
    frame = driver.advance(FRAME_INTERVAL_STEPS);
    yield frame;
  }
}

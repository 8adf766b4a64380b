import type { RunCommand, RunConfig, SimulationFrame } from '@/src/engine/protocol';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';

export const FRAME_INTERVAL_STEPS = 20;

export interface ScheduledCommand {
  /** The command follows the first frame at or after this time. */
  timePs: number;
  command: RunCommand;
}

/**
 * Yields the initial frame of a run and then one every 10 fs. Steps are taken only on demand.
 * `schedule` is sorted by time.
 */
export function* generateFrames(
  potential: Potential,
  config: RunConfig,
  schedule: readonly ScheduledCommand[] = []
): Generator<SimulationFrame> {
  const driver = new SimulationDriver(potential, config);
  const pending = [...schedule];
  let frame = driver.advance(0);
  yield frame;
  while (frame.status === 'running') {
    while (pending.length > 0 && pending[0].timePs <= frame.timePs) {
      driver.applyCommand(pending[0].command);
      pending.shift();
    }
    frame = driver.advance(FRAME_INTERVAL_STEPS);
    yield frame;
  }
}

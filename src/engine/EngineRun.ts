import type { RunSpeed } from '@/src/chemistry/system';
import type { Vector3 } from '@/src/chemistry/vector';
import type { AtomDrag, ThermostatSettings } from '@/src/simulation/types';

import type { SimulationFrame } from './protocol';

/** A frame has fewer steps when its time budget is spent first. */
export const MAX_STEPS_PER_FRAME: Record<RunSpeed, number> = { slow: 1, normal: 6, fast: 1000 };

/** The engine starts no further step of a frame after this time. */
export const FRAME_TIME_BUDGET_MS = 13;

export interface RunOptions {
  speed: RunSpeed;
  /** Receives every frame in order. The last one has a status other than `running`. */
  onFrame(frame: SimulationFrame): void;
}

/** The handle of one run. It continues by itself after the engine restarts. */
export interface EngineRun {
  /** Takes effect at once: `onFrame` is not called again until `resume`. */
  pause(): void;
  /** Continues from the last delivered frame, and pauses any other run. */
  resume(): void;
  setSpeed(speed: RunSpeed): void;
  setThermostat(settings: ThermostatSettings): void;
  /** Starts to move the walls toward a box of `boxLength` Å. */
  setTargetBoxLength(boxLength: number): void;
  /** Replaces one atom's velocity (Å/ps). */
  pushAtom(atomIndex: number, velocity: Vector3): void;
  /** Attaches, moves or (with null) releases the drag spring. */
  setDrag(drag: AtomDrag | null): void;
}

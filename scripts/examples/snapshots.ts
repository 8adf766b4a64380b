import type { ElementSymbol } from '@/src/chemistry/elements';
import { countSpecies, type SpeciesCounts } from '@/src/chemistry/species';
import type { Structure } from '@/src/chemistry/structure';
import type { Molecule } from '@/src/chemistry/topology';
import type { SimulationFrame } from '@/src/engine/protocol';

/** One frame of a run, as a predicate sees it. */
export interface Snapshot
  extends Structure, Pick<SimulationFrame, 'timePs' | 'velocities' | 'meanPressureBar'> {
  /** What the Workspace's chips show, so a collision or a vibration changes nothing. */
  molecules: Molecule[];
  species: Partial<SpeciesCounts>;
}

export class UnstableRunError extends Error {}

/** Throws an UnstableRunError at an unstable frame. */
export function* generateSnapshots(
  elements: readonly ElementSymbol[],
  frames: Iterable<SimulationFrame>,
  onSnapshot: (snapshot: Snapshot) => void = () => {}
): Generator<Snapshot> {
  for (const frame of frames) {
    if (frame.status === 'unstable') {
      throw new UnstableRunError(`The run became unstable at step ${frame.step}`);
    }
    const { molecules } = frame.topology;
    const snapshot = { ...frame, elements, molecules, species: countSpecies(molecules) };
    onSnapshot(snapshot);
    yield snapshot;
  }
}

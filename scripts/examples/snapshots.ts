import type { ElementSymbol } from '@/src/chemistry/elements';
import { countSpecies, type SpeciesCounts } from '@/src/chemistry/species';
import type { Structure } from '@/src/chemistry/structure';
import type { SimulationFrame } from '@/src/engine/protocol';

/** One frame of a run, as a predicate sees it. */
export interface Snapshot extends Structure {
  /** What the Workspace's chips show, so a collision or a vibration changes nothing. */
  species: Partial<SpeciesCounts>;
}

export class UnstableRunError extends Error {}

/** Throws an UnstableRunError at an unstable frame. */
export function* generateSnapshots(
  elements: readonly ElementSymbol[],
  frames: Iterable<SimulationFrame>,
  onSnapshot: (snapshot: Snapshot) => void
): Generator<Snapshot> {
  for (const { status, step, positions, topology } of frames) {
    if (status === 'unstable') {
      throw new UnstableRunError(`The run became unstable at step ${step}`);
    }
    const snapshot = { elements, positions, species: countSpecies(topology.molecules) };
    onSnapshot(snapshot);
    yield snapshot;
  }
}

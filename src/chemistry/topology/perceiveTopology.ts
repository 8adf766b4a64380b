import { listNeighbors } from '../bonds';
import { EMPTY_STRUCTURE, type Structure } from '../structure';
import { findConnectivity } from './connectivity';
import { createTopology } from './createTopology';
import { MoleculePerceiver } from './MoleculePerceiver';
import { measureProximity } from './proximity';
import type { Topology } from './types';

export const EMPTY_TOPOLOGY: Topology = createTopology(EMPTY_STRUCTURE, []);

interface PerceptionOptions {
  /** The model's. They decide the charges that Lewis structures and surroundings leave open. */
  partialCharges?: ArrayLike<number>;
  /** Flat index pairs that are bonds at any distance, such as a new atom and its anchor. */
  intendedBonds?: readonly number[];
  /** Reuse one for a series of geometries, so that each graph is solved once. */
  perceiver?: MoleculePerceiver;
}

/** Returns the topology of one geometry with the total `charge`. */
export function perceiveTopology(
  structure: Structure,
  charge: number,
  {
    partialCharges,
    intendedBonds = [],
    perceiver = new MoleculePerceiver(),
  }: PerceptionOptions = {}
): Topology {
  const proximity = measureProximity(structure);
  const longBonds = subtractPairs(structure.elements.length, intendedBonds, proximity.bonds);
  const connectivity = findConnectivity(structure, {
    ...proximity,
    bonds: appendPairs(proximity.bonds, longBonds),
  });
  const molecules = perceiver.perceiveMolecules(
    { structure, connectivity, partialCharges },
    structure.elements.map((_, atomIndex) => atomIndex),
    charge
  );
  return createTopology(structure, molecules, {
    ...proximity,
    stretchedBonds: appendPairs(proximity.stretchedBonds, longBonds),
  });
}

function subtractPairs(
  atomCount: number,
  pairs: readonly number[],
  excluded: Uint16Array
): number[] {
  const neighbors = pairs.length > 0 ? listNeighbors(atomCount, excluded) : [];
  const remainingPairs: number[] = [];
  for (let index = 0; index < pairs.length; index += 2) {
    if (!neighbors[pairs[index]].includes(pairs[index + 1])) {
      remainingPairs.push(pairs[index], pairs[index + 1]);
    }
  }
  return remainingPairs;
}

function appendPairs(pairs: Uint16Array, extraPairs: readonly number[]): Uint16Array {
  return extraPairs.length === 0 ? pairs : Uint16Array.from([...pairs, ...extraPairs]);
}

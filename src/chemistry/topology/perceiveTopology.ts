import { EMPTY_STRUCTURE, type Structure } from '../structure';
import { findConnectivity } from './connectivity';
import { createTopology } from './createTopology';
import { MoleculePerceiver } from './MoleculePerceiver';
import { measureProximity } from './proximity';
import type { Topology } from './types';

export const EMPTY_TOPOLOGY: Topology = createTopology(EMPTY_STRUCTURE, []);

/**
 * Returns the topology of one geometry with the total `charge`. The model's `partialCharges` decide
 * between charges of molecules that the Lewis structures and the surroundings leave open.
 */
export function perceiveTopology(
  structure: Structure,
  charge: number,
  partialCharges?: ArrayLike<number>
): Topology {
  const proximity = measureProximity(structure);
  const connectivity = findConnectivity(structure, proximity);
  const molecules = new MoleculePerceiver().perceiveMolecules(
    { structure, connectivity, partialCharges },
    structure.elements.map((_, atomIndex) => atomIndex),
    charge
  );
  return createTopology(structure, molecules, proximity);
}

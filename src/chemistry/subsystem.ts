import { getPosition, type Structure } from './structure';
import {
  createTopology,
  listAtomIndices,
  renumberAtoms,
  sumCharges,
  type Topology,
} from './topology';

export interface PerceivedStructure {
  structure: Structure;
  topology: Topology;
}

/** Whole molecules of a larger structure, with their atoms numbered from 0. */
export interface Subsystem extends PerceivedStructure {
  charge: number;
  /** The index of each atom in the larger structure, ascending. */
  sourceIndices: number[];
}

/** Returns the molecules of `source` that have any of `atomIndices`. */
export function extractSubsystem(
  source: PerceivedStructure,
  atomIndices: readonly number[]
): Subsystem {
  const { elements, positions } = source.structure;
  const molecules = source.topology.molecules.filter(molecule =>
    molecule.atomIndices.some(index => atomIndices.includes(index))
  );
  const sourceIndices = listAtomIndices(molecules);
  const structure = {
    elements: sourceIndices.map(index => elements[index]),
    positions: Float64Array.from(sourceIndices.flatMap(index => getPosition(positions, index))),
  };
  const topology = createTopology(structure, renumberAtoms(molecules, sourceIndices));
  return { structure, topology, charge: sumCharges(molecules), sourceIndices };
}

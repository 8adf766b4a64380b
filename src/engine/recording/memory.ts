// Upper estimates of heap sizes in bytes. The benchmark compares them with V8's heap.

import { sumValues } from '@/src/chemistry/sum';
import { EMPTY_TOPOLOGY, type Molecule, type Topology } from '@/src/chemistry/topology';

import type { EventClip } from '../analysis/types';

const SAMPLE_BYTES = 1100;
/** A position, a velocity and a partial charge. */
const SAMPLE_BYTES_PER_ATOM = 7 * Float32Array.BYTES_PER_ELEMENT;
const SUMMARY_BYTES = 400;
const AMOUNT_BYTES = 120;
const TYPED_ARRAY_BYTES = 220;
const MOLECULE_BYTES = 600;
const ATOM_BYTES = 160;
const REFERENCE_BYTES = 8;

export function sumByteLengths(parts: readonly { byteLength: number }[]): number {
  return parts.reduce((sum, part) => sum + part.byteLength, 0);
}

/** Counts only the parts of `topology` that `previous` does not hold. */
export function estimateSampleBytes(
  atomCount: number,
  topology: Topology,
  previous = EMPTY_TOPOLOGY
): number {
  let byteLength = SAMPLE_BYTES + atomCount * SAMPLE_BYTES_PER_ATOM;
  for (const name of Object.keys(topology) as (keyof Topology)[]) {
    if (name !== 'molecules' && topology[name] !== previous[name]) {
      byteLength += TYPED_ARRAY_BYTES + topology[name].byteLength;
    }
  }
  const { molecules } = topology;
  if (molecules !== previous.molecules) {
    const previousMolecules = new Set(previous.molecules);
    const speciesCount = new Set(molecules.map(molecule => molecule.key)).size;
    byteLength +=
      molecules.length * REFERENCE_BYTES +
      estimateSummaryBytes(speciesCount) +
      estimateMoleculeBytes(molecules.filter(molecule => !previousMolecules.has(molecule)));
  }
  return byteLength;
}

export function estimateSummaryBytes(speciesCount: number): number {
  return SUMMARY_BYTES + speciesCount * AMOUNT_BYTES;
}

export function estimateMoleculeBytes(molecules: readonly Molecule[]): number {
  return sumValues(
    molecules.map(({ atomIndices }) => MOLECULE_BYTES + atomIndices.length * ATOM_BYTES)
  );
}

export function estimateClipBytes(clip: EventClip | null): number {
  const arrays = clip
    ? [clip.positions, clip.partialCharges, clip.potentialEnergiesEv, clip.kineticEnergiesEv]
    : [];
  return arrays.length * TYPED_ARRAY_BYTES + sumByteLengths(arrays);
}

import { BOND_FACTOR, sumCovalentRadii } from '@/src/chemistry/bonds';
import { computeDistance } from '@/src/chemistry/geometry';
import type { Structure } from '@/src/chemistry/structure';

import type { SteeredBond } from './guidedReaction';

/** Beyond this length in Å a breaking bond is no longer marked, because its atom leaves the view. */
const MAX_MARKED_LENGTH = 6;

const KIND_LABELS = { forming: 'Forming', breaking: 'Breaking' };

export function isBondMarked(
  { kind, atomIndices }: SteeredBond,
  { positions }: Structure
): boolean {
  return kind === 'forming' || computeDistance(positions, ...atomIndices) < MAX_MARKED_LENGTH;
}

/** Returns one label for each kind of change, such as `Forming C···O 1.80 Å, O–H 1.02 Å`. */
export function formatBondLabels(
  changes: readonly SteeredBond[],
  structure: Structure,
  formatBond = formatBondLength
): string[] {
  return Object.entries(KIND_LABELS).flatMap(([kind, kindLabel]) => {
    const bonds = changes
      .filter(change => change.kind === kind)
      .map(change => formatBond(change, structure));
    return bonds.length > 0 ? [`${kindLabel} ${bonds.join(', ')}`] : [];
  });
}

/** Returns `O–H`, or `C···O` beyond the length of a bond. */
export function formatBondSymbols({ atomIndices }: SteeredBond, structure: Structure): string {
  const [first, second] = atomIndices.map(atomIndex => structure.elements[atomIndex]);
  const length = computeDistance(structure.positions, ...atomIndices);
  const separator = length < BOND_FACTOR * sumCovalentRadii(first, second) ? '–' : '···';
  return `${first}${separator}${second}`;
}

function formatBondLength(change: SteeredBond, structure: Structure): string {
  const lengthText = isBondMarked(change, structure)
    ? computeDistance(structure.positions, ...change.atomIndices).toFixed(2)
    : `over ${MAX_MARKED_LENGTH}`;
  return `${formatBondSymbols(change, structure)} ${lengthText} Å`;
}

import { BOND_FACTOR, findCovalentPairs } from '../bonds';
import type { TextContent } from '../formats/types';
import { concatenateStructures, type Structure } from '../structure';
import { extractStructure, type SystemState } from '../system';
import { appendStructure } from './atoms';
import { computeTotalCharge, setCharge } from './charge';
import { placeBeside } from './placement';
import { refuseEdit, type EditResult } from './result';

/** `append` refuses a bond between a new atom and an old one, and `appendBonded` allows it. */
export type PasteMode = 'replace' | 'append' | 'appendBonded' | 'placeBeside';

type PastedContent = Pick<TextContent, 'structure' | 'charge' | 'settings'>;

/**
 * Replacing takes the content's charge and the settings that it has, and drops the old note.
 * The other modes add its charge and keep every setting.
 */
export function pasteContent(
  system: SystemState,
  { structure, charge, settings }: PastedContent,
  mode: PasteMode
): EditResult {
  if (mode === 'replace') {
    return appendStructure({ ...system, note: '', ...settings, atoms: [], charge }, structure);
  }
  const result =
    mode === 'placeBeside' ? placeBeside(system, structure) : appendStructure(system, structure);
  if (!result.ok) {
    return result;
  }
  if (mode === 'append' && formsBond(extractStructure(system.atoms), structure)) {
    return refuseEdit('wouldBond');
  }
  return setCharge(result.system, computeTotalCharge(system, charge));
}

function formsBond(existing: Structure, addition: Structure): boolean {
  const existingCount = existing.elements.length;
  const pairs = findCovalentPairs(concatenateStructures(existing, addition), BOND_FACTOR);
  for (let index = 0; index < pairs.length; index += 2) {
    if (pairs[index] < existingCount && pairs[index + 1] >= existingCount) {
      return true;
    }
  }
  return false;
}

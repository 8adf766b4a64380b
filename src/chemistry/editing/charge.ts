import { countElectrons } from '../electrons';
import { isValidCharge } from '../limits';
import type { SystemState } from '../system';
import { acceptEdit, refuseEdit, type EditResult } from './result';

/** An empty system takes any charge in range, so the charge can be set before the atoms. */
export function setCharge(system: SystemState, charge: number): EditResult {
  if (!isValidCharge(charge)) {
    return refuseEdit('chargeOutOfRange');
  }
  const charged = { ...system, charge };
  return countExcessCharge(charged) > 0 ? refuseEdit('negativeElectronCount') : acceptEdit(charged);
}

/** Lowers a charge that exceeds the total nuclear charge after the atoms have changed. */
export function clampCharge(system: SystemState): SystemState {
  return { ...system, charge: system.charge - countExcessCharge(system) };
}

/** Clear keeps the charge setting, which must not pass to the next molecule. */
export function computeTotalCharge(system: SystemState, addedCharge: number): number {
  return (system.atoms.length === 0 ? 0 : system.charge) + addedCharge;
}

function countExcessCharge(system: SystemState): number {
  return system.atoms.length === 0 ? 0 : Math.max(0, -countElectrons(system));
}

import { BOX_LENGTH_RANGE, CHARGE_RANGE, MAX_ATOM_COUNT, MIN_ATOM_DISTANCE } from '../limits';
import type { SystemState } from '../system';

const REFUSAL_MESSAGES = {
  tooManyAtoms: `A structure can have at most ${MAX_ATOM_COUNT} atoms`,
  overlap: `Atoms cannot be closer than ${MIN_ATOM_DISTANCE} Å`,
  wouldBond: 'The new atoms would bond to yours',
  noFreeSpace: 'There is no room for that molecule here',
  largerThanBox: 'Structure larger than box',
  boxLengthOutOfRange: `The box length must be from ${BOX_LENGTH_RANGE.min} to ${BOX_LENGTH_RANGE.max} Å`,
  chargeOutOfRange: `The charge must be a whole number within ±${CHARGE_RANGE.max}`,
  negativeElectronCount: 'There are no more electrons to remove',
  valencesFilled: 'No hydrogens to add: every atom already has its usual bonds',
  noBonds: 'A spark splits bonds, and there are none here',
} as const;

export type EditRefusal = keyof typeof REFUSAL_MESSAGES;

/** An edit applies completely or not at all. */
export type EditResult = { ok: true; system: SystemState } | { ok: false; refusal: EditRefusal };

export function acceptEdit(system: SystemState): EditResult {
  return { ok: true, system };
}

export function refuseEdit(refusal: EditRefusal): EditResult {
  return { ok: false, refusal };
}

/** Returns the message for the user. */
export function describeRefusal(refusal: EditRefusal): string {
  return REFUSAL_MESSAGES[refusal];
}

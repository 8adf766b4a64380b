import type { Atom, SystemState } from '../system';
import type { Vector3 } from '../vector';

/** Sets the velocity in Å/ps. An atom that was at rest still gets its thermal velocity in a run. */
export function setAtomVelocity(atom: Atom, [vx, vy, vz]: Vector3): Atom {
  const isAtRest = atom.vx === 0 && atom.vy === 0 && atom.vz === 0;
  return isAtRest ? { ...atom, vx, vy, vz, isPushedFromRest: true } : { ...atom, vx, vy, vz };
}

export function pushAtom(system: SystemState, atomIndex: number, velocity: Vector3): SystemState {
  const atoms = system.atoms.map((atom, index) =>
    index === atomIndex ? setAtomVelocity(atom, velocity) : atom
  );
  return { ...system, atoms };
}

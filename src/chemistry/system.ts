import type { ElementSymbol } from './elements';
import { createId } from './identifier';
import { DEFAULT_BOX_LENGTH, DEFAULT_TEMPERATURE_K } from './limits';
import type { Structure } from './structure';
import type { Vector3 } from './vector';

/** Position in Å, velocity in Å/ps. */
export interface Atom {
  id: string;
  element: ElementSymbol;
  x: number;
  y: number;
  z: number;
  vx: number;
  vy: number;
  vz: number;
  /** The id of the atom that Add or Add H bonded it to. Absent once the atom has moved. */
  anchorId?: string;
  /** The velocity is a push alone, so the next run adds a thermal velocity to it. */
  isPushedFromRest?: boolean;
}

/** A cube that is centred on the origin. */
export interface Box {
  boxEnabled: boolean;
  /** Edge length in Å. */
  boxLength: number;
}

export interface SystemSettings extends Box {
  charge: number;
  /** Thermostat target in K. */
  targetTemperature: number;
}

export const RUN_SPEEDS = ['slow', 'normal', 'fast'] as const;
export type RunSpeed = (typeof RUN_SPEEDS)[number];

/** The settings that have no undo entry of their own. Only undoing a load restores them. */
export interface SetupOptions {
  /** Turns the thermostat off. */
  isInsulated: boolean;
  speed: RunSpeed;
  /** Shown to whoever opens the set-up. Empty when there is none. */
  note: string;
}

export interface SetupSettings extends SystemSettings, SetupOptions {}

/** What an example, a saved structure or a shared file holds. */
export interface Setup extends SetupSettings {
  structure: Structure;
}

/**
 * The set-up in the Workspace, whose atoms have ids and velocities. Never mutated: an edit returns
 * a new SystemState.
 */
export interface SystemState extends SetupSettings {
  atoms: readonly Atom[];
}

export const DEFAULT_SETUP_OPTIONS: SetupOptions = {
  isInsulated: false,
  speed: 'normal',
  note: '',
};

export const EMPTY_SYSTEM: SystemState = {
  atoms: [],
  charge: 0,
  boxEnabled: false,
  boxLength: DEFAULT_BOX_LENGTH,
  targetTemperature: DEFAULT_TEMPERATURE_K,
  ...DEFAULT_SETUP_OPTIONS,
};

export function getAtomPosition(atom: Atom): Vector3 {
  return [atom.x, atom.y, atom.z];
}

export function extractStructure(atoms: readonly Atom[]): Structure {
  const positions = new Float64Array(3 * atoms.length);
  atoms.forEach((atom, atomIndex) => {
    positions[3 * atomIndex] = atom.x;
    positions[3 * atomIndex + 1] = atom.y;
    positions[3 * atomIndex + 2] = atom.z;
  });
  return { elements: atoms.map(atom => atom.element), positions };
}

export function extractVelocities(atoms: readonly Atom[]): Float64Array {
  const velocities = new Float64Array(3 * atoms.length);
  atoms.forEach((atom, atomIndex) => {
    velocities[3 * atomIndex] = atom.vx;
    velocities[3 * atomIndex + 1] = atom.vy;
    velocities[3 * atomIndex + 2] = atom.vz;
  });
  return velocities;
}

/** Returns atoms with the ids and elements of `atoms` and the given positions and velocities. */
export function updateAtoms(
  atoms: readonly Pick<Atom, 'id' | 'element'>[],
  positions: ArrayLike<number>,
  velocities: ArrayLike<number>
): Atom[] {
  if (positions.length !== 3 * atoms.length || velocities.length !== 3 * atoms.length) {
    throw new RangeError(
      `positions.length and velocities.length must be 3 * atoms.length (${3 * atoms.length}), ` +
        `got ${positions.length} and ${velocities.length}`
    );
  }
  return atoms.map((atom, atomIndex) => ({
    id: atom.id,
    element: atom.element,
    x: positions[3 * atomIndex],
    y: positions[3 * atomIndex + 1],
    z: positions[3 * atomIndex + 2],
    vx: velocities[3 * atomIndex],
    vy: velocities[3 * atomIndex + 1],
    vz: velocities[3 * atomIndex + 2],
  }));
}

/** Returns atoms with new ids, at rest unless `velocities` is given. */
export function createAtoms(
  structure: Structure,
  velocities: ArrayLike<number> = new Float64Array(structure.positions.length)
): Atom[] {
  const identities = structure.elements.map(element => ({ id: createId(), element }));
  return updateAtoms(identities, structure.positions, velocities);
}

/** Returns a system at rest. Omitted settings take their defaults; other properties are ignored. */
export function createSystem(
  structure: Structure,
  settings: Partial<SetupSettings> = {}
): SystemState {
  return { atoms: createAtoms(structure), ...resolveSettings(settings) };
}

/** Omitted settings take their defaults; other properties are ignored. */
export function createSetup(structure: Structure, settings: Partial<SetupSettings> = {}): Setup {
  return { structure, ...resolveSettings(settings) };
}

export function extractSetup(system: SystemState): Setup {
  return createSetup(extractStructure(system.atoms), system);
}

function resolveSettings(settings: Partial<SetupSettings>): SetupSettings {
  return {
    charge: settings.charge ?? EMPTY_SYSTEM.charge,
    boxEnabled: settings.boxEnabled ?? EMPTY_SYSTEM.boxEnabled,
    boxLength: settings.boxLength ?? EMPTY_SYSTEM.boxLength,
    targetTemperature: settings.targetTemperature ?? EMPTY_SYSTEM.targetTemperature,
    isInsulated: settings.isInsulated ?? EMPTY_SYSTEM.isInsulated,
    speed: settings.speed ?? EMPTY_SYSTEM.speed,
    note: settings.note ?? EMPTY_SYSTEM.note,
  };
}

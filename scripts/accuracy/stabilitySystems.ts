import { findContacts } from '@/src/chemistry/contacts';
import { addHydrogens, setCharge, type EditResult } from '@/src/chemistry/editing';
import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import {
  BOX_LENGTH_RANGE,
  CHARGE_RANGE,
  clampToRange,
  MAX_ATOM_COUNT,
} from '@/src/chemistry/limits';
import { createStructure, type AtomRow } from '@/src/chemistry/structure';
import { createSystem, type SystemState } from '@/src/chemistry/system';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { getExample } from '@/src/features/examples/catalog';
import { RandomGenerator } from '@/src/simulation/random';

import { createDiatomic, ELEMENT_PAIRS } from './diatomics';

/** The distance in Å at which the Add tool places an atom. */
const ADDED_ATOM_DISTANCE = 1.5;
/** In Å³. */
const MIXTURE_VOLUME_PER_ATOM = 30;
const LACTIC_ACID_ATOM_COUNT = 12;

/** Returns each pair of elements as the Add tool places it. */
export function createPairSystems(): SystemState[] {
  return ELEMENT_PAIRS.map(pair => createSystem(createDiatomic(pair, ADDED_ATOM_DISTANCE)));
}

/** Returns what Add H makes of each single heavy atom. */
export function createHydrides(): SystemState[] {
  return ELEMENT_SYMBOLS.filter(symbol => symbol !== 'H').map(symbol => {
    const atom = createSystem(createStructure([[symbol, 0, 0, 0]]));
    return applyEdit(atom, addHydrogens(atom));
  });
}

/** Returns caffeine, one lactic acid molecule and a drop of 98 water molecules, at 300 K. */
export function createLongRunSystems(): SystemState[] {
  const [caffeine, lacticAcidPair, waterDrop] = ['caffeine', 'lactide-formation', 'water-drop'].map(
    id => createSystem(parseTrustedXyz(getExample(id).xyz), { targetTemperature: 300 })
  );
  const lacticAcid = {
    ...lacticAcidPair,
    atoms: lacticAcidPair.atoms.slice(0, LACTIC_ACID_ATOM_COUNT),
  };
  return [caffeine, lacticAcid, waterDrop];
}

/** Returns 2 to 300 atoms (log-uniform) of random elements in a box, at a random charge. */
export function createRandomMixture(seed: number): SystemState {
  const random = new RandomGenerator(seed);
  const drawInteger = (min: number, max: number) =>
    min + Math.floor(random.drawUniform() * (max - min + 1));
  const drawItem = <T>(items: readonly T[]) => items[drawInteger(0, items.length - 1)];

  const atomCount = Math.round(2 * (MAX_ATOM_COUNT / 2) ** random.drawUniform());
  const symbols = Array.from({ length: drawInteger(1, ELEMENT_SYMBOLS.length) }, () =>
    drawItem(ELEMENT_SYMBOLS)
  );
  const boxLength = clampToRange(Math.cbrt(MIXTURE_VOLUME_PER_ATOM * atomCount), BOX_LENGTH_RANGE);
  const drawCoordinate = () => boxLength * (random.drawUniform() - 0.5);
  const rows: AtomRow[] = [];
  while (rows.length < atomCount) {
    rows.push([drawItem(symbols), drawCoordinate(), drawCoordinate(), drawCoordinate()]);
    const radii = rows.map(() => ADDED_ATOM_DISTANCE / 2);
    if (findContacts(createStructure(rows).positions, radii).length > 0) {
      rows.pop();
    }
  }

  const system = createSystem(createStructure(rows), {
    boxEnabled: true,
    boxLength,
    targetTemperature: 3000,
  });
  return applyEdit(system, setCharge(system, drawInteger(CHARGE_RANGE.min, CHARGE_RANGE.max)));
}

/** A refused edit leaves `system` unchanged, as it does in the app. */
function applyEdit(system: SystemState, result: EditResult): SystemState {
  return result.ok ? result.system : system;
}

import { findContacts, findOverlaps } from '@/src/chemistry/contacts';
import { addHydrogens, setCharge, type EditResult } from '@/src/chemistry/editing';
import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { formatHillFormula } from '@/src/chemistry/formula';
import {
  BOX_LENGTH_RANGE,
  CHARGE_RANGE,
  clampToRange,
  MAX_ATOM_COUNT,
} from '@/src/chemistry/limits';
import { createStructure, type AtomRow } from '@/src/chemistry/structure';
import { createSystem, type SystemState } from '@/src/chemistry/system';
import type { Potential } from '@/src/potential/potential';
import { RandomGenerator } from '@/src/simulation/random';

import { simulateSystem, type SimulationPlan } from '../simulate/simulateSystem';
import { createDiatomic, ELEMENT_PAIRS } from './diatomics';
import { formatPassCount } from './score';

/** The distance in Å at which the Add tool places an atom. */
const ADDED_ATOM_DISTANCE = 1.5;
const MIXTURE_VOLUME_PER_ATOM = 30;

type StabilityPlan = Pick<SimulationPlan, 'relax' | 'durationPs'>;

/** Runs what users build first, and `mixtureCount` random mixtures. */
export function scoreStability(potential: Potential, mixtureCount: number): string {
  const mixtures = Array.from({ length: mixtureCount }, (_, seed) => createMixture(seed));
  const checks = [
    { name: 'Pairs, Relax and 1 ps at 300 K', systems: createPairSystems(), durationPs: 1 },
    { name: 'Add H products, Relax and 1 ps at 300 K', systems: createHydrides(), durationPs: 1 },
    { name: 'Mixtures, Relax and 5 ps at 3000 K', systems: mixtures, durationPs: 5 },
  ];
  return checks
    .filter(({ systems }) => systems.length > 0)
    .map(({ name, systems, durationPs }) => {
      const failures = findUnstableSystems(potential, systems, { relax: true, durationPs });
      return formatPassCount(name, systems.length, failures);
    })
    .join('\n');
}

/** Names the systems that become unstable, or in which two atoms come within 0.5 Å. */
export function findUnstableSystems(
  potential: Potential,
  systems: readonly SystemState[],
  plan: StabilityPlan
): string[] {
  return systems.flatMap(system => {
    let hasOverlap = false;
    const { status, elements } = simulateSystem(potential, system, {
      ...plan,
      seed: 0,
      thermostatEnabled: true,
      frameIntervalSteps: 100,
      onFrame: frame => {
        hasOverlap ||= findOverlaps(frame.positions).length > 0;
      },
    });
    const hasFailed = status === 'unstable' || hasOverlap;
    return hasFailed ? [`${formatHillFormula(elements)} at charge ${system.charge}`] : [];
  });
}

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

/** Returns 2 to 300 atoms (log-uniform) of random elements in a box, at a random charge. */
function createMixture(seed: number): SystemState {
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

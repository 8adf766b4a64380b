import { ELEMENT_SYMBOLS, ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';
import { createStructure, type ChargedStructure } from '@/src/chemistry/structure';
import type { Potential } from '@/src/potential/potential';

import { checkSuccessRate } from '../cli/checkResults';
import type { DftLabel } from './dftLabels';
import { computeEnergy, readFragment, relaxFragment } from './fragments';
import type { Score } from './score';

/** The sampler of the alkali halide molecules' dipoles. They are training data, as all diatomics are. */
const DIPOLE_CONFIG_TYPE = 'salt-molecules';
const DIPOLE_TOLERANCE = 0.15;
const CHARGES = [-5, -4, -3, -2, 1, 2, 3, 4, 5];
/** None of these binds a second extra electron in the gas phase. */
const SMALL_MOLECULES = 'water ammonia methane nitrogen oxygen ethene O=C=O O=S=O benzene'.split(
  ' '
);

/** Checks the alkali halides' dipoles, and that no further charge lowers a small ion's energy. */
export function scoreSmallIons(potential: Potential, labels: readonly DftLabel[]): Score {
  const halides = labels.filter(label => label.configType === DIPOLE_CONFIG_TYPE);
  if (halides.length === 0) {
    throw new Error(`labels must include the config type ${DIPOLE_CONFIG_TYPE}`);
  }
  const molecules = SMALL_MOLECULES.map(name => relaxFragment(potential, readFragment(name)));
  const checkAll = <Item>(
    figure: string,
    items: readonly Item[],
    predicate: (potential: Potential, item: Item) => boolean
  ) =>
    checkSuccessRate(figure, items.filter(item => predicate(potential, item)).length, items.length);
  return {
    results: [
      checkAll('Alkali halides with their dipole within 15% of DFT', halides, hasAccurateDipole),
      checkAll(
        'Atoms whose energy rises with every charge beyond 0 and −1',
        ELEMENT_SYMBOLS,
        hasNoChargeWell
      ),
      checkAll(
        'Small molecules whose dianion lies above their anion',
        molecules,
        hasUnboundDianion
      ),
    ],
    details: [],
  };
}

function hasAccurateDipole(
  potential: Potential,
  { elements, positions, dipole }: DftLabel
): boolean {
  const [charge] = potential.evaluate(elements, positions, 0).partialCharges;
  const ratio = Math.abs(charge * computeDistance(positions, 0, 1)) / Math.hypot(...dipole);
  return Math.abs(ratio - 1) <= DIPOLE_TOLERANCE;
}

function hasNoChargeWell(potential: Potential, element: ElementSymbol): boolean {
  const structure = createStructure([[element, 0, 0, 0]]);
  const computeIonEnergy = (charge: number) => computeEnergy(potential, { structure, charge });
  return CHARGES.filter(charge => charge <= ELEMENTS[element].atomicNumber).every(
    charge => computeIonEnergy(charge) > Math.max(0, computeIonEnergy(charge - Math.sign(charge)))
  );
}

function hasUnboundDianion(potential: Potential, molecule: ChargedStructure): boolean {
  return (
    computeEnergy(potential, { ...molecule, charge: -2 }) >
    computeEnergy(potential, { ...molecule, charge: -1 })
  );
}

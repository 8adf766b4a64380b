import {
  describeUnexpectedChanges,
  findSelectionHint,
} from '@/src/features/experiments/bondFeedback';
import type { GuidedBond } from '@/src/simulation/experiments/path/ReactionPlan';
import { buildSystem } from '@/test/support/chemistry';
import { createLibrarySystem, perceiveSystem } from '@/test/support/librarySystem';

const formBond = (a: number, b: number): GuidedBond => ({ kind: 'form', atoms: [a, b] });
const breakBond = (a: number, b: number): GuidedBond => ({ kind: 'break', atoms: [a, b] });

describe('findSelectionHint', () => {
  const reactants = perceiveSystem(createLibrarySystem('Hydrogen chloride', 'Ethene'));
  const [chlorine, hydrogen, firstCarbon, secondCarbon] = [0, 1, 2, 3];
  const newBonds = [formBond(chlorine, firstCarbon), formBond(hydrogen, secondCarbon)];
  const addition = [...newBonds, breakBond(chlorine, hydrogen)];

  it('has no hint for a complete addition', () => {
    expect(findSelectionHint(addition, reactants)).toBeNull();
  });

  it('names an atom that would exceed its valence', () => {
    expect(findSelectionHint(newBonds, reactants)).toBe('H would have 2 bonds. Break one too.');
  });

  it('advises against breaking the double bond of an addition', () => {
    const bonds = [...addition, breakBond(firstCarbon, secondCarbon)];

    expect(findSelectionHint(bonds, reactants)).toBe('No need to break the double bond.');
  });
});

describe('describeUnexpectedChanges', () => {
  /** Atom 1 is a hydrogen between a chlorine at x = 0 and a fluorine at x = 6. */
  function perceiveHydrogenAt(x: number) {
    return perceiveSystem(
      buildSystem([
        ['Cl', 0, 0, 0],
        ['H', x, 0, 0],
        ['F', 6, 0, 0],
      ])
    );
  }
  const reactants = perceiveHydrogenAt(1.27);
  const products = perceiveHydrogenAt(5.08).topology;

  it('names a bond that broke without guidance', () => {
    expect(describeUnexpectedChanges([formBond(1, 2)], reactants, products)).toBe(
      'Cl–H broke too.'
    );
  });

  it('names a bond that formed without guidance', () => {
    expect(describeUnexpectedChanges([breakBond(0, 1)], reactants, products)).toBe(
      'H–F formed too.'
    );
  });

  it('names the guided bonds that did not change', () => {
    const bonds = [formBond(1, 2), breakBond(0, 1)];

    expect(describeUnexpectedChanges(bonds, reactants, reactants.topology)).toBe(
      'H–F did not form. Cl–H stayed joined.'
    );
  });
});

import fc from 'fast-check';

import type { ElementSymbol } from '@/src/chemistry/elements';
import { ReactionDetector, revertReactions, type Reaction } from '@/src/chemistry/reactionEvents';
import { findMolecules, listAtomIndices, type Molecule } from '@/src/chemistry/species';
import { SEEDED } from '@/test/support/chemistry';
import { createMolecules } from '@/test/support/trajectories';

const TIMING = { minLifetimeSteps: 100, maxPendingSteps: 400 };
const REACTANTS = createMolecules([0, 1], [2]);
const COMPLEX = createMolecules([0, 1, 2]);
const PRODUCTS = createMolecules([0], [1, 2]);

describe('ReactionDetector', () => {
  it('waits for the products to reach the minimum lifetime', () => {
    const detector = new ReactionDetector(REACTANTS, TIMING);
    detector.observeMolecules(10, PRODUCTS);

    expect(detector.confirmReactions(109)).toHaveLength(0);
    expect(detector.confirmReactions(110)).toHaveLength(1);
  });

  it('ignores a collision that restores the reactants', () => {
    const detector = new ReactionDetector(REACTANTS, TIMING);
    detector.observeMolecules(10, COMPLEX);
    detector.observeMolecules(40, REACTANTS);

    expect(detector.confirmReactions(1000)).toEqual([]);
  });

  it('reports a path through a short-lived complex as one reaction', () => {
    const detector = new ReactionDetector(REACTANTS, TIMING);
    detector.observeMolecules(10, COMPLEX);
    detector.observeMolecules(40, PRODUCTS);

    expect(detector.confirmReactions(140)).toEqual([
      { step: 10, reactants: REACTANTS, products: PRODUCTS },
    ]);
  });

  it('separates simultaneous reactions that share no atom', () => {
    const detector = new ReactionDetector(createMolecules([0, 1], [2, 3]), TIMING);
    detector.observeMolecules(0, createMolecules([0], [1], [2], [3]));

    expect(detector.confirmReactions(100).map(reaction => reaction.products)).toEqual([
      createMolecules([0], [1]),
      createMolecules([2], [3]),
    ]);
  });

  it('does not delay a reaction for a change among other atoms', () => {
    const detector = new ReactionDetector(createMolecules([0, 1], [2, 3]), TIMING);
    detector.observeMolecules(0, createMolecules([0], [1], [2, 3]));
    detector.observeMolecules(90, createMolecules([0], [1], [2], [3]));

    expect(detector.confirmReactions(100)).toMatchObject([{ step: 0 }]);
  });

  it('confirms products that never settle after maxPendingSteps', () => {
    const detector = new ReactionDetector(REACTANTS, TIMING);
    for (let step = 0; step <= 400; step += 50) {
      detector.observeMolecules(step, step % 100 === 0 ? PRODUCTS : COMPLEX);
    }

    expect(detector.confirmReactions(400)).toMatchObject([{ products: PRODUCTS }]);
  });
});

describe('any sequence of bond changes', () => {
  const elements = new Array<ElementSymbol>(8).fill('H');
  const initialMolecules = findMolecules(elements, []);
  const bond = fc.tuple(fc.nat(7), fc.nat(7));
  const changeLists = fc.array(fc.record({ bonds: fc.array(bond), durationSteps: fc.nat(200) }));

  function detectReactions(changes: { bonds: number[][]; durationSteps: number }[]) {
    const detector = new ReactionDetector(initialMolecules, TIMING);
    const reactions: Reaction[] = [];
    let step = 0;
    for (const { bonds, durationSteps } of changes) {
      detector.observeMolecules(step, findMolecules(elements, bonds.flat()));
      step += durationSteps;
      reactions.unshift(...detector.confirmReactions(step));
    }
    return { reactions, finalMolecules: detector.molecules };
  }

  it('gives balanced reactions', () => {
    const sortAtoms = (molecules: Molecule[]) => listAtomIndices(molecules).sort();

    fc.assert(
      fc.property(changeLists, changes => {
        for (const { reactants, products } of detectReactions(changes).reactions) {
          expect(sortAtoms(products)).toEqual(sortAtoms(reactants));
        }
      }),
      SEEDED
    );
  });

  it('gives reactions that revert the final molecules to the initial ones', () => {
    fc.assert(
      fc.property(changeLists, changes => {
        const { reactions, finalMolecules } = detectReactions(changes);

        expect(revertReactions(finalMolecules, reactions)).toEqual(initialMolecules);
      }),
      SEEDED
    );
  });
});

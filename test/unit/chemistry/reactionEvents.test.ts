import fc from 'fast-check';

import type { ElementSymbol } from '@/src/chemistry/elements';
import { ReactionDetector, type Reaction } from '@/src/chemistry/reactionEvents';
import { createStructure } from '@/src/chemistry/structure';
import { listAtomIndices, perceiveTopology, replaceMolecules } from '@/src/chemistry/topology';
import { SEEDED } from '@/test/support/chemistry';
import { perceiveGraph } from '@/test/support/topology';

const TIMING = { minLifetimeSteps: 100, maxPendingSteps: 400 };
const REACTANTS = perceiveGraph(['H', 'O', 'H'], [0, 1]);
const COMPLEX = perceiveGraph(['H', 'O', 'H'], [0, 1, 1, 2]);
const PRODUCTS = perceiveGraph(['H', 'O', 'H'], [1, 2]);

function pairHydrogens(...bonds: number[]) {
  return perceiveGraph(['H', 'H', 'H', 'H'], bonds);
}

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
      { step: 40, confirmationStep: 140, reactants: REACTANTS, products: PRODUCTS },
    ]);
  });

  it('separates simultaneous reactions that share no atom', () => {
    const detector = new ReactionDetector(pairHydrogens(0, 1, 2, 3), TIMING);
    detector.observeMolecules(0, pairHydrogens());

    expect(detector.confirmReactions(100).map(reaction => reaction.products)).toEqual([
      pairHydrogens().slice(0, 2),
      pairHydrogens().slice(2),
    ]);
  });

  it('does not delay a reaction for a change among other atoms', () => {
    const detector = new ReactionDetector(pairHydrogens(0, 1, 2, 3), TIMING);
    detector.observeMolecules(0, pairHydrogens(2, 3));
    detector.observeMolecules(90, pairHydrogens());

    expect(detector.confirmReactions(100)).toMatchObject([{ step: 0 }]);
  });

  it('ignores a rebound of heavy atoms that outlasts the minimum lifetime', () => {
    const detector = new ReactionDetector(perceiveGraph(['I', 'I'], []), TIMING);
    detector.observeMolecules(0, perceiveGraph(['I', 'I'], [0, 1]));

    expect(detector.confirmReactions(300)).toEqual([]);
  });

  it('joins both halves of an electron transfer in one reaction', () => {
    const structure = createStructure([
      ['Na', 0, 0, 0],
      ['Cl', 9, 0, 0],
    ]);
    const atoms = perceiveTopology(structure, 0).molecules;
    const ions = perceiveTopology(structure, 0, { partialCharges: [1, -1] }).molecules;
    const detector = new ReactionDetector(atoms, TIMING);
    detector.observeMolecules(0, ions);

    expect(detector.confirmReactions(100)).toMatchObject([{ reactants: atoms, products: ions }]);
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
  const elements = new Array<ElementSymbol>(8).fill('C');
  const initialMolecules = perceiveGraph(elements, []);
  const bond = fc.tuple(fc.nat(7), fc.nat(7)).filter(([a, b]) => a < b);
  const bonds = fc.uniqueArray(bond, { selector: String });
  const changeLists = fc.array(fc.record({ bonds, durationSteps: fc.nat(200) }));

  function detectReactions(changes: { bonds: number[][]; durationSteps: number }[]) {
    const detector = new ReactionDetector(initialMolecules, TIMING);
    const reactions: Reaction[] = [];
    let step = 0;
    for (const { bonds, durationSteps } of changes) {
      detector.observeMolecules(step, perceiveGraph(elements, bonds.flat()));
      step += durationSteps;
      reactions.push(...detector.confirmReactions(step));
    }
    return { reactions, finalMolecules: detector.molecules };
  }

  it('gives balanced reactions', () => {
    fc.assert(
      fc.property(changeLists, changes => {
        for (const { reactants, products } of detectReactions(changes).reactions) {
          expect(listAtomIndices(products)).toEqual(listAtomIndices(reactants));
        }
      }),
      SEEDED
    );
  });

  it('gives reactions that lead from the initial molecules to the final ones', () => {
    fc.assert(
      fc.property(changeLists, changes => {
        const { reactions, finalMolecules } = detectReactions(changes);

        expect(
          reactions.map(reaction => reaction.products).reduce(replaceMolecules, initialMolecules)
        ).toEqual(finalMolecules);
      }),
      SEEDED
    );
  });
});

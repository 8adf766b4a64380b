import { createFakePotential } from '@/dev/potential.fake';
import { addOmittedProtons, type Benchmark } from '@/scripts/accuracy/benchmarkFiles';
import { scoreBondLengths } from '@/scripts/accuracy/bondLengths';
import { scoreReactions } from '@/scripts/accuracy/reactions';
import { scoreSalts } from '@/scripts/accuracy/salts';
import type { Score } from '@/scripts/accuracy/score';
import { scoreTransfers } from '@/scripts/accuracy/transfers';
import type { Structure } from '@/src/chemistry/structure';
import { HYDROGEN, HYDROGEN_ATOM, IDEAL_GAS_POTENTIAL } from '@/test/support/simulation';

type Reaction = Benchmark['reactions'][number];

function createSpecies({ elements, positions }: Structure, charge = 0) {
  return { elements: [...elements], positions: Float64Array.from(positions), charge };
}

const SPECIES = {
  atom: createSpecies(HYDROGEN_ATOM),
  molecule: createSpecies(HYDROGEN),
  proton: createSpecies(HYDROGEN_ATOM, 1),
};
const DISSOCIATION_TERMS = [
  { species: 'molecule', coefficient: -1 },
  { species: 'atom', coefficient: 2 },
];

function createDissociation(subset: string, referenceKcalPerMol: number): Reaction {
  return { subset, terms: DISSOCIATION_TERMS, referenceKcalPerMol };
}

function findResult({ results }: Score, figureStart: string) {
  return results.find(({ row }) => String(row.Figure).startsWith(figureStart));
}

describe('the omitted protons of a benchmark', () => {
  it('balance the ionisation of a hydrogen atom', () => {
    const terms = [{ species: 'atom', coefficient: -1 }];
    const reactions = [{ subset: 'G21IP', terms, referenceKcalPerMol: 314 }];

    const [reaction] = addOmittedProtons({ species: SPECIES, reactions });

    expect(reaction.terms).toEqual([...terms, { species: 'proton', coefficient: 1 }]);
  });

  it('leave a balanced reaction as it is', () => {
    const reactions = [createDissociation('W4-11', 109)];

    expect(addOmittedProtons({ species: SPECIES, reactions })).toEqual(reactions);
  });
});

describe('the reaction scores', () => {
  const subsets = 'W4-11 BH76 BH76RC BHPERI BHDIV10 DARC G2RC ISO34 FH51 RSE43'.split(' ');

  /** Every energy of the potential is 0, so each error is minus its reference. */
  function scoreZeroEnergies(reactions: Reaction[]): Score {
    return scoreReactions(IDEAL_GAS_POTENTIAL, { species: SPECIES, reactions }, []);
  }

  it('weight each of the ten subsets equally in the reaction error', () => {
    const reactions = [
      ...subsets.map(subset => createDissociation(subset, 1)),
      createDissociation('W4-11', -41),
      createDissociation('S66', 100),
    ];

    expect(scoreZeroEnergies(reactions).summary).toEqual({ reactionErrorKcalPerMol: 3 });
  });

  it('give a WTMAD-2 of 56.84 when each error is as large as its reference', () => {
    const reactions = subsets.flatMap((subset, index) => [
      createDissociation(subset, index + 1),
      createDissociation(subset, -30),
    ]);

    expect(findResult(scoreZeroEnergies(reactions), 'WTMAD-2')?.row.Measured).toBe('56.8');
  });

  it('reject a benchmark that lacks one of the ten subsets', () => {
    const reactions = subsets.slice(1).map(subset => createDissociation(subset, 1));

    expect(() => scoreZeroEnergies(reactions)).toThrow('W4-11');
  });
});

describe('a potential without forces', () => {
  it('fails the bond lengths', () => {
    const score = scoreBondLengths(IDEAL_GAS_POTENTIAL, { species: SPECIES, reactions: [] });

    expect(score.results.map(result => result.hasPassed)).toEqual([false]);
  });

  it('fails the transfers', () => {
    expect(findResult(scoreTransfers(IDEAL_GAS_POTENTIAL), 'Collisions')?.hasPassed).toBe(false);
  });
});

it('fails every salt whose run is unstable', () => {
  const { results } = scoreSalts(createFakePotential({ returnsNaN: true }));

  expect(results.map(result => result.hasPassed)).toEqual([false, false, false]);
});

import { computeDistance } from '@/src/chemistry/geometry';
import type { ChargedStructure } from '@/src/chemistry/structure';
import { sumValues } from '@/src/chemistry/sum';
import type { Potential } from '@/src/potential/potential';

import { checkSuccessRate } from '../cli/checkResults';
import {
  evaluateFragment,
  hydrateFragment,
  readFragment,
  relaxFragment,
  separateFragments,
} from './fragments';
import type { Score } from './score';

const COULOMB_EV_ANGSTROM = 14.399645;
const DISTANCES_ANGSTROM = [15, 18, 21, 24, 27, 30, 20];
const CHARGE_TOLERANCE = 0.05;
const ENERGY_TOLERANCE_EV = 0.1;
const MIN_SUCCESS_RATE = 0.95;
const MAX_LISTED_FAILURE_COUNT = 8;
const WATER_COUNT = 6;

// No distant pair is trained on. In none of these would moving an electron lower the energy.
const CATIONS = `[Li+] [Na+] [NH4+] [OH3+] CC[NH3+] CC[N+](C)(C)C C1=CC=[NH+]C=C1 CCC[OH2+] C[S+](C)CC
  NC(N)=[NH2+] CN1C=C[N+](C)=C1 C[P+](C)(C)C C[C+](C)CC C1COCC[NH2+]1`;
const ANIONS = `[F-] [Cl-] [Br-] [I-] [OH-] CC(=O)[O-] CCC[O-] [O-][N+](=O)[O-] [C-]#N CC[S-]
  F[P-](F)(F)(F)(F)F F[B-](F)(F)F OS(=O)(=O)[O-] [O-]c1ccccc1 ClCC(=O)[O-] [O-]Cl(=O)(=O)=O`;
// Most other bare ions of opposite charge are more stable as two radicals at these distances.
const WEAK_ACCEPTOR_CATIONS = `CC[NH3+] CC[N+](C)(C)C C[S+](C)CC NC(N)=[NH2+] CN1C=C[N+](C)=C1
  C[P+](C)(C)C C1COCC[NH2+]1`;
const WEAK_DONOR_ANIONS = `F[P-](F)(F)(F)(F)F F[B-](F)(F)F OS(=O)(=O)[O-] [O-]Cl(=O)(=O)=O`;
const MOLECULES = `water ammonia methane benzene ethanol acetone nitrogen O=C=O CC#N ClCCl CCCC`;
const RADICALS = `[H] [O] [Cl] [Br] [Na] [OH] [CH3] [NH2] O[O] [N]=O [O]N=O C[CH2]`;
const HYDRATED_CATIONS = '[Li+] [Na+] [NH4+] [OH3+] C[NH3+]';
const HYDRATED_ANIONS = '[F-] [Cl-] [Br-] [I-] [OH-] CC(=O)[O-] [O-][N+](=O)[O-]';

interface NamedFragment extends ChargedStructure {
  name: string;
}
type FragmentPair = readonly [NamedFragment, NamedFragment];

/** Checks that two distant fragments keep their charges, and interact only by Coulomb's law. */
export function scoreDistantPairs(potential: Potential): Score {
  const readList = (list: string, waterCount = 0): NamedFragment[] =>
    list.split(/\s+/).map(name => ({
      name: waterCount > 0 ? `${name} in water` : name,
      ...relaxFragment(potential, hydrateFragment(potential, readFragment(name), waterCount)),
    }));
  const [cations, anions] = [readList(CATIONS), readList(ANIONS)];
  const groups = {
    'Ion–molecule pairs': listProducts([...cations, ...anions], readList(MOLECULES)),
    'Pairs of like ions': [...listCombinations(cations), ...listCombinations(anions)],
    'Pairs of opposite ions': listProducts(
      readList(WEAK_ACCEPTOR_CATIONS),
      readList(WEAK_DONOR_ANIONS)
    ),
    'Hydrated ion pairs': listProducts(
      readList(HYDRATED_CATIONS, WATER_COUNT),
      readList(HYDRATED_ANIONS, WATER_COUNT)
    ),
    'Radical pairs': listCombinations(readList(RADICALS)),
  };

  const score: Score = { results: [], details: [] };
  for (const [name, pairs] of Object.entries(groups)) {
    const failures = pairs.flatMap(
      (pair, index) =>
        describeFailure(potential, pair, DISTANCES_ANGSTROM[index % DISTANCES_ANGSTROM.length]) ??
        []
    );
    const figure = `${name}, 15–30 Å apart, with whole charges and additive energies`;
    score.results.push(
      checkSuccessRate(figure, pairs.length - failures.length, pairs.length, MIN_SUCCESS_RATE)
    );
    if (failures.length > 0) {
      score.details.push(
        `${name} that fail include:`,
        failures.slice(0, MAX_LISTED_FAILURE_COUNT).join('\n')
      );
    }
  }
  return score;
}

function listProducts(firsts: NamedFragment[], seconds: NamedFragment[]): FragmentPair[] {
  return firsts.flatMap(first => seconds.map(second => [first, second] as const));
}

function listCombinations(fragments: NamedFragment[]): FragmentPair[] {
  return fragments.flatMap((first, index) => listProducts([first], fragments.slice(index + 1)));
}

function describeFailure(
  potential: Potential,
  pair: FragmentPair,
  distance: number
): string | null {
  const [first, second] = pair;
  const combined = separateFragments(first, second, distance);
  const together = evaluateFragment(potential, combined);
  const [firstAlone, secondAlone] = pair.map(item => evaluateFragment(potential, item));

  const firstCount = first.structure.elements.length;
  let expectedEnergy = firstAlone.energy + secondAlone.energy;
  for (const [i, firstCharge] of firstAlone.partialCharges.entries()) {
    for (const [j, secondCharge] of secondAlone.partialCharges.entries()) {
      expectedEnergy +=
        (COULOMB_EV_ANGSTROM * firstCharge * secondCharge) /
        computeDistance(combined.structure.positions, i, firstCount + j);
    }
  }
  const charge = sumValues([...together.partialCharges.subarray(0, firstCount)]);
  const errorEv = together.energy - expectedEnergy;
  if (
    Math.abs(charge - first.charge) <= CHARGE_TOLERANCE &&
    Math.abs(errorEv) <= ENERGY_TOLERANCE_EV
  ) {
    return null;
  }
  return `- \`${first.name}\` (${charge.toFixed(2)} e) with \`${second.name}\`: ${errorEv.toFixed(2)} eV`;
}

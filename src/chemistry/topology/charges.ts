import { sumAtomicNumbers } from '../electrons';
import { ELECTRONEGATIVITIES, isHalogen } from '../elements';
import { clampToRange } from '../limits';
import { sumValues } from '../sum';
import type { Constitution } from './Constitution';
import type { Molecule } from './types';

/** What is known about the charge of one fragment. */
export interface ChargeEvidence {
  constitution: Constitution;
  /** The fragments that it touches, of which it or they are a metal. */
  ionicContactCount: number;
  /** Donated hydrogen bonds stabilise a cation, and accepted ones an anion. */
  donatedHydrogenBondCount: number;
  acceptedHydrogenBondCount: number;
  /** The sum of the model's partial charges, when they are known. */
  partialCharge?: number;
  /** The sum of its atoms' formal charges earlier in the run. */
  previousCharge?: number;
}

interface Assignment {
  penalty: number;
  /** Of the last fragment. */
  charge: number;
  /** Of the fragments before it. */
  previous: Assignment | null;
}

/** As in SiO₄⁴⁻ and ATP⁴⁻. A larger total charge raises the limit. */
const MAX_ION_CHARGE = 4;

// On the scale of the penalties in valenceShells.ts.
const NO_LEWIS_STRUCTURE_PENALTY = 12;
/** Per pair of charges. It makes a distant Na and Cl atoms, and a touching or dissolved pair ions. */
const CHARGE_SEPARATION_PENALTY = 6;
/**
 * The part of that penalty on an ion with the sign of the total charge. Some fragment must carry the
 * total, so only a counter-ion shows a separation, and it takes the rest.
 */
const MAJORITY_ION_FRACTION = 0.1;
/** An ionic contact screens a charge like this many hydrogen bonds. */
const IONIC_CONTACT_SCREENING = 5;
const ELECTRON_AFFINITY_PER_ELECTRONEGATIVITY = 5;
const ALKYL_ELECTRONEGATIVITY = 2.35;
/** Of two otherwise equal fragments, the larger one takes a charge. */
const SCREENING_PER_ATOM = 0.001;
/** Cl⁻, Br⁻ and I⁻ keep their electron beside an oxygen radical, though O is more electronegative. */
const HALOGEN_ATOM_PENALTY = 1.3;
const CHARGE_CHANGE_PENALTY = 0.15;
/**
 * Per squared deviation from the sum of the partial charges. An ion shares its charge with what it
 * touches, so it has at least the whole charge of that sum. Having more only loses a tie.
 */
const CHARGE_DEFICIT_PENALTY = 10;
const CHARGE_DEVIATION_PENALTY = 0.15;

/** Returns the whole charge of each fragment: those with the least penalty that sum to the total. */
export function assignCharges(fragments: readonly ChargeEvidence[], totalCharge: number): number[] {
  if (fragments.length === 1) {
    return [totalCharge];
  }
  if (totalCharge === 0 && fragments.every(isNeutralClosedShell)) {
    return fragments.map(() => 0);
  }

  // Dynamic programming over the fragments, keyed by the sum of the charges so far.
  let assignments = new Map<number, Assignment | null>([[0, null]]);
  let preferredSum = 0;
  const optionLists = fragments.map(fragment => listOptions(fragment, totalCharge));
  const imbalance = optionLists.reduce((sum, [best]) => sum - best.charge, totalCharge);
  for (const options of optionLists) {
    preferredSum += options[0].charge;
    // The sums stay near those of the fragments' own best charges, plus a part of the imbalance.
    const minSum = preferredSum + Math.min(0, imbalance) - 1;
    const maxSum = preferredSum + Math.max(0, imbalance) + 1;
    const nextAssignments = new Map<number, Assignment>();
    assignments.forEach((previous, previousSum) => {
      for (const option of options) {
        const sum = previousSum + option.charge;
        const penalty = (previous?.penalty ?? 0) + option.penalty;
        const isInRange = sum >= minSum && sum <= maxSum;
        if (isInRange && penalty < (nextAssignments.get(sum)?.penalty ?? Infinity)) {
          nextAssignments.set(sum, { penalty, charge: option.charge, previous });
        }
      }
    });
    assignments = nextAssignments;
  }

  const charges: number[] = [];
  for (let entry = assignments.get(totalCharge); entry; entry = entry.previous) {
    charges.push(entry.charge);
  }
  return charges.reverse();
}

/** Returns whether `partialCharges` sum to a whole charge that one of `molecules` lacks. */
export function contradictsPartialCharges(
  molecules: readonly Molecule[],
  partialCharges: ArrayLike<number>
): boolean {
  return molecules.some(({ atomIndices, charge }) => {
    const wholeCharge = Math.round(sumValues(atomIndices.map(atom => partialCharges[atom])));
    return Math.sign(wholeCharge) * (wholeCharge - charge) > 0;
  });
}

function isNeutralClosedShell({ constitution, partialCharge = 0 }: ChargeEvidence): boolean {
  return constitution.solver.getPenalty(0) === 0 && Math.abs(partialCharge) < 0.5;
}

/** Returns each possible charge with its penalty, the best first. */
function listOptions(
  fragment: ChargeEvidence,
  totalCharge: number
): { charge: number; penalty: number }[] {
  const maxCharge = Math.max(MAX_ION_CHARGE, Math.abs(totalCharge));
  return Array.from({ length: 2 * maxCharge + 1 }, (_, index) => index - maxCharge)
    .map(charge => ({ charge, penalty: computeChargePenalty(fragment, charge, totalCharge) }))
    .sort((a, b) => a.penalty - b.penalty);
}

function computeChargePenalty(
  fragment: ChargeEvidence,
  charge: number,
  totalCharge: number
): number {
  const { constitution, partialCharge, previousCharge = charge } = fragment;
  const { elements } = constitution.graph;
  const isHalogenAtom = charge === 0 && elements.length === 1 && isHalogen(elements[0]);
  return (
    computeLewisPenalty(constitution, charge) +
    (charge > 0 ? charge * computeElectronAffinity(constitution) : 0) +
    (isHalogenAtom ? HALOGEN_ATOM_PENALTY : 0) +
    computeEnvironmentPenalty(fragment, charge, totalCharge) +
    (charge === previousCharge ? 0 : CHARGE_CHANGE_PENALTY) +
    (partialCharge === undefined ? 0 : computeDeviationPenalty(partialCharge, charge))
  );
}

/** A charge that leaves fewer than zero electrons is the last resort. */
function computeLewisPenalty({ solver, graph }: Constitution, charge: number): number {
  const missingElectronCount = Math.max(0, charge - sumAtomicNumbers(graph.elements));
  return solver.getPenalty(charge) ?? NO_LEWIS_STRUCTURE_PENALTY * (1 + 10 * missingElectronCount);
}

/**
 * Returns how much more than an alkyl group a fragment attracts electrons, whatever its octets say.
 * It keeps NO₂ and HO₂ from reading as cations, and lets O₂ and SO₃ take a metal's electrons.
 */
function computeElectronAffinity({ graph: { elements } }: Constitution): number {
  const mean = sumValues(elements.map(element => ELECTRONEGATIVITIES[element])) / elements.length;
  return ELECTRON_AFFINITY_PER_ELECTRONEGATIVITY * Math.max(0, mean - ALKYL_ELECTRONEGATIVITY);
}

function computeEnvironmentPenalty(
  fragment: ChargeEvidence,
  charge: number,
  totalCharge: number
): number {
  const { constitution, ionicContactCount } = fragment;
  if (charge === 0) {
    return ionicContactCount > 0 ? computeElectronAffinity(constitution) : 0;
  }
  const hydrogenBondCount =
    charge > 0 ? fragment.donatedHydrogenBondCount : fragment.acceptedHydrogenBondCount;
  const screening =
    1 +
    hydrogenBondCount +
    IONIC_CONTACT_SCREENING * ionicContactCount +
    SCREENING_PER_ATOM * constitution.graph.elements.length;
  const fraction = getSeparationFraction(charge, totalCharge);
  return (CHARGE_SEPARATION_PENALTY * fraction * charge ** 2) / screening;
}

function getSeparationFraction(charge: number, totalCharge: number): number {
  if (totalCharge === 0) {
    return 0.5;
  }
  return charge * totalCharge > 0 ? MAJORITY_ION_FRACTION : 1 - MAJORITY_ION_FRACTION;
}

function computeDeviationPenalty(partialCharge: number, charge: number): number {
  const confidence = clampToRange(2 * Math.abs(partialCharge) - 1, { min: 0, max: 1 });
  const deficit = Math.max(0, Math.sign(partialCharge) * (partialCharge - charge));
  return (
    CHARGE_DEFICIT_PENALTY * confidence * deficit ** 2 +
    CHARGE_DEVIATION_PENALTY * (charge - partialCharge) ** 2
  );
}

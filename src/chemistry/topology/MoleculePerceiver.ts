import { isMetal } from '../elements';
import type { Structure } from '../structure';
import { assignCharges, type ChargeEvidence } from './charges';
import type { Connectivity } from './connectivity';
import { joinFormulaUnits } from './formulaUnits';
import { FragmentFinder, type Fragment } from './fragments';
import { indexByAtom, sortByFirstAtom } from './molecules';
import type { AdjacencyList, Molecule } from './types';

/** One geometry, and what else is known about it. */
export interface Observation {
  structure: Structure;
  connectivity: Connectivity;
  /** The model's, one per atom. */
  partialCharges?: ArrayLike<number>;
  /** The molecule of each atom earlier in the run. Ties are resolved in its favour. */
  previousMolecules?: readonly Molecule[];
}

/** Turns connected atoms into molecules. It remembers the Lewis structures that it has solved. */
export class MoleculePerceiver {
  private readonly fragmentFinder = new FragmentFinder();

  /** Returns the molecules of `atomIndices`, which have `charge` and no bond to any other atom. */
  perceiveMolecules(
    observation: Observation,
    atomIndices: readonly number[],
    charge: number
  ): Molecule[] {
    const { structure, connectivity, previousMolecules } = observation;
    const { covalentNeighbors, metalNeighbors } = connectivity;
    const fragments = this.fragmentFinder.findFragments(structure, covalentNeighbors, atomIndices);
    const contacts = listFragmentContacts(fragments, metalNeighbors);
    const charges = assignCharges(collectEvidence(observation, fragments, contacts), charge);
    const parts = fragments.map((fragment, index) =>
      fragment.constitution.createMolecule(
        fragment.atomIndices,
        charges[index],
        structure.positions
      )
    );
    const wereJoined = (first: Molecule, second: Molecule) =>
      previousMolecules !== undefined &&
      previousMolecules[first.atomIndices[0]] === previousMolecules[second.atomIndices[0]];
    return sortByFirstAtom(joinFormulaUnits(structure, parts, contacts, wereJoined));
  }
}

/** Returns, for each fragment, the indices of those among `fragments` that its atoms touch. */
function listFragmentContacts(
  fragments: readonly Fragment[],
  atomContacts: AdjacencyList
): number[][] {
  const entriesByAtom = indexByAtom(
    fragments.map(({ atomIndices }, index) => ({ atomIndices, index }))
  );
  return fragments.map(({ atomIndices }) => {
    const contacts: number[] = [];
    for (const atom of atomIndices) {
      for (const other of atomContacts[atom]) {
        const entry = entriesByAtom[other];
        if (entry && !contacts.includes(entry.index)) {
          contacts.push(entry.index);
        }
      }
    }
    return contacts;
  });
}

function collectEvidence(
  { structure, connectivity, partialCharges, previousMolecules }: Observation,
  fragments: readonly Fragment[],
  contacts: AdjacencyList
): ChargeEvidence[] {
  const { hydrogenContacts } = connectivity;
  const donatedCounts = new Uint16Array(structure.elements.length);
  const acceptedCounts = new Uint16Array(structure.elements.length);
  for (let index = 0; index < hydrogenContacts.length; index += 2) {
    donatedCounts[hydrogenContacts[index]]++;
    acceptedCounts[hydrogenContacts[index + 1]]++;
  }
  const metalFlags = fragments.map(({ atomIndices }) =>
    isMetal(structure.elements[atomIndices[0]])
  );

  return fragments.map(({ atomIndices, constitution }, index) => {
    const sumOverAtoms = (getValue: (atom: number) => number) =>
      atomIndices.reduce((sum, atom) => sum + getValue(atom), 0);
    const ionicContacts = contacts[index].filter(other => metalFlags[other] !== metalFlags[index]);
    return {
      constitution,
      ionicContactCount: ionicContacts.length,
      donatedHydrogenBondCount: sumOverAtoms(atom => donatedCounts[atom]),
      acceptedHydrogenBondCount: sumOverAtoms(atom => acceptedCounts[atom]),
      partialCharge: partialCharges && sumOverAtoms(atom => partialCharges[atom]),
      previousCharge:
        previousMolecules && sumOverAtoms(atom => getFormalCharge(previousMolecules[atom], atom)),
    };
  });
}

function getFormalCharge({ formalCharges, atomIndices }: Molecule, atomIndex: number): number {
  return formalCharges[atomIndices.indexOf(atomIndex)];
}

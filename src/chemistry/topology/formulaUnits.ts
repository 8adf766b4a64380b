import { findConnectedComponents } from '../connectedComponents';
import { isMetal } from '../elements';
import { formatHillFormula } from '../formula';
import { computeDistance } from '../geometry';
import type { Structure } from '../structure';
import { Constitution } from './Constitution';
import { formatSaltLabel } from './label';
import { sumCharges } from './molecules';
import type { AdjacencyList, Molecule } from './types';

/** A cation with this many solvent molecules, and fewer anions, is dissolved. */
const MIN_SOLVATION_NUMBER = 3;

/**
 * Joins Li⁺ and Na⁺ with the anions of their cluster into formula units, so that a crystal is so
 * many NaCl, and joins a lone pair of metal atoms into Na₂. Solvent and dissolved ions stay apart.
 *
 * `contacts` lists, for each of `parts`, the parts that it touches through a metal atom. Parts for
 * which `wereJoined` holds stay together within a cluster, so a melt keeps its units.
 */
export function joinFormulaUnits(
  structure: Structure,
  parts: readonly Molecule[],
  contacts: AdjacencyList,
  wereJoined: (first: Molecule, second: Molecule) => boolean
): Molecule[] {
  const isMetalPart = (part: Molecule) => isMetal(structure.elements[part.atomIndices[0]]);
  const roles = parts.map((part, index) => {
    if (!isMetalPart(part)) {
      return part.charge < 0 ? 'salt' : null;
    }
    if (part.charge === 0) {
      return 'metal';
    }
    const ligands = contacts[index].map(other => parts[other]).filter(other => !isMetalPart(other));
    return part.charge === 1 && isBoundToAnion(ligands) ? 'salt' : null;
  });
  const clusterNeighbors = contacts.map((adjacent, index) =>
    adjacent.filter(other => roles[index] !== null && roles[other] === roles[index])
  );
  return findConnectedComponents(clusterNeighbors).flatMap(indices => {
    const cluster = indices.map(index => parts[index]);
    if (cluster.length === 1) {
      return cluster;
    }
    return roles[indices[0]] === 'salt'
      ? splitSalt(structure, cluster, wereJoined)
      : splitMetal(structure, cluster, wereJoined);
  });
}

function isBoundToAnion(ligands: readonly Molecule[]): boolean {
  const anionCount = ligands.filter(ligand => ligand.charge < 0).length;
  const solventCount = ligands.length - anionCount;
  return anionCount > 0 && (solventCount < MIN_SOLVATION_NUMBER || solventCount <= anionCount);
}

/** Gives each anion its previous cations, and then the nearest ones, until it is neutral. */
function splitSalt(
  structure: Structure,
  ions: readonly Molecule[],
  wereJoined: (first: Molecule, second: Molecule) => boolean
): Molecule[] {
  const freeCations = new Set(ions.filter(ion => ion.charge > 0));
  const units = ions
    .filter(ion => ion.charge < 0)
    .map(anion => ({ anion, cations: new Array<Molecule>() }));
  const measureGap = (anion: Molecule, { atomIndices: [metal] }: Molecule) =>
    Math.min(...anion.atomIndices.map(atom => computeDistance(structure.positions, atom, metal)));
  const isIncomplete = ({ anion, cations }: (typeof units)[number]) =>
    cations.length < -anion.charge;
  const addCation = (unit: (typeof units)[number], cation: Molecule) => {
    if (isIncomplete(unit) && freeCations.delete(cation)) {
      unit.cations.push(cation);
    }
  };

  for (const unit of units) {
    freeCations.forEach(cation => wereJoined(unit.anion, cation) && addCation(unit, cation));
  }
  units
    .filter(isIncomplete)
    .flatMap(unit =>
      [...freeCations].map(cation => ({ unit, cation, gap: measureGap(unit.anion, cation) }))
    )
    .sort((a, b) => a.gap - b.gap)
    .forEach(({ unit, cation }) => addCation(unit, cation));

  return units
    .map(({ anion, cations }) =>
      cations.length > 0 ? createSalt(structure, anion, cations) : anion
    )
    .concat([...freeCations]);
}

/** A larger piece of metal is so many atoms, apart from the dimers that have collided with it. */
function splitMetal(
  structure: Structure,
  atoms: readonly Molecule[],
  wereJoined: (first: Molecule, second: Molecule) => boolean
): Molecule[] {
  return atoms.flatMap(atom => {
    const partner = atoms.find(
      other => other !== atom && (atoms.length === 2 || wereJoined(atom, other))
    );
    if (!partner || atoms.filter(other => wereJoined(atom, other)).length > 2) {
      return [atom];
    }
    const atomIndices = [atom.atomIndices[0], partner.atomIndices[0]];
    return atomIndices[0] < atomIndices[1] ? [createDimer(structure, atomIndices)] : [];
  });
}

function createDimer({ elements, positions }: Structure, atomIndices: number[]): Molecule {
  const constitution = new Constitution({
    elements: atomIndices.map(atom => elements[atom]),
    edges: [[0, 1]],
    neighbors: [[1], [0]],
  });
  return constitution.createMolecule(atomIndices, 0, positions);
}

function createSalt({ elements }: Structure, anion: Molecule, cations: Molecule[]): Molecule {
  const ions = [anion, ...cations];
  const unsortedIndices = ions.flatMap(ion => ion.atomIndices);
  const atomIndices = [...unsortedIndices].sort((a, b) => a - b);
  const mergeValues = (selectValues: (ion: Molecule) => number[]) => {
    const values = ions.flatMap(selectValues);
    return atomIndices.map(atom => values[unsortedIndices.indexOf(atom)]);
  };
  const metals = cations.map(cation => elements[cation.atomIndices[0]]);
  const ionKeys = ions.map(ion => ion.key);
  return {
    key: ionKeys.sort().join('.'),
    formula: formatHillFormula(atomIndices.map(atom => elements[atom])),
    label: formatSaltLabel(metals, anion),
    charge: sumCharges(ions),
    atomIndices,
    hasLewisStructure: anion.hasLewisStructure,
    bonds: anion.bonds,
    formalCharges: mergeValues(ion => ion.formalCharges),
    lonePairCounts: mergeValues(ion => ion.lonePairCounts),
    unpairedElectronCounts: mergeValues(ion => ion.unpairedElectronCounts),
  };
}

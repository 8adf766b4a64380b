import type { FormatError } from '../formats/errors';
import { validateSmiles } from '../formats/smilesSyntax';
import type { ConnectionTable, MoleculeNotation } from '../formats/types';
import { kekulizeBonds } from './kekulize';
import {
  createOclMolecule,
  listAtomIndices,
  loadOpenChemLib,
  type OclMolecule,
} from './openChemLib';

/** Captures a bracket atom's text without its class, and within it the hydrogens: `H` or `H3`. */
const BRACKET_ATOM = /\[(\d*[A-Za-z][a-z]?@*(H\d?)?[^:\]]*)(?::\d+)?\]/g;

/** A hydrogen with a directional bond, as in the imine `[H]/N=C(/C)CC`. */
const DIRECTIONAL_HYDROGEN = /\[H\][/\\]|[/\\]\[H\]/g;

/** Both arrays follow the atoms of `molecule`, in which openchemlib moves hydrogens to the end. */
export interface ParsedNotation {
  molecule: OclMolecule;
  implicitHydrogenCounts: number[];
  /** Each atom's index in the built structure. */
  outputIndices: number[];
}

export function parseNotation(notation: MoleculeNotation): ParsedNotation | FormatError {
  return 'smiles' in notation
    ? (validateSmiles(notation.smiles) ?? parseSmiles(notation.smiles))
    : convertTable(notation);
}

function parseSmiles(smiles: string): ParsedNotation | FormatError {
  const { Molecule, SmilesParser } = loadOpenChemLib();
  let molecule: OclMolecule;
  try {
    const parser = new SmilesParser({ noCactvs: true });
    molecule = parser.parseMolecule(markHydrogens(smiles), { noCoordinates: true });
    molecule.ensureHelperArrays(Molecule.cHelperRings);
  } catch {
    return { code: 'invalidSmiles', line: 1, problem: 'invalidSyntax' };
  }
  // A wildcard or another query feature makes it a search pattern.
  if (molecule.isFragment()) {
    return { code: 'invalidSmiles', line: 1, problem: 'unexpectedCharacter' };
  }
  const atomIndices = listAtomIndices(molecule);
  const isBracketAtom = (index: number) => molecule.getAtomMapNo(index) !== 0;
  // openchemlib makes a radical of an aromatic atom for which it finds no double bond.
  if (atomIndices.some(index => !isBracketAtom(index) && molecule.getAtomRadical(index) !== 0)) {
    return { code: 'invalidSmiles', line: 1, problem: 'invalidAromaticity' };
  }
  const implicitHydrogenCounts = atomIndices.map(index =>
    isBracketAtom(index) ? molecule.getAtomMapNo(index) - 1 : molecule.getImplicitHydrogens(index)
  );
  return { molecule, implicitHydrogenCounts, outputIndices: atomIndices };
}

/**
 * Gives each bracket atom the map number 1 + its hydrogen count, because openchemlib would give
 * `O=[N]=O` a hydrogen. A directional hydrogen becomes deuterium, whose direction the library keeps.
 */
function markHydrogens(smiles: string): string {
  return smiles
    .replace(DIRECTIONAL_HYDROGEN, text => text.replace('H', '2H'))
    .replace(BRACKET_ATOM, (_, atom: string, hydrogens?: string) => {
      const hydrogenCount = hydrogens ? Number(hydrogens.slice(1) || '1') : 0;
      return `[${atom}:${1 + hydrogenCount}]`;
    });
}

function convertTable(table: ConnectionTable): ParsedNotation | FormatError {
  const { atoms } = table;
  const bonds = kekulizeBonds(table);
  if ('code' in bonds) {
    return bonds;
  }
  const molecule = createOclMolecule(atoms, bonds);
  const outputIndices = listAtomIndices(molecule).map(index => molecule.getAtomMapNo(index) - 1);
  const implicitHydrogenCounts = outputIndices.map((tableIndex, index) => {
    const { valence } = atoms[tableIndex];
    return valence === null
      ? molecule.getImplicitHydrogens(index)
      : Math.max(0, valence - molecule.getOccupiedValence(index));
  });
  return { molecule, implicitHydrogenCounts, outputIndices };
}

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

/** A bracket atom's optional class and its closing bracket. */
const BRACKET_END = /(:\d+)?\]/g;
const BRACKET_MAP_NUMBER = 1;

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
  // A bracket atom has exactly the hydrogens that it lists, but openchemlib gives O=[N]=O another.
  const markedSmiles = smiles.replace(BRACKET_END, `:${BRACKET_MAP_NUMBER}]`);
  let molecule: OclMolecule;
  try {
    const parser = new SmilesParser({ makeHydrogenExplicit: true, noCactvs: true });
    molecule = parser.parseMolecule(markedSmiles, { noCoordinates: true });
    molecule.ensureHelperArrays(Molecule.cHelperRings);
  } catch {
    return { code: 'invalidSmiles', line: 1, problem: 'invalidSyntax' };
  }
  // A wildcard or another query feature makes it a search pattern.
  if (molecule.isFragment()) {
    return { code: 'invalidSmiles', line: 1, problem: 'unexpectedCharacter' };
  }
  const atomIndices = listAtomIndices(molecule);
  const isBracketAtom = (index: number) => molecule.getAtomMapNo(index) === BRACKET_MAP_NUMBER;
  // openchemlib makes a radical of an aromatic atom for which it finds no double bond.
  if (atomIndices.some(index => !isBracketAtom(index) && molecule.getAtomRadical(index) !== 0)) {
    return { code: 'invalidSmiles', line: 1, problem: 'invalidAromaticity' };
  }
  const implicitHydrogenCounts = atomIndices.map(index =>
    isBracketAtom(index) ? 0 : molecule.getImplicitHydrogens(index)
  );
  return { molecule, implicitHydrogenCounts, outputIndices: atomIndices };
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

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { formatHillFormula } from '@/src/chemistry/formula';
import {
  getLibraryStructure,
  LIBRARY_CATEGORIES,
  type LibraryEntry,
} from '@/src/chemistry/library/entry';
import { convertToUnicodeFormula, parseFormula } from '@/src/chemistry/library/formulaText';
import { normalizeFormula, normalizeName } from '@/src/chemistry/library/names';
import { perceiveTopology } from '@/src/chemistry/topology';

const INPUT_DIRECTORY = path.join(__dirname, '../../assets/library');

const categoriesSchema = z.array(z.enum(LIBRARY_CATEGORIES));

type MoleculeRow = Record<'names' | 'formula' | 'smiles' | 'categories', string>;
type GeometryRow = Record<'smiles' | 'charge' | 'elements' | 'milliangstroms', string>;

/** Joins the two tables of assets/library by SMILES. */
export function readEntries(): LibraryEntry[] {
  const geometryRows = readTable<GeometryRow>('geometries.tsv');
  return readTable<MoleculeRow>('molecules.tsv').map(row => {
    const geometryRow = geometryRows.find(({ smiles }) => smiles === row.smiles);
    if (!geometryRow) {
      throw new Error(`geometries.tsv has no row for smiles ${row.smiles}: see docs/library.md`);
    }
    return createEntry(row, geometryRow);
  });
}

/** Throws unless the row's formula has the atoms and the charge that RDKit read from its SMILES. */
export function createEntry(row: MoleculeRow, geometryRow: GeometryRow): LibraryEntry {
  const names = row.names.split('; ');
  const geometry = { elements: geometryRow.elements, milliangstroms: geometryRow.milliangstroms };
  const structure = getLibraryStructure({ geometry });
  const hillFormula = formatHillFormula(structure.elements);
  const charge = Number(geometryRow.charge);

  const formula = parseFormula(row.formula);
  if (
    !formula ||
    formatHillFormula(formula.elements) !== hillFormula ||
    (formula.charge ?? 0) !== charge
  ) {
    throw new Error(
      `formula of ${names[0]} must match its smiles (${hillFormula}, charge ${charge}), got ${row.formula}`
    );
  }

  const ionNames = names.filter(name => charge !== 0 && !name.endsWith('ion'));
  const { molecules } = perceiveTopology(structure, charge);
  return {
    name: names[0],
    synonyms: names.slice(1),
    formula: convertToUnicodeFormula(row.formula),
    hillFormula,
    smiles: row.smiles,
    charge,
    atomCount: structure.elements.length,
    categories: categoriesSchema.parse(row.categories.split(' ')),
    moleculeKey: molecules.length === 1 ? molecules[0].key : null,
    nameKeys: [...names, ...ionNames.map(name => `${name} ion`)].map(normalizeName),
    formulaKeys: [row.formula, hillFormula].map(normalizeFormula),
    geometry,
  };
}

function readTable<Row>(fileName: string): Row[] {
  const [columnNames, ...rows] = readFileSync(path.join(INPUT_DIRECTORY, fileName), 'utf8')
    .trimEnd()
    .split(/\r?\n/)
    .map(line => line.split('\t'));
  return rows.map(
    cells => Object.fromEntries(columnNames.map((name, index) => [name, cells[index]])) as Row
  );
}

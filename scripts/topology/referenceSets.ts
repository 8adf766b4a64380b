import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { getLibraryStructure, listLibraryEntries } from '@/src/chemistry/library';

import type { ReferenceMolecule } from './lewisScore';

const recordSchema = z.object({
  smiles: z.string(),
  charge: z.int(),
  elements: z.array(z.enum(ELEMENT_SYMBOLS)),
  positions: z.array(z.number()),
});

export function listLibraryMolecules(): ReferenceMolecule[] {
  return listLibraryEntries().map(entry => ({ ...entry, structure: getLibraryStructure(entry) }));
}

/** Reads the JSON lines that training/generate_drug_like.py prints. */
export function readReferenceMolecules(filePath: string): ReferenceMolecule[] {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.map(line => {
    const { smiles, charge, elements, positions } = recordSchema.parse(JSON.parse(line));
    return { smiles, charge, structure: { elements, positions: new Float64Array(positions) } };
  });
}

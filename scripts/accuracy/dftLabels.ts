import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { ElementSymbol } from '@/src/chemistry/elements';
import { formatHillFormula } from '@/src/chemistry/formula';
import type { Structure } from '@/src/chemistry/structure';

const TRAINING_DIRECTORY = path.join(__dirname, '../../training');
const LABEL_DIRECTORY = path.join(TRAINING_DIRECTORY, 'labels');
const TEST_SPLIT_PATH = path.join(TRAINING_DIRECTORY, 'test-split.json');

export interface DftLabel extends Structure {
  charge: number;
  /** In eV/Å, 3N. */
  forces: number[];
  /** Total energy in eV. */
  energy: number;
  /** In e·Å, or empty for a label without one. */
  dipole: number[];
  /** The name of the sampler that generated the structure. */
  configType: string;
  /** True for a formula that no source trained on. */
  isTest: boolean;
}

/**
 * Reads the labeller's own files. The app's parser would refuse their compressed pairs, and reads
 * neither forces nor a second frame.
 */
export function readDftLabels(): DftLabel[] {
  const testCompositions: ElementSymbol[][] = JSON.parse(readFileSync(TEST_SPLIT_PATH, 'utf8'));
  const testFormulas = new Set(testCompositions.map(elements => formatHillFormula(elements)));
  return readdirSync(LABEL_DIRECTORY)
    .filter(fileName => fileName.endsWith('.extxyz.gz'))
    .map(fileName => gunzipSync(readFileSync(path.join(LABEL_DIRECTORY, fileName))).toString())
    .flatMap(text => text.split(/^\d+\n/m).slice(1))
    .map(parseFrame)
    .map(frame => ({ ...frame, isTest: testFormulas.has(formatHillFormula(frame.elements)) }));
}

/** Parses a line of key=value fields, followed by lines of symbol, position and force. */
function parseFrame(text: string): Omit<DftLabel, 'isTest'> {
  const [header, ...rows] = text
    .trim()
    .split('\n')
    .map(line => line.split(' '));
  const fields = Object.fromEntries(header.map(field => field.split('=')));
  return {
    elements: rows.map(([symbol]) => symbol as ElementSymbol),
    positions: new Float64Array(rows.flatMap(row => row.slice(1, 4).map(Number))),
    forces: rows.flatMap(row => row.slice(4, 7).map(Number)),
    charge: Number(fields.charge),
    energy: Number(fields.energy),
    dipole: /dipole="(.*?)"/.exec(text)?.[1].split(' ').map(Number) ?? [],
    configType: fields.config_type,
  };
}

import { Command, InvalidArgumentError } from 'commander';

import type { ChargedStructure } from '@/src/chemistry/structure';
import { extractStructure } from '@/src/chemistry/system';
import type { AtomPair } from '@/src/chemistry/topology/types';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import type { Potential } from '@/src/potential/potential';

import { printJsonLine } from './cli/jsonOutput';
import { readSystem } from './cli/xyzInput';
import {
  createErrorRecord,
  createPathRecord,
  createScanRecord,
  createVibrationsRecord,
} from './experiments/records';

type RecordFactory = (potential: Potential, input: ChargedStructure) => object;

function parseIndices(text: string, maxCount: number): number[] {
  const fields = text.split(',');
  if (
    fields.length < 2 ||
    fields.length > maxCount ||
    !fields.every(field => /^ *\d+ *$/.test(field))
  ) {
    const count = maxCount === 2 ? '2' : `2 to ${maxCount}`;
    throw new InvalidArgumentError(`Expected ${count} atom indices, separated by commas.`);
  }
  return fields.map(Number);
}

function appendPair(text: string, pairs: AtomPair[]): AtomPair[] {
  const [a, b] = parseIndices(text, 2);
  return [...pairs, [a, b]];
}

function printRecords(filePaths: string[], createRecord: RecordFactory): void {
  const potential = createNeuralPotential();
  for (const filePath of filePaths) {
    const input = readSystem(filePath);
    if ('errors' in input) {
      printJsonLine(input);
      continue;
    }
    const { atoms, charge } = input.system;
    try {
      printJsonLine(createRecord(potential, { structure: extractStructure(atoms), charge }));
    } catch (error) {
      printJsonLine(createErrorRecord(String(error)));
    }
  }
}

const program = new Command('experiment').description(
  'Relaxes each file, runs one experiment on it, and prints one JSON line. Atom indices start at 0.'
);

function addExperiment(name: string, description: string): Command {
  return program.command(name).description(description).argument('<files...>', 'structure files');
}

addExperiment('scan', 'a relaxed scan of a distance, an angle or a dihedral angle')
  .requiredOption('--atoms <i,j[,k[,l]]>', 'the atoms of the coordinate', text =>
    parseIndices(text, 4)
  )
  .action((filePaths: string[], { atoms }: { atoms: number[] }) =>
    printRecords(filePaths, (potential, input) =>
      createScanRecord(potential, { ...input, atomIndices: atoms })
    )
  );

addExperiment('path', 'the minimum-energy path of a reaction')
  .option('--form <i,j>', 'a bond to make (repeatable)', appendPair, [])
  .option('--break <i,j>', 'a bond to break (repeatable)', appendPair, [])
  .action((filePaths: string[], options: Record<'form' | 'break', AtomPair[]>) => {
    const guidedBonds = (['form', 'break'] as const).flatMap(kind =>
      options[kind].map(atoms => ({ kind, atoms }))
    );
    printRecords(filePaths, (potential, input) =>
      createPathRecord(potential, { ...input, guidedBonds })
    );
  });

addExperiment('vibrations', 'the infrared spectrum and the enthalpy of formation').action(
  (filePaths: string[]) => printRecords(filePaths, createVibrationsRecord)
);

program.parse();

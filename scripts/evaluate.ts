import { program } from 'commander';

import { formatHillFormula } from '@/src/chemistry/formula';
import { extractStructure, type SystemState } from '@/src/chemistry/system';
import { evaluateStructure } from '@/src/engine/evaluateStructure';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import type { Potential } from '@/src/potential/potential';

import { printJsonLine, splitIntoRows } from './cli/jsonOutput';
import { readSystem } from './cli/xyzInput';

function evaluateSystem(potential: Potential, { atoms, charge }: SystemState) {
  const structure = extractStructure(atoms);
  const { energyEv, forces } = evaluateStructure(potential, structure, charge);
  return {
    formula: formatHillFormula(structure.elements),
    elements: structure.elements,
    positions: splitIntoRows(structure.positions),
    charge,
    energyEv,
    forces: splitIntoRows(forces),
  };
}

program
  .name('evaluate')
  .description('Prints one JSON line per file: its energy (eV) and forces (eV/Å), or its errors.')
  .argument('<files...>', 'XYZ files')
  .action((filePaths: string[]) => {
    const potential = createNeuralPotential();
    for (const filePath of filePaths) {
      const input = readSystem(filePath);
      printJsonLine('errors' in input ? input : evaluateSystem(potential, input.system));
    }
  })
  .parse();

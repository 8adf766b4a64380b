import { program } from 'commander';

import { formatHillFormula } from '@/src/chemistry/formula';
import { extractStructure, type SystemState } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';
import { evaluateStructure } from '@/src/engine/evaluateStructure';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import type { Potential } from '@/src/potential/potential';

import { describeMolecules, printJsonLine, splitIntoRows } from './cli/jsonOutput';
import { readSystem } from './cli/xyzInput';

function evaluateSystem(potential: Potential, { atoms, charge }: SystemState) {
  const structure = extractStructure(atoms);
  const { energyEv, forces, partialCharges } = evaluateStructure(potential, structure, charge);
  const { molecules } = perceiveTopology(structure, charge, { partialCharges });
  return {
    formula: formatHillFormula(structure.elements),
    elements: structure.elements,
    positions: splitIntoRows(structure.positions),
    charge,
    energyEv,
    forces: splitIntoRows(forces),
    partialCharges: [...partialCharges],
    bonds: molecules.flatMap(({ bonds }) => bonds.map(({ atoms, order }) => ({ atoms, order }))),
    molecules: describeMolecules(molecules),
  };
}

program
  .name('evaluate')
  .description(
    'Prints one JSON line per file: its energy (eV), forces (eV/Å), bonds and molecules, or its errors.'
  )
  .argument('<files...>', 'files in any format of docs/formats.md')
  .action((filePaths: string[]) => {
    const potential = createNeuralPotential();
    for (const filePath of filePaths) {
      const input = readSystem(filePath);
      printJsonLine('errors' in input ? input : evaluateSystem(potential, input.system));
    }
  })
  .parse();

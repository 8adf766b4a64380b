import type { ElementSymbol } from '../elements';
import { formatFormula } from '../formula';
import { createStructure, type AtomRow, type Structure } from '../structure';

export interface MoleculeTemplate {
  id: string;
  name: string;
  /** The formula with Unicode subscripts. */
  label: string;
  /** The gas-phase equilibrium geometry, turned so that every atom is visible along z. */
  structure: Structure;
}

function defineTemplate(id: string, name: string, rows: readonly AtomRow[]): MoleculeTemplate {
  const structure = createStructure(rows);
  return { id, name, label: formatFormula(structure.elements), structure };
}

function createDiatomic(first: ElementSymbol, second: ElementSymbol, length: number): AtomRow[] {
  return [
    [first, -length / 2, 0, 0],
    [second, length / 2, 0, 0],
  ];
}

/** Returns the vertices of a regular polygon around the z axis. */
function createRing(element: ElementSymbol, count: number, radius: number, z = 0): AtomRow[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return [element, radius * Math.sin(angle), radius * Math.cos(angle), z];
  });
}

export const MOLECULE_TEMPLATES: readonly MoleculeTemplate[] = [
  defineTemplate('hydrogen', 'Hydrogen molecule', createDiatomic('H', 'H', 0.741)),
  defineTemplate('oxygen', 'Oxygen molecule', createDiatomic('O', 'O', 1.208)),
  defineTemplate('nitrogen', 'Nitrogen molecule', createDiatomic('N', 'N', 1.098)),
  defineTemplate('water', 'Water', [
    ['O', 0, 0.293, 0],
    ['H', -0.757, -0.293, 0],
    ['H', 0.757, -0.293, 0],
  ]),
  defineTemplate('methane', 'Methane', [
    ['C', 0, 0, 0],
    ['H', 0, 1.087, 0],
    ['H', 0.99, -0.362, -0.265],
    ['H', -0.725, -0.362, -0.725],
    ['H', -0.265, -0.362, 0.99],
  ]),
  defineTemplate('ammonia', 'Ammonia', [['N', 0, 0, 0], ...createRing('H', 3, 0.938, -0.381)]),
  defineTemplate('carbon-dioxide', 'Carbon dioxide', [
    ['C', 0, 0, 0],
    ['O', -1.162, 0, 0],
    ['O', 1.162, 0, 0],
  ]),
  defineTemplate('hydrogen-chloride', 'Hydrogen chloride', createDiatomic('H', 'Cl', 1.275)),
  defineTemplate('ethene', 'Ethene', [
    ...createDiatomic('C', 'C', 1.334),
    ['H', -1.232, 0.926, 0],
    ['H', -1.232, -0.926, 0],
    ['H', 1.232, 0.926, 0],
    ['H', 1.232, -0.926, 0],
  ]),
  defineTemplate('benzene', 'Benzene', [
    ...createRing('C', 6, 1.393),
    ...createRing('H', 6, 2.477),
  ]),
];

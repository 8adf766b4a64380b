// Geometries in Å for posters and starting systems that are not examples.

import { createStructure } from '@/src/chemistry/structure';

export const CHLOROMETHANE = createStructure([
  ['C', -0.139, -0.001, 0.002],
  ['Cl', 1.627, 0.015, -0.028],
  ['H', -0.506, -0.57, -0.855],
  ['H', -0.476, -0.47, 0.93],
  ['H', -0.507, 1.026, -0.05],
]);

export const WATER_PAIR = createStructure([
  ['O', -1.45, 0.1, 0],
  ['H', -0.5, 0.02, 0],
  ['H', -1.76, -0.8, 0],
  ['O', 1.45, -0.15, 0],
  ['H', 1.85, 0.72, 0],
  ['H', 2.19, -0.76, 0],
]);

export const HYDROGEN_AND_CHLORINE = createStructure([
  ['H', -2.2, 0.3, 0],
  ['H', -1.76, -0.3, 0],
  ['Cl', 0, -0.55, 0],
  ['Cl', 1.66, 0.55, 0],
]);

export const HYDROGEN_CHLORIDE_AND_ETHENE = createStructure([
  ['Cl', 0.9, 2.9, 0],
  ['H', -0.2, 2.25, 0],
  ['C', 0.665, 0, 0],
  ['C', -0.665, 0, 0],
  ['H', 1.23, 0, 0.92],
  ['H', 1.23, 0, -0.92],
  ['H', -1.23, 0, 0.92],
  ['H', -1.23, 0, -0.92],
]);

// Builds molecules by taps on the app's own camera and store, and relaxes or runs them on the model.

import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { buildBoundPairs, buildHydrides, survivesFirstRun } from './building/firstRuns';
import { relaxesToShape, SHAPES } from './building/shapes';
import { checkSuccessRate, printCheckResults } from './cli/checkResults';

const SEEDS = [...Array(20).keys()];
const MIN_SHAPE_RATE = 0.95;

const potential = createNeuralPotential();

const shapeResults = SHAPES.map(shape => {
  const successCount = SEEDS.filter(seed => relaxesToShape(potential, shape, seed)).length;
  return checkSuccessRate(shape.name, successCount, SEEDS.length, MIN_SHAPE_RATE);
});

const firstRunResults = Object.entries({
  'Bound pairs survive Run MD': buildBoundPairs(potential),
  'Add H products survive Run MD': buildHydrides(),
}).map(([figure, systems]) => {
  const successCount = systems.filter(system => survivesFirstRun(potential, system)).length;
  return checkSuccessRate(figure, successCount, systems.length);
});

printCheckResults([...shapeResults, ...firstRunResults]);

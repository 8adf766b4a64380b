import { clampToRange } from '@/src/chemistry/limits';
import type { StereoGraph } from '@/src/chemistry/notation/stereoGraph';
import { getPosition } from '@/src/chemistry/structure';
import {
  addVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/src/chemistry/vector';

import { RandomGenerator } from '../random';
import type { Task } from '../task';
import { scaleArray } from '../vectorArrays';
import { BondedTerms } from './bondedTerms';
import { evaluateForceField, type ForceField } from './forceField';
import { minimizeObjective, type Objective } from './lbfgs';
import { matchesGraph } from './matchesGraph';
import {
  computeHydrogenBondEnergy,
  listCohesions,
  listContacts,
  listExtensions,
} from './nonbondedTerms';

/** The number of conformers is this divided by the squared atom count, within the range below. */
const PAIR_BUDGET = 40_000;
const CONFORMER_COUNT_RANGE = { min: 2, max: 12 };

/** While no start has given the right bonds and stereochemistry, the count grows by this factor. */
const RETRY_FACTOR = 4;

/** In Å: the standard deviation of the random starting coordinates. */
const START_SPREAD = 3;

/** The standard deviation of the noise on a new hydrogen's unit direction. */
const DIRECTION_NOISE = 0.1;

/** The weights of the fourth dimension in the first two stages. */
const UNFOLDING_WEIGHT = 0.2;
const FLATTENING_WEIGHT = 20;

const COARSE_LIMITS = { maxIterationCount: 300, tolerance: 1e-2 };
const FINE_LIMITS = { maxIterationCount: 400, tolerance: 1e-4 };

/**
 * Returns the positions of the lowest of several conformers, or `null` when none has the bonds and
 * stereochemistry of `graph`. Each starts at random in four dimensions, where atoms can pass each
 * other and a stereocentre can invert, and is then pressed into three.
 */
export function* embedGraph(graph: StereoGraph): Task<Float64Array | null> {
  const atomCount = graph.elements.length;
  const { unfolding, flattening, refinement } = createForceFields(graph);
  const extensions = listExtensions(graph);
  const conformerCount = clampToRange(
    Math.round(PAIR_BUDGET / atomCount ** 2),
    CONFORMER_COUNT_RANGE
  );
  const random = new RandomGenerator(0);
  let bestPositions: Float64Array | null = null;
  let bestEnergy = Infinity;

  for (let index = 0; index < conformerCount * (bestPositions ? 1 : RETRY_FACTOR); index++) {
    const coordinates = new Float64Array(4 * atomCount);
    random.fillNormal(coordinates);
    scaleArray(coordinates, START_SPREAD);
    // Stretching makes chains anti, but can pull a chair into a boat, so every other start omits it.
    const extraTerms = index % 2 === 0 ? extensions : [];
    for (const stage of [unfolding, flattening]) {
      const forceField = { ...stage, distances: [...stage.distances, ...extraTerms] };
      yield* minimizeObjective(createObjective(forceField, atomCount), coordinates, COARSE_LIMITS);
    }
    const positions = coordinates.slice(0, 3 * atomCount);
    const objective = createObjective(refinement, atomCount);
    const strainEnergy = yield* minimizeObjective(objective, positions, FINE_LIMITS);
    const energy = strainEnergy + computeHydrogenBondEnergy(graph, positions);
    if (energy < bestEnergy && matchesGraph(positions, graph)) {
      bestPositions = positions;
      bestEnergy = energy;
    }
    yield Math.min(1, (index + 1) / conformerCount);
  }
  return bestPositions;
}

/** Returns `knownPositions`, followed by positions for the remaining atoms, which are hydrogens. */
export function* embedHydrogens(
  graph: StereoGraph,
  knownPositions: Float64Array
): Task<Float64Array> {
  const atomCount = graph.elements.length;
  const knownCount = knownPositions.length / 3;
  const random = new RandomGenerator(0);
  const positions = new Float64Array(3 * atomCount);
  positions.set(knownPositions);
  for (let atomIndex = knownCount; atomIndex < atomCount; atomIndex++) {
    const [parentIndex] = graph.neighbors[atomIndex];
    const parent = getPosition(positions, parentIndex);
    // Opposite the parent's earlier bonds. The noise separates hydrogens and breaks symmetry.
    const noise: Vector3 = [random.drawNormal(), random.drawNormal(), random.drawNormal()];
    const direction = graph.neighbors[parentIndex]
      .filter(index => index < atomIndex)
      .map(index => normalizeVector(subtractVectors(parent, getPosition(positions, index))))
      .reduce(addVectors, scaleVector(noise, DIRECTION_NOISE));
    positions.set(addVectors(parent, normalizeVector(direction)), 3 * atomIndex);
  }

  const objective = createObjective(createForceFields(graph).refinement, atomCount);
  const hydrogenObjective: Objective = (point, gradient) => {
    const energy = objective(point, gradient);
    gradient.fill(0, 0, knownPositions.length);
    return energy;
  };
  yield* minimizeObjective(hydrogenObjective, positions, FINE_LIMITS);
  return positions;
}

function createObjective(forceField: ForceField, atomCount: number): Objective {
  return (point, gradient) => evaluateForceField(forceField, atomCount, point, gradient);
}

function createForceFields(
  graph: StereoGraph
): Record<'unfolding' | 'flattening' | 'refinement', ForceField> {
  const bonded = new BondedTerms(graph);
  const distances = [
    ...bonded.listBondLengths(),
    ...bonded.listAngles(),
    ...listContacts(graph),
    ...listCohesions(graph),
  ];
  const unfolding: ForceField = {
    distances: [...distances, ...bonded.listCisTransDistances()],
    volumes: bonded.listChiralVolumes(),
    torsions: [],
    fourthDimensionWeight: UNFOLDING_WEIGHT,
  };
  return {
    unfolding,
    flattening: { ...unfolding, fourthDimensionWeight: FLATTENING_WEIGHT },
    refinement: {
      distances,
      volumes: [...unfolding.volumes, ...bonded.listPlanarVolumes()],
      torsions: bonded.listTorsions(),
      fourthDimensionWeight: 0,
    },
  };
}

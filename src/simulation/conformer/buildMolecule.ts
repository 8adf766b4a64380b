import type { BuildResult, MoleculeNotation } from '@/src/chemistry/formats';
import { computeExtent } from '@/src/chemistry/geometry';
import { createStereoGraph } from '@/src/chemistry/notation/createStereoGraph';
import type { StereoGraph } from '@/src/chemistry/notation/stereoGraph';
import { createFailure } from '@/src/chemistry/xyz/errors';
import type { Potential } from '@/src/potential/potential';

import { createRelaxation } from '../relaxStructure';
import { scaleProgress, type Task } from '../task';
import { embedGraph, embedHydrogens } from './embedGraph';
import { matchesGraph } from './matchesGraph';
import { restrainBonds } from './restrainBonds';

const MAX_RELAXATION_STEP_COUNT = 150;

/** The share of the progress that precedes the relaxation. */
const EMBEDDING_PROGRESS = 0.7;

/** Gives a SMILES or a MOL file its hydrogens and a 3D shape. A 3D file's own atoms do not move. */
export function* buildMolecule(
  potential: Potential,
  notation: MoleculeNotation
): Task<BuildResult> {
  const result = createStereoGraph(notation);
  if (!result.ok) {
    return result;
  }
  const { graph, charge } = result;
  const positions =
    'atoms' in notation && notation.is3d
      ? yield* embedHydrogens(
          graph,
          new Float64Array(notation.atoms.flatMap(atom => atom.position))
        )
      : yield* generateConformer(potential, graph, charge);
  if (positions === null) {
    return createFailure([{ code: 'noGeometry', line: 1 }]);
  }
  return { ok: true, structure: { elements: graph.elements, positions }, charge };
}

function* generateConformer(
  potential: Potential,
  graph: StereoGraph,
  charge: number
): Task<Float64Array | null> {
  const { elements } = graph;
  const embedded = yield* scaleProgress(embedGraph(graph), 0, EMBEDDING_PROGRESS);
  if (embedded === null) {
    return null;
  }
  const relaxation = createRelaxation(
    restrainBonds(potential, graph),
    { elements, positions: embedded },
    { charge }
  );
  for (let step = 0; step < MAX_RELAXATION_STEP_COUNT && relaxation.status === 'running'; step++) {
    relaxation.advanceStep();
    yield EMBEDDING_PROGRESS + ((1 - EMBEDDING_PROGRESS) * step) / MAX_RELAXATION_STEP_COUNT;
  }
  const relaxed = relaxation.state.positions;
  const positions = matchesGraph(relaxed, graph) ? relaxed : embedded;
  const { center } = computeExtent(positions);
  return positions.map((coordinate, index) => coordinate - center[index % 3]);
}

import type { Structure } from '@/src/chemistry/structure';
import type { SystemSettings } from '@/src/chemistry/system';
import type { Potential } from '@/src/potential/potential';

import { RandomGenerator } from '../random';
import type { Task } from '../task';
import { arrangeBodies, type ArrangementOptions } from './arrangeBodies';
import { relaxSolvent } from './relaxSolvent';

export interface PackingInput {
  /** These atoms do not move. */
  existing: Structure;
  molecule: Structure;
  count: number;
  solvent: Structure;
  solventCount: number;
  /** Those of the resulting system. */
  settings: SystemSettings;
}

type Attempt = Pick<ArrangementOptions, 'padding' | 'clusterScale'>;

/** With it, molecules are about as far apart as their van der Waals radii. */
const GAS_PADDING = 0.55;
const BOX_ATTEMPTS: readonly Attempt[] = [GAS_PADDING, 0.4, 0.25, 0.1, 0, 0].map(padding => ({
  padding,
  clusterScale: null,
}));
const CLUSTER_SCALES = [1, 1.05, 1.1, 1.2, 1.4, 2];

/**
 * Returns the atoms of `count` copies of `molecule` and of their solvent, clear of each other, the
 * existing atoms and the walls. Returns `null` when they do not fit.
 */
export function* packMolecules(potential: Potential, input: PackingInput): Task<Structure | null> {
  const { existing, count, solventCount, settings } = input;
  const groups = [
    Array.from({ length: count }, () => input.molecule),
    Array.from({ length: solventCount }, () => input.solvent),
  ];
  const existingCount = existing.elements.length;
  const random = new RandomGenerator(existingCount);

  for (const attempt of listAttempts(input)) {
    const options = { obstacles: existing, groups, box: settings, ...attempt };
    const arrangement = yield* arrangeBodies(options, random);
    if (arrangement) {
      const { structure, bodies } = arrangement;
      if (solventCount > 0) {
        yield* relaxSolvent(potential, structure, bodies.slice(count), settings);
      }
      return {
        elements: structure.elements.slice(existingCount),
        positions: structure.positions.slice(3 * existingCount),
      };
    }
  }
  return null;
}

/** A drop is a cluster, and so are molecules without a box. Each attempt is easier than the last. */
function listAttempts({ solventCount, settings }: PackingInput): readonly Attempt[] {
  const padding = solventCount > 0 ? 0 : GAS_PADDING;
  const clusterAttempts = CLUSTER_SCALES.map(clusterScale => ({ padding, clusterScale }));
  if (!settings.boxEnabled) {
    return clusterAttempts;
  }
  return solventCount > 0 ? [...clusterAttempts, ...BOX_ATTEMPTS] : BOX_ATTEMPTS;
}

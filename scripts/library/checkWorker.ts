import type { LibraryEntry } from '@/src/chemistry/library';
import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { findInstability } from './stability';

const potential = createNeuralPotential();

export function checkEntry(entry: LibraryEntry): string | null {
  return findInstability(potential, entry);
}

import type { Example } from '../example';
import { HEAT_EXAMPLES } from './heat';
import { ION_EXAMPLES } from './ions';
import { MOLECULE_EXAMPLES } from './molecules';
import { REACTION_EXAMPLES } from './reactions';

export const EXAMPLES: readonly Example[] = [
  ...REACTION_EXAMPLES,
  ...HEAT_EXAMPLES,
  ...ION_EXAMPLES,
  ...MOLECULE_EXAMPLES,
];

export function getExample(id: string): Example {
  const example = EXAMPLES.find(candidate => candidate.id === id);
  if (!example) {
    const ids = EXAMPLES.map(candidate => candidate.id).join(', ');
    throw new RangeError(`The example id must be one of ${ids}, got ${id}`);
  }
  return example;
}

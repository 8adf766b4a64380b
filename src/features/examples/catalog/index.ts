import type { Example } from '../example';
import { ACID_EXAMPLES } from './acids';
import { BIOCHEMISTRY_EXAMPLES } from './biochemistry';
import { BONDING_EXAMPLES } from './bonding';
import { ORGANIC_EXAMPLES } from './organic';
import { RADICAL_EXAMPLES } from './radicals';
import { RATE_EXAMPLES } from './rates';
import { REDOX_EXAMPLES } from './redox';
import { SHAPE_EXAMPLES } from './shapes';
import { STATE_EXAMPLES } from './states';

export const EXAMPLES: readonly Example[] = [
  ...REDOX_EXAMPLES,
  ...ORGANIC_EXAMPLES,
  ...RADICAL_EXAMPLES,
  ...ACID_EXAMPLES,
  ...RATE_EXAMPLES,
  ...STATE_EXAMPLES,
  ...BONDING_EXAMPLES,
  ...SHAPE_EXAMPLES,
  ...BIOCHEMISTRY_EXAMPLES,
];

export function getExample(id: string): Example {
  const example = EXAMPLES.find(candidate => candidate.id === id);
  if (!example) {
    const ids = EXAMPLES.map(candidate => candidate.id).join(', ');
    throw new RangeError(`The example id must be one of ${ids}, got ${id}`);
  }
  return example;
}

import type { Claim } from '../claim';
import { ACID_CLAIMS } from './acids';
import { BIOCHEMISTRY_CLAIMS } from './biochemistry';
import { BONDING_CLAIMS } from './bonding';
import { ORGANIC_CLAIMS } from './organic';
import { RADICAL_CLAIMS } from './radicals';
import { RATE_CLAIMS } from './rates';
import { REDOX_CLAIMS } from './redox';
import { SHAPE_CLAIMS } from './shapes';
import { STATE_CLAIMS } from './states';

/** Maps an example id to the claim that its card makes about a free run. */
export const CLAIMS: Record<string, Claim> = {
  ...REDOX_CLAIMS,
  ...ORGANIC_CLAIMS,
  ...RADICAL_CLAIMS,
  ...ACID_CLAIMS,
  ...RATE_CLAIMS,
  ...STATE_CLAIMS,
  ...BONDING_CLAIMS,
  ...SHAPE_CLAIMS,
  ...BIOCHEMISTRY_CLAIMS,
};

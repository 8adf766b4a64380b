import type { Claim } from '../claim';
import { HEAT_CLAIMS } from './heat';
import { ION_CLAIMS } from './ions';
import { MOLECULE_CLAIMS } from './molecules';
import { REACTION_CLAIMS } from './reactions';

/** Maps an example id to the claim that its card makes about a free run. */
export const CLAIMS: Partial<Record<string, Claim>> = {
  ...REACTION_CLAIMS,
  ...HEAT_CLAIMS,
  ...ION_CLAIMS,
  ...MOLECULE_CLAIMS,
};

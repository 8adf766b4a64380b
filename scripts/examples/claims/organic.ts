import { requireLastingSpecies, type Claim } from '../claim';
import { createMixtureControl } from '../controls';

export const ORGANIC_CLAIMS: Record<string, Claim> = {
  'e2-gas-phase': {
    statement: 'The alkene, H₂O and Br⁻ form',
    durationPs: 5,
    isSatisfied: requireLastingSpecies({ C4H8: 1, H2O: 1, Br: 1 }),
    control: createMixtureControl(['2-bromo-2-methylpropane', 'water']),
  },
};

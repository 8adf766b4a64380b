import { requireLastingSpecies, type Claim } from '../claim';
import { createTemperatureControl } from '../controls';

export const RATE_CLAIMS: Record<string, Claim> = {
  'peroxide-splitting': {
    statement: 'At least three H₂O and one O₂ form',
    durationPs: 60,
    isSatisfied: requireLastingSpecies({ H2O: 3, O2: 1 }),
    control: createTemperatureControl(300),
  },
};

import { requireLasting, requireLastingSpecies, type Claim } from '../claim';
import { createElementControl, createMixtureControl, createRemovalControl } from '../controls';

export const RADICAL_CLAIMS: Record<string, Claim> = {
  'hydrogen-chloride': {
    statement: 'Three radicals make at least five HCl',
    durationPs: 5,
    isSatisfied: requireLastingSpecies({ ClH: 5 }),
    control: createRemovalControl('Cl•'),
  },
  'fluorine-attack': {
    statement: 'Two hydrogen halide molecules form',
    durationPs: 5,
    isSatisfied: requireLasting(({ species: { FH = 0, HI = 0 } }) => FH + HI >= 2),
    control: createElementControl('F', 'I'),
  },
  'radical-pairing': {
    statement: 'C₂H₆ forms',
    durationPs: 5,
    isSatisfied: requireLastingSpecies({ C2H6: 1 }),
    control: createMixtureControl(['methane'], 2),
  },
};

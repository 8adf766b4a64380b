import { requireEvent, requireSpecies, type Claim } from '../claim';
import { listAtoms, listAtomsNear } from '../measurements';

export const REACTION_CLAIMS: Record<string, Claim> = {
  'water-formation': {
    statement: 'H₂O forms',
    durationPs: 2,
    isSatisfied: requireSpecies({ H2O: 1 }),
  },
  'methane-burning': {
    statement: 'H₂O and a compound of C and O form',
    durationPs: 5,
    isSatisfied: requireEvent(
      ({ species }) =>
        'H2O' in species && Object.keys(species).some(formula => /^C.*O/.test(formula))
    ),
  },
  'hydrogen-chloride': {
    statement: 'Three radicals make at least four HCl',
    durationPs: 5,
    isSatisfied: requireSpecies({ ClH: 4 }),
  },
  'sodium-chlorine': {
    statement: 'Every Cl leaves its partner and binds Na',
    durationPs: 5,
    isSatisfied: requireEvent(snapshot =>
      listAtoms(snapshot, 'Cl').every(
        chlorine =>
          listAtomsNear(snapshot, chlorine, 'Cl', 3.2).length === 0 &&
          listAtomsNear(snapshot, chlorine, 'Na', 2.9).length > 0
      )
    ),
  },
  'fluorine-attack': {
    statement: 'HF forms',
    durationPs: 5,
    isSatisfied: requireSpecies({ FH: 1 }),
  },
  'ammonia-borane': {
    statement: 'H₃N–BH₃ forms',
    durationPs: 0.85,
    isSatisfied: requireSpecies({ BH6N: 1 }),
  },
  'radical-pairing': {
    statement: 'C₂H₆ forms',
    durationPs: 5,
    isSatisfied: requireSpecies({ C2H6: 1 }),
  },
};

import { countDimers } from '../../gases/equilibrium';
import { requireLastingSpecies, type Claim, type RunPredicate } from '../claim';
import { createTemperatureControl } from '../controls';

/** Holds once the number of N₂O₄ has both fallen and risen. */
const hasBothDirections: RunPredicate = snapshots => {
  const directions = new Set<number>();
  let previousCount: number | undefined;
  for (const { molecules } of snapshots) {
    const count = countDimers(molecules);
    directions.add(Math.sign(count - (previousCount ?? count)));
    previousCount = count;
    if (directions.has(-1) && directions.has(1)) {
      return true;
    }
  }
  return false;
};

export const RATE_CLAIMS: Record<string, Claim> = {
  'nitrogen-dioxide': {
    statement: 'N₂O₄ both splits and forms',
    durationPs: 50,
    isSatisfied: hasBothDirections,
    control: createTemperatureControl(200),
  },
  'peroxide-splitting': {
    statement: 'At least three H₂O and one O₂ form',
    durationPs: 60,
    isSatisfied: requireLastingSpecies({ H2O: 3, O2: 1 }),
    control: createTemperatureControl(300),
  },
};

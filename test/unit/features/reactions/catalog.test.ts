import { runGuidedReaction } from '@/scripts/examples/runGuidedReaction';
import { findBonds } from '@/src/chemistry/bonds';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { getGuidedReaction, GUIDED_REACTIONS } from '@/src/features/reactions/catalog';
import { findBondMismatches } from '@/src/features/reactions/stepOutcome';
import { NEURAL_POTENTIAL } from '@/test/support/potential';

describe.each(GUIDED_REACTIONS)('$example.id', reaction => {
  it('restrains only the bonds in which reactants and products differ', () => {
    const reactantBonds = findBonds(parseTrustedXyz(reaction.xyz)).bonds;
    const restrainedBonds = reaction.steps
      .flatMap(({ changes, heldBonds = [] }) => [...changes, ...heldBonds])
      .map(({ atomIndices: [a, b] }) => `${Math.min(a, b)}-${Math.max(a, b)}`);

    expect(new Set(restrainedBonds)).toEqual(
      new Set(findBondMismatches(reaction, reaction.steps.length, reactantBonds))
    );
  });

  it('ends every ramp within its step', () => {
    expect(reaction.steps.filter(step => step.rampPs > step.durationPs)).toEqual([]);
  });
});

// A single trajectory may fail with any weights. `npm run check:reactions` measures the rate.
it.each(['diels-alder', 'sn2'])('completes %s with the trained model within three seeds', id => {
  const isSuccessful = (seed: number) =>
    runGuidedReaction(NEURAL_POTENTIAL, getGuidedReaction(id), seed).failure === null;

  expect([0, 1, 2].some(isSuccessful)).toBe(true);
});

import { runGuidedReaction } from '@/scripts/examples/runGuidedReaction';
import { findBonds } from '@/src/chemistry/bonds';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { getGuidedReaction, GUIDED_REACTIONS } from '@/src/features/reactions/catalog';
import { findBondMismatches } from '@/src/features/reactions/stepOutcome';
import { createNeuralPotential } from '@/src/potential/neuralPotential';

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

it.each(['diels-alder', 'sn2'])('guides the real model to the products of %s', id => {
  expect(runGuidedReaction(createNeuralPotential(), getGuidedReaction(id), 0).failure).toBeNull();
});

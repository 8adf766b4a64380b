import { computePlaybackDurationSec } from '@/scripts/examples/playback';
import { runGuidedReaction } from '@/scripts/reactions/runGuidedReaction';
import { findBonds, listNeighbors } from '@/src/chemistry/bonds';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { getGuidedReaction, GUIDED_REACTIONS } from '@/src/features/reactions/catalog';
import { computeDurationPs } from '@/src/features/reactions/guidedReaction';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import { removePairs } from '@/src/simulation/experiments/bondGraph';

describe.each(GUIDED_REACTIONS)('$example.id', reaction => {
  it('puts no unmarked spring on a bond that stays', () => {
    const { positions, elements } = parseTrustedXyz(reaction.xyz);
    const neighbors = listNeighbors(elements.length, findBonds({ elements, positions }).bonds);
    const steeredPairs = reaction.steps.flatMap(step => step.changes).map(bond => bond.atomIndices);
    const heldPairs = reaction.steps
      .flatMap(step => step.heldDistances ?? [])
      .map(distance => distance.atomIndices);

    const heldBonds = heldPairs.filter(([a, b]) => neighbors[a].includes(b));

    expect(removePairs(heldBonds, steeredPairs)).toEqual([]);
  });

  it('plays within 30 s at normal speed', () => {
    const run = { xyz: reaction.xyz, suggestedSpeed: 'normal' } as const;

    expect(computePlaybackDurationSec(run, computeDurationPs(reaction.steps))).toBeLessThanOrEqual(
      30
    );
  });

  it('has a ramp for every target length', () => {
    const stepsWithSurplus = reaction.steps.filter(
      ({ rampDurationsPs, changes, heldDistances = [] }) =>
        [...changes, ...heldDistances].some(
          spring => spring.targetLengths.length > rampDurationsPs.length
        )
    );

    expect(stepsWithSurplus).toEqual([]);
  });
});

it.each(['diels-alder', 'water-formation'])('guides the real model to the products of %s', id => {
  expect(runGuidedReaction(createNeuralPotential(), getGuidedReaction(id), 0).failure).toBeNull();
});

import { findCurveBarrier } from '@/scripts/reactions/barriers';
import { checkReaction } from '@/scripts/reactions/checkReaction';
import { getGuidedReaction } from '@/src/features/reactions/catalog';
import { breakBond, formBond } from '@/src/features/reactions/catalog/steering';
import type { GuidedReaction } from '@/src/features/reactions/guidedReaction';
import { NEURAL_POTENTIAL } from '@/test/support/potential';

describe('the barrier of a curve that dips before its peak', () => {
  const curve = [0, -0.5, 0.25, -1].map((energyEv, timePs) => ({ timePs, energyEv }));

  it('counts from the start for neutral molecules', () => {
    expect(findCurveBarrier(curve, 0)).toEqual({ heightEv: 0.25, peakTimePs: 2 });
  });

  it('counts from the dip around an ion', () => {
    expect(findCurveBarrier(curve, -1)).toEqual({ heightEv: 0.75, peakTimePs: 2 });
  });
});

describe('the check of SN2', () => {
  const sn2 = getGuidedReaction('sn2');

  function listFailedFigures(reaction: GuidedReaction) {
    const context = { potential: NEURAL_POTENTIAL, seeds: [0], recordFrame: () => {} };
    return checkReaction(reaction, context)
      .filter(result => !result.hasPassed)
      .map(result => result.row.Figure);
  }

  it('passes as the catalog steers it', () => {
    expect(listFailedFigures(sn2)).toEqual([]);
  });

  it('fails when the springs miss the transition state', () => {
    const changes = [formBond([0, 1], 2), breakBond([0, 2], 2.05)];
    const steps = sn2.steps.map((step, index) => (index === 1 ? { ...step, changes } : step));

    expect(listFailedFigures({ ...sn2, steps })).toEqual(['Barrier in step 1 to 3, eV']);
  });
});

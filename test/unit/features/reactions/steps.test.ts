import { perceiveTopology } from '@/src/chemistry/topology';
import { createStructure, getPosition } from '@/src/chemistry/structure';
import {
  addScaledVector,
  computeCrossProduct,
  computeLength,
  ZERO_VECTOR,
} from '@/src/chemistry/vector';
import { formatBondLabels } from '@/src/features/reactions/bondLabels';
import { getGuidedReaction } from '@/src/features/reactions/catalog';
import { breakBond, holdDistance } from '@/src/features/reactions/catalog/steering';
import { createStepRestraints } from '@/src/features/reactions/restraints';
import { createInitialState } from '@/src/features/reactions/stepConfig';
import { findStepFailure } from '@/src/features/reactions/stepOutcome';
import { createMasses } from '@/src/simulation/kinetics';
import { EXCHANGE } from '@/test/fixtures/guidedReaction';

/** Returns F, H and O on a line, with the given distances in Å from H. */
function createExchangeStructure(fluorineDistance: number, oxygenDistance: number) {
  return createStructure([
    ['F', -fluorineDistance, 0, 0],
    ['H', 0, 0, 0],
    ['O', oxygenDistance, 0, 0],
  ]);
}

function createLastFrame(fluorineDistance: number, oxygenDistance: number) {
  const structure = createExchangeStructure(fluorineDistance, oxygenDistance);
  return {
    status: 'completed' as const,
    positions: structure.positions,
    topology: perceiveTopology(structure, 0),
  };
}

describe('the springs of a step', () => {
  const { positions } = createExchangeStructure(1, 5);
  const step = {
    ...EXCHANGE.steps[0],
    rampDurationsPs: [0.4, 0.2],
    changes: [breakBond([0, 1], 2, 3)],
    heldDistances: [holdDistance([1, 2], 4)],
  };
  const [firstRamp, secondRamp, , secondHoldingRamp] = createStepRestraints(step, positions, 1);

  it('start at the current length, on the reaction’s clock', () => {
    expect(firstRamp).toMatchObject({ startDistance: 1, startTimePs: 1 });
  });

  it('rest for 0.1 ps between ramps', () => {
    expect(secondRamp.startTimePs - firstRamp.endTimePs).toBeCloseTo(0.1);
  });

  it('release a ramp when the next one starts', () => {
    expect(firstRamp.releaseTimePs).toBe(secondRamp.startTimePs);
  });

  it('move from each target to the next', () => {
    expect(secondRamp).toMatchObject({ startDistance: 2, endDistance: 3 });
  });

  it('keep their last target in further ramps', () => {
    expect(secondHoldingRamp).toMatchObject({ startDistance: 4, endDistance: 4 });
  });

  it('hold a distance with at most 1 eV/Å', () => {
    expect(secondHoldingRamp.maxForce).toBe(1);
  });
});

describe('the initial velocities', () => {
  it('keep a planar reaction in its plane', () => {
    const { velocities } = createInitialState(getGuidedReaction('water-formation'), 0);

    expect(Math.hypot(...velocities.filter((_, index) => index % 3 === 2))).toBe(0);
  });

  it('move any other reaction in depth too', () => {
    const { velocities } = createInitialState(getGuidedReaction('diels-alder'), 0);

    expect(Math.hypot(...velocities.filter((_, index) => index % 3 === 2))).toBeGreaterThan(1);
  });

  it('have no angular momentum', () => {
    const { structure, velocities } = createInitialState(getGuidedReaction('diels-alder'), 3);

    const angularMomentum = createMasses(structure.elements).reduce((sum, mass, index) => {
      const position = getPosition(structure.positions, index);
      return addScaledVector(
        sum,
        computeCrossProduct(position, getPosition(velocities, index)),
        mass
      );
    }, ZERO_VECTOR);

    expect(computeLength(angularMomentum)).toBeCloseTo(0, 10);
  });
});

describe('the outcome of a step', () => {
  it.each([
    { name: 'a broken bond', stepIndex: 0, distances: [3, 4], expected: null },
    { name: 'a formed bond', stepIndex: 1, distances: [5, 1.1], expected: null },
    {
      name: 'a breaking bond that is too short',
      stepIndex: 0,
      distances: [2, 4],
      expected: 'incomplete',
    },
    {
      name: 'a forming bond that is too long',
      stepIndex: 1,
      distances: [5, 2],
      expected: 'incomplete',
    },
    {
      name: 'a bond that forms a step early',
      stepIndex: 0,
      distances: [3, 1],
      expected: 'sideReaction',
    },
    {
      name: 'a broken bond that returns',
      stepIndex: 1,
      distances: [1, 1.1],
      expected: 'sideReaction',
    },
  ])('is $expected for $name', ({ stepIndex, distances: [fluorine, oxygen], expected }) => {
    expect(findStepFailure(EXCHANGE, stepIndex, createLastFrame(fluorine, oxygen))).toBe(expected);
  });

  it('is unstable after an instability, whatever the bonds', () => {
    const frame = { ...createLastFrame(3, 4), status: 'unstable' as const };

    expect(findStepFailure(EXCHANGE, 0, frame)).toBe('unstable');
  });
});

describe('the bond labels', () => {
  const changes = EXCHANGE.steps.flatMap(step => step.changes);

  it('join bonded atoms with a dash and others with dots', () => {
    expect(formatBondLabels(changes, createExchangeStructure(1, 2.5))).toEqual([
      'Forming O···H 2.50 Å',
      'Breaking F–H 1.00 Å',
    ]);
  });

  it('stop measuring an atom that has left', () => {
    expect(formatBondLabels(changes, createExchangeStructure(40, 1))).toContain(
      'Breaking F···H over 6 Å'
    );
  });
});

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
import { createInitialState, createStepConfig } from '@/src/features/reactions/stepConfig';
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

describe('the run of a step', () => {
  const start = { ...createInitialState(EXCHANGE, 0), timestepCount: 200 };

  it('moves each rest length from the current bond length, on the reaction’s clock', () => {
    const { restraints } = createStepConfig(EXCHANGE, 0, start, 0);

    expect(restraints?.[0]).toMatchObject({
      startDistance: 1.08,
      endDistance: 3,
      startTimePs: 0.1,
      endTimePs: 0.2,
    });
  });

  it('caps each restraint at its stated force', () => {
    const { restraints } = createStepConfig(EXCHANGE, 0, start, 0);

    expect(restraints?.map(restraint => restraint.maxForce)).toEqual([4, 1]);
  });

  it('only pulls a one-sided forming bond, and only pushes a breaking one', () => {
    const reaction = getGuidedReaction('water-formation');

    const { restraints } = createStepConfig(reaction, 3, createInitialState(reaction, 0), 0);

    expect(restraints?.map(({ kind }) => kind)).toEqual(['upperBound', 'lowerBound', 'harmonic']);
  });

  it('starts the reactants moving, without angular momentum', () => {
    const { structure, velocities } = createInitialState(getGuidedReaction('diels-alder'), 3);

    const angularMomentum = createMasses(structure.elements).reduce((sum, mass, index) => {
      const position = getPosition(structure.positions, index);
      return addScaledVector(
        sum,
        computeCrossProduct(position, getPosition(velocities, index)),
        mass
      );
    }, ZERO_VECTOR);

    expect(Math.hypot(...velocities)).toBeGreaterThan(1);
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

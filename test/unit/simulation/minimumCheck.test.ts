import {
  concatenateStructures,
  translateStructure,
  type Structure,
} from '@/src/chemistry/structure';
import { computeCoordinate } from '@/src/simulation/internalCoordinates';
import { relaxStructure } from '@/src/simulation/relaxStructure';
import {
  ECLIPSED_ETHANE,
  ETHANE_DIHEDRALS,
  LINEAR_WATER,
  PLANAR_ALLENE,
  PLANAR_AMMONIA,
  PLANAR_CYCLOHEXANE,
  PLANAR_METHANE,
} from '@/test/fixtures/saddlePoints';
import { createLatticeRows } from '@/test/support/chemistry';
import { expectBetween, NEURAL_POTENTIAL } from '@/test/support/potential';
import { WATER } from '@/test/support/simulation';

function relaxPositions(structure: Structure, minimumCheckEnabled = true) {
  return relaxStructure(NEURAL_POTENTIAL, structure, { charge: 0, minimumCheckEnabled }).state
    .positions;
}

describe('a relaxation from a symmetric start', () => {
  it.each([
    ['bends linear water', LINEAR_WATER, [1, 0, 2], 104.5],
    ['makes planar ammonia pyramidal', PLANAR_AMMONIA, [1, 0, 2], 107],
    ['makes planar methane tetrahedral', PLANAR_METHANE, [1, 0, 3], 109.5],
    ['staggers eclipsed ethane', ECLIPSED_ETHANE, ETHANE_DIHEDRALS[0], 60],
    ['twists planar allene', PLANAR_ALLENE, [3, 0, 2, 5], 90],
  ])('%s', (_name, structure, atomIndices, expectedDegrees) => {
    const degrees = Math.abs(computeCoordinate(relaxPositions(structure), atomIndices));

    expectBetween(degrees, expectedDegrees - 5, expectedDegrees + 5);
  });

  it('folds planar cyclohexane into a chair', () => {
    const positions = relaxPositions(PLANAR_CYCLOHEXANE);

    for (let start = 0; start < 6; start++) {
      const ringIndices = [0, 1, 2, 3].map(offset => (start + offset) % 6);
      expectBetween(Math.abs(computeCoordinate(positions, ringIndices)), 45, 65);
    }
  });

  it('staggers each of six eclipsed ethane molecules', () => {
    const molecules = createLatticeRows(6, 9).map(([, ...offset]) =>
      translateStructure(ECLIPSED_ETHANE, offset)
    );

    const positions = relaxPositions(molecules.reduce(concatenateStructures));

    molecules.forEach(({ elements }, moleculeIndex) => {
      const atomIndices = ETHANE_DIHEDRALS[0].map(index => index + moleculeIndex * elements.length);
      expectBetween(Math.abs(computeCoordinate(positions, atomIndices)), 30, 90);
    });
  });

  it('finds one planar methane among 98 water molecules', () => {
    const structure = createLatticeRows(98, 5)
      .map(([, x, y, z]) => translateStructure(WATER, [x + 5, y, z]))
      .reduce(concatenateStructures, PLANAR_METHANE);

    expectBetween(computeCoordinate(relaxPositions(structure), [1, 0, 3]), 105, 114);
  });

  it('stays on the saddle point without the minimum check', () => {
    expect(computeCoordinate(relaxPositions(LINEAR_WATER, false), [1, 0, 2])).toBeCloseTo(180);
  });
});

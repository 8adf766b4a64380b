import { findSpecies } from '@/src/chemistry/species';
import {
  concatenateStructures,
  createStructure,
  translateStructure,
  type AtomRow,
  type Structure,
} from '@/src/chemistry/structure';
import { computeCoordinate } from '@/src/simulation/internalCoordinates';
import { computeMaxNorm } from '@/src/simulation/vectorArrays';
import {
  computeEnergy,
  expectBetween,
  NEURAL_POTENTIAL,
  relaxStructure,
} from '@/test/support/potential';

// Rough geometries from standard bond lengths and angles.
const TRANS_BUTADIENE = createStructure([
  ['C', -1.47, -1.11, 0],
  ['C', -0.73, 0, 0],
  ['C', 0.73, 0, 0],
  ['C', 1.47, 1.11, 0],
  ['H', -2.55, -1.06, 0],
  ['H', -1.02, -2.1, 0],
  ['H', -1.21, 0.97, 0],
  ['H', 1.21, -0.97, 0],
  ['H', 1.02, 2.1, 0],
  ['H', 2.55, 1.06, 0],
]);
const CIS_BUTADIENE = createMirroredStructure([
  ['C', 1.45, 0, 0],
  ['C', 0.7, 0.25, 1.13],
  ['H', 2.53, 0.1, 0.05],
  ['H', 1.05, 0.2, -0.98],
  ['H', 1.22, 0.3, 2.08],
]);
const ETHENE = createMirroredStructure([
  ['C', 0.69, 0, 0],
  ['H', 1.23, -0.15, 0.92],
  ['H', 1.23, -0.15, -0.92],
]);

const FORMING_BONDS = [
  [0, 10],
  [5, 13],
];
/** From the line through the diene's ends to the ethene's C=C axis: 1.8 to 2.4 Å. */
const SEPARATIONS = Array.from({ length: 21 }, (_, index) => 1.8 + 0.03 * index);

/** Returns the atoms of `rows`, followed by their images in the plane x = 0. */
function createMirroredStructure(rows: AtomRow[]): Structure {
  const images = rows.map(([element, x, y, z]): AtomRow => [element, -x, y, z]);
  return createStructure([...rows, ...images]);
}

function relaxAtSeparation(separation: number): Structure {
  const ethene = translateStructure(ETHENE, [0, -separation, 0]);
  const structure = concatenateStructures(CIS_BUTADIENE, ethene);
  const constraints = FORMING_BONDS.map(atomIndices => ({
    atomIndices,
    value: computeCoordinate(structure.positions, atomIndices),
  }));
  return relaxStructure(structure, 0, constraints);
}

describe('the highest point of a relaxed Diels-Alder scan', () => {
  let scan: Structure[];
  let peakIndex: number;

  beforeAll(() => {
    scan = SEPARATIONS.map(relaxAtSeparation);
    const energies = scan.map(structure => computeEnergy(structure));
    peakIndex = energies.indexOf(Math.max(...energies));
  });

  it('is 0.7 to 1.3 eV above s-trans-butadiene and ethene', () => {
    const reactantEnergyEv =
      computeEnergy(relaxStructure(TRANS_BUTADIENE)) + computeEnergy(relaxStructure(ETHENE));

    expectBetween(computeEnergy(scan[peakIndex]) - reactantEnergyEv, 0.7, 1.3);
  });

  it('is stationary without the constraints', () => {
    const { elements, positions } = scan[peakIndex];

    const { forces } = NEURAL_POTENTIAL.evaluate(elements, positions, 0);

    expect(computeMaxNorm(forces)).toBeLessThan(0.25);
  });

  it('separates cyclohexene from the reactants', () => {
    const neighbors = [scan[peakIndex - 2], scan[peakIndex + 2]];

    const species = neighbors.map(structure => findSpecies(relaxStructure(structure)));

    expect(species).toEqual([{ C6H10: 1 }, { C4H6: 1, C2H4: 1 }]);
  });
});

import { getLibraryMolecule } from '@/src/chemistry/library';
import { EnergySurface } from '@/src/simulation/experiments/EnergySurface';
import { restrainSurface } from '@/src/simulation/experiments/pairRestraints';
import { scanCoordinate } from '@/src/simulation/experiments/scan/scanCoordinate';
import { computeCoordinate } from '@/src/simulation/internalCoordinates';
import { runTask } from '@/src/simulation/task';
import { runExperiment } from '@/test/support/experiments';
import { expectBetween, NEURAL_POTENTIAL } from '@/test/support/potential';

function runScan(name: string, atomIndices: number[]) {
  return runExperiment(scanCoordinate, { ...getLibraryMolecule(name), atomIndices });
}

it('marks the bond energy of H₂, whose well is 458 kJ/mol deep', () => {
  const { points, marker } = runScan('Hydrogen', [0, 1]);

  expect(marker?.kind).toBe('bondEnergy');
  expectBetween(points[marker!.pointIndex].energyKjPerMol, 445, 470);
});

it('has its minimum at the bond angle of water', () => {
  const { points, minimumIndex } = runScan('Water', [1, 0, 2]);

  expectBetween(points[minimumIndex].value, 103, 106);
});

it('gives each point a geometry with its value', () => {
  const { points } = runScan('Water', [1, 0, 2]);

  expect(points.map(point => computeCoordinate(point.positions, [1, 0, 2]))).toEqual(
    points.map(point => expect.closeTo(point.value, 3))
  );
});

it('bends a linear molecule', () => {
  expect(runScan('Carbon dioxide', [0, 1, 2]).points[0].value).toBeLessThan(130);
});

it('splits only the scanned bond', () => {
  const { points } = runScan('Ethanol', [1, 2]);

  expect(points.at(-1)?.topology.molecules).toMatchObject([{ formula: 'C2H5' }, { formula: 'HO' }]);
});

it('twists a double bond over its whole barrier of about 270 kJ/mol', () => {
  const { points, marker } = runScan('Ethene', [2, 0, 1, 4]);

  expect(marker?.kind).toBe('rotationBarrier');
  expectBetween(points[marker!.pointIndex].energyKjPerMol, 220, 320);
});

it('marks no bond energy in a ring, which stays in one piece', () => {
  expect(runScan('Cyclopropane', [0, 1]).marker).toBeNull();
});

it.each([
  ['both outer atoms are on one carbon', [2, 0, 1, 3]],
  ['the middle bond is a C–H bond', [0, 1, 5, 2]],
])('marks no rotation barrier in ethane when %s', (_, atomIndices) => {
  expect(runScan('Ethane', atomIndices).marker).toBeNull();
});

it('marks no bond energy while the fragments still interact at the last point', () => {
  const hydrogen = getLibraryMolecule('Hydrogen');
  const { potential } = restrainSurface(
    new EnergySurface(NEURAL_POTENTIAL, hydrogen.structure.elements, 0),
    [{ atoms: [0, 1], minDistance: 0, maxDistance: 3, maxForce: 0.05 }]
  );

  const scan = runTask(scanCoordinate(potential, { ...hydrogen, atomIndices: [0, 1] }));

  expect(scan).toMatchObject({ ok: true, marker: null });
});

it.each([
  ['Water', [0], 'two, three or four'],
  ['Water', [0, 0], 'twice'],
  ['Water', [0, 3], 'no atom 3'],
  ['Ethyne', [2, 0, 1, 3], 'straight line'],
])('refuses %s with the atoms %j', (name, atomIndices, expectedText) => {
  const result = runTask(
    scanCoordinate(NEURAL_POTENTIAL, { ...getLibraryMolecule(name), atomIndices })
  );

  expect(result).toEqual({ ok: false, message: expect.stringContaining(expectedText) });
});

import { findMolecularShape } from '@/src/chemistry/molecularShape';
import { createLibrarySystem, perceiveSystem } from '@/test/support/librarySystem';

function findShape(name: string) {
  const { structure, topology } = perceiveSystem(createLibrarySystem(name));
  return findMolecularShape(topology.molecules[0], structure.positions);
}

it.each([
  ['Carbon dioxide', 'Linear'],
  ['Triiodide', 'Linear'],
  ['Water', 'Bent'],
  ['Sulfur dioxide', 'Bent'],
  ['Nitrogen dioxide', 'Bent'],
  ['Boron trifluoride', 'Trigonal planar'],
  ['Nitrate', 'Trigonal planar'],
  ['Methyl radical', 'Trigonal planar'],
  ['Ammonia', 'Trigonal pyramidal'],
  ['Chlorine trifluoride', 'T-shaped'],
  ['Ammonium', 'Tetrahedral'],
  ['Sulfur tetrafluoride', 'Seesaw'],
  ['Phosphorus pentachloride', 'Trigonal bipyramidal'],
  ['Bromine pentafluoride', 'Square pyramidal'],
  ['Sulfur hexafluoride', 'Octahedral'],
])('gives %s the shape %s', (name, expectedShape) => {
  expect(findShape(name)?.name).toBe(expectedShape);
});

it.each([
  ['Carbon dioxide', [180]],
  ['Methane', [109]],
  ['Phosphorus pentachloride', [90, 120]],
  ['Sulfur hexafluoride', [90]],
])('lists the distinct angles between the adjacent bonds of %s', (name, expectedAngles) => {
  expect(findShape(name)?.anglesDegrees.map(Math.round)).toEqual(expectedAngles);
});

it.each(['Chloride', 'Nitrogen', 'Methanol', 'Sodium hydroxide'])(
  'gives no shape to %s, which has no single centre',
  name => {
    expect(findShape(name)).toBeNull();
  }
);

import { extractSubsystem } from '@/src/chemistry/subsystem';
import { createLibrarySystem, perceiveSystem } from '@/test/support/librarySystem';

const SOURCE = perceiveSystem(createLibrarySystem('Hydronium', 'Hydroxide'));

it('takes the whole molecule of one atom, with its own charge', () => {
  expect(extractSubsystem(SOURCE, [5])).toMatchObject({ charge: -1, sourceIndices: [4, 5] });
});

it('numbers the atoms of its bonds from 0', () => {
  expect([...extractSubsystem(SOURCE, [5]).topology.bonds]).toEqual([0, 1]);
});

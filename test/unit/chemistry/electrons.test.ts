import { countElectrons, isChargeQualitative, isOpenShell } from '@/src/chemistry/electrons';
import { getLibraryMolecule } from '@/src/chemistry/library';
import { createSystem } from '@/src/chemistry/system';
import { buildSystem } from '@/test/support/chemistry';

const water = getLibraryMolecule('water').structure;

it('subtracts the charge from the nuclear charge', () => {
  expect(countElectrons(createSystem(water, { charge: -2 }))).toBe(12);
});

it.each([
  [0, false],
  [1, true],
])('reports water with charge %i as open-shell: %s', (charge, expected) => {
  expect(isOpenShell(createSystem(water, { charge }))).toBe(expected);
});

it('reports a charged system without atoms as not open-shell', () => {
  expect(isOpenShell(buildSystem([], { charge: -1 }))).toBe(false);
});

it('marks results as qualitative only beyond a charge of ±2', () => {
  expect([-3, -2, 2, 3].map(isChargeQualitative)).toEqual([true, false, false, true]);
});

import { setBox } from '@/src/chemistry/editing';
import { extractSetup, extractStructure } from '@/src/chemistry/system';
import { createSavedStructure, parseSavedXyz } from '@/src/features/saved/savedSetup';
import { serializeSavedStructures } from '@/test/fixtures/savedStructures';
import { buildSystem, createLatticeRows, unwrapEdit } from '@/test/support/chemistry';

it('restores distances that a paste would refuse', () => {
  const system = buildSystem([
    ['H', 0, 0, 0],
    ['H', 0.48, 0, 0],
    ['H', -25_000, 0, 0],
  ]);

  const saved = createSavedStructure('After a hot run', extractSetup(system));

  expect(parseSavedXyz(saved.xyz)).toEqual(extractStructure(system.atoms));
});

it('fits 200 structures of 300 atoms in 2 MiB', () => {
  const system = unwrapEdit(setBox(buildSystem(createLatticeRows(300, 3)), true, 20));

  const text = serializeSavedStructures(
    Array(200).fill(createSavedStructure('Lesson', extractSetup(system)))
  );

  expect(text.length).toBeLessThan(2 * 1024 * 1024);
});

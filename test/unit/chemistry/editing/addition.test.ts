import { addMolecule, planAddition } from '@/src/chemistry/editing';
import { getLibraryMolecule } from '@/src/chemistry/library';
import { createSystem, EMPTY_SYSTEM } from '@/src/chemistry/system';
import { buildSystem, createLatticeRows, unwrapEdit } from '@/test/support/chemistry';

const SINGLE = { count: 1, isInBox: false, isInWater: false };
const IN_WATER = { ...SINGLE, isInWater: true };
const sulfate = getLibraryMolecule('Sulfate');
const water = getLibraryMolecule('Water');

describe('addMolecule', () => {
  it("adds an ion's charge to the system's", () => {
    const system = createSystem(getLibraryMolecule('Ammonium').structure, { charge: 1 });

    expect(unwrapEdit(addMolecule(system, sulfate, [5, 0, 0])).charge).toBe(-1);
  });

  it('drops the charge that Clear left behind', () => {
    const system = { ...EMPTY_SYSTEM, charge: 1 };

    expect(unwrapEdit(addMolecule(system, water, [0, 0, 0])).charge).toBe(0);
  });

  it('refuses to pass the charge limit', () => {
    const system = createSystem(water.structure, { charge: -4 });

    expect(addMolecule(system, sulfate, [5, 0, 0])).toMatchObject({ refusal: 'chargeOutOfRange' });
  });
});

describe('planAddition', () => {
  it.each([
    [100, { ok: true }],
    [101, { refusal: 'tooManyAtoms' }],
  ])('applies the atom limit to %i waters', (count, expected) => {
    const plan = planAddition(EMPTY_SYSTEM, water, { ...SINGLE, count });

    expect(plan.preparation).toMatchObject(expected);
  });

  it('refuses ions whose total charge passes the limit', () => {
    const plan = planAddition(EMPTY_SYSTEM, sulfate, { ...SINGLE, count: 3 });

    expect(plan).toMatchObject({ charge: -6, preparation: { refusal: 'chargeOutOfRange' } });
  });

  it("shrinks a large solute's drop to the atom limit", () => {
    expect(planAddition(EMPTY_SYSTEM, getLibraryMolecule('Sucrose'), IN_WATER).addedAtomCount).toBe(
      300
    );
  });

  it('refuses a drop when fewer than 30 waters fit', () => {
    const plan = planAddition(buildSystem(createLatticeRows(210)), sulfate, IN_WATER);

    expect(plan).toMatchObject({ waterCount: 30, preparation: { refusal: 'tooManyAtoms' } });
  });

  it.each([
    [5, 15],
    [17.5, 17.5],
  ])('turns a %d Å box into one of %d Å for 100 waters', (boxLength, expectedLength) => {
    const options = { ...SINGLE, count: 100, isInBox: true };

    const plan = planAddition({ ...EMPTY_SYSTEM, boxLength }, water, options);

    expect(unwrapEdit(plan.preparation).boxLength).toBe(expectedLength);
  });
});

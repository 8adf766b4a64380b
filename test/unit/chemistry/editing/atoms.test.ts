import { addAtom, appendStructure, deleteAtom, setCharge } from '@/src/chemistry/editing';
import { getLibraryMolecule } from '@/src/chemistry/library';
import { EMPTY_SYSTEM } from '@/src/chemistry/system';
import { buildSystem, createLatticeRows, unwrapEdit } from '@/test/support/chemistry';

const water = getLibraryMolecule('water').structure;

describe('addAtom', () => {
  it('puts the first atom at the target, at rest', () => {
    const result = addAtom(EMPTY_SYSTEM, 'C', { nearestAtomIndex: null, position: [1, 2, 3] });

    expect(unwrapEdit(result).atoms).toMatchObject([
      { element: 'C', x: 1, y: 2, z: 3, vx: 0, vy: 0, vz: 0 },
    ]);
  });

  it('puts a further atom 1.5 Å from the nearest atom, toward the tap', () => {
    const system = buildSystem([['C', 1, 0, 0]]);

    const result = addAtom(system, 'O', { nearestAtomIndex: 0, position: [1, 9, 0] });

    expect(unwrapEdit(result).atoms[1]).toMatchObject({ element: 'O', x: 1, y: 1.5, z: 0 });
  });

  it('picks a direction when the tap is exactly on the nearest atom', () => {
    const system = buildSystem([['C', 0, 0, 0]]);

    const result = addAtom(system, 'C', { nearestAtomIndex: 0, position: [0, 0, 0] });

    expect(unwrapEdit(result).atoms[1]).toMatchObject({ x: 1.5, y: 0, z: 0 });
  });

  it('refuses a direction in which every depth is within 0.5 Å of another atom', () => {
    const system = buildSystem([
      ['C', 0, 0, 0],
      ['H', 1.5, 0, 0],
      ['H', 1.2, 0, 0.9],
      ['H', 1.2, 0, -0.9],
    ]);

    const result = addAtom(system, 'C', { nearestAtomIndex: 0, position: [0.5, 0, 0] });

    expect(result).toEqual({ ok: false, refusal: 'overlap' });
  });
});

describe('appendStructure', () => {
  const createDistantSystem = (atomCount: number) =>
    buildSystem(createLatticeRows(atomCount + 1, 5).slice(1));

  it('accepts the 300th atom', () => {
    expect(unwrapEdit(appendStructure(createDistantSystem(297), water)).atoms).toHaveLength(300);
  });

  it('refuses the 301st atom', () => {
    const result = appendStructure(createDistantSystem(298), water);

    expect(result).toEqual({ ok: false, refusal: 'tooManyAtoms' });
  });

  it('ignores an overlap between two existing atoms', () => {
    const system = buildSystem([
      ['H', 5, 0, 0],
      ['H', 5.4, 0, 0],
    ]);

    expect(appendStructure(system, water).ok).toBe(true);
  });
});

describe('deleteAtom', () => {
  it('removes only the given atom', () => {
    const system = buildSystem(createLatticeRows(3));

    expect(deleteAtom(system, 1).atoms).toEqual([system.atoms[0], system.atoms[2]]);
  });

  it('lowers a charge that the remaining atoms cannot carry', () => {
    expect(deleteAtom(buildSystem(createLatticeRows(2), { charge: 2 }), 0).charge).toBe(1);
  });
});

describe('setCharge', () => {
  const hydrogenAtom = buildSystem([['H', 0, 0, 0]]);

  it('accepts a charge that leaves no electrons', () => {
    expect(unwrapEdit(setCharge(hydrogenAtom, 1)).charge).toBe(1);
  });

  it('refuses a charge that leaves fewer than zero electrons', () => {
    expect(setCharge(hydrogenAtom, 2)).toEqual({ ok: false, refusal: 'negativeElectronCount' });
  });

  it('accepts a positive charge before there are atoms', () => {
    expect(unwrapEdit(setCharge(EMPTY_SYSTEM, 5)).charge).toBe(5);
  });

  it.each([6, -6, 0.5, NaN])('refuses a charge of %d', charge => {
    expect(setCharge(EMPTY_SYSTEM, charge)).toEqual({ ok: false, refusal: 'chargeOutOfRange' });
  });
});

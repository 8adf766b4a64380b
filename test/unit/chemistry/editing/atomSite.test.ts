import { addAtom, addHydrogens, findNewBonds, moveAtom } from '@/src/chemistry/editing';
import type { ElementSymbol } from '@/src/chemistry/elements';
import type { SystemState } from '@/src/chemistry/system';
import { buildSystem, formatPairs, unwrapEdit } from '@/test/support/chemistry';

/** Taps `distance` Å from an atom in a view along z. */
function tapBesideAtom(
  system: SystemState,
  element: ElementSymbol,
  atomIndex: number,
  degrees: number,
  distance = 1.2
) {
  const { x, y, z } = system.atoms[atomIndex];
  const radians = (degrees * Math.PI) / 180;
  const position = [x + distance * Math.cos(radians), y + distance * Math.sin(radians), z] as const;
  return unwrapEdit(addAtom(system, element, { nearestAtomIndex: atomIndex, position }));
}

function tapLigands(
  center: ElementSymbol,
  ligand: ElementSymbol,
  directionsDegrees: number[],
  distance?: number
) {
  return directionsDegrees.reduce(
    (system, degrees) => tapBesideAtom(system, ligand, 0, degrees, distance),
    buildSystem([[center, 0, 0, 0]])
  );
}

describe('the site of a tapped atom', () => {
  it('spreads four ligands to both sides of the screen plane', () => {
    const depths = tapLigands('C', 'H', [0, 90, 180, 270]).atoms.map(atom => atom.z);

    expect(Math.min(...depths)).toBeLessThan(-0.5);
    expect(Math.max(...depths)).toBeGreaterThan(0.5);
  });

  it('keeps the direction of each tap on screen', () => {
    const directionsDegrees = [0, 60, 120, 180, -120, -60];

    const ligands = tapLigands('S', 'F', directionsDegrees).atoms.slice(1);

    expect(ligands.map(({ x, y }) => Math.round((Math.atan2(y, x) * 180) / Math.PI))).toEqual(
      directionsDegrees
    );
  });

  it('stays visible after repeated taps on the centre of an atom', () => {
    const { atoms } = tapLigands('C', 'C', [0, 0, 0], 0);

    const screenDistances = atoms.flatMap((a, index) =>
      atoms.slice(0, index).map(b => Math.hypot(a.x - b.x, a.y - b.y))
    );

    expect(Math.min(...screenDistances)).toBeGreaterThan(0.8);
  });

  it('closes no ring after repeated taps on the centre of an atom', () => {
    const { atoms } = tapLigands('C', 'C', [0, 0, 0], 0);

    expect(formatPairs(findNewBonds(atoms))).toEqual(['0-1', '0-2', '0-3']);
  });

  it.each([3, 4, 5, 6, 7])('closes a ring of %i atoms', ringSize => {
    let system = buildSystem([['C', 0, 0, 0]]);

    for (let index = 0; index < ringSize - 1; index++) {
      system = tapBesideAtom(system, 'C', index, (360 * index) / ringSize);
    }

    expect(formatPairs(findNewBonds(system.atoms))).toContain(`0-${ringSize - 1}`);
  });

  it.each([
    ['the central atom for a tap beside its ligand', 110, 0],
    ['a ligand for a tap beyond it', 0, 1],
  ])('is anchored to %s', (_name, degrees, anchorIndex) => {
    const { atoms } = tapBesideAtom(tapLigands('S', 'F', [0]), 'F', 1, degrees, 1.5);

    expect(atoms[2].anchorId).toBe(atoms[anchorIndex].id);
  });
});

describe('a tapped atom', () => {
  it('fills a valence of its anchor', () => {
    expect(addHydrogens(tapLigands('O', 'H', [0, 105]))).toEqual({
      ok: false,
      refusal: 'valencesFilled',
    });
  });

  it('fills no valence of a large atom across a bond angle', () => {
    const { atoms } = unwrapEdit(addHydrogens(tapLigands('Si', 'Si', [0, 120])));

    expect(atoms.filter(atom => atom.element === 'H')).toHaveLength(8);
  });

  it.each([0, 1])('loses its bond when atom %i is moved away', atomIndex => {
    const { atoms } = moveAtom(tapLigands('O', 'H', [0]), atomIndex, [0, 4, 0]);

    expect(findNewBonds(atoms)).toEqual([]);
  });
});

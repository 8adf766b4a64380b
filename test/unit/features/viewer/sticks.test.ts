import type { AtomRow } from '@/src/chemistry/structure';
import { DEFAULT_DISPLAY_OPTIONS } from '@/src/features/viewer/displayOptions';
import { NO_ATOM } from '@/src/features/viewer/scene/BondGraph';
import { SceneBuffers } from '@/src/features/viewer/scene/SceneBuffers';
import { STICK_RADIUS } from '@/src/features/viewer/scene/radii';
import { STICK_PATTERNS } from '@/src/features/viewer/scene/stickStyles';
import { createLatticeRows } from '@/test/support/chemistry';
import { listVectors, writeBuffers } from '@/test/support/sceneBuffers';
import { buildScene, WATER_ROWS } from '@/test/support/viewer';

const { solid, dashed, dotted } = STICK_PATTERNS;

function createHexagonRows(element: AtomRow[0], radius: number): AtomRow[] {
  const angles = [0, 1, 2, 3, 4, 5].map(index => (index * Math.PI) / 3);
  return angles.map(angle => [element, radius * Math.cos(angle), radius * Math.sin(angle), 0]);
}

function buildDiatomic(first: AtomRow[0], second: AtomRow[0], distance: number) {
  return buildScene([
    [first, 0, 0, 0],
    [second, distance, 0, 0],
  ]);
}

const WATER = buildScene(WATER_ROWS);
const BENZENE = buildScene([...createHexagonRows('C', 1.39), ...createHexagonRows('H', 2.48)]);
const HYDROGEN_BONDED_PAIR = buildScene([...WATER_ROWS, ['H', 0, -1.75, 0], ['F', 0, -2.68, 0]]);

function listSticks({ sticks }: SceneBuffers, firstAtom: number, secondAtom: number) {
  const shapes = listVectors(sticks.shapes);
  return listVectors(sticks.atoms).flatMap(([a, b, planeAtom, markedFlag], index) => {
    const [radius, offset, pattern] = shapes[index];
    const isPair = [a, b].includes(firstAtom) && [a, b].includes(secondAtom);
    return isPair ? [{ planeAtom, isMarked: markedFlag === 1, radius, offset, pattern }] : [];
  });
}

it('draws a single bond as one solid stick', () => {
  expect(listSticks(writeBuffers(WATER), 0, 1)).toMatchObject([{ pattern: solid, offset: 0 }]);
});

it('draws a stretched bond as one dashed stick', () => {
  const buffers = writeBuffers(buildDiatomic('H', 'H', 1));

  expect(listSticks(buffers, 0, 1)).toMatchObject([{ pattern: dashed }]);
});

it('spreads the two sticks of formaldehyde toward one of its H atoms', () => {
  const scene = buildScene([
    ['C', 0, 0, 0],
    ['O', 0, 1.21, 0],
    ['H', 0.94, -0.59, 0],
    ['H', -0.94, -0.59, 0],
  ]);

  const sticks = listSticks(writeBuffers(scene), 0, 1);

  expect(sticks.map(stick => scene.structure.elements[stick.planeAtom])).toEqual(['H', 'H']);
});

it('gives CO₂ no plane while it bends', () => {
  const scene = buildScene([
    ['C', 0, 0.1, 0],
    ['O', 1.16, 0, 0],
    ['O', -1.16, 0, 0],
  ]);

  const sticks = listSticks(writeBuffers(scene), 0, 1);

  expect(sticks.map(stick => stick.planeAtom)).toEqual([NO_ATOM, NO_ATOM]);
});

it('draws N₂ with three sticks that do not touch', () => {
  const [left, middle, right] = listSticks(writeBuffers(buildDiatomic('N', 'N', 1.1)), 0, 1);

  expect(middle.offset - left.offset).toBeGreaterThan(left.radius + middle.radius);
  expect(right.offset - middle.offset).toBeGreaterThan(right.radius + middle.radius);
});

it.each([0, 1, 2, 3, 4, 5])('gives bond %i of benzene a dashed twin inside the ring', atom => {
  const [stick, twin] = listSticks(writeBuffers(BENZENE), atom, (atom + 1) % 6);

  expect([stick.pattern, twin.pattern]).toEqual([solid, dashed]);
  expect(BENZENE.structure.elements[twin.planeAtom]).toBe('C');
});

it('draws an ionic contact as a thin stick', () => {
  const [stick] = listSticks(writeBuffers(buildDiatomic('Na', 'Cl', 2.4)), 0, 1);

  expect(stick.radius).toBeLessThan(STICK_RADIUS / 2);
});

it('draws the sides of a square of NaCl, but no Na⁺–Na⁺ diagonal', () => {
  const square = buildScene([
    ['Na', 0, 0, 0],
    ['Cl', 2.6, 0, 0],
    ['Na', 2.6, 2.6, 0],
    ['Cl', 0, 2.6, 0],
  ]);

  const buffers = writeBuffers(square);

  expect([1, 2, 3].map(atom => listSticks(buffers, 0, atom).length)).toEqual([1, 0, 1]);
});

it('draws a hydrogen bond as dots', () => {
  expect(listSticks(writeBuffers(HYDROGEN_BONDED_PAIR), 0, 3)).toMatchObject([{ pattern: dotted }]);
});

it('omits hydrogen bonds without showHydrogenBonds', () => {
  const buffers = writeBuffers(HYDROGEN_BONDED_PAIR, { showHydrogenBonds: false });

  expect(listSticks(buffers, 0, 3)).toEqual([]);
});

it('follows a new topology under unchanged options', () => {
  const buffers = new SceneBuffers();
  buffers.writeScene(buildDiatomic('N', 'N', 1.1), DEFAULT_DISPLAY_OPTIONS, []);

  buffers.writeScene(buildDiatomic('N', 'N', 4), DEFAULT_DISPLAY_OPTIONS, []);

  expect(listSticks(buffers, 0, 1)).toEqual([]);
});

it('restores the sticks after space filling', () => {
  const buffers = writeBuffers(WATER, { representation: 'spaceFilling' });

  expect(listSticks(writeBuffers(WATER, {}, buffers), 0, 1)).toHaveLength(1);
});

it('holds every bond of a densely packed system', () => {
  const scene = buildScene(createLatticeRows(300, 0.8));
  const { bonds } = scene.topology;

  const pairs = listVectors(writeBuffers(scene).sticks.atoms).flatMap(stick => stick.slice(0, 2));

  expect(bonds.length).toBeGreaterThan(1000);
  expect(Uint16Array.from(pairs.slice(0, bonds.length))).toEqual(bonds);
});

describe('a marked pair', () => {
  it('is solid when it is bonded', () => {
    const buffers = writeBuffers(WATER, { markedBonds: [[1, 0]] });

    expect(listSticks(buffers, 0, 1)).toMatchObject([{ pattern: solid, isMarked: true }]);
  });

  it('is dashed when it is not bonded', () => {
    const buffers = writeBuffers(WATER, { markedBonds: [[1, 2]] });

    expect(listSticks(buffers, 1, 2)).toMatchObject([{ pattern: dashed, isMarked: true }]);
  });

  it('keeps its bond order', () => {
    const buffers = writeBuffers(buildDiatomic('N', 'N', 1.1), { markedBonds: [[0, 1]] });

    expect(listSticks(buffers, 0, 1).map(stick => stick.isMarked)).toEqual([true, true, true]);
  });
});

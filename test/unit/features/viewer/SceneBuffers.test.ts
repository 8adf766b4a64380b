import { COLOR_RAMPS, ELEMENT_COLORS } from '@/constants/ViewerColors';
import { DEFAULT_DISPLAY_OPTIONS } from '@/src/features/viewer/displayOptions';
import { parseHexColor } from '@/src/features/viewer/scene/colors';
import type { InstanceList } from '@/src/features/viewer/scene/InstanceList';
import { getBallRadius } from '@/src/features/viewer/scene/radii';
import { SceneBuffers } from '@/src/features/viewer/scene/SceneBuffers';
import type { DisplayOptions } from '@/src/features/viewer/types';
import type { Scene } from '@/src/store/scene';
import { createLatticeRows } from '@/test/support/chemistry';
import { buildScene, WATER_ROWS } from '@/test/support/viewer';

const WATER = buildScene(WATER_ROWS);

function writeBuffers(
  scene: Scene,
  options: Partial<DisplayOptions> = {},
  buffers = new SceneBuffers()
) {
  buffers.writeScene(scene, { ...DEFAULT_DISPLAY_OPTIONS, ...options }, []);
  return buffers;
}

function listVectors({ data, count }: Pick<InstanceList, 'data' | 'count'>): number[][] {
  return Array.from({ length: count }, (_, index) => [...data.subarray(4 * index, 4 * index + 4)]);
}

function expectColors({ atoms }: SceneBuffers, expectedColors: string[]): void {
  const colors = listVectors({ data: atoms.colors, count: atoms.count });
  expect(colors.map(color => color.slice(0, 3))).toEqual(
    expectedColors.map(color => parseHexColor(color).map(Math.fround))
  );
}

describe('atoms', () => {
  it('hold the position and the radius', () => {
    const { atoms } = writeBuffers(WATER);

    expect(atoms.spheres.slice(4, 8)).toEqual(Float32Array.of(0.76, 0.59, 0, getBallRadius('H')));
  });

  it('are coloured by speed', () => {
    const scene = { ...WATER, velocities: [0, 0, 0, 15, 20, 0, 0, 0, 400] };
    const [slow, , medium, , fast] = COLOR_RAMPS.speed;

    expectColors(writeBuffers(scene, { colorMode: 'speed' }), [slow, medium, fast]);
  });

  it('are coloured by partial charge', () => {
    const scene = { ...WATER, partialCharges: [-2, 0, 0.5] };
    const [negative, , neutral, , positive] = COLOR_RAMPS.charge;

    expectColors(writeBuffers(scene, { colorMode: 'charge' }), [negative, neutral, positive]);
  });

  it('are neutral until the partial charges arrive', () => {
    const neutral = COLOR_RAMPS.charge[2];

    expectColors(writeBuffers(WATER, { colorMode: 'charge' }), [neutral, neutral, neutral]);
  });

  it('return to their element colours when only the colour mode changes', () => {
    const buffers = writeBuffers(WATER, { colorMode: 'speed' });
    const { O, H } = ELEMENT_COLORS;

    expectColors(writeBuffers(WATER, { colorMode: 'element' }, buffers), [O.fill, H.fill, H.fill]);
  });

  it.each([
    { highlightedAtoms: [1], expectedFlags: [1, 0, 1] },
    { highlightedAtoms: [], expectedFlags: [0, 0, 0] },
  ])(
    'are dimmed around highlightedAtoms $highlightedAtoms',
    ({ highlightedAtoms, expectedFlags }) => {
      const { atoms } = writeBuffers({ ...WATER, highlightedAtoms });

      const traits = listVectors({ data: atoms.traits, count: atoms.count });
      expect(traits.map(([, dimmedFlag]) => dimmedFlag)).toEqual(expectedFlags);
    }
  );

  it('are limited to the size of the uniform block', () => {
    expect(() => writeBuffers(buildScene(createLatticeRows(301)))).toThrow(
      'elements.length must be at most 300, got 301'
    );
  });
});

describe('sticks', () => {
  it('are solid for bonds and dashed for stretched bonds', () => {
    const pairs = { bonds: Uint16Array.of(0, 1), stretchedBonds: Uint16Array.of(0, 2) };
    const scene = { ...WATER, topology: { ...WATER.topology, ...pairs } };

    expect(listVectors(writeBuffers(scene).sticks)).toEqual([
      [0, 1, 0, 0],
      [0, 2, 1, 0],
    ]);
  });

  it('are solid for a marked pair that is bonded', () => {
    const { sticks } = writeBuffers(WATER, { markedBonds: [[1, 0]] });

    expect(listVectors(sticks)).toContainEqual([0, 1, 0, 1]);
  });

  it('are dashed for a marked pair that is not bonded', () => {
    const { sticks } = writeBuffers(WATER, { markedBonds: [[1, 2]] });

    expect(listVectors(sticks)).toContainEqual([1, 2, 1, 1]);
  });

  it('hold every bond of a densely packed system', () => {
    const scene = buildScene(createLatticeRows(300, 0.8));
    scene.topology.stretchedBonds = new Uint16Array(0);

    const pairs = listVectors(writeBuffers(scene).sticks).flatMap(stick => stick.slice(0, 2));

    expect(pairs.length).toBeGreaterThan(1000);
    expect(Uint16Array.from(pairs)).toEqual(scene.topology.bonds);
  });
});

it('skips the ring of an atom that no longer exists', () => {
  const { rings } = writeBuffers(WATER, { ringedAtoms: [2, 3] });

  expect(listVectors(rings)).toEqual([[2, 0, 0, 0]]);
});

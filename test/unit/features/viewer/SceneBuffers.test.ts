import { COLOR_RAMPS, ELEMENT_COLORS } from '@/constants/ViewerColors';
import { parseHexColor } from '@/src/features/viewer/scene/colors';
import { getBallRadius } from '@/src/features/viewer/scene/radii';
import type { SceneBuffers } from '@/src/features/viewer/scene/SceneBuffers';
import { createLatticeRows } from '@/test/support/chemistry';
import { listVectors, writeBuffers } from '@/test/support/sceneBuffers';
import { buildScene, WATER_ROWS } from '@/test/support/viewer';

const WATER = buildScene(WATER_ROWS);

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

  it('are smaller for Na⁺ than for Cl⁻ when space filling', () => {
    const scene = buildScene([
      ['Na', 0, 0, 0],
      ['Cl', 2.4, 0, 0],
    ]);

    const { atoms } = writeBuffers(scene, { representation: 'spaceFilling' });

    const radii = listVectors({ data: atoms.traits, count: 2 }).map(([, , radius]) => radius);
    expect(radii).toEqual([expect.closeTo(1.02), expect.closeTo(1.75)]);
  });

  it('are smaller for Na⁺ than for Cl⁻ as balls', () => {
    const scene = buildScene([
      ['Na', 0, 0, 0],
      ['Cl', 2.4, 0, 0],
    ]);

    const { atoms } = writeBuffers(scene);

    const radii = listVectors({ data: atoms.traits, count: 2 }).map(([, , radius]) => radius);
    expect(radii[0]).toBeLessThan(radii[1]);
  });

  it('are limited to the size of the uniform block', () => {
    expect(() => writeBuffers(buildScene(createLatticeRows(301)))).toThrow(
      'elements.length must be at most 300, got 301'
    );
  });
});

it('skips the ring of an atom that no longer exists', () => {
  const { rings } = writeBuffers(WATER, { ringedAtoms: [2, 3] });

  expect(listVectors(rings)).toEqual([[2, 0, 0, 0]]);
});

import type { AtomRow } from '@/src/chemistry/structure';
import { LOBE_FRAMES } from '@/src/features/viewer/scene/LonePairBuffer';
import type { Scene } from '@/src/store/scene';
import { listVectors, writeBuffers } from '@/test/support/sceneBuffers';
import { buildScene, WATER_ROWS } from '@/test/support/viewer';

const WATER = buildScene(WATER_ROWS);

describe('badges', () => {
  const carbonMonoxide = buildScene([
    ['C', 0, 0, 0],
    ['O', 1.13, 0, 0],
  ]);

  it('hold the charge of each ion', () => {
    const { badges } = writeBuffers(
      buildScene([
        ['Na', 0, 0, 0],
        ['Cl', 2.4, 0, 0],
      ])
    );

    expect(listVectors(badges)).toEqual([
      [0, 1, 0, 0],
      [1, -1, 0, 0],
    ]);
  });

  it('become signs on the balls among many ions', () => {
    const rows = Array.from({ length: 10 }, (_, index): AtomRow => [
      index % 2 === 0 ? 'Na' : 'Cl',
      2.6 * index,
      0,
      0,
    ]);

    const { badges } = writeBuffers(buildScene(rows));

    expect(listVectors(badges).map(([, , , onBallFlag]) => onBallFlag)).toEqual(Array(10).fill(1));
  });

  it('put one dot on the O of OH', () => {
    const { badges } = writeBuffers(buildScene(WATER_ROWS.slice(0, 2)));

    expect(listVectors(badges)).toEqual([[0, 0, 0, 0]]);
  });

  it('omit formal charges that cancel across a bond', () => {
    expect(writeBuffers(carbonMonoxide).badges.count).toBe(0);
  });

  it('hold every formal charge with showLonePairs', () => {
    const { badges } = writeBuffers(carbonMonoxide, { showLonePairs: true });

    expect(listVectors(badges).map(([, charge]) => charge)).toEqual([-1, 1]);
  });
});

describe('lone pairs', () => {
  function listLobes(scene: Scene, atomIndex: number) {
    const { atoms, shapes } = writeBuffers(scene, { showLonePairs: true }).lonePairs;
    return listVectors(atoms).flatMap(([atom, firstFrameAtom], index) => {
      const [frame, polarAngle, azimuth] = shapes.getInstance(index);
      return atom === atomIndex ? [{ firstFrameAtom, frame, polarAngle, azimuth }] : [];
    });
  }

  it('are hidden by default', () => {
    expect(writeBuffers(WATER).lonePairs.atoms.count).toBe(0);
  });

  it('lie above and below the plane of water', () => {
    expect(listLobes(WATER, 0)).toMatchObject([
      { frame: LOBE_FRAMES.bisector, azimuth: 0 },
      { frame: LOBE_FRAMES.bisector, azimuth: 180 },
    ]);
  });

  it('complete a tetrahedron around the Cl of HCl', () => {
    const lobes = listLobes(
      buildScene([
        ['Cl', 0, 0, 0],
        ['H', 1.27, 0, 0],
      ]),
      0
    );

    expect(lobes.map(lobe => 180 - lobe.polarAngle)).toEqual([109.5, 109.5, 109.5]);
  });

  it('are 120° from the equatorial F of ClF₃', () => {
    const scene = buildScene([
      ['Cl', 0, 0, 0],
      ['F', 1.7, 0, 0],
      ['F', 0, 1.6, 0],
      ['F', -1.7, 0, 0],
    ]);

    expect(listLobes(scene, 0)).toMatchObject([
      { firstFrameAtom: 2, polarAngle: 60, azimuth: 90 },
      { firstFrameAtom: 2, polarAngle: 60, azimuth: 270 },
    ]);
  });
});

describe('dipoles', () => {
  function listMoments(scene: Scene, partialCharges: number[] | null) {
    const { dipoles } = writeBuffers({ ...scene, partialCharges }, { showDipoles: true });
    return listVectors(dipoles.moments).map(moment => moment.slice(0, 3));
  }

  it('sum the partial charges times their positions', () => {
    expect(listMoments(WATER, [-0.6, 0.3, 0.3])).toEqual([[0, expect.closeTo(0.6 * 0.59, 5), 0]]);
  });

  it('ignore a residual net charge far from the origin', () => {
    const scene = buildScene([
      ['N', 30, 0, 0],
      ['N', 31.1, 0, 0],
    ]);

    expect(listMoments(scene, [0.02, 0.02])).toEqual([[expect.closeTo(0, 5), 0, 0]]);
  });

  it('wait for the partial charges', () => {
    expect(listMoments(WATER, null)).toEqual([]);
  });

  it('skip the ion pairs of a salt cluster', () => {
    const scene = buildScene([
      ['Na', 0, 0, 0],
      ['Cl', 2.7, 0, 0],
      ['Na', 2.7, 2.7, 0],
      ['Cl', 0, 2.7, 0],
    ]);

    expect(listMoments(scene, [1, -1, 1, -1])).toEqual([]);
  });
});

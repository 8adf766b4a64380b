import { SceneAnimations } from '@/src/features/viewer/scene/SceneAnimations';
import { EMPTY_SCENE, type Scene } from '@/src/store/scene';
import { buildScene, WATER_ROWS } from '@/test/support/viewer';

/** H–H distances in Å. */
const BONDED = 0.74;
const STRETCHED = 1;
const APART = 2;

function playScenes(scenes: Scene[]): SceneAnimations {
  const animations = new SceneAnimations();
  scenes.forEach((scene, index) => animations.updateScene(scene, scenes[index - 1] ?? EMPTY_SCENE));
  return animations;
}

function playHydrogenPair(distances: number[]): SceneAnimations {
  return playScenes(
    distances.map(x =>
      buildScene(
        [
          ['H', 0, 0, 0],
          ['H', x, 0, 0],
        ],
        { transition: 'motion' }
      )
    )
  );
}

describe('bond glows', () => {
  it('start when a bond forms', () => {
    const { glows } = playHydrogenPair([APART, STRETCHED, BONDED]);

    expect(glows).toEqual([{ firstAtom: 0, secondAtom: 1, kind: 'formed', progress: 0 }]);
  });

  it('start when a bond breaks', () => {
    expect(playHydrogenPair([BONDED, STRETCHED, APART]).glows).toMatchObject([{ kind: 'broken' }]);
  });

  it('ignore a vibration across the bond length limit', () => {
    expect(playHydrogenPair([BONDED, STRETCHED, BONDED, STRETCHED]).glows).toEqual([]);
  });

  it('ignore a collision that makes no bond', () => {
    expect(playHydrogenPair([APART, STRETCHED, APART]).glows).toEqual([]);
  });

  it('ignore the renumbering after a deletion', () => {
    const deletion = buildScene(WATER_ROWS.slice(1), { transition: 'edit' });

    expect(playScenes([buildScene(WATER_ROWS), deletion]).glows).toEqual([]);
  });

  it('end within a second', () => {
    const animations = playHydrogenPair([APART, BONDED]);

    expect([animations.advanceTime(100), animations.advanceTime(900)]).toEqual([true, false]);
  });
});

describe('scale-in', () => {
  it('applies only to the inserted atom', () => {
    const animations = playScenes([
      buildScene([WATER_ROWS[0], WATER_ROWS[2]]),
      buildScene(WATER_ROWS, { transition: 'edit' }),
    ]);

    expect(animations.newAtoms).toEqual({ start: 1, end: 2 });
  });

  it('runs from 0 to 1', () => {
    const animations = playScenes([buildScene(WATER_ROWS)]);
    expect(animations.getNewAtomScale()).toBeCloseTo(0);

    animations.advanceTime(1000);

    expect(animations.getNewAtomScale()).toBe(1);
  });
});

import type { AtomRow } from '@/src/chemistry/structure';
import { rotateOrientation, WORLD_ORIENTATION } from '@/src/features/viewer/camera/orientation';
import { DEFAULT_DISPLAY_OPTIONS } from '@/src/features/viewer/displayOptions';
import type { ViewInsets } from '@/src/features/viewer/types';
import { createLatticeRows } from '@/test/support/chemistry';
import {
  buildScene,
  createTestView,
  isInView,
  VIEW_CENTER,
  VIEW_SIZE,
  WATER_ROWS,
} from '@/test/support/viewer';

function shiftRows(rows: AtomRow[], offsetX: number): AtomRow[] {
  return rows.map(([element, x, y, z]) => [element, x + offsetX, y, z]);
}

describe('after a load', () => {
  it.each([1.5, 16])('shows all of 300 atoms spaced %s Å apart', spacing => {
    const rows = createLatticeRows(300, spacing);
    const view = createTestView(buildScene(rows));

    expect(rows.every((_, atomIndex) => isInView(view.projectAtom(atomIndex)))).toBe(true);
  });

  it('shows every corner of the box', () => {
    const view = createTestView(buildScene(WATER_ROWS, { boxLength: 20 }));
    const walls = [-10, 10];

    const corners = walls.flatMap(x => walls.flatMap(y => walls.map(z => [x, y, z] as const)));

    expect(corners.map(view.projectPosition).every(isInView)).toBe(true);
  });

  it('ignores an atom far from the rest', () => {
    const view = createTestView(buildScene([...WATER_ROWS, ['H', 500, 0, 0]]));

    expect(view.getPointsPerAngstrom()).toBeGreaterThan(50);
  });

  it('eases to the new scale', () => {
    const view = createTestView(buildScene(WATER_ROWS));
    const initialScale = view.getPointsPerAngstrom();

    view.publishAtoms(createLatticeRows(64), 'load');
    view.controller.drawFrame(16);
    const intermediateScale = view.getPointsPerAngstrom();
    view.finishAnimations();

    expect(intermediateScale).toBeLessThan(initialScale);
    expect(intermediateScale).toBeGreaterThan(view.getPointsPerAngstrom());
  });

  it('keeps the orientation when atoms are appended', () => {
    const view = createTestView(buildScene(WATER_ROWS));
    const { orientation } = view.camera;

    view.publishAtoms([...WATER_ROWS, ['C', 0, 0, 5]], 'load');

    expect(view.camera.orientation).toEqual(orientation);
  });
});

describe('after an edit', () => {
  it('stays still while a molecule is built atom by atom', () => {
    const view = createTestView(buildScene([]));
    const initialProjection = view.camera.getProjection();

    [1, 2, 3].forEach(atomCount => view.publishAtoms(WATER_ROWS.slice(0, atomCount), 'edit'));
    view.finishAnimations();

    expect(view.camera.getProjection()).toEqual(initialProjection);
  });

  it('reveals an atom added outside the view', () => {
    const view = createTestView(buildScene(WATER_ROWS));

    view.publishAtoms([...WATER_ROWS, ['C', 5, 0, 0]], 'edit');
    view.finishAnimations();

    expect(isInView(view.projectAtom(3))).toBe(true);
  });

  it("keeps the user's zoom although it hides atoms", () => {
    const rows = createLatticeRows(64);
    const view = createTestView(buildScene(rows));
    view.camera.zoomByFactor(3, VIEW_CENTER);
    const zoomedScale = view.getPointsPerAngstrom();

    view.publishAtoms(rows.slice(0, -1), 'edit');
    view.finishAnimations();

    expect(view.getPointsPerAngstrom()).toBe(zoomedScale);
  });
});

describe('during motion without a box', () => {
  it.each([0.05, 3, 30])('keeps a molecule in view that moves %s Å a frame', stepLength => {
    const view = createTestView(buildScene(WATER_ROWS));

    for (let frame = 1; frame <= 100; frame++) {
      view.publishAtoms(shiftRows(WATER_ROWS, frame * stepLength), 'motion');
      view.controller.drawFrame(16);
      expect(isInView(view.projectAtom(0))).toBe(true);
    }
  });

  it('keeps a scale above 20 pt per Å while an atom leaves', () => {
    const view = createTestView(buildScene([...WATER_ROWS, ['H', 2, 0, 0]]));

    for (let x = 2; x < 100; x += 0.25) {
      view.publishAtoms([...WATER_ROWS, ['H', x, 0, 0]], 'motion');
      view.controller.drawFrame(16);
      expect(view.getPointsPerAngstrom()).toBeGreaterThan(20);
    }
  });

  it('follows one of two molecules that fly apart', () => {
    const createPair = (x: number) => [...shiftRows(WATER_ROWS, x), ...shiftRows(WATER_ROWS, -x)];
    const view = createTestView(buildScene(createPair(2)));

    for (let x = 2; x < 50; x += 0.25) {
      view.publishAtoms(createPair(x), 'motion');
      view.controller.drawFrame(16);
    }

    expect([0, 3].map(view.projectAtom).filter(isInView)).toHaveLength(1);
  });

  it('does not zoom with a vibration', () => {
    const view = createTestView(buildScene(createLatticeRows(27, 2.1)));
    const initialScale = view.getPointsPerAngstrom();

    view.publishAtoms(createLatticeRows(27, 1.9), 'motion');
    view.finishAnimations();

    expect(view.getPointsPerAngstrom()).toBeCloseTo(initialScale);
  });
});

it('stays on the box during motion', () => {
  const view = createTestView(buildScene(WATER_ROWS, { boxLength: 20 }));

  view.publishAtoms(shiftRows(WATER_ROWS, 8), 'motion');
  view.finishAnimations();

  expect(view.controller.getViewCenter()).toEqual([0, 0, 0]);
});

describe('followedAtoms', () => {
  it('centres on the atoms as they move', () => {
    const view = createTestView(buildScene(WATER_ROWS, { boxLength: 20 }));

    view.store.setState({ followedAtoms: [0] });
    view.publishAtoms(shiftRows(WATER_ROWS, 8), 'motion');
    view.finishAnimations();

    expect(view.controller.getViewCenter()).toEqual([8, 0, 0]);
  });

  it('ignores indices that the scene does not have', () => {
    const view = createTestView(buildScene(WATER_ROWS, { boxLength: 20 }));

    view.store.setState({ followedAtoms: [7] });
    view.finishAnimations();

    expect(view.controller.getViewCenter()).toEqual([0, 0, 0]);
  });

  describe('in a wide, low view', () => {
    const FREE_HEIGHT = 160;
    const CHAIN_ROWS = [-4, -2, 0, 2, 4].map((x): AtomRow => ['C', x, 0, 0]);

    function createLowView() {
      const followedAtoms = [...CHAIN_ROWS.keys()];
      const view = createTestView(buildScene(CHAIN_ROWS, { followedAtoms }));
      const bottomInset = VIEW_SIZE.height - FREE_HEIGHT;
      view.controller.setOptions({ ...DEFAULT_DISPLAY_OPTIONS, bottomInset });
      view.controller.alignWithAxes();
      view.finishAnimations();
      return view;
    }

    it('spreads a horizontal chain over most of the width', () => {
      const view = createLowView();

      expect(view.projectAtom(4).x - view.projectAtom(0).x).toBeGreaterThan(0.6 * VIEW_SIZE.width);
    });

    it('keeps the chain in view when the user turns it upright', () => {
      const view = createLowView();

      view.controller.camera.orientation = rotateOrientation(WORLD_ORIENTATION, {
        roll: Math.PI / 2,
      });
      view.finishAnimations();

      expect(Math.abs(view.projectAtom(4).y - view.projectAtom(0).y)).toBeLessThan(FREE_HEIGHT);
    });

    it('keeps an atom that leaves downward above the inset', () => {
      const view = createLowView();

      view.publishAtoms([...CHAIN_ROWS.slice(0, 4), ['C', 0, -8, 0]], 'motion');
      view.finishAnimations();

      expect(view.projectAtom(0).y).toBeGreaterThan(0);
      expect(view.projectAtom(4).y).toBeLessThan(FREE_HEIGHT);
    });
  });

  it('ends with fitView', () => {
    const view = createTestView(buildScene(WATER_ROWS, { boxLength: 20, followedAtoms: [1] }));

    view.controller.fitView();
    view.finishAnimations();

    expect(view.controller.getViewCenter()).toEqual([0, 0, 0]);
  });
});

describe('alignmentAtoms', () => {
  const rows: AtomRow[] = [
    ['C', 0, 0, 0],
    ['C', 2, 0, 2],
    ['C', 0, 2, 2],
  ];

  function publishMotion(view: ReturnType<typeof createTestView>) {
    for (let frameIndex = 0; frameIndex < 500; frameIndex++) {
      view.publishAtoms(rows, 'motion');
    }
  }

  it('turns the camera to the normal of their plane', () => {
    const view = createTestView(buildScene(rows, { alignmentAtoms: [0, 1, 2] }));
    view.controller.alignWithAxes();

    publishMotion(view);

    const expectedNormal = [-1, -1, 1].map(value => expect.closeTo(value / Math.sqrt(3), 1));
    expect(view.camera.orientation.back).toEqual(expectedNormal);
  });

  it('turns their long axis across the screen', () => {
    const view = createTestView(buildScene(rows, { alignmentAtoms: [1, 2] }));
    view.controller.alignWithAxes();

    publishMotion(view);

    expect(view.projectAtom(1).y).toBeCloseTo(view.projectAtom(2).y);
  });

  it('resets the orientation when the same atoms are loaded in other positions', () => {
    const loadedScene = buildScene(rows.map(([element, x, y, z]) => [element, -x, y, z]));
    const view = createTestView(buildScene(rows, { alignmentAtoms: [0, 1, 2] }));
    publishMotion(view);

    view.store.setState(loadedScene);

    expect(view.camera.orientation).toEqual(createTestView(loadedScene).camera.orientation);
  });

  it('resets the orientation when they are set on a reload of the same atoms', () => {
    const loadedScene = buildScene(rows, { alignmentAtoms: [0, 1, 2] });
    const view = createTestView(buildScene(rows));
    view.controller.alignWithAxes();

    view.store.setState(loadedScene);

    expect(view.camera.orientation).toEqual(createTestView(loadedScene).camera.orientation);
  });

  it('keeps an orientation that the user chose', () => {
    const view = createTestView(buildScene(rows, { alignmentAtoms: [0, 1, 2] }));
    view.camera.rotateByDrag({ x: 50, y: 0 });
    const { orientation } = view.camera;

    publishMotion(view);

    expect(view.camera.orientation).toBe(orientation);
  });
});

describe('insets', () => {
  function createInsetView(rows: AtomRow[], insets: Partial<ViewInsets>) {
    const view = createTestView(buildScene(rows));
    view.controller.setOptions({ ...DEFAULT_DISPLAY_OPTIONS, ...insets });
    view.finishAnimations();
    return view;
  }

  it('centres the system above the bottom inset', () => {
    const view = createInsetView([['C', 0, 0, 0]], { bottomInset: 200 });

    expect(view.projectAtom(0)).toMatchObject({ x: 200, y: 150 });
  });

  it('fits a large system between the side insets', () => {
    const rows = createLatticeRows(125);
    const view = createInsetView(rows, { leftInset: 150, rightInset: 50 });

    const xValues = rows.map((_, atomIndex) => view.projectAtom(atomIndex).x);

    expect(Math.min(...xValues)).toBeGreaterThan(150);
    expect(Math.max(...xValues)).toBeLessThan(350);
  });

  it('keeps a small molecule in the middle beside a side inset', () => {
    const view = createInsetView([['C', 0, 0, 0]], { rightInset: 60 });

    expect(view.projectAtom(0)).toMatchObject(VIEW_CENTER);
  });

  it('reveals an atom added under a side inset', () => {
    const view = createInsetView([['C', 0, 0, 0]], { rightInset: 100 });
    view.controller.alignWithAxes();

    view.publishAtoms(
      [
        ['C', 0, 0, 0],
        ['C', 2.5, 0, 0],
      ],
      'edit'
    );
    view.finishAnimations();

    expect(view.projectAtom(1).x).toBeLessThan(300);
  });
});

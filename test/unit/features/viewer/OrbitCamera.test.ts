import { computeDotProduct, computeLength } from '@/src/chemistry/vector';
import { rotateOrientation } from '@/src/features/viewer/camera/orientation';
import { buildScene, createTestView, VIEW_CENTER } from '@/test/support/viewer';

function createBoxView() {
  return createTestView(buildScene([], { boxLength: 20 }));
}

describe('rotation', () => {
  it('moves the near side with the finger', () => {
    const view = createBoxView();
    const nearPosition = view.camera.orientation.back;

    view.camera.rotateByDrag({ x: 40, y: 40 });

    expect(view.projectPosition(nearPosition).x).toBeGreaterThan(VIEW_CENTER.x);
    expect(view.projectPosition(nearPosition).y).toBeGreaterThan(VIEW_CENTER.y);
  });

  it('turns the scene clockwise for a positive roll', () => {
    const view = createBoxView();
    const topPosition = view.camera.orientation.up;

    view.camera.orientation = rotateOrientation(view.camera.orientation, { roll: 0.5 });

    expect(view.projectPosition(topPosition).x).toBeGreaterThan(VIEW_CENTER.x);
  });

  it('keeps the axes orthonormal over 10,000 drags', () => {
    const { camera } = createBoxView();

    for (let index = 0; index < 10_000; index++) {
      camera.rotateByDrag({ x: 17, y: -11 });
    }

    expect(computeLength(camera.orientation.up)).toBeCloseTo(1, 12);
    expect(computeDotProduct(camera.orientation.right, camera.orientation.back)).toBeCloseTo(0, 12);
  });

  it('continues after a fling and stops within 2 s', () => {
    const { camera } = createBoxView();
    const { orientation } = camera;

    camera.setInertia({ x: 2000, y: 0 });

    expect([camera.advanceTime(16), camera.advanceTime(2000)]).toEqual([true, false]);
    expect(camera.orientation).not.toEqual(orientation);
  });
});

describe('zoom', () => {
  it('keeps the focal point fixed', () => {
    const view = createBoxView();
    const focalPoint = { x: 280, y: 200 };
    const { position } = view.controller.pickAtom(focalPoint);

    view.camera.zoomByFactor(3, focalPoint);

    expect(view.projectPosition(position)).toMatchObject({
      x: expect.closeTo(280),
      y: expect.closeTo(200),
    });
  });

  it('returns to the centre when zoomed back out elsewhere', () => {
    const view = createBoxView();

    view.camera.zoomByFactor(4, { x: 280, y: 200 });
    view.camera.zoomByFactor(0.25, { x: 50, y: 400 });

    expect(computeLength(view.controller.getViewCenter())).toBeCloseTo(0);
  });

  it('stops when 2 Å span the view', () => {
    const view = createBoxView();

    view.camera.zoomByFactor(1e6, VIEW_CENTER);

    expect(view.getPointsPerAngstrom()).toBeCloseTo(200);
  });

  it('stops at a quarter of the fitted scale', () => {
    const view = createBoxView();
    const fittedScale = view.getPointsPerAngstrom();

    view.camera.zoomByFactor(0, VIEW_CENTER);

    expect(view.getPointsPerAngstrom()).toBeCloseTo(fittedScale / 4);
  });

  it('is reset by fitView', () => {
    const view = createBoxView();
    const fittedProjection = view.camera.getProjection();
    view.camera.zoomByFactor(3, { x: 280, y: 200 });

    view.controller.fitView();
    view.finishAnimations();

    expect(view.camera.getProjection()).toEqual(fittedProjection);
  });
});

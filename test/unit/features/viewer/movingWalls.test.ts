import { buildScene, createTestView, WATER_ROWS } from '@/test/support/viewer';

/** Returns the factor by which the view's scale changes when the walls move from 20 Å. */
function computeZoomChange(boxLength: number): number {
  const view = createTestView(buildScene(WATER_ROWS, { boxLength: 20 }));
  const initialScale = view.getPointsPerAngstrom();
  view.store.setState({ boxLength, transition: 'motion' });
  view.finishAnimations();
  return view.getPointsPerAngstrom() / initialScale;
}

it('keeps the scale while the walls move in', () => {
  expect(computeZoomChange(15)).toBe(1);
});

it('zooms out to keep walls in view that move out', () => {
  expect(computeZoomChange(25)).toBeLessThanOrEqual(20 / 25);
});

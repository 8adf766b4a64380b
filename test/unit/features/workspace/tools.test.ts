import { computePushSpeed, computePushVelocity } from '@/src/features/workspace/tools';

it('pushes with 1 Å/ps per 10 pt', () => {
  expect(computePushSpeed({ translation: { x: 30, y: -40 } })).toBe(5);
});

it('caps a push at 50 Å/ps', () => {
  expect(computePushSpeed({ translation: { x: 0, y: 700 } })).toBe(50);
});

it('pushes along the displacement', () => {
  const velocity = computePushVelocity({ translation: { x: 120, y: 0 }, displacement: [0, 0, 2] });

  expect(velocity).toEqual([0, 0, 12]);
});

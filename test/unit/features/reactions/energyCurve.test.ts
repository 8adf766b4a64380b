import { computeEnergyCurve } from '@/src/features/reactions/energyCurve';

it('is empty without samples', () => {
  expect(computeEnergyCurve([])).toEqual([]);
});

it('is relative to the reactants', () => {
  const curve = computeEnergyCurve([...Array(60).fill(-50), ...Array(41).fill(-52)]);

  expect(curve[0]).toEqual({ timePs: 0, energyEv: 0 });
  expect(curve[curve.length - 1]).toEqual({ timePs: 0.5, energyEv: -2 });
});

it('averages out vibrations', () => {
  const energiesEv = Array.from({ length: 100 }, (_, index) => (index % 2 === 0 ? 1 : -1));

  const magnitudesEv = computeEnergyCurve(energiesEv).map(point => Math.abs(point.energyEv));

  expect(Math.max(...magnitudesEv)).toBeLessThan(0.1);
});

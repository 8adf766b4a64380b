import { findPointAt } from '@/src/components/ui/chartData';
import {
  createSpectrumChart,
  findStrongestPeakIndex,
  findTappedPeakIndex,
} from '@/src/features/molecule/spectrum';

const PEAKS = [
  { wavenumber: 1400, intensity: 10 },
  { wavenumber: 1700, intensity: 0 },
  { wavenumber: 1753, intensity: 300 },
];

it('transmits 10% at the strongest peak', () => {
  const [series] = createSpectrumChart(PEAKS).series;

  expect(findPointAt(series, 1753)?.y).toBeCloseTo(10);
});

it('stays flat when the only intensity is numerical noise', () => {
  const [{ points }] = createSpectrumChart([{ wavenumber: 2330, intensity: 1e-6 }]).series;

  expect(new Set(points.map(point => point.y))).toEqual(new Set([100]));
});

it('widens the axis for modes outside 500 to 4000 cm⁻¹', () => {
  const peaks = [250, 4160].map(wavenumber => ({ wavenumber, intensity: 1 }));

  expect(createSpectrumChart(peaks).xAxis.range).toEqual({ min: 150, max: 4260 });
});

it('gives a tap beside a strong peak to that peak', () => {
  expect(findTappedPeakIndex(PEAKS, 1700)).toBe(2);
});

it('gives a tap on a separate weak peak to that peak', () => {
  expect(findTappedPeakIndex(PEAKS, 1430)).toBe(0);
});

it('prefers a peak in the usual range to a stronger one below it', () => {
  expect(findStrongestPeakIndex([{ wavenumber: 210, intensity: 900 }, ...PEAKS])).toBe(3);
});

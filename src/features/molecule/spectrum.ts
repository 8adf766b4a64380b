import { sumValues } from '@/src/chemistry/sum';
import type { ChartData } from '@/src/components/ui/chartData';
import type { Vibration } from '@/src/simulation/experiments/vibrations/analyzeVibrations';

type Peak = Pick<Vibration, 'wavenumber' | 'intensity'>;

// Wavenumbers are in cm⁻¹, and intensities in km/mol.
const USUAL_RANGE = { min: 500, max: 4000 };
const WAVENUMBER_TICKS = [
  { value: 1000, label: '1000 cm⁻¹' },
  { value: 2000, label: '2000' },
  { value: 3000, label: '3000' },
  { value: 4000, label: '4000' },
];
const RANGE_MARGIN = 100;
const SAMPLE_SPACING = 10;
const PEAK_HALF_WIDTH = 16;
/** About half of a fingertip on the chart. */
const TAP_RADIUS = 100;
/** The strongest peak fills the chart only from this intensity, so noise is not magnified. */
const MIN_FULL_SCALE_INTENSITY = 20;
const MIN_ACTIVE_INTENSITY = 0.05;

export function isInfraredActive(peak: Peak): boolean {
  return peak.intensity >= MIN_ACTIVE_INTENSITY;
}

/** Returns the transmittance of Lorentzian peaks, with an absorbance of at most 1. */
export function createSpectrumChart(peaks: readonly Peak[]): ChartData {
  const centers = peaks.map(peak => Math.round(peak.wavenumber));
  const min = Math.max(0, Math.min(USUAL_RANGE.min, Math.min(...centers) - RANGE_MARGIN));
  const max = Math.max(USUAL_RANGE.max, Math.max(...centers) + RANGE_MARGIN);
  const grid = Array.from(
    { length: 1 + (max - min) / SAMPLE_SPACING },
    (_, index) => max - index * SAMPLE_SPACING
  );
  const wavenumbers = [...new Set([...grid, ...centers])].sort((a, b) => a - b);
  const activePeaks = peaks.filter(isInfraredActive);
  const absorptions = wavenumbers.map(wavenumber => computeAbsorption(activePeaks, wavenumber));
  const fullScale = Math.max(MIN_FULL_SCALE_INTENSITY, ...absorptions);
  const points = wavenumbers.map((x, index) => ({
    x,
    y: 100 * 10 ** (-absorptions[index] / fullScale),
  }));
  return {
    title: 'Infrared spectrum',
    xAxis: {
      label: 'Wavenumber',
      unit: 'cm⁻¹',
      range: { min, max },
      ticks: WAVENUMBER_TICKS,
      isReversed: true,
    },
    yAxis: { label: 'Transmittance', unit: '%', range: { min: 0, max: 100 } },
    series: [{ label: 'Transmittance', color: 'accent', points }],
  };
}

function computeAbsorption(peaks: readonly Peak[], wavenumber: number): number {
  return sumValues(
    peaks.map(
      peak => peak.intensity / (1 + ((wavenumber - peak.wavenumber) / PEAK_HALF_WIDTH) ** 2)
    )
  );
}

/** Prefers a peak within USUAL_RANGE, below which a textbook's spectrum shows nothing. */
export function findStrongestPeakIndex(peaks: readonly Peak[]): number {
  const usualPeaks = peaks.filter(peak => peak.wavenumber >= USUAL_RANGE.min);
  const candidates = usualPeaks.length > 0 ? usualPeaks : peaks;
  return peaks.indexOf(candidates[findMaxIndex(candidates.map(peak => peak.intensity))]);
}

/** Returns the peak that a tap at `wavenumber` means: the nearest, unless a close one is stronger. */
export function findTappedPeakIndex(peaks: readonly Peak[], wavenumber: number): number {
  return findMaxIndex(
    peaks.map(
      peak =>
        Math.log10(peak.intensity + MIN_ACTIVE_INTENSITY) -
        ((peak.wavenumber - wavenumber) / TAP_RADIUS) ** 2
    )
  );
}

function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

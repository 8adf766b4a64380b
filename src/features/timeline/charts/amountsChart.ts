import { sumValues } from '@/src/chemistry/sum';
import type { SeriesStyle } from '@/src/components/ui/chartData';
import { listSummaries, type Recording } from '@/src/engine/recording/recording';
import type { SampleSummary } from '@/src/engine/recording/sample';
import { convertStepsToPs } from '@/src/simulation/units';

import { getSpeciesCount, selectPlottedSpecies } from './plottedSpecies';
import { createTimeAxis, findReadoutSummary, type TimelineChart } from './timelineChart';

interface AmountCurve extends SeriesStyle {
  getCount(summary: SampleSummary): number;
}

export function createAmountsChart(recording: Recording): TimelineChart {
  const summaries = listSummaries(recording);
  const curves = dashCoincidentCurves(listCurves(summaries), summaries);
  return {
    title: 'Amounts over time',
    ...createTimeAxis(recording),
    yAxis: { label: 'Amount', unit: 'molecules', isInteger: true },
    baselineY: 0,
    series: curves.map(({ getCount, ...curve }) => ({
      ...curve,
      shape: 'steps',
      points: summaries.map(summary => ({
        x: convertStepsToPs(summary.step),
        y: getCount(summary),
      })),
    })),
    getLegend(readout) {
      const summary = findReadoutSummary(recording, readout);
      return curves.map(({ getCount, ...curve }) => ({
        ...curve,
        valueText: `${getCount(summary)}`,
      }));
    },
  };
}

/** The species without a colour of their own share one curve. */
function listCurves(summaries: readonly SampleSummary[]): AmountCurve[] {
  const speciesList = selectPlottedSpecies(summaries);
  const curves = speciesList.map(({ key, label, color }): AmountCurve => ({
    label,
    color,
    getCount: summary => getSpeciesCount(summary, key),
  }));
  const plottedKeys = new Set(speciesList.map(species => species.key));
  const countOthers = ({ amounts }: SampleSummary) =>
    sumValues(amounts.map(({ key, count }) => (plottedKeys.has(key) ? 0 : count)));
  return summaries.some(summary => countOthers(summary) > 0)
    ? [...curves, { label: 'Others', color: 'textMuted', isDashed: true, getCount: countOthers }]
    : curves;
}

/** Earlier curves are drawn on top, so one that equals a later curve would hide it if solid. */
function dashCoincidentCurves(
  curves: readonly AmountCurve[],
  summaries: readonly SampleSummary[]
): AmountCurve[] {
  return curves.map((curve, index) => {
    const isCoincident = (other: AmountCurve) =>
      summaries.every(summary => other.getCount(summary) === curve.getCount(summary));
    return curves.slice(index + 1).some(isCoincident) ? { ...curve, isDashed: true } : curve;
  });
}

import { formatPressure } from '@/src/chemistry/labels';
import type { SeriesStyle } from '@/src/components/ui/chartData';
import { computeMeanPressure, type MeanPressure } from '@/src/engine/recording/averages';
import { listSummaries, type Recording } from '@/src/engine/recording/recording';
import { convertStepsToPs } from '@/src/simulation/units';

import {
  createTimeAxis,
  findReadoutSummary,
  MISSING_VALUE_TEXT,
  type TimelineChart,
} from './timelineChart';

const CURVES: (SeriesStyle & { name: keyof MeanPressure })[] = [
  { name: 'measuredBar', label: 'On the walls', color: 'accent' },
  { name: 'idealBar', label: 'Ideal gas', color: 'textMuted', isDashed: true },
];

/** Returns null until the run has been in a box for long enough to have a pressure. */
export function createPressureChart(recording: Recording): TimelineChart | null {
  const summaries = listSummaries(recording);
  const pressures = summaries.map(summary => computeMeanPressure(recording, summary));
  if (pressures.every(pressure => pressure === null)) {
    return null;
  }
  return {
    title: 'Pressure over time',
    ...createTimeAxis(recording),
    yAxis: { label: 'Average pressure', unit: 'bar' },
    baselineY: 0,
    series: CURVES.map(({ name, ...curve }) => ({
      ...curve,
      points: summaries.map(({ step }, index) => ({
        x: convertStepsToPs(step),
        y: pressures[index]?.[name] ?? null,
      })),
    })),
    getLegend(readout) {
      const pressure = computeMeanPressure(recording, findReadoutSummary(recording, readout));
      return CURVES.map(({ name, ...curve }) => ({
        ...curve,
        valueText: pressure ? formatPressure(pressure[name]) : MISSING_VALUE_TEXT,
      }));
    },
  };
}

import type { SeriesStyle } from '@/src/components/ui/chartData';
import { listMeanEnergies } from '@/src/engine/recording/averages';
import { listSummaries, type Recording } from '@/src/engine/recording/recording';
import type { SampleSummary } from '@/src/engine/recording/sample';
import { computeTemperature } from '@/src/simulation/kinetics';
import { convertStepsToPs } from '@/src/simulation/units';

import { createTimeAxis, findReadoutSummary, type TimelineChart } from './timelineChart';

const MIN_SPAN_K = 20;

const TEMPERATURE: SeriesStyle = { label: 'Temperature', color: 'orange' };
const TARGET: SeriesStyle = { label: 'Held at', color: 'textMuted', isDashed: true };

export function createTemperatureChart(recording: Recording): TimelineChart {
  const points = listMeanEnergies(recording).map(({ step, kineticEnergyEv }) => ({
    x: convertStepsToPs(step),
    y: computeTemperature(kineticEnergyEv, recording.elements.length),
  }));
  const targetPoints = listSummaries(recording).map(summary => ({
    x: convertStepsToPs(summary.step),
    y: getTargetK(summary),
  }));
  const hasTarget = targetPoints.some(point => point.y !== null);

  return {
    title: 'Temperature over time',
    ...createTimeAxis(recording),
    yAxis: { label: 'Temperature', unit: 'K', minSpan: MIN_SPAN_K },
    series: [
      { ...TEMPERATURE, points },
      ...(hasTarget ? [{ ...TARGET, points: targetPoints }] : []),
    ],
    getLegend(readout) {
      const targetK = getTargetK(findReadoutSummary(recording, readout));
      return [
        { ...TEMPERATURE, valueText: `${readout.temperatureK.toFixed(0)} K` },
        ...(targetK === null ? [] : [{ ...TARGET, valueText: `${targetK} K` }]),
      ];
    },
  };
}

function getTargetK({ settings }: SampleSummary): number | null {
  return settings.isInsulated ? null : settings.targetTemperature;
}

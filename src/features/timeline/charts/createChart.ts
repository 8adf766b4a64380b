import type { Recording } from '@/src/engine/recording/recording';
import type { EnergyUnit } from '@/src/simulation/energyUnits';

import { createAmountsChart } from './amountsChart';
import { createEnergyChart } from './energyChart';
import { createPressureChart } from './pressureChart';
import { createSpeedsChart } from './speedsChart';
import { createTemperatureChart } from './temperatureChart';
import type { TimelineChart } from './timelineChart';

export const CHART_NAMES = ['Amounts', 'Energy', 'Temperature', 'Pressure', 'Speeds'] as const;
export type ChartName = (typeof CHART_NAMES)[number];

/** Only Speeds depends on `step`. Returns null when the run has no pressure or too few molecules. */
export function createChart(
  name: ChartName,
  recording: Recording,
  energyUnit: EnergyUnit,
  step: number
): TimelineChart | null {
  switch (name) {
    case 'Amounts':
      return createAmountsChart(recording);
    case 'Energy':
      return createEnergyChart(recording, energyUnit);
    case 'Temperature':
      return createTemperatureChart(recording);
    case 'Pressure':
      return createPressureChart(recording);
    case 'Speeds':
      return createSpeedsChart(recording, step);
  }
}

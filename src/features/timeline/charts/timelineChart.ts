import type { ChartData, LegendEntry } from '@/src/components/ui/chartData';
import { findSummary, type Recording } from '@/src/engine/recording/recording';
import type { SampleSummary } from '@/src/engine/recording/sample';
import { convertPsToSteps, convertStepsToPs } from '@/src/simulation/units';
import type { Readout } from '@/src/store/workspace';

import { listSettingMarks } from './settingMarks';

export interface TimelineChart extends ChartData {
  /** Explains curves that the legend does not list. */
  note?: string;
  /** Returns the legend for the moment of `readout`, which is the header's. */
  getLegend(readout: Readout): LegendEntry[];
}

/** Stands in a legend for a value that is unknown. */
export const MISSING_VALUE_TEXT = '–';

/** Returns an x axis over the whole run, with a mark at each change of settings and each spark. */
export function createTimeAxis(recording: Recording): Pick<ChartData, 'xAxis' | 'marks'> {
  const min = convertStepsToPs(recording.checkpoints[0].step);
  const max = convertStepsToPs(recording.lastStep);
  const sparkMarks = recording.sparkSteps.map(step => ({
    x: convertStepsToPs(step),
    label: 'spark',
  }));
  return {
    xAxis: { label: 'Time', unit: 'ps', range: { min, max } },
    marks: [...listSettingMarks(recording), ...sparkMarks].sort((a, b) => a.x - b.x),
  };
}

export function findReadoutSummary(recording: Recording, { timePs }: Readout): SampleSummary {
  return findSummary(recording, convertPsToSteps(timePs));
}

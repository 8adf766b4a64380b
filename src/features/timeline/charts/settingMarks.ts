import { pairs } from 'd3-array';

import { formatCharge } from '@/src/chemistry/labels';
import type { ChartMark } from '@/src/components/ui/chartData';
import { listSummaries, type Recording } from '@/src/engine/recording/recording';
import type { RecordedSettings, SampleSummary } from '@/src/engine/recording/sample';
import { convertPsToSteps, convertStepsToPs } from '@/src/simulation/units';

/** Changes of one setting share a mark when they are closer than this fraction of the run. */
const MERGE_FRACTION = 0.03;
const MIN_MERGE_STEPS = convertPsToSteps(0.1);

type SettingFormatter = (settings: RecordedSettings) => string;

const SETTING_FORMATTERS: SettingFormatter[] = [
  ({ isInsulated, targetTemperature }) => (isInsulated ? 'insulated' : `to ${targetTemperature} K`),
  ({ boxEnabled, boxLength }) => (boxEnabled ? `box ${Number(boxLength.toFixed(1))} Å` : 'no box'),
  ({ charge }) => `charge ${formatCharge(charge)}`,
];

/** A drag of the slider or a stroke of the piston is one mark: at its start, with its final value. */
export function listSettingMarks(recording: Recording): ChartMark[] {
  const summaries = listSummaries(recording);
  const mergeSteps = Math.max(
    MIN_MERGE_STEPS,
    MERGE_FRACTION * (recording.lastStep - summaries[0].step)
  );
  const changes = pairs(summaries).filter(([before, after]) => before.settings !== after.settings);
  return SETTING_FORMATTERS.flatMap(formatSetting =>
    listMarks(changes, formatSetting, mergeSteps)
  ).sort((a, b) => a.x - b.x);
}

function listMarks(
  changes: [SampleSummary, SampleSummary][],
  formatSetting: SettingFormatter,
  mergeSteps: number
): ChartMark[] {
  const marks: ChartMark[] = [];
  let lastChangeStep = -Infinity;
  for (const [before, after] of changes) {
    const label = formatSetting(after.settings);
    if (label === formatSetting(before.settings)) {
      continue;
    }
    if (before.step - lastChangeStep <= mergeSteps) {
      marks[marks.length - 1].label = label;
    } else {
      marks.push({ x: convertStepsToPs(after.settingsStep), label });
    }
    lastChangeStep = after.step;
  }
  return marks;
}

import type { ReactNode } from 'react';

import { ChartExport } from '@/src/components/ui/ChartExport';
import type { Recording } from '@/src/engine/recording/recording';
import { selectReadout, useWorkspaceStore } from '@/src/store/workspace';

import type { ChartName } from '../charts/createChart';
import { useChart } from '../hooks/useChart';
import { describeMixture, describeNetReaction } from '../logRows';

interface RunChartExportProps {
  recording: Recording;
  chartName: ChartName;
  /** Shown when the run has no data for the chart. */
  emptyState?: ReactNode;
}

/** A `ChartExport` of one of the Timeline's charts, captioned with what reacted. */
export function RunChartExport({ recording, chartName, emptyState }: RunChartExportProps) {
  const chart = useChart(chartName, recording);
  const readout = useWorkspaceStore(selectReadout);
  const subject = describeNetReaction(recording) ?? describeMixture(recording);

  if (chart === null) {
    return emptyState;
  }
  return (
    <ChartExport
      chart={chart}
      caption={chart.note ? `${subject} · Curves: ${chart.note}` : subject}
      // The other legends give values at the cursor, which the picture does not show.
      legend={chartName === 'Speeds' ? chart.getLegend(readout) : undefined}
      baseName={`bondfire-${chartName.toLowerCase()}`}
    />
  );
}

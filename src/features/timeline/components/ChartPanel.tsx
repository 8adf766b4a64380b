import type { ReactNode } from 'react';

import { ChartCard } from '@/src/components/ui/ChartCard';
import { formatAxisTitle } from '@/src/components/ui/chartData';
import type { Recording } from '@/src/engine/recording/recording';
import { selectReadout, useWorkspaceStore } from '@/src/store/workspace';

import type { ChartName } from '../charts/createChart';
import { useChart } from '../hooks/useChart';
import { EnergyUnitButton, InsulatedSwitch } from './ChartControls';
import { MissingChartState } from './ChartStates';

const CONTROLS: Partial<Record<ChartName, ReactNode>> = {
  Energy: <EnergyUnitButton />,
  Temperature: <InsulatedSwitch />,
};

export function ChartPanel({ name, recording }: { name: ChartName; recording: Recording }) {
  const chart = useChart(name, recording);
  const readout = useWorkspaceStore(selectReadout);
  const cursorTimePs = useWorkspaceStore(state => state.recordedFrame?.timePs);

  if (chart === null) {
    return <MissingChartState name={name} />;
  }
  return (
    <ChartCard
      chart={chart}
      title={chart.note && `${formatAxisTitle(chart.yAxis)} · ${chart.note}`}
      legend={chart.getLegend(readout)}
      cursorX={name === 'Speeds' ? undefined : cursorTimePs}
      accessory={CONTROLS[name]}
    />
  );
}

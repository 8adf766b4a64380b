import { useState } from 'react';

import { ChipRow } from '@/src/components/ui/ChipRow';
import { ListRow } from '@/src/components/ui/ListRow';
import { useTheme } from '@/src/context/theme';
import { CHART_NAMES, type ChartName } from '@/src/features/timeline/charts/createChart';
import { MissingChartState } from '@/src/features/timeline/components/ChartStates';
import { RunChartExport } from '@/src/features/timeline/components/RunChartExport';
import { selectChartableRecording } from '@/src/store/recording';
import { useWorkspaceStore } from '@/src/store/workspace';

import { ViewExport, type ViewExportProps } from './ViewExport';

type ShareTab = 'View' | ChartName;

const TABS = (['View', ...CHART_NAMES] as const).map(name => ({ value: name, label: name }));

interface ShareOptionsProps extends ViewExportProps {
  onShareSetup: () => void;
}

/** The content of the Share sheet: the view and the set-up, and after a run a tab for each chart. */
export function ShareOptions({ onShareSetup, ...viewProps }: ShareOptionsProps) {
  const { scheme } = useTheme();
  const recording = useWorkspaceStore(selectChartableRecording);
  const [tab, setTab] = useState<ShareTab>('View');

  return (
    <>
      {recording && <ChipRow options={TABS} value={tab} onChange={setTab} />}
      {recording && tab !== 'View' ? (
        <RunChartExport
          recording={recording}
          chartName={tab}
          emptyState={<MissingChartState name={tab} />}
        />
      ) : (
        <>
          <ViewExport key={scheme} {...viewProps} />
          <ListRow
            icon="hexagon"
            title="Set-up"
            subtitle="Atoms, settings and a note"
            detail="XYZ"
            accessibilityLabel="Share set-up"
            onPress={onShareSetup}
          />
        </>
      )}
    </>
  );
}

import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { TEXT_STYLES } from '@/constants/Typography';
import { describeMeasurement } from '@/src/chemistry/measurement';
import { IconButton } from '@/src/components/ui/IconButton';
import { useEngineClient } from '@/src/context/engine';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { selectListedEvents } from '@/src/engine/analysis/events';
import {
  CHIP_FONT_SIZE,
  PresentationChips,
  type ChipContent,
} from '@/src/features/presentation/components/PresentationChips';
import { PresentationFrame } from '@/src/features/presentation/components/PresentationFrame';
import { PresentationHeadline } from '@/src/features/presentation/components/PresentationHeadline';
import { PresentationReadout } from '@/src/features/presentation/components/PresentationReadout';
import { usePresentationLayout } from '@/src/features/presentation/hooks/usePresentationLayout';
import { useDisplayedSpecies } from '@/src/features/timeline/hooks/useDisplayedSpecies';
import { selectVisibleSpecies } from '@/src/features/timeline/speciesList';
import type { ViewInsets } from '@/src/features/viewer/types';
import { selectPressureBar } from '@/src/store/recording';
import { useWorkspaceStore, type WorkspaceState } from '@/src/store/workspace';

import { useErrorNotice } from '../hooks/useOverlayNotice';
import { useRunAction } from '../hooks/useRunAction';
import { useToolHint } from '../hooks/useToolHint';
import type { Tool } from '../tools';
import { OverlayLegend } from './OverlayLegend';
import { OverlayNotice } from './OverlayNotice';
import { TemperatureControl } from './TemperatureControl';
import { ToolHint } from './ToolHint';

/** In pt. */
const LEGEND_WIDTH = 120;

/** Wrapping leaves part of the chips' two rows unused. */
const USABLE_CHIP_ROW_COUNT = 1.6;

interface WorkspacePresentationProps {
  tool: Tool;
  measuredAtoms: readonly number[];
  onExit: () => void;
  onInsetsChange: (changes: Partial<ViewInsets>) => void;
}

/** What lies over the Workspace's 3D view in Present. */
export function WorkspacePresentation({
  tool,
  measuredAtoms,
  ...frameProps
}: WorkspacePresentationProps) {
  return (
    <PresentationFrame
      {...frameProps}
      summary={
        <>
          <LiveReadout />
          {measuredAtoms.length > 0 ? <Measurement atomIndices={measuredAtoms} /> : <Species />}
        </>
      }
      headline={<Headline tool={tool} />}
      controls={<Controls />}
      legend={<OverlayLegend width={LEGEND_WIDTH} />}
    />
  );
}

function LiveReadout() {
  const run = useWorkspaceStore(state => state.run);
  const pressureBar = useWorkspaceStore(state =>
    state.system.boxEnabled ? selectPressureBar(state) : undefined
  );
  return <PresentationReadout {...run} pressureBar={pressureBar} />;
}

function Measurement({ atomIndices }: { atomIndices: readonly number[] }) {
  const atoms = useWorkspaceStore(state => state.system.atoms);
  const label = describeMeasurement(atomIndices.map(atomIndex => atoms[atomIndex]));
  return <PresentationChips chips={[{ label, color: 'accentText' }]} />;
}

function Species() {
  const speciesList = useDisplayedSpecies();
  const { contentWidth, scale } = usePresentationLayout();
  const fontScale = (scale * CHIP_FONT_SIZE) / TEXT_STYLES.label.fontSize;
  const freeWidth = (USABLE_CHIP_ROW_COUNT * contentWidth) / fontScale;
  const chips = selectVisibleSpecies(speciesList, freeWidth).map(
    ({ label, isProduct }): ChipContent => ({ label, color: isProduct ? 'cyanText' : 'text' })
  );
  if (chips.length < speciesList.length) {
    chips.push({ label: `+${speciesList.length - chips.length}`, color: 'textMuted' });
  }
  return <PresentationChips chips={chips} />;
}

function selectLatestEquation({ recording }: WorkspaceState): string | undefined {
  return selectListedEvents(recording?.eventLog.events ?? []).at(0)?.equation;
}

/** Why the run has stopped, or else the latest equation, or at first what the tool does. */
function Headline({ tool }: { tool: Tool }) {
  const client = useEngineClient();
  const isEngineUnavailable = useEngineStatus().state === 'unavailable';
  const errorNotice = useErrorNotice();
  const equation = useWorkspaceStore(selectLatestEquation);
  const toolHint = useToolHint(tool, { isShownOnMount: true });

  if (isEngineUnavailable) {
    const action = { label: 'Retry', onPress: () => client.retry() };
    return <OverlayNotice tone="warning" title="Simulation unavailable" action={action} />;
  }
  if (errorNotice) {
    return <OverlayNotice {...errorNotice} />;
  }
  if (equation !== undefined) {
    return <PresentationHeadline text={equation} />;
  }
  return toolHint !== null && <ToolHint text={toolHint} style={styles.toolHint} />;
}

function Controls() {
  const { label, ...runAction } = useRunAction();

  return (
    <>
      <IconButton variant="filled" accessibilityLabel={label} {...runAction} />
      <TemperatureControl style={styles.temperature} />
    </>
  );
}

const styles = StyleSheet.create({
  toolHint: { alignSelf: 'center', bottom: 0 },
  temperature: { flex: 1, marginRight: SPACING.md },
});

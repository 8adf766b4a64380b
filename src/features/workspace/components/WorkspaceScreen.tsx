import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { extractSubsystem, type Subsystem } from '@/src/chemistry/subsystem';
import { LocalToastHost } from '@/src/components/ui/ToastHost';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useTheme } from '@/src/context/theme';
import { ExperimentsSheet } from '@/src/features/experiments/components/ExperimentsSheet';
import { MoleculeSheet } from '@/src/features/molecule/components/MoleculeSheet';
import { TimelineSheet } from '@/src/features/timeline/components/TimelineSheet';
import { ZERO_INSETS } from '@/src/features/viewer/displayOptions';
import type { CameraHandle } from '@/src/features/viewer/types';
import { showLiveSystem } from '@/src/store/recording';
import { pauseRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';

import { useIsCompact } from '../hooks/useIsCompact';
import { useSheets } from '../hooks/useSheets';
import { useTools } from '../hooks/useTools';
import type { RailAction } from './ActionRail';
import { Dock } from './Dock';
import { KeepAwake } from './KeepAwake';
import { SidePanel } from './SidePanel';
import { Toolbar } from './Toolbar';
import { ViewOptionsSheet } from './ViewOptionsSheet';
import { ViewOverlay } from './ViewOverlay';
import { WorkspaceHeader } from './WorkspaceHeader';
import { WorkspaceView } from './WorkspaceView';

export function WorkspaceScreen() {
  const { colors } = useTheme();
  const { hasSidePanel, sidePanelWidth } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const tools = useTools(cameraRef);
  const sheets = useSheets();
  const isCompact = useIsCompact();
  const [overlayInsets, setOverlayInsets] = useState(ZERO_INSETS);
  const [dockHeight, setDockHeight] = useState(0);
  const [cardMolecule, setCardMolecule] = useState<Subsystem | null>(null);

  // The returned function runs when another tab or screen takes the focus.
  useFocusEffect(useCallback(() => pauseRun, []));

  function openCard(atomIndex: number): void {
    pauseRun();
    setCardMolecule(extractSubsystem(workspaceSceneStore.getState(), [atomIndex]));
    sheets.openSheet('molecule');
  }

  function openExperiments(): void {
    pauseRun();
    showLiveSystem();
    sheets.openSheet('experiments');
  }

  const railActions: RailAction[] = [
    {
      icon: 'zap',
      label: 'Experiments',
      description: 'Barriers, heats of reaction and spectra',
      onPress: openExperiments,
    },
  ];
  const isTimelineOpen = sheets.activeSheet === 'timeline';
  const controlsHeight = dockHeight + sheets.hiddenTabBarHeight;
  const sheetOverlap = sheets.sheetHeight - controlsHeight;
  const bottomInset = Math.max(overlayInsets.bottomInset, hasSidePanel ? 0 : sheetOverlap);
  const paletteProps = { selectedItem: tools.paletteItem, onSelectItem: tools.selectPaletteItem };
  const toolbar = (
    <Toolbar tool={tools.tool} onSelectTool={tools.selectTool} onOpenSheet={sheets.openSheet} />
  );

  // Both layouts share one tree, so that a rotation keeps the GL context and the recording.
  return (
    <View style={[styles.fill, { backgroundColor: colors.chrome }]}>
      <KeepAwake />
      <WorkspaceHeader />
      <View style={[styles.fill, hasSidePanel && styles.row]}>
        <View style={[styles.fill, { marginLeft: insets.left }]}>
          <WorkspaceView
            ref={cameraRef}
            {...overlayInsets}
            bottomInset={bottomInset}
            {...(!isTimelineOpen && {
              ...tools.viewInput,
              ringedAtoms: tools.measuredAtoms,
            })}
          />
          <ViewOverlay
            tool={tools.tool}
            measuredAtoms={isTimelineOpen ? [] : tools.measuredAtoms}
            isSheetOpen={sheets.activeSheet !== null}
            bottomInset={bottomInset}
            toolbar={hasSidePanel ? null : toolbar}
            railActions={railActions}
            onInsetsChange={changes => setOverlayInsets(current => ({ ...current, ...changes }))}
            onOpenCard={openCard}
          />
        </View>
        <View
          aria-hidden={sheets.activeSheet !== null}
          onLayout={event => setDockHeight(event.nativeEvent.layout.height)}
          style={{ marginBottom: sheets.hiddenTabBarHeight }}
        >
          {hasSidePanel ? (
            <SidePanel toolbar={toolbar} {...paletteProps} />
          ) : (
            <Dock {...paletteProps} />
          )}
        </View>
        <View style={[styles.sheetHost, { width: hasSidePanel ? sidePanelWidth : '100%' }]}>
          <TimelineSheet {...sheets.getSheetProps('timeline')} />
          <ViewOptionsSheet
            {...sheets.getSheetProps('viewOptions')}
            onFitView={() => cameraRef.current?.fitView()}
          />
          {sheets.activeSheet === 'experiments' && (
            <ExperimentsSheet {...sheets.getSheetProps('experiments')} minHeight={controlsHeight} />
          )}
          {sheets.activeSheet === 'molecule' && cardMolecule && (
            <MoleculeSheet
              {...sheets.getSheetProps('molecule')}
              minHeight={controlsHeight}
              subsystem={cardMolecule}
            />
          )}
        </View>
      </View>
      {isCompact && <LocalToastHost style={[styles.headerToast, { top: insets.top }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  headerToast: { paddingHorizontal: 6 },
  sheetHost: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});

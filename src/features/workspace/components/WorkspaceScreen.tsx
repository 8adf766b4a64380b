import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { extractSubsystem, type Subsystem } from '@/src/chemistry/subsystem';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useTheme } from '@/src/context/theme';
import { ExperimentsSheet } from '@/src/features/experiments/components/ExperimentsSheet';
import { MoleculeSheet } from '@/src/features/molecule/components/MoleculeSheet';
import { TimelineSheet } from '@/src/features/timeline/components/TimelineSheet';
import { pausePlayback } from '@/src/features/timeline/playbackStore';
import { useViewInsets } from '@/src/features/viewer/hooks/useViewInsets';
import type { CameraHandle } from '@/src/features/viewer/types';
import { showLiveSystem } from '@/src/store/recording';
import { pauseRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';

import { useIsCompact } from '../hooks/useIsCompact';
import { useSheets } from '../hooks/useSheets';
import { useTools } from '../hooks/useTools';
import { ActionRail, type RailAction } from './ActionRail';
import { Dock } from './Dock';
import { HeaderToastHost } from './HeaderToastHost';
import { KeepAwake } from './KeepAwake';
import { SidePanel } from './SidePanel';
import { Toolbar } from './Toolbar';
import { ViewOptionsSheet } from './ViewOptionsSheet';
import { ViewOverlay } from './ViewOverlay';
import { WorkspaceHeader } from './WorkspaceHeader';
import { WorkspaceModal, type ModalName } from './WorkspaceModal';
import { WorkspacePresentation } from './WorkspacePresentation';
import { WorkspaceView } from './WorkspaceView';

export function WorkspaceScreen() {
  const { colors } = useTheme();
  const { hasSidePanel, sidePanelWidth, isShort } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [isPresenting, setIsPresenting] = useState(false);
  const tools = useTools(cameraRef, isPresenting);
  const sheets = useSheets(isPresenting);
  const isCompact = useIsCompact();
  const [overlayInsets, updateInsets] = useViewInsets();
  const [dockHeight, setDockHeight] = useState(0);
  const [cardMolecule, setCardMolecule] = useState<Subsystem | null>(null);
  const [modalName, setModalName] = useState<ModalName | null>(null);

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

  function openShare(): void {
    pauseRun();
    pausePlayback();
    setModalName('share');
  }

  function startPresenting(): void {
    sheets.closeSheet();
    setIsPresenting(true);
  }

  const railActions: RailAction[] = [
    {
      icon: 'zap',
      label: 'Experiments',
      description: 'Barriers, heats of reaction and spectra',
      onPress: openExperiments,
    },
    {
      icon: 'share',
      label: 'Share',
      description: 'A picture, a chart or the set-up',
      onPress: openShare,
    },
    {
      icon: 'maximize',
      label: 'Present',
      description: 'Full screen, with large text for a class',
      onPress: startPresenting,
    },
  ];
  const isTimelineOpen = sheets.activeSheet === 'timeline';
  const measuredAtoms = isTimelineOpen ? [] : tools.measuredAtoms;
  const controlsHeight = dockHeight + sheets.hiddenTabBarHeight;
  const sheetOverlap = sheets.sheetHeight - controlsHeight;
  const bottomInset = Math.max(overlayInsets.bottomInset, hasSidePanel ? 0 : sheetOverlap);
  const paletteProps = { selectedItem: tools.paletteItem, onSelectItem: tools.selectPaletteItem };
  const toolbar = (
    <Toolbar tool={tools.tool} onSelectTool={tools.selectTool} onOpenSheet={sheets.openSheet} />
  );
  const actionRail = (
    <ActionRail
      actions={railActions}
      isFolded={isCompact || (sheets.activeSheet !== null && !hasSidePanel)}
      onOpenMenu={() => setModalName('menu')}
    />
  );

  // All layouts share one tree, so that a rotation and Present keep the GL context and the camera.
  return (
    <View style={[styles.fill, { backgroundColor: colors.chrome }]}>
      <KeepAwake />
      {!isPresenting && <WorkspaceHeader />}
      <View style={[styles.fill, hasSidePanel && styles.row]}>
        <View style={[styles.fill, !isPresenting && { marginLeft: insets.left }]}>
          <WorkspaceView
            ref={cameraRef}
            {...overlayInsets}
            bottomInset={bottomInset}
            {...(!isTimelineOpen && {
              ...tools.viewInput,
              ringedAtoms: tools.measuredAtoms,
            })}
          />
          {isPresenting ? (
            <WorkspacePresentation
              tool={tools.tool}
              measuredAtoms={measuredAtoms}
              onExit={() => setIsPresenting(false)}
              onInsetsChange={updateInsets}
            />
          ) : (
            <ViewOverlay
              tool={tools.tool}
              measuredAtoms={measuredAtoms}
              isSheetOpen={sheets.activeSheet !== null}
              bottomInset={bottomInset}
              toolbar={hasSidePanel ? null : toolbar}
              actionRail={actionRail}
              onInsetsChange={updateInsets}
              onOpenCard={openCard}
            />
          )}
        </View>
        <View
          aria-hidden={sheets.activeSheet !== null}
          onLayout={event => setDockHeight(event.nativeEvent.layout.height)}
          style={[{ marginBottom: sheets.hiddenTabBarHeight }, isPresenting && styles.hidden]}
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
      {isShort && !isPresenting && <HeaderToastHost />}
      {modalName && (
        <WorkspaceModal
          name={modalName}
          menuActions={railActions}
          cameraRef={cameraRef}
          measuredAtoms={measuredAtoms}
          onChange={setModalName}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  row: { flexDirection: 'row' },
  sheetHost: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});

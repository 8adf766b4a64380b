import { useLayoutEffect, type ReactNode } from 'react';

import { formatAtomCount } from '@/src/chemistry/labels';
import type { PerceivedStructure } from '@/src/chemistry/subsystem';
import { playSelectionHaptic } from '@/src/components/ui/haptics';
import type { DisplayOptions, MoleculeViewProps, ViewTap } from '@/src/features/viewer/types';
import { EMPTY_SCENE, type Scene } from '@/src/store/scene';

import { NO_SHEET_VIEW, sheetSceneStore, useSheetViewStore } from '../sheetScene';

type SceneOptions = Partial<Pick<DisplayOptions, 'ringedAtoms' | 'markedBonds' | 'showLonePairs'>>;

interface SheetSceneProps extends SceneOptions {
  /** The camera fits the atoms whenever its identity changes. */
  scene: PerceivedStructure & Partial<Pick<Scene, 'alignmentAtoms' | 'followedAtoms'>>;
  onTapAtom?: (atomIndex: number) => void;
  /** Shown at the top of the 3D view. */
  children?: ReactNode;
}

/** While it is mounted, the Workspace's 3D view shows `scene`. Mount only one at a time. */
export function SheetScene({ scene, onTapAtom, children, ...options }: SheetSceneProps) {
  useLayoutEffect(() => {
    const { structure, topology, alignmentAtoms = null, followedAtoms = null } = scene;
    sheetSceneStore.setState({
      ...EMPTY_SCENE,
      structure,
      topology,
      alignmentAtoms,
      followedAtoms,
    });
  }, [scene]);

  function handleTap({ atomIndex }: ViewTap): void {
    if (onTapAtom && atomIndex !== null) {
      playSelectionHaptic();
      onTapAtom(atomIndex);
    }
  }

  useLayoutEffect(() => {
    const viewProps: MoleculeViewProps = {
      sceneStore: sheetSceneStore,
      accessibilityLabel: `3D view, ${formatAtomCount(scene.structure.elements.length)}`,
      representation: 'ballAndStick',
      colorMode: 'element',
      ringedAtoms: [],
      atomDragMode: undefined,
      onTap: handleTap,
      ...options,
    };
    useSheetViewStore.setState({ viewProps, overlay: children });
    return () => useSheetViewStore.setState(NO_SHEET_VIEW);
  });

  return null;
}

import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { Topology } from '@/src/chemistry/topology';
import type { MoleculeViewProps } from '@/src/features/viewer/types';
import { createSceneStore } from '@/src/store/scene';

interface SheetView {
  /** Overrides the props of the Workspace's 3D view. Null while no sheet has a scene. */
  viewProps: MoleculeViewProps | null;
  /** Replaces the controls over the 3D view. */
  overlay: ReactNode;
}

export const NO_SHEET_VIEW: SheetView = { viewProps: null, overlay: null };

export const useSheetViewStore = create<SheetView>()(() => NO_SHEET_VIEW);

/** A sheet draws into its own store, so the Workspace's scene never changes. */
export const sheetSceneStore = createSceneStore();

/** Moves the atoms of the mounted `SheetScene`, without a React render. */
export function showSheetFrame(positions: Float64Array, topology: Topology): void {
  sheetSceneStore.setState(({ structure }) => ({
    structure: { elements: structure.elements, positions },
    topology,
    transition: 'motion',
  }));
}

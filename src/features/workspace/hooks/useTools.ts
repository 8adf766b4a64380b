import { useRef, useState, type RefObject } from 'react';

import { formatAtomCount } from '@/src/chemistry/labels';
import { playSelectionHaptic } from '@/src/components/ui/haptics';
import type { CameraHandle, InputOptions, ViewTap } from '@/src/features/viewer/types';
import { beginAtomMove, pushAtom, type AtomMove } from '@/src/store/atomDrag';
import { addAtom, addMolecule, deleteAtom, showUndoToast } from '@/src/store/edits';
import { getSystem } from '@/src/store/workspace';

import { FlickDetector } from '../FlickDetector';
import { computePushSpeed, computePushVelocity, type PaletteItem, type Tool } from '../tools';
import { useMeasuredAtoms } from './useMeasuredAtoms';

/** The view picks at touch-down, and a second finger can remove that atom before the touch ends. */
function isExistingAtom(atomIndex: number | null): atomIndex is number {
  return atomIndex !== null && atomIndex < getSystem().atoms.length;
}

/** Holds the selected tool, and maps the 3D view's taps and drags to that tool's edits. */
export function useTools(cameraRef: RefObject<CameraHandle | null>, isPresenting: boolean) {
  const [tool, setTool] = useState<Tool>('add');
  const [paletteItem, setPaletteItem] = useState<PaletteItem>('C');
  const measurement = useMeasuredAtoms();
  const atomMoveRef = useRef<AtomMove | null>(null);
  const flickDetectorRef = useRef<FlickDetector | null>(null);

  function selectTool(nextTool: Tool): void {
    atomMoveRef.current?.releaseAtom();
    setTool(nextTool);
    // A measurement stays on while the user moves or pushes its atoms.
    if (nextTool === 'add' || nextTool === 'delete') {
      measurement.clearSelection();
    }
  }

  function selectPaletteItem(item: PaletteItem): void {
    setPaletteItem(item);
    selectTool('add');
  }

  /** Present has no Undo button, so a toast offers it: a stray tap must not cost the recording. */
  function applyTapEdit(edit: () => void): void {
    const previousAtomCount = getSystem().atoms.length;
    playSelectionHaptic();
    edit();
    const change = getSystem().atoms.length - previousAtomCount;
    if (isPresenting && change !== 0) {
      showUndoToast(`${change > 0 ? 'Added' : 'Deleted'} ${formatAtomCount(Math.abs(change))}`);
    }
  }

  function handleAddTap(tap: ViewTap): void {
    const viewCenter = cameraRef.current?.getViewCenter() ?? tap.position;
    const target = isExistingAtom(tap.nearestAtomIndex)
      ? tap
      : { nearestAtomIndex: null, position: viewCenter };
    applyTapEdit(() =>
      typeof paletteItem === 'string'
        ? addAtom(paletteItem, target)
        : addMolecule(paletteItem, target)
    );
  }

  function handleDeleteTap({ atomIndex }: ViewTap): void {
    if (isExistingAtom(atomIndex)) {
      applyTapEdit(() => deleteAtom(atomIndex));
    }
  }

  function handleMeasureTap({ atomIndex }: ViewTap): void {
    if (isExistingAtom(atomIndex)) {
      playSelectionHaptic();
      measurement.toggleAtom(atomIndex);
    } else {
      measurement.clearSelection();
    }
  }

  const inputByTool: Record<Tool, InputOptions> = {
    add: { onTap: handleAddTap },
    delete: { onTap: handleDeleteTap },
    move: {
      atomDragMode: 'move',
      onAtomDragStart: ({ atomIndex }) => {
        atomMoveRef.current = isExistingAtom(atomIndex) ? beginAtomMove(atomIndex) : null;
        flickDetectorRef.current = new FlickDetector(performance.now());
      },
      onAtomDragMove: drag => {
        const flickDirection = flickDetectorRef.current?.trackDrag(drag, performance.now());
        atomMoveRef.current?.moveTo(drag.position, flickDirection);
      },
      onAtomDragEnd: () => atomMoveRef.current?.releaseAtom(),
    },
    push: {
      atomDragMode: 'push',
      getPushSpeed: computePushSpeed,
      onAtomDragEnd: (drag, isCancelled) => {
        if (!isCancelled && isExistingAtom(drag.atomIndex)) {
          pushAtom(drag.atomIndex, computePushVelocity(drag));
        }
      },
    },
    rotate: { onTap: handleMeasureTap },
  };

  return {
    tool,
    selectTool,
    paletteItem,
    selectPaletteItem,
    measuredAtoms: measurement.atomIndices,
    viewInput: inputByTool[tool],
  };
}

import { formatAtomCount } from '@/src/chemistry/labels';
import { useSheetViewStore } from '@/src/features/molecule/sheetScene';
import { MoleculeView } from '@/src/features/viewer/components/MoleculeView';
import type { MoleculeViewProps } from '@/src/features/viewer/types';
import { usePreferencesStore } from '@/src/store/preferences';
import { workspaceSceneStore } from '@/src/store/scene';
import { useWorkspaceStore } from '@/src/store/workspace';

type WorkspaceViewProps = Omit<MoleculeViewProps, 'sceneStore' | 'accessibilityLabel'>;

/** The 3D view of the Workspace's system, or of a sheet's scene, drawn as the preferences say. */
export function WorkspaceView(props: WorkspaceViewProps) {
  const preferences = usePreferencesStore();
  const atomCount = useWorkspaceStore(state => state.system.atoms.length);
  const sheetViewProps = useSheetViewStore(state => state.viewProps);

  return (
    <MoleculeView
      sceneStore={workspaceSceneStore}
      accessibilityLabel={`3D view, ${formatAtomCount(atomCount)}`}
      {...preferences}
      {...props}
      {...sheetViewProps}
    />
  );
}

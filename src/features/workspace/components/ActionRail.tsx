import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/Layout';
import type { IconName } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useWorkspaceStore } from '@/src/store/workspace';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { HistoryButtons } from './HistoryButtons';

export interface RailAction {
  icon: IconName;
  label: string;
  /** Shown in the menu of the folded rail. */
  description: string;
  onPress: () => void;
}

interface ActionRailProps {
  actions: readonly RailAction[];
  /** Shows one button for a menu of the actions, where the 3D view is too short for all. */
  isFolded: boolean;
  onOpenMenu: () => void;
}

/** The capsules at an edge of the 3D view. In landscape, the header holds the history. */
export function ActionRail({ actions, isFolded, onOpenMenu }: ActionRailProps) {
  const { isPhoneLandscape } = useScreenLayout();
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);

  return (
    <>
      {!isPhoneLandscape && (
        <Capsule>
          <HistoryButtons />
        </Capsule>
      )}
      {hasAtoms && (
        <Capsule>
          {isFolded ? (
            <IconButton icon="more-horizontal" accessibilityLabel="More" onPress={onOpenMenu} />
          ) : (
            actions.map(({ icon, label, onPress }) => (
              <IconButton key={label} icon={icon} accessibilityLabel={label} onPress={onPress} />
            ))
          )}
        </Capsule>
      )}
    </>
  );
}

function Capsule({ children }: PropsWithChildren) {
  const flexDirection = useIsNarrow() ? 'row' : 'column';
  return <View style={[styles.capsule, useOverlayStyle(), { flexDirection }]}>{children}</View>;
}

const styles = StyleSheet.create({
  capsule: { borderRadius: RADII.pill },
});

import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/Layout';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import type { IconName } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { ListRow } from '@/src/components/ui/ListRow';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useWorkspaceStore } from '@/src/store/workspace';

import { HistoryButtons } from './HistoryButtons';

export interface RailAction {
  icon: IconName;
  label: string;
  /** Shown in the menu of a short phone. */
  description: string;
  onPress: () => void;
}

interface ActionListProps {
  actions: readonly RailAction[];
}

/** The capsules at the right edge of the 3D view. In landscape, the header holds the history. */
export function ActionRail({ actions }: ActionListProps) {
  const { isPhoneLandscape, isShort } = useScreenLayout();
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  const isFolded = isShort && !isPhoneLandscape && actions.length > 1;

  return (
    <>
      {!isPhoneLandscape && (
        <Capsule>
          <HistoryButtons />
        </Capsule>
      )}
      {hasAtoms && (
        <Capsule>
          {isFolded ? <ActionMenu actions={actions} /> : <ActionButtons actions={actions} />}
        </Capsule>
      )}
    </>
  );
}

function ActionButtons({ actions }: ActionListProps) {
  return actions.map(({ icon, label, onPress }) => (
    <IconButton key={label} icon={icon} accessibilityLabel={label} onPress={onPress} />
  ));
}

function ActionMenu({ actions }: ActionListProps) {
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: RailAction): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        accessibilityLabel="More"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title="More" onClose={() => setIsOpen(false)}>
        {actions.map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            accessibilityLabel={action.label}
            onPress={() => runAction(action)}
          />
        ))}
      </BottomSheet>
    </>
  );
}

function Capsule({ children }: PropsWithChildren) {
  return <View style={[styles.capsule, useOverlayStyle()]}>{children}</View>;
}

const styles = StyleSheet.create({
  capsule: { borderRadius: RADII.pill },
});

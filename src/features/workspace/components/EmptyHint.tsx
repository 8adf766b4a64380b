import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/Layout';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useWorkspaceStore } from '@/src/store/workspace';

import { TOOLBAR_INSET } from './Toolbar';

export function EmptyHint() {
  const isEmpty = useWorkspaceStore(state => state.isRestored && state.system.atoms.length === 0);
  const { hasSidePanel, isShort } = useScreenLayout();
  const isBesideRail = hasSidePanel && isShort;

  if (!isEmpty) {
    return null;
  }
  return (
    <EmptyState
      icon={isBesideRail ? undefined : 'plus'}
      title="Pick an element and tap to add an atom, or open Examples"
      action={{
        label: 'Examples',
        accessibilityLabel: 'Open Examples',
        trailingIcon: 'arrow-right',
        onPress: () => router.navigate('/examples'),
      }}
      style={[
        StyleSheet.absoluteFill,
        { right: isBesideRail ? MIN_TOUCH_SIZE : 0, bottom: hasSidePanel ? 0 : TOOLBAR_INSET },
      ]}
    />
  );
}

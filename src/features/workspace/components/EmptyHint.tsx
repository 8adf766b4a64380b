import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/src/components/ui/EmptyState';
import { useWorkspaceStore } from '@/src/store/workspace';

import { useEngineStatus } from '../hooks/useEngineStatus';
import { useWorkspaceLayout } from '../hooks/useWorkspaceLayout';
import { TOOLBAR_INSET } from './Toolbar';

/** The height in pt of the notice of an unavailable engine, which the hint stays below. */
const NOTICE_INSET = 150;

export function EmptyHint() {
  const isEmpty = useWorkspaceStore(state => state.isRestored && state.system.atoms.length === 0);
  const hasNotice = useEngineStatus().state === 'unavailable';
  const { hasSidePanel, isShort } = useWorkspaceLayout();

  if (!isEmpty) {
    return null;
  }
  return (
    <EmptyState
      icon={hasNotice || (hasSidePanel && isShort) ? undefined : 'plus'}
      title="Pick an element and tap to add an atom, or open Examples"
      action={{
        label: 'Examples',
        accessibilityLabel: 'Open Examples',
        trailingIcon: 'arrow-right',
        onPress: () => router.navigate('/examples'),
      }}
      style={[
        StyleSheet.absoluteFill,
        { top: hasNotice ? NOTICE_INSET : 0, bottom: hasSidePanel ? 0 : TOOLBAR_INSET },
      ]}
    />
  );
}

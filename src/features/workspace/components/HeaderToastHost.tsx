import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/Layout';
import { LocalToastHost } from '@/src/components/ui/ToastHost';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';

/** In pt: Undo, Redo, Clear and XYZ, which a toast leaves uncovered in landscape. */
const HEADER_ACTIONS_WIDTH = 4 * MIN_TOUCH_SIZE + SPACING.sm;

/** Shows toasts over the Workspace's header, where the 3D view is too small for them. */
export function HeaderToastHost() {
  const { top, left, right } = useSafeAreaInsets();
  const actionsWidth = useScreenLayout().isPhoneLandscape ? HEADER_ACTIONS_WIDTH : 0;
  return <LocalToastHost style={[styles.host, { top, left, right: right + actionsWidth }]} />;
}

const styles = StyleSheet.create({
  host: { paddingHorizontal: 6 },
});

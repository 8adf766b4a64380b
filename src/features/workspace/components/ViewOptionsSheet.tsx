import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { InlineSheet } from '@/src/components/ui/InlineSheet';

import { ViewOptions } from './ViewOptions';

/** The rest of the window shows the effect of each option. */
const MAX_HEIGHT_FRACTION = 0.58;

interface ViewOptionsSheetProps {
  isOpen: boolean;
  /** Fills its parent, as the side panel. */
  isPanel: boolean;
  onClose: () => void;
  onHeightChange: (height: number) => void;
  onFitView: () => void;
}

export function ViewOptionsSheet({ isPanel, onFitView, ...sheetProps }: ViewOptionsSheetProps) {
  const insets = useSafeAreaInsets();
  const maxHeight = MAX_HEIGHT_FRACTION * useWindowDimensions().height;
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);

  return (
    <InlineSheet
      {...sheetProps}
      title="View options"
      style={isPanel ? [styles.panel, { paddingRight: insets.right }] : { maxHeight }}
      headerAccessory={
        <Button
          label="Fit view"
          icon="maximize"
          variant="tinted"
          shape="pill"
          size="small"
          onPress={onFitView}
        />
      }
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ paddingBottom }}>
        <ViewOptions />
      </ScrollView>
    </InlineSheet>
  );
}

const styles = StyleSheet.create({
  panel: { height: '100%', borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});

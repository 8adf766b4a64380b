import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { InlineSheet, type SheetHostProps } from '@/src/components/ui/InlineSheet';

import { ViewOptions } from './ViewOptions';

/** The rest of the window shows the effect of each option. */
const MAX_HEIGHT_FRACTION = 0.52;

interface ViewOptionsSheetProps extends SheetHostProps {
  onFitView: () => void;
}

export function ViewOptionsSheet({ onFitView, ...sheetProps }: ViewOptionsSheetProps) {
  const maxHeight = MAX_HEIGHT_FRACTION * useWindowDimensions().height;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);

  return (
    <InlineSheet
      {...sheetProps}
      title="View options"
      style={{ maxHeight }}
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

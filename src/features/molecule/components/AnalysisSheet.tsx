import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/Layout';
import { InlineSheet, type SheetHostProps } from '@/src/components/ui/InlineSheet';
import type { SheetProps } from '@/src/components/ui/SheetPanel';
import { useWorkspaceStore } from '@/src/store/workspace';

/** The rest of the window shows the molecule. */
const EXPANDED_HEIGHT_FRACTION = 0.59;
/** In pt. Content that does not fit makes the sheet taller by the bottom inset, up to this. */
const MAX_INSET_ALLOWANCE = 32;

export interface AnalysisSheetHostProps extends SheetHostProps {
  /** The height in pt of the controls that the sheet must cover. */
  minHeight: number;
}

interface AnalysisSheetProps extends SheetProps, AnalysisSheetHostProps {
  /** Keeps the sheet tall however short the content. */
  isExpanded?: boolean;
}

/** A scrolling sheet about a copy of the Workspace's atoms. It closes when those atoms change. */
export function AnalysisSheet({ minHeight, isExpanded, children, ...props }: AnalysisSheetProps) {
  // The rounded corners must also clear the controls.
  const collapsedHeight = minHeight + RADII.sheet;
  const expandedHeight = Math.max(
    collapsedHeight,
    EXPANDED_HEIGHT_FRACTION * useWindowDimensions().height
  );
  const bottomInset = useSafeAreaInsets().bottom;
  const maxHeight = expandedHeight + Math.min(bottomInset, MAX_INSET_ALLOWANCE);
  const paddingBottom = Math.max(bottomInset, SPACING.md);
  const { onClose } = props;

  useEffect(
    () =>
      useWorkspaceStore.subscribe(({ system }, previous) => {
        if (system.atoms !== previous.system.atoms) {
          onClose();
        }
      }),
    [onClose]
  );

  return (
    <InlineSheet
      {...props}
      style={{ minHeight: isExpanded ? expandedHeight : collapsedHeight, maxHeight }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </InlineSheet>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

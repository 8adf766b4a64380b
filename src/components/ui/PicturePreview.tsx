import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { BondfireMark } from './BondfireMark';
import { ControlText, UnscaledTextArea } from './Text';

/** In pt. A capture has the screen's pixel ratio: 1620 × 1080 pixels at 3×. */
export const PICTURE_SIZE = { width: 540, height: 360 };

const MAX_WINDOW_HEIGHT_FRACTION = 0.35;

interface PicturePreviewProps {
  /** The view to pass to `sharePicture`. */
  ref: Ref<ViewInstance>;
  title: string;
  caption?: string;
  /** Fills the picture below its title. */
  children: ReactNode;
}

/** A picture to share. It is laid out at full size on every screen, and scaled down for display. */
export function PicturePreview({ ref, title, caption, children }: PicturePreviewProps) {
  const { colors } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(PICTURE_SIZE.width);
  const maxHeight = MAX_WINDOW_HEIGHT_FRACTION * useWindowDimensions().height;
  const scale = Math.min(1, availableWidth / PICTURE_SIZE.width, maxHeight / PICTURE_SIZE.height);
  const previewSize = { width: scale * PICTURE_SIZE.width, height: scale * PICTURE_SIZE.height };

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`Preview: ${title}`}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={[styles.preview, previewSize]}>
        <View style={{ transform: [{ scale }] }}>
          <View
            ref={ref}
            collapsable={false}
            style={[styles.picture, { backgroundColor: colors.raised }]}
          >
            <UnscaledTextArea>
              <View style={styles.header}>
                <ControlText variant="subheading" font="bold" style={styles.title}>
                  {title}
                </ControlText>
                <BondfireMark size={18} />
                <ControlText variant="caption">Bondfire</ControlText>
              </View>
              {caption !== undefined && (
                <ControlText variant="label" color="textMuted" numberOfLines={2}>
                  {caption}
                </ControlText>
              )}
              {children}
            </UnscaledTextArea>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    overflow: 'hidden',
  },
  picture: { ...PICTURE_SIZE, paddingHorizontal: 20, paddingVertical: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});

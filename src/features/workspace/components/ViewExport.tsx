import { useRef, type RefObject } from 'react';
import { ActivityIndicator, Image, StyleSheet, View, type ViewInstance } from 'react-native';
import { useStore } from 'zustand';

import { DISABLED_OPACITY, SPACING } from '@/constants/Layout';
import { ListRow } from '@/src/components/ui/ListRow';
import { Notice } from '@/src/components/ui/Notice';
import { PICTURE_SIZE, PicturePreview } from '@/src/components/ui/PicturePreview';
import { shareWithRetry } from '@/src/components/ui/shareWithRetry';
import { useServices } from '@/src/context/services';
import { useTheme } from '@/src/context/theme';
import { useDisplayedSpecies } from '@/src/features/timeline/hooks/useDisplayedSpecies';
import { ColorLegend } from '@/src/features/viewer/components/ColorLegend';
import { ZERO_INSETS } from '@/src/features/viewer/displayOptions';
import { useViewImage } from '@/src/features/viewer/hooks/useViewImage';
import type { CameraHandle, ImageLayout } from '@/src/features/viewer/types';
import { usePreferencesStore } from '@/src/store/preferences';
import { workspaceSceneStore } from '@/src/store/scene';
import { useWorkspaceStore } from '@/src/store/workspace';

import { formatPictureCaption, formatPictureTitle } from '../pictureCaption';

/** The image fills the picture, and frames the atoms under the title and the caption. */
const IMAGE_LAYOUT: ImageLayout = {
  size: PICTURE_SIZE,
  insets: { ...ZERO_INSETS, topInset: 72, bottomInset: SPACING.sm },
};

export interface ViewExportProps {
  cameraRef: RefObject<CameraHandle | null>;
  measuredAtoms: readonly number[];
}

/** Previews the 3D view with its caption, and shares it as a PNG file. */
export function ViewExport({ cameraRef, measuredAtoms }: ViewExportProps) {
  const { colors } = useTheme();
  const { files } = useServices();
  const pictureRef = useRef<ViewInstance>(null);
  const { status, imageProps, retry } = useViewImage(cameraRef, IMAGE_LAYOUT);
  const title = formatPictureTitle(useDisplayedSpecies());
  const caption = useWorkspaceStore(state => formatPictureCaption(state, measuredAtoms));
  const colorMode = usePreferencesStore(state => state.colorMode);
  const elements = useStore(workspaceSceneStore, scene => scene.structure.elements);
  const sharePicture = () => files.sharePicture('bondfire-view.png', pictureRef);

  if (status === 'failed') {
    return (
      <Notice
        tone="error"
        title="Couldn’t take the picture"
        message="Freeing some storage on this device may help."
        actions={[{ label: 'Try again', onPress: retry }]}
      />
    );
  }
  return (
    <>
      <PicturePreview ref={pictureRef} title={title} caption={caption}>
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          {status === 'pending' && <ActivityIndicator size="large" color={colors.accent} />}
          {imageProps && (
            <Image testID="view-image" fadeDuration={0} style={styles.image} {...imageProps} />
          )}
        </View>
        <ColorLegend colorMode={colorMode} elements={elements} style={styles.legend} />
      </PicturePreview>
      <ListRow
        icon="image"
        title="Picture"
        subtitle="This view, with its caption"
        detail="PNG"
        accessibilityLabel="Share picture"
        onPress={status === 'loaded' ? () => shareWithRetry('picture', sharePicture) : undefined}
        style={status === 'pending' && styles.disabled}
      />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', zIndex: -1 },
  image: { position: 'absolute', ...PICTURE_SIZE },
  legend: { position: 'absolute', left: SPACING.lg, bottom: SPACING.lg, width: 116 },
  disabled: { opacity: DISABLED_OPACITY },
});

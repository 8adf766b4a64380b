import type { StyleProp, ViewStyle } from 'react-native';

import { Tile } from '@/src/components/ui/Tile';
import { StructureThumbnail } from '@/src/features/viewer/components/StructureThumbnail';

import type { TutorialVideo } from '../catalog';

interface PosterProps {
  video: TutorialVideo;
  /** The size in pt of the drawing, and of the tile unless `style` enlarges that. */
  width: number;
  height: number;
  style?: StyleProp<ViewStyle>;
}

export function Poster({ video: { poster }, width, height, style }: PosterProps) {
  return (
    <Tile gradient={poster.gradient} width={width} height={height} style={style}>
      <StructureThumbnail structure={poster.structure} width={width} height={height} />
    </Tile>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card } from '@/src/components/ui/Card';

import type { TutorialVideo } from '../catalog';
import { formatSpokenTime } from '../time';

interface VideoCardProps {
  video: TutorialVideo;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** A card that opens `video` in the player. */
export function VideoCard({ video, ...props }: VideoCardProps) {
  const label = `Play ${video.title}, ${formatSpokenTime(video.durationSec)}`;

  return (
    <Card
      accessibilityLabel={video.isStreamed ? `${label}, streamed` : label}
      onPress={() => router.navigate(`/video/${video.id}`)}
      {...props}
    />
  );
}

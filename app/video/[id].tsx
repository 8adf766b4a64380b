import { useLocalSearchParams } from 'expo-router';

import { findVideo } from '@/src/features/learn/catalog';
import { VideoScreen } from '@/src/features/learn/components/VideoScreen';
import { NotFoundScreen } from '@/src/features/shell/components/NotFoundScreen';

export default function VideoRoute() {
  const video = findVideo(useLocalSearchParams<{ id: string }>().id);
  return video ? <VideoScreen key={video.id} video={video} /> : <NotFoundScreen />;
}

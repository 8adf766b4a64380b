import manifest from '@/assets/videos/manifest.json';

import {
  TUTORIAL_DEFINITIONS,
  WALKTHROUGH_DEFINITIONS,
  type TutorialId,
  type VideoDefinition,
} from './videoDefinitions';
import type { VideoMetadata } from './videoFormat';

export interface TutorialVideo extends VideoDefinition, VideoMetadata {
  isStreamed: boolean;
  /** A bundled asset, or the path of a streamed file under the video base URL. */
  source: number | string;
}

const BUNDLED_FILES: Record<TutorialId, number> = {
  'first-molecule': require('@/assets/videos/first-molecule.mp4'),
  'heat-is-motion': require('@/assets/videos/heat-is-motion.mp4'),
  'break-a-bond': require('@/assets/videos/break-a-bond.mp4'),
  'find-a-molecule': require('@/assets/videos/find-a-molecule.mp4'),
  'follow-a-reaction': require('@/assets/videos/follow-a-reaction.mp4'),
  'run-an-experiment': require('@/assets/videos/run-an-experiment.mp4'),
  'prepare-a-lesson': require('@/assets/videos/prepare-a-lesson.mp4'),
};

export const TUTORIALS: readonly TutorialVideo[] = TUTORIAL_DEFINITIONS.map(definition => ({
  ...definition,
  ...manifest[definition.id],
  isStreamed: false,
  source: BUNDLED_FILES[definition.id],
}));

export const WALKTHROUGHS: readonly TutorialVideo[] = WALKTHROUGH_DEFINITIONS.map(definition => ({
  ...definition,
  ...manifest[definition.id],
  isStreamed: true,
  source: `${definition.id}.mp4`,
}));

export const VIDEOS: readonly TutorialVideo[] = [...TUTORIALS, ...WALKTHROUGHS];

export function findVideo(id: string): TutorialVideo | undefined {
  return VIDEOS.find(video => video.id === id);
}

export function findNextVideo(video: TutorialVideo): TutorialVideo | undefined {
  return VIDEOS[VIDEOS.indexOf(video) + 1];
}

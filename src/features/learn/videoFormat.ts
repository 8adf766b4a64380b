/** The size in pt of the screen that the videos show, caption included. */
export const VIDEO_VIEWPORT = { width: 390, height: 780 };

export interface VideoStep {
  text: string;
  startSec: number;
}

/** One entry of assets/videos/manifest.json, which the recording script writes. */
export interface VideoMetadata {
  durationSec: number;
  steps: readonly VideoStep[];
}

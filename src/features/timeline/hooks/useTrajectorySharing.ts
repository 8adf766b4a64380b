import { useState } from 'react';

import { shareWithRetry } from '@/src/components/ui/shareWithRetry';
import { useServices } from '@/src/context/services';
import { SAMPLE_INTERVAL_STEPS } from '@/src/engine/analysis/types';
import type { Recording } from '@/src/engine/recording/recording';
import { formatSample, selectExportSteps } from '@/src/engine/recording/trajectoryXyz';
import { showToast } from '@/src/store/toast';

import { convertStepsToFs } from '../time';

const FILE_NAME = 'bondfire-trajectory.xyz';

/** Formatting yields to the event loop after this many atom lines, so the screen stays responsive. */
const LINES_PER_CHUNK = 1500;

export function useTrajectorySharing(recording: Recording) {
  const { files } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile(): Promise<void> {
    setIsSharing(true);
    try {
      const steps = selectExportSteps(recording);
      if (steps[1] - steps[0] > SAMPLE_INTERVAL_STEPS) {
        const intervalFs = convertStepsToFs(steps[1] - steps[0]);
        showToast(`Sharing ${steps.length} frames, ${intervalFs} fs apart, to keep the file small`);
      }
      await files.shareTextFile(FILE_NAME, await formatTrajectory(recording, steps));
    } finally {
      setIsSharing(false);
    }
  }

  return { isSharing, shareTrajectory: () => shareWithRetry('trajectory', shareFile) };
}

async function formatTrajectory(recording: Recording, steps: number[]): Promise<string> {
  const framesPerChunk = Math.ceil(LINES_PER_CHUNK / recording.elements.length);
  const frames: string[] = [];
  for (const step of steps) {
    frames.push(formatSample(recording, step));
    if (frames.length % framesPerChunk === 0) {
      await new Promise(resolve => setTimeout(resolve));
    }
  }
  return frames.join('');
}

import { useState } from 'react';

import { useServices } from '@/src/context/services';
import { pauseRun } from '@/src/store/run';
import { showToast } from '@/src/store/toast';
import { getSystem } from '@/src/store/workspace';

import type { Recording } from '../recording/Recording';
import type { Sample } from '../recording/SampleBuffer';
import { formatTrajectoryFrame, selectExportSamples } from '../recording/trajectoryXyz';
import { convertStepsToFs } from '../time';

const FILE_NAME = 'bondfire-trajectory.xyz';

/** Formatting yields to the event loop after this many atom lines, so the screen stays responsive. */
const LINES_PER_CHUNK = 1500;

export function useTrajectorySharing(recording: Recording) {
  const { files } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareTrajectory(): Promise<void> {
    pauseRun();
    setIsSharing(true);
    try {
      const samples = selectExportSamples(recording);
      if (samples.length < recording.samples.sampleCount) {
        const intervalFs = convertStepsToFs(samples[1].step - samples[0].step);
        showToast(
          `Sharing ${samples.length} frames, ${intervalFs} fs apart, to keep the file small`
        );
      }
      await files.shareTextFile(FILE_NAME, await formatTrajectory(recording, samples));
    } catch {
      showToast('Couldn’t share the trajectory', {
        tone: 'error',
        action: { label: 'Retry', onPress: shareTrajectory },
      });
    } finally {
      setIsSharing(false);
    }
  }

  return { isSharing, shareTrajectory };
}

async function formatTrajectory({ elements }: Recording, samples: Sample[]): Promise<string> {
  const settings = getSystem();
  const framesPerChunk = Math.ceil(LINES_PER_CHUNK / elements.length);
  const frames: string[] = [];
  for (const sample of samples) {
    frames.push(formatTrajectoryFrame(elements, sample, settings));
    if (frames.length % framesPerChunk === 0) {
      await new Promise(resolve => setTimeout(resolve));
    }
  }
  return frames.join('');
}

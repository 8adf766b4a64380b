import { create } from 'zustand';

import type { SimulationFrame } from '@/src/engine/protocol';
import { subscribeToRecordingReset, subscribeToRunFrames } from '@/src/store/recording';
import { getSystem, useWorkspaceStore } from '@/src/store/workspace';

import type { LoggedEvent } from './recording/EventLog';
import { Recording } from './recording/Recording';
import { createRunTrack, type Track } from './recording/tracks';

/** The recording as of the last readout. `recording` itself changes with every frame. */
export interface RecordingSnapshot {
  recording: Recording;
  runTrack: Track;
  events: readonly LoggedEvent[];
  droppedEventCount: number;
}

/** `snapshot` is null until a run has produced two samples. */
export const useRecordingStore = create<{ snapshot: RecordingSnapshot | null }>()(() => ({
  snapshot: null,
}));

/** Records every Workspace run until the returned function is called. */
export function startRecording(): () => void {
  let recording: Recording | null = null;

  function recordFrame(frame: SimulationFrame): void {
    recording ??= new Recording(getSystem().atoms.map(atom => atom.element));
    recording.addReport(frame.analysis);
  }

  function discardRecording(): void {
    recording = null;
    useRecordingStore.setState({ snapshot: null });
  }

  const subscriptions = [
    subscribeToRunFrames(recordFrame),
    subscribeToRecordingReset(discardRecording),
    // Following the readout puts both updates in one React render.
    useWorkspaceStore.subscribe(({ run }, previous) => {
      if (recording !== null && run !== previous.run) {
        useRecordingStore.setState({ snapshot: createSnapshot(recording) });
      }
    }),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    discardRecording();
  };
}

function createSnapshot(recording: Recording): RecordingSnapshot | null {
  if (recording.samples.sampleCount < 2) {
    return null;
  }
  const { events, droppedEventCount } = recording.eventLog;
  return { recording, runTrack: createRunTrack(recording), events, droppedEventCount };
}

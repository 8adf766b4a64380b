import { EMPTY_SYSTEM } from '@/src/chemistry/system';
import { MAX_RECORDING_BYTES } from '@/src/engine/recording/recording';
import type { SampleChunk } from '@/src/engine/recording/sampleChunks';
import { dropOldestRecordings } from '@/src/store/historyMemory';
import type { HistoryEntry } from '@/src/store/workspace';
import { recordHydrogenTransfer } from '@/test/support/trajectories';

const LARGE_CHUNK = { samples: [], byteLength: 0.4 * MAX_RECORDING_BYTES };

function createEntry(chunk: SampleChunk): HistoryEntry {
  const recording = { ...recordHydrogenTransfer(10), chunks: [chunk] };
  return {
    label: 'Run MD',
    transition: 'edit',
    system: EMPTY_SYSTEM,
    point: { step: 10, recording },
  };
}

it('drops the oldest recordings that exceed the limit', () => {
  const undoStack = Array.from({ length: 3 }, () => createEntry({ ...LARGE_CHUNK }));

  const hasRecording = dropOldestRecordings(undoStack).map(entry => entry.point.recording !== null);

  expect(hasRecording).toEqual([false, true, true]);
});

it('counts a shared chunk once', () => {
  const undoStack = Array.from({ length: 3 }, () => createEntry(LARGE_CHUNK));

  expect(dropOldestRecordings(undoStack)).toEqual(undoStack);
});
